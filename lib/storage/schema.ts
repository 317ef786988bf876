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
  // The old tables are set aside for `carryOverFormat1`, which empties and drops them.
  `
  DROP INDEX saved_scans;
  DROP INDEX unfinished_scans;
  ALTER TABLE scans RENAME TO old_scans;
  ALTER TABLE check_results RENAME TO old_check_results;
  ALTER TABLE category_scores RENAME TO old_category_scores;

  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0,
    label TEXT,
    mode TEXT NOT NULL,
    status TEXT NOT NULL,
    score INTEGER CHECK (score BETWEEN 0 AND 100),
    grade TEXT,
    headline_json TEXT,
    failed_count INTEGER,
    tested_count INTEGER,
    available_count INTEGER,
    platform TEXT,
    device_model TEXT NOT NULL,
    os_version TEXT NOT NULL,
    retest_of TEXT,
    catalogue_json TEXT,
    plan_json TEXT NOT NULL,
    reruns_json TEXT
  ) STRICT;

  CREATE INDEX scans_by_time ON scans (started_at, id);
  CREATE INDEX unfinished_scans ON scans (status, started_at, id) WHERE status = 'in_progress';
  CREATE INDEX deleted_scans ON scans (deleted) WHERE deleted = 1;

  CREATE TABLE check_results (
    id TEXT GENERATED ALWAYS AS (scan_id || '/' || check_id),
    scan_id TEXT NOT NULL REFERENCES scans ON DELETE CASCADE,
    check_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    outcome TEXT,
    skip_reason TEXT,
    reason TEXT,
    source TEXT,
    at INTEGER,
    note TEXT,
    unsure INTEGER,
    measured_json TEXT,
    parts_json TEXT,
    flaws_json TEXT,
    hindrance TEXT,
    grounds TEXT,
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
  `,
];
