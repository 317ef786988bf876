import {
  AXES,
  type Axis,
  dot,
  length,
  meanOf,
  shareOf,
  spreadOf,
  sumOf,
} from '@/lib/signals/points';
import { STRETCHES_A_SECOND as SECOND, type Track } from '@/lib/signals/track';
import { expectedChange, unfeltTurn } from '@/lib/signals/turning';

import {
  CLEAR_SPREAD,
  type Evidence,
  GENTLE_RATE,
  GRAVITY_LEEWAY,
  isCalm,
  isSteady,
  MOST_OFFSET,
  WEAKEST_FIELD,
} from './motion-evidence';

export type Fault = 'frozen' | 'deadAxis' | 'astray' | 'wrongGravity' | 'falseTurn' | 'stopped';
export type Ruling = 'sound' | 'unsure' | Fault;

/** In g for each (rad/s)², at arm's length. */
const SWING_PULL = 0.08;

const deadness = ({ axes, isIdle }: Track): Fault =>
  axes.every(({ range }) => range === 0) ? 'frozen' : isIdle ? 'astray' : 'deadAxis';

/** It is there and felt nothing, so it sides with any other sensor that felt nothing. */
export const feltNothing = ({ isIdle, stretches }: Track) => isIdle && stretches.length > 0;

/** A violent movement looks like noise too, but then it does to the witness as well. */
function isLifeless({ axes, isSparse }: Track, axis: Axis, witness: Track) {
  const { isFlat, isNoise, roughness } = axes[axis]!;
  return (
    isFlat || (isNoise && !isSparse && witness.axes.every((its) => 2 * its.roughness < roughness))
  );
}

/** A hand cannot push one way for long, so only a swing can explain a lasting error. */
function hasWrongGravity({ accelerometer: { stretches, isSparse }, gyroscope, gravity }: Evidence) {
  const sides = stretches.map((stretch, at) => {
    const rate = gyroscope.stretches[at]?.mean;
    const error = length(stretch.mean) - 1;
    const leeway =
      GRAVITY_LEEWAY + (rate ? SWING_PULL * Math.max(0, length(rate) ** 2 - GENTLE_RATE ** 2) : 0);
    return isCalm(stretch) && Math.abs(error) > leeway ? Math.sign(error) : 0;
  });
  const wrong = stretches.filter(
    (_, at) => sides[at] && [1, 2].every((back) => sides[at - back] === sides[at]),
  );
  // Spinning on the spot gives a lasting error too, but a shaky one, and in a single pose.
  const isWidespread =
    wrong.length >= SECOND && spreadOf(wrong.map(({ mean }) => mean)) > CLEAR_SPREAD;
  return (
    wrong.filter(isSteady).length >= 2 * SECOND ||
    (!isSparse && (isWidespread || gravity.isShifted))
  );
}

function missedTilt({ accelerometer, gyroscope, compass, gravity, field, hasPaused }: Evidence) {
  const { stretches, axes, isIdle } = accelerometer;
  if (gyroscope.stretches.length === 0) {
    // Unless the phone tilts, the same share of the field lies along gravity.
    const down = meanOf(stretches.map(({ mean }) => mean));
    const dips = compass.stretches.map(({ mean }) => dot(mean, down));
    return (
      axes.every(({ isFlat }) => isFlat) &&
      field.isSound &&
      Math.max(...dips) - Math.min(...dips) > field.radius
    );
  }

  const isTrusted =
    !gyroscope.axes.some(({ isFlat }) => isFlat) &&
    (field.agrees ||
      gravity.agrees ||
      (hasPaused && gyroscope.movedEveryWay && !feltNothing(compass)));
  const expected = stretches.map(({ mean, change }, at) =>
    expectedChange({ direction: mean, change, rate: gyroscope.stretches[at]!.mean }),
  );

  function missed(axis: Axis) {
    const runs = expected.slice(4).map((_, at) => [0, 2, 4].map((on) => expected[at + on]![axis]));
    const tilts = runs.filter((run) => Math.abs(sumOf(run, Number)) > 0.55);
    if (axes[axis]!.isFlat) return tilts.length >= SECOND;
    // A run can shake a healthy sensor into noise, but no stride tilts it one way for so long.
    const oneWay = tilts.filter((run) => Math.min(...run) > 0.15 || Math.max(...run) < -0.15);
    return isIdle && isLifeless(accelerometer, axis, gyroscope) && oneWay.length >= SECOND;
  }
  return isTrusted && AXES.some(missed);
}

