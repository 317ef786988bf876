import type { ScanSummary } from '@/lib/scan/summary';
import type { StorageProblem } from '@/lib/storage/errors';
import { isDamaged, type ListedScan } from '@/lib/storage/repository';

export interface Listing {
  /** The pages read so far, newest first. Show them through `visibleScans`. */
  loaded: ListedScan[];
  /** True until a read has reached the oldest scan. */
  hasMore: boolean;
  /** Why the last read failed. */
  problem: StorageProblem | null;
  selected: string[];
  /** Hidden, and waiting for the database to mark them. */
  deleting: string[];
  /** Marked as deleted, and not yet purged. */
  undoable: string[];
  /** What the database last refused, until the user has seen it. */
  mishap: { action: 'delete' | 'undo' | 'discard'; problem: StorageProblem } | null;
}

export const UNREAD: Listing = {
  loaded: [],
  hasMore: true,
  problem: null,
  selected: [],
  deleting: [],
  undoable: [],
  mishap: null,
};

export const without = (ids: string[], id: string) => ids.filter((other) => other !== id);

export const visibleScans = ({ loaded, deleting }: Listing) =>
  loaded.filter(({ id }) => !deleting.includes(id));

/** "unreadable" is also the answer when only the newest scan is. */
export function latestScan(listing: Listing): ScanSummary | 'loading' | 'none' | 'unreadable' {
  const [latest] = visibleScans(listing);
  if (latest && !isDamaged(latest)) return latest;
  if (latest || listing.problem) return 'unreadable';
  return listing.hasMore ? 'loading' : 'none';
}
