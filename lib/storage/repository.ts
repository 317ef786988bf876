import type { Prefs } from '@/lib/model/prefs';
import type { Scan } from '@/lib/model/scan';
import type { ScanSummary } from '@/lib/scan/summary';

/** Enough of a scan that cannot be read to tell which it was, and to delete it. */
export interface DamagedScan extends Pick<Scan, 'id' | 'startedAt' | 'label' | 'deviceModel'> {
  damaged: true;
}

export type ListedScan = ScanSummary | DamagedScan;

export function asDamaged(scan: Omit<DamagedScan, 'damaged'>): DamagedScan {
  const { id, startedAt, label, deviceModel } = scan;
  return { id, startedAt, label, deviceModel, damaged: true };
}

export const isDamaged = (scan: ListedScan) => 'damaged' in scan;

/**
 * Calls apply in the order made, awaited or not. Each rejects when the database cannot do it, and
 * then changes nothing.
 */
export interface Repository {
  /** Writes the scan, its records and its category scores in one transaction, over any older copy. */
  put(scan: Scan): Promise<void>;
  /** Rejects with a `DamagedScanError` when the scan is there and cannot be read. */
  get(id: string): Promise<Scan | null>;
  /** The newest scan still in progress that can be read. */
  findUnfinished(): Promise<Scan | null>;
  /**
   * Saved scans and damaged unfinished ones, newest first, from just past `after`. It reads only a
   * saved scan's summary, so `get` may still find one damaged.
   */
  list(after: ListedScan | null, limit: number): Promise<ListedScan[]>;
  rename(id: string, label: string | null): Promise<void>;
  /** No read finds a marked scan, and the next launch removes it. */
  markDeleted(id: string, deleted: boolean): Promise<void>;
  remove(id: string): Promise<void>;
  /** Starts afresh, with no scans or preferences, whatever state the database was in. */
  reset(): Promise<void>;
  /** Starts no migration, so it is quick as a launch's first call. */
  readPrefs(): Promise<Prefs>;
  writePrefs(prefs: Prefs): Promise<void>;
}
