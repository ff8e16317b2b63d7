import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import type { SqlValue } from '@/lib/db/database';
import { schoolYears, tasks } from '@/lib/db/schema';
import { BACKUP_TABLES, type BackupTable } from './tables';

export type Row = SqlValue[];
export type RowsByTable = Map<SQLiteTable, Row[]>;

type Check<T> = (value: T) => boolean;

/** The last moment that a Date can hold. */
export const MAX_TIME = 8.64e15;

// The database sees these columns only as text.
const JSON_SHAPES = new Map<SQLiteColumn, z.ZodType>([
  [schoolYears.breaks, z.array(z.object({ start: z.iso.date(), end: z.iso.date() }))],
  [tasks.steps, z.array(z.string())],
]);

// The schema's CHECK (x IS date(x)) accepts a negative year, and throws on 'now'.
const DAY_COLUMN_NAME = /^date$|(Date|On|Start|End)$/;
const DAY_FORMAT = /^\d{4}-\d\d-\d\d$/;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function valueCheck(column: SQLiteColumn): Check<unknown> {
  if (column.dataType === 'boolean') return (value) => value === 0 || value === 1;
  if (column.getSQLType() === 'integer')
    return (value) => Number.isInteger(value) && Math.abs(value as number) <= MAX_TIME;
  if (column.dataType === 'number') return Number.isFinite;
  if (DAY_COLUMN_NAME.test(column.name))
    return (value) => typeof value === 'string' && DAY_FORMAT.test(value);
  if (column.dataType !== 'json') return (value) => typeof value === 'string';
  const shape = JSON_SHAPES.get(column) ?? z.json();
  return (value) => typeof value === 'string' && shape.safeParse(parseJson(value)).success;
}

/** One level of maps per key column, so that a lookup builds no string. */
type KeyIndex = Map<SqlValue | undefined, KeyIndex>;

function getColumnIndexes(columns: SQLiteColumn[]): number[] {
  const tableColumns = BACKUP_TABLES.find(({ table }) => table === columns[0]?.table)?.columns ?? [];
  return columns.map((column) => tableColumns.findIndex(({ name }) => name === column.name));
}

function buildKeyIndex(rows: Row[], columnIndexes: number[]): KeyIndex {
  const root: KeyIndex = new Map();
  for (const row of rows) {
    let node = root;
    for (const columnIndex of columnIndexes) {
      const child: KeyIndex = node.get(row[columnIndex]) ?? new Map();
      node.set(row[columnIndex], child);
      node = child;
    }
  }
  return root;
}

/** As in SQL, a foreign key with a null column is satisfied. */
function hasParent(row: Row, columnIndexes: number[], parentKeys: KeyIndex): boolean {
  let node: KeyIndex | undefined = parentKeys;
  for (const columnIndex of columnIndexes) {
    if (row[columnIndex] === null) return true;
    node = node?.get(row[columnIndex]);
  }
  return node !== undefined;
}

/** Checks a row's values against its columns, and its references against the tables read before it. */
export function rowCheck({ columns, references }: BackupTable, parents: RowsByTable): Check<unknown> {
  const values = columns.map((column, position): Check<Row> => {
    const check = valueCheck(column);
    return (row) => (row[position] === null ? !column.notNull : check(row[position]));
  });
  const links = references.map((reference): Check<Row> => {
    const parentRows = parents.get(reference.foreignTable) ?? [];
    const parentKeys = buildKeyIndex(parentRows, getColumnIndexes(reference.foreignColumns));
    const columnIndexes = getColumnIndexes(reference.columns);
    return (row) => hasParent(row, columnIndexes, parentKeys);
  });
  const checks = [...values, ...links];
  return (row) => Array.isArray(row) && row.length === columns.length && checks.every((check) => check(row));
}
