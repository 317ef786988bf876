import type { Database } from './database';
import { NewerDatabaseError } from './errors';
import { carryOverFormat1 } from './format-1/carry-over';
import { MIGRATIONS } from './schema';

export async function versionOf(database: Database) {
  const [header] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return header?.user_version ?? 0;
}

/** One transaction, so a failure or a kill leaves the file as it was. */
const migrate = (database: Database, from: number) =>
  database.withTransactionAsync(async () => {
    await database.execAsync(MIGRATIONS.slice(from).join(';'));
    // Last, because it writes the newest format.
    if (from < 2) await carryOverFormat1(database);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });

/** Readies a connection, whatever format its file has. */
export async function prepareDatabase(database: Database) {
  const version = await versionOf(database);
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

  // Phones change hands, so deleted text is overwritten rather than left in the file,
  // and none goes to a temporary one.
  await database.execAsync('PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY');
  if (version < MIGRATIONS.length) await migrate(database, version);
  // Any earlier, and a migration that rebuilt `scans` would delete every record.
  await database.execAsync('PRAGMA foreign_keys = ON');

  // On a full disk they stay hidden until a later launch.
  await database.runAsync('DELETE FROM scans WHERE deleted = 1', []).catch(() => {});
}
