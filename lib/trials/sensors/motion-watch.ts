import { SENSOR_LIMIT_MS } from '@/constants/limits';
import { length, minus, type Point } from '@/lib/signals/points';
import { type Sample, samplesSince, studyTrack } from '@/lib/signals/track';

import {
  type Evidence,
  gatherEvidence,
  MOTION_SENSORS,
  type MotionSensor,
  NOTCH,
} from './motion-evidence';
import { feltNothing, JUDGES, type Ruling } from './motion-judges';

export const JUDGING_MS = 400;
/** Time to turn a phone every way. */
const LONG_WINDOW_MS = 20_000;
/** So that a new fault cannot hide behind good readings, nor a good turn behind a passing magnet. */
const SHORT_WINDOW_MS = 6_000;
/** No fault is found on less. */
const BLAMING_MS = 3_000;
const LAPSE_MS = 2_000;
/** A sensor that can report this small a share of a notch always shows its own noise. */
const FINE_STEP = 1 / 50;
const FROZEN_REPEATS = 80;

export interface Judgement {
  /** "lapsed" is a sensor that had passed, and has given nothing new for a while. */
  ruling: Ruling | 'lapsed';
  evidence: Evidence;
}

const isOpen = ({ ruling }: Judgement) => ruling === 'unsure' || ruling === 'lapsed';
const isFault = (judgement: Judgement) => !isOpen(judgement) && judgement.ruling !== 'sound';

/** Judges one sensor, with the others as witnesses. A pass or a fault stands until the next one. */
export function createMotionWatch(subject: MotionSensor) {
  const samples: Record<MotionSensor, Sample[]> = { accelerometer: [], gyroscope: [], compass: [] };
  let standing: Judgement | undefined;
  let sinceMs = -Infinity;
  let rounds = 0;
  let smallestStep = Infinity;
  let repeats = 0;
  // Counted in rounds of judging, so that a stall in the app is not taken for one in the sensor.
  let silentMs = 0;
  let unchangedMs = 0;

  function hear(name: MotionSensor, point: Point, ms: number) {
    // A sensor can give zeros as it warms up. Only a gyroscope can truly read them.
    const wasBlank = name !== 'gyroscope' && !samples[name].some((each) => length(each.point));
    if (wasBlank && length(point) > 0) samples[name] = [];
    const last = samples[name].at(-1)?.point;
    samples[name].push({ ms, point });
    if (name !== subject) return;

    if (!last) sinceMs = ms;
    const steps = minus(point, last ?? point)
      .filter(Boolean)
      .map(Math.abs);
    smallestStep = Math.min(smallestStep, ...steps);
    silentMs = 0;
    repeats++;
    // Some gyroscopes round a rest down to zero.
    if (steps.length > 0 || (name === 'gyroscope' && length(point) === 0))
      repeats = unchangedMs = 0;
  }

  /** What it means that nothing new has come. A coarse sensor at rest has nothing new to give. */
  function judgeQuiet(nowMs: number) {
    const isFine = smallestStep < FINE_STEP * NOTCH[subject];
    if (silentMs >= SENSOR_LIMIT_MS && (isFine || samples[subject].length === 0)) return 'stopped';
    if (unchangedMs < LAPSE_MS || (!isFine && smallestStep < Infinity)) return;

    const showsRest = (name: MotionSensor) =>
      name !== subject &&
      feltNothing(studyTrack(samples[name], NOTCH[name], nowMs - LAPSE_MS / 2, nowMs));
    if (silentMs < LAPSE_MS && MOTION_SENSORS.some(showsRest)) return;
    if (unchangedMs >= SENSOR_LIMIT_MS && repeats >= FROZEN_REPEATS) return 'frozen';
    if (standing?.ruling === 'sound') return 'lapsed';
  }

  function isSettled(judgement: Judgement, isShort: boolean, watchedMs: number) {
    if (judgement.ruling !== 'sound') return isFault(judgement) && watchedMs >= BLAMING_MS;
    // Only a compass may leave a bad stretch behind it: that can be the place, and not the part.
    if (isShort && subject !== 'compass') return false;
    return !(standing && isFault(standing)) || watchedMs >= SHORT_WINDOW_MS;
  }

  /** To be called every `JUDGING_MS`. */
  function weigh(nowMs: number) {
    silentMs += JUDGING_MS;
    unchangedMs += JUDGING_MS;
    for (const name of MOTION_SENSORS)
      samples[name] = samplesSince(samples[name], nowMs - LONG_WINDOW_MS);

    const isShort = nowMs - sinceMs > SHORT_WINDOW_MS && rounds++ % 2 === 1;
    const fromMs = Math.max(sinceMs, nowMs - (isShort ? SHORT_WINDOW_MS : LONG_WINDOW_MS));
    const evidence = gatherEvidence(samples, fromMs, nowMs);
    const quiet = judgeQuiet(nowMs);
    const ruling = quiet ?? (samples[subject].length > 0 ? JUDGES[subject](evidence) : 'unsure');

    if (quiet || isSettled({ ruling, evidence }, isShort, nowMs - sinceMs)) {
      standing = { ruling, evidence };
      // Evidence is used once, so only what comes after a ruling can overturn it.
      sinceMs = nowMs;
    } else if (!standing || (isOpen(standing) && !isShort)) {
      standing = {
        ruling: unchangedMs < LAPSE_MS ? 'unsure' : (standing?.ruling ?? 'unsure'),
        evidence,
      };
    }
    return standing;
  }

  return { hear, weigh };
}
