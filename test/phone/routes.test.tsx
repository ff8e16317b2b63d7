import { CRASH_TITLE, launchApp, pressControl } from './support/app';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { databaseFile } from './support/nativeSqlite';
import { routePatterns } from '../support/routeFiles';
import { buildHref, inspectEveryRoute, seedSchool } from './support/school';

const STUDENT = /ŞAHİNOĞLU1X/;

// Stored data that each screen must show. A route without an entry gets only the general checks.
const EXPECTED_CONTENT = {
  '/': /Compares lenses/,
  '/class/[classId]/assess': /Observes/,
  '/class/[classId]/behaviour': STUDENT,
  '/class/[classId]/e-okul': /^75$/,
  '/class/[classId]/edit': /^Science$/,
  '/class/[classId]/export': /1 page/,
  '/class/[classId]/map': /Compares lenses/,
  '/class/[classId]/notebook': STUDENT,
  '/class/[classId]/outcome': /Compares lenses/,
  '/class/[classId]/plan': /Compares lenses/,
  '/class/[classId]/plan-editor': /Compares lenses/,
  '/class/[classId]/plan-import': /7-A/,
  '/class/[classId]/plan-week': /Compares lenses/,
  '/class/[classId]/reorder': STUDENT,
  '/class/[classId]/reports': STUDENT,
  '/class/[classId]/scale': /Observes/,
  '/class/[classId]/students': STUDENT,
  '/class/[classId]/subject': /7-A/,
  '/class/[classId]/summary': /Periscope/,
  '/class/[classId]/task': /Periscope/,
  '/class/[classId]/tasks': /Periscope/,
  '/export-term': /3 pages/,
  '/new-year': /8-A/,
  '/overall': /7-A/,
  '/search': STUDENT,
  '/settings/calendar': /2026-2027/,
  '/student/[studentId]': /Lab work/,
  '/task/[taskId]': STUDENT,
  '/task/[taskId]/grade': /Observes/,
  '/timetable': /7-A/,
};

function expectLoadedScreen() {
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('Try again')).not.toBeOnTheScreen();
  expect(screen.getAllByRole('heading')[0]).toBeVisible();
}

beforeEach(() => seedSchool());

test.each(routePatterns)('%s renders with its data', async (routePattern) => {
  await launchApp(buildHref(routePattern));

  expectLoadedScreen();
  // Only Home has no Back button, so this detects a redirect.
  expect(screen.queryAllByLabelText('Back')).toHaveLength(routePattern === '/' ? 0 : 1);
  const content = EXPECTED_CONTENT[routePattern] ?? /\w/;
  expect(
    screen.queryAllByText(content).length + screen.queryAllByDisplayValue(content).length,
  ).toBeGreaterThan(0);
});

test.each([
  ['/class/[classId]/reports', 'Charts', /Observes/],
  ['/class/[classId]/notebook', 'Who is here', /Absent/],
  ['/student/[studentId]', 'Notes', /Met the family/],
])('%s renders its %s tab', async (routePattern, tabName, content) => {
  await launchApp(buildHref(routePattern));
  await pressControl(tabName, 'tab');

  expectLoadedScreen();
  expect(screen.getAllByText(content)[0]).toBeVisible();
});

test('no screen crashes for a class without students or a plan', async () => {
  await databaseFile.driver.exec('PRAGMA foreign_keys = ON; DELETE FROM Student; DELETE FROM PlanWeek');
  await launchApp();
  const patterns = routePatterns.filter((pattern) => !buildHref(pattern).includes('class-student'));
  const crashesByRoute = await inspectEveryRoute(() => screen.queryAllByText(CRASH_TITLE).length, patterns);
  expect(patterns.filter((pattern) => crashesByRoute[pattern] > 0)).toEqual([]);
});

test('a Turkish phone starts in Turkish, with plural messages', async () => {
  await getLocales.withImplementation(() => [{ languageCode: 'tr' }], launchApp);
  expect(screen.getByLabelText(/3 öğrenci/)).toBeVisible();
});

test('an unknown link opens Home', async () => {
  await launchApp('/unknown');
  expect(screen.getByRole('button', { name: 'New class' })).toBeVisible();
});
