import * as fc from 'fast-check';

import { IPHONE_MODELS } from '@/data/iphone-models';
import { PHONES } from '@/dev/phones';
import { CAMERAS, flags, SENSORS } from '@/dev/phones/android-parts';
import { IOS_CAMERAS } from '@/dev/phones/iphones';

import { COMPLETE, factsOf } from './support';

const truths = (...names) =>
  fc.record(Object.fromEntries(names.map((name) => [name, fc.boolean()])));
const radio = truths('present', 'on');
const linked = fc.constant({ linked: true });
const biometricStatus = fc.constantFrom(0, 1, 11, 12, 15, 21, -1);
const access = fc.constantFrom('undetermined', 'restricted', 'denied', 'granted');

/** Any probe may also fail, or be missing from the build. */
function facts(platform, values) {
  const spoilt = fc.constantFrom('failed', 'unsupported');
  const fallible = Object.entries(values).map(([name, arbitrary]) => [
    name,
    fc.oneof({ arbitrary, weight: 9 }, spoilt),
  ]);
  return fc.record({ platform: fc.constant(platform), ...Object.fromEntries(fallible) });
}

export const androidFacts = facts('android', {
  build: fc.record({ apiLevel: fc.integer({ min: 24, max: 37 }) }),
  features: fc.subarray([...COMPLETE.features, ...flags('biometrics.iris', 'telephony.data')]),
  sensors: fc.subarray(Object.values(SENSORS)),
  cameras: fc.record({
    list: fc.shuffledSubarray(Object.values(CAMERAS)),
    disabledByPolicy: fc.boolean(),
  }),
  audioDevices: fc.record({ outputs: fc.subarray([1, 2, 8, 22]), inputs: fc.subarray([15, 18]) }),
  battery: fc.record({
    present: fc.option(fc.boolean()),
    temperatureTenthsC: fc.option(fc.integer()),
    voltage: fc.option(fc.integer()),
  }),
  vibrator: truths('present'),
  biometrics: fc.record({
    weak: biometricStatus,
    strong: biometricStatus,
    screenLock: fc.boolean(),
  }),
  wifi: radio,
  bluetooth: radio,
  nfc: radio,
  gps: radio,
  telephony: fc.record({
    phoneType: fc.nat(2),
    simStates: fc.array(fc.nat(9), { maxLength: 2 }),
    airplaneMode: fc.boolean(),
  }),
  volumes: fc.array(
    fc.record({
      removable: fc.boolean(),
      state: fc.constantFrom('mounted', 'unmounted', 'unmountable', 'removed'),
    }),
    { maxLength: 3 },
  ),
  refused: fc.subarray(['camera', 'microphone', 'location', 'bluetooth']),
  localModule: linked,
  bluetoothModule: linked,
});

export const iosFacts = facts('ios', {
  device: fc.record({
    identifier: fc.oneof(
      fc.constantFrom(...IPHONE_MODELS.flatMap((model) => model.identifiers)),
      fc.constantFrom('iPhone99,1', 'iPad14,1', 'arm64', 'constructor', ''),
    ),
    physical: fc.constantFrom(true, true, true, false),
  }),
  cameras: fc.subarray(Object.values(IOS_CAMERAS)),
  sensors: truths('accelerometer', 'gyroscope', 'compass', 'barometer'),
  access: fc.record({
    camera: access,
    microphone: access,
    bluetooth: access,
    motion: access,
    location: access,
  }),
  biometry: fc.record({
    type: fc.constantFrom('none', 'touchId', 'faceId'),
    error: fc.constantFrom(null, -5, -6, -7, -8, -1004),
    prompted: fc.boolean(),
  }),
  nfc: truths('present'),
  location: truths('on'),
  localModule: linked,
  bluetoothModule: linked,
});

/** Well-formed, but in any combination, whether or not a phone could give it. */
export const soundFacts = fc.oneof(
  androidFacts,
  iosFacts,
  fc.constantFrom(...Object.keys(PHONES)).map((name) => factsOf(name)),
);

const junk = fc.oneof(
  fc.constantFrom(undefined, null, NaN, Infinity, -1, 0, '', 'failed', true, [], [null], [[]], {}),
  fc.anything({ withBigInt: true, withNullPrototype: true, withSparseArray: true }),
);

const pathsIn = (value) =>
  typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((rest) => [key, ...rest]),
      ])
    : [];

function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaceAt(value[key], rest, replacement) });
}

const corrupted = fc
  .tuple(soundFacts, fc.array(fc.tuple(fc.nat(), junk), { minLength: 1 }))
  .map(([sound, wounds]) =>
    wounds.reduce((wounded, [place, replacement]) => {
      const paths = pathsIn(wounded);
      return replaceAt(wounded, paths[place % paths.length], replacement);
    }, sound),
  );

const partial = soundFacts.chain((sound) =>
  fc.subarray(Object.entries(sound)).map(Object.fromEntries),
);

/** Facts with some left out, or with junk at any depth. */
export const anyFacts = fc.oneof(soundFacts, partial, { arbitrary: corrupted, weight: 4 });
