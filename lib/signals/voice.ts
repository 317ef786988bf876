import { isWithin } from '@/utils/numbers';

import { type Moment, MOMENTS_PER_S, QUIETEST_DB } from './moments';
import { quantile } from './points';

/** How many moments are judged together: time for a short sentence. */
export const VOICE_WINDOW = 5 * MOMENTS_PER_S;

/** Syllables stand out from the gaps between them by more than this, even in a din. */
const LEAST_RISE_DB = 4;
/** In semitones a second. Slower is a steady note, and faster is a jump to another sound. */
const GLIDE_RATE = [1.75, 55] as const;
/** Pitches are told apart this finely, and an octave counts as the same pitch. */
const STEPS_PER_SEMITONE = 8;
/** Ordinary speech glides through about four semitones, and the flattest through one. */
const LEAST_SEMITONES = 1;
/** Longer than one squeak, or a buzz getting up to speed. */
const LEAST_S = 0.6;

/** The level of the gaps, and of the loud parts. One click or drop-out moves neither. */
function levelsOf(moments: Moment[]) {
  const levels = moments.map(({ db }) => db);
  return { quietDb: quantile(levels, 0.1), loudDb: quantile(levels, 0.9) };
}

/** The pitches that lie within three steps running, all up or all down, and when each came. */
function glidesIn(pitches: number[]) {
  const ways = pitches.map((pitch, at) => {
    const rate = (pitch - (pitches[at - 1] ?? NaN)) * MOMENTS_PER_S;
    return isWithin(Math.abs(rate), ...GLIDE_RATE) ? Math.sign(rate) : NaN;
  });
  return ways.flatMap((way, at) =>
    way === ways[at + 1] && (way === ways[at - 1] || way === ways[at + 2])
      ? { pitch: pitches[at]!, seconds: at / MOMENTS_PER_S }
      : [],
  );
}

/**
 * How much of a voice there is, where 1 is enough to be sure. Speech comes in syllables whose pitch
 * slides. Static and clicks have no pitch, hum keeps to one however it swells, and a whistle has no
 * overtones.
 */
export function voiceIn(moments: Moment[]) {
  const leastDb = levelsOf(moments).quietDb + LEAST_RISE_DB;
  const glides = glidesIn(moments.map(({ db, pitch }) => (db >= leastDb ? pitch : NaN)));
  if (glides.length === 0) return 0;

  const steps = new Set(glides.map(({ pitch }) => Math.floor((pitch % 12) * STEPS_PER_SEMITONE)));
  const seconds = glides.at(-1)!.seconds - glides[0]!.seconds;
  return Math.min(steps.size / STEPS_PER_SEMITONE / LEAST_SEMITONES, seconds / LEAST_S);
}

/** `dinDb` is well over the room and near the voice, so the room alone will not reach it. */
export function measureVoice(moments: Moment[]) {
  const { quietDb, loudDb } = levelsOf(moments.filter(({ db }) => db > QUIETEST_DB));
  return { riseDb: Math.round(loudDb - quietDb), dinDb: Math.max(quietDb + 15, loudDb - 20) };
}

/** Loud in both halves, with no voice. The tail of a last word is loud in only one. */
export function isDin(moments: Moment[], dinDb: number) {
  const middle = moments.length / 2;
  const halves = [moments.slice(0, middle), moments.slice(middle)];
  return halves.every((half) => levelsOf(half).loudDb > dinDb) && voiceIn(moments) === 0;
}
