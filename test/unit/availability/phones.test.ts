import { detect } from '@/lib/availability/detect';
import { isDisowned } from '@/lib/model/record';
import { pass, runChecks } from '@/test/fakes/running-app';

import { factsOf, idsOfKind, unavailableIds } from './support';

const IOS_UNAVAILABLE = {
  'battery.temperature': 'not_exposed',
  'battery.voltage': 'not_exposed',
  'sensors.light': 'not_exposed',
  'controls.sdcard': 'not_fitted',
};

const UNAVAILABLE = {
  'android-midrange': { 'sensors.barometer': 'not_fitted', 'controls.face': 'not_exposed' },
  'android-complete': {},
  'android-budget': {
    'camera.lenses': 'not_exposed',
    'connectivity.nfc': 'not_fitted',
    'sensors.gyroscope': 'not_fitted',
    'sensors.compass': 'not_fitted',
    'sensors.barometer': 'not_fitted',
    'controls.face': 'not_exposed',
    'controls.thermal': 'system_too_old',
  },
  'android-reset': { 'controls.sdcard': 'no_card' },
  'android-damaged': {},
  'iphone-pro': { ...IOS_UNAVAILABLE, 'controls.fingerprint': 'not_fitted' },
  'iphone-se': { ...IOS_UNAVAILABLE, 'camera.lenses': 'not_fitted', 'controls.face': 'not_fitted' },
};

test.each(Object.entries(UNAVAILABLE))('%s lacks only what it should', (name, expected) => {
  const verdicts = detect(factsOf(name));
  const kinds = unavailableIds(verdicts).map((id) => [id, verdicts[id].kind]);
  expect(Object.fromEntries(kinds)).toEqual(expected);
});

test.each(['android-midrange', 'android-complete', 'android-budget', 'iphone-pro', 'iphone-se'])(
  '%s is healthy, so nothing is suspected or needs set-up',
  (name) => {
    const verdicts = Object.values(detect(factsOf(name)));
    const kinds = verdicts
      .flatMap((one) => [one, ...Object.values(one.parts)])
      .map(({ kind }) => kind);
    expect(kinds).not.toContain('not_reported');
    expect(kinds).not.toContain('needs_setup');
  },
);

test('a reset phone gets a set-up step and a settings page for all that is off', () => {
  const verdicts = detect(factsOf('android-reset'));
  const steps = idsOfKind(verdicts, 'needs_setup').map((id) => [
    id,
    verdicts[id].setup.destination,
  ]);

  expect(Object.fromEntries(steps)).toEqual({
    'audio.bluetooth': 'bluetooth',
    'connectivity.wifi': 'wifi',
    'connectivity.mobile': 'mobile',
    'connectivity.bluetooth': 'bluetooth',
    'connectivity.gps': 'location',
    'connectivity.nfc': 'nfc',
    'controls.fingerprint': 'security',
    'controls.face': 'security',
  });
  expect(idsOfKind(verdicts, 'not_reported')).toEqual([]);
});

test('a damaged phone has each missing part named as not reported', () => {
  expect(idsOfKind(detect(factsOf('android-damaged')), 'not_reported')).toEqual([
    'camera.rear',
    'camera.lenses',
    'camera.autofocus',
    'camera.flash',
    'camera.torch',
    'sensors.compass',
  ]);
});

describe('in a scan', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());

  const run = (id, on, trouble) =>
    runChecks([id], { on, world: { troubles: { [trouble]: true } } });

  test.each([
    ['mainCameraGone', 'android-complete', 'camera.rear'],
    ['mainCameraGone', 'android-budget', 'camera.rear'],
    ['mainCameraGone', 'iphone-pro', 'camera.rear'],
    ['batteryGone', 'android-complete', 'battery.charge'],
    ['bluetoothDead', 'android-complete', 'connectivity.bluetooth'],
    ['faceIdDead', 'iphone-pro', 'controls.face'],
  ])('%s on %s is a flaw that waits at %s and offers Fail', async (trouble, on, id) => {
    const app = await run(id, on, trouble);
    await pass(30_000);
    expect([app.step().name, ...app.flaws()]).toEqual(['missing', 'not_reported']);
    expect(app.choices()).toMatchObject({
      pass: false,
      fail: true,
      unavailable: false,
      prefilled: null,
    });
  });

  test.each([
    ['biometricsOff', 'android-complete', 'controls.fingerprint', /off for apps/],
    ['flashTooHot', 'iphone-pro', 'camera.flash', /too hot/],
  ])('%s on %s is named at %s, and is no flaw', async (trouble, on, id, title) => {
    const app = await run(id, on, trouble);
    expect(app.step().setup.title).toMatch(title);
    expect(app.flaws()).toEqual([]);
    await app.set({ troubles: {} }, 2000);
    expect(app.step().name).not.toBe('setup');
  });

  test.each([
    ['camera.lenses', 'android-complete', 'lensesHidden'],
    ['controls.face', 'android-reset', null],
    ['sensors.compass', 'android-damaged', null],
  ])('%s on %s takes the user’s word, and keeps the phone’s', async (id, on, trouble) => {
    const app = await run(id, on, trouble);
    await app.answer('unavailable');
    expect(isDisowned(app.record(id))).toBe(true);
    expect(app.record(id).reason).toBe(app.detection.getState().availability[id].reason);
  });
});
