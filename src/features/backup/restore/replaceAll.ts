import { sql } from 'drizzle-orm';
import { sum } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import type { Row } from '../file/checkRows';
import { isEmpty } from '../file/counts';
import { type Backup, damaged } from '../file/readBackup';
import { BACKUP_TABLES, type BackupTable, BATCH_ROWS, columnList } from '../file/tables';
import { type Progress, rowCounter, stage } from '../progress';
import { keepAsReplaced } from './replacedData';

export async function deleteRecords(db: Db): Promise<void> {
  for (const { table } of [...BACKUP_TABLES].reverse()) await db.delete(table);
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
  const keepingShare = (await isEmpty(db)) ? 0 : 0.3;
  if (keepingShare) await keepAsReplaced(db, stage(progress, 0, keepingShare));
  await deleteRecords(db);

  const total = sum([...backup.rows.values()].map((rows) => rows.length));
  const advance = rowCounter(stage(progress, keepingShare, 1), total);
  for (const target of BACKUP_TABLES) await fill(db, target, backup.rows.get(target.table) ?? [], advance);
}
