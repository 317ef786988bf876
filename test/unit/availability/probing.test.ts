import { PROBE_LIMIT_MS } from '@/constants/limits';
import { INTERNAL_STORAGE } from '@/dev/phones/android-parts';
import { STRAGGLER_WAIT_MS } from '@/lib/availability/create-detection';
import { pass, runChecks } from '@/test/fakes/running-app';

import { android, COMPLETE, idsOfKind, idsWhere, launch, unavailableIds } from './support';

const OFF = { present: true, on: false };
const CAMERA_IDS = idsWhere(android(), (_, id) => id.startsWith('camera.'));

const hang = () => new Promise(() => {});
const after = (ms, value) => () => new Promise((resolve) => setTimeout(resolve, ms, value));
const unsupported = (...facts) =>
  Object.fromEntries(facts.map((fact) => [fact, async () => 'unsupported']));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('probes run side by side, and leave no timer behind', async () => {
  const slow = Object.entries(COMPLETE).map(([fact, value]) => [fact, after(200, value)]);
  const { verdicts } = launch('android-complete', Object.fromEntries(slow));

  await pass(199);
  expect(verdicts()).toBeNull();
  await pass(1);
  expect(verdicts()).toEqual(android());
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['never answers', hang],
  ['rejects', () => Promise.reject(new Error('The camera service died'))],
  [
    'throws at once',
    () => {
      throw new Error('No camera service');
    },
  ],
  ['answers nonsense', async () => ({ list: 7 })],
])('a camera probe that %s spoils the six camera checks and no other', async (_, cameras) => {
  const { verdicts } = launch('android-complete', { cameras });
  await pass(PROBE_LIMIT_MS);

  const spoilt = CAMERA_IDS.map((id) => [id, expect.objectContaining({ kind: 'could_not_tell' })]);
  expect(spoilt).toHaveLength(6);
  expect(verdicts()).toEqual({ ...android(), ...Object.fromEntries(spoilt) });
});

test('coming back to the app probes again, and leaving it does not', async () => {
  const { values, verdicts, setForeground } = launch('android-reset');
  await pass();
  values.nfc = COMPLETE.nfc;

  setForeground(false);
  await pass();
  expect(verdicts()['connectivity.nfc'].kind).toBe('needs_setup');

  setForeground(true);
  await pass();
  expect(verdicts()['connectivity.nfc'].kind).toBe('ready');
});

test('an answer from before a visit to settings never overwrites one from after it', async () => {
  const { probes, leaveAndReturn, verdicts } = launch('android-complete', { nfc: after(900, OFF) });
  probes.nfc = after(100, COMPLETE.nfc);
  leaveAndReturn();

  for (const ms of [100, 800]) {
    await pass(ms);
    expect(verdicts()['connectivity.nfc'].kind).toBe('ready');
  }
});

describe('beside a probe that hangs', () => {
  test('the other facts are judged after a moment, and a slow one as soon as it comes', async () => {
    const { verdicts } = launch('android-damaged', { wifi: hang, nfc: after(900, OFF) });
    await pass(STRAGGLER_WAIT_MS);
    expect(verdicts()['camera.rear'].kind).toBe('not_reported');
    expect(verdicts()['connectivity.nfc'].kind).toBe('could_not_tell');

    await pass(900 - STRAGGLER_WAIT_MS);
    expect(verdicts()['connectivity.nfc'].kind).toBe('needs_setup');
  });

  test('polling neither calls it again nor, once its time is up, waits for it', async () => {
    const cameras = jest.fn(hang);
    const { refresh, values } = launch('android-complete', { cameras });
    void refresh();
    await pass(PROBE_LIMIT_MS);

    values.nfc = OFF;
    expect((await refresh())['connectivity.nfc'].kind).toBe('needs_setup');
    expect(cameras).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['it has answered at last', ({ refresh }) => pass(60_000).then(refresh)],
    ['the app comes back', ({ leaveAndReturn }) => leaveAndReturn()],
    ['a scan starts', ({ detection }) => detection.getState().freshen()],
  ])('it is asked again once %s', async (_, happen) => {
    const app = launch('android-complete', { cameras: after(60_000, 'too late') });
    await pass(PROBE_LIMIT_MS);
    app.probes.cameras = async () => COMPLETE.cameras;

    await happen(app);
    await pass();
    expect(app.verdicts()).toEqual(android());
  });

  test('a scan that starts keeps what the probe last said', async () => {
    const { detection, probes } = launch('android-damaged');
    await pass();
    probes.cameras = hang;

    const fresh = detection.getState().freshen();
    await pass(STRAGGLER_WAIT_MS);
    expect((await fresh)['camera.rear'].kind).toBe('not_reported');
  });
});

