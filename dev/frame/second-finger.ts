import { setFinger, takeOverDrags } from './touches';
import type { WorldStore } from '../simulator/world';

/** A click can be far shorter than any tap. */
const LINGER_MS = 100;

/** On the multi-touch pad, turns the mouse into two real touches, mirrored about its centre. */
export function addSecondFinger(world: WorldStore) {
  let lifting: ReturnType<typeof setTimeout> | undefined;

  takeOverDrags(
    'touch-pad',
    () => world.getState().secondFinger,
    (pad, point) => {
      clearTimeout(lifting);
      if (!point) {
        lifting = setTimeout(() => [0, 1].forEach((finger) => setFinger(pad, finger)), LINGER_MS);
        return;
      }
      const { left, right, top, bottom } = pad.getBoundingClientRect();
      setFinger(pad, 0, point);
      setFinger(pad, 1, { x: left + right - point.x, y: top + bottom - point.y });
    },
  );
}
