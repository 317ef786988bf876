import { CATEGORY_IDS } from '@/data/categories';
import { checkById, CHECKS } from '@/data/checks';
import { type Availability, isAvailable } from '@/lib/availability/verdict';
import type { Identity } from '@/lib/phone/phone';

import type { CheckDef, CheckId } from './check';
import { type CheckResult, isEvaluated, resultOf, type Scan, type Unreported } from './scan';
import { gradeOf, scoreOf } from './score';

export type NewResult = Pick<CheckResult, 'checkId' | 'outcome' | 'at'> & Partial<CheckResult>;

const completeResult = (result: NewResult): CheckResult => ({
  skipReason: null,
  reason: null,
  source: null,
  measured: null,
  note: null,
  ...result,
});

function findUnreported(check: CheckDef, availability: Availability): Unreported[] {
  const whole = availability[check.id];
  const candidates = check.parts?.map(({ id }) => ({ partId: id, verdict: whole?.parts[id] })) ?? [
    { partId: null, verdict: whole },
  ];
  return candidates.flatMap(({ partId, verdict }) =>
    verdict?.kind === 'not_reported' ? [{ checkId: check.id, partId, reason: verdict.reason }] : [],
  );
}

interface Beginning {
  id: string;
  now: number;
  identity: Identity;
  availability: Availability;
  /** Left out for a full scan. */
  picked?: CheckId[];
}

export function beginScan({ id, now, identity, availability, picked }: Beginning): Scan {
  const ids = CHECKS.map((check) => check.id);
  const canRun = (checkId: CheckId) => isAvailable(availability[checkId]);

  return {
    id,
    startedAt: now,
    finishedAt: null,
    label: null,
    mode: picked ? 'custom' : 'full',
    status: 'in_progress',
    score: null,
    grade: null,
    deviceModel: identity.model,
    osVersion: identity.osVersion,
    catalogueSize: CHECKS.length,
    plan: ids.filter((checkId) => canRun(checkId) && (picked?.includes(checkId) ?? true)),
    unreported: CHECKS.flatMap((check) => findUnreported(check, availability)),
    results: ids
      .filter((checkId) => !canRun(checkId))
      .map((checkId) => {
        const reason = availability[checkId]?.reason ?? null;
        return completeResult({ checkId, outcome: 'unavailable', reason, at: now });
      }),
    categoryScores: [],
  };
}

/** Replaces any earlier result of the same check. */
export function withResult(scan: Scan, result: NewResult): Scan {
  const others = scan.results.filter(({ checkId }) => checkId !== result.checkId);
  return { ...scan, results: [...others, completeResult(result)] };
}

export const firstUnanswered = (scan: Scan): CheckId | undefined =>
  scan.plan.find((checkId) => !resultOf(scan, checkId));

/** Scores the scan as it stands. A saved scan keeps the scores that it was saved with. */
export function concludeScan(scan: Scan): Scan {
  if (scan.status !== 'in_progress') return scan;
  const score = scoreOf(scan.results);

  return {
    ...scan,
    status: firstUnanswered(scan) ? 'partial' : 'complete',
    finishedAt: Math.max(scan.startedAt, ...scan.results.map(({ at }) => at)),
    score,
    grade: score === null ? null : gradeOf(score),
    categoryScores: CATEGORY_IDS.map((category) => {
      const own = scan.results.filter(({ checkId }) => checkById(checkId).category === category);
      return { category, score: scoreOf(own), evaluatedCount: own.filter(isEvaluated).length };
    }),
  };
}
