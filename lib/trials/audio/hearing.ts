import { RESTART_ADVICE } from '@/lib/model/flaw';
import type { Clip } from '@/lib/model/hardware';
import { createEar, type Moment, MOMENTS_PER_S } from '@/lib/signals/moments';
import { quantile } from '@/lib/signals/points';
import { VOICE_WINDOW } from '@/lib/signals/voice';
import { clamp } from '@/utils/numbers';

import { doubtful, waiting } from '../findings';
import type { Scene } from '../scene';
import type { Rig } from '../trial';
import { listen, POLL_MS } from '../watching';
import { METER_BARS } from './scenes';

const MOMENTS_PER_BAR = MOMENTS_PER_S / 10;
/** From a quiet room to a raised voice. */
const [EMPTY_BAR_DB, FULL_BAR_DB] = [-85, -20];

export const NOT_LISTENING: Scene = { surface: 'meter', levels: [], caption: 'Not listening' };

export function onlySilence({ platform }: Rig) {
  const advice =
    platform === 'android'
      ? 'Switch on the phone’s microphone access.'
      : 'End any call that may be using it.';
  return doubtful(
    'The microphone gives only silence',
    `${advice} If speaking shows nothing, choose Fail.`,
    {
      again: 'Retry',
      flaw: {
        kind: 'no_reading',
        seen: 'Gave only silence.',
        advice: `${advice} ${RESTART_ADVICE}`,
      },
    },
  );
}

export const hasHeadset = async (rig: Rig) =>
  (await rig.readIfAble('audio'))?.outputs.includes('wired');

/** A headset's microphone would stand in for a dead built-in one. */
export async function untilNoHeadset(rig: Rig) {
  while (await hasHeadset(rig)) {
    rig.show(NOT_LISTENING);
    rig.report(
      waiting('Unplug the headphones', 'Their microphone would answer for the phone’s own.', {
        hindrance: 'Headphones were plugged in.',
      }),
    );
    await rig.wait(POLL_MS);
  }
}

/** Shows the microphone on the meter, and keeps the last few seconds of what it hears. */
export async function openMeter(rig: Rig, caption: string, onClip: (clip: Clip) => void) {
  const ear = createEar();
  const moments: Moment[] = [];
  const undrawn: number[] = [];
  let levels: number[] = [];
  const show = (words: string) => rig.show({ surface: 'meter', levels, caption: words });

  const { release } = await listen(rig, 'microphone', (clip) => {
    const drawn = levels;
    for (const moment of ear(clip)) {
      if (moments.push(moment) > VOICE_WINDOW) moments.shift();
      if (undrawn.push(moment.db) < MOMENTS_PER_BAR) continue;
      const level =
        (quantile(undrawn.splice(0), 0.5) - EMPTY_BAR_DB) / (FULL_BAR_DB - EMPTY_BAR_DB);
      levels = [...levels, clamp(level)].slice(-METER_BARS);
    }
    if (levels !== drawn) show(caption);
    onClip(clip);
  });
  return { moments, show, release };
}
