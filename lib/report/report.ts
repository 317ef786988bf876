import { BEYOND_ANY_APP } from '@/data/beyond-any-app';
import { CATEGORIES, CATEGORY_IDS } from '@/data/categories';
import { checkById } from '@/data/checks';
import type { Segment } from '@/data/segments';
import type { Category } from '@/lib/model/check';
import { recordOf, type Scan } from '@/lib/model/scan';
import type { Headline } from '@/lib/scan/headline';
import { standingOf } from '@/lib/scan/standing';
import { describeCoverage, summarise } from '@/lib/scan/summary';
import { formatDateTime, toGigabytes } from '@/utils/format';

import { type CheckLine, describeRecord } from './check-line';
import { LIST_TITLES, listsOf } from './lists';

export const BEYOND_TITLE = 'What no app can check';

/** Android leaves the system’s own room out of the total that it reports. */
const LEAST_REPORTED_SHARE = 0.65;

export type CategoryReport = (typeof CATEGORIES)[Category] & {
  id: Category;
  /** Null when nothing in the category was evaluated or is flawed. */
  bar: { figure: string; segments: Segment[] } | null;
  /** "4 of 6 tested", or with no bar, "Not tested" */
  tested: string;
  lines: CheckLine[];
};

/** All that Result, Scan detail, the score card and the PDF say about a scan. */
export interface Report
  extends
    Pick<Scan, 'deviceModel' | 'startedAt' | 'label' | 'score' | 'grade'>,
    ReturnType<typeof listsOf> {
  headline: Headline;
  /** "Flagship X9 · 128 GB" */
  phone: string;
  /** "Full scan", "Custom scan" and so on. */
  scope: string;
  /** "Android 15 · 5 Jan 2027, 14:32" */
  systemAndDate: string;
  /** Stands beside the grade: "2 failed" and "35 of 40 tested · Partial". */
  coverage: { failed: string; extent: string };
  categories: CategoryReport[];
  /** What no app can check, and where to look on this kind of phone. */
  beyond: { title: string; where: string }[];
}

function describeScope({ mode, status }: Scan) {
  if (status === 'partial') return 'Partial scan';
  return mode === 'full' ? 'Full scan' : 'Custom scan';
}

/** Storage is sold in powers of two, and a phone reports a little less than it was sold with. */
function describePhone(scan: Scan) {
  const { totalBytes } = recordOf(scan, 'battery.storage').measured;
  if (!totalBytes) return scan.deviceModel;
  const reported = Math.round(toGigabytes(totalBytes));
  const sold = 2 ** Math.ceil(Math.log2(reported));
  const size = reported >= sold * LEAST_REPORTED_SHARE ? sold : reported;
  const capacity = size % 1024 === 0 && size > 0 ? `${size / 1024}\u00A0TB` : `${size}\u00A0GB`;
  return `${scan.deviceModel} · ${capacity}`;
}

function describeCategory(scan: Scan, id: Category): CategoryReport {
  const { score = null, evaluatedCount = 0 } =
    scan.categoryScores.find(({ category }) => category === id) ?? {};
  const records = scan.catalogue
    .filter((checkId) => checkById(checkId).category === id)
    .map((checkId) => recordOf(scan, checkId));
  const segments = records.map(standingOf).filter((standing) => standing !== 'absent');
  const isTelling = score !== null || segments.includes('flawed');

  return {
    ...CATEGORIES[id],
    id,
    bar: isTelling ? { figure: `${score ?? '—'}`, segments } : null,
    tested: isTelling ? `${evaluatedCount} of ${segments.length} tested` : LIST_TITLES.untested,
    lines: records.map(describeRecord),
  };
}

/** Takes a concluded scan. Its scores are shown as stored, never worked out again. */
export function buildReport(scan: Scan): Report {
  const { deviceModel, osVersion, startedAt, label, score, grade } = scan;
  const summary = summarise(scan);
  const { failed, tested, qualifiers } = describeCoverage(summary);

  return {
    ...listsOf(scan),
    deviceModel,
    startedAt,
    label,
    score,
    grade,
    headline: summary.headline,
    phone: describePhone(scan),
    scope: describeScope(scan),
    systemAndDate: `${osVersion} · ${formatDateTime(startedAt)}`,
    coverage: { failed, extent: [tested, ...qualifiers].join(' · ') },
    categories: CATEGORY_IDS.map((id) => describeCategory(scan, id)),
    beyond: BEYOND_ANY_APP.map((item) => ({ title: item.title, where: item[scan.platform] })),
  };
}
