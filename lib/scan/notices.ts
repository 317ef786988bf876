import type { CheckId } from '@/lib/model/check';
import type { CheckRecord } from '@/lib/model/record';
import type { Scan } from '@/lib/model/scan';

import type { Interruption } from './leave-check';

/** Checks that ended without the user, in the same way. */
export interface Notice {
  interruption: Interruption;
  checkIds: CheckId[];
  /** It happened since the user last answered a check. */
  fresh: boolean;
}

function interruptionOf({ outcome, skipReason, source }: CheckRecord): Interruption | null {
  if (outcome === 'unavailable') return source === null ? outcome : null;
  return skipReason === 'user' ? null : skipReason;
}

/** A denial keeps its notice, and so its settings link, until its check has run again. */
export function noticesOf(scan: Scan): Notice[] {
  const answered = scan.records.filter(
    ({ checkId, outcome }) =>
      outcome && scan.plan.includes(checkId) && !scan.reruns.includes(checkId),
  );
  const latest = answered.slice(answered.map(interruptionOf).lastIndexOf(null) + 1);

  return (['permission_denied', 'timeout', 'unavailable'] as const)
    .map((interruption) => {
      const endedSo = (record: CheckRecord) => interruptionOf(record) === interruption;
      const named = (interruption === 'permission_denied' ? answered : latest).filter(endedSo);
      return {
        interruption,
        checkIds: named.map(({ checkId }) => checkId),
        fresh: latest.some(endedSo),
      };
    })
    .filter(({ checkIds }) => checkIds.length > 0);
}
