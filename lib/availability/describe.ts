import {
  type CheckVerdict,
  isAvailable,
  type Verdict,
  type VerdictKind,
} from '@/lib/model/verdict';

const withParts = (verdict: CheckVerdict): Verdict[] => [verdict, ...Object.values(verdict.parts)];

/** True of the check or of any part: a working lens must not hide a missing one. */
export const involves = (verdict: CheckVerdict, kind: VerdictKind) =>
  withParts(verdict).some((one) => one.kind === kind);

/** The check's reason, then that of each part that has a different one. */
export function explain(verdict: CheckVerdict) {
  const reasons = [...new Set(withParts(verdict).map(({ reason }) => reason))];
  return reasons.reduce((said, reason) => `${said.replace(/\.$/, '')}. ${reason}`);
}

export const tally = (verdicts: CheckVerdict[]) => ({
  total: verdicts.length,
  available: verdicts.filter(isAvailable).length,
  needingSetup: verdicts.filter((verdict) => involves(verdict, 'needs_setup')).length,
  notReported: verdicts.filter((verdict) => involves(verdict, 'not_reported')).length,
});
