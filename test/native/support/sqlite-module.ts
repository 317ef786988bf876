import { openSqlDatabase } from '@/test/fakes/sql-database';

/** The database that the app opened, for a test to look inside. */
export let database;
/** Null while no file is open. */
export let openPath = null;

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async initAsync() {
    database = await openSqlDatabase();
    openPath = this.path;
  }
  async closeAsync() {
    await database.closeAsync();
    openPath = null;
  }
  execAsync = (sql) => database.execAsync(sql);
  prepareAsync = async (statement, sql) => Object.assign(statement, { sql });
}

class NativeStatement {
  async runAsync(_database, values) {
    this.rows = await database.getAllAsync(this.sql, Object.values(values));
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }
  getAllAsync = async () => this.rows.slice(1).map(Object.values);
  getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
  finalizeAsync = async () => {};
}

export const ExpoSQLite = {
  defaultDatabaseDirectory: '/app/Documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
  async deleteDatabaseAsync(path) {
    if (path === openPath)
      throw new Error(`Unable to delete the database ${path} that is currently open`);
  },
  NativeDatabase,
  NativeStatement,
};
