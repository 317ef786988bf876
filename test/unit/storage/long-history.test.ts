import { sampleScans } from '@/dev/storage/sample-scans';
import { seedHistory } from '@/dev/storage/seed-history';
import { summarise } from '@/lib/scan/summary';
import { concludeScan } from '@/lib/scan/transitions';
import { createSqlRepository } from '@/lib/storage/sql-repository';
import { NOON } from '@/test/fakes/scans';
import { openSqlDatabase } from '@/test/fakes/sql-database';

async function openHistory(size, beforeStatement?) {
  const database = await openSqlDatabase(undefined, beforeStatement);
  await seedHistory(database, size, NOON);
  return { database, repository: createSqlRepository(async () => database) };
}

test('no everyday call walks a table or sorts the history', async () => {
  let statements = [];
  const { database, repository } = await openHistory(30, (sql, values) => {
    if (!/^(PRAGMA|BEGIN|COMMIT|EXPLAIN)/.test(sql)) statements.push({ sql, values });
  });
  const [scan] = sampleScans(NOON);
  statements = [];
  await repository.put(scan);
  expect(statements).toHaveLength(3);
  await repository.get(scan.id);
  await repository.findUnfinished();
  await repository.list(summarise(scan), 10);
  await repository.rename(scan.id, 'Renamed');
  await repository.remove(scan.id);

  for (const { sql, values } of statements) {
    const plan = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values);
    expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(
      /SCAN (scans(?! USING INDEX unfinished_scans)|check_results|category_scores)|FOR ORDER BY/,
    );
  }
});

describe('sample history', () => {
  test.each([1, 12, 13, 50])('holds %i whole scans, scored by the real rules', async (size) => {
    const { repository } = await openHistory(size);
    const summaries = await repository.list(null, 100);
    expect(new Set(summaries.map(({ startedAt }) => startedAt)).size).toBe(size);
    expect(summaries).toHaveLength(size);

    for (const summary of summaries) {
      const scan = await repository.get(summary.id);
      expect(summarise(scan)).toEqual(summary);
      expect(concludeScan({ ...scan, status: 'in_progress' })).toEqual(scan);
    }
  });

  test('does not come back on the next launch once deleted', async () => {
    const { database, repository } = await openHistory(20);
    await repository.removeAll();
    await seedHistory(database, 20, NOON);
    expect(await repository.list(null, 10)).toEqual([]);
    expect(await database.getAllAsync('SELECT id FROM check_results')).toEqual([]);
  });
});
