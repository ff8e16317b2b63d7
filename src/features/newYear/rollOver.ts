import { LIMITS } from '@/config/limits';
import { gradeInName, TOP_GRADE } from '@/features/classes/grades';
import { createClass, type SchoolClass } from '@/features/classes/repository';
import { copyPlan } from '@/features/plan/repository';
import { copyScale } from '@/features/scales/copyScale';
import { listScales } from '@/features/scales/repository';
import { firstYearOf, yearOfDay, yearStartingIn } from '@/features/schoolYear/calendar';
import { activateYear } from '@/features/schoolYear/repository';
import { addStudents, listStudents } from '@/features/students/repository';
import type { Day } from '@/lib/dates';
import type { Db } from '@/lib/db/database';

/** Its students move up a grade; or it starts again with new students; or it ends. */
export type Fate = 'moveUp' | 'newStudents' | 'end';

export function followingYear(activeYear: string, today: Day): string {
  return yearStartingIn(Math.max(firstYearOf(activeYear) + 1, firstYearOf(yearOfDay(today))));
}

export function possibleFates({ gradeLevel }: SchoolClass): Fate[] {
  return gradeLevel < TOP_GRADE ? ['moveUp', 'newStudents', 'end'] : ['newStudents', 'end'];
}

/** Students change schools after grades 4, 8 and 12. */
export function usualFate({ gradeLevel }: SchoolClass): Fate {
  return gradeLevel % 4 === 0 ? 'newStudents' : 'moveUp';
}

/** "7-A" becomes "8-A". */
export function nameMovedUp({ name, gradeLevel }: SchoolClass): string {
  return gradeInName(name) === gradeLevel
    ? name.replace(/\d+/, String(gradeLevel + 1)).slice(0, LIMITS.className)
    : name;
}

interface ClassTransition {
  source: SchoolClass;
  fate: Fate;
}

/** The class that moves up into the name, grade and subject of `target`, as 7-A does into 8-A. */
export function findIncomingClass(
  target: SchoolClass,
  transitions: ClassTransition[],
): SchoolClass | undefined {
  return transitions.find(
    ({ source, fate }) =>
      fate === 'moveUp' &&
      source.gradeLevel + 1 === target.gradeLevel &&
      source.subject === target.subject &&
      nameMovedUp(source) === target.name,
  )?.source;
}

async function copyStudentsAndScales(db: Db, sourceId: string, targetId: string): Promise<void> {
  const activeStudents = (await listStudents(db, sourceId)).filter(({ active }) => active);
  await addStudents(db, targetId, activeStudents);
  for (const scale of await listScales(db, sourceId)) {
    // A scale whose criteria are all outcomes of the previous grade is not carried.
    if (scale.criteria.some(({ outcomeId }) => !outcomeId)) await copyScale(db, scale, targetId);
  }
}

/** Starts a year, which archives those before it. No marks are carried. */
export async function startYear(db: Db, schoolYear: string, transitions: ClassTransition[]): Promise<void> {
  await activateYear(db, schoolYear);

  // A class that moves up joins the restarted class of its new name, and so gets that grade's plan.
  const restartedIdsByIncomingId = new Map<string, string>();
  for (const { source } of transitions.filter(({ fate }) => fate === 'newStudents')) {
    const classId = await createClass(db, { ...source, schoolYear });
    await copyPlan(db, source.id, classId);
    for (const scale of await listScales(db, source.id)) await copyScale(db, scale, classId);
    const incoming = findIncomingClass(source, transitions);
    if (incoming) restartedIdsByIncomingId.set(incoming.id, classId);
  }

  for (const { source } of transitions.filter(({ fate }) => fate === 'moveUp')) {
    const fields = { ...source, schoolYear, name: nameMovedUp(source), gradeLevel: source.gradeLevel + 1 };
    const classId = restartedIdsByIncomingId.get(source.id) ?? (await createClass(db, fields));
    await copyStudentsAndScales(db, source.id, classId);
  }
}
