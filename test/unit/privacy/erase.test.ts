import { keepAsReplaced } from '@/features/backup/restore/replacedData';
import { eraseEverything } from '@/features/privacy/erase';
import { REFRESH_TOKEN } from '@/lib/drive/tokens';
import { DEFAULTS } from '@/lib/settings';
import { addSchool } from '../../support/backup/school';
import { testServices } from '../../support/backup/services';

jest.mock('expo-network', () => ({}));

test('erasing leaves no row, free page, token, job or temporary file', async () => {
  const clearTemporaryFiles = jest.fn();
  const app = await testServices(
    { locale: 'tr', appLock: true, driveConnected: true, backupQueued: true, lastBackupAt: 5 },
    { clearTemporaryFiles },
  );
  const { all, exec } = app.database.driver;
  await addSchool(app.database, { longNotes: 5 });
  await app.database.write((db) => keepAsReplaced(db));
  await exec(`insert into BackupRecord values ('a', 'b', 1, 2, 1)`);
  app.keychain.set(REFRESH_TOKEN, 'secret');

  await eraseEverything(app);

  for (const [name] of await all(`select name from sqlite_master where type = 'table'`))
    expect([name, await all(`select * from "${name}"`)]).toEqual([name, []]);
  expect(await all('pragma freelist_count')).toEqual([[0]]);
  expect((await app.restart()).settings.get()).toEqual({ ...DEFAULTS, locale: 'tr' });
  expect(app.keychain.size).toBe(0);
  expect(clearTemporaryFiles).toHaveBeenCalled();
});
