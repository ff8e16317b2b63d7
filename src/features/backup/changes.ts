import type { Records } from './drive/backUpOnce';

/** Notes the first change after a backup or an attempt at one. Later taps store nothing. */
export function watchChanges({ database, settings }: Records): () => void {
  return database.onWrite(() => {
    const { changedSince, backupAttempt } = settings.get();
    if (changedSince !== null && backupAttempt === null) return;
    // If this cannot be stored, the next change tries again.
    settings.update({ changedSince: changedSince ?? Date.now(), backupAttempt: null }).catch(() => {});
  });
}
