import { formatNumber, toGigabytes } from '@/utils/format';

import { THERMAL_LEVELS } from './thermal-levels';

interface Measure<Value> {
  label: string;
  unit: string;
  figure(value: Value): string;
}

const amount = (label: string, unit = '', decimals = 0, convert = (value: number) => value) =>
  ({ label, unit, figure: (value) => formatNumber(convert(value), decimals) }) as Measure<number>;

const choice = <Key extends string>(label: string, words: Record<Key, string>): Measure<Key> => ({
  label,
  unit: '',
  figure: (key) => words[key],
});

const gigabytes = (label: string) => amount(label, 'GB', 1, toGigabytes);

const part = (label: string) =>
  choice(label, {
    pass: 'Passed',
    fail: 'Failed',
    tried: 'Tried',
    not_tried: 'Not tried',
    unavailable: 'Unavailable',
  });

/** Keys and their stored values never change: saved scans are read through this table. */
export const MEASURES = {
  ultraWide: part('Ultra-wide lens'),
  telephoto: part('Telephoto lens'),
  cable: part('Wired charging'),
  pad: part('Wireless charging'),
  volumeUp: part('Volume up'),
  volumeDown: part('Volume down'),
  power: part('Power button'),

  screensViewed: amount('Test screens viewed'),
  cellsHit: amount('Edge cells touched'),
  cellsMissed: amount('Edge cells left'),
  peakTouches: amount('Fingers at once'),
  route: choice('Played through', {
    speaker: 'Speaker',
    earpiece: 'Earpiece',
    wired: 'Wired headphones',
    bluetooth: 'Bluetooth',
    other: 'Another device',
  }),
  riseDb: amount('Rise over quiet', 'dB'),
  recordedS: amount('Recorded', 's', 1),

  chargePercent: amount('Charge', '%'),
  chargeState: choice('State', {
    unknown: 'State not reported',
    unplugged: 'On battery',
    charging: 'Charging',
    held: 'Plugged in, not charging',
    full: 'Fully charged',
  }),
  tempC: amount('Temperature', '°C', 1),
  voltageMv: amount('Voltage', 'V', 3, (millivolts) => millivolts / 1000),
  coarseVolts: amount('Voltage, roughly', 'V'),
  freeBytes: gigabytes('Free'),
  availableBytes: gigabytes('Available'),
  totalBytes: gigabytes('Total'),
  writeTrial: choice('Test file', {
    intact: 'Read back intact',
    corrupt: 'Read back changed',
    full: 'No room to write it',
  }),
  thermalLevel: {
    label: 'Thermal state',
    unit: '',
    figure: (level: keyof typeof THERMAL_LEVELS) => THERMAL_LEVELS[level].title,
  },
  cardState: choice('Card', { mounted: 'Mounted', unreadable: 'Cannot be read' }),

  devicesFound: amount('Devices found'),
  accuracyM: amount('Accuracy', 'm'),
  timeToFixS: amount('Time to fix', 's', 1),
  fixSource: choice('Fix from', { satellites: 'Satellites', hidden: 'Not named by the system' }),

  gravityG: amount('Gravity', 'g', 2),
  peakTurn: amount('Fastest turn', 'rad/s', 2),
  fieldMicrotesla: amount('Magnetic field', 'µT'),
  minLux: amount('Darkest', 'lux'),
  maxLux: amount('Brightest', 'lux'),
  pressureHpa: amount('Pressure', 'hPa', 1),
  /** On a check that was skipped when the phone had pre-filled Fail. */
  suggested: choice('The phone suggested', { fail: 'Fail' }),
  /** Reports name a skipped check that has this beside those that gave no reading. */
  unusable: choice('Reading', {
    frozen: 'Never changed',
    implausible: 'Not plausible',
    absent: 'None given',
  }),
};

export type MeasureKey = keyof typeof MEASURES;
export type MeasureValue<Key extends MeasureKey> = Parameters<(typeof MEASURES)[Key]['figure']>[0];
export type Measured = { [Key in MeasureKey]?: MeasureValue<Key> };

export interface Reading {
  key: MeasureKey;
  label: string;
  /** "31.2" */
  figure: string;
  unit: string;
  /** "31.2 °C" */
  text: string;
}

export function describeMeasure<Key extends MeasureKey>(
  key: Key,
  value: MeasureValue<Key>,
): Reading {
  const measure: Measure<unknown> = MEASURES[key];
  const { label, unit } = measure;
  const figure = measure.figure(value);
  const gap = unit === '' || unit === '%' ? '' : '\u00A0';
  return { key, label, figure, unit, text: figure + gap + unit };
}

/** In the table's order, so that two scans line up. */
export function describeMeasured(measured: Measured | null): Reading[] {
  return (Object.keys(MEASURES) as MeasureKey[]).flatMap((key) => {
    const value = measured?.[key];
    return value === undefined ? [] : [describeMeasure(key, value)];
  });
}
