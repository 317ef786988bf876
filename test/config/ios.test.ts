import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';

import { CHECKS } from '@/data/checks';

import { autolinking, prebuild } from './support/expo-tools';

const folder = prebuild('ios');
const text = (path) => readFileSync(join(folder, 'ios', path), 'utf8');
const info = plist.parse(text('Onceover/Info.plist'));

afterAll(() => rmSync(folder, { recursive: true }));

const needing = (permission) => CHECKS.filter((check) => check.permission === permission);
const only = (id) => CHECKS.filter((check) => check.id === id);

const CHECKS_BY_KEY = {
  NFCReaderUsageDescription: only('connectivity.nfc'),
  NSBluetoothAlwaysUsageDescription: needing('bluetooth'),
  NSCameraUsageDescription: needing('camera'),
  NSFaceIDUsageDescription: only('controls.face'),
  NSLocationWhenInUseUsageDescription: needing('location'),
  NSMicrophoneUsageDescription: needing('microphone'),
  NSMotionUsageDescription: needing('motion'),
};

test.each(Object.entries(CHECKS_BY_KEY))('%s names the checks that need it', (key, checks) => {
  expect(checks).not.toEqual([]);
  for (const { title } of checks) expect(info[key].toLowerCase()).toContain(title.toLowerCase());
});

test('nothing else is asked for, "always" location included', () => {
  const others = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && !(key in CHECKS_BY_KEY),
  );
  expect(others).toEqual(['NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
  // The first belongs to the dev client, which strips it from any build but a debug one.
  expect(text('Onceover.xcodeproj/project.pbxproj')).toContain('Strip Local Network Keys');
});

test('nothing runs in the background, and no file is shared by itself', () => {
  expect(info).not.toHaveProperty('UIBackgroundModes');
  expect(info).not.toHaveProperty('UIFileSharingEnabled');
});

test('the app starts through a scene, without which iOS 27 stops it at launch', () => {
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  const delegate = text('Onceover/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('no hardware is required to install the app', () => {
  expect(info.UIRequiredDeviceCapabilities).toEqual(['arm64']);
});

test('the one entitlement is to read NFC tags', () => {
  expect(plist.parse(text('Onceover/Onceover.entitlements'))).toEqual({
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
  });
});

test('the barcode scanner is left out', () => {
  const properties = JSON.parse(text('Podfile.properties.json'));
  expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
});

test.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset', 'SplashScreenBackground.colorset'])(
  '%s has a dark form',
  (set) => expect(text(`Onceover/Images.xcassets/${set}/Contents.json`)).toContain('"dark"'),
);

test('autolinking finds the local module', () => {
  const { modules } = autolinking('resolve', 'apple');
  expect(modules.find(({ packageName }) => packageName === 'hardware')).toMatchObject({
    pods: [{ podName: 'OnceoverHardware' }],
    modules: [{ class: 'HardwareModule' }],
  });
});
