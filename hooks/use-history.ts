import { useStore } from 'zustand';

import { useApp } from '@/contexts/app-context';
import type { HistoryState } from '@/lib/history/history-store';

export function useHistory<Slice>(select: (state: HistoryState) => Slice) {
  return useStore(useApp().history, select);
}
