import type { PartId } from '@/lib/model/check';
import type { Flaw } from '@/lib/model/flaw';
import { canTry, type CheckRecord, isDisowned, partsOf } from '@/lib/model/record';

/** What a scan comes to for a check or a part, with its flaws weighed in. */
export type Standing = 'passed' | 'failed' | 'flawed' | 'untested' | 'absent';

/** The phone expects the part, and the user says that there is none. */
export const isDisputed = (record: CheckRecord, { kind, part }: Flaw) =>
  kind === 'not_reported' &&
  (isDisowned(record) || (part !== undefined && record.parts[part]?.presence === 'disowned'));

export const standingFlaws = (record: CheckRecord) =>
  record.flaws.filter((flaw) => !isDisputed(record, flaw));

/** A flaw outranks a pass, and a failure outranks both. */
export function standingOf(record: CheckRecord): Standing {
  if (record.outcome === 'fail') return 'failed';
  if (standingFlaws(record).length > 0) return 'flawed';
  if (record.outcome === 'pass') return 'passed';
  return record.outcome === 'unavailable' ? 'absent' : 'untested';
}

export function standingOfPart(record: CheckRecord, id: PartId): Standing {
  const part = record.parts[id];
  const flaws = standingFlaws(record);
  if (!part) return standingOf(record);
  if (part.outcome === 'fail') return 'failed';
  if (flaws.some((flaw) => flaw.part === id)) return 'flawed';
  if (part.outcome === 'pass') return 'passed';
  if (!canTry(part) || standingOf(record) === 'absent') return 'absent';
  if (part.presence === 'unsure') return 'untested';

  // What is held against the whole check, and against no one part, falls on each that is fitted.
  const noneNamed = partsOf(record).every(({ outcome }) => outcome !== 'fail');
  if (record.outcome === 'fail' && noneNamed) return 'failed';
  return flaws.some((flaw) => !flaw.part) ? 'flawed' : 'untested';
}
