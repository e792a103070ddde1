import { getTableColumns, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Queryable } from './database.js';

/** A row in its JSON form. Properties that are not columns of the table are ignored. */
type RowValues = Record<string, unknown>;
export type Row = { id: string } & RowValues;

export interface RowDiff {
  inserted: Row[];
  updated: Row[];
  deleted: Row[];
}

/** Unlike `inArray`, binds all ids as one parameter, so the 65,535-parameter limit does not apply. */
export const matchAnyId = (column: SQLWrapper, ids: string[] | Placeholder): SQL =>
  sql`${column} = ANY(${sql.param(ids)}::uuid[])`;

function listColumns(table: PgTable, [firstRow]: RowValues[]) {
  return Object.entries(getTableColumns(table))
    .filter(([key]) => firstRow && key in firstRow)
    .map(([key, column]) => ({ key, name: toSnakeCase(key), type: column.getSQLType() }));
}

/** Binds `rows` as one JSON parameter, so the size of the statement does not depend on their count. */
function buildRecordSet(table: PgTable, rows: RowValues[]) {
  const columns = listColumns(table, rows);
  const records = rows.map((row) => Object.fromEntries(columns.map(({ key }) => [key, row[key]])));
  const definitions = sql.raw(columns.map(({ key, type }) => `"${key}" ${type}`).join());
  return {
    columnNames: sql.raw(columns.map(({ name }) => `"${name}"`).join()),
    source: sql`json_to_recordset(${JSON.stringify(records)}) AS source (${definitions})`,
  };
}

export function diffRows(table: PgTable, storedRows: Row[], currentRows: Row[]): RowDiff {
  const columns = listColumns(table, currentRows);
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const currentIds = new Set(currentRows.map((row) => row.id));
  return {
    inserted: currentRows.filter((row) => !storedRowsById.has(row.id)),
    updated: currentRows.filter((row) => {
      const storedRow = storedRowsById.get(row.id);
      return storedRow && columns.some(({ key }) => row[key] !== storedRow[key]);
    }),
    deleted: storedRows.filter((row) => !currentIds.has(row.id)),
  };
}

export async function insertRows(transaction: Queryable, table: PgTable, rows: RowValues[]): Promise<void> {
  if (rows.length === 0) return;
  const { columnNames, source } = buildRecordSet(table, rows);
  await transaction.execute(sql`INSERT INTO ${table} (${columnNames}) SELECT * FROM ${source}`);
}

export async function updateRows(transaction: Queryable, table: PgTable, rows: Row[]): Promise<void> {
  if (rows.length === 0) return;
  const { columnNames, source } = buildRecordSet(table, rows);
  await transaction.execute(
    sql`UPDATE ${table} SET (${columnNames}) = ROW(source.*) FROM ${source} WHERE ${table}.id = source.id`,
  );
}

export async function deleteRows(transaction: Queryable, table: PgTable, rows: Row[]): Promise<void> {
  if (rows.length === 0) return;
  const ids = rows.map((row) => row.id);
  await transaction.delete(table).where(matchAnyId(sql`id`, ids));
}
