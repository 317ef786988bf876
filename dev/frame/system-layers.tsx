import { useStore } from 'zustand';

import type { Simulator } from '../simulator/simulator';

const PLACES: Record<string, string> = {
  home: 'Home screen',
  locked: 'Locked',
  cameraApp: 'Camera app',
};

/** What the simulated system puts over the app. */
export function SystemLayers({ simulator }: { simulator: Simulator }) {
  const { away, asking, brightness, spoken } = useStore(simulator.world);

  return (
    <>
      {brightness !== null && (
        <div className="dimmer" style={{ opacity: 0.8 * (1 - brightness) }} />
      )}
      {asking && (
        <div className="system-layer see-through" role="dialog" aria-label="Permission">
          <p>{`Allow Onceover to use ${asking.permission}?`}</p>
          <button onClick={() => asking.answer(true)}>Allow</button>
          <button onClick={() => asking.answer(false)}>Don’t allow</button>
        </div>
      )}
      {away && (
        <div className="system-layer" role="dialog" aria-label="Outside the app">
          <p>{PLACES[away] ?? 'System settings'}</p>
          <button onClick={() => simulator.set({ away: null })}>Return to Onceover</button>
        </div>
      )}
      <div className="spoken" aria-live="polite" aria-label={spoken.at(-1)} role="status" />
    </>
  );
}
