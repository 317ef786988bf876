export const clamp = (value: number, low = 0, high = 1) => Math.min(high, Math.max(low, value));

/** False for NaN. */
export const isWithin = (value: number, low: number, high: number) => value >= low && value <= high;
