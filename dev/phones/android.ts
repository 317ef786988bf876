import { CAMERAS, flags, INTERNAL_STORAGE, SD_CARD, SENSORS } from './android-parts';
import type { AndroidProfile } from './profile';

/** A new object for each radio, so that a copy of a phone can switch one alone. */
const radios = (on: boolean) => ({
  wifi: { present: true, on },
  bluetooth: { present: true, on },
  nfc: { present: true, on },
  gps: { present: true, on },
});

const BUDGET_FLAGS = flags(
  'touchscreen',
  'touchscreen.multitouch',
  'audio.output',
  'microphone',
  'camera',
  'camera.front',
  'camera.autofocus',
  'camera.flash',
  'wifi',
  'telephony',
  'bluetooth',
  'bluetooth_le',
  'location.gps',
  'sensor.accelerometer',
  'sensor.light',
  'sensor.proximity',
  'fingerprint',
);
const MIDRANGE_FLAGS = [...BUDGET_FLAGS, ...flags('nfc', 'sensor.gyroscope', 'sensor.compass')];

const { accelerometer, barometer, compass, gyroscope, light, proximity } = SENSORS;

export const complete: AndroidProfile = {
  description: 'Has every part, all healthy',
  model: 'Flagship X9',
  osVersion: 'Android 16',
  platform: 'android',
  values: {
    build: { apiLevel: 36 },
    features: [...MIDRANGE_FLAGS, ...flags('sensor.barometer', 'biometrics.face')],
    sensors: [accelerometer, compass, gyroscope, light, barometer, proximity],
    cameras: {
      list: [
        { ...CAMERAS.main, minZoom: 0.6 },
        CAMERAS.front,
        { ...CAMERAS.ultraWide, parentId: '0' },
        { ...CAMERAS.telephoto, parentId: '0' },
        { ...CAMERAS.main, id: '6', parentId: '0' },
      ],
      disabledByPolicy: false,
    },
    audioDevices: { outputs: [1, 2, 18], inputs: [15, 18] },
    battery: { present: true, temperatureTenthsC: 312, voltage: 4012 },
    vibrator: { present: true },
    biometrics: { weak: 0, strong: 0, screenLock: true },
    ...radios(true),
    telephony: { phoneType: 1, simStates: [5, 1], airplaneMode: false },
    volumes: [INTERNAL_STORAGE, SD_CARD],
    refused: [],
    localModule: { linked: true },
    bluetoothModule: { linked: true },
  },
};

export const midrange: AndroidProfile = {
  description: 'No barometer, face unlock or telephoto; a virtual proximity sensor',
  model: 'Midrange A5',
  osVersion: 'Android 15',
  platform: 'android',
  values: {
    ...complete.values,
    build: { apiLevel: 35 },
    features: MIDRANGE_FLAGS,
    sensors: [accelerometer, compass, gyroscope, light, SENSORS.virtualProximity],
    cameras: {
      list: [CAMERAS.main, CAMERAS.front, CAMERAS.ultraWide, CAMERAS.macro],
      disabledByPolicy: false,
    },
  },
};

export const budget: AndroidProfile = {
  description: 'An old system, one usable rear lens, few sensors and no NFC',
  model: 'Budget E1',
  osVersion: 'Android 9',
  platform: 'android',
  values: {
    ...complete.values,
    build: { apiLevel: 28 },
    features: BUDGET_FLAGS,
    sensors: [accelerometer, light, proximity],
    cameras: {
      // The zoom range came with Android 11.
      list: [CAMERAS.main, CAMERAS.front, CAMERAS.depth].map((camera) => ({
        ...camera,
        minZoom: null,
      })),
      disabledByPolicy: false,
    },
    battery: { present: true, temperatureTenthsC: 335, voltage: 3874 },
    nfc: { present: false, on: false },
  },
};

export const reset: AndroidProfile = {
  ...complete,
  description: 'After a factory reset: radios off, no SIM, nothing enrolled, no card',
  values: {
    ...complete.values,
    biometrics: { weak: 11, strong: 11, screenLock: false },
    ...radios(false),
    telephony: { phoneType: 1, simStates: [1, 1], airplaneMode: false },
    volumes: [INTERNAL_STORAGE],
  },
};

export const damaged: AndroidProfile = {
  ...complete,
  description: 'Rear cameras and compass missing, two bad motion sensors, a hot battery',
  faults: { gyroscope: 'silent', accelerometer: 'frozen' },
  values: {
    ...complete.values,
    sensors: complete.values.sensors.filter((sensor) => sensor !== compass),
    cameras: { list: [CAMERAS.front], disabledByPolicy: false },
    battery: { ...complete.values.battery, temperatureTenthsC: 475 },
  },
};
