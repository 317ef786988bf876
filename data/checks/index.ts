import type { CheckId } from '@/lib/model/check';

import { AUDIO_CHECKS } from './audio';
import { BATTERY_CHECKS } from './battery';
import { CAMERA_CHECKS } from './camera';
import type { CheckDef } from './check-def';
import { CONNECTIVITY_CHECKS } from './connectivity';
import { CONTROLS_CHECKS } from './controls';
import { DISPLAY_CHECKS } from './display';
import { SENSORS_CHECKS } from './sensors';

/** In the order that a scan runs them. */
export const CHECKS: CheckDef[] = [
  ...DISPLAY_CHECKS,
  ...AUDIO_CHECKS,
  ...CAMERA_CHECKS,
  ...BATTERY_CHECKS,
  ...CONNECTIVITY_CHECKS,
  ...SENSORS_CHECKS,
  ...CONTROLS_CHECKS,
];

const byId = new Map(CHECKS.map((check) => [check.id, check]));

export function checkById(id: CheckId): CheckDef {
  const check = byId.get(id);
  if (!check) throw new Error(`The catalogue has no check "${id}".`);
  return check;
}
