import { format } from 'date-fns/format';
import { sql } from 'drizzle-orm';
import { sum } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import { type Progress, rowCounter } from '../progress';
import { countRows } from './counts';
import { checkSize } from './size';
import {
  BACKUP_TABLES,
  type BackupTable,
  BATCH_ROWS,
  columnList,
  columnNames,
  FORMAT,
  SCHEMA_VERSION,
} from './tables';

/** The same JSON in ASCII alone. */
function escaped(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

type Batch = [json: string, count: number, lastRowId: number];

/** SQLite writes the JSON, so no row becomes an object. */
async function readBatch(db: Db, source: BackupTable, afterRowId: number): Promise<Batch> {
  const [batch] =
    await db.values<Batch>(sql`select json_group_array(json_array(${columnList(source)})), count(*), max(place)
    from (select rowid as place, * from ${source.table} where rowid > ${afterRowId} order by rowid limit ${BATCH_ROWS})`);
  return batch as Batch;
}

/** Hands over a backup file piece by piece. The same data and time give the same text. */
export async function writePieces(
  db: Db,
  createdAt: number,
  emit: (piece: string) => unknown,
  progress?: Progress,
): Promise<void> {
  const counts = await countRows(db);
  const advance = rowCounter(progress, sum([...counts.values()]));
  let pending = `{"format":"${FORMAT}","schemaVersion":${SCHEMA_VERSION},"createdAt":${createdAt},"tables":{`;

  for (const [index, source] of BACKUP_TABLES.entries()) {
    pending += `${index ? ',' : ''}"${source.name}":{"columns":${JSON.stringify(columnNames(source))},"rows":[`;
    let afterRowId = 0;
    for (let done = 0; done < (counts.get(source.table) ?? 0); done += BATCH_ROWS) {
      const [json, count, lastRowId] = await readBatch(db, source, afterRowId);
      await emit(`${pending}${done ? ',' : ''}${escaped(json.slice(1, -1))}`);
      pending = '';
      afterRowId = lastRowId;
      advance(count);
    }
    pending += ']}';
  }
  await emit(`${pending}}}`);
}

export async function writeBackup(db: Db, createdAt: number, progress?: Progress): Promise<string> {
  const pieces: string[] = [];
  await writePieces(db, createdAt, (piece) => pieces.push(piece), progress);
  // A file that could not be restored must not take the place of one that can.
  checkSize(sum(pieces.map((piece) => piece.length)));
  return pieces.join('');
}

export function backupFileName(createdAt: number): string {
  return `cetele-${format(createdAt, 'yyyy-MM-dd-HHmm')}.json`;
}
