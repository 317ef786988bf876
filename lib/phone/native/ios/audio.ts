import { iosHardware } from '@/modules/hardware';

import type { AudioRoute } from '../../readings';
import { through } from '../linked';
import { session } from '../session';
import { durationMs, followSound } from '../sound';
import { toWav } from './wav';

/** The clock starts a little after the sound does. */
const END_SLACK_MS = 500;

const ROUTES: Record<string, AudioRoute> = {
  builtInSpeaker: 'speaker',
  builtInReceiver: 'earpiece',
  headphones: 'wired',
  usbAudio: 'wired',
  lineOut: 'wired',
  bluetoothA2DP: 'bluetooth',
  bluetoothHFP: 'bluetooth',
  bluetoothLE: 'bluetooth',
};

const sleep = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));
const toRoutes = (ports: string[]) => ports.map((port) => ROUTES[port] ?? 'other');

export const readAudio = through(iosHardware)(async (hardware) => {
  const { outputs, volume } = await hardware.audio();
  return { outputs: toRoutes(outputs), volume };
});

export const openSound = session<'sound'>(async (scope) => {
  const hardware = iosHardware;
  if (!hardware) return 'unsupported';
  const { clip, earpiece } = scope.options;

  scope.onRelease(() => hardware.stopSound());
  await hardware.startSound(toWav(clip), earpiece);
  const [startedOn] = (await hardware.soundProgress()).outputs;
  followSound(scope, sleep, async (elapsedMs) => {
    const { outputs, playing } = await hardware.soundProgress();
    // A call stops the player. So do headphones coming out, which show as a change of route.
    if (!playing && outputs[0] === startedOn && elapsedMs < durationMs(clip) - END_SLACK_MS) {
      throw new Error('The sound was interrupted.');
    }
    return { route: toRoutes(outputs)[0] ?? null, finished: !playing };
  });
});
