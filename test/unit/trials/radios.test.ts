import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const FIX = { type: 'fix', accuracyM: 8, ageMs: 0, source: 'satellites' };

test.each([
  [{}, true],
  [{ source: 'network' }, false],
  [{ source: 'mock' }, false],
  [{ ageMs: 30_000 }, false],
  [{ source: 'hidden', accuracyM: 10 }, true],
  [{ source: 'hidden', accuracyM: 65 }, false],
  [{ source: 'hidden', accuracyM: -1 }, false],
])('a fix with %j gives grounds: %s', async (change, passes) => {
  const app = await runChecks(['connectivity.gps']);
  await pass(4000);
  await app.emit('location', { ...FIX, ...change });
  expect(app.choices().pass).toBe(passes);
});

test('GPS keeps only accuracy and time, and waits for the user once it has a fix', async () => {
  const app = await runChecks(['connectivity.gps']);
  await pass(59_500);
  await app.emit('location', FIX);
  await pass(120_000);
  await app.answer('pass');
  expect(app.result('connectivity.gps').measured).toEqual({
    accuracyM: 8,
    timeToFixS: 59.5,
    fixSource: 'satellites',
  });
});

test('GPS with no fix in 60 s is skipped, not failed', async () => {
  const app = await runChecks(['connectivity.gps']);
  await pass(60_000);
  expect(app.result('connectivity.gps')).toMatchObject({
    outcome: 'skipped',
    skipReason: 'timeout',
  });
});

test('an approximate location is not blamed on the receiver', async () => {
  const app = await runChecks(['connectivity.gps']);
  await app.emit('location', { type: 'approximate' });
  await pass(120_000);
  expect(app.step().finding.title).toBe('Only a rough location is allowed');
});

test('Bluetooth keeps a count alone, and finding none suggests nothing', async () => {
  const app = await runChecks(['connectivity.bluetooth']);
  await pass(120_000);
  expect(app.choices()).toMatchObject({ pass: false, prefilled: null });
  await app.emit('bluetooth', ...['a', 'b', 'a'].map((key) => ({ type: 'device', key })));
  await app.answer('pass');
  expect(app.result('connectivity.bluetooth').measured).toEqual({ devicesFound: 2 });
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
});
