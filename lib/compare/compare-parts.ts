import type { CheckDef } from '@/data/checks/check-def';
import type { CheckId, PartId } from '@/lib/model/check';
import type { Flaw } from '@/lib/model/flaw';
import {
  type CheckRecord,
  hasFlaw,
  hasMisbehaved,
  isDisowned,
  isEvaluated,
} from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';
import { type Standing, standingOf, standingOfPart } from '@/lib/scan/standing';

import { mapPair, type Pair } from './pair';

/** What one scan says of a part. */
export interface Side {
  standing: Standing;
  /** Null where that scan did not evaluate it. */
  outcome: 'pass' | 'fail' | null;
  /** All that the phone saw against it, even where the user disputes it. */
  flaws: Flaw[];
}

/** Only the first four rest on both scans. */
export type Trend =
  | 'worse'
  | 'better'
  | 'still_wrong'
  | 'still_right'
  | 'not_tested_before'
  | 'not_tested_again'
  | 'unknown';

export interface ComparedPart {
  checkId: CheckId;
  /** Left out where the check is the part. */
  part?: PartId;
  sides: Pair<Side>;
  trend: Trend;
}

export const hasMoved = (trend?: Trend) => trend === 'worse' || trend === 'better';
export const isWrong = ({ standing }: Side) => standing === 'failed' || standing === 'flawed';
export const isUnreported = (side: Side) => hasFlaw(side, 'not_reported');

export const isWorthShowing = ({ sides, trend }: ComparedPart) =>
  trend !== 'unknown' || sides.some(({ outcome }) => outcome);

export function sideOf(record: CheckRecord, part?: PartId): Side {
  const standing = part ? standingOfPart(record, part) : standingOf(record);
  const { outcome } = (part && record.parts[part]) ?? record;
  return {
    standing,
    outcome: standing === 'failed' ? 'fail' : outcome === 'pass' ? outcome : null,
    flaws: record.flaws.filter((flaw) => !part || (flaw.part ?? part) === part),
  };
}

/** By the phone's own word, the part was there and now is not. */
function hasVanished(
  check: CheckDef,
  scans: Pair<Scan>,
  [older, newer]: Pair<Side>,
  part?: PartId,
) {
  const [before, now] = mapPair(scans, (scan) => recordOf(scan, check.id));
  const [was, is] = mapPair([before, now], ({ parts }) => part && parts[part]?.presence);
  const answered = isEvaluated(before) || hasMisbehaved(before);
  const listed = was
    ? was === 'fitted'
    : before.outcome === 'pass' || (!before.unsure && scans[0].catalogue.includes(check.id));

  if (!listed || older.standing === 'absent' || isUnreported(older)) return false;
  if (isUnreported(newer)) return true;
  const explained = isDisowned(now) || is === 'disowned' || check.requires.includes('sdCard');
  return answered && newer.standing === 'absent' && !explained;
}

function trendOf([older, newer]: Pair<Side>): Trend {
  if (isWrong(older)) {
    if (newer.standing === 'passed') return 'better';
    return isWrong(newer) ? 'still_wrong' : 'not_tested_again';
  }
  if (isWrong(newer)) return older.standing === 'passed' ? 'worse' : 'not_tested_before';
  return older.standing === 'passed' && newer.standing === 'passed' ? 'still_right' : 'unknown';
}

/** Each of the check's parts, or the check as one where its parts do not tell all that was found. */
export function compareParts(check: CheckDef, scans: Pair<Scan>): ComparedPart[] {
  function compare(part?: PartId): ComparedPart {
    const sides = mapPair(scans, (scan) => sideOf(recordOf(scan, check.id), part));
    const trend = hasVanished(check, scans, sides, part) ? 'worse' : trendOf(sides);
    return { checkId: check.id, part, sides, trend };
  }

  const whole = compare();
  const parts = check.parts?.map(({ id }) => compare(id)) ?? [whole];
  const losesFault = (side: 0 | 1) =>
    isWrong(whole.sides[side]) && !parts.some(({ sides }) => isWrong(sides[side]));
  return losesFault(0) || losesFault(1) ? [whole] : parts;
}
