import { act, renderHook } from '@testing-library/react-native';
import { assert, constantFrom, dictionary, property } from 'fast-check';
import { createElement } from 'react';

import { SENSOR_LIMIT_MS } from '@/constants/limits';
import { AppContext } from '@/contexts/app-context';
import { CHECKS } from '@/data/checks';
import { useComparison } from '@/hooks/use-comparison';
import { compareScans } from '@/lib/compare/compare-scans';
import { describeArrows, leadOf, listsOf, notesOn, titleOf } from '@/lib/compare/wording';
import { concludeScan } from '@/lib/scan/transitions';
import { DamagedScanError } from '@/lib/storage/errors';
import { pass, runChecks } from '@/test/fakes/running-app';
import { NOON, savedScan } from '@/test/fakes/scans';

/** A check whose outcome follows from those of the parts that were tried. */
const tried = (outcomes) => ({
  outcome: Object.values(outcomes).includes('fail') ? 'fail' : 'pass',
  parts: Object.fromEntries(
    Object.entries(outcomes).map(([id, outcome]) => [id, { tried: 'phone', outcome }]),
  ),
});
const flawed = (kind, fields?) => ({
  outcome: 'skipped',
  flaws: [{ kind, seen: 'Odd.' }],
  ...fields,
});
const charging = (outcomes) => ({ 'battery.charging': tried(outcomes) });
const DISOWNED = { outcome: 'unavailable', source: 'user' };
const ALL_PASSED = Object.fromEntries(
  CHECKS.map(({ id, parts = [] }) => [
    id,
    tried(Object.fromEntries(parts.map((part) => [part.id, 'pass']))),
  ]),
);

const older = (outcomes, fields?) => savedScan(outcomes, { id: 'older', ...fields });
const newer = (outcomes, fields?) =>
  savedScan(outcomes, { id: 'newer', startedAt: NOON + 1, ...fields });
const compare = (before, after) => compareScans(older(before), newer(after));
const categoryOf = ({ categories }, wanted) =>
  categories.find(({ category }) => category === wanted);
const listed = (comparison) =>
  Object.fromEntries(listsOf(comparison).map(({ title, rows }) => [title, rows.map(titleOf)]));

beforeEach(() => jest.useFakeTimers({ now: NOON + 1 }));
afterEach(() => jest.useRealTimers());

test('a speaker that starts failing lowers the total and Audio, and nothing else', () => {
  const comparison = compare(ALL_PASSED, { ...ALL_PASSED, 'audio.speaker': 'fail' });

  expect(leadOf(comparison)).toEqual({
    kind: 'worse',
    title: '1 part got worse',
    detail: 'Speaker: passed before, fails now',
  });
  expect(comparison.arrow).toEqual({ way: 'down', points: 4 });
  expect(comparison.categories.filter(({ arrow }) => arrow.points !== 0)).toEqual([
    { category: 'audio', scores: [100, 75], arrow: { way: 'down', points: 25 } },
  ]);
});

