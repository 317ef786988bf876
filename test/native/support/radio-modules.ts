import { DeviceEventEmitter } from 'react-native';

import { device, hold, letGo, onAndroid, prompt } from './device';

const EMITTER = { addListener() {}, removeListeners() {} };

const bluetoothState = () =>
  onAndroid || device.granted.has('bluetooth') ? device.bluetoothState : 'Unauthorized';

export const BlePlx = {
  ...EMITTER,
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  createClient() {
    device.held.add('bluetooth manager');
    if (!onAndroid && !device.prompts.includes('bluetooth')) prompt('bluetooth');
  },
  async destroyClient() {
    device.held.delete('bluetooth manager');
    device.held.delete('bluetooth scan');
  },
  state: async () => bluetoothState(),
  startDeviceScan: hold('bluetooth scan'),
  stopDeviceScan: letGo('bluetooth scan'),
};

export function switchBluetooth(state) {
  device.bluetoothState = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

export const advertise = (id) =>
  DeviceEventEmitter.emit('ScanEvent', [null, { id, name: 'Kitchen speaker' }]);

export const failScan = (errorCode) =>
  DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);

let answerRequest = null;

/** Answers the request that is waiting on the iOS scan sheet. */
function answer(...result) {
  answerRequest?.(...result);
  answerRequest = null;
}

export function closeNfcSheet(code) {
  device.held.delete('nfc');
  answer(`NFCError:${code}`);
}

export const NfcManager = {
  ...EMITTER,
  isSupported: (_tech, done) => done(null, device.facts.nfc.present),
  isEnabled: (done) => done(null, device.facts.nfc.on),
  start: (done) => done(device.facts.nfc.present ? undefined : 'no nfc support'),
  registerTagEvent: (_options, done) => hold('nfc')().then(done),
  unregisterTagEvent: (done) => letGo('nfc')().then(done),
  requestTechnology(_techs, _options, done) {
    device.held.add('nfc');
    answerRequest = done;
  },
  cancelTechnologyRequest(done) {
    if (!device.held.has('nfc')) return done('Not even registered');
    closeNfcSheet(200);
    done();
  },
};

export function tapTag() {
  if (onAndroid) DeviceEventEmitter.emit('NfcManagerDiscoverTag', { id: '04A224E2C35E80' });
  else answer(null, 'Ndef');
}
