import { PermissionsAndroid, Platform, type Permission as Name } from 'react-native';

import type { Permission } from '@/lib/model/hardware';

import type { Reply } from '../../phone';
import { bluetoothLinked } from '../bluetooth';
import { requestCamera, requester, requestMicrophone } from '../permissions';

export const PRECISE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const ROUGH_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const LOCATION: Name[] = [PRECISE_LOCATION, ROUGH_LOCATION];
const NEARBY: Name[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];
const ANDROID_12 = 31;

/** Asks for `asked` in one dialog, and is content with `needed`. */
function asking(asked: Name[], needed = asked) {
  const look = async () => {
    const held = await Promise.all(needed.map((name) => PermissionsAndroid.check(name)));
    return { granted: held.every(Boolean) };
  };
  return requester(look, () => PermissionsAndroid.requestMultiple(asked).then(look));
}

async function requestBluetooth(): Reply<'granted'> {
  if (!bluetoothLinked) return 'unsupported';
  // Before Android 12 a Bluetooth scan counts as locating the phone.
  return asking(Number(Platform.Version) >= ANDROID_12 ? NEARBY : LOCATION)();
}

const REQUESTS: Record<Permission, () => Reply<'granted'>> = {
  camera: requestCamera,
  microphone: requestMicrophone,
  // The location session reports a grant that is only approximate.
  location: asking(LOCATION, [ROUGH_LOCATION]),
  bluetooth: requestBluetooth,
  motion: async () => 'granted',
};

export const request = (permission: Permission) => REQUESTS[permission]();
