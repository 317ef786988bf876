import { array, assert, asyncProperty, integer, string } from 'fast-check';

import { createHistoryStore } from '@/lib/history/history-store';
import { latestScan } from '@/lib/history/listing';
import { recordOf } from '@/lib/model/scan';
import { summarise } from '@/lib/scan/summary';
import { amendRecord, concludeScan } from '@/lib/scan/transitions';
import { DamagedScanError } from '@/lib/storage/errors';
import { createSqlRepository } from '@/lib/storage/sql-repository';
import { createMemoryRepository } from '@/test/fakes/memory-repository';
import { pass, runChecks } from '@/test/fakes/running-app';
import { NOON, savedScan, scanInProgress } from '@/test/fakes/scans';
import { fileHolding } from '@/test/fakes/sql-database';

const EVERY_FIELD = savedScan(
  {
    'battery.temperature': { outcome: 'pass', source: 'phone', measured: { tempC: 0.1 + 31.1 } },
    'audio.speaker': { outcome: 'fail', source: 'user', note: 'Crackles' },
    'audio.microphone': { outcome: 'skipped', skipReason: 'permission_denied' },
    'battery.storage': { outcome: 'pass', measured: { freeBytes: 61_400_000_001 } },
    'sensors.gyroscope': {
      at: null,
      note: 'Not answered yet',
      flaws: [{ kind: 'no_reading', seen: 'Gave no reading.', advice: 'Restart.' }],
    },
    'connectivity.gps': { outcome: 'skipped', skipReason: 'timeout', hindrance: 'No fix came.' },
    'battery.charging': {
      outcome: 'pass',
      grounds: 'user',
      parts: { cable: { tried: 'user', outcome: 'pass' }, pad: { presence: 'disowned' } },
      flaws: [{ kind: 'drops_out', seen: 'Dropped out 5 times.', part: 'cable' }],
    },
  },
  {
    retestOf: 'earlier',
    label: 'Seller’s phone',
    verdicts: {
      'sensors.barometer': { kind: 'not_fitted', reason: 'No pressure sensor.' },
      'sensors.compass': { kind: 'not_reported', reason: 'It should have a compass.' },
      'camera.torch': { kind: 'not_reported', reason: 'No camera.', cause: 'camera.rear' },
      'controls.face': { kind: 'could_not_tell', reason: 'Couldn’t check.' },
    },
  },
);

const idsOf = (summaries) => summaries.map(({ id }) => id);

