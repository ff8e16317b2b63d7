import { launchApp, pressControl, waitUntilIdle } from '../support/app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { databaseFile, takeStatements } from '../support/nativeSqlite';
import { buildCellName, buildHref, seedSchool, STUDENT_NAME } from '../support/school';

/** Jest has no layout, so the test reports the first class card as visible. */
async function launchHome() {
  await launchApp();
  const { onViewableItemsChanged } = screen.UNSAFE_getByType(FlatList).props;
  await act(async () => onViewableItemsChanged({ viewableItems: [{ index: 0 }] }));
  await waitUntilIdle();
}

/** Holds back the results of the queries that match `pattern`. Returns the function that releases them. */
function blockQueries(pattern) {
  const { driver } = databaseFile;
  const { all } = driver;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  driver.all = async (sql, params) => {
    const rows = await all(sql, params);
    if (pattern.test(sql)) await released;
    return rows;
  };
  return release;
}

beforeEach(() => seedSchool());

test.each([
  ['the grid', /^Assess: /, buildCellName(3)],
  ['Notebook Mode', /^Notebook: /, `Plus for ${STUDENT_NAME}`],
  ['the Students tab', /^7-A.*3 students/, `Actions for ${STUDENT_NAME}`],
])('%s opens from a visible class card without a query', async (_screenName, openerName, expectedName) => {
  await launchHome();
  takeStatements();
  await pressControl(openerName);
  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  expect(takeStatements()).toEqual([]);
});

test('a task opens from the Tasks tab without a query', async () => {
  await launchApp(buildHref('/class/[classId]/tasks'));
  takeStatements();
  await pressControl(/^Periscope/);
  expect(screen.getByRole('button', { name: 'Step for all' })).toBeOnTheScreen();
  expect(takeStatements()).toEqual([]);
});

test('a prefetched grid shows a plus that was given later in Notebook Mode', async () => {
  await launchHome();
  await pressControl(/^Notebook: /);
  await pressControl(`Plus for ${STUDENT_NAME}`);
  await pressControl('Back');
  await pressControl(/^Assess: /);
  expect(screen.getByLabelText(`Participation of ${STUDENT_NAME}: 2, +2 −0`)).toBeOnTheScreen();
});

test('a read that is still running when a mark is given is not reused', async () => {
  await launchApp(buildHref('/class/[classId]/assess'));
  const releaseQueries = blockQueries(/^select .* from "Task" /);
  await pressControl('Reports', 'tab');
  await pressControl('Assess', 'tab');
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: buildCellName(3) })));
  releaseQueries();
  await waitUntilIdle();

  await pressControl('Reports', 'tab');
  // The scores are 75, 88 and 75.
  expect(screen.getByRole('button', { name: new RegExp(`^${STUDENT_NAME}.*79\\.3`) })).toBeOnTheScreen();
});
