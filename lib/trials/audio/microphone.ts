import { SENSOR_LIMIT_MS } from '@/constants/limits';
import { durationS, isDigitalSilence } from '@/lib/signals/clips';
import { MOMENTS_PER_S } from '@/lib/signals/moments';
import { isDin, measureVoice, voiceIn } from '@/lib/signals/voice';

import { doubtful, passing, waiting } from '../findings';
import { gaugeScene } from '../gauge';
import type { Rig, Trial } from '../trial';
import { POLL_MS } from '../watching';
import { hasHeadset, NOT_LISTENING, onlySilence, openMeter, untilNoHeadset } from './hearing';

/** Time to read the instructions and say something. */
const SPEAKING_MS = 8_000;
/** Any microphone may give silence for less than this as it opens. */
const OPENING_MS = 500;
/** Silence, a din or a stalled stream must last this long to undo a voice. */
const LAPSE_MS = 3_000;
const LAPSE_MOMENTS = (LAPSE_MS / 1000) * MOMENTS_PER_S;
/** Time to press Pass. It has an end, as a microphone that dies to a hiss sounds like a quiet room. */
const ANSWERING_MS = 10_000;
const LOUDEST_RISE_DB = 70;

const NO_VOICE = { hindrance: 'No voice was heard.' };
const SPEAK = waiting('Say a sentence', 'Nothing is recorded.', NO_VOICE);
const SPEAK_UP = waiting(
  'No voice heard yet',
  'Keep talking, close to the bottom edge. If the bars ignore you, choose Fail.',
  NO_VOICE,
);
const HEARD = passing('The microphone heard a voice.');
const SPEAK_AGAIN = waiting('Say something more', 'That shows the microphone is still working.', {
  hindrance: 'A voice was heard at first, but not later.',
});
const STOPPED = doubtful('The microphone stopped', 'A call or another app may have taken it.', {
  again: 'Retry',
  hindrance: 'The microphone stopped part-way.',
});

/** Judges the microphone for as long as it is the phone's own. */
async function judgeUntilHeadset(rig: Rig) {
  let clipAt = Infinity;
  let silentMs = 0;
  /** Some phones mute all that is not speech, so once they have heard some, silence is no flaw. */
  let gates = false;
  const { moments, release } = await openMeter(rig, 'Listening', (clip) => {
    clipAt = rig.now();
    const silent = isDigitalSilence(clip);
    gates ||= !silent && silentMs >= OPENING_MS;
    silentMs = silent ? silentMs + 1000 * durationS(clip) : 0;
  });

  const openedAt = rig.now();
  /** A voice counts `until` a time, unless silence or a din takes its place. */
  let voice: { until: number; riseDb: number; dinDb: number } | undefined;

  function voiceCounts(now: number) {
    const standing = voice && now < voice.until ? voice : undefined;
    const fellSilent = !gates && silentMs >= LAPSE_MS;
    if (standing && (fellSilent || isDin(moments.slice(-LAPSE_MOMENTS), standing.dinDb))) {
      standing.until = now;
      moments.length = 0;
    } else if (voiceIn(moments) >= 1) {
      voice = { ...(standing ?? measureVoice(moments)), until: now + ANSWERING_MS };
    }
    return voice && now < voice.until;
  }

  function judge() {
    const now = rig.now();
    if (now - clipAt >= LAPSE_MS) return STOPPED;
    if (voiceCounts(now)) return HEARD;
    if (voice)
      return gates || silentMs < LAPSE_MS + SENSOR_LIMIT_MS ? SPEAK_AGAIN : onlySilence(rig);
    if (silentMs >= SENSOR_LIMIT_MS) return onlySilence(rig);
    return now - openedAt < SPEAKING_MS ? SPEAK : SPEAK_UP;
  }

  for (;;) {
    // Judged first, so that nothing a headset has heard can count.
    const finding = judge();
    if (await hasHeadset(rig)) return release();
    rig.measure({ riseDb: voice?.riseDb });
    rig.report(finding);
    await rig.wait(POLL_MS);
  }
}

export const meterMicrophone: Trial = {
  idle: NOT_LISTENING,
  recall: ({ measured: { riseDb } }) =>
    riseDb ? gaugeScene({ place: () => riseDb / LOUDEST_RISE_DB }, { riseDb }) : undefined,
  async run(rig) {
    for (;;) {
      await untilNoHeadset(rig);
      await judgeUntilHeadset(rig);
    }
  },
};
