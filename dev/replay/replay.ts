import { createApp } from '@/lib/create-app';
import { recordOf } from '@/lib/model/scan';
import { choicesFor } from '@/lib/runner/choices';
import type { Services } from '@/lib/services';

import { PHONES } from '../phones';
import type { Case, Replayed } from './cases';
import { type Moment, RECORDED } from './recordings';
import { isFitted } from '../simulator/sessions/sensors';
import { createSimulator } from '../simulator/simulator';

/** Stands in for storage and export: every call succeeds, and nothing is kept. */
const forgetful = new Proxy({}, { get: () => async () => null }) as Services['repository'] &
  Services['exporter'];

/** Runs one check on a recording, through the real runner. `advance` moves a fake clock on. */
export async function replay(
  { phone: name, check }: Pick<Case, 'phone' | 'check'>,
  moments: Moment[],
  advance: (ms: number) => Promise<unknown>,
): Promise<Replayed> {
  const { phone, system } = createSimulator(PHONES[name]);
  const listeners = new Map<string, { onEvent(sample: unknown): void }>();
  for (const sensor of RECORDED) {
    if (sensor !== 'microphone' && !isFitted(PHONES[name], sensor)) continue;
    phone.open[sensor] = async (_: null, listener: { onEvent(sample: unknown): void }) => {
      listeners.set(sensor, listener);
      return { release: () => void listeners.delete(sensor) };
    };
  }

  const services = { phone, system, repository: forgetful, exporter: forgetful };
  const { runner, currentScan } = createApp(services);
  let everOffered = false;

  function look(): Replayed {
    const [step, record] = [runner.step.getState(), recordOf(currentScan.scan(), check)];
    const isOpen = runner.place.getState().checkId === check;
    const offered = isOpen && choicesFor(step, record).pass;
    everOffered ||= offered;
    const shown = step.name === 'running' ? step.finding.title : step.name;
    const flaws = record.flaws.map(({ seen }) => seen);
    return { everOffered, offered, flaws, title: record.outcome ?? shown };
  }

  await Promise.all([runner.start([check]), advance(0)]);
  const stopLooking = runner.step.subscribe(look);
  if (runner.step.getState().name === 'idle') await runner.run();

  let now = moments[0]?.ms ?? 0;
  for (const { ms, heard } of moments) {
    await advance(ms - now);
    now = ms;
    Object.entries(heard).forEach(([sensor, sample]) => listeners.get(sensor)?.onEvent(sample));
  }
  await advance(0);

  const end = look();
  stopLooking();
  runner.close();
  return end;
}
