import { disconnectDrive, queueOf } from '@/features/backup/drive/appQueue';
import { withDrive } from '@/features/backup/drive/connection';
import { DEVICE_TABLES } from '@/features/backup/file/tables';
import { deleteRecords } from '@/features/backup/restore/replaceAll';
import { DEFAULTS } from '@/lib/settings';
import type { Services } from '@/providers/services';

export async function eraseDriveBackups(services: Services): Promise<void> {
  await queueOf(services).cancel();
  await withDrive(services, async ({ store }) => {
    // Oldest first: if this is cut off, the newest is what remains.
    for (const { id } of (await store.list()).reverse()) await store.delete(id);
  });
}

/** Leaves the app as it was installed, but for its language and text size. */
export async function eraseEverything(
  services: Services,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const { database, devices, settings } = services;
  const { locale, textSize } = settings.get();
  const steps = [
    () => disconnectDrive(services),
    () => devices.clearTemporaryFiles(),
    () =>
      database.write(async (db) => {
        await deleteRecords(db);
        for (const table of DEVICE_TABLES) await db.delete(table);
      }),
    () => settings.update({ ...DEFAULTS, locale, textSize }),
    () => database.compact(),
  ];
  for (const [index, step] of steps.entries()) {
    await step();
    onProgress?.((index + 1) / steps.length);
  }
}
