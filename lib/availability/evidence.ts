import * as v from '@badrap/valita';

import type { AndroidValues, FactsOf, IosValues } from '@/lib/phone/facts';
import { oneOf } from '@/utils/one-of';

/** The facts that the rules may rely on. One that failed, or makes no sense, is left out. */
export type AndroidEvidence = Partial<AndroidValues>;
export type IosEvidence = Partial<IosValues>;

type Schemas<Values> = Record<keyof Values, v.Type>;

const truth = v.boolean();
const text = v.string();
const code = v.number().assert(Number.isInteger);
const figure = v.number().assert(Number.isFinite).nullable();
const label = text.nullable().optional();
/** Any number will do: a phantom camera's junk must not spoil the list of real ones. */
const optic = v.number().nullable().optional();
const optics = v.array(v.number().nullable());

const linked = v.object({ linked: truth });
const radio = v.object({ present: truth, on: truth });
const access = oneOf(['undetermined', 'restricted', 'denied', 'granted']);

const ANDROID_SCHEMAS: Schemas<AndroidValues> = {
  build: v.object({ apiLevel: code.assert((level) => level > 0) }),
  // Every phone declares something, so an empty list is no witness to what it lacks.
  features: v.array(text).assert((features) => features.length > 0),
  sensors: v.array(v.object({ type: code, name: label, vendor: label })),
  cameras: v.object({
    disabledByPolicy: truth,
    list: v.array(
      v.object({
        facing: optic,
        focalLengthsMm: optics,
        sensorWidthMm: optic,
        sensorHeightMm: optic,
        pixelWidth: optic,
        pixelHeight: optic,
        autofocusModes: optics,
        hasFlash: truth.nullable().optional(),
        minZoom: optic,
        capabilities: optics,
        colourFilter: optic,
      }),
    ),
  }),
  audioDevices: v.object({ outputs: v.array(code), inputs: v.array(code) }),
  battery: v.object({ present: truth.nullable(), temperatureTenthsC: figure, voltage: figure }),
  vibrator: v.object({ present: truth }),
  biometrics: v.object({ weak: code, strong: code, screenLock: truth }),
  wifi: radio,
  bluetooth: radio,
  nfc: radio,
  gps: radio,
  telephony: v.object({ phoneType: code, simStates: v.array(code), airplaneMode: truth }),
  volumes: v.array(v.object({ removable: truth, state: text })),
  refused: v.array(text),
  localModule: linked,
  bluetoothModule: linked,
};

const IOS_SCHEMAS: Schemas<IosValues> = {
  device: v.object({ identifier: text, physical: truth }),
  cameras: v.array(
    v.object({
      type: text,
      position: text,
      hasFlash: truth,
      hasTorch: truth,
      torchAvailable: truth,
      autofocus: truth,
    }),
  ),
  sensors: v.object({ accelerometer: truth, gyroscope: truth, compass: truth, barometer: truth }),
  access: v.object({
    camera: access,
    microphone: access,
    bluetooth: access,
    motion: access,
    location: access,
  }),
  biometry: v.object({
    type: oneOf(['none', 'touchId', 'faceId']),
    error: code.nullable().optional(),
    prompted: truth.optional(),
  }),
  nfc: v.object({ present: truth }),
  location: v.object({ on: truth }),
  localModule: linked,
  bluetoothModule: linked,
};

function sift<Values>(facts: FactsOf<Values>, schemas: Schemas<Values>) {
  const names = Object.keys(schemas) as (keyof Values)[];
  const sound = names.filter((name) => schemas[name].try(facts[name], { mode: 'passthrough' }).ok);
  return Object.fromEntries(sound.map((name) => [name, facts[name]])) as Partial<Values>;
}

export const siftAndroid = (facts: FactsOf<AndroidValues>) =>
  sift<AndroidValues>(facts, ANDROID_SCHEMAS);
export const siftIos = (facts: FactsOf<IosValues>) => sift<IosValues>(facts, IOS_SCHEMAS);
