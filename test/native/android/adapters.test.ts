import { Linking } from 'react-native';

import { CAMERAS } from '@/dev/phones/android-parts';
import { devicePhone } from '@/lib/phone/native/device-phone';

import { moveApp } from '../support/app-state';
import { device } from '../support/device';
import { expoModules, sendFix, sensors } from '../support/expo-modules';
import { localModule } from '../support/local-module';
import { NfcManager } from '../support/radio-modules';
import { ONE_SECOND, open, pass, runOnAdapters, spyOn } from '../support/sessions';

const { read, request, visit } = devicePhone;

test.each([
  ['on battery', 1, 0, 'unplugged', 'none'],
  ['on mains', 2, 1, 'charging', 'cable'],
  ['held at a charge limit', 4, 1, 'held', 'cable'],
  ['draining on a weak USB port', 1, 2, 'held', 'cable'],
  ['full on a pad', 3, 4, 'full', 'pad'],
  ['in a dock', 2, 8, 'charging', 'hidden'],
])('a battery %s', async (_when, code, plugged, state, plug) => {
  device.charge = { level: 0.8, state: code, plugged };
  expect(await read.battery()).toEqual({
    level: 0.8,
    state,
    plug,
    temperatureC: 31.2,
    rawVoltage: 4012,
  });
});

test.each([
  [0, 0],
  [450, 45],
  [null, null],
])('a battery temperature of %s tenths is %s degrees', async (tenths, temperatureC) => {
  device.facts.battery.temperatureTenthsC = tenths;
  expect(await read.battery()).toMatchObject({ temperatureC });
});

test.each([
  [{ health: 4, cycles: 812 }, 'dead', 812],
  [{ health: 5, cycles: 0 }, 'over_voltage', undefined],
  [{ health: 6, cycles: -1 }, 'failed', undefined],
  ...[null, 1, 2, 3, 7].map((health) => [{ health, cycles: null }, undefined, undefined]),
])('a broadcast of %o gives the ailment %s and %s cycles', async (wear, ailment, cycles) => {
  device.wear = wear;
  const reading = await read.battery();
  expect([reading.ailment, reading.cycles]).toEqual([ailment, cycles]);
});

describe('the mobile network', () => {
  const mast = (registered, emergency = false) => ({ cellular: true, registered, emergency });
  const BY_WIFI = { cellular: false, registered: true, emergency: false };
  const WIFI = { wifi: true, cellular: false, vpn: false, internet: true };
  const DATA = { ...WIFI, wifi: false, cellular: true };
  const CALLS = { ...DATA, internet: false };

  test.each([
    ['in service, with data off', 0, [mast(true)], [WIFI], true, false],
    ['in service beside Wi-Fi calling', 0, [BY_WIFI, mast(true, true)], [WIFI, CALLS], true, false],
    ['barred', 1, [mast(false, true)], [WIFI], false, true],
    ['on Wi-Fi calling alone', 0, [BY_WIFI, mast(false)], [WIFI, CALLS], false, false],
    ['out of range, with data not yet dropped', 1, [mast(false)], [DATA], false, false],
    ['in service, before Android 11', 0, [], [WIFI], true, false],
    ['with calls but no data, before Android 11', 0, [], [CALLS], true, false],
    ['with data alone, before Android 11', 1, [], [DATA], true, false],
    ['barred, before Android 11', 2, [], [WIFI], false, true],
    ['on Wi-Fi calling, before Android 11', 0, [], [WIFI, CALLS], false, false],
  ])('%s', async (_, state, registrations, networks, mobile, emergencyOnly) => {
    spyOn(localModule, 'serviceState').mockResolvedValue({ state, registrations });
    spyOn(localModule, 'networks').mockResolvedValue(networks);
    expect(await read.network()).toMatchObject({ mobile, emergencyOnly });
  });

  test('needs only one of two SIMs', async () => {
    spyOn(localModule, 'serviceState').mockResolvedValueOnce({
      state: 1,
      registrations: [mast(false, true)],
    });
    expect(await read.network()).toMatchObject({ mobile: true, emergencyOnly: false });
  });

  test.each([{ simStates: [1, 1] }, { airplaneMode: true }])(
    'is not asked after with %o',
    async (telephony) => {
      Object.assign(device.facts.telephony, telephony);
      expect(await read.network()).toMatchObject({ mobile: false, emergencyOnly: false });
    },
  );

  test('spoils no reading of Wi-Fi when the modem fails', async () => {
    spyOn(localModule, 'serviceState').mockRejectedValue(new Error('No phone process'));
    expect(await read.network()).toMatchObject({ wifi: true, mobile: false });
  });
});

