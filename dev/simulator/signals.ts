import type { Clip, Sessions } from '@/lib/phone/sessions';
import type { SensorName } from '@/lib/trials/watching';

export const SAMPLE_MS = 50;
const VOICE_RATE = 16_000;

const wave = (seconds: number, period: number) => Math.sin((2 * Math.PI * seconds) / period);
const isCovered = (seconds: number) => seconds % 2 > 0.6 && seconds % 2 < 1.4;

/** A moment's quiet, then a hum that swells like syllables. */
function voiceAt(seconds: number): Clip {
  const samples = Int16Array.from({ length: VOICE_RATE / 10 }, (_, index) => {
    const time = seconds + index / VOICE_RATE;
    const swell = time < 0.6 ? 0 : (wave(time, 0.9) * wave(time, 3.7)) ** 2;
    return (60 + 14_000 * swell) * wave(time, 1 / 220);
  });
  return { samples, sampleRate: VOICE_RATE, channels: 1 };
}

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
  microphone: voiceAt,
};
