import { t } from '@lingui/core/macro';
import { strFromU8 } from 'fflate';
import { inform } from '@/components/dialogs/prompts';
import { LIMITS } from '@/config/limits';
import { problemOf } from '@/lib/drive/problems';
import type { StoredBackup, Transfer } from '@/lib/drive/types';
import { describeError } from '@/lib/errors';
import { goHome } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import type { Services } from '@/providers/services';
import { withDrive } from '../drive/connection';
import { withProgress } from '../dialogs/withProgress';
import { countRows } from '../file/counts';
import { type Backup, checkVersion, readBackup } from '../file/readBackup';
import { checkSize } from '../file/size';
import { stage } from '../progress';
import { confirmRestore } from './confirmRestore';
import { replaceAll } from './replaceAll';
import { deleteReplaced, readReplaced } from './replacedData';

type Source = (transfer: Transfer) => Promise<string>;

/** Null if the teacher cancels. */
async function fetchBackup(source: Source): Promise<Backup | null> {
  const stop = new AbortController();
  const { signal } = stop;
  try {
    const backup = await withProgress(
      t`Reading the backup`,
      async (progress) =>
        readBackup(await source({ signal, onProgress: stage(progress, 0, 0.7) }), stage(progress, 0.7, 1)),
      () => stop.abort(),
    );
    return signal.aborted ? null : backup;
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  }
}

/** After all records have changed, no open screen or cached read may show the old ones. */
export function startAfresh({ queryClient }: Services): void {
  goHome();
  void queryClient.resetQueries();
}

async function restore(services: Services, source: Source, undoneAt?: number): Promise<void> {
  const { database, settings } = services;
  const backup = await fetchBackup(source);
  if (!backup || !(await confirmRestore(backup, await database.read(countRows)))) return;

  await withProgress(t`Restoring`, (progress) =>
    database.write(async (db) => {
      await replaceAll(db, backup, progress);
      if (undoneAt) await deleteReplaced(db, undoneAt);
    }),
  );
  startAfresh(services);
  toast(t`Your records are restored`);
  // What came from a backup needs no reminder. The restore stands even if this cannot be stored.
  if (!undoneAt)
    await settings.update({ changedSince: null, lastBackupAt: backup.createdAt }).catch(() => {});
}

/** Tells the teacher why a restore did not happen. */
function explained(flow: Promise<unknown>): Promise<unknown> {
  return flow.catch((error: unknown) => {
    const advice = t`Your records are unchanged. Check the phone's free space, then try again.`;
    return inform({ tone: 'danger', title: t`Couldn't restore`, message: describeError(error, advice) });
  });
}

export function restoreFromDrive(
  services: Services,
  stored: StoredBackup,
  onMissing?: () => unknown,
): Promise<unknown> {
  const source: Source = (transfer) => {
    checkVersion(stored.schemaVersion);
    checkSize(stored.sizeBytes);
    return withDrive(services, ({ store }) => store.download(stored, transfer)).catch((error: unknown) => {
      if (problemOf(error) === 'missing') onMissing?.();
      throw error;
    });
  };
  return explained(restore(services, source));
}

export function restoreFromFile(services: Services): Promise<unknown> {
  const picking = services.devices.pickFile(LIMITS.backupBytes);
  return explained(picking.then((file) => file && restore(services, async () => strFromU8(file.bytes))));
}

/** Undoing is itself a restore, so what was entered since is kept in turn. */
export function undoRestore(services: Services, replacedAt: number): Promise<unknown> {
  return explained(
    restore(services, () => services.database.read((db) => readReplaced(db, replacedAt)), replacedAt),
  );
}
