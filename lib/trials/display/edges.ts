import { DOUBLE_PRESS_MS, EDGE_GRID_LIMIT_S } from '@/constants/limits';

import { waiting } from '../findings';
import type { Finding, Rig, Trial } from '../trial';
import {
  BLANK_MAP,
  EDGE_CELLS,
  edgesLeftIn,
  type Finger,
  packMap,
  type TouchMap,
  unpackMap,
} from './edge-grid';
import { judgeMap, shortfallIn, unfinished } from './grid-findings';
import { trackStrokes } from './strokes';

const TICK_MS = 100;
/** A longer tick was spent in the background, where the clock stands still. */
const LONGEST_TICK_MS = 500;
/** Counted in ticks, which a phone that is too busy to pass on samples also misses. */
const LOST_AFTER_TICKS = 5;
const STAYS_DEAD_MS = 5_000;
const UNTOUCHED_MS = 2_000;
/** Touches that keep coming by themselves must not hold the grid open. */
const SWEEP_LIMIT_MS = 30_000;

function reportMap(rig: Rig, map: TouchMap, finding: Finding) {
  const cellsMissed = edgesLeftIn(map);
  if (map !== BLANK_MAP) {
    rig.measure({ cellsHit: EDGE_CELLS.length - cellsMissed, cellsMissed, touchMap: packMap(map) });
  }
  rig.report(finding);
}

/** Covers the screen for the border, and then for a sweep of the middle. */
async function coverWithGrid(rig: Rig) {
  let [clock, touchedAt, gainedAt, silentTicks] = [0, 0, 0, 0];
  let deadline = EDGE_GRID_LIMIT_S * 1000;
  let edgesLeft = EDGE_CELLS.length;
  let open = true;

  // The second half of a double press lands on the grid, and is no ghost.
  const strokes = trackStrokes(
    (cell) => clock > DOUBLE_PRESS_MS && (edgesLeft === 0 || !EDGE_CELLS.includes(cell)),
  );
  const onLeave = () => (open = false);

  const judge = () =>
    judgeMap(strokes.map(), { outOfTime: clock >= deadline, broken: strokes.isBroken() });

  function draw() {
    const secondsLeft = Math.ceil((deadline - clock) / 1000);
    const cover = { secondsLeft, trail: strokes.trail(), onFingers, onLeave };
    rig.show({ surface: 'edges', map: strokes.map(), cover });
  }

  /** So that a kill loses at most one stroke of the border. */
  function store() {
    const map = strokes.map();
    if (edgesLeft === 0) return reportMap(rig, map, { ...judge(), title: 'Now sweep the middle' });
    const soFar = clock - gainedAt < STAYS_DEAD_MS ? unfinished(map) : shortfallIn(map);
    reportMap(rig, map, waiting('Trace the border', undefined, soFar));
  }

  function onFingers(fingers: Finger[]) {
    if (!open) return;
    strokes.feel(fingers);
    [touchedAt, silentTicks] = [clock, 0];

    const left = edgesLeftIn(strokes.map());
    if (left < edgesLeft) {
      [edgesLeft, gainedAt] = [left, clock];
      if (edgesLeft === 0) deadline = clock + SWEEP_LIMIT_MS;
    }
    if (fingers.length === 0) store();
    draw();
  }

  store();
  while (open && clock < deadline) {
    draw();
    const before = rig.now();
    await rig.wait(TICK_MS);
    clock += Math.min(rig.now() - before, LONGEST_TICK_MS);

    if (++silentTicks >= LOST_AFTER_TICKS) strokes.loseTrack();
    if (strokes.isTouched()) continue;
    store();
    if (edgesLeft === 0 && clock - touchedAt >= UNTOUCHED_MS) break;
  }
  open = false;
  return { map: strokes.map(), finding: judge() };
}

const sceneOf = (map: TouchMap) =>
  ({ surface: 'edges', map, dead: shortfallIn(map).flaw !== undefined }) as const;

export const traceEdges: Trial = {
  idle: sceneOf(BLANK_MAP),
  recall: ({ measured: { touchMap } }) => (touchMap ? sceneOf(unpackMap(touchMap)) : undefined),
  startLabel: 'Show the grid',
  async run(rig) {
    const bars = await rig.openIfAble('fullScreen');
    const { map, finding } = await coverWithGrid(rig);
    await bars?.release();
    rig.show(sceneOf(map));
    reportMap(rig, map, finding);
  },
};
