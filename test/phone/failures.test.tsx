import {
  CRASH_TITLE,
  launchApp,
  pressControl,
  SIMULATED_CRASH,
  typeText,
  waitUntilIdle,
} from './support/app';
import { act, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { WebView } from 'react-native-webview';
import { openDialog } from '@/components/dialogs/openDialog';
import { databaseFile, selectRows } from './support/nativeSqlite';
import { buildCellName, buildHref, seedSchool } from './support/school';

const DISK_FULL_MESSAGE = /storage is full/;

function expectHomeWithRecords() {
  expect(screen.getByLabelText(/^7-A Science, 3 students/)).toBeVisible();
}

function setDiskFull(isFull) {
  databaseFile.driver.fail = (sql) => isFull && /^(insert|update|delete|create)/i.test(sql);
}

function CrashingView() {
  throw new Error(SIMULATED_CRASH);
}

describe('a database that fails to open', () => {
  beforeEach(async () => {
    await seedSchool();
    databaseFile.openError = new Error('Could not open database');
    await launchApp();
  });

  test('replaces the splash screen with an explanation', () => {
    expect(hideSplashScreen).toHaveBeenCalled();
    expect(screen.getByText("Couldn't open your records")).toBeVisible();
    expect(screen.getByText(/Nothing was deleted/)).toBeVisible();
  });

  test('opens with its records on a retry', async () => {
    databaseFile.openError = null;
    await pressControl('Try again');
    expectHomeWithRecords();
  });
});

test('a database from a newer version is refused and left unchanged', async () => {
  await seedSchool();
  selectRows('PRAGMA user_version = 99');
  await launchApp();

  expect(screen.getByText('Update the app first')).toBeVisible();
  expect(selectRows('select user_version, count(*) as students from Student, pragma_user_version')).toEqual([
    { user_version: 99, students: 3 },
  ]);
});

describe('a full disk', () => {
  test('at first launch is explained, and a retry starts the app', async () => {
    setDiskFull(true);
    await launchApp();
    expect(screen.getByText(DISK_FULL_MESSAGE)).toBeVisible();

    setDiskFull(false);
    await pressControl('Try again');
    expect(screen.getByText('Add your first class')).toBeVisible();
  });

  test('reverts a tapped cell and says why', async () => {
    await seedSchool();
    await launchApp(buildHref('/class/[classId]/assess'));
    setDiskFull(true);
    await pressControl(buildCellName(3));

    expect(screen.getByLabelText(buildCellName(3))).toBeVisible();
    expect(screen.getByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('keeps a typed note until it can be saved', async () => {
    await seedSchool();
    await launchApp(buildHref('/student/[studentId]'));
    await pressControl('Add note');
    await typeText('Note', 'Reads fluently');
    setDiskFull(true);
    await pressControl('Save');
    expect(screen.getByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();

    setDiskFull(false);
    await pressControl('Save');
    expect(selectRows('select id from Note where body = ?', ['Reads fluently'])).toHaveLength(1);
  });
});

describe('a crashed screen', () => {
  beforeEach(async () => {
    await seedSchool();
    await WebView.withImplementation(CrashingView, () => launchApp(buildHref('/class/[classId]/export')));
    expect(screen.getByText(CRASH_TITLE)).toBeVisible();
  });

  test('renders again on a retry', async () => {
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('leads back to Home', async () => {
    await pressControl('Go to Home');
    expectHomeWithRecords();
  });
});

test('a crashed dialog leads back to Home', async () => {
  await seedSchool();
  await launchApp(buildHref('/class/[classId]/assess'));
  await act(async () => void openDialog(() => <CrashingView />));
  await waitUntilIdle();
  expect(screen.getByText(CRASH_TITLE)).toBeVisible();

  await pressControl('Go to Home');
  expectHomeWithRecords();
});
