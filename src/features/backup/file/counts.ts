import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '@/lib/db/database';
import { classes } from '@/lib/db/schema';
import { BACKUP_TABLES } from './tables';

export type RowCounts = Map<SQLiteTable, number>;

export async function countRows(db: Db): Promise<RowCounts> {
  const counts = BACKUP_TABLES.map(({ table }) => sql`(select count(*) from ${table})`);
  const [row] = await db.values<number[]>(sql`select ${sql.join(counts, sql`, `)}`);
  return new Map(BACKUP_TABLES.map(({ table }, index) => [table, row?.[index] ?? 0]));
}

/** All that is worth keeping belongs to a class. */
export async function isEmpty(db: Db): Promise<boolean> {
  return (await db.$count(classes)) === 0;
}
