import type { Sessions } from '@/lib/phone/sessions';

import { wave } from './wave';

export const SAMPLE_MS = 50;

type SensorName = 'accelerometer' | 'gyroscope' | 'compass' | 'light' | 'barometer' | 'proximity';

const isCovered = (seconds: number) => seconds % 2 > 0.6 && seconds % 2 < 1.4;

/** What each healthy sensor reads, so many seconds into being handled as its check asks. */
export const SIGNALS: { [Name in SensorName]: (seconds: number) => Sessions[Name]['event'] } = {
  accelerometer(seconds) {
    const [x, y] = [0.6 * wave(seconds, 3), 0.4 * wave(seconds, 4.3)];
    return { x, y, z: Math.sqrt(1 - x * x - y * y) };
  },
  gyroscope: (seconds) => ({
    x: 1.4 * wave(seconds, 1.1) * (0.7 + 0.3 * wave(seconds, 4)),
    y: -0.9 * wave(seconds, 1.7),
    z: 0.6 * wave(seconds, 0.8),
  }),
  compass: (seconds) => ({
    x: 24 * wave(seconds, 6),
    y: 24 * wave(seconds + 1.5, 6),
    z: -42 + wave(seconds, 2),
  }),
  light: (seconds) => ({ lux: isCovered(seconds) ? 4 : 320 }),
  barometer: (seconds) => ({ hPa: 1013.2 + 0.1 * wave(seconds, 7) }),
  proximity: (seconds) => ({ distance: isCovered(seconds) ? 0 : 5 }),
};
