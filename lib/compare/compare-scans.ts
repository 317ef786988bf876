import { CATEGORY_IDS } from '@/data/categories';
import { CHECKS } from '@/data/checks';
import type { CheckDef } from '@/data/checks/check-def';
import type { Category } from '@/lib/model/check';
import { describeMeasured, type Measured, type MeasureKey } from '@/lib/model/measures';
import { isEvaluated } from '@/lib/model/record';
import { recordOf, type Scan } from '@/lib/model/scan';
import { type ScanSummary, summarise } from '@/lib/scan/summary';

/** The older scan's value, then the newer one's. */
export type Pair<Value> = readonly [older: Value, newer: Value];

export const mapPair = <From, To>(
  [older, newer]: Pair<From>,
  convert: (value: From) => To,
): Pair<To> => [convert(older), convert(newer)];

export type Trend = 'worse' | 'better' | 'same' | 'one_only';

export interface ComparedReading {
  key: MeasureKey;
  label: string;
  texts: Pair<string | null>;
}

export interface ComparedCheck {
  check: CheckDef;
  /** Null where that scan did not evaluate the check. */
  outcomes: Pair<'pass' | 'fail' | null>;
  trend: Trend;
  readings: ComparedReading[];
}

export interface ScoreChange {
  points: number;
  /** No check moved this way: the score did only because different checks were tested. */
  fromCoverage: boolean;
}

export interface ComparedCategory {
  category: Category;
  scores: Pair<number | null>;
  change: ScoreChange | null;
}

export interface Comparison {
  summaries: Pair<ScanSummary>;
  /** Null when either scan has no score. */
  change: ScoreChange | null;
  categories: ComparedCategory[];
  /** Every check that either scan evaluated, the ones that matter most first. */
  checks: ComparedCheck[];
}

function trendOf([older, newer]: ComparedCheck['outcomes']): Trend {
  if (older === null || newer === null) return 'one_only';
  if (older === newer) return 'same';
  return newer === 'fail' ? 'worse' : 'better';
}

function pairReadings(measured: Pair<Measured>): ComparedReading[] {
  const described = mapPair(measured, describeMeasured);
  return describeMeasured({ ...measured[0], ...measured[1] }).map(({ key, label }) => ({
    key,
    label,
    texts: mapPair(described, (own) => own.find((reading) => reading.key === key)?.text ?? null),
  }));
}

function compareCheck(check: CheckDef, scans: Pair<Scan>): ComparedCheck {
  const results = mapPair(scans, (scan) => recordOf(scan, check.id));
  const outcomes = mapPair(results, (result) =>
    isEvaluated(result) ? (result.outcome as 'pass' | 'fail') : null,
  );
  const readings = pairReadings(mapPair(results, (result) => result.measured));
  return { check, outcomes, trend: trendOf(outcomes), readings };
}

/** Changes, then other failures. A retested part comes before all that the retest left out. */
function rankOf({ trend, outcomes }: ComparedCheck) {
  if (trend === 'worse') return 0;
  if (trend === 'better') return 1;
  return (outcomes.includes('fail') ? 2 : 4) + (trend === 'one_only' ? 1 : 0);
}

function changeOf([older, newer]: Pair<number | null>, checks: ComparedCheck[]) {
  if (older === null || newer === null) return null;
  const points = newer - older;
  const cause: Trend = points < 0 ? 'worse' : 'better';
  return { points, fromCoverage: points !== 0 && !checks.some(({ trend }) => trend === cause) };
}

/** Takes the scans in either order. Scores are the saved ones, never worked out again. */
export function compareScans(one: Scan, other: Scan): Comparison {
  const inOrder =
    one.startedAt === other.startedAt ? one.id < other.id : one.startedAt < other.startedAt;
  const scans: Pair<Scan> = inOrder ? [one, other] : [other, one];
  const totals = mapPair(scans, ({ score }) => score);

  const checks = CHECKS.map((check) => compareCheck(check, scans))
    .filter(({ outcomes }) => outcomes.some((outcome) => outcome !== null))
    .sort((a, b) => rankOf(a) - rankOf(b));

  const categories = CATEGORY_IDS.map((category) => {
    const scores = mapPair(
      scans,
      (scan) => scan.categoryScores.find((saved) => saved.category === category)?.score ?? null,
    );
    const own = checks.filter(({ check }) => check.category === category);
    return { category, scores, change: changeOf(scores, own) };
  });

  return {
    summaries: mapPair(scans, summarise),
    change: changeOf(totals, checks),
    categories,
    checks,
  };
}