test('a VPN proves no radio', async () => {
  device.networks = { wifi: true, cellular: true, vpn: true };
  spyOn(localModule, 'serviceState').mockResolvedValue(null);
  expect(await read.network()).toMatchObject({ wifi: false, mobile: false });
});

test.each([
  ['camera', ['camera']],
  ['microphone', ['microphone']],
  ['location', ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  ['bluetooth', ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('%s is refused only from a refusal until it is allowed', async (permission, names) => {
  const { refused } = devicePhone.probes.each;
  device.refuses = new Set(names);
  expect(await refused()).toEqual([]);
  await request(permission);
  expect(await refused()).toEqual([permission]);

  device.granted = new Set(names);
  expect(await refused()).toEqual([]);
  // As when a one-time grant is used and then runs out.
  await request(permission);
  device.granted.clear();
  expect(await refused()).toEqual([]);
});

describe('while the app is paused and its timers stand still', () => {
  async function pauseFor(ms) {
    const stopped = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
    moveApp('background');
    await jest.advanceTimersByTimeAsync(ms);
    stopped.mockRestore();
  }

  test('proximity outlasts short pauses, rests in a long one, and is back with the user', async () => {
    const { errors } = await open('proximity');
    await pauseFor(7000);
    moveApp('active');
    await pauseFor(7000);
    expect(device.held.has('proximity')).toBe(true);

    moveApp('active');
    await pauseFor(11_000);
    expect(device.held.has('proximity')).toBe(false);
    moveApp('active');
    await pass();
    expect([device.held.has('proximity'), errors]).toEqual([true, []]);
  });

  test('the earpiece tone ends, gives back the call mode, and can be passed', async () => {
    const app = await runOnAdapters('audio.earpiece');
    if (app.step().name === 'idle') await app.start();
    for (let tenth = 0; tenth < 100 && !device.held.has('sound'); tenth++) await pass(100);
    expect([...device.held]).toEqual(expect.arrayContaining(['sound', 'proximity']));

    await app.set({ away: 'home' });
    await pauseFor(device.sound.lengthMs + 300);
    expect(device.held.has('sound')).toBe(false);

    moveApp('active');
    await app.set({ away: null });
    expect(app.choices().pass).toBe(true);
  });
});

test('a watch is not a pair of Bluetooth headphones', async () => {
  device.output = 7;
  expect((await read.audio()).outputs).toEqual(['earpiece', 'speaker']);
});

test('a sound whose route was never given is not said to have reached the earpiece', async () => {
  spyOn(localModule, 'soundProgress').mockResolvedValue({ output: null, frame: 8000 });
  const { events } = await open('sound', { clip: ONE_SECOND, earpiece: true });
  await pass(2000);
  expect(events).toEqual([{ route: 'other', finished: true }]);
});

test.each(['ultraWide', 'telephoto'])('the main lens never stands in for the %s', async (lens) => {
  expect((await open('camera', { lens, torch: false })).hold).toBe('unsupported');
});

test.each([
  [{ list: [CAMERAS.front, CAMERAS.depth] }, 'unsupported'],
  [{ list: [CAMERAS.front, { ...CAMERAS.ultraWide, id: '0' }] }, 'unsupported'],
  [{ disabledByPolicy: true }, 'denied'],
])(
  'a depth sensor or side lens alone, or a blocked camera, is no rear camera',
  async (cameras, refusal) => {
    Object.assign(device.facts.cameras, cameras);
    expect((await open('camera', { lens: 'main', torch: false })).hold).toBe(refusal);
  },
);

test('only the receiver’s own fixes are from satellites', async () => {
  await request('location');
  const { events } = await open('location');
  localModule.emit('onSatellites', { inView: 12, used: 7 });
  sendFix({ provider: 'network' });
  sendFix({ provider: 'fused' });
  sendFix({ mock: true });

  expect(events).toMatchObject([
    { type: 'satellites', inView: 12, used: 7 },
    { source: 'network' },
    { source: 'network' },
    { source: 'mock' },
  ]);
});

test('with no receiver, location is unsupported', async () => {
  device.facts.gps.present = false;
  await request('location');
  expect((await open('location')).hold).toBe('unsupported');
});

test('before Android 12 a Bluetooth scan asks for location, and motion never asks', async () => {
  device.facts.build.apiLevel = 30;
  expect([await request('motion'), await request('bluetooth')]).toEqual(['granted', 'granted']);
  expect(device.prompts).toEqual(['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']);
});

test('NFC listens in reader mode, for every kind of tag', async () => {
  const register = spyOn(NfcManager, 'registerTagEvent');
  await open('nfc');
  expect(register.mock.calls[0][0]).toMatchObject({
    isReaderModeEnabled: true,
    readerModeFlags: 0x8f,
  });
});

test('no change of light is throttled away', async () => {
  const setInterval = spyOn(sensors.light.module, 'setUpdateInterval');
  const { events } = await open('light');
  sensors.light.send({ illuminance: 320 });
  expect(setInterval).toHaveBeenCalledWith(0);
  expect(events).toEqual([{ lux: 320 }]);
});

test('vibration plays its pattern, but only with a motor', async () => {
  const start = spyOn(localModule, 'startVibration');
  await open('vibration', { pattern: [0, 500, 300, 500] });
  device.facts.vibrator.present = false;

  expect((await open('vibration', { pattern: [0, 100] })).hold).toBe('unsupported');
  expect(start.mock.calls).toEqual([[[0, 500, 300, 500]]]);
});

describe('the biometric prompt', () => {
  test.each([
    ['fingerprint', 'strong'],
    ['face', 'weak'],
  ])('for a %s asks for %s biometrics, and closes on release', async (method, level) => {
    const show = spyOn(expoModules.ExpoLocalAuthentication, 'authenticateAsync');
    const close = spyOn(expoModules.ExpoLocalAuthentication, 'cancelAuthenticate');
    await (await open('biometric', { method })).release();
    expect(show.mock.calls).toMatchObject([[{ biometricsSecurityLevel: level }]]);
    expect(close).toHaveBeenCalled();
  });

  test.each([
    [11, ['not_enrolled'], 0],
    [1, [], 1],
  ])('that is "not available" is explained by code %d', async (strong, results, errorCount) => {
    device.unlock = 'not_available';
    device.facts.biometrics.strong = strong;
    const { events, errors } = await open('biometric', { method: 'fingerprint' });
    await pass();
    expect(events).toEqual(results);
    expect(errors).toHaveLength(errorCount);
  });
});

test('a missing settings page falls back to Settings, but a missing camera app does not', async () => {
  Linking.sendIntent.mockImplementation(async (action) => {
    if (action !== 'android.settings.SETTINGS') throw new Error('Could not launch Intent');
  });
  await visit('nfc');
  await expect(visit('cameraApp')).rejects.toThrow('Could not launch');

  expect(Linking.sendIntent.mock.calls.flat()).toEqual([
    'android.settings.NFC_SETTINGS',
    'android.settings.SETTINGS',
    'android.media.action.STILL_IMAGE_CAMERA',
  ]);
});
