import { EDGE_GRID_LIMIT_S } from '@/constants/limits';
import { countOf } from '@/utils/format';

import type { Rig, Trial } from '../trial';
import { cellAt, EDGE_CELLS } from './edge-grid';
import { doubtful, passing, waiting } from '../findings';

type GridEnding = 'complete' | 'left' | 'out_of_time';

/** Only a cell that itself reports a touch counts: filling in a drag's gaps would hide a dead strip. */
function traceGrid(rig: Rig, hit: Set<number>) {
  return new Promise<GridEnding>((resolve) => {
    let secondsLeft = EDGE_GRID_LIMIT_S;
    let ended = false;

    function finish(ending: GridEnding) {
      ended = true;
      resolve(ending);
    }

    function onTouch(x: number, y: number) {
      const cell = cellAt(x, y);
      if (ended || hit.has(cell) || !EDGE_CELLS.includes(cell)) return;
      hit.add(cell);
      if (hit.size === EDGE_CELLS.length) finish('complete');
      else draw();
    }

    function draw() {
      const cover = { secondsLeft, onTouch, onLeave: () => finish('left') };
      rig.show({ surface: 'edges', hit: [...hit], cover });
    }

    async function countDown() {
      for (; !ended && secondsLeft > 0; secondsLeft--) {
        draw();
        await rig.wait(1000);
      }
      finish('out_of_time');
    }
    void countDown();
  });
}

export const traceEdges: Trial = {
  idle: { surface: 'edges', hit: [] },
  startLabel: 'Show the grid',
  async run(rig) {
    const bars = await rig.openIfAble('fullScreen');
    const hit = new Set<number>();
    rig.report(waiting('Trace the border'));
    const ending = await traceGrid(rig, hit);
    await bars?.release();

    const missed = EDGE_CELLS.length - hit.size;
    rig.show({ surface: 'edges', hit: [...hit], ended: true });
    rig.measure({ cellsHit: hit.size, cellsMissed: missed });
    rig.report(
      ending === 'complete'
        ? passing('Every edge cell felt your finger.')
        : doubtful(
            `${ending === 'left' ? 'Stopped' : 'Time is up,'} with ${countOf(missed, 'cell')} left`,
            'They are crossed above. If you touched them and they stayed grey, choose Fail.',
            { again: 'Retry' },
          ),
    );
  },
};

export const countFingers: Trial = {
  idle: { surface: 'touchPad', peak: 0 },
  async run(rig) {
    let peak = 0;

    // The peak is kept, because some phones cancel every touch when a third finger lands.
    function onTouches(count: number) {
      if (count <= peak) return;
      peak = count;
      rig.measure({ peakTouches: peak });
      rig.show({ surface: 'touchPad', peak, onTouches });
      if (peak >= 2) rig.report(passing(`The screen felt ${peak} fingers at once.`));
    }

    rig.show({ surface: 'touchPad', peak, onTouches });
    rig.report(waiting('Waiting for two fingers'));
  },
};
