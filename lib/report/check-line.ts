import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { checkById } from '@/data/checks';
import type { CheckDef } from '@/data/checks/check-def';
import { describeMeasured } from '@/lib/model/measures';
import type { CheckRecord, Outcome } from '@/lib/model/record';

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

function basisOf({ outcome, source, skipReason, reason }: CheckRecord) {
  if (outcome === 'unavailable') return reason;
  if (outcome === 'skipped') return skipReason && SKIP_REASONS[skipReason];
  return source && SOURCES[source];
}

export const describeRecord = (record: CheckRecord): CheckLine => ({
  check: checkById(record.checkId),
  status: record.outcome ?? 'not_run',
  basis: basisOf(record),
  readings: describeMeasured(record.measured).map(({ label, text }) => `${label}: ${text}`),
  note: record.note,
});
