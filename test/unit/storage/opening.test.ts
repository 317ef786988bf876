import { readFileSync } from 'node:fs';

import { createRecords } from '@/lib/history/create-records';
import { latestScan } from '@/lib/history/listing';
import { recordOf } from '@/lib/model/scan';
import { summarise } from '@/lib/scan/summary';
import { OPEN_LIMIT_MS } from '@/lib/storage/connection';
import { DamagedScanError, NewerDatabaseError } from '@/lib/storage/errors';
import { prepareDatabase, versionOf } from '@/lib/storage/prepare';
import { MIGRATIONS } from '@/lib/storage/schema';
import { createSqlRepository } from '@/lib/storage/sql-repository';
import { relaunch } from '@/test/fakes/running-app';
import { savedScan } from '@/test/fakes/scans';
import { fileHolding, openSqlDatabase } from '@/test/fakes/sql-database';
import version1 from '@/test/fixtures/version-1.json';
import version2 from '@/test/fixtures/version-2.json';

const fixture = (name) => Uint8Array.from(readFileSync(`test/fixtures/${name}.db`));
const VERSION_1 = fixture('version-1');
/** Made by version 1's own runner, on the simulated phones. */
const FULL_SCANS = fixture('version-1-full-scans');

const repositoryOn = (database) => createSqlRepository(fileHolding(database));

async function edited(file, sql) {
  const database = await openSqlDatabase(file);
  await database.execAsync(sql);
  return database.kill();
}

function launch(database) {
  const file = fileHolding(database);
  const repository = createSqlRepository(file);
  const services = { repository, exporter: { async clear() {} }, system: { applyAppearance() {} } };
  const { history, prefs } = createRecords(services);
  return { file, repository, history: history.getState, prefs: prefs.getState };
}

async function expectVersion1Contents(repository) {
  expect(await repository.readPrefs()).toEqual(version1.prefs);
  const scans = [];
  for (const { results, unreported, catalogueSize, ...kept } of version1.scans) {
    const scan = await repository.get(kept.id);
    expect(scan).toMatchObject({ ...kept, platform: 'android' });
    expect(scan.catalogue).toHaveLength(catalogueSize);
    expect(scan.records.filter(({ outcome }) => outcome)).toMatchObject(
      results.map(({ measured, ...answer }) => {
        const { cable, pad, ...figures } = measured ?? {};
        return { ...answer, measured: figures };
      }),
    );
    scans.push(scan);
  }
  expect(await repository.findUnfinished()).toEqual(scans[0]);
  expect(await repository.list(null, 10)).toEqual(scans.slice(1).map(summarise));
}

afterEach(() => jest.useRealTimers());

test.each(['version-1', 'version-2'])(
  '%s ends with the same tables as a fresh install',
  async (name) => {
    const [upgraded, fresh] = await Promise.all(
      [fixture(name), undefined].map(async (file) => {
        const database = await openSqlDatabase(file);
        await prepareDatabase(database);
        expect(await versionOf(database)).toBe(MIGRATIONS.length);
        return database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');
      }),
    );
    expect(upgraded).toEqual(fresh);
  },
);

test('a file written by version 2 gives back every scan and the preferences', async () => {
  const repository = repositoryOn(await openSqlDatabase(fixture('version-2')));
  expect(await repository.readPrefs()).toEqual(version2.prefs);
  for (const scan of version2.scans) expect(await repository.get(scan.id)).toEqual(scan);
});

