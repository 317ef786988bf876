import { devicePhone } from '@/lib/phone/native/device-phone';

import { device, onAndroid, stillHeld } from '../support/device';

const PROMPTS = Object.entries({
  camera: ['camera'],
  microphone: ['microphone'],
  ...(onAndroid
    ? {
        location: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'],
        bluetooth: ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'],
      }
    : { location: ['location'], bluetooth: ['bluetooth'], motion: ['motion'] }),
});

test.each(PROMPTS)('%s is asked for once, and nothing with it', async (permission, prompts) => {
  expect(await devicePhone.request(permission)).toBe('granted');
  expect(await devicePhone.request(permission)).toBe('granted');
  expect(device.prompts).toEqual(prompts);
  expect(stillHeld()).toEqual([]);
});

test.each(PROMPTS)('a refusal of %s is reported', async (permission, prompts) => {
  device.refuses = new Set(prompts);
  expect(await devicePhone.request(permission)).toBe('denied');
  expect(stillHeld()).toEqual([]);
});
