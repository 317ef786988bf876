import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_PRESS_MS } from '@/constants/limits';
import { makeTrial } from '@/lib/trials';
import { COLUMNS, EDGE_CELLS, placeOf, ROWS } from '@/lib/trials/display/edge-grid';

import { canPass, happen, press, shownCheck } from './app';
import { moveApp } from './app-state';
import { device, onAndroid } from './device';
import { hear, sendFix, sensors } from './expo-modules';
import { localModule, pressVolume, reportLock } from './local-module';
import { advertise, tapTag } from './radio-modules';
import { pass } from './sessions';

export async function repeat(times, event) {
  for (let step = 0; step < times; step++) await happen(() => event(step));
}

/** During a drag on Android, only the page position can be trusted. */
const touch = (testID, points) =>
  fireEvent(screen.getByTestId(testID), 'responderMove', {
    nativeEvent: {
      touches: points.map(([pageX, pageY]) => ({ pageX, pageY, locationX: 0, locationY: 0 })),
    },
  });

const swing = (sensor, size) => () =>
  repeat(12, (step) => {
    const [sin, cos] = [Math.sin(step / 2), Math.cos(step / 2)];
    sensors[sensor].send({ x: size * sin * 0.8, y: size * sin * 0.6, z: size * cos });
  });

const hum = (size) => Array.from({ length: 4800 }, (_, at) => size * Math.sin(at / 10));
const speak = () => repeat(32, (step) => hear(hum(step < 8 ? 20 : 8000)));
const plugIn = () => happen(() => Object.assign(device.charge, { state: 2, plugged: 1 }));
const connect = (type, port) => () => happen(() => (device.output = onAndroid ? type : port));

async function leaveAndReturn(meanwhile = () => {}) {
  await happen(() => moveApp('background'));
  await happen(meanwhile);
  await happen(() => moveApp('active'));
}

/** What the user and the hardware do in the checks that do not run by themselves. */
const PARTS_PLAYED = {
  'display.edges': () => {
    const layout = { width: COLUMNS, height: ROWS };
    fireEvent(screen.getByTestId('edge-grid'), 'layout', { nativeEvent: { layout } });
    touch(
      'edge-grid',
      EDGE_CELLS.map(placeOf).map(({ column, row }) => [column + 0.5, row + 0.5]),
    );
  },
  'display.multitouch': () =>
    touch(
      'touch-pad',
      [10, 90].map((at) => [at, at]),
    ),
  'audio.microphone': speak,
  'audio.playback': speak,
  'audio.wired': connect(22, 'usbAudio'),
  'audio.bluetooth': connect(8, 'bluetoothA2DP'),
  'camera.lenses': async () => {
    await press('Try telephoto');
    if (onAndroid) await leaveAndReturn();
  },
  'battery.charging': async () => {
    await plugIn();
    await pass(500);
    if (!canPass()) await press('It’s a cable');
  },
  'battery.usb': plugIn,
  'connectivity.bluetooth': () => happen(() => advertise('AA:01')),
  'connectivity.gps': () => happen(() => sendFix()),
  'connectivity.nfc': () => happen(tapTag),
  'sensors.accelerometer': swing('accelerometer', 1),
  'sensors.gyroscope': swing('gyroscope', 2),
  'sensors.compass': swing('compass', 45),
  'sensors.proximity': () => happen(() => localModule.emit('onProximity', { distance: 0 })),
  'sensors.light': () => repeat(2, (step) => sensors.light.send({ illuminance: step ? 2 : 300 })),
  'sensors.barometer': () => happen(() => sensors.barometer.send({ pressure: 1013 })),
  'controls.buttons': async () => {
    await happen(() => ['up', 'down'].forEach(pressVolume));
    await leaveAndReturn(reportLock);
  },
};

/** From Home to a saved result, passing every check. */
export async function passFullScan() {
  await press('Full scan');
  for (let check = shownCheck(); check; check = shownCheck()) {
    const { startLabel, idle } = makeTrial(check.trial);
    if (startLabel) await press(startLabel);
    if (idle.fills) await pass(DOUBLE_PRESS_MS);
    for (const { name } of idle.fills ?? []) await press(`${name} screen. Next`);
    await PARTS_PLAYED[check.id]?.();

    for (let second = 0; second < 20 && !canPass(); second++) await pass(1000);
    // A check that turns out to be unavailable moves on by itself.
    if (shownCheck() !== check) continue;
    expect([check.id, canPass()]).toEqual([check.id, true]);
    await press('Pass');
  }
  await press('Save');
}
