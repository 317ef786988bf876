import type { AndroidValues, FactsOf, IosValues } from '@/lib/phone/facts';

/** The facts that the rules may rely on. One that failed, or makes no sense, is left out. */
export type AndroidEvidence = Partial<AndroidValues>;
export type IosEvidence = Partial<IosValues>;

type Shape = (value: unknown) => boolean;
type Shapes<Values> = Record<keyof Values, Shape>;

const truth: Shape = (value) => typeof value === 'boolean';
const text: Shape = (value) => typeof value === 'string';
const code: Shape = Number.isInteger;
const oneOf =
  (...allowed: unknown[]): Shape =>
  (value) =>
    allowed.includes(value);
const optional =
  (shape: Shape): Shape =>
  (value) =>
    value === null || value === undefined || shape(value);
const listOf =
  (shape: Shape, least = 0): Shape =>
  (value) =>
    Array.isArray(value) && value.length >= least && value.every(shape);
const fields =
  (shapes: Record<string, Shape>): Shape =>
  (value) =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(shapes).every(([name, shape]) => shape(Reflect.get(value, name)));
const nullable =
  (shape: Shape): Shape =>
  (value) =>
    value === null || shape(value);

const linked = fields({ linked: truth });
const radio = fields({ present: truth, on: truth });
const access = oneOf('undetermined', 'restricted', 'denied', 'granted');
/** Any number will do: a phantom camera's junk must not spoil the list of real ones. */
const optic = optional((value) => typeof value === 'number');

const ANDROID_SHAPES: Shapes<AndroidValues> = {
  build: fields({ apiLevel: (level) => code(level) && Number(level) > 0 }),
  // Every phone declares something, so an empty list is no witness to what it lacks.
  features: listOf(text, 1),
  sensors: listOf(fields({ type: code, name: optional(text), vendor: optional(text) })),
  cameras: fields({
    disabledByPolicy: truth,
    list: listOf(
      fields({
        facing: optic,
        focalLengthsMm: listOf(optic),
        sensorWidthMm: optic,
        sensorHeightMm: optic,
        pixelWidth: optic,
        pixelHeight: optic,
        autofocusModes: listOf(optic),
        hasFlash: optional(truth),
        minZoom: optic,
        capabilities: listOf(optic),
        colourFilter: optic,
      }),
    ),
  }),
  audioDevices: fields({ outputs: listOf(code), inputs: listOf(code) }),
  battery: fields({
    present: nullable(truth),
    temperatureTenthsC: nullable(Number.isFinite),
    voltage: nullable(Number.isFinite),
  }),
  vibrator: fields({ present: truth }),
  biometrics: fields({ weak: code, strong: code, screenLock: truth }),
  wifi: radio,
  bluetooth: radio,
  nfc: radio,
  gps: radio,
  telephony: fields({ phoneType: code, simStates: listOf(code), airplaneMode: truth }),
  volumes: listOf(fields({ removable: truth, state: text })),
  localModule: linked,
  bluetoothModule: linked,
};

const IOS_SHAPES: Shapes<IosValues> = {
  device: fields({ identifier: text, physical: truth }),
  cameras: listOf(
    fields({
      type: text,
      position: text,
      hasFlash: truth,
      hasTorch: truth,
      torchAvailable: truth,
      autofocus: truth,
    }),
  ),
  sensors: fields({ accelerometer: truth, gyroscope: truth, compass: truth, barometer: truth }),
  access: fields({
    camera: access,
    microphone: access,
    bluetooth: access,
    motion: access,
    location: access,
  }),
  biometry: fields({ type: oneOf('none', 'touchId', 'faceId'), error: optional(code) }),
  nfc: fields({ present: truth }),
  location: fields({ on: truth }),
  localModule: linked,
  bluetoothModule: linked,
};

function sift<Values>(facts: FactsOf<Values>, shapes: Shapes<Values>) {
  const names = Object.keys(shapes) as (keyof Values)[];
  const sound = names.filter((name) => shapes[name](facts[name]));
  return Object.fromEntries(sound.map((name) => [name, facts[name]])) as Partial<Values>;
}

export const siftAndroid = (facts: FactsOf<AndroidValues>) =>
  sift<AndroidValues>(facts, ANDROID_SHAPES);
export const siftIos = (facts: FactsOf<IosValues>) => sift<IosValues>(facts, IOS_SHAPES);
