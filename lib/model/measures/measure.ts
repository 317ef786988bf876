import { formatNumber, toGigabytes } from '@/utils/format';

export interface Measure<Value> {
  label: string;
  unit: string;
  figure(value: Value): string;
  /** Kept so that a surface can be drawn again, and left out of lists of figures. */
  unlisted?: boolean;
}

export const amount = (
  label: string,
  unit = '',
  decimals = 0,
  convert = (value: number) => value,
) =>
  ({ label, unit, figure: (value) => formatNumber(convert(value), decimals) }) as Measure<number>;

export const choice = <Key extends string>(
  label: string,
  words: Record<Key, string>,
): Measure<Key> => ({
  label,
  unit: '',
  figure: (key) => words[key],
});

export const gigabytes = (label: string) => amount(label, 'GB', 1, toGigabytes);
