import { isEvaluated, type Outcome, type Scan } from './scan';

/** What a list shows of a scan, and all that must stand beside its grade. */
export interface ScanSummary extends Pick<
  Scan,
  'id' | 'startedAt' | 'label' | 'deviceModel' | 'mode' | 'status' | 'score' | 'grade'
> {
  failedCount: number;
  testedCount: number;
  /** The checks that this phone could have run, planned or not. */
  availableCount: number;
}

export function summarise(scan: Scan): ScanSummary {
  const { id, startedAt, label, deviceModel, mode, status, score, grade, results } = scan;
  const count = (wanted: Outcome) => results.filter(({ outcome }) => outcome === wanted).length;

  return {
    id,
    startedAt,
    label,
    deviceModel,
    mode,
    status,
    score,
    grade,
    failedCount: count('fail'),
    testedCount: results.filter(isEvaluated).length,
    availableCount: scan.catalogueSize - count('unavailable'),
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
