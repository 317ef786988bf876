import type { CheckDef } from '@/lib/scan/check';
import { unlockWith } from '@/lib/trials/biometrics';
import { pulseMotor, watchButtons } from '@/lib/trials/controls';
import { readCard, readThermalState } from '@/lib/trials/system';

export const CONTROLS_CHECKS: CheckDef[] = [
  {
    id: 'controls.vibration',
    category: 'controls',
    title: 'Vibration',
    icon: 'vibrate',
    instructions: 'Hold the phone in your hand. You should feel three long pulses, with no rattle.',
    advice: 'Turn vibration on in the sound settings and battery saver off, then try again.',
    kind: 'hybrid',
    weight: 2,
    requires: ['vibration'],
    trial: pulseMotor,
  },
  {
    id: 'controls.buttons',
    category: 'controls',
    title: 'Volume and power buttons',
    icon: 'gesture-tap-button',
    instructions:
      'Press volume up, then volume down, then power. Power locks the phone, so be sure that you can unlock it.',
    advice: 'Take off the case and clean round the button. One that stays dead needs repair.',
    kind: 'hybrid',
    weight: 3,
    requires: [],
    parts: [
      { id: 'volumeUp', requires: 'volumeButtons' },
      { id: 'volumeDown', requires: 'volumeButtons' },
      { id: 'power', requires: 'powerButton' },
    ],
    trial: watchButtons,
  },
  {
    id: 'controls.fingerprint',
    category: 'controls',
    title: 'Fingerprint unlock',
    icon: 'fingerprint',
    instructions:
      'Touch the reader with a finger that is set up on this phone. It should be recognised.',
    advice:
      'Clean the reader and add the finger again in settings. If that won’t finish, it needs repair.',
    skipHint: 'Owner not with you?',
    kind: 'hybrid',
    weight: 2,
    requires: ['fingerprint'],
    trial: unlockWith('fingerprint'),
  },
  {
    id: 'controls.face',
    category: 'controls',
    title: 'Face unlock',
    icon: 'face-recognition',
    instructions: 'Show the phone a face that is set up on it. It should be recognised.',
    advice:
      'Clean the top of the screen and set up the face again. If that won’t finish, it needs repair.',
    skipHint: 'Owner not with you?',
    kind: 'hybrid',
    weight: 2,
    requires: ['face'],
    trial: unlockWith('face'),
  },
  {
    id: 'controls.sdcard',
    category: 'controls',
    title: 'SD card',
    icon: 'micro-sd',
    instructions: 'The phone looks at the memory card in its slot. It should be able to open it.',
    advice: 'Reseat the card, or try another to tell a bad card from a bad reader.',
    kind: 'auto',
    weight: 1,
    requires: ['sdCard'],
    trial: readCard,
  },
  {
    id: 'controls.thermal',
    category: 'controls',
    title: 'Thermal state',
    icon: 'fire',
    instructions: 'The phone says whether heat is slowing it down. It should not be overheating.',
    advice: 'Close other apps and let the phone cool. Heat while it is idle needs a repairer.',
    kind: 'auto',
    weight: 1,
    requires: ['thermalState'],
    trial: readThermalState,
  },
];
