import { SENSOR_LIMIT_MS } from '@/constants/limits';
import { length, type Point } from '@/lib/signals/points';
import { type Sample, samplesSince } from '@/lib/signals/track';

import {
  type Evidence,
  gatherEvidence,
  MOTION_SENSORS,
  type MotionSensor,
  NOTCH,
} from './motion-evidence';
import { JUDGES, type Ruling } from './motion-judges';

export const JUDGING_MS = 400;
/** Time to turn a phone every way. */
const LONG_WINDOW_MS = 20_000;
/** So that a new fault does not hide behind good readings, nor a good turn behind a passing magnet. */
const SHORT_WINDOW_MS = 6_000;
/** No fault is found on less. */
const BLAMING_MS = 3_000;
const LAPSE_MS = 2_000;
/** A sensor that can report this small a share of a notch always shows its own noise. */
const FINE_STEP = 1 / 50;

export interface Judgement {
  /** "lapsed" is a sensor that was running, and has given nothing new for a while. */
  ruling: Ruling | 'lapsed';
  evidence: Evidence;
}

const isOpen = ({ ruling }: Pick<Judgement, 'ruling'>) =>
  ruling === 'unsure' || ruling === 'lapsed';

/** Judges one sensor, with the others as witnesses. A pass or a fault stands until the next one. */
export function createMotionWatch(subject: MotionSensor) {
  const samples: Record<MotionSensor, Sample[]> = { accelerometer: [], gyroscope: [], compass: [] };
  let standing: Judgement | undefined;
  let sinceMs = -Infinity;
  let isFine = false;
  let rounds = 0;
  // Counted in rounds of judging, so that a stall in the app is not taken for one in the sensor.
  let [silentMs, unchangedMs] = [0, 0];

  function hear(name: MotionSensor, point: Point, ms: number) {
    const last = samples[name].at(-1)?.point;
    // A sensor can give zeros as it warms up. Only a gyroscope can truly read them.
    const wasBlank = last && length(last) === 0 && name !== 'gyroscope';
    if (wasBlank && length(point) > 0 && !samples[name].some((each) => length(each.point)))
      samples[name] = [];
    samples[name].push({ ms, point });
    if (name !== subject) return;

    if (!last) sinceMs = ms;
    const steps = point
      .map((value, axis) => Math.abs(value - (last?.[axis] ?? value)))
      .filter(Boolean);
    isFine ||= Math.min(...steps) < FINE_STEP * NOTCH[name];
    silentMs = 0;
    if (steps.length > 0) unchangedMs = 0;
  }

  function judge(fromMs: number, nowMs: number): Judgement {
    const evidence = gatherEvidence(samples, Math.max(sinceMs, fromMs), nowMs);
    const last = samples[subject].at(-1)?.point;
    if (silentMs >= SENSOR_LIMIT_MS && (isFine || !last)) return { ruling: 'stopped', evidence };

    const judgement = { ruling: last ? JUDGES[subject](evidence) : 'unsure', evidence } as const;
    // Some gyroscopes round a rest down to zero.
    const quietMs = last && subject === 'gyroscope' && length(last) === 0 ? silentMs : unchangedMs;
    return isOpen(judgement) && isFine && quietMs >= LAPSE_MS
      ? { ruling: 'lapsed', evidence }
      : judgement;
  }

  function settles({ ruling }: Judgement, isShort: boolean, watchedMs: number) {
    if (ruling === 'stopped') return true;
    if (ruling === 'lapsed') return standing?.ruling === 'sound';
    if (ruling !== 'sound') return !isOpen({ ruling }) && watchedMs >= BLAMING_MS;
    // Only a compass may leave a bad stretch behind it: that can be the place, and not the part.
    if (isShort && subject !== 'compass') return false;
    const wasFaulty = standing && !isOpen(standing) && standing.ruling !== 'sound';
    return !wasFaulty || watchedMs >= SHORT_WINDOW_MS;
  }

  /** To be called every `JUDGING_MS`. */
  function weigh(nowMs: number) {
    silentMs += JUDGING_MS;
    unchangedMs += JUDGING_MS;
    for (const name of MOTION_SENSORS)
      samples[name] = samplesSince(samples[name], nowMs - LONG_WINDOW_MS);

    const isShort = nowMs - sinceMs > SHORT_WINDOW_MS && rounds++ % 2 === 1;
    const judgement = judge(nowMs - (isShort ? SHORT_WINDOW_MS : LONG_WINDOW_MS), nowMs);
    if (settles(judgement, isShort, nowMs - sinceMs)) {
      // Evidence is used once, so only what comes after a ruling can overturn it.
      [standing, sinceMs] = [judgement, nowMs];
    } else if (!standing || (isOpen(standing) && !isShort)) {
      standing = isOpen(judgement) ? judgement : { ...judgement, ruling: 'unsure' };
    }
    return standing;
  }

  return { hear, weigh };
}
