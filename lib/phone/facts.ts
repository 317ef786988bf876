import type { Permission } from '@/lib/model/hardware';

/** Raw facts, as the system gives them. Only `lib/availability` turns them into verdicts. */

export interface AndroidSensor {
  /** 1 accelerometer, 2 magnetic field, 4 gyroscope, 5 light, 6 pressure, 8 proximity. */
  type: number;
  name: string;
  vendor: string;
}

/** A field is null, or a list empty, when the camera would not say. */
export interface AndroidCamera {
  id: string;
  /** The logical camera that this physical one sits inside. */
  parentId: string | null;
  /** 0 front, 1 back, 2 external. */
  facing: number | null;
  focalLengthsMm: number[];
  sensorWidthMm: number | null;
  sensorHeightMm: number | null;
  pixelWidth: number | null;
  pixelHeight: number | null;
  /** 0 is "off"; any other mode can focus. */
  autofocusModes: number[];
  hasFlash: boolean | null;
  minZoom: number | null;
  /** 0 is "backward compatible": an ordinary picture-taking camera. */
  capabilities: number[];
  /** 5 is monochrome and 6 infrared. */
  colourFilter: number | null;
}

export interface Radio {
  present: boolean;
  on: boolean;
}

export interface StorageVolume {
  removable: boolean;
  /** "mounted", "mounted_ro", "unmountable", "removed" and so on. */
  state: string;
}

/** The probe of a native module answers this when the module is in the build. */
export interface Linked {
  linked: true;
}

export interface AndroidValues {
  build: { apiLevel: number };
  /** Feature flags, such as "android.hardware.sensor.barometer". */
  features: string[];
  sensors: AndroidSensor[];
  cameras: { list: AndroidCamera[]; disabledByPolicy: boolean };
  /** Device types: 1 earpiece, 2 speaker, 15 built-in microphone and so on. */
  audioDevices: { outputs: number[]; inputs: number[] };
  battery: { present: boolean | null; temperatureTenthsC: number | null; voltage: number | null };
  vibrator: { present: boolean };
  /** By strength: 0 usable, 1 hardware unavailable, 11 none enrolled, 12 no hardware, 15 needs an update. */
  biometrics: { weak: number; strong: number; screenLock: boolean };
  wifi: Radio;
  bluetooth: Radio;
  nfc: Radio;
  gps: Radio;
  /** SIM states by slot: 0 unknown, 1 absent, 2 to 4 locked, 5 ready. Phone type 0 is no modem. */
  telephony: { phoneType: number; simStates: number[]; airplaneMode: boolean };
  volumes: StorageVolume[];
  /** Turned down when last asked for, and not allowed since. */
  refused: Permission[];
  localModule: Linked;
  bluetoothModule: Linked;
}

export interface IosCamera {
  type: 'wide' | 'ultraWide' | 'telephoto' | 'trueDepth';
  position: 'back' | 'front';
  /** In the phone's language. */
  name: string;
  hasFlash: boolean;
  hasTorch: boolean;
  torchAvailable: boolean;
  autofocus: boolean;
}

export type IosAccess = 'undetermined' | 'restricted' | 'denied' | 'granted';

export interface IosValues {
  /** An identifier such as "iPhone16,1". A simulator is not physical. */
  device: { identifier: string; physical: boolean };
  cameras: IosCamera[];
  sensors: Record<'accelerometer' | 'gyroscope' | 'compass' | 'barometer', boolean>;
  access: Record<'camera' | 'microphone' | 'bluetooth' | 'motion' | 'location', IosAccess>;
  biometry: {
    type: 'none' | 'touchId' | 'faceId';
    /** -5 no passcode, -6 refused or faulty, -7 not enrolled, -8 locked out. */
    error: number | null;
    /** Whether this app has ever asked for Face ID. */
    prompted: boolean;
  };
  nfc: { present: boolean };
  location: { on: boolean };
  localModule: Linked;
  bluetoothModule: Linked;
}

/** "unsupported" means that the native module behind the probe is not in this build. */
export type ProbesOf<Values> = {
  [Name in keyof Values]: () => Promise<Values[Name] | 'unsupported'>;
};

export type Probes =
  | { platform: 'android'; each: ProbesOf<AndroidValues> }
  | { platform: 'ios'; each: ProbesOf<IosValues> };

/** "failed" means that the probe threw or ran out of time. */
export type Fact<Value> = Value | 'unsupported' | 'failed';
export type FactsOf<Values> = { [Name in keyof Values]: Fact<Values[Name]> };

export type AndroidFacts = { platform: 'android' } & FactsOf<AndroidValues>;
export type IosFacts = { platform: 'ios' } & FactsOf<IosValues>;
export type Facts = AndroidFacts | IosFacts;
