export const wave = (seconds: number, period: number) => Math.sin((2 * Math.PI * seconds) / period);