function judgeAccelerometer(evidence: Evidence): Ruling {
  const { accelerometer, gravity, field } = evidence;
  const dead = deadness(accelerometer);
  // An axis that is pinned far out is dead too, but its figure says more.
  if (missedTilt(evidence) && !(gravity.size > 2)) return dead;
  if (hasWrongGravity(evidence)) return dead === 'frozen' ? dead : 'wrongGravity';
  if (!accelerometer.movedEveryWay) return 'unsure';
  return gravity.holds && !(gravity.disagrees && field.agrees) ? 'sound' : 'unsure';
}

function missedTurn({ accelerometer, gyroscope, compass, gravity, field }: Evidence) {
  if (!accelerometer.movedEveryWay || (gyroscope.isIdle && feltNothing(compass))) return false;
  // A hand's tremor looks like noise on an axis that it isn't turning about.
  const noiseCounts =
    !gravity.agrees && !field.agrees && (gyroscope.isIdle || (gravity.isSound && field.isSound));

  return AXES.some((axis) => {
    const saw = ({ isSound, turns }: typeof gravity | typeof field, radians: number) =>
      isSound &&
      turns.filter((turn) => Math.abs(unfeltTurn(turn)[axis]) > radians).length >= SECOND;
    const isDead = noiseCounts
      ? isLifeless(gyroscope, axis, accelerometer)
      : gyroscope.axes[axis]!.isFlat;
    return isDead && (saw(gravity, 0.05) || saw(field, 0.15));
  });
}

function judgeGyroscope(evidence: Evidence): Ruling {
  const { accelerometer, gyroscope, compass, gravity, field, hasPaused } = evidence;
  const { axes, stretches } = gyroscope;
  const witnesses = [gravity, field];
  const isBorneOut = gravity.agrees || field.agrees;
  const leans = length(meanOf(stretches.map(({ mean }) => mean))) > MOST_OFFSET;
  const liesStill = axes.every(({ isFlat }) => isFlat) && accelerometer.isIdle && compass.isIdle;
  const addsATurn =
    accelerometer.movedEveryWay &&
    witnesses.some(({ isSound, showsOffset }) => isSound && showsOffset);

  if (missedTurn(evidence)) return deadness(gyroscope);
  if ((leans && liesStill) || (addsATurn && !isBorneOut && !hasPaused)) return 'falseTurn';
  if (witnesses.every(({ isSound, disagrees }) => isSound && disagrees)) return 'astray';
  if (!gyroscope.movedEveryWay || gravity.showsOffset || field.showsOffset) return 'unsure';

  const hasWitness = gravity.isSound || (field.holds && compass.movedEveryWay);
  // On its own word, it has no offset if it once read zero, or turned as far one way as the other.
  const isBalanced = !leans && !hasWitness && stretches.length >= 4 * SECOND;
  const isDisputed = gravity.disagrees && field.disagrees;
  return isBorneOut || ((hasPaused || isBalanced) && !isDisputed) ? 'sound' : 'unsure';
}

/** In a turn, the field moves in proportion, and at right angles to the axis of the turn. */
function ignoredTilts({ accelerometer, gyroscope, compass, gravity }: Evidence) {
  const followed = accelerometer.stretches.flatMap((tilt, at) => {
    const [change, rate] = [compass.stretches[at]?.change, gyroscope.stretches[at]?.mean];
    if (!change || length(tilt.change) < 0.4) return [];
    const isAskew =
      gravity.agrees && Math.abs(dot(change, rate!)) > 0.5 * length(change) * length(rate!);
    return length(change) > (WEAKEST_FIELD / 2) * length(tilt.change) && !isAskew;
  });
  return followed.length >= 4 * SECOND && shareOf(followed, Boolean) < 1 / 3;
}

function judgeCompass(evidence: Evidence): Ruling {
  const { accelerometer, gyroscope, compass, gravity, field } = evidence;
  // Steel and magnets bend the field, so only a failure to follow real turns counts against it.
  if (gravity.isSound && !gravity.disagrees && !feltNothing(gyroscope) && !field.isSound) {
    const wasTurnedOver = accelerometer.axes.every(({ range }) => range > 0.8);
    if (
      (wasTurnedOver || compass.isIdle) &&
      AXES.some((axis) => isLifeless(compass, axis, accelerometer))
    )
      return deadness(compass);
    if (ignoredTilts(evidence)) return 'astray';
  }
  if (!compass.movedEveryWay) return 'unsure';
  return field.agrees || (field.isSound && !(field.disagrees && gravity.agrees))
    ? 'sound'
    : 'unsure';
}

export const JUDGES = {
  accelerometer: judgeAccelerometer,
  gyroscope: judgeGyroscope,
  compass: judgeCompass,
};
