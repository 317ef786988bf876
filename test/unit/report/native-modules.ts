import { NativeModules } from 'react-native';

// Import this before the exporter. The libraries' own JavaScript then runs on these native
// modules, and on Expo's in-memory file system.

export const print = jest.fn();
export const share = jest.fn();
export const capture = jest.spyOn(NativeModules.RNViewShot, 'captureRef');

Object.assign(globalThis.expo.modules, {
  ExpoPrint: { printToFileAsync: print },
  ExpoSharing: { shareAsync: share },
});
