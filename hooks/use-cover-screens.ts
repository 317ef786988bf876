import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const coverCount = createStore(() => 0);

/** Marks the screens as covered while mounted, so that a screen reader cannot wander behind. */
export function useCoverScreens() {
  useEffect(() => {
    coverCount.setState((count) => count + 1);
    return () => coverCount.setState((count) => count - 1);
  }, []);
}

export const useScreensCovered = () => useStore(coverCount, (count) => count > 0);
