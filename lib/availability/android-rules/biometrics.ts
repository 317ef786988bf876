import type { Verdict } from '@/lib/model/verdict';
import type { AndroidValues } from '@/lib/phone/facts';

import type { AndroidEvidence } from '../evidence';
import {
  couldNotTell,
  IF_ENROLMENT_STICKS,
  needsSetup,
  notExposed,
  notFitted,
  notReported,
  READY,
  upToUser,
  worthTrying,
} from '../reasons';
import { declares, doubtFlag } from './flags';

const STATUS = {
  usable: 0,
  notAnswering: 1,
  noneEnrolled: 11,
  noHardware: 12,
  needsUpdate: 15,
  offForApps: 21,
};
const SAMSUNG_FACE = 'com.samsung.android.bio.face';

const FINGERPRINT = {
  part: 'a fingerprint reader',
  label: 'Fingerprint',
  switches: 'Allow it for apps in the security settings.',
};
const FACE = {
  part: 'face unlock',
  label: 'Face',
  switches: 'Allow it for apps in the security settings, and switch on Camera access.',
};

const NEEDS_UPDATE = needsSetup({
  name: 'a security update',
  title: 'A security update is needed',
  remedy: 'Android has switched this way of unlocking off. Install the update.',
});

/** Android answers by strength, not by method, so the flags have to say which method answered. */
type BiometricFacts = AndroidValues['biometrics'] &
  Record<'hasReader' | 'hasFace' | 'hasIris', boolean>;

function judgeStatus(method: typeof FACE, status: number, screenLock: boolean): Verdict {
  const { part, label, switches } = method;
  const body = label.toLowerCase();
  const step = (name: string, title: string, remedy: string, ifStuck: string) =>
    needsSetup({ name, title, remedy, ifStuck, destination: 'security' });

  if (status === STATUS.noHardware) return doubtFlag(notReported(part));
  if (status === STATUS.noneEnrolled || !screenLock) {
    const remedy = `Add a screen lock and a ${body} in settings.`;
    return step(`a ${body}`, `No ${body} is set up`, remedy, IF_ENROLMENT_STICKS);
  }
  // Before it had a status of its own, that switch gave the same one as a dead sensor.
  if (status === STATUS.offForApps || status === STATUS.notAnswering) {
    const title = `${label} unlock ${status === STATUS.offForApps ? 'is' : 'may be'} off for apps`;
    return step(`${body} unlock`, title, switches, 'If that doesn’t mend it, choose Fail.');
  }
  if (status === STATUS.needsUpdate) return NEEDS_UPDATE;
  return status === STATUS.usable ? READY : couldNotTell(part);
}

/** Something too weak for the fingerprint prompt answers, and no flag says that it is a camera. */
const hasUnnamedWeakMethod = ({ weak, strong, hasFace, hasIris }: BiometricFacts) =>
  strong === STATUS.noHardware && weak !== STATUS.noHardware && !hasFace && !hasIris;

function judgeFingerprint(facts: BiometricFacts): Verdict {
  const { strong, screenLock, hasReader, hasFace, hasIris } = facts;
  const unsure = couldNotTell(FINGERPRINT.part);
  if (hasUnnamedWeakMethod(facts)) return hasReader ? unsure : upToUser(unsure);
  if (!hasReader) {
    if (hasFace || hasIris || strong === STATUS.noHardware) return notFitted(FINGERPRINT.part);
    if (strong === STATUS.notAnswering) return upToUser(unsure);
  }
  return judgeStatus(FINGERPRINT, strong, screenLock);
}

function judgeFace(facts: BiometricFacts): Verdict {
  const { weak, strong, screenLock, hasReader, hasFace } = facts;
  if (hasUnnamedWeakMethod(facts) && !hasReader) return upToUser(couldNotTell(FACE.part));
  if (!hasFace || weak === STATUS.noHardware) {
    return notExposed('This phone doesn’t offer face unlock to apps.');
  }

  const verdict = judgeStatus(FACE, weak, screenLock);
  // An answer that the reader alone would give says nothing of the face.
  if (!hasReader || weak !== strong) return verdict;
  const doubt = 'Some phones keep face unlock for the lock screen.';
  return upToUser(
    verdict.setup ? needsSetup({ ...verdict.setup, ifStuck: doubt }) : worthTrying(doubt),
  );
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
