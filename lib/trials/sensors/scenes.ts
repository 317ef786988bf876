import type { IconName } from '@/constants/icons';
import type { Vector } from '@/lib/model/hardware';

import type { Readout } from '../readout';

/** One way to move the phone, and how much of it has been felt, from 0 to 1. */
export interface Direction {
  label: string;
  icon: IconName;
  progress: number;
}

/** What stands under a motion picture. It changes slowly enough to be read. */
export interface MotionFigures {
  readouts: Readout[];
  directions: Direction[];
}

export interface MotionScenes {
  level: { tilt: Vector | null; figures: MotionFigures };
  traces: { samples: Vector[]; figures: MotionFigures };
  dial: { degrees: number; figures: MotionFigures };
}
