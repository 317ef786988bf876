import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { LABEL_MAX_LENGTH } from '@/constants/limits';
import { DamagedScanError, problemIn } from '@/lib/storage/errors';
import { asDamaged, type ListedScan } from '@/lib/storage/repository';
import { blankToNull, fitsLimit } from '@/utils/user-text';

import { createDeleting, type Deleting, type HistoryServices } from './deleting';
import { type Listing, UNREAD, without } from './listing';

export const PAGE_SIZE = 40;

export interface HistoryState extends Listing, Deleting {
  /** Never rejects. */
  reload(): Promise<void>;
  /** Never rejects. */
  loadMore(): Promise<void>;
  toggleSelected(id: string): void;
  clearSelection(): void;
  rename(id: string, label: string | null): Promise<void>;
}

export function createHistoryStore(services: HistoryServices) {
  const { repository } = services;
  // Each page starts where the list ends, so the list must hold still while one is read.
  const inTurn = pLimit(1);
  const examined = new Set<string>();
  const damaged = new Set<string>();
  const withDamage = (scans: ListedScan[]) =>
    scans.map((scan) => (damaged.has(scan.id) ? asDamaged(scan) : scan));

  const store = createStore<HistoryState>((set, get) => {
    /** A page shows from its summaries at once. Each scan is then read whole, one at a time. */
    async function examine(page: ListedScan[]) {
      for (const { id } of page) {
        if (examined.has(id)) continue;
        examined.add(id);
        await repository.get(id).catch((error) => {
          if (!(error instanceof DamagedScanError)) return;
          damaged.add(id);
          set({ loaded: withDamage(get().loaded), selected: without(get().selected, id) });
        });
      }
    }

    async function readAfter(kept: ListedScan[], limit: number) {
      try {
        const page = await repository.list(kept.at(-1) ?? null, limit);
        const loaded = withDamage([...kept, ...page]);
        set({ loaded, hasMore: page.length === limit, problem: null });
        void examine(page);
      } catch (error) {
        set({ problem: problemIn(error) });
      }
    }

    const reread = (extra: number) =>
      readAfter([], Math.max(PAGE_SIZE, get().loaded.length + extra));

    return {
      ...UNREAD,
      ...createDeleting(services, { get, set, inTurn, reread }),

      // One more than before, so that a new scan pushes no row, selected or in view, off the end.
      reload: () => inTurn(() => reread(1)),

      loadMore: () =>
        inTurn(async () => {
          if (get().hasMore) await readAfter(get().loaded, PAGE_SIZE);
        }),

      toggleSelected: (id) =>
        set(({ selected }) => ({
          selected: selected.includes(id) ? without(selected, id) : [...selected, id],
        })),

      clearSelection: () => set({ selected: [] }),

      rename: (id, text) =>
        inTurn(async () => {
          const label = blankToNull(text ?? '');
          if (label && !fitsLimit(label, LABEL_MAX_LENGTH)) {
            throw new RangeError(`A label has at most ${LABEL_MAX_LENGTH} characters.`);
          }
          await repository.rename(id, label);
          set({ loaded: get().loaded.map((scan) => (scan.id === id ? { ...scan, label } : scan)) });
        }),
    };
  });

  store.getState().reload();
  return store;
}
