import { checkById } from '@/data/checks';
import { GRADES } from '@/data/grades';
import { type CheckRecord, isEvaluated } from '@/lib/model/record';
import type { Grade } from '@/lib/model/scan';

/** Halves round up. The numerator and denominator are whole, so no half is lost to floating point. */
export function scoreFromWeights(passed: number, evaluated: number): number | null {
  return evaluated === 0 ? null : Math.floor((200 * passed + evaluated) / (2 * evaluated));
}

type Scorable = Pick<CheckRecord, 'checkId' | 'outcome'>;

const totalWeight = (records: Scorable[]) =>
  records.reduce((sum, { checkId }) => sum + checkById(checkId).weight, 0);

export function scoreOf(records: Scorable[]): number | null {
  const passed = records.filter(({ outcome }) => outcome === 'pass');
  return scoreFromWeights(totalWeight(passed), totalWeight(records.filter(isEvaluated)));
}

export function gradeOf(score: number): Grade {
  const aboveRepair = ['excellent', 'good', 'fair'] as const;
  return aboveRepair.find((grade) => score >= GRADES[grade].from) ?? 'needs_repair';
}
