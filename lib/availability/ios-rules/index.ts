import type { CapabilityVerdicts } from '@/lib/model/verdict';
import type { IosValues } from '@/lib/phone/facts';

import type { IosEvidence } from '../evidence';
import {
  couldNotTell,
  locationOff,
  notExposed,
  notFitted,
  type PartName,
  READY,
  readyWith,
} from '../reasons';
import { SENSOR_PARTS } from '../sensor-parts';
import { weigh } from '../witnesses';
import { behindAccess, isWithheld } from './access';
import { judgeBiometrics } from './biometrics';
import { judgeCameras } from './cameras';
import { expectationOf } from './expectation';

const LOCATION_OFF = locationOff({
  remedy: 'Switch on Location Services in Settings, under Privacy & Security.',
});

/** iOS hides these switches, or prompts before it shows them, so the row says what to see to. */
const needing = (what: string) => readyWith(`Needs ${what}.`);
const NEEDS_BLUETOOTH = needing('Bluetooth switched on');

const hidden = (reading: string) => notExposed(`iOS doesn’t let apps read the ${reading}.`);

export function judgeIos(evidence: IosEvidence): CapabilityVerdicts {
  const { sensors, nfc, location } = evidence;
  const expectation = expectationOf(evidence);
  /** For a part that iOS lists nowhere until it is used. */
  const onEveryIphone = (part: PartName, ready = READY) =>
    expectation.expected ? ready : couldNotTell(part);
  const judgeSensor = (sensor: keyof IosValues['sensors']) =>
    weigh(SENSOR_PARTS[sensor], { ...expectation, listed: sensors?.[sensor] });
  const barometer =
    isWithheld(evidence, 'motion') && !sensors?.barometer
      ? couldNotTell(SENSOR_PARTS.barometer)
      : judgeSensor('barometer');

  return {
    multitouch: READY,

    speaker: READY,
    earpiece: onEveryIphone('an earpiece'),
    microphone: behindAccess(evidence, 'microphone', READY),
    wiredAudio: READY,
    bluetoothAudio: NEEDS_BLUETOOTH,

    ...judgeCameras(evidence, expectation),

    battery: READY,
    batteryTemperature: hidden('battery temperature'),
    batteryVoltage: hidden('battery voltage'),
    cableCharging: READY,
    wirelessCharging: onEveryIphone('wireless charging'),
    memory: READY,

    wifi: needing('Wi-Fi switched on and joined'),
    mobileNetwork: onEveryIphone('a mobile radio', needing('a SIM, with flight mode off')),
    hotspot: onEveryIphone('a hotspot', needing('a SIM whose plan allows a hotspot')),
    bluetooth: behindAccess(evidence, 'bluetooth', onEveryIphone('Bluetooth', NEEDS_BLUETOOTH)),
    gps:
      location?.on === false
        ? LOCATION_OFF
        : behindAccess(evidence, 'location', onEveryIphone('GPS')),
    nfc: weigh('NFC', { ...expectation, listed: nfc?.present }),

    accelerometer: judgeSensor('accelerometer'),
    gyroscope: judgeSensor('gyroscope'),
    compass: judgeSensor('compass'),
    proximity: onEveryIphone(SENSOR_PARTS.proximity),
    light: hidden('light sensor'),
    barometer: behindAccess(evidence, 'motion', barometer),

    vibration: onEveryIphone('a vibration motor'),
    volumeButtons: READY,
    powerButton: READY,
    ...judgeBiometrics(evidence, expectation),
    sdCard: notFitted('an SD card slot'),
    thermalState: READY,
  };
}
