import { and, countDistinct, eq, sql } from 'drizzle-orm';
import { listClasses, listClassYears, type SchoolClass } from '@/features/classes/repository';
import type { CurrentWeek } from '@/features/plan/plan';
import { loadCurrentWeeks } from '@/features/plan/repository';
import { isInSession, type SchoolYear } from '@/features/schoolYear/calendar';
import { getActiveYear, getYear } from '@/features/schoolYear/repository';
import { listDueTasks, type TaskOverview } from '@/features/tasks/overview';
import { listTimetable } from '@/features/timetable/repository';
import { byId, groupBy, idsOf } from '@/lib/collections';
import { addDays, type Day, weekdayOf } from '@/lib/dates';
import { isAmong } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { classes, students } from '@/lib/db/schema';
import { found } from '@/lib/errors';

export interface HomeClass extends SchoolClass {
  students: number;
  scales: number;
  tasks: number;
  current: CurrentWeek;
}

export interface Home {
  year: SchoolYear;
  activeYear: string;
  /** Every year that can be opened, newest first. */
  years: string[];
  classes: HomeClass[];
  /** A child in several classes counts once. */
  children: number;
  /** Today's classes, in the order of their first lessons. */
  lessons: { schoolClass: HomeClass; periods: number[] }[];
  dueTasks: (TaskOverview & { schoolClass: HomeClass })[];
}

const DUE_SOON_DAYS = 7;

function countParts(
  db: Db,
  schoolYear: string,
): Promise<Pick<HomeClass, 'id' | 'students' | 'scales' | 'tasks'>[]> {
  return db
    .select({
      id: classes.id,
      students: sql<number>`(select count(*) from Student where classId = SchoolClass.id and active)`,
      scales: sql<number>`(select count(*) from Scale where classId = SchoolClass.id)`,
      tasks: sql<number>`(select count(*) from Task where classId = SchoolClass.id)`,
    })
    .from(classes)
    .where(eq(classes.schoolYear, schoolYear))
    .all();
}

/** The active year, unless another is asked for. */
export async function loadHome(db: Db, yearName: string | undefined, today: Day): Promise<Home> {
  const [active, classYears] = await Promise.all([getActiveYear(db), listClassYears(db)]);
  const year = yearName && classYears.includes(yearName) ? await getYear(db, yearName) : active;
  const [plain, parts] = await Promise.all([listClasses(db, year.name), countParts(db, year.name)]);
  const ids = idsOf(plain);
  const [weeks, timetable, due, people] = await Promise.all([
    loadCurrentWeeks(db, ids, today),
    year.active && isInSession(year, today) ? listTimetable(db, ids) : [],
    year.active ? listDueTasks(db, ids, addDays(today, DUE_SOON_DAYS)) : [],
    db
      .select({ count: countDistinct(students.personId) })
      .from(students)
      .where(and(isAmong(students.classId, ids), eq(students.active, true)))
      .get(),
  ]);

  const partsOf = byId(parts);
  const all = byId(
    plain.map((entry): HomeClass => ({
      ...entry,
      ...found(partsOf.get(entry.id)),
      current: weeks.get(entry.id) ?? { kind: 'empty' },
    })),
  );
  const weekday = weekdayOf(today);
  const todays = groupBy(
    timetable.filter((entry) => entry.weekday === weekday),
    ({ classId }) => classId,
  );
  return {
    year,
    activeYear: active.name,
    years: [...new Set([active.name, ...classYears])].sort().reverse(),
    classes: [...all.values()],
    children: people?.count ?? 0,
    lessons: [...todays].map(([classId, entries]) => ({
      schoolClass: found(all.get(classId)),
      periods: entries.map(({ period }) => period),
    })),
    dueTasks: due.map((task) => ({ ...task, schoolClass: found(all.get(task.classId)) })),
  };
}
