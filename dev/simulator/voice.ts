import type { Clip } from '@/lib/model/hardware';

import { wave } from './wave';

const VOICE_RATE = 16_000;

/** A moment's quiet, then a hum that swells like syllables. */
export function voiceAt(seconds: number): Clip {
  const samples = Int16Array.from({ length: VOICE_RATE / 10 }, (_, index) => {
    const time = seconds + index / VOICE_RATE;
    const swell = time < 0.6 ? 0 : (wave(time, 0.9) * wave(time, 3.7)) ** 2;
    return (60 + 14_000 * swell) * wave(time, 1 / 220);
  });
  return { samples, sampleRate: VOICE_RATE, channels: 1 };
}