describe.each([
  ['SQLite', () => createSqlRepository(fileHolding())],
  ['memory', createMemoryRepository],
])('the repository in %s', (_name, create) => {
  let repository;
  beforeEach(() => {
    repository = create();
  });

  test('starts empty, following the system’s appearance', async () => {
    expect(await repository.list(null, 10)).toEqual([]);
    expect(await repository.get('scan')).toBeNull();
    expect(await repository.findUnfinished()).toBeNull();
    expect(await repository.readPrefs()).toEqual({ appearance: 'system' });
  });

  test.each([
    ['with every field', EVERY_FIELD],
    ['with no results and no score', savedScan()],
  ])('gives back a scan %s, and its summary', async (_kind, scan) => {
    await repository.put(scan);
    expect(await repository.get(scan.id)).toEqual(scan);
    expect(await repository.list(null, 10)).toEqual([summarise(scan)]);
  });

  test('keeps a scan in progress out of the list until it is saved', async () => {
    const older = scanInProgress({}, { id: 'older', startedAt: NOON - 1 });
    const newer = scanInProgress(
      { 'audio.speaker': 'pass' },
      { id: 'newer', reruns: ['audio.speaker'] },
    );
    await repository.put(newer);
    await repository.put(older);
    expect(await repository.list(null, 10)).toEqual([]);
    expect(await repository.findUnfinished()).toEqual(newer);

    await repository.put(concludeScan(newer));
    expect(idsOf(await repository.list(null, 10))).toEqual(['newer']);
    expect(await repository.findUnfinished()).toEqual(older);
  });

  test('makes no second scan from a second Save', async () => {
    await Promise.all([repository.put(EVERY_FIELD), repository.put(EVERY_FIELD)]);
    expect(await repository.list(null, 10)).toHaveLength(1);
    expect(await repository.get(EVERY_FIELD.id)).toEqual(EVERY_FIELD);
  });

  test('leaves nothing of an older copy', async () => {
    const bare = scanInProgress();
    await repository.put(EVERY_FIELD);
    await repository.put(bare);
    expect(await repository.get(bare.id)).toEqual(bare);
  });

  test('applies calls in the order made, when nobody waits for them', async () => {
    let scan = scanInProgress();
    const steps = scan.plan.map((checkId) => {
      scan = amendRecord(scan, checkId, (record) => ({ ...record, outcome: 'pass', at: NOON }));
      repository.put(scan);
      return { written: scan, read: repository.get(scan.id) };
    });
    repository.remove(scan.id);

    expect(await repository.findUnfinished()).toBeNull();
    for (const { written, read } of steps) expect(await read).toEqual(written);
  });

  test('pages through every scan once, newest first, even when times are equal', () =>
    assert(
      asyncProperty(
        array(integer({ min: 0, max: 3 })),
        integer({ min: 1, max: 4 }),
        async (offsets, limit) => {
          await repository.reset();
          const scans = offsets.map((ms, n) => savedScan({}, { id: `${n}`, startedAt: NOON + ms }));
          await Promise.all(scans.map((scan) => repository.put(scan)));

          const seen = [];
          for (let pages = 0; pages <= scans.length / limit; pages++) {
            seen.push(...(await repository.list(seen.at(-1) ?? null, limit)));
          }
          const times = seen.map(({ startedAt }) => startedAt);
          expect(idsOf(seen).sort()).toEqual(idsOf(scans).sort());
          expect(times).toEqual([...times].sort((a, b) => b - a));
        },
      ),
      { numRuns: 20 },
    ));

  test('keeps any label and note as the text that it is', () =>
    assert(
      asyncProperty(string({ unit: 'grapheme', minLength: 1 }), async (text) => {
        const outcomes = { 'audio.speaker': { outcome: 'fail', note: text } };
        const scan = savedScan(outcomes, { label: text });
        await repository.put(scan);
        expect(await repository.get(scan.id)).toEqual(scan);

        await repository.rename(scan.id, `${text}${text}`);
        expect(await repository.list(null, 1)).toMatchObject([{ label: `${text}${text}` }]);
      }),
      {
        numRuns: 60,
        examples: [
          [`'); DROP TABLE scans; --`],
          ['<b>"bold"</b> \\ ? $1\nsecond line'],
          ['{"a":1}'],
          ['null'],
          ['007'],
          ['👩‍👩‍👧 هاتف البائع'],
        ],
      },
    ));

  test('drops a reading that is not a number, rather than keep it as 0', async () => {
    const measured = { freeBytes: NaN, totalBytes: 128e9 };
    await repository.put(savedScan({ 'battery.storage': { outcome: 'pass', measured } }));
    expect(recordOf(await repository.get('scan'), 'battery.storage').measured).toEqual({
      totalBytes: 128e9,
    });
  });

  test('renames and removes only the scan named', async () => {
    await repository.put(EVERY_FIELD);
    await repository.put({ ...EVERY_FIELD, id: 'other' });

    await repository.rename('other', null);
    expect(await repository.get('other')).toEqual({ ...EVERY_FIELD, id: 'other', label: null });

    await repository.remove('other');
    await repository.rename('other', 'Gone');
    await repository.remove('other');
    expect(await repository.get('other')).toBeNull();
    expect(await repository.get(EVERY_FIELD.id)).toEqual(EVERY_FIELD);
  });

  test('hides a marked scan from every read, and gives it back whole when unmarked', async () => {
    await repository.put(EVERY_FIELD);
    await repository.markDeleted(EVERY_FIELD.id, true);
    expect(await repository.list(null, 10)).toEqual([]);
    expect(await repository.get(EVERY_FIELD.id)).toBeNull();

    await repository.markDeleted(EVERY_FIELD.id, false);
    expect(await repository.get(EVERY_FIELD.id)).toEqual(EVERY_FIELD);
  });

  test('holds nothing after a reset', async () => {
    await repository.put(EVERY_FIELD);
    await repository.put(scanInProgress({}, { id: 'unfinished' }));
    await repository.writePrefs({ appearance: 'light' });
    await repository.writePrefs({ appearance: 'dark' });
    expect(await repository.readPrefs()).toEqual({ appearance: 'dark' });
    await repository.reset();

    expect(await repository.list(null, 10)).toEqual([]);
    expect(await repository.findUnfinished()).toBeNull();
    expect(await repository.readPrefs()).toEqual({ appearance: 'system' });
  });
});

