import { Platform } from 'react-native';

import { PHONES } from '@/dev/phones';
import { devicePhone } from '@/lib/phone/native/device-phone';

import { device, onAndroid, resetDevice, stillHeld } from '../support/device';

const names = Object.keys(PHONES).filter((name) => PHONES[name].platform === Platform.OS);

async function probeAll() {
  const entries = Object.entries(devicePhone.probes.each);
  return Object.fromEntries(
    await Promise.all(entries.map(async ([name, probe]) => [name, await probe()])),
  );
}

test.each(names)(
  'the probes give the facts of %s, with no prompt and nothing held',
  async (name) => {
    resetDevice(name);
    // These two are constants, which the library reads once.
    const constants = onAndroid
      ? { build: { apiLevel: 36 } }
      : { device: { identifier: 'iPhone16,1', physical: true } };

    expect(await probeAll()).toEqual({ ...PHONES[name].values, ...constants });
    expect(device.prompts).toEqual([]);
    expect(stillHeld()).toEqual([]);
  },
);

test('the phone has a name that a buyer can read', () => {
  expect(devicePhone.identity).toEqual(
    onAndroid
      ? { platform: 'android', model: 'Samsung SM-A546B', osVersion: 'Android 16' }
      : { platform: 'ios', model: 'iPhone 15 Pro', osVersion: 'iOS 26.1' },
  );
});
