import { passing, waiting } from '../findings';
import type { Trial } from '../trial';

/** Shorter than the quickest tap, and longer than one wild sample. */
const FINGER_MS = 40;

export const countFingers: Trial = {
  idle: { surface: 'touchPad', peak: 0 },
  recall: ({ measured }) => ({ surface: 'touchPad', peak: measured.peakTouches ?? 0 }),
  async run(rig) {
    const callOffs: (() => void)[] = [];
    let peak = 0;

    // The peak is kept, because some phones cancel every touch when a third finger lands.
    function reach(count: number) {
      if (count <= peak) return;
      peak = count;
      rig.measure({ peakTouches: peak });
      rig.show({ surface: 'touchPad', peak, onTouches });
      if (peak >= 2) rig.report(passing(`The screen felt ${peak} fingers at once.`));
    }

    function onTouches(down: number) {
      callOffs.splice(down).forEach((callOff) => callOff());
      while (callOffs.length < down) {
        const count = callOffs.length + 1;
        callOffs.push(rig.after(FINGER_MS, () => reach(count)));
      }
    }

    rig.show({ surface: 'touchPad', peak, onTouches });
    const hindrance = 'The pad was still waiting for two fingers.';
    rig.report(waiting('Waiting for two fingers', undefined, { hindrance }));
  },
};
