import type { Clip } from '@/lib/model/hardware';
import type { AudioRoute, Readings } from '@/lib/phone/readings';
import { durationS } from '@/lib/signals/clips';

import { doubtful, linkTo, waiting } from '../findings';
import { gaugeScene } from '../gauge';
import type { Scene } from '../scene';
import type { Finding, Rig } from '../trial';
import { POLL_MS, pollUntil, showChanges, within } from '../watching';
import { isHeadphones, notPlaying, type Output } from './scenes';

const PLAYBACK_GRACE_MS = 5_000;
/** Below this, a torn speaker does not rattle and a healthy one sounds faint. */
const LEAST_SPEAKER_VOLUME = 0.5;

const STRAY_ROUTES: Record<AudioRoute, [title: string, detail: string]> = {
  wired: ['Wired headphones have the sound', 'Unplug them. If there are none, clean the socket.'],
  bluetooth: ['A Bluetooth device has the sound', 'Disconnect it, and the sound plays here.'],
  other: ['The sound went somewhere else', 'Disconnect anything that could take it, then retry.'],
  speaker: ['The loudspeaker had the sound', 'So this part was not tested.'],
  earpiece: ['The earpiece had the sound', 'So this part was not tested.'],
};

const strayedTo = (route: AudioRoute) =>
  doubtful(...STRAY_ROUTES[route], { again: 'Retry', hindrance: 'The sound went somewhere else.' });

export const CUT_SHORT = { hindrance: 'The check was left before it ended.' };

export const volumeMeasure = (volume: number) => ({ volumePercent: Math.round(100 * volume) });

/** What would keep a sound from being heard as it should be, and how to show that. */
function obstacleTo(
  rig: Rig,
  output: Output,
  { outputs, volume }: Readings['audio'],
): [Finding, Scene] | undefined {
  // The earpiece follows the call volume, which cannot be zero, and may outrank a headset.
  if (output === 'earpiece') return undefined;

  const tooQuiet = (title: string, detail: string): [Finding, Scene] => [
    waiting(title, detail, { hindrance: 'The volume was too low.' }),
    gaugeScene({ place: () => volume }, volumeMeasure(volume)),
  ];

  if (output === 'speaker') {
    // This comes first, so that nobody is told to turn up their headphones.
    const worn = outputs.find(isHeadphones);
    if (worn) return [strayedTo(worn), notPlaying(output)];
    if (volume >= LEAST_SPEAKER_VOLUME) return undefined;
    return tooQuiet('Turn the volume up to half', 'Or higher. The sound then plays by itself.');
  }

  if (!outputs.includes(output)) {
    return [
      waiting('Waiting for headphones', 'Keep them connected until you answer.', {
        hindrance: 'Headphones weren’t connected.',
        ...(output === 'bluetooth' && linkTo(rig, 'bluetooth')),
      }),
      { surface: 'link', contact: 'seeking', partner: 'headphones', caption: 'Not connected' },
    ];
  }
  if (volume > 0) return undefined;
  return tooQuiet('The volume is at zero', 'Turn it up a little, and the sound plays by itself.');
}

/** Answers the volume, once nothing is in the way. */
export async function untilAudible(rig: Rig, output: Output) {
  const show = showChanges(rig);
  for (;;) {
    const audio = await rig.read('audio');
    const obstacle = obstacleTo(rig, output, audio);
    if (!obstacle) return audio.volume;
    show(obstacle[1]);
    rig.report(obstacle[0]);
    await rig.wait(POLL_MS);
  }
}

/** Answers the route that had the clip when it ended or strayed, or none if an obstacle came up. */
export async function play(rig: Rig, output: Output, clip: Clip) {
  let end: (route?: AudioRoute) => void;
  const ended = new Promise<AudioRoute | undefined>((resolve) => (end = resolve));
  const sound = await rig.open('sound', { clip, earpiece: output === 'earpiece' }, (progress) => {
    if (progress.finished || progress.route !== output) end(progress.route);
  });

  let over = false;
  const obstructed = pollUntil(rig, 'audio', (audio) => over || !!obstacleTo(rig, output, audio));
  const stopped = Promise.race([ended, obstructed]);
  // Android holds timers back in a pause, so a single long one could run out at the ear.
  await Promise.race([stopped, rig.wait(1000 * durationS(clip))]);
  const route = await within(rig, PLAYBACK_GRACE_MS, stopped);
  over = true;
  await sound.release();
  return obstacleTo(rig, output, await rig.read('audio')) ? undefined : route || undefined;
}

/** Runs `perform` until all of its sound has come out of `output`, loud enough to be judged. */
export async function untilPlayed(
  rig: Rig,
  output: Output,
  perform: (volume: number) => Promise<AudioRoute | undefined>,
) {
  for (;;) {
    const volume = await untilAudible(rig, output);
    rig.report(waiting('Listen…', undefined, CUT_SHORT));
    const route = await perform(volume);
    if (route === output) return volume;
    if (!route) continue;

    rig.show(notPlaying(output));
    rig.report(strayedTo(route));
    const before = String((await rig.read('audio')).outputs);
    await pollUntil(rig, 'audio', ({ outputs }) => String(outputs) !== before);
  }
}
