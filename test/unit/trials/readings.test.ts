import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const withBattery = (checkId, battery) => runChecks([checkId], { read: { battery } });

test.each([
  [4, { coarseVolts: 4 }],
  [4012, { voltageMv: 4012 }],
  [4_012_000, { voltageMv: 4012 }],
  [8600, { voltageMv: 8600 }],
])('a voltage reported as %d passes', async (rawVoltage, measured) => {
  const app = await withBattery('battery.voltage', { rawVoltage });
  expect(app.choices().prefilled).toBe('pass');
  expect(app.record().measured).toEqual(measured);
});

test.each([
  ['battery.voltage', { battery: { rawVoltage: 900 } }, null],
  ['battery.voltage', { battery: { rawVoltage: 42 } }, null],
  ['battery.temperature', { battery: { temperatureC: 45 } }, 'pass'],
  ['battery.temperature', { battery: { temperatureC: 0 } }, 'pass'],
  ['battery.temperature', { battery: { temperatureC: -0.1 } }, null],
  ['battery.temperature', { battery: { temperatureC: 45.1 } }, 'fail'],
  ['battery.temperature', { battery: { temperatureC: -273 } }, null],
  ['battery.charge', { battery: { level: 0.01 } }, 'pass'],
  ['battery.charge', { battery: { level: -1 } }, null],
  ['battery.charge', { battery: { state: 'unknown' } }, null],
  ['battery.storage', { storage: { freeBytes: 0 }, testFile: { result: 'full' } }, 'pass'],
  ['battery.storage', { testFile: { result: 'corrupt' } }, 'fail'],
  ['battery.memory', { memory: { availableBytes: 1 } }, 'pass'],
  ['battery.memory', { memory: { totalBytes: 0 } }, null],
  ['controls.thermal', { thermal: { level: 'moderate' } }, 'pass'],
  ['controls.thermal', { thermal: { level: 'fair' } }, 'pass'],
  ['controls.thermal', { thermal: { level: 'severe' } }, 'fail'],
  ['controls.thermal', { thermal: { level: 'serious' } }, 'fail'],
  ['controls.sdcard', { volumes: [{ removable: true, state: 'mounted' }] }, 'pass'],
  ['controls.sdcard', { volumes: [{ removable: true, state: 'unmountable' }] }, 'fail'],
  ['controls.sdcard', { volumes: [{ removable: false, state: 'mounted' }] }, null],
])('%s reading %j pre-fills %s', async (checkId, read, prefilled) => {
  const app = await runChecks([checkId], { read });
  expect(app.choices()).toMatchObject({ prefilled, pass: prefilled === 'pass' });
});

test('a hot battery can only be failed or read again, also when gone back to', async () => {
  const battery = { temperatureC: 47.5 };
  const app = await withBattery('battery.temperature', battery);
  expect(app.choices()).toMatchObject({
    pass: false,
    fail: true,
    skipped: false,
    prefilled: 'fail',
  });
  expect(app.step().finding.again).toBe('Read again');

  await app.answer('fail');
  app.runner.goBack();
  expect(app.choices()).toMatchObject({ pass: false, skipped: false });

  battery.temperatureC = 39;
  await app.start();
  expect(app.choices().prefilled).toBe('pass');
});

test.each([
  ['battery.temperature', 'wetBattery', 'Read −18.0\u00A0°C, below freezing.'],
  ['battery.charge', 'deadBattery', 'The phone reported its battery as dead.'],
  ['controls.sdcard', 'readOnlyCard', 'The card was read-only.'],
])('%s with %s is a flaw, until it is read again and good', async (checkId, trouble, seen) => {
  const app = await runChecks([checkId], { world: { troubles: { [trouble]: true } } });
  await pass(1000);
  expect(app.record().flaws).toMatchObject([{ kind: 'bad_reading', seen }]);
  expect(app.choices()).toMatchObject({ pass: false, skipped: true, prefilled: null });
  expect(app.scene().flawed).toBe(true);

  await app.set({ troubles: {} }, 5000);
  expect(app.flaws()).toEqual(['bad_reading']);
  await app.start();
  expect(app.flaws()).toEqual([]);
  expect(app.choices().prefilled).toBe('pass');
});

test.each([
  ['over_voltage', /over voltage/],
  ['failed', /failed/],
])('a battery reported as %s is a flaw that says so', async (ailment, seen) => {
  const app = await withBattery('battery.charge', { ailment });
  expect(app.record().flaws[0].seen).toMatch(seen);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
});

test.each([
  [412, 412],
  [0, undefined],
  [undefined, undefined],
])('a cycle count of %s is kept as %s', async (cycles, kept) => {
  const app = await withBattery('battery.charge', { cycles });
  expect(app.record().measured.chargeCycles).toBe(kept);
});

test('a USB drive that works does not hide a read-only card', async () => {
  const volumes = ['mounted', 'mounted_ro'].map((state) => ({ removable: true, state }));
  const app = await runChecks(['controls.sdcard'], { read: { volumes } });
  expect(app.record().measured).toEqual({ cardState: 'read_only' });
});

test('a card that is taken out loses its Pass, and is not blamed', async () => {
  const app = await runChecks(['controls.sdcard']);
  await app.set({ card: false }, 1000);
  expect(app.choices().pass).toBe(false);
  expect(app.record()).toMatchObject({ flaws: [], hindrance: 'No card was ready.' });
  expect(app.record().measured).toEqual({});
});

test('a battery that overheats while its check is open stops looking good', async () => {
  const battery = { temperatureC: 44.8 };
  const app = await withBattery('battery.temperature', battery);
  battery.temperatureC = 45.4;
  await pass(1000);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: 'fail' });
});

test.each([
  [[31, 31.2, 88, 31.1, -18, 31.3], [], 31.2],
  [[88, 31, 31.1], [], 31.1],
  [[-18, 31, -18.2, -17.9, 31, 31], ['bad_reading'], -17.9],
])('one wild reading among %j decides nothing', async ([first, ...rest], flaws, tempC) => {
  const battery = { temperatureC: first };
  const app = await withBattery('battery.temperature', battery);
  for (battery.temperatureC of rest) await pass(500);
  expect(app.flaws()).toEqual(flaws);
  await app.answer('skipped');
  expect(app.record('battery.temperature').measured).toEqual({ tempC });
});

test('the test file is written once, however long its check stays open', async () => {
  const testFile = jest.fn(async () => ({ result: 'intact' }));
  await runChecks(['battery.storage'], { adapt: (phone) => (phone.read.testFile = testFile) });
  await pass(10_000);
  expect(testFile).toHaveBeenCalledTimes(1);
});

test.each([
  'battery.charge',
  'battery.temperature',
  'battery.voltage',
  'battery.storage',
  'battery.memory',
  'controls.sdcard',
  'controls.thermal',
])('%s shows the same gauge when gone back to', async (checkId) => {
  const app = await runChecks([checkId]);
  const measuring = app.scene();
  await app.answer('pass');
  app.runner.goBack();
  expect(measuring.share).toBeGreaterThan(0);
  expect(app.scene()).toEqual(measuring);
});