afterEach(() => jest.useRealTimers());

test.each(['android-complete', 'android-damaged', 'iphone-pro'])(
  'all that the runner notes on %s can be read back',
  async (on) => {
    const repository = createSqlRepository(fileHolding());
    await repository.findUnfinished();
    jest.useFakeTimers();
    const app = await runChecks(undefined, { on, live: true, repository });
    for (const checkId of app.scan().plan) {
      if (app.step().name === 'idle') await app.start();
      await pass(6_000);
      if (app.checkId() === checkId) await app.answer(app.choices().pass ? 'pass' : 'fail');
    }
    expect(app.checkId()).toBeNull();
    expect(await repository.findUnfinished()).toEqual(app.scan());
  },
);

describe('a bad row', () => {
  const SOUND = savedScan({ 'audio.speaker': 'pass' }, { id: 'sound', startedAt: NOON - 2 });
  const RESUMABLE = scanInProgress({}, { id: 'resumable', startedAt: NOON - 1 });
  const inScan = (change) => `UPDATE scans SET ${change} WHERE id = 'scan'`;
  const inRecord = (change) => `UPDATE check_results SET ${change} WHERE id = 'scan/audio.speaker'`;

  async function launchAfter(damage, scan) {
    const file = fileHolding();
    const repository = createSqlRepository(file);
    await Promise.all([scan, SOUND, RESUMABLE].map(repository.put));
    await file.database.execAsync(damage);
    const history = createHistoryStore({ repository }).getState;
    await new Promise(setImmediate);
    return { repository, history };
  }

  async function expectOnlyItSpoilt({ repository, history }) {
    expect(history().loaded).toContainEqual(summarise(SOUND));
    expect(history().loaded.filter(({ damaged }) => damaged)).toMatchObject([{ id: 'scan' }]);
    expect(latestScan(history())).toBe('unreadable');
    await expect(repository.get('scan')).rejects.toThrow(DamagedScanError);
    expect(await repository.get('sound')).toEqual(SOUND);
    expect(await repository.findUnfinished()).toEqual(RESUMABLE);

    await history().remove('scan');
    expect(await repository.list(null, 10)).toEqual([summarise(SOUND)]);
    await history().undo();
    expect(history().loaded).toMatchObject([{ damaged: true }, { id: 'sound' }]);
  }

  describe.each([
    inScan(`grade = 'superb'`),
    inScan(`status = 'paused'`),
    inScan(`platform = 'palm'`),
    inScan('started_at = 9000000000000000'),
    inScan(`headline_json = '{"kind":"bargain","detail":""}'`),
    inScan(`headline_json = '{'`),
    inScan(`plan_json = '["audio.speaker"'`),
    inScan(`catalogue_json = '["sensors.lidar"]'`),
    inRecord(`outcome = 'maybe'`),
    inRecord(`check_id = 'sensors.lidar'`),
    inRecord(`measured_json = '{"route":"radio"}'`),
    inRecord(`measured_json = '{"thermalLevel":"molten"}'`),
    inRecord(`measured_json = '{"tempC":"warm"}'`),
    inRecord(`measured_json = '{"tempC":null}'`),
    inRecord(`measured_json = '{"touchMap":7}'`),
    inRecord(`measured_json = '{"lumens":3}'`),
    inRecord(`measured_json = 'not JSON'`),
    inRecord(`parts_json = '{"crank":{"presence":"fitted","tried":null,"outcome":null}}'`),
    inRecord(`flaws_json = '[{"kind":"cursed","seen":""}]'`),
  ])('%s', (damage) => {
    test.each(['complete', 'in_progress'])('spoils only its own scan, %s', async (status) =>
      expectOnlyItSpoilt(await launchAfter(damage, { ...EVERY_FIELD, status })),
    );
  });

  test('of category scores spoils only its own scan', async () => {
    const damage = `UPDATE category_scores SET category = 'smell' WHERE scan_id = 'scan' AND position = 0`;
    await expectOnlyItSpoilt(await launchAfter(damage, EVERY_FIELD));
  });

  test('of preferences gives the usual appearance, and spoils no scan', async () => {
    const { repository } = await launchAfter(
      `REPLACE INTO prefs VALUES ('appearance', 'sepia')`,
      EVERY_FIELD,
    );
    expect(await repository.readPrefs()).toEqual({ appearance: 'system' });
    expect(await repository.get('scan')).toEqual(EVERY_FIELD);
  });
});
