export const wave = (seconds: number, period: number) => Math.sin((2 * Math.PI * seconds) / period);

/** Even noise between −1 and 1, which is always the same for a time and a seed. */
export const jitter = (seconds: number, seed: number) =>
  (43_758.5453 * Math.sin(1271.3 * seconds + 311.7 * seed)) % 1;
