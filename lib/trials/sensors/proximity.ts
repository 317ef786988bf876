import { Span } from '@/lib/signals/span';

import { asking, doubtful, passing, waiting } from '../findings';
import type { Trial } from '../trial';
import { COVERING_MS, doubtIfStuck, listen } from '../watching';

const AT_THE_EAR_MS = 3_000;
/** "Near" blanks the screen, so a sensor stuck there would hide the Fail button for good. */
const LONGEST_NEAR_MS = 10_000;

const IF_DEAD = 'If the screen never goes dark under your hand, choose Fail.';
const AT_THE_EAR = 'This kind of sensor ignores hands. Lift the phone to your ear, as in a call.';

/** Judged by the change, because the range that a sensor declares is often wrong. */
export const senseNearness: Trial = {
  idle: { surface: 'handset', covered: false, caption: 'No reading yet' },
  async run(rig) {
    const { virtual } = rig.verdict;
    const seen = new Span();
    let callOffGivingUp: (() => void) | undefined;

    function giveUp() {
      void sensor.release();
      rig.report(
        doubtful('It stays at “near”', 'If nothing was covering it, choose Fail.', {
          again: 'Retry',
          flaw: seen.hasHalved ? undefined : { kind: 'frozen', seen: 'Stayed at “near”.' },
        }),
      );
    }

    function onSample({ distance }: { distance: number }) {
      seen.add(distance);
      const covered = distance <= seen.high / 2;
      if (!covered) callOffGivingUp?.();
      callOffGivingUp = covered
        ? (callOffGivingUp ?? rig.after(LONGEST_NEAR_MS, giveUp))
        : undefined;

      rig.show({ surface: 'handset', covered, caption: covered ? 'Near' : 'Far' });
      if (!seen.hasHalved) return;
      rig.report(passing('It noticed both near and far.'));
    }

    rig.report(
      virtual
        ? waiting('Try it at your ear', AT_THE_EAR)
        : waiting('Cover it, then uncover it', IF_DEAD),
    );
    // A virtual sensor may tell apps nothing, so its silence is no timeout.
    const sensor = await (virtual
      ? rig.open('proximity', null, onSample)
      : listen(rig, 'proximity', onSample));
    if (!virtual) return doubtIfStuck(rig, COVERING_MS, () => !seen.hasHalved, IF_DEAD);

    await rig.wait(AT_THE_EAR_MS);
    if (!seen.hasHalved) rig.report(asking('Did the screen go dark at your ear?', AT_THE_EAR));
  },
};
