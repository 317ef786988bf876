import type { Capability } from '@/lib/model/capability';
import type { CapabilityVerdicts } from '@/lib/model/verdict';
import type { Facts } from '@/lib/phone/facts';

import { CAMERA_PARTS } from './camera-parts';
import { notInBuild } from './reasons';

/** What a native module does, and the capabilities that are lost without it. */
type Tasks = Record<string, Capability[]>;

const LOCAL_MODULE: Tasks = {
  'play the test sounds': ['speaker', 'earpiece', 'wiredAudio', 'bluetoothAudio'],
  'list the cameras': Object.keys(CAMERA_PARTS) as Capability[],
  'read the memory': ['memory'],
  'read the networks': ['wifi', 'mobileNetwork'],
  'read the proximity sensor': ['proximity'],
  'watch the buttons': ['volumeButtons', 'powerButton'],
  'read the thermal state': ['thermalState'],
};

const LOCAL_MODULE_ON_ANDROID: Tasks = {
  'read the battery temperature': ['batteryTemperature'],
  'read the battery voltage': ['batteryVoltage'],
  'tell a cable from a charging pad': ['cableCharging', 'wirelessCharging'],
  'read GPS': ['gps'],
  'run the vibration motor': ['vibration'],
  'look for an SD card': ['sdCard'],
};

export const lacksLocalModule = (facts: Facts) => facts.localModule === 'unsupported';

/** These overrule the hardware: whatever the phone has, this build cannot test it. */
export function judgeMissingModules(facts: Facts): Partial<CapabilityVerdicts> {
  const lost: Tasks = {
    ...(lacksLocalModule(facts) && LOCAL_MODULE),
    ...(lacksLocalModule(facts) && facts.platform === 'android' && LOCAL_MODULE_ON_ANDROID),
    ...(facts.nfc === 'unsupported' && { 'read NFC': ['nfc'] }),
    ...(facts.bluetoothModule === 'unsupported' && { 'look for Bluetooth devices': ['bluetooth'] }),
  };

  return Object.fromEntries(
    Object.entries(lost).flatMap(([task, capabilities]) =>
      capabilities.map((capability) => [capability, notInBuild(task)]),
    ),
  );
}
