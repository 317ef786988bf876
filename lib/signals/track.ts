import { clamp } from '@/utils/numbers';

import { AXES, type Axis, between, meanOf, minus, type Point, quantile, spreadOf } from './points';

/** One sample of a three-axis sensor, and when it arrived. */
export interface Sample {
  ms: number;
  point: Point;
}

/** What a sensor gave over `STRETCH_S`. */
export interface Stretch {
  mean: Point;
  spread: number;
  change: Point;
  end: Point;
}

export const STRETCH_S = 0.4;
/** Each stretch shares its first half with the one before. */
export const STRETCHES_A_SECOND = 2 / STRETCH_S;
const STRETCH_STEPS = 8;
const STEP_MS = (1000 * STRETCH_S) / STRETCH_STEPS;
/** A longer gap is a sensor with no change to report, and its reading held. */
const LONGEST_GAP_MS = 250;
const TOGETHER_MS = 5;
/** An axis has moved once it has passed smoothly through this many notches. */
const NOTCHES_WANTED = 5;
/** A largish step as a share of the range. White noise gives over 0.4, and a hand under 0.2. */
const NOISE_ROUGHNESS = 0.28;

/** With the one that stood at that time. */
export const samplesSince = (samples: Sample[], ms: number) =>
  samples.filter((_, at) => (samples[at + 1]?.ms ?? Infinity) > ms);

/** Samples that queued behind a busy moment arrive together. They are spread back over the wait. */
function unbunched(samples: Sample[]): Sample[] {
  const spread = samples.slice(0, 1);
  samples.forEach(({ ms }, last) => {
    if ((samples[last + 1]?.ms ?? Infinity) - ms < TOGETHER_MS) return;
    const first = spread.length;
    const gap = Math.min(LONGEST_GAP_MS, (ms - spread.at(-1)!.ms) / (last + 1 - first));
    for (let at = first; at <= last; at++)
      spread.push({ ms: ms - gap * (last - at), point: samples[at]!.point });
  });
  return spread;
}

/** The median of each sample and its neighbours, which removes a lone wild one. */
function withoutSpikes(samples: Sample[], nowMs: number) {
  const cleaned: Sample[] = [];
  samples.forEach(({ ms, point }, at) => {
    const [before, after] = [samples[at - 1], samples[at + 1]];
    const median = (axis: Axis) => {
      const [a, b] = [before!.point[axis], after!.point[axis]];
      return clamp(point[axis], Math.min(a, b), Math.max(a, b));
    };
    // A value that stood for a while is no spike.
    if ((after?.ms ?? nowMs) - ms > LONGEST_GAP_MS) cleaned.push({ ms, point });
    else if (before && after) cleaned.push({ ms, point: [median(0), median(1), median(2)] });
  });
  return cleaned;
}

/** The stretches from one time to another, which line up for any sensors, whatever their rates. */
function stretchesOf(samples: Sample[], fromMs: number, toMs: number): Stretch[] {
  const points: Point[] = [];
  for (let ms = fromMs, next = 0; ms <= toMs && samples.length > 0; ms += STEP_MS) {
    while (next < samples.length - 1 && samples[next]!.ms < ms) next++;
    const after = samples[next]!;
    const before = samples[next - 1] ?? after;
    const gap = clamp(after.ms - before.ms, 1, LONGEST_GAP_MS);
    points.push(between(after.point, before.point, clamp((after.ms - ms) / gap)));
  }

  const stretches: Stretch[] = [];
  for (let end = STRETCH_STEPS; end < points.length; end += STRETCH_STEPS / 2) {
    const run = points.slice(end - STRETCH_STEPS, end + 1);
    const mean = meanOf(run);
    stretches.push({
      mean,
      spread: spreadOf(run, mean),
      change: minus(points[end]!, run[0]!),
      end: points[end]!,
    });
  }
  return stretches;
}

function swingOf(samples: Sample[], cleaned: Sample[], axis: Axis, notch: number) {
  const values = cleaned.map(({ point }) => point[axis]);
  const low = Math.min(...values);
  const range = Math.max(0, Math.max(...values) - low);
  const steps = samples
    .slice(1)
    .map(({ point }, at) => Math.abs(point[axis] - samples[at]!.point[axis]));
  const roughness = quantile(steps, 0.75) / range || 0;
  const isNoise = roughness > NOISE_ROUGHNESS;
  // Counted, and not taken from the range, so that a jump is one notch however large it is.
  const notches = new Set(values.map((value) => Math.floor((value - low) / notch))).size - 1;
  const progress = isNoise ? 0 : clamp(notches / NOTCHES_WANTED);
  return { range, roughness, isNoise, isFlat: range < notch, progress };
}

/** How a sensor moved between two times. A `notch` is a change that is clear of its noise. */
export function studyTrack(all: Sample[], notch: number, fromMs: number, toMs: number) {
  const samples = samplesSince(all, fromMs);
  const cleaned = withoutSpikes(unbunched(samples), toMs);
  const axes = AXES.map((axis) => swingOf(samples, cleaned, axis, notch));
  return {
    axes,
    /** With so few samples, a quick movement can pass for noise or for calm. */
    isSparse: samples.length < (toMs - fromMs) / (2 * STEP_MS),
    // The newest samples have no later neighbours yet.
    stretches: stretchesOf(cleaned, fromMs + STEP_MS, toMs - 2 * STEP_MS),
    movedEveryWay: axes.every(({ progress }) => progress === 1),
    isIdle: axes.every(({ isFlat, isNoise }) => isFlat || isNoise),
  };
}

export type Track = ReturnType<typeof studyTrack>;
