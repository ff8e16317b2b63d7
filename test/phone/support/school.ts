import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openDatabase } from '@/lib/db/database';
import { scaleOf, seedStatements, studentsOf, times } from '../../support/classSeed';
import { routePatterns } from '../../support/routeFiles';
import { navigateTo, TODAY } from './app';
import { databaseFile } from './nativeSqlite';

const ROUTE_PARAMS = { classId: 'class', studentId: 'class-student-1', taskId: 'class-task-0' };
const QUERY_STRINGS = {
  '/class/[classId]/outcome': '?weekNo=1',
  '/class/[classId]/plan-week': '?weekNo=1',
  '/class/[classId]/scale': '?scaleId=class-scale-0',
  '/class/[classId]/task': `?taskId=${ROUTE_PARAMS.taskId}`,
  '/task/[taskId]/grade': `?studentId=${ROUTE_PARAMS.studentId}`,
};

/** The full name of the student whom the routes open. */
export const STUDENT_NAME = 'ÇAĞRI ŞAHİNOĞLU1X';

/** The accessible name of that student's first cell in the grid. */
export const buildCellName = (level) => `${STUDENT_NAME}, Observes, Level ${level}`;

/** The address of a route for the records of `seedSchool`. */
export function buildHref(routePattern) {
  const pathname = routePattern.replace(/\[(\w+)\]/g, (_match, name) => ROUTE_PARAMS[name]);
  return pathname + (QUERY_STRINGS[routePattern] ?? '');
}

/** Opens every screen of the running app in turn, and returns the result of `inspectScreen` by route. */
export async function inspectEveryRoute(inspectScreen, patterns = routePatterns) {
  const results = { '/': inspectScreen() };
  for (const routePattern of patterns.filter((pattern) => pattern !== '/')) {
    await navigateTo(buildHref(routePattern));
    results[routePattern] = inspectScreen();
    await act(async () => router.dismissAll());
  }
  return results;
}

/** Stores class 7-A with a plan, a task, notes, and a round for today in which every mark is level 3 of 4. */
export async function seedSchool(studentCount = 3) {
  const marks = times(studentCount, () => [3, 3]);
  const seed = {
    names: { schoolName: 'Örnekköy Ortaokulu' },
    students: studentsOf(studentCount),
    plan: [
      {
        weekNo: 1,
        startDate: '2026-11-16',
        endDate: '2026-11-20',
        unit: 'Light',
        topic: 'Lenses',
        outcomeCode: 'FB.7.4.2',
        outcomeText: 'Compares lenses',
      },
    ],
    scales: [
      {
        name: 'Lab work',
        criteria: ['Observes', 'Records'].map((title) => ({
          ...scaleOf(1).criteria[0],
          title,
          outcomeId: 'class-week-0',
        })),
      },
    ],
    rounds: [
      { date: '2026-11-04', marks },
      { date: TODAY, marks },
    ],
    tasks: [{ title: 'Periscope', scale: 0, marks, progress: times(studentCount, () => ({})) }],
    notes: times(studentCount, (student) => ({ student, kind: 'parent', body: 'Met the family' })),
    taps: times(studentCount, (student) => ({ student, delta: 1 })),
    absences: times(studentCount, (student) => ({ student, status: 'late' })),
  };
  const { driver } = databaseFile;
  await openDatabase(driver);
  for (const [sql, params] of seedStatements(seed)) await driver.run(sql, params);
  // The app gets a new connection, on which foreign keys are off.
  await driver.exec('PRAGMA foreign_keys = OFF');
  driver.log.length = 0;
}
