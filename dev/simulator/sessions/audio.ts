import { durationS } from '@/lib/signals/clips';

import { BROKEN_SOUNDS, clipOf, quietRoom, type Sound, voice } from '../voice';
import type { World } from '../world';
import type { Workbench } from './script';

function soundIn({ faults, troubles }: World): Sound {
  if (faults.microphone === 'frozen') return () => 0;
  const broken = (['static', 'hum', 'crackle'] as const).find((name) => troubles[name]);
  if (broken) return BROKEN_SOUNDS[broken];
  return troubles.saysNothing ? quietRoom : voice;
}

export const audioSessions = ({ session, getState, loudspeaker }: Workbench) => ({
  microphone: session('microphone', ({ emit, onRelease }) => {
    let seconds = 0;
    const timer = setInterval(() => {
      emit(clipOf(soundIn(getState()), seconds));
      seconds += 0.1;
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
