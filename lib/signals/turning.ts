import {
  AXES,
  bestFit,
  cross,
  distance,
  length,
  minus,
  origin,
  type Point,
  scaled,
  sumOf,
  times,
} from './points';
import { STRETCH_S } from './track';

/** A direction that is fixed in the world, such as down, seen from the phone over one stretch. */
export interface Turn {
  direction: Point;
  change: Point;
  /** What the gyroscope gave meanwhile, in radians a second. */
  rate: Point;
}

/** As the phone turns one way, a fixed direction turns the other. */
export const expectedChange = ({ direction, rate }: Turn, offset = origin()) =>
  scaled(cross(direction, minus(rate, offset)), STRETCH_S);

/** 0 when the gyroscope foretells every change, and about 1 when it says nothing of them. */
export const mismatchOf = (turns: Turn[], offset?: Point) =>
  sumOf(turns, (turn) => {
    const expected = expectedChange(turn, offset);
    return distance(turn.change, expected) / Math.hypot(length(turn.change), length(expected));
  }) / turns.length;

/** Radians turned about each of the phone's axes, at the least, beyond what the gyroscope gave. */
export const unfeltTurn = (turn: Turn) =>
  cross(minus(turn.change, expectedChange(turn)), turn.direction);

/** The error on each of the gyroscope's axes, in `unit`s, that best explains what it got wrong. */
const errorOf = (turns: Turn[], unit: (turn: Turn) => Point, damping: number) =>
  bestFit(
    turns.flatMap((turn) => {
      const excess = minus(expectedChange(turn), turn.change);
      return AXES.map((axis): [Point, number] => {
        const along = origin();
        along[axis] = STRETCH_S;
        return [times(cross(along, turn.direction), unit(turn)), excess[axis]];
      });
    }),
    damping,
  );

/** The turn that the gyroscope always adds. */
export const offsetOf = (turns: Turn[]) => errorOf(turns, () => [1, 1, 1], 1e-3);

/** The share of its worst axis's reading that was no turn: 1 for noise, and 2 for one reversed. */
export const falseShareOf = (turns: Turn[]) => Math.max(...errorOf(turns, ({ rate }) => rate, 0.1));

/** The point that a direction turns about, where that is not zero. It is the offset's twin. */
export const centreOf = (turns: Turn[]) =>
  offsetOf(
    turns.map((turn) => ({ ...turn, direction: scaled(turn.rate, -1), rate: turn.direction })),
  );
