import { Accelerometer, LightSensor, Magnetometer } from 'expo-sensors';

import type { Phone } from '../phone';
import { openSound, readAudio } from './android/audio';
import { findCamera } from './android/cameras';
import { openBiometric, openButtons, openVibration } from './android/controls';
import { identity } from './android/identity';
import { readNetwork } from './android/network';
import { request } from './android/permissions';
import { probes } from './android/probes';
import { openProximity } from './android/proximity';
import { openLocation, openNfc } from './android/radios';
import { readBattery, readThermal, readVolumes } from './android/readings';
import { openBrightness, openFullScreen } from './android/screen';
import { visit } from './android/visit';
import { cameraSession, Viewfinder } from './camera';
import { sensorSession, toVector } from './sensors';
import { shared } from './shared';

export const devicePhone: Phone = {
  identity,
  probes,
  read: {
    ...shared.read,
    battery: readBattery,
    thermal: readThermal,
    network: readNetwork,
    audio: readAudio,
    volumes: readVolumes,
  },
  open: {
    ...shared.open,
    accelerometer: sensorSession(Accelerometer, toVector),
    compass: sensorSession(Magnetometer, toVector),
    // It reports only on a change, and the library drops what comes within the interval.
    light: sensorSession(LightSensor, ({ illuminance }) => ({ lux: illuminance }), 0),
    proximity: openProximity,
    sound: openSound,
    camera: cameraSession(findCamera),
    location: openLocation,
    nfc: openNfc,
    buttons: openButtons,
    biometric: openBiometric,
    vibration: openVibration,
    brightness: openBrightness,
    fullScreen: openFullScreen,
  },
  request,
  visit,
  Viewfinder,
};
