import { device, expoModule, hold, letGo, onAndroid, prompt } from './device';
import { localModule } from './local-module';
import { ExpoSQLite } from './sqlite-module';

const response = (granted) => ({ granted, status: granted ? 'granted' : 'denied' });
const look = (permission) => async () => response(device.granted.has(permission));
const ask = (permission) => async () => response(prompt(permission));

function sensor(name, androidType, event) {
  const module = expoModule(
    {
      isAvailableAsync: async () =>
        onAndroid
          ? device.facts.sensors.some(({ type }) => type === androidType)
          : device.facts.sensors[name],
      setUpdateInterval: async () => {},
    },
    [event],
  );
  return { module, send: (sample) => module.emit(event, { ...sample, timestamp: 1 }) };
}

export const sensors = {
  accelerometer: sensor('accelerometer', 1, 'accelerometerDidUpdate'),
  gyroscope: sensor('gyroscope', 4, 'gyroscopeDidUpdate'),
  compass: sensor('compass', 2, `magnetometer${onAndroid ? '' : 'Uncalibrated'}DidUpdate`),
  light: sensor('light', 5, 'lightSensorDidUpdate'),
  barometer: sensor('barometer', 6, 'barometerDidUpdate'),
};

const audioStream = expoModule(
  {
    async start() {
      if (!device.granted.has('microphone')) throw new Error('Recording permission not granted');
      device.held.add('microphone');
      if (!onAndroid) device.held.add('record-only mode');
    },
    stop: letGo('microphone'),
    release: letGo('audio stream'),
  },
  ['audioStreamBuffer'],
);

export const hear = (samples) =>
  audioStream.emit('audioStreamBuffer', {
    data: Int16Array.from(samples).buffer,
    sampleRate: 48_000,
    channels: 1,
  });

const location = expoModule(
  {
    hasServicesEnabledAsync: async () => device.facts.location.on,
    getForegroundPermissionsAsync: async () => ({
      ...response(device.granted.has('location')),
      ios: { scope: 'whenInUse', accuracy: device.refuses.has('precise') ? 'reduced' : 'full' },
    }),
    requestForegroundPermissionsAsync: ask('location'),
    async watchPositionImplAsync(watchId) {
      device.watchId = watchId;
      device.held.add('location');
    },
    removeWatchAsync: letGo('location'),
  },
  ['Expo.locationChanged', 'Expo.locationError'],
);

export function sendFix({
  accuracyM = 5,
  ageMs = 0,
  provider = 'gps',
  mock = false,
  speed = 0,
} = {}) {
  if (onAndroid) return localModule.emit('onFix', { provider, accuracyM, ageMs, mock });
  location.emit('Expo.locationChanged', {
    watchId: device.watchId,
    location: {
      coords: { latitude: 51.5, longitude: -0.1, accuracy: accuracyM, speed },
      timestamp: Date.now() - ageMs,
    },
  });
}

/** By the names that the libraries ask for. */
export const expoModules = {
  OnceoverHardware: localModule,
  ExponentAccelerometer: sensors.accelerometer.module,
  ExponentGyroscope: sensors.gyroscope.module,
  [onAndroid ? 'ExponentMagnetometer' : 'ExponentMagnetometerUncalibrated']: sensors.compass.module,
  ExpoLightSensor: sensors.light.module,
  ExpoBarometer: sensors.barometer.module,
  ExponentPedometer: {
    getPermissionsAsync: look('motion'),
    requestPermissionsAsync: ask('motion'),
  },
  // The Android build leaves it out.
  ExpoLocation: onAndroid ? null : location,
  ExpoAudio: {
    AudioPlayer: class {},
    AudioRecorder: class {},
    AudioStream: function AudioStream() {
      device.held.add('audio stream');
      return audioStream;
    },
    async setAudioModeAsync({ interruptionMode, allowsRecording }) {
      if (onAndroid) device.held.add('speakerphone');
      if (interruptionMode === 'doNotMix' && !allowsRecording)
        device.held.delete('record-only mode');
    },
    getRecordingPermissionsAsync: look('microphone'),
    requestRecordingPermissionsAsync: ask('microphone'),
  },
  ExpoCamera: {
    getCameraPermissionsAsync: look('camera'),
    requestCameraPermissionsAsync: ask('camera'),
  },
  ExpoBattery: expoModule({
    getBatteryLevelAsync: async () => device.charge.level,
    getBatteryStateAsync: async () => device.charge.state,
  }),
  ExpoBrightness: {
    getBrightnessAsync: async () => device.brightness,
    async setBrightnessAsync(level) {
      device.brightness = level;
      if (onAndroid) device.held.add('window brightness');
    },
    restoreSystemBrightnessAsync: letGo('window brightness'),
  },
  ExpoDevice: {
    isDevice: true,
    totalMemory: 8e9,
    ...(onAndroid
      ? {
          manufacturer: 'samsung',
          modelName: 'SM-A546B',
          osName: 'samsung/a54x/a54x:16/BP2A/A546BXXU:user/release-keys',
          osVersion: '16',
          platformApiLevel: 36,
          getPlatformFeaturesAsync: async () => [...device.facts.features, null],
        }
      : { modelId: 'iPhone16,1', modelName: 'iPhone 15 Pro', osName: 'iOS', osVersion: '26.1' }),
  },
  ExponentFileSystem: {
    getFreeDiskStorageAsync: async () => device.freeBytes,
    getTotalDiskCapacityAsync: async () => 128e9,
  },
  ExpoKeepAwake: {
    activate: (tag) => hold(`awake ${tag}`)(),
    deactivate: (tag) => letGo(`awake ${tag}`)(),
  },
  ExpoLocalAuthentication: {
    hasHardwareAsync: async () => device.facts.biometry.error !== -6,
    supportedAuthenticationTypesAsync: async () =>
      ({ none: [], touchId: [1], faceId: [2] })[device.facts.biometry.type],
    async authenticateAsync({ disableDeviceFallback }) {
      if (device.refuses.has('faceId')) device.facts.biometry.error = -6;
      if (device.facts.biometry?.error === -6) return { success: false, error: 'not_available' };
      const passcode = disableDeviceFallback ? 'user_cancel' : null;
      const errors = { biometric: null, passcode };
      const error = device.unlock in errors ? errors[device.unlock] : device.unlock;
      return { success: !error, error };
    },
    ...(onAndroid && { cancelAuthenticate: async () => {} }),
  },
  ExpoNavigationBar: {
    setHidden: (hidden) => (hidden ? hold : letGo)('hidden navigation bar')(),
    setStyle: async () => {},
  },
  ExpoSplashScreen: { preventAutoHideAsync: hold('splash'), hide: letGo('splash') },
  ExpoSQLite,
};
