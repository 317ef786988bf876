import { checkById } from '@/data/checks';
import { GRADES } from '@/data/grades';

import { type CheckResult, type Grade, isEvaluated } from './scan';

/** Halves round up. The numerator and denominator are whole, so no half is lost to floating point. */
export function scoreFromWeights(passed: number, evaluated: number): number | null {
  return evaluated === 0 ? null : Math.floor((200 * passed + evaluated) / (2 * evaluated));
}

type Scorable = Pick<CheckResult, 'checkId' | 'outcome'>;

const totalWeight = (results: Scorable[]) =>
  results.reduce((sum, { checkId }) => sum + checkById(checkId).weight, 0);

export function scoreOf(results: Scorable[]): number | null {
  const passed = results.filter(({ outcome }) => outcome === 'pass');
  return scoreFromWeights(totalWeight(passed), totalWeight(results.filter(isEvaluated)));
}

export function gradeOf(score: number): Grade {
  const aboveRepair = ['excellent', 'good', 'fair'] as const;
  return aboveRepair.find((grade) => score >= GRADES[grade].from) ?? 'needs_repair';
}
