import { eq, getTableColumns } from 'drizzle-orm';
import type { Day } from '@/lib/dates';
import { upsertRows } from '@/lib/db/bulk';
import type { Db, Statement } from '@/lib/db/database';
import { assessments, rounds, scales } from '@/lib/db/schema';
import { newId } from '@/lib/ids';

export type Round = typeof rounds.$inferSelect;

/** A cell's value. A null level is a blank. */
export interface Cell {
  studentId: string;
  criterionId: string;
  levelId: string | null;
}

/** All of a class's rounds, those of tasks too, oldest first. */
export function listRounds(db: Db, classId: string): Promise<Round[]> {
  return db
    .select(getTableColumns(rounds))
    .from(scales)
    .innerJoin(rounds, eq(rounds.scaleId, scales.id))
    .where(eq(scales.classId, classId))
    .orderBy(rounds.date, rounds.createdAt)
    .all();
}

export function newRound(scaleId: string, date: Day, taskId: string | null = null): Round {
  return { id: newId(), scaleId, taskId, date, title: null, createdAt: Date.now() };
}

export function saveRound(db: Db, round: Round): Statement {
  return upsertRows(db, rounds, [rounds.id], [round]);
}

export function deleteRound(db: Db, roundId: string): Statement {
  return db.delete(rounds).where(eq(rounds.id, roundId));
}

/** One statement for any number of cells. */
export function saveCells(db: Db, { id: roundId, scaleId }: Round, cells: Cell[]): Statement {
  const updatedAt = Date.now();
  const rows = cells.map((cell) => ({ ...cell, id: newId(), scaleId, roundId, updatedAt }));
  return upsertRows(
    db,
    assessments,
    [assessments.roundId, assessments.studentId, assessments.criterionId],
    rows,
  );
}
