import type { CheckDef } from '@/lib/scan/check';
import type { CheckResult } from '@/lib/scan/scan';

import { hasGrounds, stanceOf, type Step } from './step';

export type Choice = 'pass' | 'fail' | 'skipped';

export interface Choices extends Record<Choice, boolean> {
  prefilled: 'pass' | 'fail' | null;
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
  };
}
