import { AUDIO_MEASURES } from './audio';
import { DISPLAY_MEASURES } from './display';
import type { Measure } from './measure';
import { RADIO_MEASURES } from './radio';
import { SENSOR_MEASURES } from './sensor';
import { SYSTEM_MEASURES } from './system';

/** Keys and their stored values never change: saved scans are read through this table. */
export const MEASURES = {
  ...DISPLAY_MEASURES,
  ...AUDIO_MEASURES,
  ...SYSTEM_MEASURES,
  ...RADIO_MEASURES,
  ...SENSOR_MEASURES,
};

export type MeasureKey = keyof typeof MEASURES;
export type MeasureValue<Key extends MeasureKey> = Parameters<(typeof MEASURES)[Key]['figure']>[0];
export type Measured = { [Key in MeasureKey]?: MeasureValue<Key> };

export interface DescribedMeasure {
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
): DescribedMeasure {
  const measure: Measure<unknown> = MEASURES[key];
  const { label, unit } = measure;
  const figure = measure.figure(value);
  const gap = unit === '' || unit === '%' ? '' : '\u00A0';
  return { key, label, figure, unit, text: figure + gap + unit };
}

/** In the table's order, so that two scans line up. */
export function describeMeasured(measured: Measured): DescribedMeasure[] {
  return (Object.keys(MEASURES) as MeasureKey[]).flatMap((key) => {
    const value = measured[key];
    return value === undefined || (MEASURES[key] as Measure<unknown>).unlisted
      ? []
      : [describeMeasure(key, value)];
  });
}
