import { device, expoModule, hold, letGo, onAndroid } from './device';

const playedMs = () => Math.min(Date.now() - device.sound.startedAt, device.sound.lengthMs);

function play(sound) {
  device.held.add('sound');
  device.sound = { ...sound, startedAt: Date.now() };
}

const shared = {
  availableMemory: async () => 3e9,
  thermalStatus: async () => device.thermalStatus,
  cameras: async () => device.facts.cameras,
  async startProximity() {
    device.held.add('proximity');
    localModule.emit('onProximity', { distance: onAndroid ? 5 : 1 });
    return true;
  },
  stopProximity: letGo('proximity'),
  startButtons: hold('buttons'),
  stopButtons: letGo('buttons'),
  stopSound: letGo('sound'),
};

const android = {
  sensors: async () => device.facts.sensors,
  async audio() {
    const { outputs, inputs } = device.facts.audioDevices;
    const connected = [...outputs, ...(device.output ? [device.output] : [])];
    return { outputs: connected, inputs, volume: device.volume * 16, maxVolume: 16 };
  },
  battery: async () => ({
    ...device.facts.battery,
    ...device.wear,
    plugged: device.charge.plugged,
  }),
  biometrics: async () => device.facts.biometrics,
  volumes: async () => device.facts.volumes,
  wifi: async () => device.facts.wifi,
  bluetooth: async () => device.facts.bluetooth,
  gps: async () => device.facts.gps,
  telephony: async () => device.facts.telephony,
  serviceState: async () => ({
    state: device.registered ? 0 : 1,
    registrations: [{ cellular: true, registered: device.registered, emergency: false }],
  }),
  networks: async () => [{ internet: true, ...device.networks }],
  hasVibrator: async () => device.facts.vibrator.present,
  startVibration: hold('vibration'),
  stopVibration: letGo('vibration'),
  startSound: async (bytes, rate, channels, earpiece) =>
    play({ bytes, rate, earpiece, lengthMs: (1000 * bytes.length) / (2 * channels * rate) }),
  soundProgress: async () => ({
    output: device.output ?? (device.sound.earpiece ? 1 : 2),
    frame: Math.floor((playedMs() * device.sound.rate) / 1000),
  }),
  startGps: async () => device.facts.gps.present && Boolean(device.held.add('location')),
  stopGps: letGo('location'),
  sleep: (ms) => new Promise((resolve) => device.setNativeTimer(resolve, ms)),
  holdEdgeGestures: (held) => (held ? hold : letGo)('edge gestures')(),
};

const ACCESS = ['undetermined', 'restricted', 'denied', 'granted'];
const ports = () => [
  device.output ??
    (device.held.has('sound') && device.sound.earpiece ? 'builtInReceiver' : 'builtInSpeaker'),
];

const ios = {
  access: async () =>
    Object.fromEntries(
      Object.entries(device.facts.access).map(([name, access]) => {
        // Location has a code of its own for "while using the app".
        const granted = name === 'location' ? 4 : 3;
        return [name, device.granted.has(name) ? granted : ACCESS.indexOf(access)];
      }),
    ),
  biometry: async () => ({
    type: ['none', 'touchId', 'faceId'].indexOf(device.facts.biometry.type),
    error: device.facts.biometry.error ?? 0,
  }),
  hasPath: async (cellular) => device.networks[cellular ? 'cellular' : 'wifi'],
  radioTechnologies: async () => (device.registered ? ['CTRadioAccessTechnologyLTE'] : []),
  excludeFromBackup: async () => {},
  audio: async () => ({
    outputs: device.held.has('record-only mode') ? [] : ports(),
    volume: device.volume,
  }),
  async startSound(bytes, earpiece) {
    const wav = Buffer.from(bytes);
    play({ bytes, earpiece, lengthMs: (1000 * wav.readUInt32LE(40)) / wav.readUInt32LE(28) });
  },
  soundProgress: async () => ({ outputs: ports(), playing: playedMs() < device.sound.lengthMs }),
  setVolume: async (volume) => void setTimeout(() => moveVolume(volume), 100),
};

export const localModule = onAndroid
  ? expoModule({ ...shared, ...android }, [
      'onProximity',
      'onKey',
      'onScreenOff',
      'onFix',
      'onSatellites',
    ])
  : expoModule({ ...shared, ...ios }, ['onProximity', 'onVolume', 'onLock', 'onScreenshot']);

export function moveVolume(to) {
  const before = device.volume;
  device.volume = Math.min(1, Math.max(0, to));
  if (device.volume !== before) localModule.emit('onVolume', { before, after: device.volume });
}

export function pressVolume(direction) {
  if (onAndroid) localModule.emit('onKey', { keyCode: direction === 'up' ? 24 : 25 });
  else moveVolume(device.volume + (direction === 'up' ? 1 : -1) / 16);
}

export const reportLock = () => localModule.emit(onAndroid ? 'onScreenOff' : 'onLock', {});
