import { SENSOR_LIMIT_MS } from '@/constants/limits';
import type { Clip } from '@/lib/model/hardware';
import { amplify, appendClip, durationS, loudnessDb } from '@/lib/signals/clips';
import { Span } from '@/lib/signals/span';
import { clamp } from '@/utils/numbers';

import { asking, doubtful, passing, waiting } from '../findings';
import type { Rig, Trial } from '../trial';
import { play, untilAudible } from './playing';
import { listen, POLL_MS, within } from '../watching';

export const METER_BARS = 30;
/** Anything quieter is the microphone's own hiss. */
const QUIETEST_DB = -70;
const CLEAR_RISE_DB = 15;
/** A microphone pops or fades in as it opens. */
const WARM_UP_CLIPS = 3;
const RECORDING_S = 3;

const ONLY_SILENCE = doubtful(
  'The microphone gives only silence',
  'Check that microphone access isn’t switched off for the whole phone. If it is on, choose Fail.',
  { again: 'Retry', flaw: { kind: 'no_reading', seen: 'Gave only silence.' } },
);

const withLevel = (levels: number[], db: number) =>
  [...levels, clamp(1 - db / QUIETEST_DB)].slice(-METER_BARS);

const hasHeadset = async (rig: Rig) => (await rig.readIfAble('audio'))?.outputs.includes('wired');

/** A headset's microphone would stand in for a dead built-in one. */
async function untilNoHeadset(rig: Rig) {
  while (await hasHeadset(rig)) {
    rig.report(
      waiting('Unplug the headphones', 'Their microphone would answer for the phone’s own.'),
    );
    await rig.wait(POLL_MS);
  }
}

/** Meters the microphone, and calls `onRise` whenever it is clearly over its quietest. */
async function meter(rig: Rig, onRise: (riseDb: number) => void) {
  const loudness = new Span();
  let levels: number[] = [];

  const microphone = await listen(rig, 'microphone', (clip) => {
    const db = loudnessDb(clip);
    levels = withLevel(levels, db);
    rig.show({ surface: 'meter', levels, caption: 'Listening' });
    if (levels.length <= WARM_UP_CLIPS || !Number.isFinite(db)) return;

    loudness.add(Math.max(QUIETEST_DB, db));
    const riseDb = db - loudness.low;
    if (riseDb >= CLEAR_RISE_DB) onRise(Math.round(riseDb));
  });

  const callOff = rig.after(SENSOR_LIMIT_MS, () => {
    if (!loudness.isEmpty) return;
    rig.report(ONLY_SILENCE);
  });
  return () => {
    callOff();
    return microphone.release();
  };
}

export const meterMicrophone: Trial = {
  idle: { surface: 'meter', levels: [], caption: 'Not listening' },
  async run(rig) {
    await untilNoHeadset(rig);
    rig.report(waiting('Speak or clap', 'Nothing is recorded.'));
    let riseDb: number | undefined;
    const stopMeter = await meter(rig, (rise) => (riseDb = Math.max(rise, riseDb ?? 0)));

    for (;;) {
      const heardDb = riseDb;
      if (await hasHeadset(rig)) break;
      if (heardDb !== undefined) {
        rig.measure({ riseDb: heardDb });
        return rig.report(passing('The microphone heard the sound rise.'));
      }
      await rig.wait(POLL_MS);
    }
    await stopMeter();
    return meterMicrophone.run(rig);
  },
};

export const recordAndPlay: Trial = {
  idle: { surface: 'meter', levels: [], caption: 'Ready to record' },
  startLabel: 'Record',
  async run(rig) {
    await untilNoHeadset(rig);
    rig.report(waiting('Speak now'));

    let levels: number[] = [];
    let take: Clip | undefined;
    let onRecorded: (recording: Clip) => void;
    const recorded = new Promise<Clip>((resolve) => (onRecorded = resolve));
    const microphone = await listen(rig, 'microphone', (clip) => {
      take = appendClip(take, clip);
      levels = withLevel(levels, loudnessDb(clip));
      rig.show({ surface: 'meter', levels, caption: 'Recording' });
      if (durationS(take) >= RECORDING_S) onRecorded(take);
    });
    const recording = await within(rig, 1000 * RECORDING_S + 2 * SENSOR_LIMIT_MS, recorded);
    await microphone.release();

    const silent = !Number.isFinite(loudnessDb(recording));
    rig.measure({ recordedS: durationS(recording) });
    if (!silent) {
      await untilAudible(rig);
      rig.show({ surface: 'meter', levels, caption: 'Playing back' });
      rig.report(waiting('Listen…'));
      amplify(recording);
      await play(rig, recording);
    }

    recording.samples.fill(0);
    rig.show({ surface: 'meter', levels, caption: 'Recording dropped' });
    rig.report(
      silent
        ? ONLY_SILENCE
        : asking('Was your voice clear?', 'If so, choose Pass.', { again: 'Record again' }),
    );
  },
};
