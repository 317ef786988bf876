import { createStore, type StoreApi } from 'zustand';

import { CHECKS } from '@/data/checks';
import type { CheckId } from '@/lib/model/check';
import { isAvailable } from '@/lib/model/verdict';

import type { DetectionState } from './create-detection';

export interface SelectionState {
  /** In the catalogue's order, and never an unavailable check. */
  picked: CheckId[];
  pick(ids: CheckId[]): void;
  drop(ids: CheckId[]): void;
  clear(): void;
}

export function createSelection(detection: StoreApi<DetectionState>) {
  const selectable = (ids: CheckId[]) => {
    const { availability } = detection.getState();
    return CHECKS.map(({ id }) => id).filter(
      (id) => ids.includes(id) && isAvailable(availability?.[id]),
    );
  };

  const selection = createStore<SelectionState>((set) => ({
    picked: [],
    pick: (ids) => set(({ picked }) => ({ picked: selectable([...picked, ...ids]) })),
    drop: (ids) => set(({ picked }) => ({ picked: picked.filter((id) => !ids.includes(id)) })),
    clear: () => set({ picked: [] }),
  }));

  detection.subscribe(() => selection.setState(({ picked }) => ({ picked: selectable(picked) })));
  return selection;
}
