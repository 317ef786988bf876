import type { IconName } from '@/constants/icons';
import { fills } from '@/constants/palettes';
import type { Standing } from '@/lib/scan/standing';

/** One check's piece of a category's bar. */
export type Segment = Exclude<Standing, 'absent'>;

/** Solid, crossed, marked or hollow, so that colour is never the only difference. */
export const SEGMENTS: Record<Segment, { title: string; fill?: string; icon?: IconName }> = {
  passed: { title: 'passed', fill: fills.green },
  failed: { title: 'failed', fill: fills.red, icon: 'close-thick' },
  flawed: { title: 'with signs of a fault', fill: fills.amber, icon: 'exclamation-thick' },
  untested: { title: 'not tested' },
};
