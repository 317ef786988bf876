import initSqlJs from 'sql.js';

/**
 * Real SQLite behind expo-sqlite's interface, opened on a file's bytes or empty.
 * `beforeStatement(sql, values)` may throw, to fail a statement, or never settle, to cut it off.
 */
export async function openSqlDatabase(bytes?, beforeStatement = (_sql, _values) => {}) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(bytes && Uint8Array.from(bytes));

  async function execAsync(sql) {
    await beforeStatement(sql, []);
    sqlite.exec(sql);
  }

  async function getAllAsync(sql, values = []) {
    await beforeStatement(sql, values);
    const [table] = sqlite.exec(sql, values);
    return (table?.values ?? []).map((row) =>
      Object.fromEntries(table.columns.map((column, index) => [column, row[index]])),
    );
  }

  return {
    execAsync,
    getAllAsync,
    runAsync: getAllAsync,
    withTransactionAsync: (task) =>
      execAsync('BEGIN')
        .then(task)
        .then(() => execAsync('COMMIT'))
        .catch((error) => execAsync('ROLLBACK').then(() => Promise.reject(error))),
    closeAsync: async () => sqlite.close(),
    /** Drops the connection, and gives the file that the next launch would find. */
    kill() {
      // sql.js exports only between transactions, so undo any open one as SQLite's recovery would.
      sqlite.exec('SAVEPOINT killed; ROLLBACK');
      const file = sqlite.export();
      sqlite.close();
      return file;
    },
  };
}

/** A file that holds `database` until it is erased, and an empty one after that. */
export function fileHolding(database?) {
  const file = {
    database,
    open: async () => (file.database ??= await openSqlDatabase()),
    async erase() {
      file.database = undefined;
    },
  };
  return file;
}
