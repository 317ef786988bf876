import type { CheckDef } from '@/lib/scan/check';
import { readCharge, readTemperature, readVoltage } from '@/lib/trials/battery';
import { connectComputer, detectChargers } from '@/lib/trials/plugs';
import { readMemory, tryStorage } from '@/lib/trials/system';

export const BATTERY_CHECKS: CheckDef[] = [
  {
    id: 'battery.charge',
    category: 'battery_system',
    title: 'Battery charge',
    icon: 'battery-high',
    instructions: 'The phone should know how full its battery is. A low charge is no fault.',
    advice: 'Restart the phone. A battery that gives no level may be loose or not genuine.',
    kind: 'auto',
    weight: 2,
    requires: ['battery'],
    trial: readCharge,
  },
  {
    id: 'battery.temperature',
    category: 'battery_system',
    title: 'Battery temperature',
    icon: 'thermometer',
    instructions: 'The phone reads how warm its battery is. It should be 45\u00A0°C or less.',
    advice:
      'Unplug the phone and rest it for ten minutes. If it stays hot, have the battery looked at.',
    kind: 'auto',
    weight: 2,
    requires: ['batteryTemperature'],
    trial: readTemperature,
  },
  {
    id: 'battery.voltage',
    category: 'battery_system',
    title: 'Battery voltage',
    icon: 'sine-wave',
    instructions:
      'The phone reads its battery’s voltage. It should be in the normal range for a phone battery.',
    advice:
      'Charge the phone fully and read it again. If it is still odd, have the battery looked at.',
    kind: 'auto',
    weight: 1,
    requires: ['batteryVoltage'],
    trial: readVoltage,
  },
  {
    id: 'battery.charging',
    category: 'battery_system',
    title: 'Wired and wireless charging',
    icon: 'power-plug',
    instructions:
      'Plug in a charger, then unplug it and try a wireless pad if you have one. The phone should notice each.',
    advice: 'Clear lint from the port and try another charger. Take off the case for a pad.',
    skipHint: 'No charger with you?',
    kind: 'auto',
    weight: 3,
    requires: [],
    parts: [
      { id: 'cable', requires: 'cableCharging' },
      { id: 'pad', requires: 'wirelessCharging' },
    ],
    trial: detectChargers,
  },
  {
    id: 'battery.usb',
    category: 'battery_system',
    title: 'USB connection',
    icon: 'usb',
    instructions:
      'Connect the phone to a computer with a data cable. The computer should show the phone.',
    advice: 'Try another cable, as many carry power only, and allow the connection on the phone.',
    skipHint: 'No computer with you?',
    kind: 'hybrid',
    weight: 2,
    requires: [],
    trial: connectComputer,
  },
  {
    id: 'battery.storage',
    category: 'battery_system',
    title: 'Storage',
    icon: 'harddisk',
    instructions:
      'The phone writes a small file, reads it back and deletes it. Being nearly full is no fault.',
    advice: 'Back up the phone now: storage that changes a file can lose your data.',
    kind: 'auto',
    weight: 2,
    requires: [],
    trial: tryStorage,
  },
  {
    id: 'battery.memory',
    category: 'battery_system',
    title: 'Memory',
    icon: 'memory',
    instructions:
      'The phone reports the working memory that apps run in. Having little free is no fault.',
    advice: 'Restart the phone and read it again.',
    kind: 'auto',
    weight: 1,
    requires: ['memory'],
    trial: readMemory,
  },
];
