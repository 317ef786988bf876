import { createStore } from 'zustand';

import type { Services } from '@/lib/services';

import { createSelection } from './create-selection';
import { detect } from './detect';
import { gatherFacts } from './gather-facts';
import { lacksLocalModule } from './missing-modules';
import type { Availability } from './verdict';

export interface DetectionState {
  /** Null until the first probes have answered. */
  availability: Availability | null;
  localModuleMissing: boolean;
  /** Probes again. Never rejects. */
  refresh(): Promise<Availability>;
}

/** Keeps each unchanged verdict's identity, and the whole's, so that polling redraws nothing. */
function reuseUnchanged(known: Availability | null, fresh: Availability): Availability {
  if (!known) return fresh;
  const changed = Object.entries(fresh).filter(
    ([id, verdict]) => JSON.stringify(verdict) !== JSON.stringify(known[id]),
  );
  return changed.length === 0 ? known : { ...known, ...Object.fromEntries(changed) };
}

export function createDetection({ phone, system }: Services) {
  let roundsStarted = 0;
  let roundShown = 0;

  const detection = createStore<DetectionState>((set, get) => ({
    availability: null,
    localModuleMissing: false,
    async refresh() {
      const round = ++roundsStarted;
      const facts = await gatherFacts(phone.probes);
      const known = get().availability;
      if (known && round < roundShown) return known;

      roundShown = round;
      const availability = reuseUnchanged(known, detect(facts));
      if (availability !== known)
        set({ availability, localModuleMissing: lacksLocalModule(facts) });
      return availability;
    },
  }));

  const { refresh } = detection.getState();
  void refresh();
  system.onForegroundChange((inForeground) => {
    if (inForeground) void refresh();
  });

  return { detection, selection: createSelection(detection) };
}
