import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/contexts/app-context';

import { useScreenVisible } from './use-screen-visible';

/** A card or a quick setting changes without the app leaving the foreground. */
export const PROBE_INTERVAL_MS = 2_000;

/** Probes while the screen is visible. Null until the first probes have answered. */
export function useFreshAvailability() {
  const { detection } = useApp();
  const visible = useScreenVisible();

  useEffect(() => {
    if (!visible) return;
    const { refresh } = detection.getState();
    void refresh();
    const timer = setInterval(refresh, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [detection, visible]);

  return useStore(detection, (state) => state.availability);
}
