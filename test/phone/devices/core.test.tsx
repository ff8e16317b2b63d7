import '../support/nativeModules';
import { mkdir } from '@dr.pogodin/react-native-fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { openDatabase } from '@/lib/db/database';
import { phoneCore } from '@/lib/device/core/phone';
import { databaseFile, resetDatabaseFile, selectRows } from '../support/nativeSqlite';

const SELECT_VALUES = 'select value from json_each(?)';

const countOpenStatements = () => databaseFile.statements.filter(({ isFinalized }) => !isFinalized).length;

beforeEach(() => {
  jest.clearAllMocks();
  resetDatabaseFile();
});

describe('SQLite', () => {
  test('one connection is opened, with foreign keys on', async () => {
    await openDatabase(await phoneCore.openSql());
    expect(databaseFile.openedPaths).toEqual(['/data/SQLite/cetele.db']);
    expect(selectRows('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test("opening excludes the database's directory from iCloud, on iOS only", async () => {
    await phoneCore.openSql();
    const iosCalls = [['/data/SQLite', { NSURLIsExcludedFromBackupKey: true }]];
    expect(mkdir.mock.calls).toEqual(Platform.OS === 'ios' ? iosCalls : []);
  });

  test('rows are arrays, so columns with the same name are kept', async () => {
    const driver = await phoneCore.openSql();
    expect(await driver.all('select ? as id, ? as id', ['Işıl', null])).toEqual([['Işıl', null]]);
  });

  test('a query without matches returns no rows', async () => {
    const driver = await phoneCore.openSql();
    expect(await driver.all(SELECT_VALUES, ['[]'])).toEqual([]);
  });

  test('a repeated statement is prepared once', async () => {
    const driver = await phoneCore.openSql();
    await driver.all(SELECT_VALUES, ['[1]']);
    expect(await driver.all(SELECT_VALUES, ['[2]'])).toEqual([[2]]);
    expect(databaseFile.statements).toHaveLength(1);
  });

  test('concurrent reads of one query use separate cursors, and only one stays open', async () => {
    const driver = await phoneCore.openSql();
    await driver.all(SELECT_VALUES, ['[]']);
    const results = await Promise.all(['[1,2]', '[3,4]'].map((json) => driver.all(SELECT_VALUES, [json])));

    expect(results.map(String)).toEqual(['1,2', '3,4']);
    expect(countOpenStatements()).toBe(1);
  });

  test("a failed statement is finalized, and SQLite's error is rethrown", async () => {
    const driver = await phoneCore.openSql();
    await expect(driver.run(SELECT_VALUES, ['['])).rejects.toThrow('malformed JSON');
    expect(countOpenStatements()).toBe(0);
  });
});

describe('the date picker', () => {
  const { DatePicker } = phoneCore;
  const props = { value: '2026-11-18', label: 'Due date', onPick: jest.fn(), onDismiss: jest.fn() };
  // In UTC this is still 30 November.
  const timestamp = new Date('2026-12-01T00:30').getTime();

  if (Platform.OS === 'ios') {
    test('reports the local day that was selected', () => {
      render(<DatePicker {...props} />);
      fireEvent(screen.getByLabelText('Due date'), 'change', { nativeEvent: { timestamp } });
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
      expect(props.onPick.mock.calls).toEqual([['2026-12-01']]);
    });
    return;
  }

  const { open, dismiss } = NativeModules.RNCDatePicker;

  async function renderAndClose(result) {
    open.mockResolvedValueOnce(result);
    render(<DatePicker {...props} />);
    await act(async () => {});
  }

  test('reports the local day that was selected', async () => {
    await renderAndClose({ action: 'dateSetAction', timestamp });
    expect(props.onPick.mock.calls).toEqual([['2026-12-01']]);
  });

  test('reports a cancelled dialog without a day', async () => {
    await renderAndClose({ action: 'dismissedAction' });
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onPick).not.toHaveBeenCalled();
  });

  test('opens once at the given day, however often its parent renders', () => {
    render(<DatePicker {...props} />);
    screen.rerender(<DatePicker {...props} onPick={() => {}} onDismiss={() => {}} />);
    const value = new Date('2026-11-18T00:00').getTime();
    expect(open.mock.calls).toEqual([[expect.objectContaining({ value, firstDayOfWeek: 1 })]]);
  });

  test('closes when it is unmounted', () => {
    render(<DatePicker {...props} />).unmount();
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
