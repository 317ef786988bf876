import { isEvaluated, type Outcome } from '@/lib/model/record';
import type { Scan } from '@/lib/model/scan';

import { type Headline, headlineOf } from './headline';

/** What a list shows of a scan, and all that must stand beside its grade. */
export interface ScanSummary extends Pick<
  Scan,
  'id' | 'startedAt' | 'label' | 'deviceModel' | 'mode' | 'status' | 'score' | 'grade'
> {
  headline: Headline;
  failedCount: number;
  testedCount: number;
  /** The checks that this phone could have run, planned or not. */
  availableCount: number;
}

export function summarise(scan: Scan): ScanSummary {
  const { id, startedAt, label, deviceModel, mode, status, score, grade, records } = scan;
  const count = (wanted: Outcome) => records.filter(({ outcome }) => outcome === wanted).length;

  return {
    id,
    startedAt,
    label,
    deviceModel,
    mode,
    status,
    score,
    grade,
    headline: headlineOf(scan),
    failedCount: count('fail'),
    testedCount: records.filter(isEvaluated).length,
    availableCount: scan.catalogue.length - count('unavailable'),
  };
}

/** The words that keep a grade from standing alone. */
export function describeCoverage(summary: ScanSummary) {
  return {
    failed: `${summary.failedCount} failed`,
    tested: `${summary.testedCount} of ${summary.availableCount} tested`,
    qualifiers: [
      ...(summary.mode === 'custom' ? ['Custom'] : []),
      ...(summary.status === 'partial' ? ['Partial'] : []),
    ],
  };
}
