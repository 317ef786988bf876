import { createStore } from 'zustand';

import type { System } from './system';

export function trackForeground(system: System) {
  const store = createStore(() => true);
  system.onForegroundChange((inForeground) => store.setState(inForeground));
  return store;
}

export type Foreground = ReturnType<typeof trackForeground>;
