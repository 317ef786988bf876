import type { PartId } from '@/lib/model/check';
import {
  type CheckRecord,
  hasFlaw,
  hasMisbehaved,
  isDisowned,
  type Outcome,
  partsOf,
} from '@/lib/model/record';
import type { CheckVerdict } from '@/lib/model/verdict';

import { groundsIn, stanceOf, type Step } from './step';

/** "unavailable" is the user's "This phone doesn’t have it". */
export type Choice = Outcome | 'keep';

export interface Choices extends Record<Choice, boolean> {
  prefilled: 'pass' | 'fail' | null;
}

/** A lens that is missing says nothing against the one that works. */
export const flawsAgainstPass = ({ flaws }: CheckRecord) =>
  flaws.filter(({ kind, part }) => !(part && kind === 'not_reported'));

function canPass(step: Step, record: CheckRecord) {
  if (step.name === 'setup' || step.name === 'missing') return false;
  const parts = partsOf(record);
  return (
    (step.name === 'running' ? groundsIn(step.finding) : record.grounds) !== null &&
    flawsAgainstPass(record).length === 0 &&
    (parts.length === 0 || parts.some(({ tried }) => tried))
  );
}

/** A part that has given a reading, good or bad, is there. */
const hasShownItself = (record: CheckRecord) => record.grounds === 'phone' || hasMisbehaved(record);

/** A pass needs grounds. Fail is always open, and Skip is but for a reading over its limit. */
export function choicesFor(step: Step, record: CheckRecord, verdict?: CheckVerdict): Choices {
  const pass = canPass(step, record);
  const overLimit = hasFlaw(record, 'over_limit');
  const stance = stanceOf(step);

  return {
    pass,
    fail: true,
    skipped: !overLimit,
    unavailable: verdict?.disownable === true && !hasShownItself(record) && !isDisowned(record),
    keep: overLimit ? record.outcome === 'fail' : record.outcome !== null,
    prefilled: stance === 'fail' || (stance === 'pass' && pass) ? stance : null,
  };
}

/** Whether the user may say that the phone lacks this one part, or take that back. */
export function canDisownPart(record: CheckRecord, id: PartId, verdict?: CheckVerdict) {
  const part = record.parts[id];
  if (part?.presence === 'disowned') return true;
  if (record.flaws.some((flaw) => flaw.part === id)) return false;
  return verdict?.parts[id]?.disownable === true && part?.presence === 'unsure' && !part.outcome;
}
