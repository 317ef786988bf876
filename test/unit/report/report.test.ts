import * as fc from 'fast-check';

import { checkById, CHECKS } from '@/data/checks';
import { speakSummary } from '@/lib/history/wording';
import { RESTART_ADVICE } from '@/lib/model/flaw';
import { buildReport } from '@/lib/report/report';
import { summarise } from '@/lib/scan/summary';
import {
  allPassed,
  DISOWNED,
  each,
  everyCheck,
  FAILED,
  NO_REAR_CAMERA,
  PASSED_PART,
  REAR_DEPENDANTS,
  scanWith,
  SKIPPED,
  troubledScan,
  unreported,
} from '@/test/fakes/report-scans';
import { runChecks } from '@/test/fakes/running-app';
import { savedScan } from '@/test/fakes/scans';
import { flattenText } from '@/utils/user-text';

const reportWith = (outcomes, verdicts?) => buildReport(scanWith(outcomes, { verdicts }));
const linesOf = (report) => report.categories.flatMap(({ lines }) => lines);
const lineOf = (report, id) => linesOf(report).find(({ check }) => check.id === id);
const categoryOf = (report, wanted) => report.categories.find(({ id }) => id === wanted);
const passedOn = (...parts) => ({ outcome: 'pass', parts: each(parts, PASSED_PART) });

const [CHARGING, BUTTONS] = ['battery.charging', 'controls.buttons'];
const [FINGER, FACE, COMPASS] = ['controls.fingerprint', 'controls.face', 'sensors.compass'];
const CAMERAS = ['camera.rear', ...REAR_DEPENDANTS];
const READY = { kind: 'ready', reason: 'Available' };
const UNSURE = { kind: 'could_not_tell', reason: 'It may be hidden. You can still try the test.' };
const UNSURE_PAD = { [CHARGING]: { parts: { cable: READY, pad: UNSURE } } };
const NO_COMPASS = { [COMPASS]: unreported('a compass') };
const NO_READER = { [FINGER]: unreported('a fingerprint reader') };
const NO_TELEPHOTO = {
  'camera.lenses': { parts: { ultraWide: READY, telephoto: unreported('a telephoto lens') } },
};
const FROZEN = { kind: 'frozen', seen: 'Its reading never changed.' };

describe('the headline', () => {
  const CASES = {
    key_part_failed: [
      ['Screen pixels and touchscreen', each(['display.colours', 'display.edges'], FAILED)],
      ['Rear camera, and 1 more problem', each([...CAMERAS, COMPASS], FAILED), NO_REAR_CAMERA],
      ['Wireless charging', { [CHARGING]: { ...FAILED, parts: { pad: { outcome: 'fail' } } } }],
      ['Screen pixels, touchscreen, speaker, and 39 more problems', everyCheck(() => FAILED)],
    ],
    fault_found: [
      ['Earpiece', { 'audio.earpiece': FAILED, 'audio.speaker': SKIPPED }],
      ['NFC, and 1 more problem', { 'connectivity.nfc': FAILED, [COMPASS]: SKIPPED }, NO_COMPASS],
    ],
    signs_of_fault: [
      ['Rear camera', each(CAMERAS, SKIPPED), NO_REAR_CAMERA],
      ['Compass', { [COMPASS]: { outcome: 'pass', flaws: [FROZEN] } }],
      ['Telephoto lens', { 'camera.lenses': passedOn('ultraWide') }, NO_TELEPHOTO],
    ],
    not_fully_tested: [
      ['Left out: Wi-Fi and 1 more', each(['audio.wired', 'connectivity.wifi'], SKIPPED)],
      ['Left out: mobile network', { 'connectivity.mobile': 'unavailable' }],
      ['Left out: power button', { [BUTTONS]: passedOn('volumeUp', 'volumeDown') }],
      ['Left out: wired charging', { [CHARGING]: passedOn('pad') }],
      ['Left out: face unlock', { [FACE]: SKIPPED }],
      ['Left out: face unlock', { [FACE]: SKIPPED, [FINGER]: 'unavailable' }, { [FACE]: UNSURE }],
      ['Left out: fingerprint', { [FINGER]: DISOWNED, [FACE]: 'unavailable' }, NO_READER],
    ],
    no_faults: [
      ['Every available check passed', { [FACE]: 'unavailable' }],
      ['Every available check passed', { [CHARGING]: passedOn('cable') }, UNSURE_PAD],
      ['Every available check passed', { [FACE]: DISOWNED }, { [FACE]: UNSURE }],
      ['1 check left out', { [FACE]: SKIPPED }, { [FACE]: UNSURE }],
      [
        '1 check and wireless charging left out',
        { [CHARGING]: passedOn('cable'), [COMPASS]: SKIPPED },
      ],
      ['Compass said to be absent', { [COMPASS]: DISOWNED }, NO_COMPASS],
      ['Fingerprint said to be absent', { [FINGER]: DISOWNED }, NO_READER],
    ],
  };
  const rows = Object.entries(CASES).flatMap(([kind, cases]) =>
    cases.map(([detail, outcomes, verdicts]) => ({ kind, detail, outcomes, verdicts })),
  );

  test.each(rows)('is $kind: $detail', ({ kind, detail, outcomes, verdicts }) => {
    expect(reportWith(outcomes, verdicts).headline).toEqual({ kind, detail });
  });

  test('is spoken before the score of a History row', () => {
    expect(speakSummary(summarise(troubledScan()))).toContain(
      'Key part failed. Volume down, and 5 more problems, score 90',
    );
  });
});

