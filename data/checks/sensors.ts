import type { CheckDef } from '@/lib/scan/check';
import { feelTilt, feelTurning, followNorth } from '@/lib/trials/motion';
import { senseNearness } from '@/lib/trials/proximity';
import { senseLight, sensePressure } from '@/lib/trials/surroundings';

export const SENSORS_CHECKS: CheckDef[] = [
  {
    id: 'sensors.accelerometer',
    category: 'sensors',
    title: 'Accelerometer',
    icon: 'spirit-level',
    instructions:
      'This sensor feels tilt. Tip the phone from side to side, and the bubble should follow.',
    advice: 'Restart the phone. If the screen never rotates either, the sensor needs repair.',
    kind: 'auto',
    weight: 2,
    requires: ['accelerometer'],
    trial: feelTilt,
  },
  {
    id: 'sensors.gyroscope',
    category: 'sensors',
    title: 'Gyroscope',
    icon: 'rotate-orbit',
    instructions:
      'This sensor feels turning. Twist and tip the phone every way, and all three lines should move.',
    advice: 'Restart the phone, rest it on a table for a moment, then try again.',
    kind: 'auto',
    weight: 2,
    requires: ['gyroscope'],
    trial: feelTurning,
  },
  {
    id: 'sensors.compass',
    category: 'sensors',
    title: 'Compass',
    icon: 'compass-outline',
    instructions: 'Hold the phone flat and turn slowly on the spot. The dial should turn with you.',
    advice: 'Take off any magnetic case, and wave the phone in a figure of eight.',
    kind: 'auto',
    weight: 1,
    requires: ['compass'],
    trial: followNorth,
  },
  {
    id: 'sensors.proximity',
    category: 'sensors',
    title: 'Proximity',
    icon: 'hand-back-right',
    instructions:
      'This sensor turns the screen off at your ear. Cover the top of the screen with your hand, then uncover it.',
    advice: 'Clean the top of the screen, and check that no protector covers the sensor.',
    kind: 'auto',
    weight: 2,
    requires: ['proximity'],
    trial: senseNearness,
  },
  {
    id: 'sensors.light',
    category: 'sensors',
    title: 'Ambient light',
    icon: 'white-balance-sunny',
    instructions:
      'Face the screen to a light, then cover its top with your hand. The reading should drop.',
    advice: 'Clean the top of the screen and try again in a brighter place.',
    kind: 'auto',
    weight: 1,
    requires: ['light'],
    trial: senseLight,
  },
  {
    id: 'sensors.barometer',
    category: 'sensors',
    title: 'Barometer',
    icon: 'gauge',
    instructions:
      'This sensor feels air pressure. Hold the phone still, and it should give a normal reading.',
    advice: 'Restart the phone, and let it dry if it got wet.',
    kind: 'auto',
    weight: 1,
    requires: ['barometer'],
    permission: 'motion',
    trial: sensePressure,
  },
];
