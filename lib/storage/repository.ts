import type { Prefs } from '@/lib/model/prefs';
import type { Scan } from '@/lib/model/scan';
import type { ScanSummary } from '@/lib/scan/summary';

/**
 * Calls apply in the order made, awaited or not. Each rejects when the database cannot do it, and
 * then changes nothing.
 */
export interface Repository {
  /** Writes the scan, its results and its category scores in one transaction, over any older copy. */
  put(scan: Scan): Promise<void>;
  get(id: string): Promise<Scan | null>;
  /** The newest scan still in progress. */
  findUnfinished(): Promise<Scan | null>;
  /** Saved scans, newest first, from just past `after`. */
  list(after: ScanSummary | null, limit: number): Promise<ScanSummary[]>;
  rename(id: string, label: string | null): Promise<void>;
  remove(id: string): Promise<void>;
  removeAll(): Promise<void>;
  readPrefs(): Promise<Prefs>;
  writePrefs(prefs: Prefs): Promise<void>;
}
