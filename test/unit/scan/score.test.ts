import * as fc from 'fast-check';

import { CHECKS } from '@/data/checks';
import { gradeOf, scoreFromWeights, scoreOf } from '@/lib/scan/score';

test('every possible pair of sums scores as exact integer arithmetic does', () => {
  const allWeight = BigInt(CHECKS.reduce((sum, check) => sum + check.weight, 0));
  for (let evaluated = 1n; evaluated <= allWeight; evaluated++) {
    for (let passed = 0n; passed <= evaluated; passed++) {
      const whole = (100n * passed) / evaluated;
      const roundsUp = 2n * ((100n * passed) % evaluated) >= evaluated;
      expect(scoreFromWeights(Number(passed), Number(evaluated))).toBe(Number(whole) + roundsUp);
    }
  }
});

test('nothing evaluated has no score', () => {
  expect(scoreOf([{ checkId: 'audio.speaker', outcome: 'skipped' }])).toBeNull();
});

test.each([
  [0, 'needs_repair'],
  [49, 'needs_repair'],
  [50, 'fair'],
  [74, 'fair'],
  [75, 'good'],
  [89, 'good'],
  [90, 'excellent'],
  [100, 'excellent'],
])('%i is graded %s', (score, grade) => {
  expect(gradeOf(score)).toBe(grade);
});

test('the grade comes from the rounded score', () => {
  // 60 of 67 is 89.55.
  expect(gradeOf(scoreFromWeights(60, 67))).toBe('excellent');
});

test('skips, unavailable checks and order never move the score', () => {
  const outcome = fc.constantFrom('pass', 'fail', 'skipped', 'unavailable');
  const results = fc.tuple(
    ...CHECKS.map(({ id }) => fc.record({ checkId: fc.constant(id), outcome, place: fc.nat() })),
  );
  fc.assert(
    fc.property(results, (all) => {
      const evaluated = all.filter((result) => ['pass', 'fail'].includes(result.outcome));
      expect(scoreOf(all.toSorted((a, b) => a.place - b.place))).toBe(scoreOf(evaluated));
    }),
  );
});
