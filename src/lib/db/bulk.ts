import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db, Statement } from './database';

// Rows and lists travel as one JSON parameter: one statement, with the same text, at any size.

function selectRows(table: SQLiteTable, rows: Record<string, unknown>[]): SQL {
  const names = Object.keys(getTableColumns(table));
  const values = sql.raw(names.map((_, position) => `value ->> ${position}`).join(', '));
  const json = JSON.stringify(rows.map((row) => names.map((name) => row[name])));
  // "where true" lets an ON CONFLICT clause follow.
  return sql`select ${values} from json_each(${json}) where true`;
}

export function insertRows<T extends SQLiteTable>(db: Db, table: T, rows: T['$inferSelect'][]): Statement {
  return db.insert(table).select(selectRows(table, rows));
}

/** Inserts rows; where `key` is taken, that row gets the new values in place, keeping its children. */
export function upsertRows<T extends SQLiteTable>(
  db: Db,
  table: T,
  key: SQLiteColumn[],
  rows: T['$inferSelect'][],
): Statement {
  const changing = Object.values(getTableColumns<SQLiteTable>(table)).filter(
    (column) => !key.includes(column),
  );
  const set = Object.fromEntries(changing.map(({ name }) => [name, sql.raw(`excluded."${name}"`)]));
  return db
    .insert<SQLiteTable>(table)
    .select(selectRows(table, rows))
    .onConflictDoUpdate({ target: key, set });
}

export function isAmong(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
