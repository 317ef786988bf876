import {
  bestFit,
  distance,
  fitSphere,
  length,
  meanOf,
  minus,
  origin,
  type Point,
  quantile,
  scaled,
  shareOf,
  spreadOf,
  thinned,
} from '@/lib/signals/points';
import { type Sample, type Stretch, studyTrack, type Track } from '@/lib/signals/track';
import {
  centreOf,
  expectedChange,
  falseShareOf,
  mismatchOf,
  offsetOf,
  type Turn,
} from '@/lib/signals/turning';
import { isWithin } from '@/utils/numbers';

/** A change that is clear of a healthy sensor's noise, in g, rad/s and µT. */
export const NOTCH = { accelerometer: 0.1, gyroscope: 0.12, compass: 3 };

export type MotionSensor = keyof typeof NOTCH;
export const MOTION_SENSORS = Object.keys(NOTCH) as MotionSensor[];

/** In g. A cheap sensor is out by up to 0.15, and a gentle hand adds a little. */
export const GRAVITY_LEEWAY = 0.25;
/** In µT. The Earth's field is 22 to 67, and a building weakens or strengthens it. */
export const WEAKEST_FIELD = 15;
const STRONGEST_FIELD = 100;
/** In rad/s. A healthy gyroscope can read 0.1 at rest. */
const RESTING_RATE = 0.3;
export const MOST_OFFSET = 0.5;
/** Any faster, and the swing of an arm adds to gravity. */
export const GENTLE_RATE = 2;
/** The spread of a direction that has swept 50°. Less is too little to learn from. */
export const CLEAR_SPREAD = 0.25;
/** And of one that has swept 160°, further than a walker's arm takes it. */
const TURNED_OVER_SPREAD = 0.7;
/** Healthy sensors turned by hand give 0.1 to 0.3, and unrelated ones about 1. */
const MOST_MISMATCH = 0.45;
const FEWEST_TURNS = 6;

const isNearOne = (size: number) => Math.abs(size - 1) <= GRAVITY_LEEWAY;

/** Its reading holds to a twentieth, which no swinging arm can do. */
export const isSteady = ({ mean, spread }: Stretch) => spread <= length(mean) / 20;
/** Gravity moved no more than a gentle turn moves it. */
export const isCalm = (stretch: Stretch) => stretch.spread < 0.25 || isSteady(stretch);

const isResting = (rate?: Stretch) => rate && length(rate.mean) + rate.spread < RESTING_RATE;

/** Whether gravity stayed near 1 g in every pose that the phone was calm in. */
function studyGravity({ stretches, movedEveryWay }: Track) {
  const calm = stretches.filter(isCalm).map(({ mean }) => mean);
  const poses = thinned(calm, NOTCH.accelerometer);
  const offset = bestFit(
    poses.map((pose) => [pose, (length(pose) ** 2 - 1) / 2]),
    0.005 * poses.length,
  );
  const holds =
    poses.length >= 8 &&
    spreadOf(poses) > 1.5 * CLEAR_SPREAD &&
    shareOf(poses, (pose) => isNearOne(length(pose))) > 0.85 &&
    length(offset) < GRAVITY_LEEWAY;

  const { centre, radius, misfit } = fitSphere(poses);
  const [low, high] = [quantile(calm.map(length), 0.1), quantile(calm.map(length), 0.9)];
  return {
    holds,
    isSound: holds && movedEveryWay,
    /** Turned right over, its poses lie on a sphere of 1 g, but not about zero. */
    isShifted:
      poses.length >= 15 &&
      spreadOf(poses) > TURNED_OVER_SPREAD &&
      isNearOne(radius) &&
      misfit < GRAVITY_LEEWAY &&
      Math.min(length(centre), length(offset)) > 1.5 * GRAVITY_LEEWAY,
    /** What it gave as a rule, or at its worst where that is in doubt. */
    size: holds ? quantile(calm.map(length), 0.5) : low + high < 2 ? low : high,
  };
}

