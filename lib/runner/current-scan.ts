import { createStore } from 'zustand';

import type { Scan } from '@/lib/model/scan';
import { concludeScan } from '@/lib/scan/transitions';
import type { Repository } from '@/lib/storage/repository';

interface CurrentScanState {
  scan: Scan | null;
  saving: boolean;
  /** What the last write failed to keep. The scan in memory is whole regardless. */
  unwritten: 'progress' | 'save' | null;
}

const EMPTY: CurrentScanState = { scan: null, saving: false, unwritten: null };

interface History {
  reload(): unknown;
  /** Never rejects: it tells the user why it failed. */
  discard(scanId: string): Promise<unknown>;
}

/** Holds the scan in hand, and writes the whole of it on each change, so one write mends any before it. */
export function createCurrentScan(repository: Repository, history: History) {
  const store = createStore(() => EMPTY);
  /** The newest stored scan that is in progress and not in hand. Undefined until looked for. */
  const unfinished = createStore<Scan | null | undefined>(() => undefined);
  let writesBegun = 0;

  async function findUnfinished() {
    // Home already says so when the database cannot be read.
    const found = await repository.findUnfinished().catch(() => null);
    unfinished.setState(store.getState().scan ? null : found, true);
  }
  void findUnfinished();

  async function write(scan: Scan) {
    const turn = ++writesBegun;
    const inProgress = scan.status === 'in_progress';
    const written = await repository.put(scan).then(
      () => true,
      () => false,
    );
    if (written && !inProgress) history.reload();
    if (turn !== writesBegun) return written;

    const unwritten = inProgress ? 'progress' : 'save';
    store.setState(written ? { ...EMPTY, scan } : { saving: false, unwritten });
    return written;
  }

  async function discard({ id }: Scan) {
    unfinished.setState(null);
    await history.discard(id);
    await findUnfinished();
  }

  const isUnsaved = () => store.getState().scan?.status === 'in_progress';

  return {
    store,
    unfinished,
    discard,
    isUnsaved,
    /** Whether its checks may still change. */
    isOpen: () => isUnsaved() && !store.getState().saving,

    scan() {
      const { scan } = store.getState();
      if (!scan) throw new Error('No scan is in hand.');
      return scan;
    },

    set(scan: Scan) {
      if (scan === store.getState().scan) return;
      unfinished.setState(null);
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

    /** Lets go of the scan, which discards it unless it was saved or is to be `kept` for later. */
    close({ kept = false } = {}) {
      const { scan, saving } = store.getState();
      writesBegun++;
      store.setState(EMPTY);
      if (scan?.status !== 'in_progress' || saving) void findUnfinished();
      else if (kept) unfinished.setState(scan, true);
      else void discard(scan);
    },
  };
}

export type CurrentScan = ReturnType<typeof createCurrentScan>;
