import { isDevice, modelId } from 'expo-device';
import { hasServicesEnabledAsync } from 'expo-location';
import { Accelerometer, Barometer, Gyroscope, MagnetometerUncalibrated } from 'expo-sensors';

import { iosHardware } from '@/modules/hardware';

import type { IosAccess, IosValues, Probes } from '../../facts';
import { probeBluetoothModule } from '../bluetooth';
import { probeLinked, through } from '../linked';
import { marker } from '../marker';
import { nfc } from '../nfc';

const NOT_GRANTED: IosAccess[] = ['undetermined', 'restricted', 'denied'];
const BIOMETRY_TYPES: IosValues['biometry']['type'][] = ['none', 'touchId', 'faceId'];

/** iOS gives one error for refused and for faulty Face ID, and does not say if it has asked. */
export const faceIdPrompted = marker('face-id-prompted');

const ask = through(iosHardware);
const toAccess = (code: number) => NOT_GRANTED[code] ?? 'granted';

export const probeAccess = ask(async (hardware) => {
  const { camera, microphone, bluetooth, motion, location } = await hardware.access();
  return {
    camera: toAccess(camera),
    microphone: toAccess(microphone),
    bluetooth: toAccess(bluetooth),
    motion: toAccess(motion),
    location: toAccess(location),
  };
});

export const probes: Probes = {
  platform: 'ios',
  each: {
    device: async () => ({ identifier: modelId ?? '', physical: isDevice }),
    cameras: ask((hardware) => hardware.cameras()),
    async sensors() {
      const [accelerometer, gyroscope, compass, barometer] = await Promise.all([
        Accelerometer.isAvailableAsync(),
        Gyroscope.isAvailableAsync(),
        MagnetometerUncalibrated.isAvailableAsync(),
        Barometer.isAvailableAsync(),
      ]);
      return { accelerometer, gyroscope, compass, barometer };
    },
    access: probeAccess,
    biometry: ask(async (hardware) => {
      const { type, error } = await hardware.biometry();
      return {
        type: BIOMETRY_TYPES[type] ?? 'none',
        error: error === 0 ? null : error,
        prompted: faceIdPrompted.isSet(),
      };
    }),
    nfc: through(nfc)(async ({ default: manager }) => ({ present: await manager.isSupported() })),
    location: async () => ({ on: await hasServicesEnabledAsync() }),
    localModule: probeLinked(iosHardware),
    bluetoothModule: probeBluetoothModule,
  },
};
