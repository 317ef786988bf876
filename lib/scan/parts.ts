import type { PartId } from '@/lib/model/check';
import {
  canTry,
  type CheckRecord,
  isEvaluated,
  type PartRecord,
  partsOf,
  type Source,
} from '@/lib/model/record';

function amendPart(record: CheckRecord, id: PartId, change: Partial<PartRecord>): CheckRecord {
  const part = record.parts[id];
  return part ? { ...record, parts: { ...record.parts, [id]: { ...part, ...change } } } : record;
}

export const partsToTry = (record: CheckRecord) =>
  partsOf(record)
    .filter(canTry)
    .map(({ id }) => id);

export function markTried(record: CheckRecord, id: PartId, tried: Source | null): CheckRecord {
  if (tried === null) return amendPart(record, id, { tried });
  const cleared = { ...record, flaws: record.flaws.filter(({ part }) => part !== id) };
  const proven = tried === 'phone' || record.parts[id]?.presence === 'fitted';
  return amendPart(cleared, id, { tried, presence: proven ? 'fitted' : 'unsure' });
}

/** The user says that the phone has no such part, or takes that back. */
export const setDisowned = (record: CheckRecord, id: PartId, disowned: boolean) =>
  amendPart(record, id, { tried: null, presence: disowned ? 'disowned' : 'unsure' });

/** Gives each part its share of the outcome. Only a tried part passes, and only a named one fails. */
export const settleParts = (record: CheckRecord, failed: PartId[]) =>
  partsOf(record).reduce((settled, { id, tried }) => {
    const outcome = failed.includes(id) ? 'fail' : tried && isEvaluated(record) ? 'pass' : null;
    return amendPart(settled, id, { outcome });
  }, record);
