import type { IconName } from '@/constants/icons';
import type { Capability } from '@/lib/availability/capability';
import type { Permission } from '@/lib/phone/phone';
import type { HardwareButton } from '@/lib/phone/sessions';
import type { Trial } from '@/lib/runner/trial';

/** Stored with every result, so an id never changes. */
export type CheckId = string;

export type Category =
  'display' | 'audio' | 'camera' | 'battery_system' | 'connectivity' | 'sensors' | 'controls';

export type PartId = 'ultraWide' | 'telephoto' | 'cable' | 'pad' | HardwareButton;

export interface Part {
  id: PartId;
  requires: Capability;
}

export interface CheckDef {
  id: CheckId;
  category: Category;
  title: string;
  icon: IconName;
  instructions: string;
  /** What to try after a failure. */
  advice: string;
  /** For a check that needs an accessory or a place that the user may not have. */
  skipHint?: string;
  kind: 'manual' | 'auto' | 'hybrid';
  weight: 1 | 2 | 3;
  /** All of these are needed. */
  requires: Capability[];
  /** Any one of these is enough. */
  parts?: Part[];
  permission?: Permission;
  trial: Trial;
}

export const isKeyPart = (check: CheckDef) => check.weight === 3;
