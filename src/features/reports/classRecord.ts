import { listRounds, type Round } from '@/features/assessment/repository';
import { type Absences, countAbsences } from '@/features/attendance/repository';
import { type ClassInYear, getClass } from '@/features/classes/repository';
import type { Counts } from '@/features/participation/counts';
import { countParticipation } from '@/features/participation/repository';
import { listMarks, marksByStudent, type StudentMarks } from '@/features/scales/marks';
import { listScales } from '@/features/scales/repository';
import type { Scale } from '@/features/scales/scale';
import { type Marks, scoreOf } from '@/features/scales/score';
import { rangeOf, type Term } from '@/features/schoolYear/calendar';
import { listStudents } from '@/features/students/repository';
import { isOnRoll, type Student } from '@/features/students/student';
import { joinTaskRows, listProgress, listTasks } from '@/features/tasks/repository';
import {
  countsInTask,
  PLAIN_MAX,
  type Progress,
  type Task,
  type TaskRow,
  taskScore,
} from '@/features/tasks/task';
import { byId, groupBy } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import type { Db } from '@/lib/db/database';
import { found } from '@/lib/errors';
import { dotted } from '@/lib/text';

export interface Result {
  student: Student;
  marks: Marks;
  /** As shown, out of its item's `outOf`. Null when not assessed. */
  score: number | null;
  /** Only on a task. */
  progress?: Progress;
}

/** Something that gives scores: a round of a scale, or a task. */
export interface ScoredItem {
  /** The task's id, or else the round's. */
  id: string;
  title: string;
  /** A task counts on its due date. */
  date: Day;
  outOf: number;
  scale: Scale | null;
  round: Round | null;
  task: Task | null;
  /** Everyone on its sheet, in the class's order. */
  results: Result[];
  /** Scores of students who had left by then. Only their profiles show these. */
  uncounted: Result[];
}

/** By student id. */
interface TermCounts {
  participation: Map<string, Counts>;
  absences: Map<string, Absences>;
}

/** All that reports, profiles and documents draw their figures from. */
export interface ClassRecord {
  schoolClass: ClassInYear;
  /** In the class's order, with those who left. */
  students: Student[];
  scales: Scale[];
  /** Oldest first. */
  items: ScoredItem[];
  terms: Record<Term, TermCounts>;
}

function roundItem(round: Round, scale: Scale, students: Student[], given: StudentMarks[]): ScoredItem {
  const marksOf = marksByStudent(given);
  const all = students.map((student) => {
    const marks = marksOf.get(student.id) ?? {};
    return { student, marks, score: scoreOf(scale, marks) };
  });
  return {
    id: round.id,
    title: dotted(scale.name, round.title),
    date: round.date,
    outOf: scale.maxScore,
    scale,
    round,
    task: null,
    results: all.filter(({ student }) => isOnRoll(student, round.date)),
    uncounted: all.filter(({ student, score }) => !isOnRoll(student, round.date) && score !== null),
  };
}

function taskItem(task: Task, round: Round | null, scale: Scale | null, rows: TaskRow[]): ScoredItem {
  const results = rows
    .filter((row) => countsInTask(task, row))
    .map((row) => ({ ...row, score: taskScore(scale, row) }));
  return {
    id: task.id,
    title: task.title,
    date: task.dueOn,
    outOf: scale?.maxScore ?? PLAIN_MAX,
    scale,
    round,
    task,
    results,
    uncounted: [],
  };
}

async function loadTermCounts(db: Db, { id, year }: ClassInYear, term: Term): Promise<TermCounts> {
  const range = rangeOf(year, term);
  const [participation, absences] = await Promise.all([
    countParticipation(db, id, range),
    countAbsences(db, id, range),
  ]);
  return { participation, absences };
}

export async function loadClassRecord(db: Db, classId: string): Promise<ClassRecord> {
  return loadRecord(db, await getClass(db, classId));
}

/** With `student`, the record holds that student alone. */
export async function loadRecord(db: Db, schoolClass: ClassInYear, student?: Student): Promise<ClassRecord> {
  const classId = schoolClass.id;
  const [students, scales, rounds, tasks, progress, first, second, marks] = await Promise.all([
    student ? [student] : listStudents(db, classId),
    listScales(db, classId),
    listRounds(db, classId),
    listTasks(db, classId),
    listProgress(db, classId, student?.id),
    loadTermCounts(db, schoolClass, 1),
    loadTermCounts(db, schoolClass, 2),
    listMarks(db, student ? { studentId: student.id } : { classId }),
  ]);

  const scaleOf = byId(scales);
  const marksIn = groupBy(marks, ({ roundId }) => roundId);
  const progressOn = groupBy(progress, ({ taskId }) => taskId);
  const items = [
    ...rounds
      .filter(({ taskId }) => !taskId)
      .map((round) =>
        roundItem(round, found(scaleOf.get(round.scaleId)), students, marksIn.get(round.id) ?? []),
      ),
    ...tasks.map((task) => {
      const round = rounds.find(({ taskId }) => taskId === task.id) ?? null;
      const rows = joinTaskRows(students, progressOn.get(task.id) ?? [], marksIn.get(round?.id ?? '') ?? []);
      return taskItem(task, round, scaleOf.get(task.scaleId ?? '') ?? null, rows);
    }),
  ].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

  return { schoolClass, students, scales, items, terms: { 1: first, 2: second } };
}
