import type { Verdict } from '@/lib/model/verdict';

import type { AndroidEvidence } from '../evidence';
import { upToUser } from '../reasons';
import { anyOf, type Testimony } from '../witnesses';

export const declares = ({ features }: AndroidEvidence, feature: string): Testimony =>
  features?.includes(`android.hardware.${feature}`);

/** For the few parts whose flag is often set on versions of a model that lack them. */
export const doubtFlag = (verdict: Verdict) =>
  verdict.kind === 'not_reported' ? upToUser(verdict) : verdict;

/** A tablet with a SIM slot: it has a modem, but makes no calls. */
export const isDataOnly = (evidence: AndroidEvidence) =>
  declares(evidence, 'telephony.data') && !declares(evidence, 'telephony.calling');

/** Whatever makes calls has an earpiece, a motor and an accelerometer, declared or not. */
export const makesCalls = (evidence: AndroidEvidence) =>
  anyOf(
    declares(evidence, 'telephony') && !isDataOnly(evidence),
    evidence.telephony && evidence.telephony.phoneType > 0,
  );
