import type { Sessions } from '@/lib/phone/sessions';

import { wave } from './wave';

export const SAMPLE_MS = 50;

type SensorName = 'light' | 'barometer' | 'proximity';

const isCovered = (seconds: number) => seconds % 2 > 0.6 && seconds % 2 < 1.4;

/** What each healthy sensor reads, so many seconds into being handled as its check asks. */
export const SIGNALS: { [Name in SensorName]: (seconds: number) => Sessions[Name]['event'] } = {
  light: (seconds) => ({ lux: isCovered(seconds) ? 4 : 320 }),
  barometer: (seconds) => ({ hPa: 1013.2 + 0.1 * wave(seconds, 7) }),
  proximity: (seconds) => ({ distance: isCovered(seconds) ? 0 : 5 }),
};
