import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { sum } from '@/lib/collections';
import { UserError } from '@/lib/errors';
import { type Progress, rowCounter } from '../progress';
import { MAX_TIME, parseJson, type Row, rowCheck, type RowsByTable } from './checkRows';
import { BACKUP_TABLES, BATCH_ROWS, columnNames, FORMAT, SCHEMA_VERSION } from './tables';

export interface Backup {
  createdAt: number;
  rows: RowsByTable;
}

const ROWS_BETWEEN_PAINTS = 5 * BATCH_ROWS;

const headShape = z.object({ format: z.literal(FORMAT), schemaVersion: z.int().positive() });
const bodyShape = z.object({
  createdAt: z.number().min(0).max(MAX_TIME),
  // Rows are checked in place: Zod would copy each one.
  tables: z.record(
    z.string(),
    z.object({ columns: z.array(z.string()), rows: z.custom<Row[]>(Array.isArray) }),
  ),
});

export function damaged(): UserError {
  return new UserError(
    t`This backup is damaged or incomplete. Your records are unchanged. Try another backup.`,
  );
}

export function checkVersion(schemaVersion: number): void {
  if (schemaVersion > SCHEMA_VERSION) throw new UserError(t`Update the app first`);
}

function readOutline(text: string): z.infer<typeof bodyShape> {
  const json = parseJson(text);
  const head = headShape.safeParse(json).data;
  if (!head)
    throw text.slice(0, 100).includes(FORMAT)
      ? damaged()
      : new UserError(t`This file is not a Çetele backup.`);
  checkVersion(head.schemaVersion);
  const body = bodyShape.safeParse(json).data;
  if (!body || Object.keys(body.tables).length !== BACKUP_TABLES.length) throw damaged();
  return body;
}

/** Reads and checks a whole backup file, or throws a UserError that says what is wrong with it. */
export async function readBackup(text: string, progress?: Progress): Promise<Backup> {
  const { createdAt, tables } = readOutline(text);
  const advance = rowCounter(progress, sum(Object.values(tables).map((stored) => stored.rows.length)));
  const rows: RowsByTable = new Map();

  for (const expected of BACKUP_TABLES) {
    const stored = tables[expected.name];
    if (!stored || String(stored.columns) !== String(columnNames(expected))) throw damaged();
    const check = rowCheck(expected, rows);
    for (let start = 0; start < stored.rows.length; start += ROWS_BETWEEN_PAINTS) {
      if (start) await new Promise((resolve) => setTimeout(resolve));
      const batch = stored.rows.slice(start, start + ROWS_BETWEEN_PAINTS);
      if (!batch.every(check)) throw damaged();
      advance(batch.length);
    }
    rows.set(expected.table, stored.rows);
  }
  return { createdAt, rows };
}
