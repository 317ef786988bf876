import { runChecks } from '@/test/fakes/running-app';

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
  expect(app.measured()).toEqual(measured);
});

test.each([
  ['battery.voltage', { battery: { rawVoltage: 900 } }, null],
  ['battery.voltage', { battery: { rawVoltage: 42 } }, null],
  ['battery.temperature', { battery: { temperatureC: 45 } }, 'pass'],
  ['battery.temperature', { battery: { temperatureC: -0.1 } }, 'pass'],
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
  ['controls.sdcard', { volumes: [{ removable: true, state: 'mounted_ro' }] }, 'pass'],
  ['controls.sdcard', { volumes: [{ removable: true, state: 'unmountable' }] }, 'fail'],
  ['controls.sdcard', { volumes: [{ removable: false, state: 'mounted' }] }, null],
])('%s reading %j pre-fills %s', async (checkId, read, prefilled) => {
  const app = await runChecks([checkId], { read });
  expect(app.choices()).toMatchObject({ prefilled, pass: prefilled === 'pass' });
});

test('a hot battery can only be failed or read again, also when gone back to', async () => {
  const battery = { temperatureC: 47.5 };
  const app = await withBattery('battery.temperature', battery);
  expect(app.choices()).toEqual({ pass: false, fail: true, skipped: false, prefilled: 'fail' });
  expect(app.step().finding.again).toBe('Read again');

  await app.answer('fail');
  app.runner.goBack();
  expect(app.choices()).toMatchObject({ pass: false, skipped: false });

  battery.temperatureC = 39;
  await app.start();
  expect(app.choices().prefilled).toBe('pass');
});

describe('charging', () => {
  test('a cable is detected while the charge is held at 80%', async () => {
    const app = await withBattery('battery.charging', { level: 0.8, state: 'held', plug: 'cable' });
    await app.answer('pass');
    expect(app.result('battery.charging').measured).toEqual({ cable: 'pass', pad: 'not_tried' });
  });

  test('a pad passes neither the cable nor the USB connection', async () => {
    const app = await runChecks(['battery.charging', 'battery.usb'], { world: { charger: 'pad' } });
    await app.answer('pass');
    expect(app.result('battery.charging').measured).toEqual({ cable: 'not_tried', pad: 'pass' });
    expect(app.choices().pass).toBe(false);
    await app.set({ charger: 'cable' }, 500);
    expect(app.choices()).toMatchObject({ pass: true, prefilled: null });
  });

  test('on an iPhone the user names each connection, once', async () => {
    const app = await runChecks(['battery.charging'], {
      on: 'iphone-pro',
      world: { charger: 'cable' },
    });
    expect(app.choices().pass).toBe(false);
    await app.act('It’s a cable');
    await app.set({}, 500);
    expect(app.step().finding.actions).toBeUndefined();

    await app.set({ charger: 'none' }, 500);
    await app.set({ charger: 'pad' }, 500);
    await app.act('It’s a pad');
    await app.answer('pass');
    expect(app.result('battery.charging').measured).toEqual({ cable: 'pass', pad: 'pass' });
  });
});
