import { CATEGORIES, CATEGORY_IDS } from '@/data/categories';
import { isKeyPart } from '@/data/checks/check-def';
import { GRADES } from '@/data/grades';
import type { Category } from '@/lib/model/check';
import { recordOf, type Scan } from '@/lib/model/scan';
import { gradeOf } from '@/lib/scan/score';
import { describeCoverage, summarise } from '@/lib/scan/summary';
import { formatDateTime } from '@/utils/format';

import { type CheckLine, describeRecord } from './check-line';
import { findWarnings, nameParts, qualify, type Warning } from './warnings';

export const NOT_TESTED = 'Not tested';

export type CategoryReport = (typeof CATEGORIES)[Category] & {
  id: Category;
  /** Null when nothing in the category was evaluated. */
  bar: { score: number; fill: string } | null;
  /** "4 of 6 tested" */
  tested: string;
  lines: CheckLine[];
};

export interface Failure extends CheckLine {
  isKeyPart: boolean;
  /** The check's title, with the parts of it that failed. */
  name: string;
  nextStep: string;
}

/** All that Result, Scan detail, the score card and the PDF say about a scan. */
export interface Report extends Pick<
  Scan,
  'deviceModel' | 'startedAt' | 'label' | 'score' | 'grade'
> {
  /** "Full scan", "Custom scan" and so on. */
  scope: string;
  /** "Android 15 · 5 Jan 2027, 14:32" */
  systemAndDate: string;
  /** Stands beside the grade: "2 failed" and "35 of 40 tested · Partial". */
  coverage: { failed: string; extent: string };
  /** Key parts first. */
  failures: Failure[];
  warnings: Warning[];
  /** The checks that were skipped or not run, less those that a warning names. */
  untested: string[];
  categories: CategoryReport[];
}

function describeScope({ mode, status }: Scan) {
  if (status === 'partial') return 'Partial scan';
  return mode === 'full' ? 'Full scan' : 'Custom scan';
}

function describeCategory(scan: Scan, id: Category, allLines: CheckLine[]): CategoryReport {
  const { score = null, evaluatedCount = 0 } =
    scan.categoryScores.find(({ category }) => category === id) ?? {};
  const lines = allLines.filter(({ check }) => check.category === id);
  const available = lines.filter(({ status }) => status !== 'unavailable');

  return {
    ...CATEGORIES[id],
    id,
    bar: score === null ? null : { score, fill: GRADES[gradeOf(score)].fill },
    tested: `${evaluatedCount} of ${available.length} tested`,
    lines,
  };
}

function listFailures(scan: Scan, lines: CheckLine[]): Failure[] {
  const failures = lines
    .filter(({ status }) => status === 'fail')
    .map((line) => ({
      ...line,
      isKeyPart: isKeyPart(line.check),
      name: qualify(
        line.check.title,
        nameParts(recordOf(scan, line.check.id), ({ outcome }) => outcome === 'fail'),
      ),
      nextStep: `What to try: ${line.check.advice}`,
    }));
  return [...failures.filter((one) => one.isKeyPart), ...failures.filter((one) => !one.isKeyPart)];
}

function listUntested(lines: CheckLine[], warnings: Warning[]) {
  const named = warnings.flatMap(({ names }) => names);
  return lines
    .filter(({ status }) => status === 'skipped' || status === 'not_run')
    .map(({ check }) => check.title)
    .filter((title) => !named.some((name) => name === title || name.startsWith(`${title} (`)));
}

/** Takes a concluded scan. Its scores are shown as stored, never worked out again. */
export function buildReport(scan: Scan): Report {
  const { deviceModel, osVersion, startedAt, label, score, grade } = scan;
  const { failed, tested, qualifiers } = describeCoverage(summarise(scan));
  const warnings = findWarnings(scan);
  const lines = scan.catalogue.map((checkId) => describeRecord(recordOf(scan, checkId)));

  return {
    deviceModel,
    startedAt,
    label,
    score,
    grade,
    scope: describeScope(scan),
    systemAndDate: `${osVersion} · ${formatDateTime(startedAt)}`,
    coverage: { failed, extent: [tested, ...qualifiers].join(' · ') },
    failures: listFailures(scan, lines),
    warnings,
    untested: listUntested(lines, warnings),
    categories: CATEGORY_IDS.map((id) => describeCategory(scan, id, lines)),
  };
}
