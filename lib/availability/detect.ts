import { CHECKS } from '@/data/checks';
import type { CheckDef } from '@/data/checks/check-def';
import type { Capability } from '@/lib/model/capability';
import type {
  Availability,
  CapabilityVerdicts,
  CheckVerdict,
  Verdict,
  VerdictKind,
} from '@/lib/model/verdict';
import type { Facts } from '@/lib/phone/facts';

import { judgeAndroid } from './android-rules';
import { withCause } from './causes';
import { siftAndroid, siftIos } from './evidence';
import { judgeIos } from './ios-rules';
import { judgeMissingModules } from './missing-modules';
import { READY } from './reasons';

/** How far each kind is from running. "Not fitted" comes last because it claims the most. */
const DISTANCE: Record<VerdictKind, number> = {
  ready: 0,
  could_not_tell: 1,
  needs_setup: 2,
  not_reported: 3,
  no_card: 4,
  not_exposed: 5,
  system_too_old: 6,
  not_in_build: 7,
  not_fitted: 8,
};

const better = (a: Verdict, b: Verdict) => (DISTANCE[b.kind] < DISTANCE[a.kind] ? b : a);
const worse = (a: Verdict, b: Verdict) => (DISTANCE[b.kind] > DISTANCE[a.kind] ? b : a);

function judgeCheck(
  { id, requires, parts = [] }: CheckDef,
  verdicts: CapabilityVerdicts,
): CheckVerdict {
  const judge = (capability: Capability) => withCause(verdicts, capability, id);
  const needs = requires.map(judge);
  if (parts.length > 0) needs.push(parts.map((part) => judge(part.requires)).reduce(better));

  return {
    ...(needs.length > 0 ? needs.reduce(worse) : READY),
    parts: Object.fromEntries(parts.map((part) => [part.id, judge(part.requires)])),
  };
}

/** Turns raw facts, however partial or absurd, into a verdict for every check and part. */
export function detect(facts: Facts): Availability {
  const verdicts = {
    ...(facts.platform === 'ios' ? judgeIos(siftIos(facts)) : judgeAndroid(siftAndroid(facts))),
    ...judgeMissingModules(facts),
  };
  return Object.fromEntries(CHECKS.map((check) => [check.id, judgeCheck(check, verdicts)]));
}
