import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/palettes';
import { checkById } from '@/data/checks';
import type { CheckDef } from '@/data/checks/check-def';
import { worthTrying } from '@/lib/availability/reasons';
import { PART_TITLES } from '@/lib/model/check';
import { describeMeasured } from '@/lib/model/measures';
import {
  type CheckRecord,
  isDisowned,
  isEvaluated,
  type Outcome,
  type PartRecord,
  partsOf,
} from '@/lib/model/record';
import { standingFlaws } from '@/lib/scan/standing';
import { midSentence } from '@/utils/format';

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

export const USERS_WORD = 'The user says that this phone doesn’t have it.';

const UNTRIED = {
  fitted: 'not tried',
  unsure: 'not tried, and may not be fitted',
  disowned: 'not fitted, says the user',
  unavailable: 'unavailable',
};

/** What became of one check, in words. */
export interface CheckLine {
  check: CheckDef;
  status: Status;
  /** Whose word a pass or fail rests on, or why there is neither. */
  basis: string | null;
  /** What the phone saw against it, whatever the outcome. */
  flaws: string[];
  /** Such as "Temperature: 31.2 °C". */
  readings: string[];
  /** Such as "Volume up: passed, measured by the phone". */
  parts: string[];
  note: string | null;
}

/** The other witness, on a check or part that the user says is not there. */
export function phonesWord({ flaws, reason }: CheckRecord) {
  const said = flaws.find(({ kind }) => kind === 'not_reported')?.seen ?? reason;
  // Its invitation to try the test means nothing to a reader.
  return said
    ? `The phone said: “${said.replace(worthTrying('').reason, '')}”`
    : 'The phone couldn’t tell.';
}

/** Why a check has no pass or fail, where there is more to say than that it was left out. */
export function whyUntested(record: CheckRecord) {
  const { outcome, skipReason, hindrance, reason } = record;
  if (outcome === 'unavailable') return reason;
  if (skipReason === 'permission_denied') return `${SKIP_REASONS[skipReason]}.`;
  if (isEvaluated(record)) return null;
  return hindrance ?? (skipReason === 'timeout' ? `${SKIP_REASONS[skipReason]}.` : null);
}

function basisOf(record: CheckRecord) {
  const { outcome, source, skipReason, hindrance, reason } = record;
  if (isDisowned(record)) return `${USERS_WORD} ${phonesWord(record)}`;
  if (outcome === 'unavailable') return reason;
  if (isEvaluated(record)) return source && SOURCES[source];
  return [skipReason && SKIP_REASONS[skipReason], hindrance].filter(Boolean).join('. ') || null;
}

function describePart({ presence, tried, outcome }: PartRecord) {
  // Only the user ever names a part as failed.
  if (outcome === 'fail') return `failed, ${midSentence(SOURCES.user)}`;
  if (tried) return `${outcome ? 'passed' : 'tried'}, ${midSentence(SOURCES[tried])}`;
  return UNTRIED[presence];
}

function describeParts(record: CheckRecord) {
  const parts = partsOf(record);
  const touched = parts.some((part) => part.tried || part.outcome || part.presence === 'disowned');
  return touched ? parts.map((part) => `${PART_TITLES[part.id]}: ${describePart(part)}`) : [];
}

export const describeRecord = (record: CheckRecord): CheckLine => ({
  check: checkById(record.checkId),
  status: record.outcome ?? 'not_run',
  basis: basisOf(record),
  flaws: standingFlaws(record).map(({ part, seen }) =>
    part ? `${PART_TITLES[part]}: ${midSentence(seen)}` : seen,
  ),
  readings: describeMeasured(record.measured).map(({ label, text }) => `${label}: ${text}`),
  parts: describeParts(record),
  note: record.note,
});
