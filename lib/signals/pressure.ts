import { isWithin } from '@/utils/numbers';

/** From the highest peaks to below sea level. */
export const PRESSURE_HPA = { low: 300, high: 1_100 };
export const PRESSURE_WINDOW = 10;
/** A fast lift, or a thumb pressing on a sealed phone, moves it by less. */
const AGREEMENT_HPA = 8;
const LEAST_SAMPLES = 3;

export const isAirPressure = (hPa: number) => isWithin(hPa, PRESSURE_HPA.low, PRESSURE_HPA.high);

/** Judges the last few samples. `hPa` is the latest of those that most of them agree on. */
export function judgePressure(samples: number[]) {
  const possible = samples.filter(isAirPressure);
  const agreeing = possible
    .map((one) => possible.filter((other) => Math.abs(one - other) <= AGREEMENT_HPA))
    .reduce((most, group) => (group.length > most.length ? group : most), []);
  const hPa = agreeing.at(-1);
  const share = agreeing.length / samples.length;

  if (samples.length < LEAST_SAMPLES) return { kind: 'unsure' } as const;
  if (hPa !== undefined && share >= 0.75) return { kind: 'steady', hPa } as const;
  if (share > 0.5) return { kind: 'unsure' } as const;
  return { kind: possible.length > samples.length / 2 ? 'erratic' : 'impossible' } as const;
}
