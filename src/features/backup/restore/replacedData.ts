import { desc, eq, sql } from 'drizzle-orm';
import type { Db } from '@/lib/db/database';
import { replacedData } from '@/lib/db/schema';
import { writePieces } from '../file/writeBackup';
import type { Progress } from '../progress';

/** The times of the restores that can be undone, newest first. */
export async function listReplaced(db: Db): Promise<number[]> {
  const rows = await db
    .selectDistinct({ at: replacedData.replacedAt })
    .from(replacedData)
    .orderBy(desc(replacedData.replacedAt));
  return rows.map((row) => row.at);
}

/** Keeps the present records as a backup inside the database. Its text never passes through JavaScript. */
export async function keepAsReplaced(db: Db, progress: Progress): Promise<void> {
  const [newest = 0] = await listReplaced(db);
  const replacedAt = Math.max(Date.now(), newest + 1);
  let position = 0;
  await writePieces(
    db,
    replacedAt,
    (pieceQuery) =>
      db.insert(replacedData).values({ replacedAt, position: position++, piece: sql`(${pieceQuery})` }),
    progress,
  );
}

export async function readReplaced(db: Db, replacedAt: number): Promise<string> {
  const rows = await db
    .select({ piece: replacedData.piece })
    .from(replacedData)
    .where(eq(replacedData.replacedAt, replacedAt))
    .orderBy(replacedData.position);
  return rows.map((row) => row.piece).join('');
}

export async function deleteReplaced(db: Db, replacedAt: number): Promise<void> {
  await db.delete(replacedData).where(eq(replacedData.replacedAt, replacedAt));
}
