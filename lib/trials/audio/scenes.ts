import type { Side } from '@/lib/signals/clips';

export interface AudioScenes {
  sound: { playing: Side | null; stereo: boolean };
  /** Levels from 0 to 1, oldest first. */
  meter: { levels: number[]; caption: string };
}
