import { DEFAULT_PREFS } from '@/lib/model/prefs';

import { createConnection } from './connection';
import type { Database, SqlValue } from './database';
import type { Repository } from './repository';
import { readScan, readSummaries, readUnfinishedScan, writeScan } from './scan-rows';

async function readPrefs(database: Database) {
  const rows = await database.getAllAsync<{ name: string; value: string }>(
    'SELECT name, value FROM prefs',
    [],
  );
  return { ...DEFAULT_PREFS, ...Object.fromEntries(rows.map(({ name, value }) => [name, value])) };
}

/** Returns at once. The first call opens the database, and the rest queue behind it. */
export function createSqlRepository(
  open: () => Promise<Database>,
  openLimitMs?: number,
): Repository {
  const inTurn = createConnection(open, openLimitMs);
  const run = async (sql: string, ...values: SqlValue[]) => {
    await inTurn((database) => database.runAsync(sql, values));
  };

  return {
    put: (scan) =>
      inTurn((database) => database.withTransactionAsync(() => writeScan(database, scan))),
    get: (id) => inTurn((database) => readScan(database, id)),
    findUnfinished: () => inTurn(readUnfinishedScan),
    list: (after, limit) => inTurn((database) => readSummaries(database, after, limit)),
    rename: (id, label) => run('UPDATE scans SET label = ? WHERE id = ?', label, id),
    remove: (id) => run('DELETE FROM scans WHERE id = ?', id),
    removeAll: () => run('DELETE FROM scans'),
    readPrefs: () => inTurn(readPrefs),
    writePrefs: (prefs) =>
      run('REPLACE INTO prefs SELECT key, value FROM json_each(?)', JSON.stringify(prefs)),
  };
}
