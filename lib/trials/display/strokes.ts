import {
  BLANK,
  BLANK_MAP,
  cellAt,
  COLUMNS,
  FELT,
  type Finger,
  type Point,
  ROWS,
  STRAY,
} from './edge-grid';

// Lengths are in cells.
/** A finger that moves less than this has only rolled. */
const LEAST_STEP = 0.3;
/** Samples closer than this show that the finger really did cut a corner. */
const CORNER_GAP = 0.7;
/** A longer step counts only if the next sample does not take it back. */
const LEAP = 2;
/** A stroke that begins within this of where the last was heading may be the same one. */
const WIDEST_BREAK = 6;
const FILL_EVERY = 0.2;
const TRAIL_LINES = 40;

export interface Line {
  id: number;
  from: Point;
  to: Point;
}

interface Stroke {
  before?: Point;
  at: Point;
  leap?: Point;
  /** It began where no tap was asked for. */
  unasked: boolean;
  /** Nothing was heard of it for a while, so its way to the next sample is unknown. */
  lost?: boolean;
}

export const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

const isInEndRow = ({ y }: Point) => y < 1 || y >= ROWS - 1;
const isInSideColumn = ({ x }: Point) => x < 1 || x >= COLUMNS - 1;

const headsFor = ({ before, at }: Stroke, to: Point) =>
  !before || distance(before, to) - distance(at, to) > 0.8 * distance(before, at);

export const between = (from: Point, to: Point, share: number) => ({
  x: from.x + share * (to.x - from.x),
  y: from.y + share * (to.y - from.y),
});

/** The corner that a finger was heading for along one side, if it is next seen on the other. */
function cornerOnWay(stroke: Stroke, to: Point) {
  const { at } = stroke;
  if (distance(at, to) < CORNER_GAP) return undefined;
  return [
    { x: to.x, y: at.y },
    { x: at.x, y: to.y },
  ].find((corner) => isInEndRow(corner) && isInSideColumn(corner) && headsFor(stroke, corner));
}

/** Paints where each finger goes. A slow phone drops samples, so an unbroken stroke is filled in. */
export function trackStrokes(isUnasked: (cell: number) => boolean) {
  const marks = [...BLANK_MAP];
  const strokes = new Map<Finger['id'], Stroke>();
  let trail: Line[] = [];
  let lines = 0;
  let lifted: Stroke | undefined;
  const jumped = new Set<number>();

  function paint(point: Point) {
    if (marks[cellAt(point)] === BLANK) marks[cellAt(point)] = FELT;
  }

  function drawTo(stroke: Stroke, to: Point) {
    const from = stroke.at;
    for (let share = 0; share < 1; share += FILL_EVERY / distance(from, to)) {
      paint(between(from, to, share));
    }
    trail = [...trail.slice(1 - TRAIL_LINES), { id: lines++, from, to }];
    Object.assign(stroke, { before: from, at: to });
  }

  function advance(stroke: Stroke, to: Point) {
    const corner = cornerOnWay(stroke, to);
    if (corner) drawTo(stroke, corner);
    drawTo(stroke, to);
  }

  function follow(stroke: Stroke, to: Point) {
    const { at, leap } = stroke;
    if (leap && distance(at, to) > distance(at, leap) / 2) advance(stroke, leap);

    const step = distance(stroke.at, to);
    stroke.leap = undefined;
    if (stroke.lost && step > 1) Object.assign(stroke, { before: stroke.at, at: to });
    else if (step > LEAP) stroke.leap = to;
    else if (step >= LEAST_STEP) advance(stroke, to);
    stroke.lost = false;
  }

  function begin(at: Finger) {
    strokes.set(at.id, { at, unasked: isUnasked(cellAt(at)) });
    if (lifted && headsFor(lifted, at) && distance(lifted.at, at) < WIDEST_BREAK) {
      jumped.add(cellAt(between(lifted.at, at, 0.5)));
    }
  }

  function end(stroke: Stroke, id: Finger['id']) {
    strokes.delete(id);
    if (stroke.leap) advance(stroke, stroke.leap);
    if (stroke.before) lifted = stroke;
    else if (stroke.unasked) marks[cellAt(stroke.at)] = STRAY;
  }

  return {
    map: () => marks.join(''),
    trail: () => trail,
    isTouched: () => strokes.size > 0,
    /** A stroke stopped short of a cell that is still blank, and went on beyond it. */
    isBroken: () => [...jumped].some((cell) => marks[cell] === BLANK),
    loseTrack: () => strokes.forEach((stroke) => (stroke.lost = true)),

    /** Takes every finger that is down. */
    feel(fingers: Finger[]) {
      strokes.forEach((stroke, id) => fingers.some((down) => down.id === id) || end(stroke, id));
      for (const finger of fingers) {
        const stroke = strokes.get(finger.id);
        if (stroke) follow(stroke, finger);
        else begin(finger);
        paint(finger);
      }
    },
  };
}
