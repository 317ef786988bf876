import type { ThermalLevel } from '../hardware';

/** `heat` places the level on a gauge, from 0 to 1. */
export const THERMAL_LEVELS: Record<
  ThermalLevel,
  { title: string; heat: number; tooHot: boolean }
> = {
  // Android also says "none" when its thermal service does not work, so this claims no more.
  none: { title: 'No throttling reported', heat: 0.1, tooHot: false },
  light: { title: 'Light', heat: 0.3, tooHot: false },
  moderate: { title: 'Moderate', heat: 0.5, tooHot: false },
  severe: { title: 'Severe', heat: 0.7, tooHot: true },
  nominal: { title: 'Normal', heat: 0.15, tooHot: false },
  fair: { title: 'Fair', heat: 0.45, tooHot: false },
  serious: { title: 'Serious', heat: 0.7, tooHot: true },
  critical: { title: 'Critical', heat: 0.85, tooHot: true },
  emergency: { title: 'Emergency', heat: 0.95, tooHot: true },
  shutdown: { title: 'Shutting down', heat: 1, tooHot: true },
};
