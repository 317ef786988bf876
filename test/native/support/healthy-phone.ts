import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { motionAt } from '@/dev/simulator/body';
import { clipOf, voice } from '@/dev/simulator/voice';
import { makeTrial } from '@/lib/trials';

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
      touches: points.map(([pageX, pageY], identifier) => ({
        identifier,
        pageX,
        pageY,
        locationX: 0,
        locationY: 0,
      })),
    },
  });

async function turn() {
  for (let step = 0; step < 70; step++) {
    const {
      accelerometer: { x, y, z },
      gyroscope,
      compass,
    } = motionAt(step / 20);
    await act(async () => {
      sensors.accelerometer.send(onAndroid ? { x, y, z } : { x: -x, y: -y, z: -z });
      sensors.gyroscope.send(gyroscope);
      sensors.compass.send(compass);
      await jest.advanceTimersByTimeAsync(50);
    });
  }
}

/** Each value stands for a second. */
const inTurn = (values, send) => async () => {
  for (const value of values) {
    await happen(() => send(value));
    await pass(1000);
  }
};

const speak = () => repeat(32, (step) => hear(clipOf(voice, step / 10, 48_000).samples));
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
    const { width, height } = Dimensions.get('window');
    const [right, bottom] = [width - 9, height - 9];
    for (const corner of [
      [9, 9],
      [right, 9],
      [right, bottom],
      [9, bottom],
      [9, 9],
    ])
      touch('edge-grid', [corner]);
    touch('edge-grid', []);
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
  'camera.flash': () => press('Fire the flash'),
  'battery.charging': async () => {
    await plugIn();
    await pass(500);
    if (!onAndroid) await press('It’s a cable');
  },
  'battery.usb': plugIn,
  'connectivity.bluetooth': () => happen(() => advertise('AA:01')),
  'connectivity.gps': () => happen(() => sendFix()),
  'connectivity.nfc': () => happen(tapTag),
  'sensors.accelerometer': turn,
  'sensors.gyroscope': turn,
  'sensors.compass': turn,
  'sensors.proximity': inTurn([5, 0, 5], (distance) =>
    localModule.emit('onProximity', { distance }),
  ),
  'sensors.light': inTurn([300, 2], (illuminance) => sensors.light.send({ illuminance })),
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