describe('a file written by version 1', () => {
  test('gives back every scan and the preferences', async () => {
    await expectVersion1Contents(repositoryOn(await openSqlDatabase(VERSION_1)));
  });

  test('loses nothing to a kill at any statement of its migration', async () => {
    const counter = jest.fn();
    await prepareDatabase(await openSqlDatabase(VERSION_1, counter));

    for (const target of counter.mock.calls.keys()) {
      let [seen, reach] = [0];
      const reached = new Promise((resolve) => (reach = resolve));
      const cutOff = () => seen++ === target && new Promise(() => reach());
      const database = await openSqlDatabase(VERSION_1, cutOff);
      prepareDatabase(database);
      await reached;
      await expectVersion1Contents(repositoryOn(await openSqlDatabase(database.kill())));
    }
  });

  test('stays at version 1 however far a full disk lets it get, and opens once there is room', async () => {
    const database = await openSqlDatabase(FULL_SCANS);
    const repository = repositoryOn(database);
    const [{ page_count: pages }] = await database.getAllAsync('PRAGMA page_count');
    let [room, listed] = [0];
    while (!listed && room < 100) {
      expect(await versionOf(database)).toBe(1);
      await database.execAsync(`PRAGMA max_page_count = ${pages + room++}`);
      listed = await repository.list(null, 10).catch(() => null);
    }
    expect(room).toBeGreaterThan(5);
    expect(listed).toEqual(await repositoryOn(await openSqlDatabase(FULL_SCANS)).list(null, 10));
  });

  test('is only loading while a long migration runs, and the appearance does not wait', async () => {
    const slowly = (sql) =>
      sql === 'COMMIT' && new Promise((resolve) => setTimeout(resolve, 10 * OPEN_LIMIT_MS));
    const database = await openSqlDatabase(VERSION_1, slowly);
    jest.useFakeTimers();
    const { history, prefs } = launch(database);
    await jest.advanceTimersByTimeAsync(0);
    expect(prefs().appearance).toBe('dark');

    await jest.advanceTimersByTimeAsync(9 * OPEN_LIMIT_MS);
    expect(latestScan(history())).toBe('loading');
    await jest.advanceTimersByTimeAsync(OPEN_LIMIT_MS);
    expect(latestScan(history())).toMatchObject({ id: 'complete' });
  });

  test.each([100, 101])('carries over each of %i scans', async (count) => {
    const copies = `
      WITH RECURSIVE copies (n) AS (SELECT 4 UNION ALL SELECT n + 1 FROM copies WHERE n < ${count})
      INSERT INTO scans SELECT n, n, n, NULL, 'full', 'partial', NULL, NULL, '', '', 0, 0, 42, 42, '[]', '[]'
      FROM copies`;
    const repository = repositoryOn(await openSqlDatabase(await edited(VERSION_1, copies)));
    const listed = await repository.list(null, 200);
    expect(listed.filter(({ headline }) => headline)).toHaveLength(count - 1);
  });

  test.each([
    `UPDATE scans SET grade = 'superb' WHERE id = 'complete'`,
    `UPDATE scans SET unreported_json = '[{' WHERE id = 'complete'`,
    `UPDATE scans SET plan_json = '7', status = 'in_progress' WHERE id = 'complete'`,
    ...[
      `outcome = 'maybe'`,
      `check_id = 'sensors.lidar'`,
      `measured_json = 'not JSON'`,
      `measured_json = '{"cable":"frayed"}'`,
      `measured_json = '{"thermalLevel":"molten"}'`,
    ].map((change) => `UPDATE check_results SET ${change} WHERE id = 'complete/audio.speaker'`),
  ])('spoils one scan, and keeps its notes, after %s', async (damage) => {
    const database = await openSqlDatabase(await edited(VERSION_1, damage));
    const repository = repositoryOn(database);
    expect(await repository.list(null, 10)).toMatchObject([
      { id: 'complete', label: 'Seller’s phone', damaged: true },
      { id: 'partial', status: 'partial' },
    ]);
    await expect(repository.get('complete')).rejects.toThrow(DamagedScanError);
    expect(await repository.findUnfinished()).toMatchObject({ id: 'unfinished' });
    expect(Buffer.from(database.kill()).includes('buzzy')).toBe(true);
  });
});

