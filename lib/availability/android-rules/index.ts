import type { CapabilityVerdicts, Verdict } from '@/lib/model/verdict';

import type { AndroidEvidence } from '../evidence';
import {
  couldNotTell,
  needsSetup,
  notExposed,
  READY,
  readyWith,
  suspect,
  upToUser,
  worthTrying,
} from '../reasons';
import { anyOf, weigh } from '../witnesses';
import { judgeRefusals } from './access';
import { judgeBiometrics } from './biometrics';
import { judgeCameras } from './cameras';
import { declares, makesCalls } from './flags';
import { judgeRadios } from './radios';
import { judgeSensors } from './sensors';

const AUDIO_DEVICE = { earpiece: 1, speaker: 2, microphone: 15 };
/** Android 10. */
const REPORTS_THERMAL_STATE = 29;
/** A slot keeps its entry in these states after the card has gone. */
const CARD_GONE = ['removed', 'bad_removal'];

function judgeAudio(evidence: AndroidEvidence) {
  const { outputs, inputs } = evidence.audioDevices ?? {};
  const isPhone = makesCalls(evidence);

  return {
    speaker: weigh('a speaker', {
      expected: anyOf(declares(evidence, 'audio.output'), isPhone),
      listed: outputs?.includes(AUDIO_DEVICE.speaker),
    }),
    earpiece: weigh('an earpiece', {
      expected: isPhone,
      listed: outputs?.includes(AUDIO_DEVICE.earpiece),
    }),
    microphone: weigh('a microphone', {
      expected: anyOf(declares(evidence, 'microphone'), isPhone),
      listed: inputs?.includes(AUDIO_DEVICE.microphone),
    }),
    // With no jack, the charging port still takes headphones.
    wiredAudio: READY,
  };
}

function judgeBattery({ battery }: AndroidEvidence) {
  const judge = (figure: string, given: boolean) => {
    if (!battery) return worthTrying('Couldn’t read the battery.');
    if (given) return READY;
    return battery.present === false
      ? suspect('This phone should have a battery, but doesn’t report it.')
      : notExposed(`This phone doesn’t let apps read the battery ${figure}.`);
  };

  return {
    battery: judge('level', battery?.present !== false),
    // 0 and -1 are real temperatures, and an absurd one is for the check to flag.
    batteryTemperature: judge('temperature', battery?.temperatureTenthsC !== null),
    batteryVoltage: judge('voltage', (battery?.voltage ?? 0) > 0),
  };
}

function judgeSdCard({ volumes }: AndroidEvidence): Verdict {
  if (!volumes) return couldNotTell('an SD card');
  const states = volumes
    .filter(({ removable, state }) => removable && !CARD_GONE.includes(state))
    .map(({ state }) => state);

  if (states.length === 0) {
    return {
      kind: 'no_card',
      reason: 'No SD card found. If one is inserted, the card or its reader may be faulty.',
    };
  }
  if (states.every((state) => state === 'unmounted')) {
    return needsSetup({
      name: 'the SD card',
      title: 'The SD card is ejected',
      remedy: 'Take it out and put it back, or mount it in the storage settings.',
      ifStuck: 'If it won’t mount, choose Fail.',
    });
  }
  return states.includes('unmountable')
    ? { ...readyWith('A card is in, but it won’t open.'), remedy: 'Try another card.' }
    : READY;
}

function judgeThermalState({ build }: AndroidEvidence): Verdict {
  if (!build) return worthTrying('Couldn’t check the Android version.');
  if (build.apiLevel >= REPORTS_THERMAL_STATE) return READY;
  return { kind: 'system_too_old', reason: 'Needs Android 10 or later.' };
}

export function judgeAndroid(evidence: AndroidEvidence): CapabilityVerdicts {
  const verdicts = {
    ...judgeAudio(evidence),
    ...judgeCameras(evidence),
    ...judgeBattery(evidence),
    ...judgeRadios(evidence),
    ...judgeSensors(evidence),
    ...judgeBiometrics(evidence),
    // Only two fingers can be the second witness.
    multitouch: declares(evidence, 'touchscreen.multitouch') ? READY : couldNotTell('multi-touch'),
    cableCharging: READY,
    wirelessCharging: upToUser(
      worthTrying('Android doesn’t say whether a phone can charge wirelessly.'),
    ),
    memory: READY,
    vibration: weigh('a vibration motor', {
      expected: makesCalls(evidence),
      listed: evidence.vibrator?.present,
    }),
    volumeButtons: READY,
    powerButton: READY,
    sdCard: judgeSdCard(evidence),
    thermalState: judgeThermalState(evidence),
  };
  return { ...verdicts, ...judgeRefusals(evidence, verdicts) };
}
