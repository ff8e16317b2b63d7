import { createClass } from '@/features/classes/repository';
import { bundledCalendar, firstYearOf, yearOfDay, yearStartingIn } from '@/features/schoolYear/calendar';
import { expectedWeeks } from '@/features/schoolYear/estimate';
import { activateYear, saveYear } from '@/features/schoolYear/repository';
import { range } from '@/lib/collections';
import { addDays, today } from '@/lib/dates';
import { insertRows } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { lessons } from '@/lib/db/schema';
import { seededDice } from '../dice';
import { type ClassSize, fillClass } from './fillClass';
import { SCHOOL_NAMES } from './words';

const USUAL_CLASS: ClassSize = { students: 36, criteria: 10, rounds: 12, taps: 1250, notes: 75 };

/** A school to look at, and the three workloads of the benchmark. */
export const SAMPLES = {
  school: { years: 1, classes: 4, size: { students: 28, criteria: 20, rounds: 8, taps: 240, notes: 60 } },
  usual: { years: 1, classes: 8, size: USUAL_CLASS },
  tenYears: { years: 10, classes: 8, size: USUAL_CLASS },
  largest: { years: 1, classes: 1, size: { ...USUAL_CLASS, students: 200, criteria: 20 } },
};

export type SampleName = keyof typeof SAMPLES;

/** Fills an empty database with a science teacher's records, up to today. */
export async function fillSchool(db: Db, name: SampleName, seed = 1): Promise<void> {
  const { years, classes, size } = SAMPLES[name];
  const dice = seededDice(seed);
  const thisYear = firstYearOf(yearOfDay(today()));

  for (const schoolYear of range(thisYear - years + 1, thisYear).map(yearStartingIn)) {
    await saveYear(db, schoolYear, SCHOOL_NAMES);
    await activateYear(db, schoolYear);
    const weeks = expectedWeeks(bundledCalendar(schoolYear));
    const past = weeks
      .flatMap(({ start }) => range(0, 4).map((offset) => addDays(start, offset)))
      .filter((day) => day <= today());

    for (const index of range(0, classes - 1)) {
      const grade = index < classes / 2 ? 6 : 7;
      const classId = await createClass(db, {
        name: `${grade}-${'ABCD'[index % Math.ceil(classes / 2)]}`,
        subject: SCHOOL_NAMES.branch,
        gradeLevel: grade,
        schoolYear,
      });
      await fillClass({ db, dice, classId, grade, size, weeks, days: past.length > 0 ? past : [today()] });
      // Two double lessons a week.
      const slots = [index, index + classes].flatMap((slot) =>
        [1, 2].map((half) => ({ classId, weekday: (slot % 5) + 1, period: 2 * Math.floor(slot / 5) + half })),
      );
      await insertRows(db, lessons, slots);
    }
  }
}
