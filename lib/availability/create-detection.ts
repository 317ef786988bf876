import pTimeout from 'p-timeout';
import { createStore } from 'zustand';

import type { Availability } from '@/lib/model/verdict';
import type { Phone } from '@/lib/phone/phone';
import type { System } from '@/lib/system/system';
import { isSameData } from '@/utils/same-data';

import { createSelection } from './create-selection';
import { detect } from './detect';
import { gatherFacts } from './gather-facts';
import { lacksLocalModule } from './missing-modules';

const FRESHEN_LIMIT_MS = 400;

export interface DetectionState {
  /** Null until the first probes have answered. */
  availability: Availability | null;
  localModuleMissing: boolean;
  /** Probes again. Never rejects. */
  refresh(): Promise<Availability>;
  /** Probes again before a scan, and waits only a moment for a probe that hangs. */
  freshen(): Promise<Availability>;
}

/** Keeps each unchanged verdict's identity, and the whole's, so that polling redraws nothing. */
function reuseUnchanged(known: Availability | null, fresh: Availability): Availability {
  if (!known) return fresh;
  const changed = Object.entries(fresh).filter(([id, verdict]) => !isSameData(verdict, known[id]));
  return changed.length === 0 ? known : { ...known, ...Object.fromEntries(changed) };
}

export function createDetection({ phone, system }: { phone: Phone; system: System }) {
  let roundsStarted = 0;
  let roundShown = 0;

  const detection = createStore<DetectionState>((set, get) => ({
    availability: null,
    localModuleMissing: false,
    freshen() {
      const fresh = get().refresh();
      const fallback = () => get().availability ?? fresh;
      return pTimeout(fresh, { milliseconds: FRESHEN_LIMIT_MS, fallback });
    },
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
