import type { Verdict } from '@/lib/model/verdict';

import type { AndroidEvidence } from '../evidence';
import { readyWith } from '../reasons';
import { SENSOR_PARTS, type SensorPart } from '../sensor-parts';
import { anyOf, weigh } from '../witnesses';
import { declares, doubtFlag, makesCalls } from './flags';

const TYPES = { accelerometer: 1, compass: 2, gyroscope: 4, light: 5, barometer: 6, proximity: 8 };

/** Makers name a proximity sensor in these ways when the touchscreen or ultrasound stands in. */
const VIRTUAL_NAME = /palm|virtual|hover|elliptic|ultraso/i;

const VIRTUAL_PROXIMITY: Verdict = {
  ...readyWith('A software sensor, so hold the phone to your ear.'),
  virtual: true,
};

export function judgeSensors(evidence: AndroidEvidence): Record<SensorPart, Verdict> {
  const find = (sensor: SensorPart) =>
    evidence.sensors?.filter(({ type }) => type === TYPES[sensor]);
  const judge = (sensor: SensorPart) => {
    const found = find(sensor);
    const onEveryPhone = sensor === 'accelerometer' && makesCalls(evidence);
    return weigh(SENSOR_PARTS[sensor], {
      expected: anyOf(declares(evidence, `sensor.${sensor}`), onEveryPhone),
      listed: found && found.length > 0,
    });
  };
  const isVirtual = find('proximity')?.some(({ name, vendor }) =>
    VIRTUAL_NAME.test(`${name} ${vendor}`),
  );

  return {
    accelerometer: judge('accelerometer'),
    gyroscope: doubtFlag(judge('gyroscope')),
    compass: doubtFlag(judge('compass')),
    proximity: isVirtual ? VIRTUAL_PROXIMITY : judge('proximity'),
    light: judge('light'),
    barometer: doubtFlag(judge('barometer')),
  };
}
