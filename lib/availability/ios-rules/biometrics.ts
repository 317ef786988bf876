import type { IphoneModel } from '@/data/iphone-models';
import type { Verdict } from '@/lib/model/verdict';
import type { IosValues } from '@/lib/phone/facts';

import type { IosEvidence } from '../evidence';
import {
  couldNotTell,
  IF_ENROLMENT_STICKS,
  needsSetup,
  notExposed,
  notFitted,
  notReported,
  READY,
} from '../reasons';
import { withRefusal } from '../refusal';
import type { Expectation } from './expectation';

type Method = IphoneModel['biometric'];
type Biometry = IosValues['biometry'];

const NAMES: Record<Method, string> = { touchId: 'Touch ID', faceId: 'Face ID' };
const ERROR = { noPasscode: -5, refusedOrFaulty: -6, notEnrolled: -7, lockedOut: -8 };

/** An iPhone has one method. Once Face ID is refused it can claim Touch ID, so the model decides. */
function methodOf({ type, error }: Biometry, { model }: Expectation): Method | undefined {
  const doubtful = type === 'none' || (type === 'touchId' && error === ERROR.refusedOrFaulty);
  return doubtful ? model?.biometric : type;
}

function judgeOwn(method: Method, { type, error, prompted }: Biometry, sure: boolean): Verdict {
  const name = NAMES[method];
  switch (error) {
    case ERROR.noPasscode:
    case ERROR.notEnrolled:
      return needsSetup({
        name,
        title: `${name} isn’t set up`,
        remedy: `Set it up in Settings, under ${name} & Passcode.`,
        ifStuck: IF_ENROLMENT_STICKS,
        destination: 'security',
      });
    case ERROR.lockedOut:
      return needsSetup({
        name,
        title: `${name} is locked after too many tries`,
        remedy: 'Lock the phone and open it with the passcode.',
      });
    case ERROR.refusedOrFaulty:
      // Only what was asked for can have been refused, and Touch ID never asks.
      return method === 'faceId' && prompted ? withRefusal(name, READY) : notReported(name, sure);
    default:
      if (type === 'none') return notReported(name, sure);
      return error ? couldNotTell(name) : READY;
  }
}

export function judgeBiometrics({ biometry }: IosEvidence, expectation: Expectation) {
  const own = biometry && methodOf(biometry, expectation);
  const judge = (method: Method) => {
    if (!biometry || !own) return couldNotTell(NAMES[method]);
    if (method === own) return judgeOwn(method, biometry, expectation.sure);
    return own === expectation.model?.biometric
      ? notFitted(NAMES[method])
      : notExposed(`This phone offers apps ${NAMES[own]} only.`);
  };

  return { fingerprint: judge('touchId'), face: judge('faceId') };
}
