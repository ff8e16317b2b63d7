import { presenceOn } from '@/features/attendance/repository';
import { getClass } from '@/features/classes/repository';
import { type Counts, NO_COUNTS } from '@/features/participation/counts';
import { countParticipation } from '@/features/participation/repository';
import { listMarks, marksByStudent } from '@/features/scales/marks';
import { getScale, listScaleHeads, type ScaleHead } from '@/features/scales/repository';
import type { Scale } from '@/features/scales/scale';
import { type Marks, scoreOf } from '@/features/scales/score';
import { rangeOf, termOf } from '@/features/schoolYear/calendar';
import { getGridNames } from '@/features/students/gridNames';
import { listStudents } from '@/features/students/repository';
import { isOnRoll, type Student } from '@/features/students/student';
import type { Day } from '@/lib/dates';
import type { Db } from '@/lib/db/database';
import { listRounds, newRound, type Round } from './repository';

export interface SheetRow {
  student: Student;
  shortName: string;
  marks: Marks;
  score: number | null;
  /** On the round's date. */
  isAbsent: boolean;
  /** Participation in the current term. */
  counts: Counts;
}

/** One round of one scale, as the grid shows it. */
export interface Sheet {
  scale: Scale;
  round: Round;
  /** False for a scale's first round, which is stored, and so dated, by its first mark. */
  isStored: boolean;
  /** The scale's other rounds. */
  otherRounds: Round[];
  rows: SheetRow[];
  /** Differs after any change to the scale or the class list. */
  basis: string;
}

/** What is left out, or no longer exists, falls back to the latest. */
export interface Selection {
  scaleId?: string;
  roundId?: string;
}

function lastUsed(scales: ScaleHead[], rounds: Round[]): ScaleHead | undefined {
  const usedAt = ({ id, createdAt }: ScaleHead): number => {
    const own = rounds.filter(({ scaleId }) => scaleId === id);
    // A rubric that only tasks use comes last.
    return own.length ? Math.max(...own.map((round) => (round.taskId ? 0 : round.createdAt))) : createdAt;
  };
  return [...scales].sort((a, b) => usedAt(a) - usedAt(b)).at(-1);
}

/** Null for a class without scales. */
export async function loadSheet(
  db: Db,
  classId: string,
  selection: Selection,
  today: Day,
): Promise<Sheet | null> {
  const [{ year }, heads, allRounds, students] = await Promise.all([
    getClass(db, classId),
    listScaleHeads(db, classId),
    listRounds(db, classId),
    listStudents(db, classId),
  ]);
  const head = heads.find(({ id }) => id === selection.scaleId) ?? lastUsed(heads, allRounds);
  if (!head) return null;

  const rounds = allRounds.filter(({ scaleId, taskId }) => scaleId === head.id && !taskId);
  const stored = rounds.find(({ id }) => id === selection.roundId) ?? rounds.at(-1);
  // The first round takes its scale's id, so every read agrees on it before it is stored.
  const round = stored ?? { ...newRound(head.id, today), id: head.id };

  const [scale, given, counts, presenceOf] = await Promise.all([
    getScale(db, head.id),
    listMarks(db, { roundId: round.id }),
    countParticipation(db, classId, rangeOf(year, termOf(year, today))),
    presenceOn(db, classId, round.date),
  ]);
  const marksOf = marksByStudent(given);
  const roll = students.filter((student) => isOnRoll(student, round.date));
  const names = getGridNames(roll);
  const rows = roll.map((student) => {
    const marks = marksOf.get(student.id) ?? {};
    return {
      student,
      shortName: names.get(student.id) ?? '',
      marks,
      score: scoreOf(scale, marks),
      isAbsent: presenceOf(student.id) === 'absent',
      counts: counts.get(student.id) ?? NO_COUNTS,
    };
  });

  return {
    scale,
    round,
    isStored: stored !== undefined,
    otherRounds: rounds.filter((other) => other !== stored),
    rows,
    basis: JSON.stringify([scale, students.map(({ id, leftOn }) => [id, leftOn])]),
  };
}
