import { NOT_ENOUGH_TESTS } from '@/constants/wording';
import { GRADES } from '@/data/grades';
import { HEADLINES } from '@/data/headlines';
import type { Headline } from '@/lib/scan/headline';
import { describeCoverage, type ScanSummary } from '@/lib/scan/summary';
import { formatDateTime } from '@/utils/format';

export const nameOf = ({ label, deviceModel }: ScanSummary) => label ?? deviceModel;

/** "Seller’s phone, 5 Jan 2027, 14:32" */
export const speakName = (summary: ScanSummary) =>
  `${nameOf(summary)}, ${formatDateTime(summary.startedAt)}`;

export const speakHeadline = ({ kind, detail }: Headline) => `${HEADLINES[kind].title}. ${detail}`;

/** All that a row shows, for a screen reader. */
export function speakSummary(summary: ScanSummary) {
  const { score, grade } = summary;
  const { failed, tested, qualifiers } = describeCoverage(summary);
  const verdict = grade === null ? NOT_ENOUGH_TESTS : `score ${score}, ${GRADES[grade].title}`;
  return [
    speakName(summary),
    speakHeadline(summary.headline),
    verdict,
    failed,
    tested,
    ...qualifiers,
  ].join(', ');
}
