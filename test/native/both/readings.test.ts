import { File, Paths } from 'expo-file-system';

import { devicePhone } from '@/lib/phone/native/device-phone';

import { device, onAndroid } from '../support/device';
import { spyOn } from '../support/sessions';

const { read } = devicePhone;

test('storage and memory are given in bytes', async () => {
  expect(await read.storage()).toEqual({ freeBytes: 64e9, totalBytes: 128e9 });
  expect(await read.memory()).toEqual({ availableBytes: 3e9, totalBytes: 8e9 });
});

test('an unknown battery level is passed on as it is', async () => {
  device.charge = { level: -1, state: 0, plugged: 0 };
  expect(await read.battery()).toMatchObject({ level: -1, state: 'unknown', plug: 'none' });
});

test('each thermal status has the system’s own name, and an unknown one is an error', async () => {
  const names = onAndroid
    ? ['none', 'light', 'moderate', 'severe', 'critical', 'emergency', 'shutdown']
    : ['nominal', 'fair', 'serious', 'critical'];
  for (const [status, level] of names.entries()) {
    device.thermalStatus = status;
    expect(await read.thermal()).toEqual({ level });
  }
  device.thermalStatus = names.length;
  await expect(read.thermal()).rejects.toThrow('unknown thermal state');
});

test.each([
  [{ wifi: true, cellular: false }, true, { wifi: true, mobile: true }],
  [{ wifi: true, cellular: false }, false, { wifi: true, mobile: false }],
  [{ wifi: false, cellular: true }, false, { wifi: false, mobile: !onAndroid }],
])('traffic on %o, registered %s, reads %o', async (networks, registered, reading) => {
  Object.assign(device, { networks, registered });
  expect(await read.network()).toMatchObject(reading);
});

describe('the test file', () => {
  const failWrites = (message) =>
    spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error(message);
    });

  afterEach(() => expect(Paths.cache.list()).toEqual([]));

  test('reads back what it wrote', async () => {
    expect(await read.testFile()).toEqual({ result: 'intact' });
  });

  test.each([
    ['changed', (bytes) => bytes.map((byte, at) => (at === 9000 ? byte ^ 1 : byte))],
    ['cut short', (bytes) => bytes.slice(0, 100)],
  ])('notices a file that comes back %s', async (_how, spoil) => {
    spyOn(File.prototype, 'bytes').mockImplementation(async function () {
      return spoil(this.bytesSync());
    });
    expect(await read.testFile()).toEqual({ result: 'corrupt' });
  });

  test.each([
    ['write failed: ENOSPC (No space left on device)', 200e6],
    ['Das Volume ist voll.', 0],
  ])('knows a full disk by "%s" with %d bytes free', async (message, freeBytes) => {
    device.freeBytes = freeBytes;
    failWrites(message);
    expect(await read.testFile()).toEqual({ result: 'full' });
  });

  test('blames neither the disk nor its fullness for any other error', async () => {
    failWrites('Missing permission');
    await expect(read.testFile()).rejects.toThrow('Missing permission');
  });
});
