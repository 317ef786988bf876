import { devicePhone } from '@/lib/phone/native/device-phone';

import { device, onAndroid, stillHeld } from '../support/device';
import { sendFix } from '../support/expo-modules';
import { advertise, failScan, switchBluetooth, tapTag } from '../support/radio-modules';
import { open, pass } from '../support/sessions';

describe('Bluetooth', () => {
  const radio = (on) => ({ type: 'radio', on });

  beforeEach(() => devicePhone.request('bluetooth'));

  test('reports devices without their names', async () => {
    const { events } = await open('bluetooth');
    advertise('AA:01');
    expect(events).toEqual([radio(true), { type: 'device', key: 'AA:01' }]);
  });

  test('waits out an unknown state, and scans only while the radio is on', async () => {
    device.bluetoothState = 'Unknown';
    const [{ events, errors }] = await Promise.all([
      open('bluetooth'),
      jest.advanceTimersByTimeAsync(5000),
    ]);
    expect(events).toEqual([]);

    for (const state of ['PoweredOn', 'PoweredOff', 'PoweredOn']) {
      if (state === 'PoweredOff') failScan(102);
      switchBluetooth(state);
      await pass();
      expect(device.held.has('bluetooth scan')).toBe(state === 'PoweredOn');
    }
    advertise('AA:01');
    expect(events).toEqual([
      radio(true),
      radio(false),
      radio(true),
      { type: 'device', key: 'AA:01' },
    ]);
    expect(errors).toEqual([]);
  });

  test.each([
    ['Unsupported', 'unsupported'],
    ['Unauthorized', 'denied'],
  ])('in the state %s is %s', async (state, refusal) => {
    device.bluetoothState = state;
    expect((await open('bluetooth')).hold).toBe(refusal);
  });

  test.each([
    [600, /Cannot start scanning/],
    [601, /Location services are disabled/],
  ])('passes on scan error %d, which comes after the scan has "started"', async (code, message) => {
    const { errors } = await open('bluetooth');
    failScan(code);
    expect(errors.map(String)).toEqual([expect.stringMatching(message)]);
  });
});

describe('location', () => {
  test('gives a fix’s accuracy and age, and never where it is', async () => {
    await devicePhone.request('location');
    const { events } = await open('location');
    sendFix({ accuracyM: 4, ageMs: 90_000 });
    const origin = onAndroid ? { source: 'satellites' } : { source: 'hidden', hasSpeed: true };
    expect(events).toEqual([{ type: 'fix', accuracyM: 4, ageMs: 90_000, ...origin }]);
  });

  test('that is only approximate is reported, and starts nothing', async () => {
    device.refuses.add(onAndroid ? 'ACCESS_FINE_LOCATION' : 'precise');
    expect(await devicePhone.request('location')).toBe('granted');
    expect((await open('location')).events).toEqual([{ type: 'approximate' }]);
    expect(stillHeld()).toEqual([]);
  });
});

test('NFC reports a tag, and nothing about it', async () => {
  const { events } = await open('nfc');
  tapTag();
  await pass();
  expect(events).toEqual(['tag']);
});

test('NFC that is released while it waits reports nothing', async () => {
  const { events, errors, release } = await open('nfc');
  expect(stillHeld()).toEqual(['nfc']);
  await release();
  tapTag();
  await pass();
  expect([...events, ...errors]).toEqual([]);
});
