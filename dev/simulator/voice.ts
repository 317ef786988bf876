import type { Clip } from '@/lib/model/hardware';

import { jitter } from './wave';

/** A sample for each instant, so that a sound is the same at any rate and in clips of any length. */
export type Sound = (seconds: number) => number;

const { abs, floor, PI, round, sign, sin } = Math;
const TURN = 2 * PI;
const SYLLABLE_S = 0.28;
/** The strength of each overtone, roughly as in "ah". */
const VOWEL = [0.8, 1, 0.7, 0.8, 0.4, 0.2];

/** Evenly spread from -1 to 1, and always the same for the same instant. */
export const hiss: Sound = (seconds) => 2 * abs(jitter(80 * seconds, 1)) - 1;

export const quietRoom: Sound = (seconds) => 25 * hiss(seconds);

/** A moment's quiet, then syllables on a pitch that rises and falls about 150 Hz. */
export const voice: Sound = (seconds) => {
  if (seconds < SYLLABLE_S) return quietRoom(seconds);
  const cycles = 150 * seconds + 4 * sin(5 * seconds) + 5 * sin(1.7 * seconds);
  const vowel = VOWEL.reduce((sum, size, at) => sum + size * sin(TURN * (at + 1) * cycles), 0);
  const stress = 0.55 + 0.45 * sin(3.1 * seconds);
  const swell = stress * sin((PI * seconds) / SYLLABLE_S) ** 2;
  return 3_000 * swell * vowel + quietRoom(seconds);
};

export const BROKEN_SOUNDS = {
  static: (seconds) => 4_000 * hiss(seconds),
  hum: (seconds) => 1_500 * sign(sin(TURN * 100 * seconds)) + quietRoom(seconds),
  crackle: (seconds) => (hiss(floor(500 * seconds)) > 0.97 ? 20_000 : 25) * hiss(seconds),
} satisfies Record<string, Sound>;

export function clipOf(sound: Sound, fromS: number, sampleRate = 16_000, lengthS = 0.1): Clip {
  const samples = new Int16Array(round(lengthS * sampleRate));
  for (let at = 0; at < samples.length; at++) samples[at] = sound(fromS + at / sampleRate);
  return { samples, sampleRate, channels: 1 };
}
