import { CATEGORY_IDS } from '@/data/categories';
import { checkById, CHECKS } from '@/data/checks';
import type { CheckId } from '@/lib/model/check';
import type { Identity } from '@/lib/model/hardware';
import { type CheckRecord, hasFlaw, isEvaluated } from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';
import { type Availability, type CheckVerdict, isAvailable } from '@/lib/model/verdict';
import { isSameData } from '@/utils/same-data';

import { withVerdict } from './observation';
import { gradeOf, scoreOf } from './score';

/** A part that answers again takes with it the flaws that only followed from its absence. */
const withoutEffectsOf = (checkId: CheckId, record: CheckRecord) => ({
  ...record,
  flaws: record.flaws.filter(({ cause }) => cause !== checkId),
});

/** Returns the very same scan when nothing changes, so that nothing is written or redrawn. */
export function amendRecord(
  scan: Scan,
  checkId: CheckId,
  amend: (record: CheckRecord) => CheckRecord,
): Scan {
  const before = recordOf(scan, checkId);
  const after = amend(before);
  if (isSameData(before, after)) return scan;

  const recovered = hasFlaw(before, 'not_reported') && !hasFlaw(after, 'not_reported');
  const records = scan.records.includes(before) ? scan.records : [...scan.records, before];
  return {
    ...scan,
    records: records.map((record) =>
      record === before ? after : recovered ? withoutEffectsOf(checkId, record) : record,
    ),
  };
}

interface Beginning {
  id: string;
  now: number;
  identity: Identity;
  availability: Availability;
  /** Left out for a full scan. */
  picked?: CheckId[];
  retestOf?: string;
}

export function beginScan({ id, now, identity, availability, picked, retestOf }: Beginning): Scan {
  const catalogue = CHECKS.map((check) => check.id);
  const blank: Scan = {
    id,
    startedAt: now,
    finishedAt: null,
    label: null,
    mode: picked ? 'custom' : 'full',
    status: 'in_progress',
    score: null,
    grade: null,
    platform: identity.platform,
    deviceModel: identity.model,
    osVersion: identity.osVersion,
    retestOf: retestOf ?? null,
    catalogue,
    plan: catalogue.filter(
      (checkId) => isAvailable(availability[checkId]) && (picked?.includes(checkId) ?? true),
    ),
    reruns: [],
    records: [],
    categoryScores: [],
  };

  const firstRecord = (record: CheckRecord, verdict: CheckVerdict): CheckRecord =>
    isAvailable(verdict)
      ? withVerdict({ ...record, unsure: true }, verdict)
      : { ...record, outcome: 'unavailable', reason: verdict.reason, at: now };

  return Object.entries(availability).reduce(
    (scan, [checkId, verdict]) =>
      amendRecord(scan, checkId, (record) => firstRecord(record, verdict)),
    blank,
  );
}

/** Takes in what a slow probe says, after the scan began, of the checks that were in doubt. */
export const withLateVerdicts = (begun: Scan, availability: Availability) =>
  begun.records.reduce((scan, { checkId, unsure, outcome }) => {
    const verdict = unsure && outcome === null && availability[checkId];
    return verdict ? amendRecord(scan, checkId, (record) => withVerdict(record, verdict)) : scan;
  }, begun);

export const isAnswered = (scan: Scan, checkId: CheckId) =>
  recordOf(scan, checkId).outcome !== null;

export const isDue = (scan: Scan, checkId: CheckId) =>
  !isAnswered(scan, checkId) || scan.reruns.includes(checkId);

export const firstDue = (scan: Scan) => scan.plan.find((checkId) => isDue(scan, checkId));

export const extendPlan = (scan: Scan, checkIds: CheckId[]): Scan => ({
  ...scan,
  plan: scan.catalogue.filter((id) => scan.plan.includes(id) || checkIds.includes(id)),
});

/** Makes the checks due, whether they were answered, unanswered or outside the plan. */
export const requeue = (scan: Scan, checkIds: CheckId[]): Scan => ({
  ...extendPlan(scan, checkIds),
  reruns: [...new Set([...scan.reruns, ...checkIds.filter((id) => isAnswered(scan, id))])],
});

/** A reading over its limit fails its check, so stopping before confirming it changes nothing. */
const failIfOverLimit = (record: CheckRecord, at: number): CheckRecord =>
  record.outcome === null && hasFlaw(record, 'over_limit')
    ? { ...record, outcome: 'fail', source: 'phone', hindrance: null, at }
    : record;

/** Scores the scan as it stands. A saved scan keeps the scores that it was saved with. */
export function concludeScan(scan: Scan): Scan {
  if (scan.status !== 'in_progress') return scan;
  const finishedAt = Math.max(scan.startedAt, ...scan.records.map(({ at }) => at ?? 0));
  const records = scan.records.map((record) => failIfOverLimit(record, finishedAt));
  const closed = { ...scan, records, reruns: [], finishedAt };
  const score = scoreOf(records);

  return {
    ...closed,
    status: firstDue(closed) ? 'partial' : 'complete',
    score,
    grade: score === null ? null : gradeOf(score),
    categoryScores: CATEGORY_IDS.map((category) => {
      const own = records.filter(({ checkId }) => checkById(checkId).category === category);
      return { category, score: scoreOf(own), evaluatedCount: own.filter(isEvaluated).length };
    }),
  };
}
