import { amount, choice } from './measure';

export const AUDIO_MEASURES = {
  route: choice('Played through', {
    speaker: 'Speaker',
    earpiece: 'Earpiece',
    wired: 'Wired headphones',
    bluetooth: 'Bluetooth',
    other: 'Another device',
  }),
  volumePercent: amount('Volume', '%'),
  riseDb: amount('Rise over quiet', 'dB'),
  recordedS: amount('Recorded', 's', 1),
};
