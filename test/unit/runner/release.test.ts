import * as fc from 'fast-check';

import { checkById, CHECKS } from '@/data/checks';
import { PHONES } from '@/dev/phones';
import { pause } from '@/dev/simulator/pause';
import { createSimulator } from '@/dev/simulator/simulator';
import { createApp } from '@/lib/create-app';
import { createMemoryRepository } from '@/test/fakes/memory-repository';
import { pass } from '@/test/fakes/running-app';

jest.useFakeTimers();

const MOTION = /accelerometer|gyroscope|compass/;
const NEEDS = {
  fullScreen: /^display\.(colours|edges|uniformity)/,
  brightness: /^display/,
  accelerometer: MOTION,
  gyroscope: MOTION,
  compass: MOTION,
  sound: /^audio\.(?!microphone)/,
  microphone: /microphone|playback/,
  proximity: /proximity|earpiece/,
  camera: /^camera/,
  bluetooth: /^connectivity\.bluetooth/,
  location: /gps/,
  biometric: /fingerprint|face/,
  awake: /./,
};
const needs = (checkId, session) => (NEEDS[session] ?? new RegExp(session)).test(checkId ?? '');

const OFF_IN_BACKGROUND = ['camera', 'microphone', 'location', 'bluetooth', 'sound', 'brightness'];
const SLOWEST_ANSWER_MS = 2500;

const MOVES = {
  start: ({ runner }, picked) => void runner.start(picked),
  run: ({ runner }) => void runner.run(),
  pass: ({ runner }) => runner.answer(runner.place.getState().checkId ?? 'display.colours', 'pass'),
  fail: ({ runner }) => runner.answer(runner.place.getState().checkId ?? 'display.colours', 'fail'),
  skip: ({ runner }) =>
    runner.answer(runner.place.getState().checkId ?? 'display.colours', 'skipped'),
  act: ({ runner }) => void runner.step.getState().finding?.actions?.[0]?.onPress(),
  back: ({ runner }) => runner.goBack(),
  deny: ({ set }) => set({ permissions: { camera: 'deny', location: 'deny' } }),
  allow: ({ set }) => set({ permissions: {} }),
  background: ({ set }) => set({ away: 'home' }),
  foreground: ({ set }) => set({ away: null }),
  stop: ({ runner }) => runner.close(),
};

/** The simulated phone, but each answer and each release arrives late. */
function latePhone(name, delays) {
  const simulator = createSimulator(PHONES[name]);
  const { phone } = simulator;
  const holds = new Set();
  let calls = 0;
  const lateness = () => pause(delays[calls++ % delays.length]);

  const { request } = phone;
  phone.request = (permission) => lateness().then(() => request(permission));
  for (const [session, open] of Object.entries(phone.open)) {
    phone.open[session] = async (...args) => {
      await lateness();
      const hold = { ...(await open(...args)), session };
      holds.add(hold);
      return {
        ...hold,
        async release() {
          holds.delete(hold);
          await lateness();
          hold.release();
        },
      };
    };
  }
  return { ...simulator, held: () => [...holds].map(({ session }) => session) };
}

const IDS = CHECKS.map(({ id }) => id);
const move = fc.record({
  name: fc.constantFrom(
    ...Object.keys(MOVES),
    'run',
    'start',
    'background',
    'foreground',
    'foreground',
  ),
  thenMs: fc.constantFrom(0, 30, 450, 450, 1200, 3000),
});

test.each(OFF_IN_BACKGROUND)(
  'whatever happens round the %s, nothing needless is held',
  async (part) => {
    const plan = fc.tuple(
      fc.constantFrom(...IDS.filter((id) => needs(id, part))),
      fc.constantFrom(...IDS),
    );
    let leftWhileHolding = 0;

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('android-complete', 'iphone-pro'),
        plan,
        fc.array(fc.constantFrom(0, 0, 20, 300, 700, SLOWEST_ANSWER_MS), { minLength: 1 }),
        fc.array(move, { minLength: 15, maxLength: 30 }),
        async (phoneName, picked, delays, moves) => {
          const simulator = latePhone(phoneName, delays);
          const { held, world } = simulator;
          const app = createApp({ ...simulator, repository: createMemoryRepository() });

          for (const { name, thenMs } of [{ name: 'start', thenMs: 30 }, ...moves]) {
            if (name === 'background' && held().includes(part)) leftWhileHolding++;
            MOVES[name](app, picked);
            await pass(thenMs);
            const { checkId } = app.runner.place.getState();
            expect(held().filter((session) => !needs(checkId, session))).toEqual([]);
            // The earpiece rides out a short pause, which has a test of its own.
            if (world.getState().away && checkId !== 'audio.earpiece') {
              expect(held().filter((session) => OFF_IN_BACKGROUND.includes(session))).toEqual([]);
            }
          }

          app.runner.close();
          await pass(3 * SLOWEST_ANSWER_MS);
          // With no session held, the torch is off and the audio mode is back too.
          expect(world.getState()).toMatchObject({ held: [], brightness: null, camera: null });
          const needed = picked.map((id) => checkById(id).permission);
          expect(needed).toEqual(expect.arrayContaining(world.getState().asked));
          expect(jest.getTimerCount()).toBe(0);
        },
      ),
      { numRuns: 40 },
    );
    expect(leftWhileHolding).toBeGreaterThan(0);
  },
  60_000,
);
