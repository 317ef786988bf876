import pTimeout from 'p-timeout';
import { createStore } from 'zustand';

import type { Availability } from '@/lib/model/verdict';
import type { Phone } from '@/lib/phone/phone';
import type { Foreground } from '@/lib/system/foreground';
import { isSameData } from '@/utils/same-data';

import { createSelection } from './create-selection';
import { detect } from './detect';
import { gatherFacts } from './gather-facts';
import { lacksLocalModule } from './missing-modules';

/** How long the facts that have come wait for the rest. */
export const STRAGGLER_WAIT_MS = 400;

export interface DetectionState {
  /** Null until the first probes have answered. */
  availability: Availability | null;
  localModuleMissing: boolean;
  /** Probes again. Never rejects, and is safe to call on a timer. */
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

export function createDetection({ phone, foreground }: { phone: Phone; foreground: Foreground }) {
  const gatherer = gatherFacts(phone.probes);

  const detection = createStore<DetectionState>(() => ({
    availability: null,
    localModuleMissing: false,
    refresh: () => probe({ afresh: false }),
    freshen: () =>
      pTimeout(probe({ afresh: true }), { milliseconds: STRAGGLER_WAIT_MS, fallback: judge }),
  }));

  function judge(): Availability {
    const facts = gatherer.soFar();
    const known = detection.getState().availability;
    const availability = reuseUnchanged(known, detect(facts));
    if (availability !== known)
      detection.setState({ availability, localModuleMissing: lacksLocalModule(facts) });
    return availability;
  }

  /** Judges the facts together when all come promptly, and otherwise each as it comes. */
  async function probe(options: { afresh: boolean }) {
    const answers = gatherer.ask(options);
    const wait = setTimeout(() => answers.forEach((one) => one.then(judge)), STRAGGLER_WAIT_MS);
    await Promise.all(answers);
    clearTimeout(wait);
    return judge();
  }

  void probe({ afresh: true });
  foreground.subscribe((inForeground) => {
    if (inForeground) void probe({ afresh: true });
  });

  return { detection, selection: createSelection(detection) };
}
