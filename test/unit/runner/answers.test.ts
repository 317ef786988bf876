import { noticesOf } from '@/lib/scan/notices';
import { pass, relaunch, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const partOutcomes = (record) =>
  Object.fromEntries(Object.entries(record.parts).map(([id, { outcome }]) => [id, outcome]));

test('a check that only the user can judge is passed on their word, and others on evidence', async () => {
  const app = await runChecks(['connectivity.hotspot', 'connectivity.nfc']);
  await app.answer('pass');
  expect(app.record('connectivity.hotspot')).toMatchObject({ outcome: 'pass', source: 'user' });

  await app.answer('pass');
  expect(app.record('connectivity.nfc').outcome).toBeNull();

  await app.emit('nfc', 'tag');
  await app.answer('pass');
  expect(app.record('connectivity.nfc')).toMatchObject({ outcome: 'pass', source: 'phone' });
});

test('a failure against a pre-filled pass is the user’s word', async () => {
  const app = await runChecks(['battery.charge']);
  await app.answer('fail');
  expect(app.record('battery.charge')).toMatchObject({ outcome: 'fail', source: 'user' });
});

test('an answer names its check, and a stale one is ignored', async () => {
  const app = await runChecks(['sensors.gyroscope', 'controls.thermal']);
  await pass(5700);
  expect(app.runner.place.getState()).toEqual({ checkId: 'controls.thermal', unasked: true });

  app.runner.answer('sensors.gyroscope', 'fail');
  expect(app.record('controls.thermal').outcome).toBeNull();
  expect(app.record('sensors.gyroscope').outcome).toBe('skipped');
});

describe('a check that is gone back to', () => {
  test('waits, and a silent part can then be failed but not passed', async () => {
    const app = await runChecks(['sensors.gyroscope', 'controls.thermal']);
    await pass(5000);
    app.runner.goBack();
    await pass(20_000);
    expect(app.step()).toEqual({ name: 'review' });
    expect(app.held()).toEqual([]);
    expect(app.choices()).toMatchObject({ pass: false, fail: true, skipped: true });

    await app.answer('skipped');
    expect(app.record('sensors.gyroscope').skipReason).toBe('timeout');

    app.runner.goBack();
    await app.answer('fail');
    expect(app.record('sensors.gyroscope')).toMatchObject({ outcome: 'fail', skipReason: null });
    expect(app.checkId()).toBe('controls.thermal');
  });

  test('can be passed on its earlier grounds after a slip, even across a kill', async () => {
    const app = await runChecks(['battery.temperature', 'battery.memory']);
    await app.answer('fail');
    const resumed = await relaunch(app);
    resumed.runner.goBack();
    await resumed.answer('pass');
    expect(resumed.record('battery.temperature')).toMatchObject({
      outcome: 'pass',
      source: 'phone',
      measured: { tempC: expect.any(Number) },
    });
  });

  test('keeps its answer with Keep, which an unanswered check does not offer', async () => {
    const app = await runChecks(['battery.charge', 'battery.memory']);
    expect(app.choices().keep).toBe(false);
    await app.answer('fail');
    const before = app.record('battery.charge');

    app.runner.goBack();
    await app.start();
    await app.answer('keep');
    expect(app.record('battery.charge')).toEqual(before);
    expect(app.checkId()).toBe('battery.memory');
  });

  test('keeps a failure when running it again times out', async () => {
    const app = await runChecks(['sensors.gyroscope']);
    await app.answer('fail');
    app.runner.goBack();
    await app.start();
    await pass(5000);
    expect(app.record().outcome).toBe('fail');
    expect(app.step()).toEqual({ name: 'review', rerun: 'timeout' });
  });

  test('keeps a pass, and names the flaw, when running it again finds one', async () => {
    const thermal = { level: 'none' };
    const app = await runChecks(['controls.thermal'], { read: { thermal } });
    await app.answer('pass');
    thermal.level = 'severe';
    app.runner.goBack();
    await app.start();
    await app.runner.savePartial();
    expect(app.record('controls.thermal').outcome).toBe('pass');
    expect(app.flaws('controls.thermal')).toEqual(['failure']);
  });
});

describe('a note', () => {
  test('stays through a timeout, a retry and a change of answer', async () => {
    const app = await runChecks(['sensors.gyroscope', 'controls.thermal']);
    await pass(5000);
    app.runner.setNote('sensors.gyroscope', 'Dropped last week');
    app.runner.tryAgain(['sensors.gyroscope']);
    await app.answer('fail');
    await app.answer('pass');
    expect(app.scan().plan.map((id) => app.record(id).note)).toEqual(['Dropped last week', null]);

    app.runner.setNote('sensors.gyroscope', null);
    expect(app.record('sensors.gyroscope').note).toBeNull();
  });

  test('on an unanswered check outlives a kill and Save partial', async () => {
    const app = await runChecks(['display.colours']);
    app.runner.setNote('display.colours', 'Green line');
    const resumed = await relaunch(app);
    await resumed.runner.savePartial();
    expect(resumed.record('display.colours')).toMatchObject({ outcome: null, note: 'Green line' });
  });

  test('on a denied check outlives a kill and Try again', async () => {
    const app = await runChecks(['camera.rear'], { world: { permissions: { camera: 'deny' } } });
    app.runner.setNote('camera.rear', 'Cracked glass');
    const resumed = await relaunch(app);
    resumed.runner.tryAgain(['camera.rear']);
    await pass();
    await resumed.emit('camera', 'ready');
    await resumed.answer('pass');
    expect(resumed.record('camera.rear')).toMatchObject({ outcome: 'pass', note: 'Cracked glass' });
  });
});

describe('a check with parts', () => {
  test('passes only the parts that were tried', async () => {
    const app = await runChecks(['controls.buttons']);
    expect(app.choices().pass).toBe(false);
    await app.emit('buttons', 'volumeUp');
    await app.answer('pass');
    expect(partOutcomes(app.record('controls.buttons'))).toEqual({
      volumeUp: 'pass',
      volumeDown: null,
      power: null,
    });
  });

  test('blames only the parts that the user names', async () => {
    const app = await runChecks(['controls.buttons']);
    await app.emit('buttons', 'volumeUp');
    await app.answer('fail', ['volumeDown']);
    expect(partOutcomes(app.record('controls.buttons'))).toEqual({
      volumeUp: 'pass',
      volumeDown: 'fail',
      power: null,
    });
  });

  test('judges no part when it is skipped, and keeps what was tried across a kill', async () => {
    const app = await runChecks(['controls.buttons']);
    await app.emit('buttons', 'volumeUp');
    const resumed = await relaunch(app);
    await resumed.answer('skipped');
    expect(resumed.record('controls.buttons').parts.volumeUp).toMatchObject({
      tried: 'phone',
      outcome: null,
    });
  });

  test('passes a part tried after going back beside the one passed before', async () => {
    const app = await runChecks(['camera.lenses']);
    await app.act('Try ultra-wide');
    await app.set({ away: null });
    await app.answer('pass');

    app.runner.goBack();
    await app.start();
    await app.act('Try telephoto');
    await app.set({ away: null });
    await app.answer('pass');
    expect(partOutcomes(app.record('camera.lenses'))).toEqual({
      ultraWide: 'pass',
      telephoto: 'pass',
    });
  });
});

describe('“This phone doesn’t have it”', () => {
  test('records a check as unavailable on the user’s word, beside the phone’s, and can be taken back', async () => {
    const app = await runChecks(['sensors.compass'], { on: 'android-damaged' });
    await app.answer('unavailable');
    expect(app.record('sensors.compass')).toMatchObject({
      outcome: 'unavailable',
      source: 'user',
      reason: expect.stringContaining('doesn’t report it'),
    });
    expect(noticesOf(app.scan())).toEqual([]);

    app.runner.goBack();
    await app.answer('fail');
    expect(app.record('sensors.compass')).toMatchObject({ outcome: 'fail', reason: null });
    expect(app.flaws('sensors.compass')).toEqual(['not_reported']);
  });

  test.each(['camera.rear', 'camera.lenses', 'battery.charging', 'sensors.gyroscope'])(
    'is refused for %s on a damaged phone',
    async (checkId) => {
      const app = await runChecks([checkId], { on: 'android-damaged' });
      await app.answer('unavailable');
      expect(app.record(checkId).outcome).toBeNull();
    },
  );

  test('takes one part out, and back in, but never one that is known to be there', async () => {
    const app = await runChecks(['battery.charging']);
    const presences = () => Object.values(app.record().parts).map(({ presence }) => presence);
    app.runner.disownPart('battery.charging', 'cable', true);
    app.runner.disownPart('battery.charging', 'pad', true);
    expect(presences()).toEqual(['fitted', 'disowned']);
    app.runner.disownPart('battery.charging', 'pad', false);
    expect(presences()).toEqual(['fitted', 'unsure']);
  });
});

describe('a flaw', () => {
  const OVERHEATING = { read: { thermal: { level: 'severe' } } };

  test('of a battery that is too hot is a failure, however the scan is stopped', async () => {
    const app = await runChecks(['battery.charge', 'battery.temperature', 'battery.memory'], {
      on: 'android-damaged',
    });
    await app.answer('pass');
    const killed = await relaunch(app, { resume: false });
    await killed.runner.savePartial(killed.currentScan.unfinished.getState());

    app.runner.goBack();
    await app.runner.savePartial();
    for (const each of [app, killed]) {
      expect(each.scan()).toMatchObject({ status: 'partial', score: 50 });
      expect(each.record('battery.temperature')).toMatchObject({
        outcome: 'fail',
        source: 'phone',
        measured: { tempC: 47.5 },
      });
    }
  });

  test('of a silent gyroscope outlasts Try again and Skip', async () => {
    const app = await runChecks(['sensors.gyroscope']);
    await pass(5000);
    app.runner.tryAgain(['sensors.gyroscope']);
    await app.answer('skipped');
    expect(app.record('sensors.gyroscope').skipReason).toBe('user');
    expect(app.flaws('sensors.gyroscope')).toEqual(['no_reading']);
  });

  test.each([
    ['sensors.accelerometer', { accelerometer: 'frozen' }],
    ['camera.rear', { camera: 'silent' }],
  ])('of %s outlasts Run again, a kill and Save partial', async (checkId, faults) => {
    const app = await runChecks([checkId], { live: true, world: { faults } });
    await pass(15_000);
    const seen = app.flaws();
    expect(seen).not.toEqual([]);

    await app.start();
    const resumed = await relaunch(app);
    await resumed.runner.savePartial();
    expect(resumed.flaws(checkId)).toEqual(seen);
  });

  test('outlasts every change of answer, and never moves the score', async () => {
    const app = await runChecks(['battery.charge', 'controls.thermal'], OVERHEATING);
    await app.answer('pass');
    for (const choice of ['skipped', 'fail', 'skipped']) {
      await app.answer(choice);
      expect(app.flaws('controls.thermal')).toEqual(['failure']);
      app.runner.goBack();
    }
    await app.runner.savePartial();
    expect(app.record('controls.thermal').measured).toEqual({ thermalLevel: 'severe' });
    expect(app.scan().score).toBe(100);
  });

  test('and its figure outlast a second reading that throws', async () => {
    const app = await runChecks(['battery.temperature'], {
      read: { battery: { temperatureC: 52 } },
    });
    app.phone.read.battery = () => Promise.reject(new Error('No battery service'));
    await app.start();
    expect(app.record()).toMatchObject({
      measured: { tempC: 52 },
      flaws: [{ kind: 'over_limit' }],
    });
    expect(app.choices()).toMatchObject({ pass: false, skipped: false, prefilled: null });
  });

  test.each(['severe', 'none'])(
    'leaves a Fail alone when a second run reads “%s”',
    async (level) => {
      const thermal = { level: 'severe' };
      const app = await runChecks(['controls.thermal'], { read: { thermal } });
      await app.answer('fail');
      thermal.level = level;
      app.runner.goBack();
      await app.start();
      await app.runner.savePartial();
      expect(app.record('controls.thermal')).toMatchObject({
        outcome: 'fail',
        source: 'phone',
        measured: { thermalLevel: 'severe' },
      });
    },
  );

  test('is cleared by a good reading', async () => {
    const app = await runChecks(['connectivity.bluetooth'], {
      live: true,
      adapt: ({ open }) => jest.spyOn(open, 'bluetooth').mockResolvedValueOnce('unsupported'),
    });
    expect(app.flaws()).toEqual(['no_reading']);
    await app.start();
    await pass(5000);
    await app.answer('pass');
    expect(app.record('connectivity.bluetooth')).toMatchObject({ outcome: 'pass', flaws: [] });
  });
});

test('every denied check keeps its notice until it has run again, and all run again', async () => {
  const plan = ['camera.rear', 'camera.front', 'camera.lenses', 'camera.torch', 'battery.charge'];
  const denied = ['camera.rear', 'camera.front', 'camera.torch'];
  const app = await runChecks(plan, { world: { permissions: { camera: 'deny' } } });
  await app.answer('skipped');
  const notice = { interruption: 'permission_denied', checkIds: denied };
  expect(noticesOf(app.scan())).toEqual([{ ...notice, fresh: true }]);
  await app.answer('pass');

  const resumed = await relaunch(app);
  expect(noticesOf(resumed.scan())).toEqual([{ ...notice, fresh: false }]);
  resumed.runner.tryAgain(denied);
  for (const checkId of denied) {
    await pass();
    expect(resumed.record()).toMatchObject({ checkId, skipReason: 'permission_denied' });
    await resumed.emit('camera', 'ready');
    await resumed.answer('pass');
  }
  expect(noticesOf(resumed.scan())).toEqual([]);
  expect(resumed.checkId()).toBeNull();
});

test('a saved scan is never changed', async () => {
  const app = await runChecks(['battery.charge', 'battery.memory']);
  await app.runner.savePartial();
  const saved = app.scan();
  app.runner.goBack();
  app.runner.goTo('battery.usb');
  app.runner.tryAgain(['battery.charge']);
  app.runner.setNote('battery.charge', 'Late');
  app.runner.answer('battery.charge', 'fail');
  expect(app.scan()).toBe(saved);
});