describe('a scan made by version 1', () => {
  const flawsIn = ({ records }) =>
    records
      .flatMap(({ checkId, flaws }) =>
        flaws.map(({ kind, part, cause }) => [checkId, kind, part ?? cause].join(' ').trim()),
      )
      .sort();
  const UNREPORTED = [
    'camera.rear not_reported',
    ...['lenses', 'autofocus', 'flash', 'torch'].map(
      (id) => `camera.${id} not_reported camera.rear`,
    ),
    'sensors.compass not_reported',
  ];
  const MISBEHAVED = [
    'battery.temperature over_limit',
    'sensors.accelerometer frozen',
    'sensors.gyroscope no_reading',
  ];
  let repository;
  beforeEach(async () => {
    repository = repositoryOn(await openSqlDatabase(FULL_SCANS));
  });

  test.each([
    ['healthy', 100, 'no_faults', []],
    ['iphone', 100, 'no_faults', []],
    ['idle-user', null, 'not_fully_tested', []],
    ['damaged-speaker-only', 100, 'signs_of_fault', UNREPORTED],
    ['damaged', 97, 'fault_found', [...UNREPORTED, ...MISBEHAVED]],
  ])('%s keeps its score of %s, and reads "%s"', async (id, score, kind, flaws) => {
    const listed = await repository.list(null, 10);
    expect(listed.find((scan) => scan.id === id)).toMatchObject({ score, headline: { kind } });
    expect(flawsIn(await repository.get(id))).toEqual([...flaws].sort());
  });

  test('holds the checks that version 1 ran, in their order', async () => {
    const { catalogue, plan } = await repository.get('healthy');
    expect(catalogue).toEqual(plan);
  });

  const tried = (source) => ({ presence: 'fitted', tried: source, outcome: 'pass' });
  test.each([
    ['healthy', 'battery.storage', { grounds: 'phone', measured: { testFile: 'intact' } }],
    ['healthy', 'battery.charging', { source: 'phone', parts: { pad: tried('phone') } }],
    ['healthy', 'camera.lenses', { grounds: 'user', parts: { ultraWide: tried('user') } }],
    ['iphone', 'battery.charging', { source: 'user', parts: { cable: tried('user') } }],
    ['iphone', 'camera.lenses', { parts: { ultraWide: tried('phone') } }],
    [
      'idle-user',
      'battery.charging',
      { parts: { cable: { presence: 'fitted', tried: null }, pad: { presence: 'unsure' } } },
    ],
    ['idle-user', 'controls.face', { unsure: true }],
    ['idle-user', 'connectivity.gps', { hindrance: 'No position was found in time.' }],
    ['idle-user', 'sensors.light', { hindrance: expect.stringContaining('never changed') }],
    ['idle-user', 'sensors.proximity', { hindrance: expect.stringContaining('never changed') }],
  ])('%s: %s becomes %j', async (id, checkId, record) => {
    expect(recordOf(await repository.get(id), checkId)).toMatchObject(record);
  });

  /** Each result is its check, outcome, source and measures. */
  async function carriedOver(results, unreported = []) {
    const rows = results.map(
      ([checkId, outcome, source, measured], at) =>
        `('partial', '${checkId}', ${at + 1}, '${outcome}', NULL, NULL, nullif('${source}', 'null'), '${JSON.stringify(measured)}', NULL, 0)`,
    );
    const missing = unreported.map(([checkId, partId = null]) => ({
      checkId,
      partId,
      reason: 'Gone.',
    }));
    const sql = `INSERT INTO check_results VALUES ${rows};
      UPDATE scans SET unreported_json = '${JSON.stringify(missing)}'`;
    return repositoryOn(await openSqlDatabase(await edited(VERSION_1, sql))).get('partial');
  }

  test.each([
    ['battery.temperature', 'fail', 'user', { tempC: 52 }, 'over_limit', /^52\.0\s°C, over the 45/],
    ['battery.temperature', 'fail', 'phone', {}, 'over_limit', /measured a fault/],
    ['battery.storage', 'fail', 'phone', { writeTrial: 'corrupt' }, 'failure', /test file/],
    ['controls.sdcard', 'fail', 'phone', { cardState: 'unreadable' }, 'failure', /card/],
    ['sensors.light', 'fail', 'user', { unusable: 'frozen' }, 'frozen', /never changed/],
    ...[
      ['controls.thermal', { suggested: 'fail' }, 'failure', /measured a fault/],
      ['controls.thermal', { thermalLevel: 'severe' }, 'failure', /overheating/],
      ['battery.temperature', { tempC: 300, unusable: 'implausible' }, 'implausible', /300\.0\s°C/],
      ['battery.memory', { unusable: 'implausible' }, 'implausible', /can’t be right\.$/],
      ['battery.charge', { unusable: 'absent' }, 'no_reading', /no reading/],
      ['audio.microphone', { unusable: 'absent' }, 'no_reading', /no sound/],
      ['camera.front', { unusable: 'absent' }, 'wont_open', /didn’t open/],
      ['sensors.gyroscope', { peakTurn: 0.4, unusable: 'frozen' }, 'frozen', /never changed/],
    ].map(([checkId, ...rest]) => [checkId, 'skipped', null, ...rest]),
  ])(
    '%s, %s by %s with %j, has the flaw %s',
    async (checkId, outcome, source, measured, kind, seen) => {
      const scan = await carriedOver([[checkId, outcome, source, measured]]);
      expect(recordOf(scan, checkId)).toMatchObject({
        outcome,
        flaws: [{ kind, seen: expect.stringMatching(seen) }],
      });
    },
  );

  test.each([
    [
      'a radio that recovered',
      ['connectivity.bluetooth', 'pass', 'phone', { unusable: 'absent' }],
      [],
      [],
    ],
    [
      'a gyroscope left lying',
      ['sensors.gyroscope', 'skipped', null, { peakTurn: 0, unusable: 'frozen' }],
      [],
      [],
    ],
    [
      'a rear camera that came back',
      ['camera.rear', 'pass', 'user', {}],
      [['camera.rear'], ['camera.torch']],
      [],
    ],
    [
      'a lamp missing by itself',
      ['camera.rear', 'pass', 'user', {}],
      [['camera.torch']],
      ['camera.torch not_reported'],
    ],
    [
      'one lens missing',
      ['camera.lenses', 'pass', 'user', { ultraWide: 'pass', telephoto: 'not_tried' }],
      [['camera.lenses', 'telephoto']],
      ['camera.lenses not_reported telephoto'],
    ],
    [
      'a lens that came back',
      ['camera.lenses', 'pass', 'user', { ultraWide: 'not_tried', telephoto: 'pass' }],
      [['camera.lenses', 'telephoto']],
      [],
    ],
  ])('blames no more and no less than it should: %s', async (_what, result, unreported, flaws) => {
    expect(flawsIn(await carriedOver([result], unreported))).toEqual(flaws);
  });

  test('resumes where it stopped, and is saved with all that it had seen', async () => {
    jest.useFakeTimers();
    const app = await relaunch({ repository }, { on: 'android-damaged' });
    expect(app.checkId()).toBe('battery.charge');
    await app.answer('pass');
    await app.currentScan.save();

    const saved = await repository.get('damaged-unfinished');
    expect(saved.status).toBe('partial');
    expect(flawsIn(saved)).toEqual([...UNREPORTED, MISBEHAVED[0]].sort());
  });
});

