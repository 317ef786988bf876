import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { describeMeasured, type Measured } from '@/data/measures';
import type { CheckDef } from '@/lib/scan/check';
import { type CheckResult, type Outcome, resultOf, type Scan } from '@/lib/scan/scan';

export type Status = Outcome | 'not_run';

export const STATUSES: Record<Status, { title: string; tone: Tone; icon: IconName }> = {
  pass: { title: 'Pass', tone: 'pass', icon: 'checkbox-marked' },
  fail: { title: 'Fail', tone: 'fail', icon: 'close-box' },
  skipped: { title: 'Skipped', tone: 'warning', icon: 'skip-next' },
  unavailable: { title: 'Unavailable', tone: 'muted', icon: 'cancel' },
  not_run: { title: 'Not run', tone: 'muted', icon: 'minus' },
};

const SOURCES = { phone: 'Measured by the phone', user: 'Observed by the user' };

const SKIP_REASONS = {
  user: 'Skipped by the user',
  permission_denied: 'Permission denied',
  timeout: 'Timed out',
};

/** What became of one check, in words. */
export interface CheckLine {
  check: CheckDef;
  status: Status;
  /** Whose word a pass or fail rests on, or why there is neither. */
  basis: string | null;
  /** Such as "Temperature: 31.2 °C". */
  readings: string[];
  note: string | null;
}

function basisOf({ outcome, source, skipReason, reason }: CheckResult) {
  if (outcome === 'unavailable') return reason;
  if (outcome === 'skipped') return skipReason && SKIP_REASONS[skipReason];
  return source && SOURCES[source];
}

const readingsOf = (measured: Measured | null) =>
  describeMeasured(measured).map(({ label, text }) => `${label}: ${text}`);

export function describeCheck(scan: Scan, check: CheckDef): CheckLine {
  const result = resultOf(scan, check.id);
  if (!result) return { check, status: 'not_run', basis: null, readings: [], note: null };
  return {
    check,
    status: result.outcome,
    basis: basisOf(result),
    readings: readingsOf(result.measured),
    note: result.note,
  };
}
