// The real queue, sign-in and Drive client, over HTTP to the stand-in Google.
import { disconnectDrive, queueOf } from '@/features/backup/drive/appQueue';
import { connectDrive, withDrive } from '@/features/backup/drive/connection';
import { eraseDriveBackups } from '@/features/privacy/erase';
import { askConsent } from '@/lib/drive/consent';
import { endTokens } from '../../../dev/server/services/google/oauth';
import { addFile } from '../../../dev/server/services/google/uploads';
import { addSchool, dump } from '../../support/backup/school';
import { testServices } from '../../support/backup/services';
import { startGoogle } from '../../support/backup/standInGoogle';
import { times } from '../../support/classSeed';

jest.mock('expo-network', () => ({ getNetworkStateAsync: async () => ({ isConnected: true }) }));
jest.mock('@/lib/drive/consent', () => ({ askConsent: jest.fn() }));

const google = startGoogle();
const OURS = { kind: 'backup', schemaVersion: '1' };
const OLD = times(10, (index) => `old-${index}`);
let app;

const ids = () => google.account.files.map(({ id }) => id);
const withStore = (work) => withDrive(app, ({ store }) => work(store));
const addLargeClass = () => addSchool(app.database, { id: 'large', longNotes: 30 });
const downloadNewest = () => withStore(async (store) => store.download((await store.list())[0]));

async function expectOneNewBackup() {
  expect(ids()).toEqual([...OLD.slice(1), expect.any(String)]);
  const { tables } = JSON.parse(google.account.files.at(-1).content.toString());
  for (const [name, rows] of Object.entries(await dump(app.database.driver.all)))
    expect(tables[name].rows).toEqual(rows);
  expect(await app.database.driver.all('select driveFileId from BackupRecord')).toEqual([[ids().at(-1)]]);
  expect(app.settings.get()).toMatchObject({ backupQueued: false, driveProblem: null });
}

beforeEach(async () => {
  askConsent.mockImplementation(google.consent);
  app = await testServices({}, { google: google.setup });
  await addSchool(app.database);
  await connectDrive(app);
  for (const id of OLD) addFile(google.account, { id, appProperties: OURS }, Buffer.from('{}'));
  google.account.log = [];
});

test('a small backup goes in one call, is verified before pruning, and holds no token', async () => {
  await queueOf(app).request();
  expect(google.account.log.join(' ')).toBe('generateIds create get list list list delete');
  await expectOneNewBackup();
  expect(app.keychain.size).toBe(2);
  for (const token of app.keychain.values())
    expect((await downloadNewest()) + JSON.stringify(app.settings.get())).not.toContain(token);
});

test('a backup past the multipart limit goes up and comes down in chunks', async () => {
  await addSchool(app.database, { id: 'large', longNotes: 280 });
  await queueOf(app).request();
  await expectOneNewBackup();
  expect((await downloadNewest()) === google.account.files.at(-1).content.toString()).toBe(true);
  for (const step of ['chunk', 'download'])
    expect(google.account.log.filter((asked) => asked === step)).toHaveLength(11);
});

test('pruning and erasing leave other files and the trash alone', async () => {
  addFile(google.account, { id: 'photo' }, Buffer.from('x'));
  addFile(google.account, { id: 'binned', appProperties: OURS, trashed: true }, Buffer.from('x'));
  await queueOf(app).request();
  expect(ids()).toEqual([...OLD.slice(1), 'photo', 'binned', expect.any(String)]);
  await eraseDriveBackups(app);
  expect(ids()).toEqual(['photo', 'binned']);
});

// What goes wrong, the problem that the teacher is told of, and whether the job stays queued.
const FAULTS = [
  ['hang', 'unanswered', true],
  ['drop', 'unanswered', true],
  [[401, 'authError'], 'refused', true],
  [[403, 'insufficientPermissions'], 'refused', true],
  [[403, 'rateLimitExceeded'], 'rateLimited', true],
  [[403, 'userRateLimitExceeded'], 'rateLimited', true],
  [[429, 'rateLimitExceeded'], 'rateLimited', true],
  [[500, 'backendError'], 'unavailable', true],
  [[403, 'storageQuotaExceeded'], 'full', false],
  [[403, 'domainPolicy'], 'policy', false],
  [[403, 'dailyLimitExceeded'], 'dailyLimit', false],
  [[403, 'appNotAuthorizedToFile'], 'forbidden', false],
  [[400, 'badRequest'], 'rejected', false],
];

