import type { Scan } from '@/lib/model/scan';
import { summarise } from '@/lib/scan/summary';

import type { Database } from './database';
import { DamagedScanError } from './errors';
import { readRows, selectScans, type Table, table, writeRows } from './json-rows';
import { asDamaged, type DamagedScan, type ListedScan } from './repository';
import { readAs, SCAN, SUMMARY } from './shapes';

type ScanRow = Omit<DamagedScan, 'damaged'>;

const SUMMARY_COLUMNS = `id started_at label device_model mode status score grade
  headline_json failed_count tested_count available_count`;

const SCANS = table(
  'scans',
  `${SUMMARY_COLUMNS} finished_at platform os_version retest_of catalogue_json plan_json reruns_json`,
);
const RECORDS = table(
  'check_results',
  `check_id outcome skip_reason reason source at note
  unsure measured_json parts_json flaws_json hindrance grounds`,
);
const CATEGORY_SCORES = table('category_scores', 'category score evaluated_count');

const SELECT_WHOLE = selectScans(SCANS, { records: RECORDS, categoryScores: CATEGORY_SCORES });
const NEWEST_FIRST = 'ORDER BY started_at DESC, id DESC';

const SELECT_PAGE = `${selectScans(table('scans', SUMMARY_COLUMNS))}
  WHERE (started_at, id) < (?, ?) AND NOT deleted AND id NOT IN (SELECT value FROM json_each(?))
  ${NEWEST_FIRST} LIMIT ?`;

/** JSON would turn NaN into null, which no report can show. */
export const withoutNonNumbers = (_key: string, value: unknown) =>
  typeof value === 'number' && !Number.isFinite(value) ? undefined : value;

/** Call it inside a transaction. */
export async function writeScans(database: Database, scans: Scan[]) {
  const writeLists = ({ name, columns }: Table, listOf: (scan: Scan) => object[]) =>
    writeRows(
      database,
      { name, columns: ['scan_id', 'position', ...columns] },
      scans.flatMap((scan) =>
        listOf(scan).map((item, position) => ({ scanId: scan.id, position, ...item })),
      ),
    );

  // Replacing a scan's row deletes the older copy's records and scores, through their foreign keys.
  const rows = scans.map((scan) => ({ ...scan, ...summarise(scan) }));
  await writeRows(database, SCANS, rows);
  await writeLists(RECORDS, ({ records }) =>
    records.map((record) => ({
      ...record,
      measured: JSON.stringify(record.measured, withoutNonNumbers),
    })),
  );
  await writeLists(CATEGORY_SCORES, ({ categoryScores }) => categoryScores);
}

const scanIn = (row: ScanRow) => readAs(SUMMARY, row) && readAs(SCAN, row);

export async function readScan(database: Database, id: string) {
  const [row] = await readRows<ScanRow>(
    database,
    `${SELECT_WHOLE} WHERE id = ? AND NOT deleted`,
    id,
  );
  if (!row) return null;
  const scan = scanIn(row);
  if (!scan) throw new DamagedScanError(id);
  return scan;
}

/** Those that can be read, newest first. */
export async function readUnfinishedScans(database: Database) {
  const sql = `${SELECT_WHOLE} WHERE status = 'in_progress' AND NOT deleted ${NEWEST_FIRST}`;
  return (await readRows<ScanRow>(database, sql)).flatMap((row) => scanIn(row) ?? []);
}

export async function readPage(database: Database, after: ListedScan | null, limit: number) {
  // An unfinished scan that cannot be resumed is listed, so that it can be deleted.
  const resumable = (await readUnfinishedScans(database)).map(({ id }) => id);
  const from = [after?.startedAt ?? Number.MAX_SAFE_INTEGER, after?.id ?? ''];
  const rows = await readRows<ScanRow>(
    database,
    SELECT_PAGE,
    ...from,
    JSON.stringify(resumable),
    limit,
  );
  return rows.map((row) => readAs(SUMMARY, row) ?? asDamaged(row));
}
