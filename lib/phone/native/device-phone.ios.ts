import { modelId, modelName, osName, osVersion } from 'expo-device';
import { Accelerometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Linking } from 'react-native';

import { findIphone } from '@/data/iphone-models';

import type { Phone } from '../phone';
import { cameraSession, Viewfinder } from './camera';
import { openSound, readAudio } from './ios/audio';
import { openBrightness } from './ios/brightness';
import { findCamera } from './ios/cameras';
import { openBiometric, openButtons, openVibration } from './ios/controls';
import { request } from './ios/permissions';
import { probes } from './ios/probes';
import { openLocation, openNfc, readNetwork } from './ios/radios';
import { readCharge, thermalReader } from './readings';
import { hideStatusBar } from './screen';
import { SAMPLE_MS, sensorSession, toVector, watchProximity } from './sensors';
import { session } from './session';
import { shared } from './shared';

export const devicePhone: Phone = {
  identity: {
    platform: 'ios',
    // The library lacks the newest models, and gives their raw identifier.
    model: findIphone(modelId)?.name ?? modelName ?? 'iPhone',
    osVersion: `${osName ?? 'iOS'} ${osVersion ?? ''}`.trim(),
  },
  probes,
  read: {
    ...shared.read,
    battery: readCharge,
    thermal: thermalReader(['nominal', 'fair', 'serious', 'critical']),
    network: readNetwork,
    audio: readAudio,
    volumes: async () => 'unsupported',
  },
  open: {
    ...shared.open,
    // iOS gives the pull of gravity and Android the push against it. The app follows Android.
    accelerometer: sensorSession(Accelerometer, ({ x, y, z }) => ({ x: -x, y: -y, z: -z })),
    // The calibrated field is fused from other sensors, so a dead gyroscope would fail it too.
    // This one sensor takes its interval in seconds.
    compass: sensorSession(MagnetometerUncalibrated, toVector, SAMPLE_MS / 1000),
    light: async () => 'unsupported',
    proximity: session<'proximity'>(watchProximity),
    sound: openSound,
    camera: cameraSession(findCamera),
    location: openLocation,
    nfc: openNfc,
    buttons: openButtons,
    biometric: openBiometric,
    vibration: openVibration,
    brightness: openBrightness,
    fullScreen: session<'fullScreen'>(async (scope) => hideStatusBar(scope)),
  },
  request,
  async visit(destination) {
    if (destination === 'cameraApp') throw new Error('iOS does not let apps open its Camera app.');
    // An app may link only to its own page, one step from the rest of Settings.
    await Linking.openSettings();
  },
  Viewfinder,
};
