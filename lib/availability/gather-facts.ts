import pTimeout from 'p-timeout';

import { PROBE_LIMIT_MS } from '@/constants/limits';
import type { Facts, Probes } from '@/lib/phone/facts';

async function ask(probe: () => Promise<unknown>) {
  try {
    return await pTimeout(probe(), { milliseconds: PROBE_LIMIT_MS });
  } catch {
    // The user sees this as "Couldn’t check", on each check that needed the fact.
    return 'failed';
  }
}

/** Runs every probe side by side. Never rejects. */
export async function gatherFacts({ platform, each }: Probes): Promise<Facts> {
  const answers = await Promise.all(
    Object.entries(each).map(async ([name, probe]) => [name, await ask(probe)]),
  );
  return { ...Object.fromEntries(answers), platform };
}
