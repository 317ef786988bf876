import { CHECKS } from '@/data/checks';
import { amendRecord, beginScan, concludeScan } from '@/lib/scan/transitions';

export const NOON = Date.UTC(2027, 0, 5, 12);

/** Everything ready, but for the verdicts given by check id. */
function availabilityWith(verdicts = {}) {
  const ready = { kind: 'ready', reason: 'Available' };
  return Object.fromEntries(
    CHECKS.map(({ id, parts = [] }) => [
      id,
      {
        ...ready,
        parts: Object.fromEntries(parts.map((part) => [part.id, ready])),
        ...verdicts[id],
      },
    ]),
  );
}

/** `outcomes` maps a check id to an outcome, or to the fields of a record. */
export function scanInProgress(outcomes = {}, { verdicts, picked, ...fields } = {}) {
  const begun = beginScan({
    id: 'scan',
    now: fields.startedAt ?? NOON,
    identity: { platform: 'android', model: 'Test phone', osVersion: 'Android 15' },
    availability: availabilityWith(verdicts),
    picked,
  });
  return Object.entries(outcomes).reduce(
    (scan, [checkId, given], index) =>
      amendRecord(scan, checkId, (record) => {
        const { parts = {}, ...rest } = typeof given === 'string' ? { outcome: given } : given;
        const merged = Object.entries(record.parts).map(([id, part]) => [
          id,
          { ...part, ...parts[id] },
        ]);
        return {
          ...record,
          at: scan.startedAt + 1000 * (index + 1),
          ...rest,
          parts: Object.fromEntries(merged),
        };
      }),
    { ...begun, ...fields },
  );
}

export const savedScan = (outcomes, fields) => concludeScan(scanInProgress(outcomes, fields));