describe.each(FAULTS)('%j', (effect, problem, staysQueued) => {
  test.each(['generateIds', 'create', 'chunk', 'get'])('at %s loses no row and no backup', async (step) => {
    if (step === 'chunk') await addLargeClass();
    const before = await dump(app.database.driver.all);
    google.account.faults = [{ step, effect, skip: step === 'chunk' ? 1 : 0 }];
    await queueOf(app).request();

    expect(app.settings.get()).toMatchObject({
      driveProblem: problem,
      backupQueued: staysQueued,
      driveConnected: problem !== 'refused',
      lastBackupAt: null,
    });
    expect(ids().slice(0, 10)).toEqual(OLD);
    expect(await dump(app.database.driver.all)).toEqual(before);
    if (!staysQueued || problem === 'refused') return;

    google.account.faults = [];
    await queueOf(app).resume();
    await expectOneNewBackup();
  });

  test.each(['list', 'delete'])('at %s leaves the new backup and the old ones', async (step) => {
    google.account.faults = [{ step, effect }];
    expect(await queueOf(app).request()).toBe('done');
    expect(ids()).toEqual([...OLD, expect.any(String)]);
  });

  test.each(['list', 'download'])("at a restore's %s is told as it is", async (step) => {
    google.account.faults = [{ step, effect }];
    await expect(downloadNewest()).rejects.toMatchObject({ problem });
    expect(app.settings.get().driveConnected).toBe(problem !== 'refused');
  });
});

test.each(['list', 'download'])('half an answer to %s is not taken for a whole one', async (step) => {
  google.account.faults = [{ step, effect: 'cut' }];
  await expect(downloadNewest()).rejects.toMatchObject({ problem: 'unanswered' });
});

test.each([
  ['generateIds', 0],
  ['create', 0],
  ['chunk', 0],
  ['chunk', 1],
  ['get', 0],
])('the app killed after %s number %i finishes at the next launch, with one file', async (step, skip) => {
  if (step === 'chunk') await addLargeClass();
  google.account.faults = [{ step, skip, effect: 'hang', afterwards: true, times: 1 }];
  void queueOf(app).request();
  await new Promise((resolve) => (google.onHang = resolve));
  app = { ...(await app.restart()), database: { ...app.database } };
  await queueOf(app).catchUp();
  await expectOneNewBackup();
});

test.each([
  ['an error after the file was stored', { step: 'create', effect: [502, 'backendError'], afterwards: true }],
  ['an error after a chunk was stored', { step: 'chunk', effect: [503, 'backendError'], afterwards: true }],
  ['an error before a chunk was stored', { step: 'chunk', effect: [504, 'backendError'] }],
  ['an upload session that has ended', { step: 'chunk', effect: [404, 'notFound'], skip: 1 }],
])('%s is overcome in the same run', async (_, fault) => {
  if (fault.step === 'chunk') await addLargeClass();
  google.account.faults = [{ ...fault, times: 1 }];
  expect(await queueOf(app).request()).toBe('done');
  await expectOneNewBackup();
});

test('a busy Drive is asked again after pauses that double', async () => {
  google.account.faults = [{ step: 'create', effect: [429, 'rateLimitExceeded'] }];
  google.pauses = [];
  await queueOf(app).request();
  expect(google.pauses).toEqual([1, 2, 4, 8, 16, 32]);
});

test('a file that is gone counts as deleted, and cannot be downloaded', async () => {
  await withStore((store) => store.delete('gone'));
  await expect(withStore((store) => store.download({ id: 'gone', sizeBytes: 9 }))).rejects.toThrow(
    'no longer in Google Drive',
  );
});

describe('tokens', () => {
  test('are refreshed each time they expire', async () => {
    for (let hour = 0; hour < 2; hour++) {
      endTokens(google.account, 'access');
      expect(await withStore((store) => store.list())).toHaveLength(10);
    }
    expect(google.account.log.filter((step) => step === 'token')).toHaveLength(2);
  });

  test.each([['hang'], ['drop'], ['cut'], [[503, 'unavailable']]])(
    'are kept when a refresh meets %j',
    async (effect) => {
      endTokens(google.account, 'access');
      google.account.faults = [{ step: 'token', effect }];
      expect(await queueOf(app).request()).toBe('queued');
      expect([app.settings.get().driveConnected, app.keychain.size]).toEqual([true, 2]);
    },
  );

  test('once revoked are forgotten, and the job runs after connecting again', async () => {
    endTokens(google.account, 'all');
    await queueOf(app).request();
    expect([app.settings.get().driveConnected, app.keychain.size]).toEqual([false, 0]);
    await connectDrive(app);
    await queueOf(app).resume();
    await expectOneNewBackup();
  });

  test('are forgotten on disconnecting, and are not given for the wrong verifier', async () => {
    await disconnectDrive(app);
    expect([app.keychain.size, google.account.log]).toEqual([0, []]);
    askConsent.mockImplementation(async (...args) => ({
      ...(await google.consent(...args)),
      verifier: 'other',
    }));
    await expect(connectDrive(app)).rejects.toMatchObject({ problem: 'refused' });
  });
});
