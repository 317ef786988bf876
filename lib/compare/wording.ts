import { countOf } from '@/utils/format';

import type { ComparedCheck, ScoreChange } from './compare-scans';

function describeMoves(checks: ComparedCheck[]) {
  return (['worse', 'better'] as const).flatMap((way) => {
    const [first, ...others] = checks.filter(({ trend }) => trend === way);
    if (!first) return [];
    return `${others.length === 0 ? first.check.title : others.length + 1} got ${way}.`;
  });
}

/** Says how far the two scores can be held against each other. */
export function describeOverlap(checks: ComparedCheck[]) {
  const apart = checks.filter(({ trend }) => trend === 'one_only').length;
  const common = checks.length - apart;
  if (common === 0) {
    return { title: 'No checks in common', detail: 'These scans can’t show what has changed.' };
  }

  const steady = common === 1 ? 'It didn’t change.' : 'None of them changed.';
  const changes = describeMoves(checks).join(' ') || steady;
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
