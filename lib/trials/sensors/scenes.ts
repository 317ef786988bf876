import type { Vector } from '@/lib/model/hardware';

import type { Readout } from '../readout';

export interface MotionScenes {
  level: { tilt: Vector | null };
  traces: { samples: Vector[] };
  dial: { degrees: number; readouts: Readout[] };
}
