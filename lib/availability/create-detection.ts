import { createStore } from 'zustand';

import type { Services } from '@/lib/services';

import type { Availability } from './verdict';

export interface DetectionState {
  /** Null until the first probes have answered. */
  availability: Availability | null;
  /** Probes again. Never rejects. */
  refresh(): Promise<Availability>;
}

export function createDetection(_services: Services) {
  const detection = createStore<DetectionState>(() => ({
    availability: null,
    refresh: async () => ({}),
  }));
  return { detection };
}