describe('part by part', () => {
  test.each([
    ['Wireless charging', 'battery.charging', { cable: 'pass', pad: 'fail' }, { cable: 'pass' }],
    [
      'Power button',
      'controls.buttons',
      { volumeUp: 'pass', volumeDown: 'pass', power: 'fail' },
      { volumeUp: 'pass' },
    ],
  ])('%s failed, and did not get better by being left out', (title, id, before, after) => {
    const comparison = compare({ [id]: tried(before) }, { [id]: tried(after) });

    expect(listed(comparison)).toEqual({ 'Failed before, not tested again': [title] });
    expect(comparison.arrow).toEqual({ way: 'level', points: null });
    expect(leadOf(comparison)).toMatchObject({
      kind: 'unsettled',
      title: 'Failed before, not tested again',
      detail: title,
    });
  });

  test('a cable that fails beside a pad that already had is worse, though no score moves', () => {
    const comparison = compare(
      charging({ cable: 'pass', pad: 'fail' }),
      charging({ cable: 'fail', pad: 'fail' }),
    );

    expect(leadOf(comparison).detail).toBe('Wired charging: passed before, fails now');
    expect(listed(comparison)).toEqual({
      'What changed': ['Wired charging'],
      'Still a problem': ['Wireless charging'],
    });
    expect(comparison.arrow).toEqual({ way: 'down', points: null });
  });

  test('a flaw that falls on no one part is still counted', () => {
    const unsure = { ultraWide: { presence: 'unsure' }, telephoto: { presence: 'unsure' } };
    const comparison = compare(ALL_PASSED, {
      'camera.lenses': flawed('wont_open', { parts: unsure }),
    });
    expect(listed(comparison)).toEqual({ 'What changed': ['Ultra-wide and telephoto'] });
  });

  test.each([
    ['fitted', 'unavailable', { 'What changed': ['Telephoto lens'] }],
    ['fitted', 'disowned', {}],
    ['fitted', 'unsure', {}],
    ['unsure', 'unavailable', {}],
  ])('a lens that passed as %s and is now %s', (was, is, lists) => {
    const lenses = (telephoto) => ({
      'camera.lenses': { outcome: 'pass', parts: { ultraWide: { outcome: 'pass' }, telephoto } },
    });
    const comparison = compare(
      lenses({ presence: was, outcome: 'pass' }),
      lenses({ presence: is }),
    );
    expect(listed(comparison)).toEqual(lists);
  });
});

describe('flaws and vanished parts', () => {
  test('a gyroscope that passed and then times out is worse, and comes first', async () => {
    const app = await runChecks(['sensors.gyroscope']);
    await pass(SENSOR_LIMIT_MS);
    const before = older({ ...ALL_PASSED, 'display.colours': 'fail' });
    const comparison = compareScans(before, concludeScan(app.scan()));

    expect(leadOf(comparison).detail).toBe('Gyroscope: passed before, signs of a fault now');
    expect(listsOf(comparison)[0].rows).toMatchObject([
      {
        checkId: 'sensors.gyroscope',
        trend: 'worse',
        sides: [{ outcome: 'pass' }, { outcome: null }],
      },
    ]);
    expect(comparison.arrow).toEqual({ way: 'down', points: null });
  });

  test('a damaged phone with its dead parts skipped is worse, with one row for the camera', async () => {
    const app = await runChecks(['sensors.accelerometer', 'sensors.gyroscope'], {
      on: 'android-damaged',
    });
    await pass(2 * SENSOR_LIMIT_MS);
    const dead = app.scan().records.filter(({ flaws }) => flaws.length > 0);
    const skipped = dead.map((record) => [record.checkId, { ...record, outcome: 'skipped' }]);
    const comparison = compare(ALL_PASSED, { ...ALL_PASSED, ...Object.fromEntries(skipped) });

    expect(leadOf(comparison)).toMatchObject({
      title: '4 parts got worse',
      detail: 'Rear camera, accelerometer, gyroscope and compass',
    });
    expect(notesOn(listsOf(comparison)[0].rows[0])).toEqual([
      'Now: The phone doesn’t report it.',
      'With it: lenses, autofocus, flash and torch.',
    ]);
    expect(categoryOf(comparison, 'camera')).toMatchObject({
      scores: [100, 100],
      arrow: { way: 'down', points: null },
    });
    expect(categoryOf(comparison, 'audio').arrow).toEqual({ way: 'level', points: 0 });
  });

  test.each([
    ['passed, and is no longer offered', 'pass', 'unavailable', 'worse'],
    ['passed, and is said to be absent', 'pass', DISOWNED, 'unknown'],
    [
      'passed, and is unreported whatever the user says',
      'pass',
      flawed('not_reported', DISOWNED),
      'worse',
    ],
    ['was listed but skipped, and is unreported', 'skipped', flawed('not_reported'), 'worse'],
    ['failed, and is unreported', 'fail', flawed('not_reported'), 'worse'],
    [
      'could not be looked for, and is unreported',
      { unsure: true },
      flawed('not_reported'),
      'not_tested_before',
    ],
    [
      'was disputed, and is unreported',
      flawed('not_reported', DISOWNED),
      flawed('not_reported'),
      'not_tested_before',
    ],
    ['was skipped, and is frozen', 'skipped', flawed('frozen'), 'not_tested_before'],
    [
      'was unreported, and is now failed for it',
      flawed('not_reported'),
      flawed('not_reported', { outcome: 'fail' }),
      'still_wrong',
    ],
    ['failed, and is now skipped with a flaw', 'fail', flawed('frozen'), 'still_wrong'],
    ['was frozen, and is skipped', flawed('frozen'), 'skipped', 'not_tested_again'],
    ['was frozen, and passes', flawed('frozen'), 'pass', 'better'],
    ['was skipped, and is no longer offered', 'skipped', 'unavailable', undefined],
  ])('a compass that %s', (_, before, after, trend) => {
    const { causes } = compare({ 'sensors.compass': before }, { 'sensors.compass': after });
    expect(causes[0]?.trend).toBe(trend);
  });

  test('what follows a missing camera shares its row, unless only the camera was tested again', () => {
    const gone = { kind: 'not_reported', seen: 'Gone.' };
    const missing = {
      'camera.rear': { flaws: [gone] },
      'camera.torch': { flaws: [{ ...gone, cause: 'camera.rear' }] },
    };
    const working = { 'camera.rear': 'pass', 'camera.torch': { unsure: true } };

    expect(listed(compare(working, missing))).toEqual({ 'What changed': ['Rear camera'] });
    expect(listed(compare(missing, working))).toEqual({
      'What changed': ['Rear camera'],
      'Suspect before, not tested again': ['Torch'],
    });
  });

  test('a card that was taken out is no fault', () => {
    const comparison = compare({ 'controls.sdcard': 'pass' }, { 'controls.sdcard': 'unavailable' });
    expect(listed(comparison)).toEqual({});
    expect(comparison.arrow).toBeNull();
  });

  test('a check that the older app did not have cannot have vanished', () => {
    const catalogue = CHECKS.map(({ id }) => id).filter((id) => id !== 'sensors.compass');
    const comparison = compareScans(
      older({}, { catalogue }),
      newer({ 'sensors.compass': flawed('not_reported') }),
    );
    expect(listed(comparison)).toEqual({ 'Found now, not tested before': ['Compass'] });
  });
});

