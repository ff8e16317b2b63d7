import { watchChanges } from '@/features/backup/changes';
import { createQueue } from '@/features/backup/drive/queue';
import { reminderFor } from '@/features/backup/reminder';
import { DriveError } from '@/lib/drive/problems';
import { DEFAULTS } from '@/lib/settings';
import { memoryStore } from '../../support/backup/memoryStore';
import { addSchool } from '../../support/backup/school';
import { testServices } from '../../support/backup/services';

const DAY = 24 * 60 * 60 * 1000;
const START = new Date('2026-12-09T10:00').getTime();
let app, store, queue, online, now;

function launch(services) {
  app = services;
  queue = createQueue(app, { isOnline: async () => online, withStore: (work) => work(store) });
  watchChanges(app);
}
const change = () => app.database.write((db) => db.run(`update Note set body = body || '!'`));

beforeEach(async () => {
  [store, online, now] = [memoryStore(), true, START];
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  launch(await testServices({ driveConnected: true }));
  await addSchool(app.database);
});
afterEach(() => jest.restoreAllMocks());

test('a backup writes its record and time, and leaves nothing to remind of', async () => {
  await change();
  expect(await queue.request()).toBe('done');
  const records = await app.database.driver.all(
    'select driveFileId, createdAt, sizeBytes, schemaVersion from BackupRecord',
  );
  expect(records).toEqual([['file-1', START, store.files.get('file-1').text.length, 1]]);
  expect(app.settings.get()).toEqual({ ...DEFAULTS, driveConnected: true, lastBackupAt: START });
});

test('offline, the job is queued, survives a restart and then sends the latest records', async () => {
  online = false;
  expect(await queue.request()).toBe('queued');
  launch(await app.restart());
  await change();
  await queue.resume();
  expect(store.files.size).toBe(0);
  online = true;
  await Promise.all([queue.resume(), queue.resume(), queue.catchUp()]);
  expect([...store.files.values()].map(({ text }) => text.includes('.!'))).toEqual([true]);
});

test('a queued job waits for Drive to be connected', async () => {
  await app.settings.update({ driveConnected: false });
  expect(await queue.request()).toBe('queued');
  expect(store.files.size).toBe(0);
});

test('only the first change after a backup stores anything', async () => {
  await queue.request();
  app.storage.setItem.mockClear();
  for (let tap = 0; tap < 20; tap++) await change();
  expect(app.storage.setItem).toHaveBeenCalledTimes(1);
});

test('a change made during the upload still counts as not backed up', async () => {
  store.before.upload = change;
  await queue.request();
  expect(app.settings.get()).toMatchObject({ lastBackupAt: START, changedSince: START });
});

test('a retry keeps its file id until the records change', async () => {
  store.before.upload = 'unanswered';
  await queue.request();
  await queue.resume();
  expect(app.settings.get().backupAttempt.fileId).toBe('file-1');
  await change();
  await queue.resume();
  expect(app.settings.get().backupAttempt.fileId).toBe('file-2');
});

test('an upload of the wrong size is not trusted, and nothing is pruned for it', async () => {
  for (let count = 0; count < 10; count++) await queue.request();
  store.before.upload = ({ id }) => store.files.set(id, { stored: { id, sizeBytes: 5 } });
  expect(await queue.request()).toBe('queued');
  expect(store.files.has('file-1')).toBe(true);
  expect(app.settings.get().backupAttempt).toBeNull();
});

test.each([1, 2, 3])('a failure of stored setting number %i leads to no second file', async (failing) => {
  const save = app.storage.setItem.getMockImplementation();
  let count = 0;
  app.storage.setItem.mockImplementation((...args) =>
    ++count === failing ? Promise.reject(new Error('full')) : save(...args),
  );
  await expect(queue.request()).rejects.toThrow('full');
  expect(await queue.request()).toBe('done');
  expect(store.files.size).toBe(1);
});

test('cancelling stops the upload and leaves no job or problem', async () => {
  store.before.upload = async (_, { signal }) => {
    await queue.cancel();
    if (signal.aborted) throw new DriveError('unanswered');
  };
  expect(await queue.request()).toBe('cancelled');
  expect(app.settings.get()).toEqual({ ...DEFAULTS, driveConnected: true });
});

describe('the weekly backup', () => {
  test('runs when the last upload is seven days old', async () => {
    const counts = [];
    for (const days of [0, 6.9, 7, 8]) {
      now = START + days * DAY;
      await queue.catchUp();
      counts.push(store.files.size);
    }
    expect(counts).toEqual([1, 1, 2, 2]);
  });

  test('is not put off by a backup made while the clock was ahead', async () => {
    now = START + 400 * DAY;
    await queue.request();
    now = START;
    await queue.catchUp();
    await queue.catchUp();
    expect(store.files.size).toBe(2);
  });

  test.each(['autoBackup', 'driveConnected'])('needs %s', async (name) => {
    await app.settings.update({ [name]: false });
    await queue.catchUp();
    expect([store.files.size, app.settings.get().backupQueued]).toEqual([0, false]);
  });

  test('never sends an empty app, and neither does a request', async () => {
    launch(await testServices({ driveConnected: true }));
    await queue.catchUp();
    expect(await queue.request()).toBe('empty');
    expect([store.files.size, app.settings.get().backupQueued]).toEqual([0, false]);
  });

  test('tries a full Drive once a launch', async () => {
    store.before.upload = 'full';
    await queue.catchUp();
    delete store.before.upload;
    await queue.catchUp();
    expect(store.files.size).toBe(0);
    launch(await app.restart());
    await queue.catchUp();
    expect([store.files.size, app.settings.get().driveProblem]).toEqual([1, null]);
  });
});

test.each([
  [{}, '2027-06-01', undefined],
  [{ changedSince: START }, '2026-12-22', undefined],
  [{ changedSince: START }, '2026-12-23', 'Time for a backup'],
  [{ changedSince: START, backupQueued: true }, '2026-12-23', 'Backup queued'],
  [{ backupQueued: true, driveProblem: 'refused' }, '2026-12-09', 'Reconnect Google Drive'],
  [{ driveProblem: 'full' }, '2026-12-09', "Couldn't back up"],
])('with %j on %s, Home says %s', (settings, day, title) => {
  expect(reminderFor({ ...DEFAULTS, ...settings }, day)?.title).toBe(title);
});