describe.each([
  [
    'from a newer version',
    () => edited(VERSION_1, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
    NewerDatabaseError,
    'dark',
  ],
  ['that is corrupt', async () => VERSION_1.slice().fill(7, 0, 64), 'not a database', 'system'],
])('a file %s', (_kind, makeFile, error, appearance) => {
  test('refuses every call and is never written to', async () => {
    const statements = new Set();
    const database = await openSqlDatabase(await makeFile(), (sql) => statements.add(sql));
    const repository = repositoryOn(database);

    await expect(repository.list(null, 10)).rejects.toThrow(error);
    await expect(repository.put(savedScan())).rejects.toThrow(error);
    await expect(repository.writePrefs({ appearance: 'light' })).rejects.toThrow(error);
    expect([...statements]).toEqual(['PRAGMA user_version']);
  });

  test('is replaced by Delete all, after which scans save again', async () => {
    const { history, repository } = launch(await openSqlDatabase(await makeFile()));
    expect(await history().removeAll()).toBe('all_gone');
    expect(latestScan(history())).toBe('none');
    await repository.put(savedScan());
    expect(await repository.list(null, 10)).toHaveLength(1);
    expect(await repository.readPrefs()).toEqual({ appearance });
  });
});

test('the next call tries again after a failed opening', async () => {
  const open = jest.fn(() => openSqlDatabase(VERSION_1)).mockRejectedValueOnce(new Error('locked'));
  const repository = createSqlRepository({ open });

  await expect(repository.readPrefs()).rejects.toThrow('locked');
  await expectVersion1Contents(repository);
  expect(open).toHaveBeenCalledTimes(2);
});

test('an opening that hangs fails all the waiting calls together, and works once it ends', async () => {
  const database = await openSqlDatabase(VERSION_1);
  jest.useFakeTimers();
  let finishOpening;
  const open = jest.fn(() => new Promise((resolve) => (finishOpening = resolve)));
  const repository = createSqlRepository({ open, async erase() {} });

  const calls = Promise.allSettled([repository.put(savedScan()), repository.reset()]);
  await jest.advanceTimersByTimeAsync(OPEN_LIMIT_MS);
  expect(await calls).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);

  finishOpening(database);
  await jest.advanceTimersByTimeAsync(0);
  await expectVersion1Contents(repository);
  expect(open).toHaveBeenCalledTimes(1);
});

test.each([
  ['removing a scan', (repository) => repository.remove('complete')],
  [
    'the launch after marking a scan',
    async (repository, database) => {
      await repository.markDeleted('complete', true);
      await repositoryOn(database).findUnfinished();
    },
  ],
])('%s leaves no label, note or reading in the file', async (_what, remove) => {
  const database = await openSqlDatabase(VERSION_1);
  await remove(repositoryOn(database), database);
  const after = Buffer.from(database.kill());

  for (const text of ['Seller', 'buzzy', 'tempC']) {
    expect(Buffer.from(VERSION_1).includes(text)).toBe(true);
    expect(after.includes(text)).toBe(false);
  }
});

test('Delete all leaves a file as small as a fresh install’s', async () => {
  const fresh = await openSqlDatabase();
  await prepareDatabase(fresh);
  const { history, file } = launch(await openSqlDatabase(FULL_SCANS));
  await history().removeAll();
  expect(file.database.kill()).toHaveLength(fresh.kill().length);
});
