import { durationS } from '@/lib/signals/clips';

import { voiceAt } from '../voice';
import type { Workbench } from './script';

export const audioSessions = ({ session, getState, loudspeaker }: Workbench) => ({
  microphone: session('microphone', ({ emit, onRelease }) => {
    let seconds = 0;
    const timer = setInterval(() => {
      emit(voiceAt(seconds));
      if (getState().faults.microphone !== 'frozen') seconds += 0.1;
    }, 100);
    onRelease(() => clearInterval(timer));
  }),

  sound: session('sound', ({ options: { clip, earpiece }, emitAt, onRelease }) => {
    const { headphones, volume, faults } = getState();
    const route = headphones !== 'none' ? headphones : earpiece ? 'earpiece' : 'speaker';
    if (loudspeaker && !faults.sound) onRelease(loudspeaker(clip, volume));
    emitAt(0, { route, finished: false });
    emitAt(1000 * durationS(clip), { route, finished: true });
  }),
});
