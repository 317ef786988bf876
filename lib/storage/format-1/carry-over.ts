import type { Database } from '../database';
import { readRows, selectScans, table } from '../json-rows';
import { writeScans } from '../scan-rows';
import { readAs } from '../shapes';
import { OLD_SCAN } from './old-scan';
import { upgradeScan } from './upgrade-scan';

/** Few enough that the screen stays live, and that memory does not grow with the history. */
const BATCH_SIZE = 50;

const SCANS = table(
  'old_scans',
  'id started_at finished_at label mode status score grade device_model os_version plan_json',
);
const RESULTS = table(
  'old_check_results',
  'check_id outcome skip_reason reason source measured_json note at',
);
const CATEGORY_SCORES = table('old_category_scores', 'category score evaluated_count');

const SELECT_BATCH = `${selectScans(
  { ...SCANS, columns: [...SCANS.columns, 'unreported_json'] },
  { results: RESULTS, categoryScores: CATEGORY_SCORES },
)} WHERE id > ? ORDER BY id LIMIT ${BATCH_SIZE}`;

/** With nothing in the new columns, the copy reads as a damaged scan. */
async function copyUnchanged(database: Database, id: string) {
  for (const { name, columns } of [SCANS, RESULTS, CATEGORY_SCORES]) {
    const all = name === SCANS.name ? columns : ['scan_id', 'position', ...columns];
    await database.runAsync(
      `INSERT INTO ${name.replace('old_', '')} (${all}) SELECT ${all} FROM ${name} WHERE ${all[0]} = ?`,
      [id],
    );
  }
}

/** Answers the last id that it moved, if there was one. */
async function moveBatch(database: Database, afterId: string) {
  const rows = await readRows<{ id: string }>(database, SELECT_BATCH, afterId);
  const lastId = rows.at(-1)?.id;
  if (!lastId) return;

  const scans = [];
  for (const row of rows) {
    const old = readAs(OLD_SCAN, row);
    if (old) scans.push(upgradeScan(old));
    else await copyUnchanged(database, row.id);
  }
  // The new rows then take the old ones' pages, so each is written once and the file hardly grows.
  for (const { name } of [RESULTS, CATEGORY_SCORES]) {
    await database.runAsync(`DELETE FROM ${name} WHERE scan_id <= ?`, [lastId]);
  }
  await writeScans(database, scans);
  return lastId;
}

/** Moves every scan out of format 1's tables, and drops them. Call it inside a transaction. */
export async function carryOverFormat1(database: Database) {
  let lastId = await moveBatch(database, '');
  while (lastId) lastId = await moveBatch(database, lastId);
  await database.execAsync(
    [RESULTS, CATEGORY_SCORES, SCANS].map(({ name }) => `DROP TABLE ${name}`).join(';'),
  );
}
