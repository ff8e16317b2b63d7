import { readBackup } from '@/features/backup/file/readBackup';
import { writeBackup } from '@/features/backup/file/writeBackup';
import { replaceAll } from '@/features/backup/restore/replaceAll';
import { addSchool, dump } from '../../support/backup/school';
import { testDatabase } from '../../support/database';

export async function createSchoolDatabase(...seeds) {
  const database = await testDatabase();
  for (const seed of seeds) await addSchool(database, seed);
  return database;
}

export const dumpTables = (database) => dump(database.driver.all);

export const createBackup = (database, onProgress) =>
  database.read((db) => writeBackup(db, 1_800_000_000_000, onProgress));

export async function restoreBackup(database, text, onProgress) {
  const backup = await readBackup(text);
  await database.write((db) => replaceAll(db, backup, onProgress));
}

/** Returns a function that parses a backup's text, applies `edit(file, file.tables)` and serialises it again. */
export const editBackup = (edit) => (text) => {
  const file = JSON.parse(text);
  edit(file, file.tables);
  return JSON.stringify(file);
};
