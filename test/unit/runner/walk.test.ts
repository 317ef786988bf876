import * as fc from 'fast-check';

import { recordOf } from '@/lib/model/scan';
import { buildReport } from '@/lib/report/report';
import { noticesOf } from '@/lib/scan/notices';
import { pass, relaunch, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();

const POOL = [
  'audio.microphone',
  'camera.rear',
  'camera.lenses',
  'battery.temperature',
  'connectivity.bluetooth',
  'connectivity.nfc',
  'sensors.accelerometer',
  'sensors.barometer',
  'controls.buttons',
  'controls.thermal',
];
const BREAKABLE = [
  'microphone',
  'camera',
  'bluetooth',
  'nfc',
  'accelerometer',
  'barometer',
  'buttons',
];

/** The phone, and what a person who watched its screen would expect the scan to hold. */
async function beginWalk(plan, on) {
  const read = { battery: {}, thermal: {} };
  const walk = {
    flaws: new Map(),
    notes: new Map(),
    answers: new Map(),
    read,
    plan,
    options: { on, read, live: true },
  };

  walk.watch = (app) => {
    walk.app = app;
    const see = ({ finding }) => {
      const shown = walk.flaws.get(app.checkId()) ?? new Map();
      const isGood = finding?.stance === 'pass' || finding?.stance === 'judge';
      // An iPhone's lens is vouched for only by its own picture.
      const lens = app.simulator.world.getState().camera?.lens;
      for (const [key, { part }] of shown)
        if (isGood && (!part || part === lens)) shown.delete(key);
      const flaw = finding?.flaw && { part: finding.part, ...finding.flaw };
      if (flaw) shown.set(`${flaw.part} ${flaw.kind}`, flaw);
      walk.flaws.set(app.checkId(), shown);
    };
    app.runner.step.subscribe(see);
  };
  walk.watch(await runChecks(null, walk.options));
  await walk.app.runner.start(plan);
  return walk;
}

const answer =
  (choice) =>
  ({ app, answers }) => {
    const checkId = app.checkId();
    if (!checkId || !app.choices()[choice]) return;
    if (choice !== 'keep') answers.set(checkId, choice);
    app.runner.answer(checkId, choice);
  };

const condition =
  (fault, temperatureC, level) =>
  ({ app, read }) => {
    Object.assign(read.battery, { temperatureC });
    Object.assign(read.thermal, { level });
    app.simulator.set({ faults: Object.fromEntries(BREAKABLE.map((name) => [name, fault])) });
  };

const MOVES = {
  pass: answer('pass'),
  fail: answer('fail'),
  skip: answer('skipped'),
  keep: answer('keep'),
  disown: answer('unavailable'),
  stale: ({ app }, checkId) => checkId !== app.checkId() && app.runner.answer(checkId, 'fail'),
  run: ({ app }) => void app.runner.run(),
  act: ({ app }) => void app.step().finding?.actions?.[0]?.onPress(),
  back: ({ app }) => app.runner.goBack(),
  open: ({ app }, checkId) => app.runner.goTo(checkId),
  retest: ({ app }, checkId) => app.runner.tryAgain([checkId]),
  tryAgain: ({ app }) =>
    app.runner.tryAgain(noticesOf(app.scan()).flatMap(({ checkIds }) => checkIds)),
  note({ app, notes }, checkId) {
    notes.set(checkId, `${notes.get(checkId)}, and more`);
    app.runner.setNote(checkId, notes.get(checkId));
  },
  openDialog: ({ app }) => app.runner.setInDialog(true),
  leaveApp: ({ app }) => app.simulator.set({ away: 'home' }),
  comeBack({ app }) {
    app.runner.setInDialog(false);
    app.simulator.set({ away: null });
  },
  deny: ({ app }) =>
    app.simulator.set({ nfc: false, permissions: { camera: 'deny', microphone: 'deny' } }),
  allow: ({ app }) => app.simulator.set({ nfc: true, permissions: {} }),
  silence: condition('silent', 52, 'critical'),
  freeze: condition('frozen', 900, 'critical'),
  crash: condition('error', 52, 'unheard of'),
  mend: condition(undefined, 30, 'none'),
  async kill(walk) {
    const { faults, permissions } = walk.app.simulator.world.getState();
    await pass();
    jest.clearAllTimers();
    walk.watch(
      await relaunch(walk.app, { ...walk.options, world: { faults, permissions }, resume: false }),
    );
    await walk.app.runner.resume(walk.app.currentScan.unfinished.getState());
  },
};

const move = fc.record({
  name: fc.constantFrom(...Object.keys(MOVES), 'run', 'run', 'comeBack', 'comeBack'),
  which: fc.nat(),
  thenMs: fc.constantFrom(0, 0, 300, 3000, 9000),
});

test('whatever is pressed or killed, a flaw stays until a good reading, and no note or answer changes', async () => {
  const kindsSeen = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('android-complete', 'iphone-pro'),
      fc.subarray(POOL, { minLength: 2, maxLength: 3 }),
      fc.array(move, { minLength: 25, maxLength: 40 }),
      async (on, picked, moves) => {
        const walk = await beginWalk(picked, on);
        const { id, plan } = walk.app.scan();

        for (const { name, which, thenMs } of moves) {
          await MOVES[name](walk, plan[which % plan.length]);
          await pass(thenMs);

          const stored = await walk.app.repository.get(id);
          for (const checkId of plan) {
            const { flaws, note, outcome } = recordOf(stored, checkId);
            expect(flaws).toEqual(
              expect.arrayContaining([...(walk.flaws.get(checkId)?.values() ?? [])]),
            );
            expect(note).toBe(walk.notes.get(checkId) ?? null);
            expect(
              walk.answers.has(checkId) ? [walk.answers.get(checkId)] : [null, 'skipped'],
            ).toContain(outcome);
          }
        }

        await walk.app.runner.savePartial();
        const report = JSON.stringify(
          buildReport(await walk.app.repository.get(id)).lists,
        ).toLowerCase();
        for (const { kind, seen } of [...walk.flaws.values()].flatMap((shown) => [
          ...shown.values(),
        ])) {
          expect(report).toContain(seen.toLowerCase());
          kindsSeen.add(kind);
        }
        jest.clearAllTimers();
      },
    ),
    { numRuns: 60 },
  );
  expect([...kindsSeen]).toEqual(expect.arrayContaining(['no_reading', 'wont_open']));
});
