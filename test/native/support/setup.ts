import { Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

import { moveApp } from './app-state';
import { NativeCamera } from './camera-view';
import { device, onAndroid, prompt, resetDevice } from './device';
import { expoModules } from './expo-modules';
import { BlePlx, NfcManager } from './radio-modules';

jest.unmock('expo-file-system/legacy');

// Modules that are not listed here keep the stand-ins that jest-expo gives them.
const core = jest.requireMock('expo-modules-core');
const { requireOptionalNativeModule, requireNativeViewManager } = core;
core.requireOptionalNativeModule = (name) =>
  name in expoModules ? expoModules[name] : requireOptionalNativeModule(name);
core.requireNativeModule = (name) => {
  const module = core.requireOptionalNativeModule(name);
  if (!module) throw new Error(`Cannot find native module '${name}'`);
  return module;
};
core.requireNativeViewManager = (name) =>
  name === 'ExpoCamera' ? NativeCamera : requireNativeViewManager(name);

const SHARED_NAMES = { CAMERA: 'camera', RECORD_AUDIO: 'microphone' };

function shortName(permission) {
  const name = permission.replace('android.permission.', '');
  return SHARED_NAMES[name] ?? name;
}

Object.assign(NativeModules, {
  BlePlx,
  NfcManager,
  PermissionsAndroid: {
    checkPermission: async (name) => device.granted.has(shortName(name)),
    requestMultiplePermissions: async (names) =>
      Object.fromEntries(
        names.map((name) => [name, prompt(shortName(name)) ? 'granted' : 'denied']),
      ),
  },
});

if (onAndroid)
  Object.defineProperty(Platform, 'Version', { get: () => device.facts.build.apiLevel });

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
  for (const file of Paths.document.list()) file.delete();
  moveApp('active');
});
