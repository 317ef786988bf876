import { sampleScans } from '@/dev/storage/sample-scans';
import { seedHistory } from '@/dev/storage/seed-history';
import { HEADLINE_KINDS } from '@/lib/scan/headline';
import { summarise } from '@/lib/scan/summary';
import { concludeScan } from '@/lib/scan/transitions';
import { createSqlRepository } from '@/lib/storage/sql-repository';
import { NOON } from '@/test/fakes/scans';
import { fileHolding, openSqlDatabase } from '@/test/fakes/sql-database';

async function openHistory(size, beforeStatement?) {
  const database = await openSqlDatabase(undefined, beforeStatement);
  await seedHistory(database, size, NOON);
  return { database, repository: createSqlRepository(fileHolding(database)) };
}

test('no everyday call walks a table or sorts the history', async () => {
  let statements = [];
  const { database, repository } = await openHistory(30, (sql, values) => {
    if (!/^(PRAGMA|BEGIN|COMMIT|EXPLAIN)/.test(sql)) statements.push({ sql, values });
  });
  const [scan] = sampleScans(NOON);
  statements = [];
  await repository.put(scan);
  // The launch's purge, and one for each table.
  expect(statements).toHaveLength(4);
  await repository.get(scan.id);
  await repository.findUnfinished();
  await repository.list(summarise(scan), 10);
  await repository.rename(scan.id, 'Renamed');
  await repository.markDeleted(scan.id, true);
  await repository.remove(scan.id);

  for (const { sql, values } of statements) {
    const plan = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values);
    expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(
      /SCAN (scan|check_results|category_scores)|FOR ORDER BY/,
    );
  }
});

describe('sample history', () => {
  test.each([1, 13, 14, 50])('holds %i whole scans, scored by the real rules', async (size) => {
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

  test('shows every headline in its first nine scans', () => {
    const kinds = sampleScans(NOON)
      .slice(0, 9)
      .map((scan) => summarise(scan).headline.kind);
    expect(new Set(kinds)).toEqual(new Set(HEADLINE_KINDS));
  });
});
