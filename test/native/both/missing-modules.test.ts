import '../support/without-modules';

import { devicePhone } from '@/lib/phone/native/device-phone';

import { device, onAndroid } from '../support/device';
import { ONE_SECOND, open } from '../support/sessions';

async function answering(calls) {
  const names = Object.keys(calls);
  const answers = await Promise.all(names.map((name) => calls[name]()));
  return names.filter((_name, index) => answers[index] !== 'unsupported').sort();
}

test('the probes that need no missing module still answer', async () => {
  expect(await answering(devicePhone.probes.each)).toEqual(
    onAndroid ? ['build', 'features', 'refused'] : ['device', 'location', 'sensors'],
  );
});

test('battery and storage are still read, with no guess at the plug', async () => {
  device.charge.state = 2;
  expect(await answering(devicePhone.read)).toEqual(['battery', 'storage', 'testFile']);
  expect(await devicePhone.read.battery()).toMatchObject({ plug: 'hidden', temperatureC: null });
});

test.each([
  ['sound', { clip: ONE_SECOND, earpiece: false }],
  ['camera', { lens: 'main', torch: false }],
  ...['proximity', 'buttons', 'bluetooth', 'nfc'].map((name) => [name, null]),
  ...(onAndroid
    ? [
        ['location', null],
        ['vibration', { pattern: [0, 500] }],
      ]
    : []),
])('%s is unsupported', async (name, options) => {
  expect((await open(name, options)).hold).toBe('unsupported');
});

test('Bluetooth is not asked for', async () => {
  expect(await devicePhone.request('bluetooth')).toBe('unsupported');
  expect(device.prompts).toEqual([]);
});
