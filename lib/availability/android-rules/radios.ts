import type { Verdict } from '@/lib/model/verdict';
import type { AndroidValues, Radio } from '@/lib/phone/facts';

import type { AndroidEvidence } from '../evidence';
import {
  couldNotTell,
  locationOff,
  needsSetup,
  type PartName,
  READY,
  switchedOff,
} from '../reasons';
import { anyOf, weigh } from '../witnesses';
import { declares, doubtFlag, isDataOnly } from './flags';

const SIM = { absent: [1], locked: [2, 3, 4], ready: [5], unusable: [7, 8, 9] };
/** Android 12, the first that finds Bluetooth devices with location off. */
const SCANS_WITHOUT_LOCATION = 31;

const FLIGHT_MODE = needsSetup({
  name: 'the mobile network',
  title: 'Flight mode is on',
  remedy: 'Switch it off in settings.',
  destination: 'mobile',
});

const hasSim = (simStates: number[], kind: keyof typeof SIM) =>
  simStates.some((state) => SIM[kind].includes(state));

function judgeService({ airplaneMode, simStates }: AndroidValues['telephony']): Verdict {
  const step = (title: string, remedy: string, ifStuck?: string) =>
    needsSetup({ name: 'a SIM', title, remedy, ifStuck, destination: 'mobile' });
  if (airplaneMode) return FLIGHT_MODE;
  if (hasSim(simStates, 'ready')) return READY;
  if (hasSim(simStates, 'locked')) {
    return step('The SIM is locked', 'Enter its code, or try a SIM from another network.');
  }
  if (hasSim(simStates, 'unusable')) {
    return step('The SIM can’t be used', 'Try another SIM.', 'If none works, choose Fail.');
  }
  if (hasSim(simStates, 'absent')) {
    return step(
      'No SIM found',
      'Put in a SIM or add an eSIM.',
      'If one is already in, it or its reader may be faulty.',
    );
  }
  return couldNotTell('a SIM');
}

function judgeMobile(evidence: AndroidEvidence): Verdict {
  const part = 'a mobile radio';
  const { telephony } = evidence;
  if (!telephony) return couldNotTell(part);

  const expected = declares(evidence, 'telephony');
  // A modem that carries only data has no phone type.
  const carriesData = expected && (isDataOnly(evidence) || hasSim(telephony.simStates, 'ready'));
  if (telephony.phoneType > 0 || carriesData) return judgeService(telephony);
  return weigh(part, { expected, listed: false });
}

const isOff = (radio?: Radio) => radio !== undefined && radio.present && !radio.on;

export const scansByLocation = ({ build }: AndroidEvidence) =>
  build !== undefined && build.apiLevel < SCANS_WITHOUT_LOCATION;

function judgeDiscovery(evidence: AndroidEvidence): Verdict {
  if (!scansByLocation(evidence) || !isOff(evidence.gps)) return READY;
  return locationOff({
    ifStuck: 'This version of Android finds Bluetooth devices only with location on.',
  });
}

export function judgeRadios(evidence: AndroidEvidence) {
  const { wifi, bluetooth, gps, nfc } = evidence;
  const fitted = (part: PartName, radio: Radio | undefined, ...features: string[]) =>
    weigh(part, {
      expected: anyOf(...features.map((feature) => declares(evidence, feature))),
      listed: radio?.present,
    });

  const wifiRadio = fitted('Wi-Fi', wifi, 'wifi');
  const bluetoothRadio = isOff(bluetooth)
    ? switchedOff('Bluetooth', 'bluetooth')
    : fitted('Bluetooth', bluetooth, 'bluetooth', 'bluetooth_le');

  return {
    wifi: isOff(wifi) ? switchedOff('Wi-Fi', 'wifi') : wifiRadio,
    // Many phones switch Wi-Fi off to run a hotspot.
    hotspot: wifiRadio,
    mobileNetwork: judgeMobile(evidence),
    bluetoothAudio: bluetoothRadio,
    bluetooth: bluetoothRadio.kind === 'ready' ? judgeDiscovery(evidence) : bluetoothRadio,
    gps: isOff(gps) ? locationOff() : fitted('GPS', gps, 'location.gps'),
    nfc: isOff(nfc) ? switchedOff('NFC', 'nfc') : doubtFlag(fitted('NFC', nfc, 'nfc')),
  };
}
