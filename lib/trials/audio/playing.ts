import type { Clip } from '@/lib/model/hardware';
import type { AudioRoute } from '@/lib/phone/readings';
import { durationS } from '@/lib/signals/clips';

import { waiting } from '../findings';
import type { Rig } from '../trial';
import { pollUntil, within } from '../watching';

const PLAYBACK_GRACE_MS = 5_000;

/** Plays a clip to its end, and answers every route that carried any of it. */
export async function play(rig: Rig, clip: Clip, earpiece = false): Promise<AudioRoute[]> {
  const routes = new Set<AudioRoute>();
  let onFinished = () => {};
  const finished = new Promise<void>((resolve) => (onFinished = resolve));

  const sound = await rig.open('sound', { clip, earpiece }, (progress) => {
    routes.add(progress.route);
    if (progress.finished) onFinished();
  });
  await within(rig, 1000 * durationS(clip) + PLAYBACK_GRACE_MS, finished);
  await sound.release();
  return [...routes];
}

/** Silence at zero volume would sound like a dead speaker. */
export const untilAudible = (rig: Rig) =>
  pollUntil(rig, 'audio', ({ volume }) => {
    if (volume > 0) return true;
    rig.report(waiting('The volume is at zero', 'Turn it up, and the sound plays by itself.'));
    return false;
  });
