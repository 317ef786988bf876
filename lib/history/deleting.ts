import type { LimitFunction } from 'p-limit';

import { UNDO_WINDOW_MS } from '@/constants/limits';
import type { Services } from '@/lib/services';
import { problemIn } from '@/lib/storage/errors';

import { type Listing, UNREAD, without } from './listing';

export type Clearance = 'all_gone' | 'scans_left' | 'files_left';

/** None of these rejects: what fails is told through `mishap`, or in the answer. */
export interface Deleting {
  /** Marks the scan as deleted now, and purges it when its own undo window ends. */
  remove(id: string): Promise<void>;
  /** Brings back every scan whose window is still open. */
  undo(): Promise<void>;
  /** Throws away a scan that was never saved. */
  discard(id: string): Promise<void>;
  dismissMishap(): void;
  /** Deletes every scan and every exported file. */
  removeAll(): Promise<Clearance>;
}

export interface HistoryServices extends Pick<Services, 'repository' | 'exporter'> {
  /** Writes the preferences in force to a new database. Never rejects. */
  keepPrefs(): Promise<void>;
}

interface List {
  get(): Listing;
  set(change: Partial<Listing>): void;
  inTurn: LimitFunction;
  /** Reads the list again, with room for `extra` more scans. Call it in a turn. */
  reread(extra: number): Promise<void>;
}

export function createDeleting(services: HistoryServices, list: List): Deleting {
  const { repository, exporter, keepPrefs } = services;
  const { get, set, inTurn, reread } = list;
  const windows = new Map<string, ReturnType<typeof setTimeout>>();

  const admit = (action: NonNullable<Listing['mishap']>['action'], error: unknown) =>
    set({ mishap: { action, problem: problemIn(error) } });

  function openWindow(id: string) {
    if (windows.has(id)) return;
    const purge = () => {
      windows.delete(id);
      set({ undoable: without(get().undoable, id) });
      // It stays marked if this fails, and the next launch purges it.
      repository.remove(id).catch(() => {});
    };
    windows.set(id, setTimeout(purge, UNDO_WINDOW_MS));
  }

  function closeWindows() {
    windows.forEach((timer) => clearTimeout(timer));
    windows.clear();
    set({ undoable: [] });
  }

  async function mark(id: string) {
    try {
      await repository.markDeleted(id, true);
      const loaded = get().loaded.filter((scan) => scan.id !== id);
      set({ loaded, undoable: [...get().undoable, id] });
      openWindow(id);
    } catch (error) {
      admit('delete', error);
    }
    set({ deleting: without(get().deleting, id) });
    if (get().loaded.length === 0) await reread(0);
  }

  return {
    async remove(id) {
      const { undoable, deleting, selected } = get();
      if (undoable.includes(id) || deleting.includes(id)) return;
      set({ deleting: [...deleting, id], selected: without(selected, id) });
      await inTurn(() => mark(id));
    },

    undo() {
      const ids = get().undoable;
      closeWindows();
      if (get().mishap?.action === 'undo') set({ mishap: null });
      return inTurn(async () => {
        for (const id of ids) {
          await repository.markDeleted(id, false).catch((error) => {
            // With no window, so that Undo can be tried again for as long as the mishap shows.
            set({ undoable: [...get().undoable, id] });
            admit('undo', error);
          });
        }
        await reread(ids.length);
      });
    },

    discard: (id) =>
      repository.remove(id).catch((error) => {
        // A database that has never been read does not hold the scan.
        const { problem, loaded } = get();
        if (!problem || loaded.length > 0) admit('discard', error);
      }),

    dismissMishap() {
      set({ mishap: null });
      get().undoable.forEach(openWindow);
    },

    removeAll: () =>
      inTurn(async () => {
        const [scans, files] = await Promise.allSettled([repository.reset(), exporter.clear()]);
        if (scans.status === 'rejected') return 'scans_left';

        closeWindows();
        set({ ...UNREAD, hasMore: false });
        await keepPrefs();
        return files.status === 'rejected' ? 'files_left' : 'all_gone';
      }),
  };
}
