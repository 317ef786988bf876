import { PHONES } from '@/dev/phones';
import { createSimulator } from '@/dev/simulator/simulator';
import { createApp } from '@/lib/create-app';
import { recordOf } from '@/lib/model/scan';
import { choicesFor } from '@/lib/runner/choices';

import { createMemoryRepository } from './memory-repository';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/**
 * Starts a scan on a phone whose sessions say only what the test has them `emit`, unless they are
 * `live`. `adapt` may change the phone first. Needs fake timers.
 */
export async function runChecks(
  picked,
  { on = 'android-complete', world, read, adapt, repository, live } = {},
) {
  const simulator = createSimulator(typeof on === 'string' ? PHONES[on] : on);
  const { phone, system } = simulator;
  const sessions = new Map();
  simulator.set(world ?? {});

  for (const name of live ? [] : Object.keys(phone.open)) {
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
  const checkId = () => runner.place.getState().checkId;
  const step = () => runner.step.getState();
  const record = (id = checkId()) => recordOf(scan(), id);

  return {
    ...app,
    simulator,
    sessions,
    scan,
    checkId,
    step,
    record,
    /** The kinds of the flaws that are stored against a check. */
    flaws: (id?) => record(id).flaws.map(({ kind }) => kind),
    scene: () => runner.scene.getState(),
    choices: () => choicesFor(step(), record(), app.detection.getState().availability[checkId()]),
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
      runner.answer(checkId(), choice, failedParts);
      await pass();
    },
    async start() {
      await runner.run();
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

/** The app after a kill, with its unfinished scan resumed. */
export async function relaunch({ repository }, { resume = true, ...options } = {}) {
  await pass();
  const app = await runChecks(null, { repository, ...options });
  if (resume) await app.runner.resume(app.currentScan.unfinished.getState());
  await pass();
  return app;
}