/** Whether the field stayed on a sphere of the Earth's size, wherever its centre lies. */
function studyField({ stretches, movedEveryWay }: Track) {
  const points = thinned(
    stretches.map(({ end }) => end),
    NOTCH.compass,
  );
  const { centre, radius, misfit } = fitSphere(points);
  const covered = spreadOf(points) / radius;
  const holds =
    points.length >= 8 &&
    isWithin(radius, WEAKEST_FIELD, STRONGEST_FIELD) &&
    covered > CLEAR_SPREAD &&
    misfit < 0.2;
  // Any short curve lies near some sphere, so on its own word it needs a long one, and a close fit.
  const isRound = points.length >= 25 && covered > 2 * CLEAR_SPREAD && misfit < 0.1;
  return { centre, radius, holds, isSound: holds && isRound && movedEveryWay };
}

/** How well the gyroscope foretold a direction. `mismatch` is NaN until that has turned enough. */
function compare(turns: Turn[]) {
  const moving = turns.filter((turn) => length(turn.change) + length(expectedChange(turn)) > 0.3);
  const isTelling =
    moving.length >= FEWEST_TURNS &&
    spreadOf(moving.map(({ direction }) => direction)) > CLEAR_SPREAD;
  const mismatch = isTelling ? mismatchOf(moving) : NaN;
  const offset = offsetOf(turns);
  // A swing throws both off, so only gentle turns can count against either.
  const gentle = moving.filter(({ rate }) => length(rate) < GENTLE_RATE);
  const disagrees =
    isTelling &&
    gentle.length >= FEWEST_TURNS &&
    (mismatchOf(gentle) > 1.5 * MOST_MISMATCH || falseShareOf(gentle) > 0.8);
  const meanRate = meanOf(turns.map(({ rate }) => rate));
  return {
    turns,
    mismatch,
    agrees: mismatch < MOST_MISMATCH && length(offset) < MOST_OFFSET && !disagrees,
    disagrees,
    /** It would agree, but for a turn that the gyroscope always adds. */
    showsOffset:
      isTelling &&
      length(offset) > 1.5 * MOST_OFFSET &&
      distance(meanRate, offset) < length(meanRate) &&
      mismatchOf(moving, offset) < Math.min(MOST_MISMATCH, mismatch * 0.7),
  };
}

/** What each sensor shows by itself between two times, and how far they bear each other out. */
export function gatherEvidence(
  samples: Record<MotionSensor, Sample[]>,
  fromMs: number,
  toMs: number,
) {
  const study = (name: MotionSensor) => studyTrack(samples[name], NOTCH[name], fromMs, toMs);
  const tracks = {
    accelerometer: study('accelerometer'),
    gyroscope: study('gyroscope'),
    compass: study('compass'),
  };
  const rates = tracks.gyroscope.stretches;
  const field = studyField(tracks.compass);

  const turnsOf = ({ stretches }: Track, centre: Point, size: number) =>
    stretches.flatMap(({ mean, change, spread }, at): Turn[] => {
      const rate = rates[at]?.mean;
      const direction = scaled(minus(mean, centre), 1 / size);
      const isOnSphere = isNearOne(Math.hypot(length(direction), spread / size));
      return rate && isOnSphere ? [{ direction, change: scaled(change, 1 / size), rate }] : [];
    });

  const compared = compare(field.holds ? turnsOf(tracks.compass, field.centre, field.radius) : []);
  // A short arc says little of its sphere's size, and the gyroscope can say more.
  const shift = compared.agrees ? centreOf(compared.turns) : origin();
  const centre = minus(field.centre, scaled(shift, -field.radius));
  const radius = quantile(
    tracks.compass.stretches.map(({ end }) => distance(end, centre)),
    0.5,
  );

  return {
    ...tracks,
    gravity: {
      ...studyGravity(tracks.accelerometer),
      ...compare(turnsOf(tracks.accelerometer, origin(), 1)),
    },
    field: { ...field, ...compared, centre, radius },
    /** For longer than a turn could cancel an offset by chance. */
    hasPaused: rates.some((rate, at) => isResting(rate) && isResting(rates[at + 2])),
  };
}

export type Evidence = ReturnType<typeof gatherEvidence>;
