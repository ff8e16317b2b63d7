import { readBackup } from '@/features/backup/file/readBackup';
import { writeBackup } from '@/features/backup/file/writeBackup';
import { replaceAll } from '@/features/backup/restore/replaceAll';

export const backupActions = {
  createBackup: {
    weight: 2,
    run: async ({ database, records, backups }) => {
      const text = await database.read((db) => writeBackup(db, Date.now()));
      backups.push({ text, records: structuredClone(records) });
    },
  },
  restoreBackup: {
    weight: 2,
    run: async ({ database, records, backups }) => {
      const latest = backups.at(-1);
      if (!latest) return;
      const backup = await readBackup(latest.text);
      await database.write((db) => replaceAll(db, backup));
      Object.assign(records, structuredClone(latest.records));
    },
  },
};
