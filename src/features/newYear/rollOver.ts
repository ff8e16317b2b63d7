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

async function carryOver(db: Db, source: SchoolClass, fate: Fate, schoolYear: string): Promise<void> {
  const movesUp = fate === 'moveUp';
  const classId = await createClass(db, {
    ...source,
    schoolYear,
    ...(movesUp && { name: nameMovedUp(source), gradeLevel: source.gradeLevel + 1 }),
  });
  if (movesUp)
    await addStudents(
      db,
      classId,
      (await listStudents(db, source.id)).filter(({ active }) => active),
    );
  else await copyPlan(db, source.id, classId);

  for (const scale of await listScales(db, source.id)) {
    // A scale made of last grade's outcomes is no use in the next.
    if (!movesUp || scale.criteria.some(({ outcomeId }) => !outcomeId)) await copyScale(db, scale, classId);
  }
}

/** Starts a year, which archives those before it. No marks are carried. */
export async function startYear(
  db: Db,
  schoolYear: string,
  plans: { source: SchoolClass; fate: Fate }[],
): Promise<void> {
  await activateYear(db, schoolYear);
  for (const { source, fate } of plans) if (fate !== 'end') await carryOver(db, source, fate, schoolYear);
}
