import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Pedometer } from 'expo-sensors';
import { BleManager, State } from 'react-native-ble-plx';

import type { Permission } from '@/lib/model/hardware';

import type { Reply } from '../../phone';
import { bluetoothLinked, isSettled } from '../bluetooth';
import { requestCamera, requester, requestMicrophone } from '../permissions';
import { probeAccess } from './probes';

/** Creating a manager is what prompts, and its state stays unknown until the user answers. */
async function promptForBluetooth(): Reply<'granted'> {
  const manager = new BleManager();
  try {
    const state = await new Promise<State>((resolve, reject) => {
      const settle = (now: State) => isSettled(now) && resolve(now);
      manager.onStateChange(settle);
      manager.state().then(settle, reject);
    });
    return state === State.Unauthorized ? 'denied' : 'granted';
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
  camera: requestCamera,
  microphone: requestMicrophone,
  location: requester(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  bluetooth: requestBluetooth,
  // The barometer's own permission calls always say "granted".
  motion: requester(Pedometer.getPermissionsAsync, Pedometer.requestPermissionsAsync),
};

export const request = (permission: Permission) => REQUESTS[permission]();