describe('one row for each cause', () => {
  test('a damaged phone’s missing parts are named though a custom scan left them out', async () => {
    jest.useFakeTimers();
    const app = await runChecks(['battery.memory'], { on: 'android-damaged' });
    await app.answer('pass');
    await app.currentScan.save();
    jest.useRealTimers();
    const report = buildReport(app.scan());

    expect(report).toMatchObject({ score: 100, headline: { kind: 'signs_of_fault' } });
    expect(report.lists.flawed[0]).toMatchObject({
      checkIds: CAMERAS,
      brief: 'rear camera (not answering; with lenses, autofocus, flash and torch)',
    });
    expect(categoryOf(report, 'camera').bar.figure).toBe('—');
  });

  test('a failed camera names its dependants, which still count in the score', () => {
    const { lists, coverage } = reportWith(
      { ...each(CAMERAS, FAILED), 'camera.torch': SKIPPED },
      NO_REAR_CAMERA,
    );

    expect(lists).toMatchObject({ failed: [{ title: 'Rear camera' }], flawed: [] });
    expect(lists.failed[0].evidence).toContain(
      'That also fails the lenses, autofocus and flash. The torch can’t work without it.',
    );
    expect(coverage.failed).toBe('4 failed');
  });

  test('failed dependants never hide under a cause that was skipped', () => {
    const lamps = ['camera.flash', 'camera.torch'];
    const { lists } = reportWith(
      { ...each(CAMERAS, SKIPPED), ...each(lamps, FAILED) },
      NO_REAR_CAMERA,
    );
    expect(lists).toMatchObject({
      failed: [{ checkIds: lamps }],
      flawed: [{ checkIds: CAMERAS.slice(0, 3) }],
    });
  });

  test('a dependant loses neither its note nor a flaw of its own', () => {
    const followed = { kind: 'not_reported', seen: 'No camera.', cause: 'camera.rear' };
    const { flawed } = reportWith(
      {
        ...each(CAMERAS, SKIPPED),
        'camera.flash': { ...SKIPPED, note: 'Cracked' },
        'camera.torch': { ...SKIPPED, flaws: [followed, FROZEN] },
      },
      NO_REAR_CAMERA,
    ).lists;

    expect(flawed).toMatchObject([
      { notes: [{ tag: 'Note on flash', text: 'Cracked' }] },
      { brief: 'torch (not answering; its reading never changed)' },
    ]);
  });
});

test.each([
  ['nothing', [], checkById('camera.rear').advice],
  ['a missing part', [{ kind: 'not_reported', seen: 'Gone.' }], RESTART_ADVICE],
  ['a flaw with advice', [{ ...FROZEN, advice: 'Mind the magnet.' }], 'Mind the magnet.'],
])('advice follows the evidence when the phone saw %s', (_, flaws, advice) => {
  expect(reportWith({ 'camera.rear': { ...FAILED, flaws } }).lists.failed[0].advice).toBe(advice);
});

test('failed key parts come first, and a failed check names its parts', () => {
  const { lists } = reportWith({
    'audio.earpiece': FAILED,
    [BUTTONS]: { ...FAILED, parts: { volumeUp: PASSED_PART, volumeDown: { outcome: 'fail' } } },
  });
  expect(lists.failed.map(({ brief }) => brief)).toEqual([
    'volume down (not tried: power button)',
    'earpiece',
  ]);
});

