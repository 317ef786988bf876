import { namesOf } from '@/data/names';
import type { CheckId } from '@/lib/model/check';
import { RESTART_ADVICE } from '@/lib/model/flaw';
import {
  type Availability,
  type CheckVerdict,
  type SetupStep,
  unreportedIn,
} from '@/lib/model/verdict';
import { capitalise, joinList } from '@/utils/format';

import { snagIn, withParts } from './describe';

/** One thing to see to before a scan, however many checks it holds up. Its title is unique. */
export interface ToDo extends Omit<SetupStep, 'ifStuck'> {
  checkIds: CheckId[];
}

/** One for each root cause. */
export function partsNotAnswering(availability: Availability): ToDo[] {
  const all = Object.entries(availability).flatMap(([checkId, verdict]) =>
    unreportedIn(verdict).map(([part, own]) => ({
      ...own,
      checkId,
      name: joinList(namesOf(checkId, part && [part])),
    })),
  );

  return all
    .filter(({ cause }) => !all.some(({ checkId }) => checkId === cause))
    .map(({ checkId, name, reason }) => {
      const dependants = joinList(all.flatMap((one) => (one.cause === checkId ? one.name : [])));
      const remedy = [reason, dependants && `Also affected: ${dependants}.`, RESTART_ADVICE];
      return {
        name,
        title: capitalise(name),
        remedy: remedy.filter(Boolean).join(' '),
        checkIds: [checkId],
      };
    });
}

export function setupSteps(availability: Availability): ToDo[] {
  const steps = new Map<string, ToDo>();
  for (const [checkId, verdict] of Object.entries(availability)) {
    for (const step of withParts(verdict).flatMap(({ setup, refusal }) => [setup, refusal])) {
      if (!step) continue;
      const earlier = steps.get(step.title)?.checkIds ?? [];
      steps.set(step.title, { ...step, checkIds: [...earlier, checkId] });
    }
  }
  return [...steps.values()];
}

/** A probe that stops answering takes a snag away without mending it. */
const isClear = (verdict?: CheckVerdict) =>
  verdict && !snagIn(verdict) && (verdict.kind === 'ready' || verdict.disownable);

export type Ticked = ToDo & { mended: boolean };

/** Brings a list up to date. What has been mended keeps its place, and what is new goes last. */
export function tickOff(shown: ToDo[], pending: ToDo[], availability: Availability): Ticked[] {
  const byTitle = new Map([...shown, ...pending].map((toDo) => [toDo.title, toDo]));
  return [...byTitle.values()]
    .map((toDo) => ({ ...toDo, mended: !pending.includes(toDo) }))
    .filter(({ mended, checkIds }) => !mended || checkIds.some((id) => isClear(availability[id])));
}
