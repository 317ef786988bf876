import { act } from '@testing-library/react-native';

import { devicePhone } from '@/lib/phone/native/device-phone';
import { runChecks } from '@/test/fakes/running-app';

import { stillHeld } from './device';

const holds = [];
const spies = [];

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Restoring every mock would also blank the ones that React Native's preset installs. */
export function spyOn(object, name) {
  spies.push(jest.spyOn(object, name));
  return spies.at(-1);
}

export async function open(name, options = null) {
  const events = [];
  const errors = [];
  let hold;
  await act(async () => {
    hold = await devicePhone.open[name](options, {
      onEvent: (event) => events.push(event),
      onError: (error) => errors.push(error),
    });
  });
  holds.push(hold);
  return { hold, events, errors, release: () => act(async () => hold.release()) };
}

/** Checks through the real detection, runner and adapters, with no screens. */
export async function runOnAdapters(...checkIds) {
  const app = await runChecks(checkIds, { adapt: (phone) => Object.assign(phone, devicePhone) });
  holds.push({ release: () => app.checkId() && app.answer('skipped') });
  return app;
}

export const ONE_SECOND = { samples: new Int16Array(16_000), sampleRate: 8000, channels: 2 };

// Every test of a session is also a test that releasing it leaves nothing behind.
afterEach(async () => {
  for (const hold of holds.splice(0)) await act(async () => hold.release?.());
  for (const spy of spies.splice(0)) spy.mockRestore();
  expect(stillHeld()).toEqual([]);
});
