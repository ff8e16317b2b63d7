import { type SQL, sql } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as schema from '@/lib/db/schema';

/** The number of migrations behind the tables that a backup holds. */
export const SCHEMA_VERSION = 1;
export const FORMAT = 'cetele-backup';

/** Rows are read and written this many at a time, so that progress moves and memory stays low. */
export const BATCH_ROWS = 4000;

export const DEVICE_TABLES: SQLiteTable[] = [schema.backupRecords, schema.replacedData];

export interface BackupTable {
  table: SQLiteTable;
  name: string;
  columns: SQLiteColumn[];
  references: { columns: SQLiteColumn[]; foreignTable: SQLiteTable; foreignColumns: SQLiteColumn[] }[];
}

function parentsFirst(tables: SQLiteTable[]): BackupTable[] {
  const ordered = new Map<SQLiteTable, BackupTable>();
  function place(table: SQLiteTable): void {
    if (ordered.has(table)) return;
    const { name, columns, foreignKeys } = getTableConfig(table);
    const references = foreignKeys.map((key) => key.reference());
    for (const { foreignTable } of references) place(foreignTable);
    ordered.set(table, { table, name, columns, references });
  }
  tables.forEach(place);
  return [...ordered.values()];
}

/** Every table of the teacher's data, each after those that it refers to. */
export const BACKUP_TABLES = parentsFirst(
  Object.values(schema).filter((table) => !DEVICE_TABLES.includes(table)),
);

export function columnNames({ columns }: BackupTable): string[] {
  return columns.map((column) => column.name);
}

export function columnList(table: BackupTable): SQL {
  return sql.join(columnNames(table).map(sql.identifier), sql`, `);
}
