import { asking, doubtful, passing, waiting } from '../findings';
import type { Contact, Scene } from '../scene';
import type { Trial } from '../trial';
import { listen, showChanges } from '../watching';
import { NEVER_COVERED, RESTLESS, watchCovering } from './covering';

const AT_THE_EAR_MS = 3_000;
/** "Near" blanks the screen, so a sensor stuck there would hide the Fail button for good. */
const LONGEST_NEAR_MS = 10_000;

const COVER_IT = waiting(
  'Cover it for a second, then uncover it',
  'If the screen never goes dark under your hand, choose Fail.',
  NEVER_COVERED,
);
const NOT_YET_LIFTED = waiting('Watch for the screen going dark', undefined, {
  hindrance: 'It wasn’t tried at the ear.',
});
const DID_IT_DARKEN = asking('Did the screen go dark?', 'Only you can tell. If so, choose Pass.');
/** A healthy phone that lies face down does this, so it is no flaw. */
const STAYS_NEAR = doubtful('It stays at “near”', 'If nothing was covering it, choose Fail.', {
  again: 'Retry',
  hindrance: 'The sensor stayed at “near”, as it does when covered.',
});

const handset = (caption: string, covered = false): Scene => ({
  surface: 'handset',
  covered,
  caption,
});

/** The handset is drawn with a hand, which a virtual sensor ignores. */
const ear = (contact: Contact, caption = 'Virtual sensor'): Scene => ({
  surface: 'link',
  partner: 'ear-hearing',
  contact,
  caption,
});

function sceneOf(covered: boolean, virtual = false) {
  if (virtual) return covered ? ear('found', 'Near') : ear('seeking');
  return handset(covered ? 'Near' : 'Far', covered);
}

/** Judged by the change, because the range that a sensor declares is often wrong. */
export const senseNearness: Trial = {
  idle: handset('No reading yet'),
  recall: ({ grounds }) =>
    grounds === 'phone' ? handset('It noticed near and far') : grounds ? ear('idle') : undefined,
  async run(rig) {
    const { virtual } = rig.verdict;
    const show = showChanges(rig);
    let prompt = virtual ? NOT_YET_LIFTED : COVER_IT;
    let [far, distance, proven] = [0, 0, false];
    let callOffGivingUp: (() => void) | undefined;

    function giveUp() {
      levels.stop();
      void sensor.release();
      rig.report(virtual ? DID_IT_DARKEN : STAYS_NEAR);
    }

    const levels = watchCovering(
      rig,
      // It must come back to "far", or it may have stuck.
      ({ high }) => distance > high / 2,
      (covering) => {
        far = Math.max(far, covering.high);
        proven = covering.proven;
        const covered = distance <= far / 2;
        if (!covered) callOffGivingUp?.();
        callOffGivingUp = covered
          ? (callOffGivingUp ?? rig.after(LONGEST_NEAR_MS, giveUp))
          : undefined;

        show(sceneOf(covered, virtual));
        if (proven) rig.report(passing('It noticed both near and far.'));
        else rig.report(covering.restless && !virtual ? RESTLESS : prompt);
      },
    );
    function onSample(sample: { distance: number }) {
      if (sample.distance >= 0) levels.add((distance = sample.distance));
    }

    if (virtual) show(ear('seeking'));
    rig.report(prompt);
    // A virtual sensor may tell apps nothing, so its silence is no timeout.
    const sensor = await (virtual
      ? rig.open('proximity', null, onSample)
      : listen(rig, 'proximity', onSample));
    if (!virtual) return;

    await rig.wait(AT_THE_EAR_MS);
    prompt = DID_IT_DARKEN;
    if (!proven) rig.report(prompt);
  },
};
