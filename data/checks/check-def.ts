import type { IconName } from '@/constants/icons';
import type { Capability } from '@/lib/model/capability';
import type { Category, CheckId, PartId } from '@/lib/model/check';
import type { Permission } from '@/lib/model/hardware';
import type { TrialChoice } from '@/lib/trials';

export interface CheckDef {
  id: CheckId;
  category: Category;
  title: string;
  icon: IconName;
  instructions: string;
  /** Said in place of the instructions where software stands in for the sensor. */
  instructionsIfVirtual?: string;
  /** What to try after a failure. */
  advice: string;
  /** For a check that needs an accessory or a place that the user may not have. */
  skipHint?: string;
  kind: 'manual' | 'auto' | 'hybrid';
  weight: 1 | 2 | 3;
  /** All of these are needed. */
  requires: Capability[];
  /** Any one of these is enough. */
  parts?: { id: PartId; requires: Capability }[];
  permission?: Permission;
  trial: TrialChoice;
}

export const isKeyPart = (check: CheckDef) => check.weight === 3;
