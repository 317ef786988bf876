import { detect } from '@/lib/availability/detect';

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
