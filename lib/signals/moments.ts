import { PitchDetector } from 'pitchy';

import type { Clip } from '@/lib/model/hardware';
import { isWithin } from '@/utils/numbers';

import { FULL_SCALE } from './clips';

/** An instant of sound, in the band where a voice is strongest. */
export interface Moment {
  /** Decibels below full scale. */
  db: number;
  /** In semitones. NaN unless the sound repeats as fast as a vowel does, with overtones. */
  pitch: number;
}

export const MOMENTS_PER_S = 50;
/** Anything quieter is lost in the rounding of 16-bit samples. */
export const QUIETEST_DB = -90;

/** Enough for a voice's lower overtones, and cheap for an engine with no compiler. */
const RATE = 5_500;
const HOP = RATE / MOMENTS_PER_S;
/** Holds two periods of the deepest voice. */
const FRAME = 2 * HOP;
/** Without it, the few samples at a frame's two ends match by chance and pass for a period. */
const PADDING = Array<number>(256 - FRAME).fill(0);

const VOICE_HZ = [65, 500] as const;
/** A vowel in noise as loud as itself comes to about this. */
const LEAST_CLARITY = 0.4;
const LEAST_OVERTONES = 0.25;

const smoothingAt = (hz: number) => 1 - Math.exp((-2 * Math.PI * hz) / RATE);
const [RUMBLE, HISS] = [smoothingAt(200), smoothingAt(700)];

/**
 * In a pure tone, the two samples at any distance either side of a third add up to a fixed multiple
 * of it. This is the power that is left over, against the frame's own: 0 for a tone, 1 or so for a vowel.
 */
function overtonesIn(frame: number[], hz: number) {
  const quarter = Math.round(RATE / hz / 4);
  let [middles, both, sides] = [0, 0, 0];
  for (let at = quarter; at < FRAME - quarter; at++) {
    const middle = frame[at]!;
    const side = frame[at - quarter]! + frame[at + quarter]!;
    middles += middle * middle;
    both += middle * side;
    sides += side * side;
  }
  return sides / middles - (both / middles) ** 2;
}

function momentOf(frame: number[], detector: PitchDetector<number[]>): Moment {
  const db = 10 * Math.log10(frame.reduce((sum, value) => sum + value * value, 0) / FRAME);
  if (db < QUIETEST_DB) return { db: QUIETEST_DB, pitch: NaN };

  const [hz, clarity] = detector.findPitch(frame.concat(PADDING), RATE);
  const voiced =
    clarity >= LEAST_CLARITY &&
    isWithin(hz, ...VOICE_HZ) &&
    overtonesIn(frame, hz) >= LEAST_OVERTONES;
  return { db, pitch: voiced ? 12 * Math.log2(hz) : NaN };
}

/** Turns a stream of mono clips into moments, whatever their rate and length. */
export function createEar() {
  const detector = PitchDetector.forNumberArray(FRAME + PADDING.length);
  // The padding already favours the shortest period.
  detector.clarityThreshold = 1;
  const frame: number[] = [];
  let [sum, filled, rumble, smooth, smoother] = [0, 0, 0, 0, 0];

  return ({ samples, sampleRate }: Clip) => {
    const moments: Moment[] = [];
    const stride = sampleRate / RATE;
    for (let at = 0, end = samples.length; at < end; at++) {
      sum += samples[at]!;
      if (++filled < stride) continue;

      // A sample that straddles two strides is shared between them.
      filled -= stride;
      const spill = samples[at]! * filled;
      const mean = (sum - spill) / stride / FULL_SCALE;
      sum = spill;

      rumble += RUMBLE * (mean - rumble);
      smooth += HISS * (mean - rumble - smooth);
      smoother += HISS * (smooth - smoother);
      if (frame.push(smoother) < FRAME) continue;
      moments.push(momentOf(frame, detector));
      frame.splice(0, HOP);
    }
    return moments;
  };
}
