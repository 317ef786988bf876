import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { BleManager, State } from 'react-native-ble-plx';

import type { Permission } from '@/lib/model/hardware';

import type { Reply } from '../../phone';
import { bluetoothLinked, settledState } from '../bluetooth';
import { probeAccess } from './probes';

type Ask = () => Promise<{ granted: boolean }>;

const requester = (look: Ask, ask: Ask) => async (): Reply<'granted'> =>
  (await look()).granted || (await ask()).granted ? 'granted' : 'denied';

/** Creating a manager is what prompts, and its state stays unknown until the user answers. */
async function promptForBluetooth(): Reply<'granted'> {
  const manager = new BleManager();
  try {
    return (await settledState(manager)) === State.Unauthorized ? 'denied' : 'granted';
  } finally {
    await manager.destroy();
  }
}

async function requestBluetooth(): Reply<'granted'> {
  if (!bluetoothLinked) return 'unsupported';
  const access = await probeAccess();
  if (access === 'unsupported' || access.bluetooth === 'undetermined') return promptForBluetooth();
  return access.bluetooth === 'granted' ? 'granted' : 'denied';
}

const REQUESTS: Record<Permission, () => Reply<'granted'>> = {
  camera: requester(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  microphone: requester(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  location: requester(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  bluetooth: requestBluetooth,
  // The barometer's own permission calls always say "granted".
  motion: requester(Pedometer.getPermissionsAsync, Pedometer.requestPermissionsAsync),
};

export const request = (permission: Permission) => REQUESTS[permission]();
