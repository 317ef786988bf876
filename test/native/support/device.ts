import { Platform } from 'react-native';

import { PHONES } from '@/dev/phones';

export const onAndroid = Platform.OS === 'android';

/** What lies below the native boundary. Tests change it, and the fake modules answer from it. */
export const device: any = {};

export function resetDevice(name = onAndroid ? 'android-complete' : 'iphone-pro') {
  Object.assign(device, {
    facts: JSON.parse(JSON.stringify(PHONES[name].values)),
    /** Hardware that is switched on, and settings that are not as they were found. */
    held: new Set(),
    granted: new Set(),
    refuses: new Set(),
    prompts: [],
    charge: { level: 0.8, state: 1, plugged: 0 },
    wear: { health: 2, cycles: null },
    /** Taken now, so that it runs on when a test stops the app's own timers. */
    setNativeTimer: setTimeout.bind(globalThis),
    freeBytes: 64e9,
    thermalStatus: 0,
    brightness: 0.4,
    volume: 0.5,
    /** A device type on Android and a port on iOS. It takes the sound, whatever was asked for. */
    output: null,
    sound: null,
    networks: { wifi: true, cellular: false, vpn: false },
    registered: true,
    bluetoothState: 'PoweredOn',
    /** What the user offers the prompt: "biometric", "passcode", or an error of the library's. */
    unlock: 'biometric',
    camera: { props: null, showing: null, mountError: null, paused: false, captures: [] },
  });
}

resetDevice();

export const hold = (name) => async () => void device.held.add(name);
export const letGo = (name) => async () => void device.held.delete(name);

export function prompt(permission) {
  device.prompts.push(permission);
  if (!device.refuses.has(permission)) device.granted.add(permission);
  return device.granted.has(permission);
}

const emitters = [];

/** An Expo module or shared object, whose functions can be spied on and whose listeners count. */
export function expoModule(members, events = []) {
  const module = new globalThis.expo.NativeModule();
  emitters.push({ module, events });
  return Object.defineProperties(module, Object.getOwnPropertyDescriptors(members));
}

export const stillHeld = () => [
  ...device.held,
  ...emitters.flatMap(({ module, events }) => events.filter((name) => module.listenerCount(name))),
];
