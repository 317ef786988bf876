import { namesOf } from '@/data/names';
import { RESTART_ADVICE } from '@/lib/model/flaw';
import { type CheckVerdict, isAvailable, type SetupStep, type Verdict } from '@/lib/model/verdict';

/** A working lens must not hide a missing one. */
export const withParts = (verdict: CheckVerdict): Verdict[] => [
  verdict,
  ...Object.values(verdict.parts),
];

const reasonOf = ({ reason, refusal }: Verdict) => (refusal ? `${refusal.title}.` : reason);

/** The check's reason, then that of each part that has a different one. */
export function explain(verdict: CheckVerdict) {
  const reasons = [...new Set(withParts(verdict).map(reasonOf))];
  return reasons.reduce((said, reason) => `${said.replace(/\.$/, '')}. ${reason}`);
}

/** What detection has found in the way of an available check. */
export interface Snag extends Pick<SetupStep, 'remedy' | 'destination'> {
  kind: 'not_reported' | 'needs_setup' | 'refused' | 'suspect';
}

function snagOf({ kind, cause, setup, refusal, remedy }: Verdict): Snag | undefined {
  if (kind === 'not_reported') {
    return { kind, remedy: cause ? `See the ${namesOf(cause)} check first.` : RESTART_ADVICE };
  }
  if (setup) return { ...setup, kind: 'needs_setup' };
  if (refusal) return { ...refusal, kind: 'refused' };
  return remedy ? { kind: 'suspect', remedy } : undefined;
}

export const snagIn = (verdict: CheckVerdict) => withParts(verdict).map(snagOf).find(Boolean);

export function tally(verdicts: CheckVerdict[]) {
  const count = (kind: Snag['kind']) =>
    verdicts.filter((verdict) => snagIn(verdict)?.kind === kind).length;
  return {
    total: verdicts.length,
    available: verdicts.filter(isAvailable).length,
    needingSetup: count('needs_setup') + count('refused'),
    notReported: count('not_reported'),
    suspect: count('suspect'),
  };
}
