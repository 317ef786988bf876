import { fills } from '@/constants/palettes';
import type { Grade } from '@/lib/model/scan';

export const GRADES: Record<Grade, { title: string; from: number; fill: string }> = {
  excellent: { title: 'Excellent', from: 90, fill: fills.green },
  good: { title: 'Good', from: 75, fill: fills.cyan },
  fair: { title: 'Fair', from: 50, fill: fills.amber },
  needs_repair: { title: 'Needs repair', from: 0, fill: fills.red },
};
