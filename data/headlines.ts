import type { IconName } from '@/constants/icons';
import { fills, type Tone } from '@/constants/palettes';
import type { HeadlineKind } from '@/lib/scan/headline';

export const HEADLINES: Record<
  HeadlineKind,
  { title: string; icon: IconName; fill: string; tone: Tone }
> = {
  key_part_failed: {
    title: 'Key part failed',
    icon: 'close-octagon',
    fill: fills.red,
    tone: 'fail',
  },
  fault_found: { title: 'Fault found', icon: 'close-box', fill: fills.rose, tone: 'fail' },
  signs_of_fault: { title: 'Signs of a fault', icon: 'alert', fill: fills.amber, tone: 'warning' },
  not_fully_tested: { title: 'Not fully tested', icon: 'help-box', fill: fills.grey, tone: 'ink' },
  no_faults: { title: 'No faults found', icon: 'checkbox-marked', fill: fills.green, tone: 'pass' },
};
