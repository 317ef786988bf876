import type { Verdict } from '@/lib/model/verdict';
import type { AndroidValues } from '@/lib/phone/facts';

import type { AndroidEvidence } from '../evidence';
import {
  couldNotTell,
  needsSetup,
  notExposed,
  notFitted,
  notReported,
  READY,
  worthTrying,
} from '../reasons';
import { declares } from './flags';

const STATUS = { usable: 0, notAnswering: 1, noneEnrolled: 11, noHardware: 12, needsUpdate: 15 };
const SAMSUNG_FACE = 'com.samsung.android.bio.face';

const FINGERPRINT = {
  part: 'a fingerprint reader',
  unenrolled: needsSetup(
    'No fingerprint is set up',
    'Add a screen lock and a finger in settings, then come back. If that won’t finish, choose Fail.',
    'security',
  ),
};

const FACE = {
  part: 'face unlock',
  unenrolled: needsSetup(
    'No face is set up',
    'Add a screen lock and a face in settings, then come back. If the phone keeps it for the lock screen alone, choose Skip.',
    'security',
  ),
};

const NEEDS_UPDATE = needsSetup(
  'A security update is needed',
  'Android has switched this off until the phone is updated. Install the update, then come back.',
);

/** Android answers by strength, not by method, so the flags have to say which method answered. */
type BiometricFacts = AndroidValues['biometrics'] &
  Record<'hasReader' | 'hasFace' | 'hasIris', boolean>;

function judgeStatus(method: typeof FACE, status: number, screenLock: boolean): Verdict {
  if (status === STATUS.noHardware) return notReported(method.part);
  if (status === STATUS.noneEnrolled || !screenLock) return method.unenrolled;
  if (status === STATUS.notAnswering) return notReported(method.part);
  if (status === STATUS.needsUpdate) return NEEDS_UPDATE;
  return status === STATUS.usable ? READY : couldNotTell(method.part);
}

/** Something too weak for the fingerprint prompt answers, and no flag says that it is a camera. */
const hasUnnamedWeakMethod = ({ weak, strong, hasFace, hasIris }: BiometricFacts) =>
  strong === STATUS.noHardware && weak !== STATUS.noHardware && !hasFace && !hasIris;

function judgeFingerprint(facts: BiometricFacts): Verdict {
  const { strong, screenLock, hasReader, hasFace, hasIris } = facts;
  if (hasUnnamedWeakMethod(facts)) return couldNotTell(FINGERPRINT.part);
  if (!hasReader) {
    if (hasFace || hasIris || strong === STATUS.noHardware) return notFitted(FINGERPRINT.part);
    if (strong === STATUS.notAnswering) return couldNotTell(FINGERPRINT.part);
  }
  return judgeStatus(FINGERPRINT, strong, screenLock);
}

function judgeFace(facts: BiometricFacts): Verdict {
  const { weak, strong, screenLock, hasReader, hasFace } = facts;
  if (hasUnnamedWeakMethod(facts) && !hasReader) return couldNotTell(FACE.part);
  if (!hasFace || weak === STATUS.noHardware) {
    return notExposed('This phone doesn’t offer face unlock to apps.');
  }

  const verdict = judgeStatus(FACE, weak, screenLock);
  const mayBeTheReader = hasReader && weak === strong && verdict.kind !== 'needs_setup';
  return mayBeTheReader
    ? worthTrying('Some phones keep face unlock for the lock screen.')
    : verdict;
}

export function judgeBiometrics(evidence: AndroidEvidence) {
  const { biometrics, features } = evidence;
  if (!biometrics || !features) {
    return { fingerprint: couldNotTell(FINGERPRINT.part), face: couldNotTell(FACE.part) };
  }

  const facts = {
    ...biometrics,
    hasReader: declares(evidence, 'fingerprint') === true,
    hasFace: declares(evidence, 'biometrics.face') || features.includes(SAMSUNG_FACE),
    hasIris: declares(evidence, 'biometrics.iris') === true,
  };
  return { fingerprint: judgeFingerprint(facts), face: judgeFace(facts) };
}
