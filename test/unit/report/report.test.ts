import * as fc from 'fast-check';

import { CHECKS } from '@/data/checks';
import { buildReport } from '@/lib/report/report';
import { allPassed, everyCheck, troubledScan } from '@/test/fakes/report-scans';
import { savedScan } from '@/test/fakes/scans';

const linesOf = (report) => report.categories.flatMap(({ lines }) => lines);
const lineOf = (scan, id) => linesOf(buildReport(scan)).find(({ check }) => check.id === id);
const warningsOf = (scan) =>
  Object.fromEntries(buildReport(scan).warnings.map(({ id, names }) => [id, names]));

const missing = { kind: 'not_reported', reason: 'It does not answer.' };

test('a clean full scan has nothing to warn of', () => {
  expect(buildReport(savedScan(allPassed()))).toMatchObject({
    score: 100,
    scope: 'Full scan',
    coverage: { failed: '0 failed', extent: '42 of 42 tested' },
    failures: [],
    warnings: [],
    untested: [],
  });
});

test('one easy check scores 100, and the report says how little that covers', () => {
  const scan = savedScan({ 'camera.torch': 'pass' }, { picked: ['camera.torch'] });
  const report = buildReport(scan);

  expect(report).toMatchObject({ score: 100, scope: 'Custom scan' });
  expect(report.coverage.extent).toBe('1 of 42 tested · Custom');
  expect(report.categories.filter(({ bar }) => bar).map(({ id }) => id)).toEqual(['camera']);
  expect(warningsOf(scan)['key-parts']).toHaveLength(9);
  expect(lineOf(scan, 'audio.speaker').status).toBe('not_run');
});

test('a stopped scan is never called a full one', () => {
  expect(buildReport(savedScan({ 'display.colours': 'pass' }))).toMatchObject({
    scope: 'Partial scan',
    coverage: { extent: '1 of 42 tested · Partial' },
  });
});

test('failed key parts come first, and a failed part is named', () => {
  expect(buildReport(troubledScan()).failures.map(({ name }) => name)).toEqual([
    'Volume and power buttons (volume down)',
    'Earpiece',
    'Battery temperature',
  ]);
});

test('each warning names its parts, and a frozen reading differs from none', () => {
  expect(warningsOf(troubledScan())).toEqual({
    unreported: ['Compass'],
    'no-reading': ['Accelerometer (never changed)', 'Gyroscope (none given)'],
    'key-parts': ['Microphone'],
    'not-tried': ['Wireless charging'],
  });
});

test('a skipped check that no warning names is still listed as untested', () => {
  expect(buildReport(troubledScan()).untested).toEqual(['Wired headphones']);
});

test('a frozen sensor that was failed is a failure, not a gap', () => {
  const frozen = { outcome: 'fail', measured: { unusable: 'frozen' } };
  expect(warningsOf(savedScan({ ...allPassed(), 'sensors.compass': frozen }))).toEqual({});
});

test('an unavailable key part is still named as untested', () => {
  const scan = savedScan({ ...allPassed(), 'connectivity.mobile': 'unavailable' });
  expect(warningsOf(scan)).toEqual({ 'key-parts': ['Mobile network (unavailable)'] });
});

test.each([
  [{ telephoto: missing }, 'Telephoto lens'],
  [{ telephoto: missing, ultraWide: missing }, 'Ultra-wide and telephoto'],
])('unreported lenses are named though their check passed (%#)', (parts, name) => {
  const scan = savedScan(allPassed(), { verdicts: { 'camera.lenses': { parts } } });
  expect(warningsOf(scan)).toEqual({ unreported: [name] });
});

test('leaving an unreported part out of a custom scan does not hide it', () => {
  const fields = { picked: ['camera.torch'], verdicts: { 'sensors.compass': missing } };
  expect(warningsOf(savedScan({ 'camera.torch': 'pass' }, fields)).unreported).toEqual(['Compass']);
});

test.each([
  ['battery.voltage', 'Measured by the phone', ['Voltage: 4.012\u00A0V']],
  ['audio.earpiece', 'Observed by the user', []],
  ['audio.microphone', 'Permission denied', []],
  ['audio.wired', 'Skipped by the user', []],
  ['sensors.gyroscope', 'Timed out', []],
  ['sensors.barometer', 'This phone has no pressure sensor.', []],
])('%s reads "%s"', (id, basis, readings) => {
  expect(lineOf(troubledScan(), id)).toMatchObject({ basis, readings });
});

test('stored scores are shown as they were saved', () => {
  const categoryScores = [{ category: 'display', score: 0, evaluatedCount: 5 }];
  const report = buildReport({
    ...savedScan(allPassed()),
    score: 61,
    grade: 'fair',
    categoryScores,
  });

  expect(report).toMatchObject({ score: 61, grade: 'fair' });
  expect(report.categories[0].bar.score).toBe(0);
});

test('any scan lists every check once, and names every key part that did not pass', () => {
  const outcome = fc.constantFrom('pass', 'fail', 'skipped', 'unavailable');
  const outcomes = fc.record(
    everyCheck(() => outcome),
    { requiredKeys: [] },
  );

  fc.assert(
    fc.property(outcomes, (given) => {
      const scan = savedScan(given);
      const report = buildReport(scan);
      const named = [
        ...report.failures.filter(({ isKeyPart }) => isKeyPart).map(({ name }) => name),
        ...(warningsOf(scan)['key-parts'] ?? []).map((name) => name.replace(' (unavailable)', '')),
      ];
      const unproven = CHECKS.filter(({ id, weight }) => weight === 3 && given[id] !== 'pass');

      expect(linesOf(report).map(({ check, status }) => [check.id, status])).toEqual(
        CHECKS.map(({ id }) => [id, given[id] ?? 'not_run']),
      );
      expect(named.sort()).toEqual(unproven.map(({ title }) => title).sort());
      expect(report.coverage.failed).toBe(`${report.failures.length} failed`);
    }),
  );
});
