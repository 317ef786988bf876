import { durationS } from '@/lib/signals/clips';
import { androidHardware } from '@/modules/hardware';

import type { AudioRoute } from '../../readings';
import { through } from '../linked';
import { session } from '../session';
import { bytesOf, followSound } from '../sound';

/** A resampled track can stop a little short of its last frame. */
const END_SLACK_S = 0.05;

/** By device type. Type 7, the Bluetooth link for calls, is left out: watches show up as it too. */
const ROUTES: Record<number, AudioRoute> = {
  1: 'earpiece',
  2: 'speaker',
  24: 'speaker',
  3: 'wired',
  4: 'wired',
  5: 'wired',
  11: 'wired',
  22: 'wired',
  8: 'bluetooth',
  23: 'bluetooth',
  26: 'bluetooth',
  27: 'bluetooth',
};

export const readAudio = through(androidHardware)(async (hardware) => {
  const { outputs, volume, maxVolume } = await hardware.audio();
  const routes = outputs.flatMap((type) => ROUTES[type] ?? []);
  return { outputs: [...new Set(routes)], volume: maxVolume > 0 ? volume / maxVolume : 0 };
});

export const openSound = session<'sound'>(async (scope) => {
  const hardware = androidHardware;
  if (!hardware) return 'unsupported';
  const { clip, earpiece } = scope.options;
  const lastFrame = Math.max(1, (durationS(clip) - END_SLACK_S) * clip.sampleRate);

  scope.onRelease(() => hardware.stopSound());
  await hardware.startSound(bytesOf(clip), clip.sampleRate, clip.channels, earpiece);
  // The end must be seen even while the app is paused, or the phone would stay in call mode.
  const sleep = (ms: number) => hardware.sleep(ms);
  followSound(scope, sleep, async () => {
    const { output, frame } = await hardware.soundProgress();
    const route = output === null ? null : (ROUTES[output] ?? 'other');
    return { route, finished: frame >= lastFrame };
  });
});
