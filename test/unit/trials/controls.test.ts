import { CHECKS } from '@/data/checks';
import { lendHelpingHands } from '@/dev/simulator/helping-hands';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test.each(['matched', 'not_matched', 'cancelled', 'locked_out', 'not_enrolled'])(
  'a prompt that ends as %s pre-fills nothing, and only a match can be passed',
  async (result) => {
    const app = await runChecks(['controls.face']);
    await pass(2000);
    await app.emit('biometric', result);
    expect(app.choices()).toMatchObject({ pass: result === 'matched', prefilled: null });
    expect(app.flaws()).toEqual([]);
    expect(app.record().hindrance).toEqual(result === 'matched' ? null : expect.any(String));
  },
);

test('buttons pressed in an earlier run still count', async () => {
  const app = await runChecks(['controls.buttons']);
  expect(app.choices().pass).toBe(false);
  await app.emit('buttons', 'volumeUp', 'volumeUp', 'volumeDown');
  await app.answer('pass');
  app.runner.goBack();
  expect(app.scene().pressed).toEqual(['volumeUp', 'volumeDown']);

  await app.start();
  expect(app.scene().pressed).toEqual(['volumeUp', 'volumeDown']);
  expect(app.step().finding.title).toBe('2 of 3 noticed so far');
  await app.emit('buttons', 'power');
  await app.answer('pass');
  expect(Object.values(app.record('controls.buttons').parts).map(({ outcome }) => outcome)).toEqual(
    ['pass', 'pass', 'pass'],
  );
});

const PLAYED = CHECKS.map(({ id }) => id).filter((id) =>
  /^(battery|connectivity|controls)|proximity|light|barometer/.test(id),
);

test.each(['android-complete', 'android-midrange', 'android-budget', 'iphone-pro', 'iphone-se'])(
  'on %s the helping hands earn Pass on each of these checks, also when it is run again',
  async (on) => {
    const app = await runChecks(null, { on, live: true });
    lendHelpingHands(app.simulator, app);
    await app.runner.start(PLAYED);

    async function playAndPass() {
      await pass(1000);
      if (app.checkId() === 'battery.charging' && on.startsWith('iphone'))
        await app.act('It’s a cable');
      await pass(5000);
      expect([app.checkId(), app.choices().pass]).toEqual([app.checkId(), true]);
      await app.answer('pass');
    }

    for (let checkId = app.checkId(); checkId; checkId = app.checkId()) {
      await playAndPass();
      app.runner.goTo(checkId);
      await app.start();
      await playAndPass();
    }
  },
);
