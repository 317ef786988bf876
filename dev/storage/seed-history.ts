import type { Database } from '@/lib/storage/database';
import { prepareDatabase } from '@/lib/storage/prepare';
import { writeScans } from '@/lib/storage/scan-rows';

import { SAMPLE_GAP_MS, sampleScans } from './sample-scans';

/** What differs in a copy, as SQL. `round` counts the times that the samples have been repeated. */
const changesOf = (roundMs: number): Record<string, Record<string, string>> => {
  // Each id sorts after those before it, which is the quickest order to insert.
  const renamed = (column: string) => `printf('series-%05d-%s', round, ${column})`;
  const earlier = (column: string) => `${column} - round * ${roundMs}`;
  return {
    scans: {
      id: renamed('id'),
      started_at: earlier('started_at'),
      finished_at: earlier('finished_at'),
    },
    check_results: { scan_id: renamed('scan_id'), at: earlier('at') },
    category_scores: { scan_id: renamed('scan_id') },
  };
};

/** Repeats the samples further and further back. Copying inside SQLite keeps 10,000 quick. */
async function repeatSamples(database: Database, ids: string[], size: number) {
  const lastRound = Math.ceil(size / ids.length) - 1;

  for (const [table, changes] of Object.entries(changesOf(ids.length * SAMPLE_GAP_MS))) {
    const columns = await database.getAllAsync<{ name: string }>(`PRAGMA table_info(${table})`, []);
    await database.runAsync(
      `WITH RECURSIVE
        rounds (round) AS (SELECT 1 UNION ALL SELECT round + 1 FROM rounds WHERE round < ?),
        samples (place, sample_id) AS (SELECT key, value FROM json_each(?))
      REPLACE INTO ${table}
      SELECT ${columns.map(({ name }) => changes[name] ?? name).join(', ')}
      FROM rounds CROSS JOIN samples CROSS JOIN ${table}
      WHERE ${table === 'scans' ? 'id' : 'scan_id'} = sample_id AND round * ? + place < ?`,
      [lastRound, JSON.stringify(ids), ids.length, size],
    );
  }
}

export async function seedHistory(database: Database, size: number, now: number) {
  const samples = sampleScans(now).slice(0, size);
  const ids = samples.map(({ id }) => id);
  // A browser is slow for each page that it writes, whatever the page's size.
  await database.execAsync('PRAGMA page_size = 32768; PRAGMA temp_store = MEMORY');
  await prepareDatabase(database);
  await database.withTransactionAsync(async () => {
    await writeScans(database, samples);
    if (size > ids.length) await repeatSamples(database, ids, size);
  });
}
