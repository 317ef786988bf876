import { NativeModules } from 'react-native';

import { expoModules } from './expo-modules';

// Imported before the app, this makes it a build without the local, NFC and Bluetooth modules.
expoModules.OnceoverHardware = null;
delete NativeModules.NfcManager;
delete NativeModules.BlePlx;
