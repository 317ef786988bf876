import type { AudioRoute } from '@/lib/phone/readings';
import type { Side } from '@/lib/signals/clips';

export type Output = Exclude<AudioRoute, 'other'>;

export interface AudioScenes {
  /** An upright phone plays its left side from the top. */
  sound: { output: Output; playing?: Side; caption: string };
  /** Levels from 0 to 1, oldest first. */
  meter: { levels: number[]; caption: string };
}

export const METER_BARS = 30;

export const isHeadphones = (route: AudioRoute) => route === 'wired' || route === 'bluetooth';

export const notPlaying = (output: Output) =>
  ({ surface: 'sound', output, caption: 'Not playing' }) as const;
