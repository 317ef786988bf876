import type { AudioRoute } from '@/lib/phone/readings';
import { makeTone, type Side } from '@/lib/signals/clips';

import { asking, doubtful, linkTo, waiting } from '../findings';
import type { Rig, Trial } from '../trial';
import { play, untilAudible } from './playing';
import { pollUntil } from '../watching';

type Output = Exclude<AudioRoute, 'other'>;

const NOTE_S = 0.4;
/** Time to take the phone from the ear. Any longer, and a stuck sensor would hide the buttons. */
const LOWERING_MS = 4_000;
const LEFT_THEN_RIGHT: [Side, number[]][] = [
  ['left', [523, 659]],
  ['right', [659, 784]],
];
/** Long enough to raise the phone to an ear. */
const EARPIECE_TUNE: [Side, number[]][] = [['both', [523, 659, 784, 659, 523, 659, 784, 659, 523]]];

const STRAY_ROUTES: Record<AudioRoute, [title: string, detail: string]> = {
  wired: ['Wired headphones have the sound', 'Unplug them, and the tone plays again.'],
  bluetooth: ['A Bluetooth device has the sound', 'Disconnect it, and the tone plays again.'],
  other: ['The sound went somewhere else', 'Disconnect anything that could take it, then retry.'],
  speaker: ['The loudspeaker had the sound', 'So this part was not tested.'],
  earpiece: ['The earpiece had the sound', 'So this part was not tested.'],
};

async function untilConnected(rig: Rig, output: 'wired' | 'bluetooth') {
  const settings = output === 'bluetooth' ? linkTo(rig, 'bluetooth') : undefined;
  await pollUntil(rig, 'audio', ({ outputs }) => {
    if (outputs.includes(output)) return true;
    rig.show({
      surface: 'link',
      contact: 'seeking',
      partner: 'headphones',
      caption: 'Not connected',
    });
    rig.report(waiting('Waiting for headphones', 'The tone plays once they connect.', settings));
    return false;
  });
}

/** Answers the route that took the sound in place of `output`, if one did. */
async function playThrough(rig: Rig, output: Output) {
  const earpiece = output === 'earpiece';
  rig.report(waiting('Listen…'));
  for (const [side, pitches] of earpiece ? EARPIECE_TUNE : LEFT_THEN_RIGHT) {
    rig.show({ surface: 'sound', playing: side, stereo: !earpiece });
    const routes = await play(rig, makeTone(pitches, NOTE_S, side), earpiece);
    const stray = routes.find((route) => route !== output);
    if (stray) return stray;
  }
  return undefined;
}

export const playTone = ({ output, question }: { output: Output; question: string }): Trial => ({
  idle: { surface: 'sound', playing: null, stereo: output !== 'earpiece' },
  async run(rig) {
    for (;;) {
      if (output === 'wired' || output === 'bluetooth') await untilConnected(rig, output);
      // The earpiece follows the call volume, which cannot be zero.
      if (output !== 'earpiece') await untilAudible(rig);

      // Blanks the screen at the ear, so that a cheek cannot answer the check.
      const blanking = output === 'earpiece' ? await rig.openIfAble('proximity') : undefined;
      const stray = await playThrough(rig, output);
      rig.show({ surface: 'sound', playing: null, stereo: output !== 'earpiece' });
      rig.measure({ route: stray ?? output });
      if (!stray) {
        rig.report(asking(question, 'If so, choose Pass.', { again: 'Play again' }));
        await rig.wait(LOWERING_MS);
        return blanking?.release();
      }

      await blanking?.release();
      rig.report(doubtful(...STRAY_ROUTES[stray], { again: 'Retry' }));
      const before = String((await rig.read('audio')).outputs);
      await pollUntil(rig, 'audio', ({ outputs }) => String(outputs) !== before);
    }
  },
});
