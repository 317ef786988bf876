import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { LABEL_MAX_LENGTH, UNDO_WINDOW_MS } from '@/constants/limits';
import type { ScanSummary } from '@/lib/scan/summary';
import type { Services } from '@/lib/services';
import { NewerDatabaseError } from '@/lib/storage/schema';
import { blankToNull, fitsLimit } from '@/utils/user-text';

export const PAGE_SIZE = 40;

export type StorageProblem = 'unreadable' | 'newer';
export type Clearance = 'all_gone' | 'scans_left' | 'files_left';

export interface HistoryState {
  /** The pages read so far, newest first. Show them through `visibleScans`. */
  loaded: ScanSummary[];
  /** True until a read has reached the oldest scan. */
  hasMore: boolean;
  /** Why the last read failed. */
  problem: StorageProblem | null;
  selected: string[];
  /** Hidden, but still in the database, so that Undo or a kill loses nothing. */
  undoable: string[];
  /** Past undoing, and waiting for the database. */
  erasing: string[];
  /** The database refused a delete, so the scan is back in the list. */
  deleteFailed: boolean;

  /** Never rejects. */
  reload(): Promise<void>;
  /** Never rejects. */
  loadMore(): Promise<void>;
  toggleSelected(id: string): void;
  clearSelection(): void;
  rename(id: string, label: string | null): Promise<void>;
  /** Hides the scan now, and erases it when its own undo window ends. */
  remove(id: string): void;
  /** Throws away a scan that was never saved. Never rejects. */
  discard(id: string): Promise<void>;
  /** Brings back every scan whose window is still open. */
  undo(): void;
  dismissDeleteFailure(): void;
  /** Deletes every scan and every exported file. Never rejects. */
  removeAll(): Promise<Clearance>;
}

type Listing = Pick<HistoryState, 'loaded' | 'undoable' | 'erasing'>;

export const visibleScans = ({ loaded, undoable, erasing }: Listing) =>
  loaded.filter(({ id }) => !undoable.includes(id) && !erasing.includes(id));

export function latestScan(state: HistoryState): ScanSummary | 'loading' | 'none' | 'unreadable' {
  const [latest] = visibleScans(state);
  if (latest) return latest;
  if (state.problem) return 'unreadable';
  return state.hasMore ? 'loading' : 'none';
}

const without = (ids: string[], id: string) => ids.filter((other) => other !== id);

export function createHistoryStore(services: Pick<Services, 'repository' | 'exporter'>) {
  const { repository, exporter } = services;
  // Each page starts where the list ends, so the list must hold still while one is read.
  const turns = new Mutex();
  const undoTimers = new Map<string, ReturnType<typeof setTimeout>>();

  const store = createStore<HistoryState>((set, get) => {
    async function readAfter(kept: ScanSummary[], limit: number) {
      try {
        const page = await repository.list(kept.at(-1) ?? null, limit);
        set({ loaded: [...kept, ...page], hasMore: page.length === limit, problem: null });
      } catch (error) {
        set({ problem: error instanceof NewerDatabaseError ? 'newer' : 'unreadable' });
      }
    }

    async function erase(id: string) {
      undoTimers.delete(id);
      set({ undoable: without(get().undoable, id), erasing: [...get().erasing, id] });
      await turns.runExclusive(() =>
        repository.remove(id).then(
          () => set({ loaded: get().loaded.filter((scan) => scan.id !== id) }),
          () => set({ deleteFailed: true }),
        ),
      );
      set({ erasing: without(get().erasing, id) });
    }

    return {
      loaded: [],
      hasMore: true,
      problem: null,
      selected: [],
      undoable: [],
      erasing: [],
      deleteFailed: false,

      // One more than before, so that a new scan pushes no row, selected or in view, off the end.
      reload: () =>
        turns.runExclusive(() => readAfter([], Math.max(PAGE_SIZE, get().loaded.length + 1))),

      loadMore: () =>
        turns.runExclusive(async () => {
          if (get().hasMore) await readAfter(get().loaded, PAGE_SIZE);
        }),

      toggleSelected: (id) =>
        set(({ selected }) => ({
          selected: selected.includes(id) ? without(selected, id) : [...selected, id],
        })),

      clearSelection: () => set({ selected: [] }),

      rename: (id, text) =>
        turns.runExclusive(async () => {
          const label = blankToNull(text ?? '');
          if (label && !fitsLimit(label, LABEL_MAX_LENGTH)) {
            throw new RangeError(`A label has at most ${LABEL_MAX_LENGTH} characters.`);
          }
          await repository.rename(id, label);
          set({ loaded: get().loaded.map((scan) => (scan.id === id ? { ...scan, label } : scan)) });
        }),

      remove(id) {
        const { undoable, erasing, selected, loadMore } = get();
        if (undoable.includes(id) || erasing.includes(id)) return;
        const timer = setTimeout(() => erase(id), UNDO_WINDOW_MS);
        undoTimers.set(id, timer);
        // A failure still waiting behind an undo toast has not been seen yet.
        const deleteFailed = get().deleteFailed && undoable.length > 0;
        set({ undoable: [...undoable, id], selected: without(selected, id), deleteFailed });
        if (visibleScans(get()).length === 0) loadMore();
      },

      discard: erase,

      undo() {
        undoTimers.forEach((timer) => clearTimeout(timer));
        undoTimers.clear();
        set({ undoable: [] });
      },

      dismissDeleteFailure: () => set({ deleteFailed: false }),

      removeAll: () =>
        turns.runExclusive(async () => {
          const [scans, files] = await Promise.allSettled([
            repository.removeAll(),
            exporter.clear(),
          ]);
          if (scans.status === 'rejected') return 'scans_left';

          set({ loaded: [], hasMore: false, problem: null, selected: [], deleteFailed: false });
          // With nothing left to bring back, this only closes the open windows.
          get().undo();
          return files.status === 'rejected' ? 'files_left' : 'all_gone';
        }),
    };
  });

  store.getState().reload();
  return store;
}
