import { newRound, type Round, saveCells, saveRound } from '@/features/assessment/repository';
import type { PlanRow } from '@/features/plan/plan';
import { readyScales } from '@/features/scales/library/readyScales';
import { createScale, getScale } from '@/features/scales/repository';
import type { Scale } from '@/features/scales/scale';
import { addStudents } from '@/features/students/repository';
import type { Student } from '@/features/students/student';
import { createTask } from '@/features/tasks/editTask';
import { loadTask, saveProgress } from '@/features/tasks/repository';
import { atStep } from '@/features/tasks/task';
import { idsOf, range } from '@/lib/collections';
import { addDays, type Day, type DayRange } from '@/lib/dates';
import { insertRows, upsertRows } from '@/lib/db/bulk';
import type { Db } from '@/lib/db/database';
import { attendance, behaviour, notes, participation, planWeeks } from '@/lib/db/schema';
import { found } from '@/lib/errors';
import { newId } from '@/lib/ids';
import type { Dice } from '../dice';
import { BEHAVIOURS, FIRST_NAMES, LAST_NAMES, NOTES, STEPS, TASKS, TOPICS, UNITS } from './words';

export interface ClassSize {
  students: number;
  criteria: number;
  rounds: number;
  taps: number;
  notes: number;
}

export interface ClassSetting {
  db: Db;
  dice: Dice;
  classId: string;
  grade: number;
  size: ClassSize;
  weeks: DayRange[];
  /** The school days so far. */
  days: Day[];
}

const dayAt = (days: Day[], fraction: number): Day => found(days[Math.round(fraction * (days.length - 1))]);

async function addPlan({ db, classId, grade, weeks, days }: ClassSetting): Promise<PlanRow[]> {
  const topics = UNITS.flatMap(([unit = '', ...own], u) =>
    own.map((topic, t) => ({ unit, topic, code: `FB.${grade}.${u + 1}.${t + 1}` })),
  );
  const rows = weeks.map(({ start, end }, index) => {
    const { unit, topic, code } = found(topics[Math.floor(index / 2) % topics.length]);
    const reached = end < dayAt(days, 1);
    const outcomeText = `${topic} konusunu ${index % 2 ? 'bir modelle açıklayabilme' : 'gözlemlerine dayanarak yorumlayabilme'}`;
    return {
      id: newId(),
      classId,
      weekNo: index + 1,
      orderIndex: 0,
      startDate: start,
      endDate: end,
      unit,
      topic,
      outcomeCode: `${code}.${(index % 2) + 1}`,
      outcomeText,
      reached,
      reachedOn: reached ? end : null,
    };
  });
  await insertRows(db, planWeeks, rows);
  return rows;
}

async function addScale(
  { db, classId }: ClassSetting,
  key: string,
  count: number,
  plan: PlanRow[],
): Promise<Scale> {
  const { draft } = found(readyScales('tr').find((ready) => ready.key === key));
  const criteria = draft.criteria
    .slice(0, count)
    .map((criterion, index) => ({ ...criterion, outcomeId: plan[index]?.id ?? null }));
  return getScale(db, await createScale(db, classId, { ...draft, criteria }));
}

/** Each student keeps to a standard of their own, give or take a level. */
async function addMarks(
  { db, dice }: ClassSetting,
  round: Round,
  { criteria }: Scale,
  students: Student[],
): Promise<void> {
  const cells = students.flatMap(({ id: studentId, schoolNo }) =>
    criteria.map(({ id: criterionId, levels }) => {
      const shortfall = Math.max(0, Math.floor((Number(schoolNo) % 5) / 2) + dice.int(-1, 1));
      return { studentId, criterionId, levelId: found(levels.at(-1 - shortfall)).id };
    }),
  );
  await saveCells(db, round, cells);
}

/** The first task is graded, the second is just overdue, and the third is under way. */
async function addTasks(setting: ClassSetting, rubric: Scale, students: Student[]): Promise<void> {
  const { db, dice, classId, days } = setting;
  const dueDays = [dayAt(days, 0.5), addDays(dayAt(days, 1), -2), addDays(dayAt(days, 1), 12)];
  for (const [index, title] of TASKS.entries()) {
    const [dueOn, isProject] = [found(dueDays[index]), index === 2];
    const given = students.filter((_, position) => !isProject || position % 4 === 0);
    const steps = STEPS.map((step) => ({ title: step, origin: null }));
    const taskId = await createTask(db, classId, {
      kind: isProject ? 'project' : 'performance',
      title,
      assignedOn: addDays(dueOn, -21),
      dueOn,
      scaleId: rubric.id,
      steps,
      studentIds: idsOf(given),
    });
    const { rows, round } = await loadTask(db, taskId);
    const stepOf = (): number => (isProject ? dice.int(0, 2) : Math.min(3, dice.int(index ? 2 : 3, 12)));
    await saveProgress(
      db,
      rows.map(({ progress }) => ({
        ...atStep(progress, stepOf(), STEPS.length),
        topic: isProject ? dice.pick(TOPICS) : null,
      })),
    );
    if (round && index === 0) await addMarks(setting, round, rubric, given);
  }
}

async function addDailyRecords({ db, dice, size, days }: ClassSetting, students: Student[]): Promise<void> {
  const some = (count: number): { id: string; studentId: string; date: Day }[] =>
    range(1, count).map(() => ({ id: newId(), studentId: dice.pick(students).id, date: dice.pick(days) }));
  await insertRows(
    db,
    participation,
    some(size.taps).map((row) => ({ ...row, delta: dice.pick([1, 1, 1, 1, 1, 1, -1] as const) })),
  );
  await upsertRows(
    db,
    attendance,
    [attendance.studentId, attendance.date],
    some(size.notes).map((row) => ({ ...row, status: dice.pick(['absent', 'absent', 'late'] as const) })),
  );
  await insertRows(
    db,
    notes,
    some(size.notes).map((row) => {
      const kind = dice.pick(notes.kind.enumValues);
      return { ...row, kind, body: dice.pick(NOTES[kind]), updatedAt: Date.now() };
    }),
  );
  await insertRows(
    db,
    behaviour,
    some(size.notes).map((row) => {
      const kind = dice.pick(['positive', 'positive', 'development'] as const);
      return { ...row, kind, label: dice.pick(BEHAVIOURS[kind]) };
    }),
  );
}

export async function fillClass(setting: ClassSetting): Promise<void> {
  const { db, dice, classId, size, days } = setting;
  const names = range(0, size.students - 1).map((index) => ({
    schoolNo: String(index * 27 + dice.int(1, 27)),
    firstName: dice.pick(FIRST_NAMES),
    lastName: dice.pick(LAST_NAMES),
  }));
  const students = await addStudents(db, classId, names);
  const plan = await addPlan(setting);

  await addTasks(setting, await addScale(setting, 'performance', 5, plan), students);
  const scale = await addScale(setting, 'participation', size.criteria, []);
  for (const number of range(1, size.rounds)) {
    const round = newRound(scale.id, dayAt(days, number / size.rounds));
    await saveRound(db, round);
    await addMarks(setting, round, scale, students);
  }
  await addDailyRecords(setting, students);
}
