import { readFileSync } from 'node:fs';

import { summarise } from '@/lib/scan/summary';
import { OPEN_LIMIT_MS } from '@/lib/storage/connection';
import { MIGRATIONS, NewerDatabaseError, prepareDatabase } from '@/lib/storage/schema';
import { createSqlRepository } from '@/lib/storage/sql-repository';
import { savedScan } from '@/test/fakes/scans';
import { openSqlDatabase } from '@/test/fakes/sql-database';
import contents from '@/test/fixtures/version-1.json';

const VERSION_1 = Uint8Array.from(readFileSync('test/fixtures/version-1.db'));

const repositoryOn = (database) => createSqlRepository(async () => database);
const versionOf = async (database) =>
  (await database.getAllAsync('PRAGMA user_version'))[0].user_version;

async function expectVersion1Contents(repository) {
  const [unfinished, ...saved] = contents.scans;
  expect(await repository.readPrefs()).toEqual(contents.prefs);
  expect(await repository.findUnfinished()).toEqual(unfinished);
  expect(await repository.list(null, 10)).toEqual(saved.map(summarise));
  for (const scan of saved) expect(await repository.get(scan.id)).toEqual(scan);
}

afterEach(() => jest.useRealTimers());

describe('a file written by version 1', () => {
  test('gives back every scan and the preferences', async () => {
    await expectVersion1Contents(repositoryOn(await openSqlDatabase(VERSION_1)));
  });

  test('ends with the same tables as a fresh install', async () => {
    const [upgraded, fresh] = await Promise.all(
      [VERSION_1, undefined].map(async (file) => {
        const database = await openSqlDatabase(file);
        await prepareDatabase(database);
        expect(await versionOf(database)).toBe(MIGRATIONS.length);
        return database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');
      }),
    );
    expect(upgraded).toEqual(fresh);
  });

  test('keeps its results through a migration that rebuilds the scans table', async () => {
    const database = await openSqlDatabase(VERSION_1);
    const results = await database.getAllAsync('SELECT id, outcome FROM check_results');
    const rebuild = `
      CREATE TABLE rebuilt AS SELECT * FROM scans;
      DROP TABLE scans;
      ALTER TABLE rebuilt RENAME TO scans`;
    await prepareDatabase(database, [...MIGRATIONS, rebuild]);

    expect(await versionOf(database)).toBe(MIGRATIONS.length + 1);
    expect(results).toContainEqual({ id: 'complete/audio.speaker', outcome: 'fail' });
    expect(await database.getAllAsync('SELECT id, outcome FROM check_results')).toEqual(results);
  });

  test('loses nothing to a migration that fails half way', async () => {
    const database = await openSqlDatabase(VERSION_1);
    const faulty = 'DELETE FROM check_results; DROP TABLE missing';
    await expect(prepareDatabase(database, [...MIGRATIONS, faulty])).rejects.toThrow('missing');
    await expectVersion1Contents(repositoryOn(await openSqlDatabase(database.kill())));
  });
});

async function newerFile() {
  const database = await openSqlDatabase(VERSION_1);
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  return database.kill();
}

test.each([
  ['from a newer version', newerFile, NewerDatabaseError],
  ['that is damaged', async () => VERSION_1.slice().fill(7, 0, 64), 'not a database'],
])('a file %s refuses every call and is never written to', async (_kind, makeFile, error) => {
  const statements = new Set();
  const database = await openSqlDatabase(await makeFile(), (sql) => statements.add(sql));
  const repository = repositoryOn(database);

  await expect(repository.list(null, 10)).rejects.toThrow(error);
  await expect(repository.put(savedScan())).rejects.toThrow(error);
  await expect(repository.writePrefs({ appearance: 'light' })).rejects.toThrow(error);
  await expect(repository.removeAll()).rejects.toThrow(error);
  expect([...statements]).toEqual(['PRAGMA user_version']);
});

test('the next call tries again after a failed opening', async () => {
  const open = jest.fn(() => openSqlDatabase(VERSION_1)).mockRejectedValueOnce(new Error('locked'));
  const repository = createSqlRepository(open);

  await expect(repository.readPrefs()).rejects.toThrow('locked');
  await expectVersion1Contents(repository);
  expect(open).toHaveBeenCalledTimes(2);
});

test('an opening that hangs fails all the waiting calls together, and works once it ends', async () => {
  const database = await openSqlDatabase(VERSION_1);
  jest.useFakeTimers();
  let finishOpening;
  const open = jest.fn(() => new Promise((resolve) => (finishOpening = resolve)));
  const repository = createSqlRepository(open);

  const calls = Promise.allSettled([repository.readPrefs(), repository.put(savedScan())]);
  await jest.advanceTimersByTimeAsync(OPEN_LIMIT_MS);
  expect(await calls).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);

  finishOpening(database);
  await jest.advanceTimersByTimeAsync(0);
  await expectVersion1Contents(repository);
  expect(open).toHaveBeenCalledTimes(1);
});

test.each([
  ['one scan', (repository) => repository.remove('complete')],
  ['all history', (repository) => repository.removeAll()],
])('deleting %s leaves no label, note or reading in the file', async (_what, remove) => {
  const database = await openSqlDatabase(VERSION_1);
  await remove(repositoryOn(database));
  const after = Buffer.from(database.kill());

  for (const text of ['Seller', 'buzzy', 'tempC']) {
    expect(Buffer.from(VERSION_1).includes(text)).toBe(true);
    expect(after.includes(text)).toBe(false);
  }
});
