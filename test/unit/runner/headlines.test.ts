import * as fc from 'fast-check';

import { CHECKS } from '@/data/checks';
import { PHONES } from '@/dev/phones';
import { lendHelpingHands } from '@/dev/simulator/helping-hands';
import { partsOf } from '@/lib/model/record';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const IDS = CHECKS.map(({ id }) => id);
const HEALTHY = Object.keys(PHONES).filter((name) => name !== 'android-damaged');
const FAULTY_HEADLINES = ['key_part_failed', 'fault_found', 'signs_of_fault'];
const DOES_NOTHING = {
  helpingHands: false,
  troubles: { lyingStill: true, saysNothing: true, stranger: true, wifiPosition: true },
};

const choose = (choice) => (app) => app.checkId() && app.runner.answer(app.checkId(), choice);
const MOVES = {
  pass: choose('pass'),
  skip: choose('skipped'),
  keep: choose('keep'),
  disown: choose('unavailable'),
  disownParts: (app) =>
    app.checkId() &&
    partsOf(app.record()).forEach(({ id }) => app.runner.disownPart(app.checkId() ?? '', id, true)),
  run: (app) => void app.runner.run(),
  act: (app, which) =>
    void app
      .step()
      .finding?.actions?.at(-(which % 2))
      ?.onPress(),
  leaveCover: (app) => app.scene()?.cover?.onLeave(),
  back: (app) => app.runner.goBack(),
  open: (app, which) => app.runner.goTo(IDS[which % IDS.length]),
  retest: (app) => app.runner.tryAgain(app.scan().plan),
  leaveApp: (app) => app.simulator.set({ away: 'home' }),
  comeBack: (app) => app.simulator.set({ away: null }),
  deny: (app) =>
    app.simulator.set({ permissions: { camera: 'deny', microphone: 'deny', location: 'deny' } }),
  switchOff: (app) =>
    app.simulator.set({ wifi: false, bluetooth: false, nfc: false, sim: false, card: false }),
};

const picks = fc.option(fc.subarray(IDS, { minLength: 1, maxLength: 5 }), {
  nil: undefined,
  freq: 10,
});
const moves = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(MOVES), 'pass', 'pass', 'skip', 'comeBack'),
    which: fc.nat(),
    thenMs: fc.constantFrom(0, 500, 4000, 12_000),
  }),
  { maxLength: 20, size: 'max' },
);

async function beginScan(on, picked, world?) {
  jest.clearAllTimers();
  const app = await runChecks(null, { on, world, live: true });
  lendHelpingHands(app.simulator, app);
  await app.runner.start(picked);
  return app;
}

async function savedHeadline(app, steps = []) {
  for (const { name, which, thenMs } of steps) {
    MOVES[name](app, which);
    await pass(thenMs);
  }
  await app.runner.savePartial();
  return (await app.repository.list(null, 1))[0].headline;
}

test('whatever is picked, pressed or skipped, a damaged phone shows at least signs of a fault', () =>
  fc.assert(
    fc.asyncProperty(picks, moves, async (picked, steps) => {
      const { kind } = await savedHeadline(await beginScan('android-damaged', picked), steps);
      expect(FAULTY_HEADLINES).toContain(kind);
    }),
    { numRuns: 30 },
  ));

test('with no Fail, a healthy phone is never worse than not fully tested', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...HEALTHY),
      fc.constantFrom({}, DOES_NOTHING),
      picks,
      moves,
      async (on, world, picked, steps) => {
        const { kind, detail } = await savedHeadline(await beginScan(on, picked, world), steps);
        expect(`${kind}: ${detail}`).toMatch(/^(not_fully_tested|no_faults)/);
      },
    ),
    { numRuns: 50 },
  ));

test.each(['android-complete', 'android-budget', 'iphone-pro'])(
  'a user who does nothing that the checks ask gets no part of %s blamed',
  async (on) => {
    const app = await beginScan(on, undefined, DOES_NOTHING);
    while (app.checkId()) {
      const checkId = app.checkId();
      if (app.step().startLabel) await app.start();
      await pass(/edges|gps/.test(checkId) ? 61_000 : 20_000);
      app.runner.answer(checkId, 'skipped');
    }
    expect(app.scan().records.flatMap(({ flaws }) => flaws)).toEqual([]);
    for (const checkId of [
      'display.edges',
      'audio.microphone',
      'connectivity.gps',
      'sensors.accelerometer',
      'sensors.proximity',
    ]) {
      expect(app.record(checkId)).toMatchObject({ checkId, hindrance: expect.any(String) });
    }
    expect((await savedHeadline(app)).kind).toBe('not_fully_tested');
  },
);
