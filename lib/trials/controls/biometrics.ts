import type { BiometricResult } from '@/lib/phone/sessions';

import { asking, doubtful, linkTo, waiting } from '../findings';
import type { Contact, Scene } from '../scene';
import type { Finding, Rig, Trial } from '../trial';

/** Time to read the instructions before the system's prompt slides over them. */
const READING_TIME_MS = 1_200;

const ringsAt = (contact: Contact): Scene => ({
  surface: 'radar',
  contact,
  blips: 0,
  readouts: [],
});

function findingsFor(rig: Rig, body: string): Record<BiometricResult, Finding> {
  const again = 'Try again';
  return {
    // Android's prompt takes whichever method answers first, and does not say which it was.
    matched: asking(`Was it the ${body} that unlocked it?`, 'If so, choose Pass.', { again }),
    not_matched: doubtful(
      'Not recognised',
      `A stranger’s ${body} should be refused. Choose Fail only if the owner’s is.`,
      { again, hindrance: `The ${body} that was tried wasn’t recognised.` },
    ),
    cancelled: doubtful('The prompt was closed', 'Nothing was tested.', {
      again,
      hindrance: 'The prompt was closed.',
    }),
    locked_out: doubtful(
      'Too many tries',
      'Lock the phone, unlock it with its passcode, and come back.',
      { again, hindrance: 'It was locked after too many tries.' },
    ),
    not_enrolled: doubtful(
      `No ${body} is set up`,
      'Add one in settings. If that won’t finish, choose Fail.',
      {
        again,
        hindrance: `No ${body} was set up.`,
        ...linkTo(rig, 'security'),
      },
    ),
  };
}

export const unlockWith = ({ method }: { method: 'fingerprint' | 'face' }): Trial => ({
  idle: ringsAt('idle'),
  async run(rig) {
    const findings = findingsFor(rig, method === 'face' ? 'face' : 'finger');
    rig.show(ringsAt('seeking'));
    rig.report(
      waiting('Answer the phone’s prompt', 'A passcode doesn’t count.', {
        hindrance: 'The prompt wasn’t answered.',
      }),
    );
    await rig.wait(READING_TIME_MS);

    await rig.open('biometric', { method }, (result) => {
      if (result === 'denied') return rig.end(result);
      rig.show(ringsAt(result === 'matched' ? 'found' : 'idle'));
      rig.report(findings[result]);
    });
  },
});
