import type { CheckDef } from '@/lib/scan/check';
import { meterMicrophone, recordAndPlay } from '@/lib/trials/microphone';
import { playTone } from '@/lib/trials/tone';

export const AUDIO_CHECKS: CheckDef[] = [
  {
    id: 'audio.speaker',
    category: 'audio',
    title: 'Speaker',
    icon: 'volume-high',
    instructions:
      'Listen for two tones, left and then right. Both should be clear, with no crackle or buzz.',
    advice: 'Brush the speaker grille gently, and let it dry if it got wet.',
    kind: 'hybrid',
    weight: 3,
    requires: ['speaker'],
    trial: playTone('speaker', 'Were both tones clear?'),
  },
  {
    id: 'audio.earpiece',
    category: 'audio',
    title: 'Earpiece',
    icon: 'phone-in-talk',
    instructions:
      'Hold the phone to your ear, as in a call. You should hear clear tones from its top edge.',
    advice: 'Brush the slot above the screen, and check that no protector covers it.',
    kind: 'hybrid',
    weight: 2,
    requires: ['earpiece'],
    trial: playTone('earpiece', 'Were the tones clear at your ear?'),
  },
  {
    id: 'audio.microphone',
    category: 'audio',
    title: 'Microphone',
    icon: 'microphone',
    instructions: 'Stay quiet for a moment, then speak or clap. The bars should jump.',
    advice: 'Take off the case and clear the small hole beside the charging port.',
    kind: 'auto',
    weight: 3,
    requires: ['microphone'],
    permission: 'microphone',
    trial: meterMicrophone,
  },
  {
    id: 'audio.playback',
    category: 'audio',
    title: 'Record and playback',
    icon: 'record-rec',
    instructions:
      'Speak for three seconds, then listen. You should hear yourself clearly, and the recording is then dropped.',
    advice: 'Try a quieter place. A muffled voice often means a blocked microphone hole.',
    kind: 'hybrid',
    weight: 2,
    requires: ['microphone', 'speaker'],
    permission: 'microphone',
    trial: recordAndPlay,
  },
  {
    id: 'audio.wired',
    category: 'audio',
    title: 'Wired headphones',
    icon: 'headphones',
    instructions:
      'Plug in headphones, by jack or charging port. You should hear a tone on the left, then the right.',
    advice: 'Clear lint from the socket, and try another pair or adapter.',
    skipHint: 'No headphones with you?',
    kind: 'hybrid',
    weight: 1,
    requires: ['wiredAudio'],
    trial: playTone('wired', 'Was each side clear?'),
  },
  {
    id: 'audio.bluetooth',
    category: 'audio',
    title: 'Bluetooth headphones',
    icon: 'headphones-bluetooth',
    instructions:
      'Connect Bluetooth headphones or a speaker. You should hear two tones, with no drop-outs.',
    advice: 'Forget the headphones in Bluetooth settings, then pair them again.',
    skipHint: 'No headphones with you?',
    kind: 'hybrid',
    weight: 1,
    requires: ['bluetoothAudio'],
    trial: playTone('bluetooth', 'Were both tones clear?'),
  },
];
