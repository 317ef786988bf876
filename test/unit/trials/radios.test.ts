import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const FIX = { type: 'fix', accuracyM: 8, ageMs: 0, source: 'satellites' };

test.each([
  [{}, true],
  [{ source: 'network' }, false],
  [{ source: 'mock' }, false],
  [{ ageMs: 30_000 }, false],
  [{ source: 'hidden', hasSpeed: true }, true],
  [{ source: 'hidden', hasSpeed: false }, false],
  [{ source: 'hidden' }, false],
  [{ source: 'hidden', hasSpeed: true, accuracyM: 65 }, false],
  [{ source: 'hidden', hasSpeed: true, accuracyM: -1 }, false],
])('a fix with %j gives grounds: %s', async (change, passes) => {
  const app = await runChecks(['connectivity.gps']);
  await pass(4000);
  await app.emit('location', { ...FIX, ...change });
  expect(app.choices().pass).toBe(passes);
  await pass(1000);
  expect(app.held()).toEqual(passes ? [] : ['location']);
  expect(app.flaws()).toEqual([]);
});

test('the time to a fix is true when the fix sets the clock back', async () => {
  const app = await runChecks(['connectivity.gps']);
  await pass(4000);
  jest.setSystemTime(Date.now() - 5000);
  await app.emit('location', FIX);
  await app.answer('pass');
  app.runner.goBack();
  expect(app.record().measured.timeToFixS).toBe(4);
  expect(app.scene()).toMatchObject({
    contact: 'idle',
    readouts: [{ figure: '8' }, { figure: '4.0' }],
  });
});

test('GPS keeps only accuracy and time, and waits for the user once it has a fix', async () => {
  const app = await runChecks(['connectivity.gps']);
  await pass(59_500);
  await app.emit('location', FIX);
  await pass(120_000);
  await app.answer('pass');
  expect(app.record('connectivity.gps').measured).toEqual({
    accuracyM: 8,
    timeToFixS: 59.5,
    fixSource: 'satellites',
  });
});

test('GPS with no fix in 60 s is skipped, not failed', async () => {
  const app = await runChecks(['connectivity.gps']);
  await pass(60_000);
  expect(app.record('connectivity.gps')).toMatchObject({
    outcome: 'skipped',
    skipReason: 'timeout',
    flaws: [],
    hindrance: 'No satellite fix came.',
  });
});

test('an approximate location is not blamed on the receiver', async () => {
  const app = await runChecks(['connectivity.gps']);
  await app.emit('location', { type: 'approximate' });
  await pass(120_000);
  expect(app.step().finding.title).toBe('Only a rough location is allowed');
  expect(app.flaws()).toEqual([]);

  await app.set({ away: 'appSettings' }, 1000);
  await app.set({ away: null });
  await app.emit('location', FIX);
  expect(app.choices().prefilled).toBe('pass');
});

test('Bluetooth keeps a count alone, and finding none suggests nothing', async () => {
  const app = await runChecks(['connectivity.bluetooth']);
  await pass(120_000);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
  expect(app.record()).toMatchObject({ flaws: [], hindrance: 'No device was found nearby.' });
  await app.emit('bluetooth', ...['a', 'b', 'a'].map((key) => ({ type: 'device', key })));
  await app.answer('pass');
  expect(app.record('connectivity.bluetooth').measured).toEqual({ devicesFound: 2 });
});

test('Bluetooth in a crowd is drawn a few times, and then released', async () => {
  const app = await runChecks(['connectivity.bluetooth']);
  const onDraw = jest.fn();
  app.runner.scene.subscribe(onDraw);
  for (let sent = 0; sent < 200 && app.held().length > 0; sent++) {
    await app.emit('bluetooth', { type: 'device', key: `${sent % 60}` });
    await pass(10);
  }
  expect(app.held()).toEqual([]);
  expect(onDraw.mock.calls.length).toBeLessThanOrEqual(4);
  expect(app.record().measured).toEqual({ devicesFound: 60 });
  expect(app.choices().prefilled).toBe('pass');
});

test('being on Wi-Fi neither passes nor fails the mobile network', async () => {
  const app = await runChecks(['connectivity.mobile'], {
    read: { network: { wifi: true, mobile: false } },
  });
  await pass(120_000);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
});