describe('arrows', () => {
  test('a full scan and then a failed torch alone point down, with no figure', () => {
    const comparison = compare(
      { ...ALL_PASSED, 'audio.speaker': 'fail' },
      { 'camera.torch': 'fail' },
    );

    expect(leadOf(comparison).detail).toBe('Torch: passed before, fails now');
    expect(comparison.arrow).toEqual({ way: 'down', points: null });
    expect(describeArrows(comparison)).toBe('Arrows follow the 1 check in both scans.');
    expect(comparison.categories.filter(({ arrow }) => arrow)).toEqual([
      { category: 'camera', scores: [100, 0], arrow: { way: 'down', points: null } },
    ]);
  });

  test('retesting one failed part does not read as a collapse', () => {
    const retest = { 'audio.speaker': 'fail' };
    const comparison = compare({ ...ALL_PASSED, ...retest }, retest);
    expect(comparison.arrow).toEqual({ way: 'level', points: null });
    expect(leadOf(comparison)).toMatchObject({ title: 'Still a problem', detail: 'Speaker' });
  });

  test('a mended part points up though the score fell, and the good news is not alone', () => {
    const comparison = compare(
      { ...ALL_PASSED, 'camera.torch': 'fail', 'audio.speaker': 'skipped' },
      { 'camera.torch': 'pass', 'audio.speaker': 'fail' },
    );
    expect(comparison.arrow).toEqual({ way: 'up', points: null });
    expect(leadOf(comparison)).toEqual({
      kind: 'unsettled',
      title: '1 part got better',
      detail: 'Torch: failed before, passes now. Found now, not tested before: speaker',
    });
  });

  test('a loss and an equal gain are not "no change", and the loss leads', () => {
    const comparison = compare(
      { 'camera.flash': 'fail', 'camera.torch': 'pass' },
      { 'camera.flash': 'pass', 'camera.torch': 'fail' },
    );
    expect(comparison.arrow).toEqual({ way: 'mixed', points: null });
    expect(listed(comparison)).toEqual({ 'What changed': ['Torch', 'Flash'] });
    expect(leadOf(comparison).detail).toBe('Torch: passed before, fails now. Better: flash');
  });

  test('there are none when nothing is shared', () => {
    const comparison = compare({ 'audio.speaker': 'pass' }, { 'audio.earpiece': 'pass' });
    expect([comparison, ...comparison.categories].filter(({ arrow }) => arrow)).toEqual([]);
    expect(leadOf(comparison).title).toBe('Nothing in common');
  });

  test('their figures come from the scores as they were saved', () => {
    const before = { ...older({ 'audio.speaker': 'fail' }), score: 20 };
    expect(compareScans(before, newer({ 'audio.speaker': 'pass' })).arrow.points).toBe(80);
  });
});

