import * as v from '@badrap/valita';

import { CATEGORY_IDS } from '@/data/categories';
import { CHECKS } from '@/data/checks';
import { GRADES } from '@/data/grades';
import { PART_TITLES } from '@/lib/model/check';
import { FLAW_KINDS } from '@/lib/model/flaw';
import { type Measured, MEASURES } from '@/lib/model/measures';
import type { Measure } from '@/lib/model/measures/measure';
import type { Prefs } from '@/lib/model/prefs';
import type { CheckRecord } from '@/lib/model/record';
import type { Scan } from '@/lib/model/scan';
import { HEADLINE_KINDS } from '@/lib/scan/headline';
import type { ScanSummary } from '@/lib/scan/summary';
import { oneOf } from '@/utils/one-of';

// What a stored row must look like before any screen sees it.

const keyOf = <Key extends string>(table: Record<Key, unknown>) =>
  oneOf(Object.keys(table) as Key[]);

/** Formatting any other number as a date throws. */
export const isTime = (at: number) => !Number.isNaN(new Date(at).getTime());

/** A value is sound if its measure can put it into words, so a new measure needs nothing here. */
function isMeasure([key, value]: [string, unknown]) {
  const measure = (MEASURES as Record<string, Measure<unknown>>)[key];
  if (measure?.figure === String) return typeof value === 'string';
  try {
    const figure = typeof value !== 'object' && measure?.figure(value);
    return typeof figure === 'string' && figure !== 'NaN';
  } catch {
    return false;
  }
}

const TEXT = v.string().nullable();
const TIME = v.number().assert(isTime);
const SCORE = v.number().nullable();
const SOURCE = oneOf(['phone', 'user']).nullable();
export const CHECK_ID = oneOf(CHECKS.map(({ id }) => id));
export const PART_ID = keyOf(PART_TITLES);
export const MEASURED = v
  .record()
  .assert((values) => Object.entries(values).every(isMeasure)) as v.Type<Measured>;

/** This and `SCORED` are what every format has held. */
export const ANSWER = {
  checkId: CHECK_ID,
  outcome: oneOf(['pass', 'fail', 'skipped', 'unavailable']).nullable(),
  skipReason: oneOf(['user', 'permission_denied', 'timeout']).nullable(),
  reason: TEXT,
  source: SOURCE,
  at: TIME.nullable(),
  note: TEXT,
};

const PART = v.object({
  presence: oneOf(['fitted', 'unsure', 'disowned', 'unavailable']),
  tried: SOURCE,
  outcome: oneOf(['pass', 'fail']).nullable(),
});

const FLAW = v.object({
  kind: oneOf(FLAW_KINDS),
  seen: v.string(),
  advice: v.string().optional(),
  part: PART_ID.optional(),
  cause: CHECK_ID.optional(),
});

const RECORD: v.Type<CheckRecord> = v.object({
  ...ANSWER,
  unsure: v.number().map(Boolean),
  measured: MEASURED,
  parts: v.record(PART).assert((parts) => Object.keys(parts).every((id) => PART_ID.try(id).ok)),
  flaws: v.array(FLAW),
  hindrance: TEXT,
  grounds: SOURCE,
});

const LISTED = {
  id: v.string(),
  startedAt: TIME,
  label: TEXT,
  deviceModel: v.string(),
  mode: oneOf(['full', 'custom']),
  status: oneOf(['in_progress', 'complete', 'partial']),
  score: SCORE,
  grade: keyOf(GRADES).nullable(),
};

export const SCORED = {
  ...LISTED,
  finishedAt: TIME.nullable(),
  osVersion: v.string(),
  plan: v.array(CHECK_ID),
  categoryScores: v.array(
    v.object({ category: oneOf(CATEGORY_IDS), score: SCORE, evaluatedCount: v.number() }),
  ),
};

export const SCAN: v.Type<Scan> = v.object({
  ...SCORED,
  platform: oneOf(['android', 'ios']),
  retestOf: TEXT,
  catalogue: v.array(CHECK_ID),
  reruns: v.array(CHECK_ID),
  records: v.array(RECORD),
});

export const SUMMARY: v.Type<ScanSummary> = v.object({
  ...LISTED,
  headline: v.object({ kind: oneOf(HEADLINE_KINDS), detail: v.string() }),
  failedCount: v.number(),
  testedCount: v.number(),
  availableCount: v.number(),
});

export const PREFS: v.Type<Prefs> = v.object({ appearance: oneOf(['system', 'light', 'dark']) });

/** The row's share of the shape, or null if it does not fit. */
export function readAs<Value>(shape: v.Type<Value>, row: unknown) {
  const result = shape.try(row, { mode: 'strip' });
  return result.ok ? result.value : null;
}
