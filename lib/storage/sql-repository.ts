import { DEFAULT_PREFS } from '@/lib/model/prefs';

import { createConnection } from './connection';
import type { Database, DatabaseFile, SqlValue } from './database';
import { readRows } from './json-rows';
import { prepareDatabase, versionOf } from './prepare';
import type { Repository } from './repository';
import { readPage, readScan, readUnfinishedScans, writeScans } from './scan-rows';
import { PREFS, readAs } from './shapes';

/** Every format has the same table of them. */
async function readPrefs(database: Database) {
  if ((await versionOf(database)) === 0) return DEFAULT_PREFS;
  const [row] = await readRows(
    database,
    'SELECT json_group_object(name, value) AS json FROM prefs',
  );
  return readAs(PREFS, row) ?? DEFAULT_PREFS;
}

/** Returns at once. The first call opens the database, and the rest queue behind it. */
export function createSqlRepository(file: DatabaseFile, prepare = prepareDatabase): Repository {
  const { asFound, inTurn, erase } = createConnection(file, prepare);
  const run = async (sql: string, ...values: SqlValue[]) => {
    await inTurn((database) => database.runAsync(sql, values));
  };

  return {
    put: (scan) =>
      inTurn((database) => database.withTransactionAsync(() => writeScans(database, [scan]))),
    get: (id) => inTurn((database) => readScan(database, id)),
    findUnfinished: async () => (await inTurn(readUnfinishedScans))[0] ?? null,
    list: (after, limit) => inTurn((database) => readPage(database, after, limit)),
    rename: (id, label) => run('UPDATE scans SET label = ? WHERE id = ?', label, id),
    markDeleted: (id, deleted) =>
      run('UPDATE scans SET deleted = ? WHERE id = ?', Number(deleted), id),
    remove: (id) => run('DELETE FROM scans WHERE id = ?', id),
    reset: erase,
    readPrefs: () => asFound(readPrefs),
    writePrefs: (prefs) =>
      run('REPLACE INTO prefs SELECT key, value FROM json_each(?)', JSON.stringify(prefs)),
  };
}