test.each([
  ['at once', {}, 0],
  ['after a moment, while a probe hangs', { cameras: hang }, STRAGGLER_WAIT_MS],
])('a full scan takes in a card that was just put in, and starts %s', async (_, probes, ms) => {
  const app = await runChecks(null, {
    on: 'android-reset',
    adapt: (phone) => Object.assign(phone.probes.each, probes),
  });
  await pass(ms);
  expect(app.detection.getState().availability['controls.sdcard'].kind).toBe('no_card');

  await app.set({ card: true });
  void app.runner.start();
  await pass(ms);
  expect(app.scan().plan).toContain('controls.sdcard');
  expect(app.record('controls.sdcard')).toMatchObject({ outcome: null, reason: null });
});

test('a scan can start after a moment even if no probe has ever answered', async () => {
  const allHung = Object.fromEntries(Object.keys(COMPLETE).map((fact) => [fact, hang]));
  const fresh = launch('android-complete', allHung).detection.getState().freshen();
  await pass(STRAGGLER_WAIT_MS);
  expect((await fresh)['camera.rear'].kind).toBe('could_not_tell');
});

test('a round that changes nothing tells no one, and one change renews only its verdict', async () => {
  const { detection, refresh, values } = launch('android-complete');
  const first = await refresh();
  const listener = jest.fn();
  detection.subscribe(listener);

  values.battery = { ...COMPLETE.battery, voltage: 3999 };
  expect(await refresh()).toBe(first);
  expect(listener).not.toHaveBeenCalled();

  values.nfc = OFF;
  const renewed = idsWhere(await refresh(), (verdict, id) => verdict !== first[id]);
  expect(renewed).toEqual(['connectivity.nfc']);
});

describe('a missing native module', () => {
  const LOST_ON_BOTH = [
    ...['audio.speaker', 'audio.earpiece', 'audio.playback', 'audio.wired', 'audio.bluetooth'],
    ...CAMERA_IDS,
    ...['battery.memory', 'connectivity.wifi', 'connectivity.mobile', 'sensors.proximity'],
    ...['controls.buttons', 'controls.thermal'],
  ];

  test('the local one costs an Android phone only what no library can do', async () => {
    const { build, features, nfc, bluetoothModule, ...local } = COMPLETE;
    const { detection, refresh } = launch('android-complete', unsupported(...Object.keys(local)));
    const verdicts = await refresh();

    expect(idsOfKind(verdicts, 'not_in_build').sort()).toEqual(
      [
        ...LOST_ON_BOTH,
        ...['battery.temperature', 'battery.voltage', 'battery.charging', 'connectivity.gps'],
        ...['controls.vibration', 'controls.sdcard'],
      ].sort(),
    );
    expect(unavailableIds(verdicts)).toEqual(idsOfKind(verdicts, 'not_in_build'));
    expect(idsOfKind(verdicts, 'not_reported')).toEqual([]);
    expect(detection.getState().localModuleMissing).toBe(true);
  });

  test('the local one costs an iPhone less', async () => {
    const verdicts = await launch(
      'iphone-pro',
      unsupported('localModule', 'cameras', 'access', 'biometry'),
    ).refresh();
    expect(idsOfKind(verdicts, 'not_in_build')).toEqual(LOST_ON_BOTH);
    expect(verdicts['controls.face'].kind).toBe('could_not_tell');
  });

  test.each([
    ['nfc', 'connectivity.nfc', 'This build of the app can’t read NFC.'],
    [
      'bluetoothModule',
      'connectivity.bluetooth',
      'This build of the app can’t look for Bluetooth devices.',
    ],
  ])('the one behind "%s" costs only %s', async (fact, id, reason) => {
    const { detection, refresh } = launch('android-complete', unsupported(fact));
    expect(await refresh()).toEqual({
      ...android(),
      [id]: { kind: 'not_in_build', reason, parts: {} },
    });
    expect(detection.getState().localModuleMissing).toBe(false);
  });
});

describe('the selection', () => {
  test('holds available checks once each, in the order of a scan', async () => {
    const { selection, refresh } = launch('android-midrange');
    const { pick, drop } = selection.getState();
    await refresh();

    pick(['sensors.light', 'sensors.barometer', 'audio.speaker', 'camera.rear']);
    pick(['sensors.light', 'no.such.check']);
    drop(['camera.rear']);
    expect(selection.getState().picked).toEqual(['audio.speaker', 'sensors.light']);
  });

  test('drops a check that became unavailable, and keeps one that was only switched off', async () => {
    const { selection, refresh, values } = launch('android-complete');
    await refresh();
    selection.getState().pick(['connectivity.nfc', 'controls.sdcard']);

    Object.assign(values, { volumes: [INTERNAL_STORAGE], nfc: OFF });
    await refresh();
    expect(selection.getState().picked).toEqual(['connectivity.nfc']);
  });
});
