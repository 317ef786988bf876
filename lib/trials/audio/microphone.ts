import { SENSOR_LIMIT_MS } from '@/constants/limits';
import { durationS, isDigitalSilence } from '@/lib/signals/clips';
import { hasLostTheRoom, levelsOf, voiceIn } from '@/lib/signals/voice';

import { doubtful, passing, waiting } from '../findings';
import { gaugeScene } from '../gauge';
import type { Rig, Trial } from '../trial';
import { POLL_MS } from '../watching';
import { hasHeadset, NOT_LISTENING, onlySilence, openMeter, untilNoHeadset } from './hearing';

/** Time to read the instructions and say something. */
const SPEAKING_MS = 8_000;
/** Any microphone may give silence for less than this as it opens. */
const OPENING_MS = 500;
/** A voice stops counting once nothing at all has come for this long. */
const LAPSE_MS = 3_000;
/** Time to stop talking and press Pass, on a phone that mutes the gaps between words. */
const GATED_LAPSE_MS = 10_000;
const LOUDEST_RISE_DB = 70;

const NO_VOICE = { hindrance: 'No voice was heard.' };
const SPEAK = waiting('Say a sentence', 'Nothing is recorded.', NO_VOICE);
const SPEAK_UP = waiting(
  'No voice heard yet',
  'Keep talking, close to the bottom edge. If the bars ignore you, choose Fail.',
  NO_VOICE,
);
const HEARD = passing('The microphone heard a voice.');
const SPEAK_AGAIN = waiting('Say something more', 'The sound has changed since you last spoke.', {
  hindrance: 'A voice was heard, but then only noise or silence.',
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
  /** The level between the words, once a voice has been heard. */
  let roomDb: number | undefined;
  let holds = false;

  function judge() {
    if (rig.now() - clipAt >= LAPSE_MS) return STOPPED;

    if (silentMs >= (gates ? GATED_LAPSE_MS : LAPSE_MS)) holds = false;
    else if (voiceIn(moments) >= 1) {
      const { quietDb, loudDb } = levelsOf(moments);
      if (!holds) {
        rig.measure({ riseDb: Math.round(loudDb - quietDb) });
        roomDb = quietDb;
      }
      holds = true;
    } else if (roomDb !== undefined && !silentMs && hasLostTheRoom(moments, roomDb)) holds = false;
    if (holds) return HEARD;

    if (roomDb === undefined) {
      if (silentMs >= SENSOR_LIMIT_MS) return onlySilence(rig);
      return rig.now() - openedAt < SPEAKING_MS ? SPEAK : SPEAK_UP;
    }
    return !gates && silentMs >= LAPSE_MS + SENSOR_LIMIT_MS ? onlySilence(rig) : SPEAK_AGAIN;
  }

  for (;;) {
    // Judged first, so that nothing a headset has heard can count.
    const finding = judge();
    if (await hasHeadset(rig)) return release();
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
