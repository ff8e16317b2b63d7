import { emitDeviceEvent, launchApp, pressControl, queryDialogs, typeText } from '../support/app';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { phoneDevices } from '@/lib/device/phone';
import { databaseFile } from '../support/nativeSqlite';
import { buildCellName, buildHref, seedSchool } from '../support/school';

const pressBackButton = () => emitDeviceEvent('hardwareBackPress');

beforeEach(() => seedSchool());

describe('the back button', () => {
  test('closes a dialog, then the screen, then the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchApp(buildHref('/class/[classId]/assess'));
    await pressControl('Apply to all');
    expect(queryDialogs()).toHaveLength(1);

    await pressBackButton();
    expect(screen.getByLabelText(buildCellName(3))).toBeVisible();

    await pressBackButton();
    expect(screen.getByLabelText('New class')).toBeVisible();
    expect(exitApp).not.toHaveBeenCalled();

    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  describe('with a half-written note', () => {
    beforeEach(async () => {
      await launchApp(buildHref('/student/[studentId]'));
      await pressControl('Add note');
      await typeText('Note', 'Reads flu');
    });

    test('never discards the text', async () => {
      await pressBackButton();
      await pressBackButton();
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('Reads flu');
    });

    test('closes only the confirmation on top of it', async () => {
      await pressControl('Cancel');
      expect(screen.getByText('Discard your changes?')).toBeVisible();

      await pressBackButton();
      expect(screen.getByLabelText('Note')).toHaveDisplayValue('Reads flu');
    });
  });

  test("returns to a screen's previous step, as the header's button does", async () => {
    await launchApp('/import');
    await pressControl(/^Paste text/);
    await pressBackButton();
    expect(screen.getByRole('button', { name: /^Paste text/ })).toBeVisible();
  });

  test('asks before it leaves a page with unsaved changes', async () => {
    await launchApp('/class/new');
    await typeText('Class name', '8-B');
    await pressBackButton();
    await pressControl('Cancel');
    expect(screen.getByLabelText('Class name')).toHaveDisplayValue('8-B');
  });
});

test('a recreated activity reuses the open database', async () => {
  await launchApp('/', phoneDevices);
  await screen.unmountAsync();
  await launchApp('/', phoneDevices);

  expect(screen.getByLabelText(/^7-A Science, 3 students/)).toBeVisible();
  expect(databaseFile.openedPaths).toHaveLength(1);
});
