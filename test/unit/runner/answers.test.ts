import { findWarnings } from '@/lib/report/warnings';
import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('a manual check can always be passed, and an automatic one only on evidence', async () => {
  const app = await runChecks(['display.colours', 'sensors.barometer']);
  await app.answer('pass');
  expect(app.result('display.colours')).toMatchObject({ outcome: 'pass', source: 'user' });

  await app.answer('pass');
  expect(app.result('sensors.barometer')).toBeUndefined();

  await app.emit('barometer', { hPa: 1002 });
  await app.answer('pass');
  expect(app.result('sensors.barometer')).toMatchObject({ outcome: 'pass', source: 'phone' });
  expect(app.result('sensors.barometer').measured).toStrictEqual({ pressureHpa: 1002 });
});

test('a failure against a pre-filled pass is the user’s word', async () => {
  const app = await runChecks(['battery.charge']);
  await app.answer('fail');
  expect(app.result('battery.charge')).toMatchObject({ outcome: 'fail', source: 'user' });
});

test('a double press records one outcome and never answers the next check', async () => {
  const app = await runChecks(['display.colours', 'display.uniformity']);
  await app.answer('pass');
  await pass(250);
  app.runner.answer('pass');
  expect(app.checkId()).toBe('display.uniformity');
  expect(app.result('display.uniformity')).toBeUndefined();
});

test('one tap too many on the last colour does not answer the check', async () => {
  const app = await runChecks(['display.colours']);
  await app.start();
  for (let colour = 0; colour < 5; colour++) {
    await pass(1000);
    app.scene().cover.onNext();
  }
  await pass(200);
  app.runner.answer('fail');
  expect(app.result('display.colours')).toBeUndefined();
  expect(app.measured()).toEqual({ screensViewed: 5 });
});

test('a check gone back to waits, and a silent part can then be failed but not passed', async () => {
  const app = await runChecks(['sensors.gyroscope', 'controls.thermal']);
  await pass(5000);
  app.runner.goBack();
  await pass(20_000);
  expect(app.step()).toEqual({ name: 'review' });
  expect(app.held()).toEqual([]);
  expect(app.choices()).toMatchObject({ pass: false, fail: true, skipped: true });

  await app.answer('skipped');
  expect(app.result('sensors.gyroscope').skipReason).toBe('timeout');

  app.runner.goBack();
  await app.answer('fail');
  expect(app.result('sensors.gyroscope')).toMatchObject({ outcome: 'fail', skipReason: null });
  expect(app.checkId()).toBe('controls.thermal');
});

test('a note stays with its check through a timeout, a retry and a change of answer', async () => {
  const app = await runChecks(['sensors.gyroscope', 'controls.thermal']);
  await pass(5000);
  app.runner.setNote('sensors.gyroscope', 'Dropped last week');
  expect(app.result('sensors.gyroscope').note).toBe('Dropped last week');

  app.runner.tryAgain(['sensors.gyroscope']);
  await app.answer('fail');
  await app.answer('pass');
  expect(app.scan().results.map(({ note }) => note)).toEqual(['Dropped last week', null]);

  app.runner.setNote('sensors.gyroscope', null);
  expect(app.result('sensors.gyroscope').note).toBeNull();
});

describe('a check with parts', () => {
  test('passes only the parts that were tried', async () => {
    const app = await runChecks(['controls.buttons']);
    expect(app.choices().pass).toBe(false);
    await app.emit('buttons', 'volumeUp');
    await app.answer('pass');
    expect(app.result('controls.buttons').measured).toEqual({
      volumeUp: 'pass',
      volumeDown: 'not_tried',
      power: 'not_tried',
    });
  });

  test('blames only the parts that the user names', async () => {
    const app = await runChecks(['controls.buttons']);
    await app.emit('buttons', 'volumeUp');
    await app.answer('fail', ['volumeDown']);
    expect(app.result('controls.buttons').measured).toEqual({
      volumeUp: 'pass',
      volumeDown: 'fail',
      power: 'not_tried',
    });
  });

  test('judges no part when it is skipped, and marks one that the phone lacks', async () => {
    const app = await runChecks(['camera.lenses'], { on: 'android-midrange' });
    await app.act('Try ultra-wide');
    await app.set({ away: null });
    await app.answer('skipped');
    expect(app.result('camera.lenses').measured).toEqual({
      ultraWide: 'tried',
      telephoto: 'unavailable',
    });
  });
});

test('running a failed check again into a timeout keeps the failure', async () => {
  const app = await runChecks(['sensors.gyroscope']);
  await app.answer('fail');
  app.runner.goBack();
  await app.start();
  await pass(5000);
  expect(app.result('sensors.gyroscope').outcome).toBe('fail');
  expect(app.step()).toEqual({ name: 'review', rerun: 'timeout' });
});

test('a double press on the start button does not skip the first colour', async () => {
  const app = await runChecks(['display.colours']);
  await app.start();
  await pass(200);
  expect(app.scene().cover).toMatchObject({ index: 0, onNext: undefined });
});

describe('a failure that the phone measured', () => {
  const OVERHEATING = { read: { thermal: { level: 'severe' } } };
  const badReadings = (app) =>
    findWarnings(app.scan()).find(({ id }) => id === 'bad-reading')?.names;

  test('is named when skipped, until it is answered', async () => {
    const app = await runChecks(['controls.thermal'], OVERHEATING);
    await app.answer('skipped');
    expect(badReadings(app)).toEqual(['Thermal state']);
    app.runner.goBack();
    await app.answer('fail');
    expect(badReadings(app)).toBeUndefined();
  });

  test('is named when it is changed to a skip', async () => {
    const app = await runChecks(['controls.thermal'], OVERHEATING);
    await app.answer('fail');
    app.runner.goBack();
    await app.answer('skipped');
    expect(badReadings(app)).toEqual(['Thermal state']);
  });

  test('is not dropped by stopping the scan', async () => {
    const warm = await runChecks(['controls.thermal'], OVERHEATING);
    await warm.runner.savePartial(warm.scan());
    expect(badReadings(warm)).toEqual(['Thermal state']);

    const hot = await runChecks(['battery.temperature', 'battery.memory'], {
      on: 'android-damaged',
    });
    await hot.runner.savePartial(hot.scan());
    expect(hot.scan()).toMatchObject({ status: 'partial', score: 0 });
  });
});
