import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { totalMemory } from 'expo-device';
import { File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, getTotalDiskCapacityAsync } from 'expo-file-system/legacy';

import type { ThermalLevel } from '@/lib/model/hardware';
import { sharedHardware } from '@/modules/hardware';

import type { BatteryReading, Readings } from '../readings';
import { through } from './linked';

const TEST_FILE_BYTES = 64 * 1024;
/** With less than this free, either system may refuse an app's writes. */
const NEARLY_FULL_BYTES = 50e6;
const NO_SPACE = /ENOSPC|no space|out of space|enough space/i;

const CHARGE_STATES: Record<BatteryState, BatteryReading['state']> = {
  [BatteryState.UNKNOWN]: 'unknown',
  [BatteryState.UNPLUGGED]: 'unplugged',
  [BatteryState.CHARGING]: 'charging',
  [BatteryState.FULL]: 'full',
  [BatteryState.NOT_CHARGING]: 'held',
};

/** All that iOS tells, and all that Android tells without the local module. */
export async function readCharge(): Promise<BatteryReading> {
  const [level, code] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  const state = CHARGE_STATES[code];
  const plug = state === 'unknown' || state === 'unplugged' ? 'none' : 'hidden';
  return { level, state, plug, temperatureC: null, rawVoltage: null };
}

/** The older calls count space as the system's settings do; `Paths` gives raw free blocks. */
export async function readStorage(): Promise<Readings['storage']> {
  const [freeBytes, totalBytes] = await Promise.all([
    getFreeDiskStorageAsync(),
    getTotalDiskCapacityAsync(),
  ]);
  return { freeBytes, totalBytes };
}

export async function writeTestFile(): Promise<Readings['testFile']> {
  const file = new File(Paths.cache, 'test-file.bin');
  const written = Uint8Array.from({ length: TEST_FILE_BYTES }, () => Math.random() * 256);
  try {
    file.create({ overwrite: true });
    file.write(written);
    const read = await file.bytes();
    const intact =
      read.length === TEST_FILE_BYTES && read.every((byte, at) => byte === written[at]);
    return { result: intact ? 'intact' : 'corrupt' };
  } catch (error) {
    if (NO_SPACE.test(String(error)) || (await getFreeDiskStorageAsync()) < NEARLY_FULL_BYTES) {
      return { result: 'full' };
    }
    throw error;
  } finally {
    if (file.exists) file.delete();
  }
}

export const readMemory = through(sharedHardware)(async (hardware) => {
  if (totalMemory === null) throw new Error('The phone did not give its memory size.');
  return { availableBytes: await hardware.availableMemory(), totalBytes: totalMemory };
});

/** `scale` names the system's levels, from 0. */
export const thermalReader = (scale: ThermalLevel[]) =>
  through(sharedHardware)(async (hardware) => {
    const status = await hardware.thermalStatus();
    if (status === null) return 'unsupported' as const;
    const level = scale[status];
    if (!level) throw new Error('The phone gave an unknown thermal state.');
    return { level };
  });
