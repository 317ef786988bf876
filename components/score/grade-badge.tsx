import { Badge } from '@/components/ui/badge';
import { NOT_ENOUGH_TESTS } from '@/constants/wording';
import { GRADES } from '@/data/grades';
import type { Grade } from '@/lib/model/scan';

/** Never shown without `Coverage` beside it. */
export function GradeBadge({ grade }: { grade: Grade | null }) {
  if (grade === null) return <Badge label={NOT_ENOUGH_TESTS} />;
  return <Badge label={GRADES[grade].title} fill={GRADES[grade].fill} />;
}
