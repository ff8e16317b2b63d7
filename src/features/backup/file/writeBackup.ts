import { format } from 'date-fns/format';
import { type SQL, sql } from 'drizzle-orm';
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

function selectBatch({ table }: BackupTable, afterRowId: number): SQL {
  return sql`select rowid as rowId, * from ${table} where rowid > ${afterRowId} order by rowid limit ${BATCH_ROWS}`;
}

async function selectValue<T>(db: Db, query: SQL): Promise<T> {
  const [value] = await db.get<[T]>(query);
  return value;
}

/**
 * Calls `emit` with one query per piece of a backup file; the query's value is the piece's text. SQLite
 * writes the JSON, so no row becomes an object. The same data and time give the same text.
 */
export async function writePieces(
  db: Db,
  createdAt: number,
  emit: (pieceQuery: SQL) => unknown,
  progress?: Progress,
): Promise<void> {
  const counts = await countRows(db);
  const advance = rowCounter(progress, sum([...counts.values()]));
  let pending = `{"format":"${FORMAT}","schemaVersion":${SCHEMA_VERSION},"createdAt":${createdAt},"tables":{`;

  for (const [index, source] of BACKUP_TABLES.entries()) {
    pending += `${index ? ',' : ''}"${source.name}":{"columns":${JSON.stringify(columnNames(source))},"rows":[`;
    let afterRowId = 0;
    const rowCount = counts.get(source.table) ?? 0;
    for (let done = 0; done < rowCount; done += BATCH_ROWS) {
      const batch = selectBatch(source, afterRowId);
      await emit(
        sql`select ${done ? ',' : pending} || group_concat(json_array(${columnList(source)})) from (${batch})`,
      );
      pending = '';
      afterRowId = await selectValue(db, sql`select max(rowId) from (${batch})`);
      advance(Math.min(BATCH_ROWS, rowCount - done));
    }
    pending += ']}';
  }
  await emit(sql`select ${pending + '}}'}`);
}

export async function writeBackup(db: Db, createdAt: number, progress?: Progress): Promise<string> {
  const pieces: string[] = [];
  await writePieces(
    db,
    createdAt,
    async (pieceQuery) => pieces.push(escaped(await selectValue(db, pieceQuery))),
    progress,
  );
  // A file that could not be restored must not take the place of one that can.
  checkSize(sum(pieces.map((piece) => piece.length)));
  return pieces.join('');
}

export function backupFileName(createdAt: number): string {
  return `cetele-${format(createdAt, 'yyyy-MM-dd-HHmm')}.json`;
}
