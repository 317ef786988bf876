import { array, assert, asyncProperty, integer, string } from 'fast-check';

import { summarise } from '@/lib/scan/summary';
import { concludeScan, withResult } from '@/lib/scan/transitions';
import { createSqlRepository } from '@/lib/storage/sql-repository';
import { createMemoryRepository } from '@/test/fakes/memory-repository';
import { NOON, savedScan, scanInProgress } from '@/test/fakes/scans';
import { openSqlDatabase } from '@/test/fakes/sql-database';

const EVERY_FIELD = savedScan(
  {
    'battery.temperature': { outcome: 'pass', source: 'phone', measured: { tempC: 0.1 + 31.1 } },
    'audio.speaker': { outcome: 'fail', source: 'user', note: 'Crackles' },
    'audio.microphone': { outcome: 'skipped', skipReason: 'permission_denied' },
    'battery.storage': { outcome: 'pass', measured: { freeBytes: 61_400_000_001 } },
  },
  {
    label: 'Seller’s phone',
    verdicts: {
      'sensors.barometer': { kind: 'not_fitted', reason: 'No pressure sensor.' },
      'sensors.compass': { kind: 'not_reported', reason: 'It should have a compass.' },
    },
  },
);

const idsOf = (summaries) => summaries.map(({ id }) => id);

describe.each([
  ['SQLite', () => createSqlRepository(openSqlDatabase)],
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
    const newer = scanInProgress({ 'audio.speaker': 'pass' }, { id: 'newer' });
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
      scan = withResult(scan, { checkId, outcome: 'pass', at: NOON });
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
          await repository.removeAll();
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
      { numRuns: 40 },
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
    const { results } = await repository.get('scan');
    expect(results[0].measured).toEqual({ totalBytes: 128e9 });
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

  test('removes every scan, saved or not, and keeps the preferences', async () => {
    await repository.put(EVERY_FIELD);
    await repository.put(scanInProgress({}, { id: 'unfinished' }));
    await repository.writePrefs({ appearance: 'light' });
    await repository.writePrefs({ appearance: 'dark' });
    await repository.removeAll();

    expect(await repository.list(null, 10)).toEqual([]);
    expect(await repository.findUnfinished()).toBeNull();
    expect(await repository.readPrefs()).toEqual({ appearance: 'dark' });
  });
});
