import { type Covering, judgeCovering, type Level, withLevel } from '@/lib/signals/covering';

import { doubtful } from '../findings';
import type { Rig } from '../trial';

const REPEAT_MS = 250;

export const NEVER_COVERED = { hindrance: 'The sensor was never seen to be covered.' };

/** A waving hand or a flickering lamp does this too, so it is no flaw. */
export const RESTLESS = doubtful(
  'The reading keeps jumping',
  'Hold the phone still, with your hand away. If it goes on, choose Fail.',
  { hindrance: 'The reading kept jumping about.' },
);

/** Judges each sample that is added. `proven` lasts until the reading turns to noise. */
export function watchCovering(
  rig: Rig,
  isEnough: (covering: Covering) => boolean,
  onJudged: (covering: Covering & { proven: boolean }) => void,
) {
  let levels: Level[] = [];
  let proven = false;
  let callOff: (() => void) | undefined;

  function add(value: number) {
    // A sensor that reports only on a change will say no more while this level stands.
    callOff?.();
    callOff = rig.after(REPEAT_MS, () => add(value));

    levels = withLevel(levels, { value, at: rig.now() });
    const covering = judgeCovering(levels, rig.now());
    proven = !covering.restless && (proven || (covering.followedHand && isEnough(covering)));
    onJudged({ ...covering, proven });
  }

  return { add, stop: () => callOff?.() };
}
