import { createStore } from 'zustand';

import type { Scan } from '@/lib/scan/scan';
import { concludeScan } from '@/lib/scan/transitions';
import type { Repository } from '@/lib/storage/repository';

interface CurrentScanState {
  scan: Scan | null;
  saving: boolean;
  /** What the last write failed to keep. The scan in memory is whole regardless. */
  unwritten: 'progress' | 'save' | null;
}

const EMPTY: CurrentScanState = { scan: null, saving: false, unwritten: null };

/** Holds the scan in hand, and writes the whole of it on each change, so one write mends any before it. */
export function createCurrentScan(repository: Repository, onSaved: () => void) {
  const store = createStore(() => EMPTY);
  let writesBegun = 0;

  async function write(scan: Scan) {
    const turn = ++writesBegun;
    const inProgress = scan.status === 'in_progress';
    const written = await repository.put(scan).then(
      () => true,
      () => false,
    );
    if (written && !inProgress) onSaved();
    if (turn !== writesBegun) return written;

    const unwritten = inProgress ? 'progress' : 'save';
    store.setState(written ? { ...EMPTY, scan } : { saving: false, unwritten });
    return written;
  }

  return {
    store,

    set(scan: Scan) {
      store.setState({ scan });
      // A change made during Save must not put the stored scan back in progress.
      void write(store.getState().saving ? concludeScan(scan) : scan);
    },

    /** Answers whether the scan is now in History. */
    async save() {
      const { scan } = store.getState();
      if (!scan) return false;
      store.setState({ saving: true });
      return write(concludeScan(scan));
    },

    /** Lets go of the scan, which discards it unless it was saved. */
    close() {
      const { scan, saving } = store.getState();
      writesBegun++;
      store.setState(EMPTY);
      if (scan?.status !== 'in_progress' || saving) return;
      // If this fails, the scan is only offered again at the next launch.
      void Promise.allSettled([repository.remove(scan.id)]);
    },
  };
}

export type CurrentScan = ReturnType<typeof createCurrentScan>;
