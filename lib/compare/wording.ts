import { countOf } from '@/utils/format';

import type { Comparison, ScoreChange } from './compare-scans';

/** Says how far the two scores can be held against each other. */
export function describeOverlap({ worse, better, same, one_only: apart }: Comparison['counts']) {
  const common = worse + better + same;
  if (common === 0) {
    return { title: 'No checks in common', detail: 'These scans can’t show what has changed.' };
  }

  const moves = [worse > 0 && `${worse} got worse`, better > 0 && `${better} got better`];
  const steady = common === 1 ? 'It didn’t change' : 'None of them changed';
  const changes = `${moves.filter(Boolean).join(' and ') || steady}.`;
  const caveat = `${apart} more ${apart === 1 ? 'was' : 'were'} tested in only one scan, so the scores aren’t like for like.`;

  return {
    title: `${countOf(common, 'check')} in common`,
    detail: apart > 0 ? `${changes} ${caveat}` : changes,
  };
}

export function speakChange({ points, fromCoverage }: ScoreChange) {
  if (points === 0) return 'no change';
  const move = `${points < 0 ? 'down' : 'up'} ${Math.abs(points)}`;
  return fromCoverage ? `${move}, because different checks were tested` : move;
}
