import { t } from '@lingui/core/macro';
import { confirm } from '@/components/dialogs/prompts';
import { toastError } from '@/lib/toast';
import type { Services } from '@/providers/services';
import { withProgress } from './dialogs/withProgress';
import { sayNothingToBackUp } from './drive/driveFlows';
import { isEmpty } from './file/counts';
import { backupFileName, writeBackup } from './file/writeBackup';

export async function saveBackupFile({ database, devices, settings }: Services): Promise<void> {
  let hasChanged = false;
  const stopWatching = database.onWrite(() => (hasChanged = true));
  try {
    if (await database.read(isEmpty)) return sayNothingToBackUp();
    const createdAt = Date.now();
    const content = await withProgress(t`Preparing the backup`, (progress) =>
      database.read((db) => writeBackup(db, createdAt, progress)),
    );
    await devices.shareFile({ name: backupFileName(createdAt), mimeType: 'application/json', content });

    // The share sheet ends the same way when it is cancelled, so only the teacher knows.
    const message = t`It counts as a backup once it is somewhere other than this phone.`;
    if (await confirm({ title: t`Did you save the file?`, message, action: t`Yes, it's saved` }))
      await settings.update({ lastBackupAt: createdAt, changedSince: hasChanged ? createdAt : null });
  } catch (error) {
    toastError(error, t`Couldn't back up`);
  } finally {
    stopWatching();
  }
}
