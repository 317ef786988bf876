import type { CheckId, PartId } from '@/lib/model/check';
import {
  type CheckRecord,
  hasFlaw,
  isDisowned,
  isEvaluated,
  type Outcome,
} from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';

import { mergeMeasured, type Observation, withObservation } from './observation';
import { settleParts } from './parts';
import { amendRecord } from './transitions';

/** How a check can end without the user. */
export type Interruption = 'permission_denied' | 'timeout' | 'unavailable';

/** `reason` is what the phone says of the part, for a check that ends as unavailable. */
export type Exit =
  | { by: 'answer'; outcome: Outcome; failedParts?: PartId[]; reason?: string }
  | { by: 'interruption'; cause: Interruption; reason?: string }
  /** The answer stands as it is. */
  | { by: 'keep' }
  /** Back, Stop, or a jump to another check. */
  | { by: 'move' };

type Answer = Pick<CheckRecord, 'outcome'> & Partial<CheckRecord>;

/** Only the user changes an answer that the user gave. */
export const withstands = (record: CheckRecord, cause: Interruption) =>
  isEvaluated(record) ||
  isDisowned(record) ||
  (cause === 'unavailable' && record.skipReason === 'user');

function userAnswer(record: CheckRecord, outcome: Outcome, observation?: Observation): Answer {
  const { source, skipReason } = record;
  if (outcome === 'unavailable') return { outcome, source: 'user' };
  if (outcome === record.outcome && !observation) return { outcome, source, skipReason };
  if (outcome === 'skipped') return { outcome, skipReason: 'user' };

  const { grounds, measured } = observation ?? record;
  const failedBy = hasFlaw(record, 'over_limit', 'failure') ? 'phone' : 'user';
  return {
    outcome,
    source: outcome === 'pass' ? (grounds ?? record.grounds) : failedBy,
    grounds,
    hindrance: null,
    measured: mergeMeasured(record.measured, measured),
  };
}

function answerOf(record: CheckRecord, exit: Exit, observation?: Observation): Answer | null {
  if (exit.by === 'answer') return userAnswer(record, exit.outcome, observation);
  if (exit.by !== 'interruption' || withstands(record, exit.cause)) return null;
  const { cause } = exit;
  return cause === 'unavailable' ? { outcome: cause } : { outcome: 'skipped', skipReason: cause };
}

interface Leaving {
  checkId: CheckId;
  exit: Exit;
  /** Left out when the check was only looked at. */
  observation?: Observation;
  at: number;
}

/** The one way out of a check. What the phone saw is kept first, whatever the exit. */
export function leaveCheck(before: Scan, { checkId, exit, observation, at }: Leaving): Scan {
  const scan = observation
    ? amendRecord(before, checkId, (record) => withObservation(record, observation))
    : before;
  if (exit.by === 'move') return scan;

  const reruns = scan.reruns.filter((id) => id !== checkId);
  const record = recordOf(scan, checkId);
  const answer = answerOf(record, exit, observation);
  if (!answer || exit.by === 'keep') return { ...scan, reruns };

  const reason = (answer.outcome === 'unavailable' && exit.reason) || null;
  const answered = settleParts(
    { ...record, skipReason: null, source: null, reason, at, ...answer },
    (exit.by === 'answer' && exit.failedParts) || [],
  );
  const others = scan.records.filter((other) => other.checkId !== checkId);
  return { ...scan, reruns, records: [...others, answered] };
}
