import type { Database, SqlValue } from './database';

// Rows cross to and from SQLite as JSON, so the number of calls does not grow with their number.

/** `skip_reason` holds `skipReason`, and `plan_json` holds `plan`. */
const fieldIn = (column: string) =>
  column.replace(/_json$/, '').replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** Bad JSON comes back as the text that it is. Parsing it would fail the whole query. */
const valueOf = (column: string) =>
  column.endsWith('_json')
    ? `json(iif(json_valid(${column}), ${column}, json_quote(${column})))`
    : column;

const pairsOf = (columns: string[]) =>
  columns.map((column) => `'${fieldIn(column)}', ${valueOf(column)}`);

export const table = (name: string, columns: string) => ({ name, columns: columns.split(/\s+/) });

export type Table = ReturnType<typeof table>;

/** SQL that selects each scan as one object, with its rows of the other tables as ordered lists. */
export function selectScans(scans: Table, lists: Record<string, Table> = {}) {
  const nested = Object.entries(lists).map(
    ([field, { name, columns }]) => `'${field}', json((
      SELECT json_group_array(json_object(${pairsOf(columns)}) ORDER BY position)
      FROM ${name} WHERE scan_id = scan.id))`,
  );
  return `SELECT json_object(${[...pairsOf(scans.columns), ...nested]}) AS json FROM ${scans.name} AS scan`;
}

/** `Row` names only what the tables' own types guarantee. */
export async function readRows<Row>(database: Database, sql: string, ...values: SqlValue[]) {
  const rows = await database.getAllAsync<{ json: string }>(sql, values);
  return rows.map(({ json }): Row => JSON.parse(json));
}

export async function writeRows(database: Database, { name, columns }: Table, rows: object[]) {
  if (rows.length === 0) return;
  const fields = columns.map(fieldIn);
  const values = rows.map((row) => fields.map((field) => row[field as keyof object]));
  // Left to itself, SQLite would parse a row again for each of its columns.
  await database.runAsync(
    `WITH parsed AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
    REPLACE INTO ${name} (${columns})
    SELECT ${columns.map((_, index) => `fields ->> '$[${index}]'`)} FROM parsed`,
    [JSON.stringify(values)],
  );
}
