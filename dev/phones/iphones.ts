import type { IosCamera } from '@/lib/phone/facts';

import type { IosProfile } from './profile';

const camera = (position: IosCamera['position'], type: IosCamera['type'], name: string) => {
  const back = position === 'back';
  return {
    type,
    position,
    name,
    hasFlash: back,
    hasTorch: back,
    torchAvailable: back,
    autofocus: back,
  };
};

export const IOS_CAMERAS = {
  main: camera('back', 'wide', 'Back Camera'),
  ultraWide: camera('back', 'ultraWide', 'Back Ultra Wide Camera'),
  telephoto: camera('back', 'telephoto', 'Back Telephoto Camera'),
  front: camera('front', 'wide', 'Front Camera'),
  trueDepth: camera('front', 'trueDepth', 'Front TrueDepth Camera'),
} satisfies Record<string, IosCamera>;

export const pro: IosProfile = {
  description: 'Three rear lenses and Face ID',
  model: 'iPhone 15 Pro',
  osVersion: 'iOS 26.1',
  platform: 'ios',
  values: {
    device: { identifier: 'iPhone16,1', physical: true },
    cameras: Object.values(IOS_CAMERAS),
    sensors: { accelerometer: true, gyroscope: true, compass: true, barometer: true },
    access: {
      camera: 'undetermined',
      microphone: 'undetermined',
      bluetooth: 'undetermined',
      motion: 'undetermined',
      location: 'undetermined',
    },
    biometry: { type: 'faceId', error: null, prompted: false },
    nfc: { present: true },
    location: { on: true },
    localModule: { linked: true },
    bluetoothModule: { linked: true },
  },
};

export const se: IosProfile = {
  description: 'One rear lens and Touch ID',
  model: 'iPhone SE (3rd generation)',
  osVersion: 'iOS 18.6',
  platform: 'ios',
  values: {
    ...pro.values,
    device: { identifier: 'iPhone14,6', physical: true },
    cameras: [IOS_CAMERAS.main, IOS_CAMERAS.front],
    biometry: { type: 'touchId', error: null, prompted: false },
  },
};
