import { launchApp, waitUntilIdle, WINDOW } from '../support/app';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { buildHref, seedSchool } from '../support/school';

const ROW_HEIGHT = 46;

const listMountedRowIndexes = () =>
  screen.getAllByLabelText(/^Plus for /).map(({ props }) => Number(/\d+/.exec(props['aria-label'])));

const scrollToRow = (rowIndex) =>
  fireEventAsync.scroll(screen.getByTestId('grid-rows'), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT }, layoutMeasurement: WINDOW },
  });

beforeEach(async () => {
  await seedSchool(200);
  await launchApp(buildHref('/class/[classId]/assess'));
  await waitUntilIdle();
});

test('a continuous scroll mounts three rows at a time', async () => {
  const initialRowCount = listMountedRowIndexes().length;
  const addedRowCounts = [];
  for (let rowIndex = 1; rowIndex <= 7; rowIndex++) {
    await scrollToRow(rowIndex);
    addedRowCounts.push(listMountedRowIndexes().length - initialRowCount);
  }
  expect(addedRowCounts).toEqual([0, 0, 3, 3, 3, 6, 6]);
});

test('a jump past the mounted rows mounts the visible ones without waiting for a timer', async () => {
  await scrollToRow(150);
  expect(listMountedRowIndexes()).toEqual(expect.arrayContaining([150, 162]));
});
