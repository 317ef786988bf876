import { Linking } from 'react-native';

import { CAMERAS } from '@/dev/phones/android-parts';
import { devicePhone } from '@/lib/phone/native/device-phone';

import { device } from '../support/device';
import { expoModules, sendFix, sensors } from '../support/expo-modules';
import { localModule } from '../support/local-module';
import { NfcManager } from '../support/radio-modules';
import { ONE_SECOND, open, pass, spyOn } from '../support/sessions';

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

test.each([{ simStates: [1, 1] }, { airplaneMode: true }])(
  'an operator code is no registration with %o',
  async (telephony) => {
    Object.assign(device.facts.telephony, telephony);
    expect(await read.network()).toMatchObject({ mobile: false });
  },
);

test('a VPN proves no radio', async () => {
  Object.assign(device, { networks: { wifi: true, cellular: true, vpn: true }, registered: false });
  expect(await read.network()).toEqual({ wifi: false, mobile: false });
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
  [{ disabledByPolicy: true }, 'denied'],
])('a depth sensor alone, or a blocked camera, is no rear camera', async (cameras, refusal) => {
  Object.assign(device.facts.cameras, cameras);
  expect((await open('camera', { lens: 'main', torch: false })).hold).toBe(refusal);
});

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
