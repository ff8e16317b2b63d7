import { between } from 'drizzle-orm';
import type { Db } from '@/lib/db/database';
import { backupRecords } from '@/lib/db/schema';
import { DriveError } from '@/lib/drive/problems';
import type { BackupStore, StoredBackup, Transfer } from '@/lib/drive/types';
import type { Services } from '@/providers/services';
import { SCHEMA_VERSION } from '../file/tables';
import { backupFileName, writeBackup } from '../file/writeBackup';
import { stage } from '../progress';

export type Records = Pick<Services, 'database' | 'settings'>;

export const BACKUPS_KEPT = 10;

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** An upload that is dated in the future, by a wrong clock, does not put it off. */
export async function isWeeklyDue(db: Db): Promise<boolean> {
  const now = Date.now();
  return (await db.$count(backupRecords, between(backupRecords.createdAt, now - WEEK_MS + 1, now))) === 0;
}

async function prune(store: BackupStore, newest: StoredBackup, transfer: Transfer): Promise<void> {
  const older = (await store.list(transfer)).filter(({ id }) => id !== newest.id);
  for (const { id } of older.slice(BACKUPS_KEPT - 1)) await store.delete(id, transfer);
}

/** Uploads the records as they are now. It can be stopped at any point and run again. */
export async function backUpOnce(
  { database, settings }: Records,
  store: BackupStore,
  { signal, onProgress }: Transfer,
): Promise<void> {
  const attempt = settings.get().backupAttempt ?? {
    fileId: await store.reserveId({ signal }),
    createdAt: Date.now(),
  };
  const { fileId: id, createdAt } = attempt;
  await settings.update({ backupAttempt: attempt });

  const text = await database.read((db) => writeBackup(db, createdAt, stage(onProgress, 0, 0.3)));
  const backup = { id, name: backupFileName(createdAt), schemaVersion: SCHEMA_VERSION, text };
  const stored = await store.upload(backup, { signal, onProgress: stage(onProgress, 0.3, 1) });
  if (stored.sizeBytes !== text.length) {
    await settings.update({ backupAttempt: null });
    throw new DriveError('unavailable');
  }

  const record = { ...stored, driveFileId: id, createdAt };
  // Through `read`, because a write would count as a change that no backup holds.
  await database.read(async (db) => db.insert(backupRecords).values(record).onConflictDoNothing());
  await settings.update({
    lastBackupAt: Date.now(),
    changedSince: settings.get().backupAttempt ? null : createdAt,
    backupQueued: false,
    backupAttempt: null,
    driveProblem: null,
  });
  // The backup is safe. Whatever cannot be pruned now is pruned after the next one.
  await prune(store, stored, { signal }).catch(() => {});
}
