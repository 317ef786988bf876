import type { Measured } from '@/lib/model/measures';
import { makeTone, type Note, type Side } from '@/lib/signals/clips';

import { asking, waiting } from '../findings';
import type { Scene } from '../scene';
import type { Rig, Trial } from '../trial';
import { pollUntil } from '../watching';
import { CUT_SHORT, play, untilAudible, untilPlayed, volumeMeasure } from './playing';
import { isHeadphones, notPlaying, type Output } from './scenes';

/** Time to read what to listen for. */
const READING_MS = 2_500;
/** Time to take the phone from the ear. Any longer, and a stuck sensor would hide the buttons. */
const LOWERING_MS = 4_000;

type Piece = [caption: string, side: Side, notes: Note[]];

const tune = (...pitchesHz: number[]) => pitchesHz.map((hz): Note => [0.4, hz]);

const eachSide = (left: string, right: string): Piece[] => [
  [left, 'left', tune(523, 659)],
  [right, 'right', tune(659, 784)],
];

const PROGRAMMES: Record<Output, Piece[]> = {
  // A loose or torn speaker rattles only at certain pitches.
  speaker: [...eachSide('Top', 'Bottom'), ['Low to high', 'both', [[2, 200, 6_000]]]],
  // Long enough to raise the phone to an ear.
  earpiece: [['Playing', 'both', tune(523, 659, 784, 659, 523, 659, 784, 659, 523)]],
  wired: eachSide('Left', 'Right'),
  bluetooth: eachSide('Left', 'Right'),
};

/**
 * The speaker check may have left the volume high, so headphones get a softer tone, and the 20 dB
 * or so that the top half of the volume adds is taken off again.
 */
const gainFor = (output: Output, volume: number) =>
  isHeadphones(output) ? 0.4 / 100 ** Math.max(0, volume - 0.5) : 1;

const played = (output: Output, { volumePercent }: Measured): Scene => ({
  surface: 'sound',
  output,
  caption: volumePercent ? `Played at ${volumePercent}% volume` : 'Played',
});

async function playProgramme(rig: Rig, output: Output, volume: number) {
  // Blanks the screen at the ear, so that a cheek cannot answer the check.
  const blanking = output === 'earpiece' ? await rig.openIfAble('proximity') : undefined;
  for (const [caption, playing, notes] of PROGRAMMES[output]) {
    rig.show({ surface: 'sound', output, playing, caption });
    const route = await play(rig, output, makeTone(notes, playing, gainFor(output, volume)));
    if (route === output) continue;
    await blanking?.release();
    return route;
  }
  if (blanking) rig.after(LOWERING_MS, blanking.release);
  return output;
}

async function leaveTimeToRead(rig: Rig) {
  await untilAudible(rig, 'speaker');
  rig.show({ surface: 'sound', output: 'speaker', caption: 'About to play' });
  rig.report(waiting('Get ready to listen', 'Nothing should crackle, buzz or rattle.', CUT_SHORT));
  await rig.wait(READING_MS);
}

export const playTone = ({ output, question }: { output: Output; question: string }): Trial => ({
  idle: notPlaying(output),
  recall: ({ measured }) => (measured.route === output ? played(output, measured) : undefined),
  async run(rig) {
    if (output === 'speaker' && !rig.record().measured.route) await leaveTimeToRead(rig);

    for (;;) {
      const volume = await untilPlayed(rig, output, (at) => playProgramme(rig, output, at));
      const measured = { route: output, ...(output === 'speaker' && volumeMeasure(volume)) };
      rig.measure(measured);
      rig.show(played(output, measured));
      rig.report(asking(question, 'If so, choose Pass.', { again: 'Play again' }));

      if (!isHeadphones(output)) return;
      await pollUntil(rig, 'audio', ({ outputs }) => !outputs.includes(output));
    }
  },
});
