import { DOUBLE_PRESS_MS } from '@/constants/limits';
import { checkById } from '@/data/checks';
import { PHONES } from '@/dev/phones';
import { createSimulator } from '@/dev/simulator/simulator';
import { createApp } from '@/lib/create-app';
import { choicesFor } from '@/lib/runner/choices';
import { resultOf } from '@/lib/scan/scan';

import { createMemoryRepository } from './memory-repository';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/**
 * Starts a scan on a phone whose sessions say only what the test has them `emit`. `adapt` may
 * change the phone first. Needs fake timers.
 */
export async function runChecks(
  picked,
  { on = 'android-complete', world, read, adapt, repository } = {},
) {
  const simulator = createSimulator(typeof on === 'string' ? PHONES[on] : on);
  const { phone, system } = simulator;
  const sessions = new Map();
  simulator.set(world ?? {});

  for (const name of Object.keys(phone.open)) {
    phone.open[name] = async (options, listener) => {
      sessions.set(name, { options, listener });
      return { release: () => sessions.delete(name), async setLevel() {}, async fireFlash() {} };
    };
  }
  for (const [name, change] of Object.entries(read ?? {})) {
    const usual = phone.read[name];
    phone.read[name] = async () =>
      Array.isArray(change) ? change : { ...(await usual()), ...change };
  }
  adapt?.(phone);

  const app = createApp({ phone, system, repository: repository ?? createMemoryRepository() });
  const { runner, currentScan } = app;
  if (picked !== null) await runner.start(picked);
  await pass();

  const scan = () => currentScan.store.getState().scan;
  const checkId = () => runner.store.getState().checkId;
  const step = () => runner.host.step.getState();

  return {
    ...app,
    simulator,
    sessions,
    scan,
    checkId,
    step,
    result: (id) => resultOf(scan(), id),
    scene: () => runner.host.live.getState().scene,
    measured: () => runner.host.live.getState().measured,
    choices() {
      const { failureStands, ...buttons } = choicesFor(
        checkById(checkId()),
        step(),
        resultOf(scan(), checkId()),
      );
      return buttons;
    },
    held: () => [...sessions.keys()].filter((name) => name !== 'awake'),

    async emit(name, ...events) {
      events.forEach((event) => sessions.get(name).listener.onEvent(event));
      await pass();
    },
    async set(change, ms = 0) {
      simulator.set(change);
      await pass(ms);
    },
    async answer(choice, failedParts?) {
      await pass(DOUBLE_PRESS_MS);
      runner.answer(choice, failedParts);
      await pass();
    },
    async start() {
      await runner.host.start();
      await pass();
    },
    async act(label) {
      void step()
        .finding.actions.find((action) => action.label === label)
        .onPress();
      await pass();
    },
  };
}
