import { sql } from 'drizzle-orm';
import { sum } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import type { Row } from '../file/checkRows';
import { countRows, isEmpty } from '../file/counts';
import { type Backup, damaged } from '../file/readBackup';
import { BACKUP_TABLES, type BackupTable, BATCH_ROWS, columnList } from '../file/tables';
import { type Progress, rowCounter, stage } from '../progress';
import { keepAsReplaced } from './replacedData';

/** Deletes child tables first, in batches so that `progress` advances. */
export async function deleteRecords(db: Db, progress?: Progress): Promise<void> {
  const rowCounts = await countRows(db);
  const advance = rowCounter(progress, sum([...rowCounts.values()]));
  for (const [table, rowCount] of [...rowCounts].reverse())
    for (let remaining = rowCount; remaining > 0; remaining -= BATCH_ROWS) {
      await db
        .delete(table)
        .where(sql`rowid in (select rowid from ${table} order by rowid limit ${BATCH_ROWS})`);
      advance(Math.min(remaining, BATCH_ROWS));
    }
}

async function fill(
  db: Db,
  target: BackupTable,
  rows: Row[],
  advance: (rows: number) => void,
): Promise<void> {
  const values = sql.raw(target.columns.map((_, position) => `value ->> ${position}`).join(', '));
  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS);
    await db.run(sql`insert or ignore into ${target.table} (${columnList(target)})
      select ${values} from json_each(${JSON.stringify(batch)})`);
    advance(batch.length);
  }
  // A row that breaks a rule of the schema was skipped. Counting tells that from a failed write.
  if ((await db.$count(target.table)) !== rows.length) throw damaged();
}

/** Puts a backup in the place of all records, and keeps those. Run it in one transaction. */
export async function replaceAll(db: Db, backup: Backup, progress?: Progress): Promise<void> {
  const hasRecords = !(await isEmpty(db));
  const insertStart = hasRecords ? 0.4 : 0;
  if (hasRecords) await keepAsReplaced(db, stage(progress, 0, insertStart / 2));
  await deleteRecords(db, stage(progress, insertStart / 2, insertStart));

  const total = sum([...backup.rows.values()].map((rows) => rows.length));
  const advance = rowCounter(stage(progress, insertStart, 1), total);
  for (const target of BACKUP_TABLES) await fill(db, target, backup.rows.get(target.table) ?? [], advance);
}
