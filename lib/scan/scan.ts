import type { Measured } from '@/data/measures';

import type { Category, CheckId, PartId } from './check';

export type Outcome = 'pass' | 'fail' | 'skipped' | 'unavailable';
export type SkipReason = 'user' | 'permission_denied' | 'timeout';
export type Grade = 'excellent' | 'good' | 'fair' | 'needs_repair';

export interface CheckResult {
  checkId: CheckId;
  outcome: Outcome;
  skipReason: SkipReason | null;
  /** Why the check was unavailable. */
  reason: string | null;
  /** Whose word a pass or a fail rests on. */
  source: 'phone' | 'user' | null;
  measured: Measured | null;
  note: string | null;
  at: number;
}

export interface CategoryScore {
  category: Category;
  score: number | null;
  evaluatedCount: number;
}

/** A part that the phone should have had, and did not report when the scan started. */
export interface Unreported {
  checkId: CheckId;
  partId: PartId | null;
  reason: string;
}

/** Times are milliseconds since 1970. */
export interface Scan {
  id: string;
  startedAt: number;
  finishedAt: number | null;
  label: string | null;
  mode: 'full' | 'custom';
  status: 'in_progress' | 'complete' | 'partial';
  score: number | null;
  grade: Grade | null;
  deviceModel: string;
  osVersion: string;
  /** How many checks the app had, so that a later check cannot change this scan's coverage. */
  catalogueSize: number;
  plan: CheckId[];
  unreported: Unreported[];
  /** One for each check at most. The phone's unavailable checks are here from the start. */
  results: CheckResult[];
  /** Empty while the scan is in progress. */
  categoryScores: CategoryScore[];
}

export const isEvaluated = ({ outcome }: Pick<CheckResult, 'outcome'>) =>
  outcome === 'pass' || outcome === 'fail';

export const resultOf = (scan: Scan, checkId: CheckId) =>
  scan.results.find((result) => result.checkId === checkId);
