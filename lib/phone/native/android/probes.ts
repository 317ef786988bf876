import { getPlatformFeaturesAsync, platformApiLevel } from 'expo-device';

import { androidHardware } from '@/modules/hardware';

import type { Probes } from '../../facts';
import { probeBluetoothModule } from '../bluetooth';
import { probeLinked, through } from '../linked';
import { nfc } from '../nfc';
import { probeRefused } from './permissions';
import { readVolumes } from './readings';

const NO_NFC_ADAPTER = 'no nfc support';

const ask = through(androidHardware);

/** `isSupported` only repeats the feature flag. `start` looks for the adapter, and starts no scan. */
const probeNfc = through(nfc)(async ({ default: manager }) => {
  if (await manager.isEnabled()) return { present: true, on: true };
  try {
    await manager.start();
    return { present: true, on: false };
  } catch (error) {
    if (error instanceof Error && error.message === NO_NFC_ADAPTER) {
      return { present: false, on: false };
    }
    throw error;
  }
});

export const probes: Probes = {
  platform: 'android',
  each: {
    async build() {
      if (platformApiLevel === null) throw new Error('The phone did not give its API level.');
      return { apiLevel: platformApiLevel };
    },
    // The entry for the OpenGL version has no name.
    features: async () => (await getPlatformFeaturesAsync()).filter(Boolean),
    sensors: ask((hardware) => hardware.sensors()),
    cameras: ask((hardware) => hardware.cameras()),
    audioDevices: ask(async (hardware) => {
      const { outputs, inputs } = await hardware.audio();
      return { outputs, inputs };
    }),
    battery: ask(async (hardware) => {
      const { present, temperatureTenthsC, voltage } = await hardware.battery();
      return { present, temperatureTenthsC, voltage };
    }),
    vibrator: ask(async (hardware) => ({ present: await hardware.hasVibrator() })),
    biometrics: ask((hardware) => hardware.biometrics()),
    wifi: ask((hardware) => hardware.wifi()),
    bluetooth: ask((hardware) => hardware.bluetooth()),
    nfc: probeNfc,
    gps: ask((hardware) => hardware.gps()),
    telephony: ask((hardware) => hardware.telephony()),
    volumes: readVolumes,
    refused: probeRefused,
    localModule: probeLinked(androidHardware),
    bluetoothModule: probeBluetoothModule,
  },
};