test('twenty failures lead with a few names and a count', () => {
  const failures = CHECKS.filter(({ parts }) => !parts)
    .slice(0, 20)
    .map(({ id }) => [id, 'fail']);
  expect(leadOf(compare(ALL_PASSED, Object.fromEntries(failures)))).toMatchObject({
    title: '20 parts got worse',
    detail: 'Screen pixels, touchscreen, speaker, microphone and 16 more',
  });
});

test('lines up measured values, with a gap where one scan has none', () => {
  const charge = (measured) => ({ 'battery.charge': { outcome: 'pass', measured } });
  const { checks } = compare(
    charge({ chargeState: 'charging' }),
    charge({ chargeState: 'unplugged', chargePercent: 0 }),
  );
  expect(checks[0].measures).toMatchObject([
    { label: 'Charge', texts: [null, '0%'] },
    { label: 'State', texts: ['Charging', 'On battery'] },
  ]);
});

test.each([
  ['deleted', async () => null],
  ['damaged', () => Promise.reject(new DamagedScanError('newer'))],
  ['unreadable', () => Promise.reject(new Error('Busy'))],
])('a scan that is %s says so, and a retry reads it again', async (state, readNewer) => {
  const get = jest.fn(async (id) => (id === 'older' ? older({}) : readNewer()));
  const value = { repository: { get } };
  const { result } = renderHook(() => useComparison(['older', 'newer']), {
    wrapper: ({ children }) => createElement(AppContext, { value }, children),
  });
  await act(pass);
  expect(result.current.comparison).toBe(state);

  get.mockImplementation(async (id) => older({}, { id }));
  await act(async () => result.current.retry());
  expect(result.current.comparison.summaries).toHaveLength(2);
});

test('any two scans compare the same in either order, and lose no outcome or problem', () => {
  const outcomes = dictionary(
    constantFrom(...Object.keys(ALL_PASSED).slice(10, 22)),
    constantFrom('pass', 'fail', 'skipped', 'unavailable', flawed('frozen')),
  );
  const idsWith = (scan, holds) =>
    scan.records
      .filter(holds)
      .map(({ checkId }) => checkId)
      .sort();
  const evaluated = (scan) => idsWith(scan, ({ outcome }) => ['pass', 'fail'].includes(outcome));

  assert(
    property(outcomes, outcomes, (before, after) => {
      const scans = [older(before), newer(after)];
      const comparison = compareScans(scans[1], scans[0]);
      const named = listsOf(comparison).flatMap(({ rows }) => rows.map(({ checkId }) => checkId));

      expect(comparison).toEqual(compareScans(...scans));
      scans.forEach((scan, side) => {
        const shown = comparison.checks.filter(({ sides }) => sides[side].outcome);
        const wrong = idsWith(scan, ({ outcome, flaws }) => outcome === 'fail' || flaws.length > 0);
        expect(shown.map(({ check }) => check.id).sort()).toEqual(evaluated(scan));
        expect(named).toEqual(expect.arrayContaining(wrong));
      });
      if (String(evaluated(scans[0])) !== String(evaluated(scans[1]))) {
        expect(comparison.arrow?.points ?? null).toBeNull();
      }
    }),
    { seed: 11 },
  );
});
