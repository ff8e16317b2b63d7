import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/lib/db/database';
import { assessments, rounds, scales } from '@/lib/db/schema';
import type { Marks } from './score';

export interface StudentMarks {
  roundId: string;
  studentId: string;
  marks: Marks;
}

type Scope = { roundId: string } | { scaleId: string } | { classId: string } | { studentId: string };

function conditionOf(scope: Scope): SQL {
  if ('roundId' in scope) return eq(rounds.id, scope.roundId);
  if ('scaleId' in scope) return eq(scales.id, scope.scaleId);
  return 'classId' in scope ? eq(scales.classId, scope.classId) : eq(assessments.studentId, scope.studentId);
}

/** One entry for each student in each round who has a mark there. */
export function listMarks(db: Db, scope: Scope): Promise<StudentMarks[]> {
  const marks = sql`json_group_object(${assessments.criterionId}, ${assessments.levelId})`.mapWith(
    (json: string) => JSON.parse(json) as Marks,
  );
  return db
    .select({ roundId: assessments.roundId, studentId: assessments.studentId, marks })
    .from(scales)
    .innerJoin(rounds, eq(rounds.scaleId, scales.id))
    .innerJoin(assessments, eq(assessments.roundId, rounds.id))
    .where(and(conditionOf(scope), isNotNull(assessments.levelId)))
    .groupBy(assessments.roundId, assessments.studentId)
    .all();
}

export function marksByStudent(entries: readonly StudentMarks[]): Map<string, Marks> {
  return new Map(entries.map(({ studentId, marks }) => [studentId, marks]));
}

export function countMarks(entries: readonly { marks: Marks }[]): number {
  return entries.reduce((total, { marks }) => total + Object.values(marks).filter(Boolean).length, 0);
}