test('an untested check gives its reason, and checks with the same one share a row', () => {
  const sound = ['audio.microphone', 'audio.playback'];
  const report = reportWith({
    ...each(sound, { outcome: 'skipped', skipReason: 'permission_denied' }),
    ...each([CHARGING, 'audio.wired'], SKIPPED),
    'connectivity.mobile': { outcome: 'unavailable', reason: 'It has no radio.' },
    'sensors.light': { ...SKIPPED, hindrance: 'It was never covered.' },
  });

  expect(report.leftOut).toEqual({ key: ['charging'], others: ['wired headphones'] });
  expect(report.lists.untested).toMatchObject([
    { brief: 'microphone and recording (permission denied)', checkIds: sound },
    { brief: 'mobile network (it has no radio)', checkIds: [] },
    { title: 'Ambient light', evidence: 'It was never covered.' },
  ]);
  expect(report.toTest).toHaveLength(5);
  expect(lineOf(report, 'sensors.light').basis).toBe('Skipped by the user. It was never covered.');
});

test('what the user says is absent carries both witnesses’ words', () => {
  const report = reportWith(
    {
      [CHARGING]: { outcome: 'pass', parts: { cable: PASSED_PART, pad: { presence: 'disowned' } } },
      [COMPASS]: DISOWNED,
      [FACE]: { ...DISOWNED, reason: UNSURE.reason },
    },
    { ...NO_COMPASS, ...UNSURE_PAD },
  );
  const user = 'The user says that this phone doesn’t have it.';
  const dispute = `${user} The phone said: “${NO_COMPASS[COMPASS].reason}”`;

  expect(report.lists.disowned).toMatchObject([
    { title: 'Wireless charging', badge: null, evidence: `${user} The phone couldn’t tell.` },
    { title: 'Compass', badge: { label: 'Disputed' }, evidence: dispute },
    { badge: null, evidence: `${user} The phone said: “It may be hidden.”` },
  ]);
  expect(lineOf(report, COMPASS).basis).toBe(dispute);
  expect(report).toMatchObject({ toTest: [], toRetest: [COMPASS] });
});

test('a retest of a custom scan keeps to what was picked, until all of that has passed', () => {
  const retestAfter = (outcomes) =>
    buildReport(savedScan(outcomes, { picked: Object.keys(outcomes) })).toRetest;
  expect(
    retestAfter({ 'audio.speaker': 'fail', 'audio.wired': 'skipped', 'camera.torch': 'pass' }),
  ).toEqual(['audio.speaker', 'audio.wired']);
  expect(retestAfter({ 'audio.speaker': 'pass' })).toHaveLength(41);
});

test('each part says whose word it rests on', () => {
  const parts = { cable: PASSED_PART, pad: { tried: 'user', outcome: 'pass' } };
  expect(lineOf(reportWith({ [CHARGING]: { outcome: 'pass', parts } }), CHARGING).parts).toEqual([
    'Wired charging: passed, measured by the phone',
    'Wireless charging: passed, observed by the user',
  ]);
});

test.each([
  ['battery.voltage', 'Measured by the phone', ['Voltage: 4.012\u00A0V']],
  ['audio.earpiece', 'Observed by the user', []],
  ['audio.microphone', 'Permission denied', []],
  ['audio.wired', 'Skipped by the user', []],
  ['sensors.gyroscope', 'Timed out', []],
  ['sensors.barometer', 'This phone has no pressure sensor.', []],
])('%s reads "%s"', (id, basis, readings) => {
  expect(lineOf(buildReport(troubledScan()), id)).toMatchObject({ basis, readings });
});

test('a category of 100 from one check in six shows the other five', () => {
  expect(categoryOf(reportWith(each(CAMERAS, SKIPPED), NO_REAR_CAMERA), 'camera')).toMatchObject({
    tested: '1 of 6 tested',
    bar: { figure: '100', segments: ['flawed', 'passed', ...Array(4).fill('flawed')] },
  });
});

test('one easy check scores 100, and the report says how little that covers', () => {
  const report = buildReport(savedScan({ 'camera.torch': 'pass' }, { picked: ['camera.torch'] }));

  expect(report).toMatchObject({ score: 100, scope: 'Custom scan' });
  expect(report.coverage.extent).toBe('1 of 42 tested · Custom');
  expect(report.categories.filter(({ bar }) => bar).map(({ id }) => id)).toEqual(['camera']);
  expect(report.leftOut.key).toHaveLength(11);
  expect(lineOf(report, 'audio.speaker').status).toBe('not_run');
});

