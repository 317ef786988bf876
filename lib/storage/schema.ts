import type { Database } from './database';

/**
 * Entry n takes the database from version n to n + 1. Phones hold what these made, so a released
 * entry never changes: add another.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    label TEXT,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    score INTEGER CHECK (score BETWEEN 0 AND 100),
    grade TEXT,
    device_model TEXT NOT NULL,
    os_version TEXT NOT NULL,
    failed_count INTEGER NOT NULL,
    tested_count INTEGER NOT NULL,
    available_count INTEGER NOT NULL,
    catalogue_size INTEGER NOT NULL,
    plan_json TEXT NOT NULL,
    unreported_json TEXT NOT NULL
  ) STRICT;

  CREATE INDEX saved_scans ON scans (started_at, id) WHERE status <> 'in_progress';
  CREATE INDEX unfinished_scans ON scans (started_at, id) WHERE status = 'in_progress';

  CREATE TABLE check_results (
    id TEXT GENERATED ALWAYS AS (scan_id || '/' || check_id),
    scan_id TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    check_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    skip_reason TEXT,
    reason TEXT,
    source TEXT,
    measured_json TEXT,
    note TEXT,
    at INTEGER NOT NULL,
    PRIMARY KEY (scan_id, check_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE category_scores (
    scan_id TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    category TEXT NOT NULL,
    position INTEGER NOT NULL,
    score INTEGER CHECK (score BETWEEN 0 AND 100),
    evaluated_count INTEGER NOT NULL,
    PRIMARY KEY (scan_id, category)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE prefs (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
  `,
  `
  ALTER TABLE scans ADD COLUMN details_json TEXT;
  ALTER TABLE scans ADD COLUMN headline_json TEXT;
  ALTER TABLE check_results ADD COLUMN record_json TEXT
  `,
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database is at version ${version}, which only a newer Onceover can read.`);
  }
}

/** Readies a connection. A migration that fails leaves the database at the version before it. */
export async function prepareDatabase(database: Database, migrations = MIGRATIONS) {
  const [header] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version);

  for (let from = version; from < migrations.length; from++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migrations[from]}; PRAGMA user_version = ${from + 1}`),
    );
  }

  // Foreign keys come on last, or a migration that rebuilt `scans` would delete every result.
  // Phones change hands, so deleted text is overwritten rather than left in the file.
  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
}
