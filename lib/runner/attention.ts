import type { Foreground } from '@/lib/system/foreground';

/** Holds the runner's next move while the user is in a dialog or in another app. */
export function trackAttention(foreground: Foreground) {
  let inDialog = false;
  let nextMove: (() => void) | undefined;
  const isOnScan = () => foreground.getState() && !inDialog;

  function moveIfAble() {
    if (!isOnScan()) return;
    const move = nextMove;
    nextMove = undefined;
    move?.();
  }
  foreground.subscribe(moveIfAble);

  return {
    isOnScan,
    /** Replaces any move that is still waiting. */
    whenOnScan(move: () => void) {
      nextMove = move;
      moveIfAble();
    },
    callOff() {
      nextMove = undefined;
    },
    setInDialog(open: boolean) {
      inDialog = open;
      moveIfAble();
    },
  };
}

export type Attention = ReturnType<typeof trackAttention>;
