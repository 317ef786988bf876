import { assert, constantFrom, dictionary, property } from 'fast-check';

import { CHECKS } from '@/data/checks';
import { compareScans } from '@/lib/compare/compare-scans';
import { describeOverlap } from '@/lib/compare/wording';
import { NOON, savedScan } from '@/test/fakes/scans';

const ALL_PASSED = Object.fromEntries(CHECKS.map(({ id }) => [id, 'pass']));

const older = (outcomes) => savedScan(outcomes, { id: 'older' });
const newer = (outcomes) => savedScan(outcomes, { id: 'newer', startedAt: NOON + 1 });
const compare = (before, after) => compareScans(older(before), newer(after));
const categoryOf = ({ categories }, wanted) =>
  categories.find(({ category }) => category === wanted);

test('a speaker that starts failing lowers the total and Audio, and nothing else', () => {
  const comparison = compare(ALL_PASSED, { ...ALL_PASSED, 'audio.speaker': 'fail' });

  expect(comparison.change).toEqual({ points: -4, fromCoverage: false });
  expect(comparison.categories.filter(({ change }) => change.points !== 0)).toEqual([
    { category: 'audio', scores: [100, 75], change: { points: -25, fromCoverage: false } },
  ]);
  expect(describeOverlap(comparison.checks)).toEqual({
    title: `${CHECKS.length} checks in common`,
    detail: 'Speaker got worse.',
  });
});

test('changes come first, then failures, and a check that neither evaluated is left out', () => {
  const rows = [
    ['sensors.compass', 'pass', 'fail', 'worse'],
    ['camera.rear', 'fail', 'pass', 'better'],
    ['audio.earpiece', 'fail', 'fail', 'same'],
    ['audio.speaker', 'skipped', 'fail', 'one_only'],
    ['display.edges', 'pass', 'pass', 'same'],
    ['display.colours', 'pass', 'unavailable', 'one_only'],
  ];
  const side = (column) => Object.fromEntries(rows.map((row) => [row[0], row[column]]));
  const { checks } = compare({ ...side(1), 'connectivity.nfc': 'skipped' }, side(2));

  expect(checks.map(({ check, trend }) => [check.id, trend])).toEqual(Object.entries(side(3)));
  expect(checks[3].outcomes).toEqual([null, 'fail']);
  expect(checks[5].outcomes).toEqual(['pass', null]);
});

test('retesting one failed part does not read as a collapse', () => {
  const retest = { 'audio.speaker': 'fail' };
  const comparison = compare({ ...ALL_PASSED, ...retest }, retest);

  expect(comparison.change).toEqual({ points: -96, fromCoverage: true });
  expect(categoryOf(comparison, 'camera')).toMatchObject({ scores: [100, null], change: null });
  expect(describeOverlap(comparison.checks)).toEqual({
    title: '1 check in common',
    detail: `It didn’t change. ${CHECKS.length - 1} more were tested in only one scan, so the scores aren’t like for like.`,
  });
});

test('a scan with no score gives no arrow, and a score of 0 does', () => {
  const unscored = compare({ 'audio.speaker': 'skipped' }, { 'audio.speaker': 'pass' });
  expect(unscored.change).toBeNull();
  expect(describeOverlap(unscored.checks).title).toBe('No checks in common');

  const mended = compare({ 'audio.speaker': 'fail' }, { 'audio.speaker': 'pass' });
  expect(mended.change).toEqual({ points: 100, fromCoverage: false });
});

test('uses the scores as they were saved', () => {
  const { change } = compareScans({ ...older(ALL_PASSED), score: 80 }, newer(ALL_PASSED));
  expect(change.points).toBe(20);
});

test('lines up measured values, with a gap where one scan has none', () => {
  const charge = (measured) => ({ 'battery.charge': { outcome: 'pass', measured } });
  const { checks } = compare(
    charge({ chargeState: 'charging' }),
    charge({ chargeState: 'unplugged', chargePercent: 0 }),
  );
  expect(checks[0].readings).toMatchObject([
    { label: 'Charge', texts: [null, '0%'] },
    { label: 'State', texts: ['Charging', 'On battery'] },
  ]);
});

test('any two scans compare the same in either order, with every evaluated check shown', () => {
  const outcomes = dictionary(
    constantFrom(...Object.keys(ALL_PASSED)),
    constantFrom('pass', 'fail', 'skipped', 'unavailable'),
  );
  assert(
    property(outcomes, outcomes, (before, after) => {
      const comparison = compareScans(newer(after), older(before));
      expect(comparison).toEqual(compare(before, after));
      expect(comparison.summaries.map(({ id }) => id)).toEqual(['older', 'newer']);
      comparison.summaries.forEach(({ testedCount }, side) => {
        expect(comparison.checks.filter((row) => row.outcomes[side])).toHaveLength(testedCount);
      });
    }),
  );
});
