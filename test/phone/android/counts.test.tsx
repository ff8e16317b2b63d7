import { launchApp, pressControl } from '../support/app';
import { screen } from '@testing-library/react-native';
import { resetDatabaseFile, selectRows, takeStatements } from '../support/nativeSqlite';
import { buildCellName, buildHref, inspectEveryRoute, seedSchool, STUDENT_NAME } from '../support/school';

const LAST_NAME_PATTERN = /ŞAHİNOĞLU\d+X/;

// The lists of school years and of undoable restores are short, and need every row.
const ALLOWED_SCANS = /^SCAN (SchoolYear|(SchoolClass|ReplacedData) USING COVERING INDEX)/;

/** Presses a control, and returns the last names of the students whose rows rendered. */
async function listRenderedStudents(controlName, role = 'button') {
  // A view gets a new props object each time that it is rendered.
  const listRowProps = () => screen.getAllByLabelText(LAST_NAME_PATTERN).map(({ props }) => props);
  const previousProps = listRowProps();
  await pressControl(controlName, role);

  const renderedNames = listRowProps()
    .filter((props) => !previousProps.includes(props))
    .map((props) => LAST_NAME_PATTERN.exec(props['aria-label'] ?? props.accessibilityLabel)[0]);
  return [...new Set(renderedNames)];
}

describe.each([
  ['a mark', '/class/[classId]/assess', buildCellName(3)],
  ['a participation tap in the grid', '/class/[classId]/assess', `Plus for ${STUDENT_NAME}`],
  ['a participation tap in Notebook Mode', '/class/[classId]/notebook', `Plus for ${STUDENT_NAME}`],
  ['a task step', '/task/[taskId]', new RegExp(`${STUDENT_NAME}.*Not started`)],
])('%s', (_action, routePattern, controlName) => {
  beforeEach(async () => {
    await seedSchool();
    await launchApp(buildHref(routePattern));
  });

  test('re-renders one row', async () => {
    expect(await listRenderedStudents(controlName)).toEqual(['ŞAHİNOĞLU1X']);
  });

  test('runs one statement', async () => {
    takeStatements();
    await pressControl(controlName);
    expect(takeStatements().map(({ sql }) => sql)).toEqual([expect.stringMatching(/^insert into/)]);
  });
});

test('ticking a student for a behaviour entry re-renders one row', async () => {
  await seedSchool();
  await launchApp(buildHref('/class/[classId]/behaviour'));
  expect(await listRenderedStudents(new RegExp(STUDENT_NAME), 'checkbox')).toEqual(['ŞAHİNOĞLU1X']);
});

test('the next student in e-Okul entry re-renders two rows', async () => {
  await seedSchool();
  await launchApp(buildHref('/class/[classId]/e-okul'));
  expect(await listRenderedStudents('Next student')).toEqual(['ŞAHİNOĞLU0X', 'ŞAHİNOĞLU1X']);
});

async function recordStatementsByRoute(studentCount) {
  resetDatabaseFile();
  await seedSchool(studentCount);
  await launchApp();
  const statementsByRoute = await inspectEveryRoute(takeStatements);
  await screen.unmountAsync();
  return statementsByRoute;
}

test("no screen's number of statements grows with the class", async () => {
  const countStatements = async (studentCount) =>
    Object.entries(await recordStatementsByRoute(studentCount)).map(
      ([route, { length }]) => `${route}: ${length}`,
    );
  expect(await countStatements(9)).toEqual(await countStatements(2));
});

/** The plan steps that read a whole table or index. Lists of parameters and subquery results are not tables. */
function listFullScans({ sql, params }) {
  return selectRows(`EXPLAIN QUERY PLAN ${sql}`, params)
    .map(({ detail }) => detail)
    .filter((detail) => /^SCAN (?!json_each|CONSTANT|\(subquery)|AUTOMATIC|ANY\(/.test(detail))
    .filter((detail) => !ALLOWED_SCANS.test(detail));
}

test('no statement of a screen or of a mark scans a table', async () => {
  await seedSchool();
  await launchApp(buildHref('/class/[classId]/assess'));
  await pressControl(buildCellName(3));
  await inspectEveryRoute(() => {});

  const statements = takeStatements().filter(({ sql }) => /^(select|insert|update|delete|with)/i.test(sql));
  const scans = statements.flatMap((statement) =>
    listFullScans(statement).map((step) => `${step}: ${statement.sql}`),
  );
  expect([...new Set(scans)]).toEqual([]);
});

test('the scan check detects a query without an index', async () => {
  await seedSchool();
  expect(listFullScans({ sql: 'select * from Note where kind = ?', params: ['parent'] })).toEqual([
    'SCAN Note',
  ]);
});
