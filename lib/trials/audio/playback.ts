import { SENSOR_LIMIT_MS } from '@/constants/limits';
import type { Clip } from '@/lib/model/hardware';
import { amplify, appendClip, durationS, isDigitalSilence } from '@/lib/signals/clips';
import { voiceIn } from '@/lib/signals/voice';

import { asking, doubtful, waiting } from '../findings';
import type { Rig, Trial } from '../trial';
import { within } from '../watching';
import { hasHeadset, onlySilence, openMeter, untilNoHeadset } from './hearing';
import { CUT_SHORT, play, untilPlayed } from './playing';

const RECORDING_S = 3;
/** The recording is short, and the user judges it too. */
const LEAST_VOICE = 1 / 3;
const DROPPED = 'Recording dropped';

const again = 'Record again';
const WAS_IT_CLEAR = asking('Was your voice clear?', 'If so, choose Pass.', { again });
const NO_VOICE = doubtful(
  'No voice was recorded',
  'Try again, and talk all the way through. If you did, choose Fail.',
  { again, hindrance: 'No voice was recorded.' },
);
const HEADSET = doubtful('Headphones took the recording', 'Unplug them, and record again.', {
  again,
  hindrance: 'Headphones took the recording.',
});

async function record(rig: Rig) {
  let take: Clip | undefined;
  let onRecorded: (recording: Clip) => void;
  const recorded = new Promise<Clip>((resolve) => (onRecorded = resolve));
  const meter = await openMeter(rig, 'Recording', (clip) => {
    take = appendClip(take, clip);
    if (durationS(take) >= RECORDING_S) onRecorded(take);
  });
  const recording = await within(rig, 1000 * RECORDING_S + 2 * SENSOR_LIMIT_MS, recorded);
  await meter.release();
  return { recording, meter };
}

export const recordAndPlay: Trial = {
  idle: { surface: 'meter', levels: [], caption: 'Ready to record' },
  recall: ({ measured }) =>
    measured.recordedS ? { surface: 'meter', levels: [], caption: DROPPED } : undefined,
  startLabel: 'Record',
  async run(rig) {
    await untilNoHeadset(rig);
    rig.report(waiting('Speak now', 'Keep talking until the bars reach the end.', CUT_SHORT));
    const { recording, meter } = await record(rig);
    rig.measure({ recordedS: durationS(recording) });

    let finding = voiceIn(meter.moments) > LEAST_VOICE ? WAS_IT_CLEAR : NO_VOICE;
    if (await hasHeadset(rig)) finding = HEADSET;
    else if (isDigitalSilence(recording)) finding = onlySilence(rig);
    else {
      // Played even without a voice, since static tells the user what is wrong.
      amplify(recording);
      await untilPlayed(rig, 'speaker', () => {
        meter.show('Playing back');
        return play(rig, 'speaker', recording);
      });
    }

    recording.samples.fill(0);
    meter.show(DROPPED);
    rig.report(finding);
  },
};
