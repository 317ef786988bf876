import type { Category, CheckId } from './check';
import type { Platform } from './hardware';
import { blankRecord, type CheckRecord } from './record';

export type Grade = 'excellent' | 'good' | 'fair' | 'needs_repair';

export interface CategoryScore {
  category: Category;
  score: number | null;
  evaluatedCount: number;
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
  platform: Platform;
  deviceModel: string;
  osVersion: string;
  /** The saved scan that this one was started from. It may since have been deleted. */
  retestOf: string | null;
  /** The checks that the app had, so that a later one cannot change this scan's report. */
  catalogue: CheckId[];
  plan: CheckId[];
  /** Answered checks that the user has asked to run again. Each keeps its answer until then. */
  reruns: CheckId[];
  /** One for each check that anything is known of. Answered ones lie in the order of answering. */
  records: CheckRecord[];
  /** Empty while the scan is in progress. */
  categoryScores: CategoryScore[];
}

export const recordOf = (scan: Scan, checkId: CheckId) =>
  scan.records.find((record) => record.checkId === checkId) ?? blankRecord(checkId);
