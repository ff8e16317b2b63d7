import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

/** A group's rows of a table of plain text and number columns, fetched as one value. */
export function jsonRows<T extends SQLiteTable>(table: T, order: SQLiteColumn): SQL<T['$inferSelect'][]> {
  const pairs = Object.entries(getTableColumns(table)).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`,
  );
  return sql`json_group_array(json_object(${sql.join(pairs, sql`, `)}) order by ${order})`.mapWith(
    (json: string) => JSON.parse(json) as T['$inferSelect'][],
  );
}
