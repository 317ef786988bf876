import { CATEGORY_IDS } from '@/data/categories';
import { checkById } from '@/data/checks';
import type { CheckDef } from '@/data/checks/check-def';
import type { Category, CheckId } from '@/lib/model/check';
import { describeMeasured, type Measured, type MeasureKey } from '@/lib/model/measures';
import { recordOf, type Scan } from '@/lib/model/scan';
import { type ScanSummary, summarise } from '@/lib/scan/summary';

import {
  type ComparedPart,
  compareParts,
  isWorthShowing,
  isWrong,
  type Side,
  sideOf,
  type Trend,
} from './compare-parts';
import { mapPair, type Pair } from './pair';

export interface ComparedMeasure {
  key: MeasureKey;
  label: string;
  texts: Pair<string | null>;
}

export interface ComparedCheck {
  check: CheckDef;
  sides: Pair<Side>;
  parts: ComparedPart[];
  measures: ComparedMeasure[];
}

export interface Arrow {
  /** "mixed" is as much better as worse. */
  way: 'up' | 'down' | 'level' | 'mixed';
  /** Null unless the two scores are like for like, and moved that way. */
  points: number | null;
}

export interface ComparedCategory {
  category: Category;
  scores: Pair<number | null>;
  arrow: Arrow | null;
}

export interface RootCause extends ComparedPart {
  /** The checks that went, or came back, with it. */
  dependants: CheckId[];
}

export interface Comparison {
  summaries: Pair<ScanSummary>;
  /** Null when the scans share no check. */
  arrow: Arrow | null;
  sharedCount: number;
  /** Every part, less those that only follow another. */
  causes: RootCause[];
  /** Those with a score or an arrow. */
  categories: ComparedCategory[];
  /** Every check that either scan evaluated or saw something against. */
  checks: ComparedCheck[];
}

function pairMeasures(measured: Pair<Measured>): ComparedMeasure[] {
  const described = mapPair(measured, describeMeasured);
  return describeMeasured({ ...measured[0], ...measured[1] }).map(({ key, label }) => ({
    key,
    label,
    texts: mapPair(described, (own) => own.find((measure) => measure.key === key)?.text ?? null),
  }));
}

function compareCheck(check: CheckDef, scans: Pair<Scan>): ComparedCheck {
  const records = mapPair(scans, (scan) => recordOf(scan, check.id));
  return {
    check,
    sides: mapPair(records, sideOf),
    parts: compareParts(check, scans),
    measures: pairMeasures(mapPair(records, (record) => record.measured)),
  };
}

const hasTrend = ({ parts }: ComparedCheck, ...trends: Trend[]) =>
  parts.some(({ trend }) => trends.includes(trend));

const isShared = (check: ComparedCheck) =>
  hasTrend(check, 'worse', 'better', 'still_wrong', 'still_right');

const inOneOnly = ([older, newer]: Pair<Side>) => !older.outcome !== !newer.outcome;

/** A failed part that the other scan left out moves the score as a check left out does. */
const isLikeForLike = ({ sides, parts }: ComparedCheck) =>
  !inOneOnly(sides) &&
  !parts.some((part) => inOneOnly(part.sides) && part.sides.some((own) => own.outcome === 'fail'));

function arrowOf([older, newer]: Pair<number | null>, checks: ComparedCheck[]): Arrow | null {
  if (!checks.some(isShared)) return null;
  const weightOf = (trend: Trend) =>
    checks.reduce((sum, one) => sum + (hasTrend(one, trend) ? one.check.weight : 0), 0);
  const [gained, lost] = [weightOf('better'), weightOf('worse')];
  const way = gained > lost ? 'up' : gained < lost ? 'down' : lost > 0 ? 'mixed' : 'level';

  if (older === null || newer === null || way === 'mixed') return { way, points: null };
  const agrees = Math.sign(newer - older) === Math.sign(gained - lost);
  return { way, points: agrees && checks.every(isLikeForLike) ? Math.abs(newer - older) : null };
}

function byRootCause(parts: ComparedPart[]): RootCause[] {
  const follows = ({ sides: [older, newer], trend }: ComparedPart, root: ComparedPart) =>
    (trend === root.trend || (trend === 'not_tested_before' && isWrong(root.sides[1]))) &&
    (isWrong(newer) ? newer : older).flaws.some(({ cause }) => cause === root.checkId);

  return parts
    .filter((part) => !parts.some((root) => follows(part, root)))
    .map((root) => {
      const dependants = parts.filter((part) => follows(part, root)).map(({ checkId }) => checkId);
      return { ...root, dependants: [...new Set(dependants)] };
    });
}

/** Takes the scans in either order. Scores are the saved ones, never worked out again. */
export function compareScans(one: Scan, other: Scan): Comparison {
  const inOrder =
    one.startedAt === other.startedAt ? one.id < other.id : one.startedAt < other.startedAt;
  const scans: Pair<Scan> = inOrder ? [one, other] : [other, one];

  const checks = [...new Set([...scans[1].catalogue, ...scans[0].catalogue])]
    .map((id) => compareCheck(checkById(id), scans))
    .filter(
      ({ sides, parts }) => sides.some(({ outcome }) => outcome) || parts.some(isWorthShowing),
    );

  const categories = CATEGORY_IDS.map((category) => {
    const scores = mapPair(
      scans,
      (scan) => scan.categoryScores.find((saved) => saved.category === category)?.score ?? null,
    );
    const own = checks.filter(({ check }) => check.category === category);
    return { category, scores, arrow: arrowOf(scores, own) };
  }).filter(({ scores, arrow }) => arrow || scores.some((score) => score !== null));

  return {
    summaries: mapPair(scans, summarise),
    arrow: arrowOf([scans[0].score, scans[1].score], checks),
    sharedCount: checks.filter(isShared).length,
    causes: byRootCause(checks.flatMap(({ parts }) => parts)),
    categories,
    checks,
  };
}