test('a stopped scan is never called a full one', () => {
  expect(buildReport(savedScan({ 'display.colours': 'pass' }))).toMatchObject({
    scope: 'Partial scan',
    coverage: { extent: '1 of 42 tested · Partial' },
  });
});

test.each([
  [undefined, 'Test phone'],
  [128.03e9, 'Test phone · 128 GB'],
  [109e9, 'Test phone · 128 GB'],
  [994e9, 'Test phone · 1 TB'],
  [70e9, 'Test phone · 70 GB'],
])('%s bytes of storage read "%s"', (totalBytes, phone) => {
  const report = reportWith({ 'battery.storage': { outcome: 'pass', measured: { totalBytes } } });
  expect(flattenText(report.phone)).toBe(phone);
});

test('where to look for what no app can check follows the kind of phone', () => {
  const whereOn = (platform) => JSON.stringify(buildReport(savedScan({}, { platform })).beyond);
  expect(whereOn('ios')).toContain('Battery Health');
  expect(whereOn('android')).not.toContain('Battery Health');
});

test('stored scores are shown as they were saved', () => {
  const categoryScores = [{ category: 'display', score: 0, evaluatedCount: 5 }];
  const report = buildReport({ ...scanWith({}), score: 61, grade: 'fair', categoryScores });

  expect(report).toMatchObject({ score: 61, grade: 'fair' });
  expect(report.categories[0].bar.figure).toBe('0');
});

test('a 43rd check cannot change an old report', () => {
  const scan = savedScan(allPassed());
  jest.isolateModules(() => {
    const { CONTROLS_CHECKS } = jest.requireActual('@/data/checks/controls');
    CONTROLS_CHECKS.push({ ...checkById('audio.speaker'), id: 'controls.hinge' });

    expect(jest.requireActual('@/data/checks').CHECKS).toHaveLength(43);
    expect(jest.requireActual('@/lib/report/report').buildReport(scan)).toEqual(buildReport(scan));
  });
});

test.each([
  ['a\n\n\r\nb\u2028c', 'a b c'],
  [`Z${'\u0301'.repeat(60)}!`, 'Z\u0301\u0301\u0301!'],
  ['Vie\u0323\u0302t ကျော် 👩‍👩‍👧', 'Vie\u0323\u0302t ကျော် 👩‍👩‍👧'],
])('a user’s text is flattened, and no language is harmed (%#)', (typed, shown) => {
  expect(flattenText(typed)).toBe(shown);
});

test('any scan lists each check without a clean pass once, and names every flaw', () => {
  const given = fc.record({
    outcome: fc.constantFrom('pass', 'fail', 'skipped', 'unavailable', null),
    hindrance: fc.constantFrom(null, 'Too dark.', 'Too loud.'),
    flawed: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.record(everyCheck(() => given)), (answers) => {
      const passed = allPassed();
      const report = reportWith(
        everyCheck(({ id }) => {
          const { flawed, ...answer } = answers[id];
          return {
            ...passed[id],
            ...answer,
            flaws: flawed ? [{ ...FROZEN, seen: `<${id}>` }] : [],
          };
        }),
      );
      const idsWhere = (holds) =>
        CHECKS.filter((check) => holds(answers[check.id], check)).map(({ id }) => id);
      const { failed, flawed, untested } = report.lists;
      const idsIn = (list) => list.flatMap(({ checkIds }) => checkIds);
      const named = [...report.leftOut.key, ...report.leftOut.others];
      const absentKeyParts = idsWhere(
        (one, { weight }) => weight === 3 && one.outcome === 'unavailable' && !one.flawed,
      );

      expect(idsIn(failed).sort()).toEqual(idsWhere(({ outcome }) => outcome === 'fail').sort());
      expect([...idsIn(failed), ...idsIn(flawed), ...report.toTest].sort()).toEqual(
        idsWhere((one) => one.flawed || !['pass', 'unavailable'].includes(one.outcome)).sort(),
      );
      expect(idsIn(untested).length + named.length).toBe(
        report.toTest.length + absentKeyParts.length,
      );
      for (const id of idsWhere((one) => one.flawed)) {
        const { evidence, brief } = [...failed, ...flawed].find((entry) => entry.id === id);
        const places = [evidence, brief, lineOf(report, id).flaws];
        expect(places.every((words) => words.includes(`<${id}>`))).toBe(true);
      }
    }),
    { seed: 11, numRuns: 40 },
  );
});
