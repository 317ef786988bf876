import type { Scan } from '@/lib/model/scan';
import { type ScanSummary, summarise } from '@/lib/scan/summary';

import type { Database, SqlValue } from './database';

// A scan crosses to and from SQLite as JSON, so the number of calls does not grow with its results.

/** Replacing the row deletes the older copy's results and scores, through their foreign keys. */
const REPLACE_SCAN = `
  REPLACE INTO scans (
    id, started_at, finished_at, label, mode, status, score, grade, device_model, os_version,
    failed_count, tested_count, available_count, catalogue_size, plan_json, unreported_json,
    details_json, headline_json
  )
  SELECT
    scan ->> 'id', scan ->> 'startedAt', scan ->> 'finishedAt', scan ->> 'label', scan ->> 'mode',
    scan ->> 'status', scan ->> 'score', scan ->> 'grade', scan ->> 'deviceModel',
    scan ->> 'osVersion', scan ->> 'failedCount', scan ->> 'testedCount',
    scan ->> 'availableCount', 0, scan ->> 'plan', '[]', scan, scan ->> 'headline'
  FROM (SELECT ? AS scan)`;

const INSERT_RESULTS = `
  INSERT INTO check_results (
    scan_id, position, check_id, outcome, skip_reason, reason, source, measured_json, note, at, record_json
  )
  SELECT
    ?, key, value ->> 'checkId', coalesce(value ->> 'outcome', ''), value ->> 'skipReason', value ->> 'reason',
    value ->> 'source', value ->> 'measured', value ->> 'note', coalesce(value ->> 'at', 0), value
  FROM json_each(?)`;

const INSERT_CATEGORY_SCORES = `
  INSERT INTO category_scores (scan_id, position, category, score, evaluated_count)
  SELECT ?, key, value ->> 'category', value ->> 'score', value ->> 'evaluatedCount'
  FROM json_each(?)`;

const SELECT_SCAN = `
  SELECT json_object(
    'id', id, 'startedAt', started_at, 'finishedAt', finished_at, 'label', label, 'mode', mode,
    'status', status, 'score', score, 'grade', grade, 'deviceModel', device_model,
    'osVersion', os_version, 'plan', json(plan_json), 'catalogue', details_json -> 'catalogue',
    'reruns', details_json -> 'reruns', 'platform', details_json ->> 'platform',
    'retestOf', details_json ->> 'retestOf',
    'records', json((
      SELECT json_group_array(json(record_json) ORDER BY position)
      FROM check_results WHERE scan_id = scans.id
    )),
    'categoryScores', json((
      SELECT json_group_array(json_object(
        'category', category, 'score', category_scores.score, 'evaluatedCount', evaluated_count
      ) ORDER BY position)
      FROM category_scores WHERE scan_id = scans.id
    ))
  ) AS json
  FROM scans`;

const SELECT_SUMMARIES = `
  SELECT
    id, started_at AS startedAt, label, device_model AS deviceModel, mode, status, score, grade,
    failed_count AS failedCount, tested_count AS testedCount, available_count AS availableCount,
    headline_json AS headline
  FROM scans
  WHERE status <> 'in_progress' AND (started_at, id) < (?, ?)
  ORDER BY started_at DESC, id DESC
  LIMIT ?`;

/** JSON would turn NaN into null, which a report would then show as a reading of 0. */
export const withoutNonNumbers = (_key: string, value: unknown) =>
  typeof value === 'number' && !Number.isFinite(value) ? undefined : value;

/** Call it inside a transaction. */
export async function writeScan(database: Database, scan: Scan) {
  const { records, categoryScores, ...fields } = scan;
  await database.runAsync(REPLACE_SCAN, [JSON.stringify({ ...fields, ...summarise(scan) })]);
  await database.runAsync(INSERT_RESULTS, [scan.id, JSON.stringify(records, withoutNonNumbers)]);
  if (categoryScores.length > 0) {
    await database.runAsync(INSERT_CATEGORY_SCORES, [scan.id, JSON.stringify(categoryScores)]);
  }
}

async function readScanWhere(database: Database, clause: string, values: SqlValue[]) {
  const [row] = await database.getAllAsync<{ json: string }>(
    `${SELECT_SCAN} WHERE ${clause}`,
    values,
  );
  return row ? (JSON.parse(row.json) as Scan) : null;
}

export const readScan = (database: Database, id: string) => readScanWhere(database, 'id = ?', [id]);

export const readUnfinishedScan = (database: Database) =>
  readScanWhere(database, `status = 'in_progress' ORDER BY started_at DESC, id DESC LIMIT 1`, []);

export const readSummaries = async (database: Database, after: ScanSummary | null, limit: number) =>
  (
    await database.getAllAsync<Omit<ScanSummary, 'headline'> & { headline: string }>(
      SELECT_SUMMARIES,
      [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? '', limit],
    )
  ).map((row): ScanSummary => ({ ...row, headline: JSON.parse(row.headline) }));
