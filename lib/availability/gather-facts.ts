import pTimeout from 'p-timeout';

import { PROBE_LIMIT_MS } from '@/constants/limits';
import type { Facts, Probes } from '@/lib/phone/facts';

type Probe = () => Promise<unknown>;

/** The user sees this as "Couldn’t check", on each check that needed the fact. */
const failed = () => 'failed';
const call = async (probe: Probe) => probe();

/** Keeps each probe's latest answer, so that none has to wait for another. */
export function gatherFacts({ platform, each }: Probes) {
  const latest = new Map<string, { round: number; fact: unknown }>();
  /** Calls that have not come back, even if their time is up. */
  const unanswered = new Map<string, Promise<void>>();
  let rounds = 0;

  function askOne(name: string, probe: Probe, round: number) {
    const answer = call(probe).catch(failed);
    const noted = pTimeout(answer, { milliseconds: PROBE_LIMIT_MS, fallback: failed }).then(
      (fact) => {
        if (round > (latest.get(name)?.round ?? 0)) latest.set(name, { round, fact });
      },
    );
    unanswered.set(name, noted);
    void answer.then(() => unanswered.get(name) === noted && unanswered.delete(name));
    return noted;
  }

  return {
    /**
     * Runs the probes side by side, and gives a promise for each that never rejects. One that still
     * owes an answer is not asked again, unless `afresh`.
     */
    ask({ afresh }: { afresh: boolean }) {
      const round = ++rounds;
      if (afresh) unanswered.clear();
      return Object.entries(each).map(
        ([name, probe]) => unanswered.get(name) ?? askOne(name, probe, round),
      );
    },

    soFar(): Facts {
      const facts = Object.keys(each).map((name) => [name, latest.get(name)?.fact ?? failed()]);
      return { ...Object.fromEntries(facts), platform };
    },
  };
}