test.each([
  ['tag', 'pass'],
  ['closed', null],
])('NFC ending with “%s” pre-fills %s', async (event, prefilled) => {
  const app = await runChecks(['connectivity.nfc']);
  await app.emit('nfc', event);
  expect(app.choices()).toMatchObject({ prefilled, pass: prefilled !== null });
  expect(app.record()).toMatchObject({
    flaws: [],
    hindrance: prefilled ? null : 'No card was found.',
  });
});

test.each([false, true])(
  'emergency calls only is named, and is neither grounds nor a flaw (mobile: %s)',
  async (mobile) => {
    const app = await runChecks(['connectivity.mobile'], {
      read: { network: { mobile, emergencyOnly: true } },
    });
    await pass(10_000);
    expect(app.step().finding).toMatchObject({
      title: 'Emergency calls only',
      detail: expect.stringMatching(/barred.*SIM.*signal/),
    });
    expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
    expect(app.record()).toMatchObject({
      flaws: [],
      hindrance: expect.stringMatching(/emergency calls only/),
    });
  },
);

test('single stray readings are no drop-outs', async () => {
  const network = { mobile: true };
  const app = await runChecks(['connectivity.mobile'], { read: { network } });
  for (let reading = 1; reading < 100; reading++) {
    network.mobile = reading % 10 !== 0;
    await pass(300);
  }
  expect(app.choices().prefilled).toBe('pass');
  expect(app.record().measured).toEqual({});
});

describe.each([
  ['connectivity.wifi', 'android-complete', (wifi) => ({ wifi })],
  ['connectivity.wifi', 'iphone-pro', (wifi) => ({ wifi })],
  ['connectivity.mobile', 'android-complete', (sim) => ({ sim })],
  ['battery.usb', 'android-complete', (up) => ({ charger: up ? 'cable' : 'none' })],
])('%s on %s', (checkId, on, worldWith) => {
  const connect = () => runChecks([checkId], { on, world: worldWith(true) });
  /** Down for the first span, up for the second, and so on. */
  async function flap(app, ...spans) {
    for (const [index, ms] of spans.entries()) await app.set(worldWith(index % 2 === 1), ms);
  }

  test.each([1000, 5000])('follows a connection that ends after %d ms', async (ms) => {
    const app = await connect();
    await pass(ms);
    expect(app.choices().pass).toBe(ms > 1000);
    await flap(app, 2000);
    expect(app.choices().pass).toBe(false);
    expect(app.scene().contact).not.toBe('found');
    expect(app.record()).toMatchObject({ grounds: null, flaws: [], hindrance: expect.any(String) });

    await app.set(worldWith(true), 5000);
    expect(app.choices().pass).toBe(true);
  });

  test('that keeps dropping is a flaw, which only a clean run clears', async () => {
    const app = await connect();
    await pass(2000);
    await flap(app, 1700, 2300, 3100, 4100, 1200, 1900, 2500, 30_000);
    expect(app.record().flaws).toMatchObject([{ kind: 'drops_out', seen: 'Dropped out 4 times.' }]);
    expect(app.record().measured).toEqual({ dropOuts: 4 });
    expect(app.choices()).toMatchObject({ pass: false, prefilled: null });

    await app.start();
    await pass(2000);
    expect(app.flaws()).toEqual([]);
    expect(app.record().measured).toEqual({});
    expect(app.choices().pass).toBe(true);
  });

  test('is not passed while every other reading is off', async () => {
    const app = await connect();
    await flap(app, ...Array(40).fill(300));
    expect(app.choices().pass).toBe(false);
  });

  test('is not blamed for what the user does away from the app', async () => {
    const app = await connect();
    for (let visit = 0; visit < 10; visit++) {
      await pass(3000);
      await app.set({ away: 'home' }, 1000);
      await app.set({ ...worldWith(visit % 2 === 1), away: null });
    }
    await pass(3000);
    expect(app.choices().pass).toBe(true);
  });

  test('claims no connection when gone back to', async () => {
    const app = await connect();
    await pass(2000);
    await app.answer('pass');
    app.runner.goBack();
    expect(app.scene()).toMatchObject({ contact: 'idle', caption: 'It held when tested' });
  });
});
