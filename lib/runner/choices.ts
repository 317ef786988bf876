import type { Measured } from '@/data/measures';
import type { CheckDef } from '@/lib/scan/check';
import type { CheckResult } from '@/lib/scan/scan';
import type { NewResult } from '@/lib/scan/transitions';

import { hasGrounds, stanceOf, type Step } from './step';

export type Choice = 'pass' | 'fail' | 'skipped';

export interface Choices extends Record<Choice, boolean> {
  prefilled: 'pass' | 'fail' | null;
  /** The phone measured a failure, and no later reading has cleared it. */
  failureStands: boolean;
}

/** A pass needs grounds. Fail is always open, as is Skip but for a failure that binds. */
export function choicesFor(check: CheckDef, step: Step, earlier?: CheckResult): Choices {
  const stance = stanceOf(step);
  const failedByPhone = earlier?.outcome === 'fail' && earlier.source === 'phone';
  const failureStands = stance === 'fail' || (failedByPhone && stance !== 'pass');

  return {
    pass:
      hasGrounds(step) ||
      (step.name === 'review' && earlier?.outcome === 'pass') ||
      (check.kind === 'manual' && step.name !== 'missing'),
    fail: true,
    skipped: !(check.trial.failureBinds && failureStands),
    prefilled: stance === 'pass' || stance === 'fail' ? stance : null,
    failureStands,
  };
}

export type Ending = Omit<NewResult, 'checkId' | 'at'>;

export function endingOf(outcome: Choice, { prefilled, failureStands }: Choices): Ending {
  const skipped = outcome === 'skipped';
  const measured: Measured = { suggested: skipped && failureStands ? 'fail' : undefined };
  return skipped
    ? { outcome, measured, skipReason: 'user' }
    : { outcome, measured, source: prefilled === outcome ? 'phone' : 'user' };
}
