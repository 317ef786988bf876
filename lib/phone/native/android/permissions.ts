import { PermissionsAndroid, Platform, type Permission as Name } from 'react-native';

import type { Permission } from '@/lib/model/hardware';

import type { Reply } from '../../phone';
import { bluetoothLinked } from '../bluetooth';
import { marker } from '../marker';

export const PRECISE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const ROUGH_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const LOCATION: Name[] = [PRECISE_LOCATION, ROUGH_LOCATION];
const NEARBY: Name[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];
const ANDROID_12 = 31;

/** Asks for `asked` in one dialog, and is content with `needed`. */
function access(permission: Permission, asked: () => Name[], needed = asked) {
  // Android answers alike for refused, never asked, and a one-time grant that has run out.
  const refusal = marker(`${permission}-refused`);
  const isHeld = async () =>
    (await Promise.all(needed().map((name) => PermissionsAndroid.check(name)))).every(Boolean);

  return {
    permission,
    isRefused: async () => refusal.isSet() && !(await isHeld()),
    async request(): Reply<'granted'> {
      // Even a request for a granted permission would pause the app.
      if (!(await isHeld())) await PermissionsAndroid.requestMultiple(asked());
      const granted = await isHeld();
      refusal.set(!granted);
      return granted ? 'granted' : 'denied';
    },
  };
}

/** Motion needs no permission. */
const ACCESSES = [
  access('camera', () => ['android.permission.CAMERA']),
  access('microphone', () => ['android.permission.RECORD_AUDIO']),
  // The location session reports a grant that is only approximate.
  access(
    'location',
    () => LOCATION,
    () => [ROUGH_LOCATION],
  ),
  // Before Android 12 a Bluetooth scan counts as locating the phone.
  access('bluetooth', () => (Number(Platform.Version) >= ANDROID_12 ? NEARBY : LOCATION)),
];

export async function request(wanted: Permission): Reply<'granted'> {
  if (wanted === 'bluetooth' && !bluetoothLinked) return 'unsupported';
  return ACCESSES.find(({ permission }) => permission === wanted)?.request() ?? 'granted';
}

export async function probeRefused() {
  const refused = await Promise.all(ACCESSES.map((one) => one.isRefused()));
  return ACCESSES.filter((_, at) => refused[at]).map(({ permission }) => permission);
}
