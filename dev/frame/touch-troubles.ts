import type { Point } from '@/lib/trials/display/edge-grid';
import { between, distance } from '@/lib/trials/display/strokes';
import { isWithin } from '@/utils/numbers';

import { setFinger, takeOverDrags } from './touches';
import type { WorldStore } from '../simulator/world';

const STEP_PX = 12;
const GHOST = 2;
const GHOST_EVERY_MS = 1_300;
const GHOST_STAYS_MS = 30;

/** Gives the touch grid the faults of a damaged screen. Places are shares of its size. */
export function addTouchTroubles(world: WorldStore) {
  const troubles = () => world.getState().troubles;
  let last: Point | undefined;

  const isDead = (across: number, down: number) =>
    (troubles().deadBand && isWithin(down, 0.22, 0.39)) ||
    (troubles().deadPatch && isWithin(down, 0.69, 0.85) && isWithin(across, 0.23, 0.52));

  takeOverDrags(
    'edge-grid',
    () => Boolean(troubles().deadBand || troubles().deadPatch || troubles().ghostTouches),
    (grid, point) => {
      const { x, y, width, height } = grid.getBoundingClientRect();
      const from = last ?? point;
      last = point;
      if (!from || !point) return setFinger(grid, 0);

      // A quick mouse jumps over a dead place that a finger would have to cross.
      const steps = Math.ceil(distance(from, point) / STEP_PX) || 1;
      for (let step = 1; step <= steps; step++) {
        const at = between(from, point, step / steps);
        const dead = isDead((at.x - x) / width, (at.y - y) / height);
        setFinger(grid, 0, dead ? undefined : at);
      }
    },
  );

  setInterval(() => {
    const grid = troubles().ghostTouches && document.querySelector('[data-testid="edge-grid"]');
    if (!grid) return;
    const { x, y, width, height } = grid.getBoundingClientRect();
    const [across, down] = [0.5 + 0.35 * Math.random(), 0.12 + 0.2 * Math.random()];
    setFinger(grid, GHOST, { x: x + across * width, y: y + down * height });
    setTimeout(() => setFinger(grid, GHOST), GHOST_STAYS_MS);
  }, GHOST_EVERY_MS);
}
