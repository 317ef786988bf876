import type { CapabilityVerdicts } from '@/lib/model/verdict';
import type { IosValues } from '@/lib/phone/facts';

import type { IosEvidence } from '../evidence';
import { couldNotTell, locationOff, notExposed, notFitted, type PartName, READY } from '../reasons';
import { SENSOR_PARTS } from '../sensor-parts';
import { weigh } from '../witnesses';
import { behindAccess, isWithheld } from './access';
import { judgeBiometrics } from './biometrics';
import { judgeCameras } from './cameras';
import { expectationOf } from './expectation';

const LOCATION_OFF = locationOff({
  remedy: 'Switch on Location Services in Settings, under Privacy & Security.',
});

const hidden = (reading: string) => notExposed(`iOS doesn’t let apps read the ${reading}.`);

export function judgeIos(evidence: IosEvidence): CapabilityVerdicts {
  const { sensors, nfc, location } = evidence;
  const expectation = expectationOf(evidence);
  /** For a part that iOS lists nowhere until it is used. */
  const onEveryIphone = (part: PartName) => (expectation.expected ? READY : couldNotTell(part));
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
    bluetoothAudio: READY,

    ...judgeCameras(evidence, expectation),

    battery: READY,
    batteryTemperature: hidden('battery temperature'),
    batteryVoltage: hidden('battery voltage'),
    cableCharging: READY,
    wirelessCharging: onEveryIphone('wireless charging'),
    memory: READY,

    wifi: READY,
    mobileNetwork: onEveryIphone('a mobile radio'),
    hotspot: onEveryIphone('a hotspot'),
    // Reading the Bluetooth switch would prompt, so the check itself finds out.
    bluetooth: behindAccess(evidence, 'bluetooth', onEveryIphone('Bluetooth')),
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
