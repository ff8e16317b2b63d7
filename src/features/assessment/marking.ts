// What a tap or a bulk action does to a sheet.
import type { Criterion } from '@/features/scales/scale';
import { scoreOf } from '@/features/scales/score';
import { withRows } from '@/features/students/withRows';
import { groupBy } from '@/lib/collections';
import type { Brush } from './brushes';
import type { Cell } from './repository';
import type { Sheet } from './sheet';

/** Without a student it means every student, and without a criterion every criterion. Without a brush it cycles. */
export interface Stroke {
  studentId?: string;
  criterionId?: string;
  brush: Brush | null;
}

export interface CellChange extends Cell {
  before: string | null;
}

export interface StrokePlan {
  changes: CellChange[];
  /** How many students were skipped because they were absent. */
  absent: number;
  /** How many criteria were skipped because they lack the brush's level. */
  unmatched: number;
}

export function isBulk({ studentId, criterionId }: Stroke): boolean {
  return !studentId || !criterionId;
}

/** Blank, then each level in turn, then blank again. */
function nextLevelId({ levels }: Criterion, levelId: string | null): string | null {
  return levels[levels.findIndex(({ id }) => id === levelId) + 1]?.id ?? null;
}

/** Only the cells that would change. */
export function planStroke({ scale, rows }: Sheet, { studentId, criterionId, brush }: Stroke): StrokePlan {
  const marked = rows.filter((row) => (studentId ? row.student.id === studentId : !row.isAbsent));
  const aimed = scale.criteria.filter(({ id }) => !criterionId || id === criterionId);
  const criteria = aimed.filter(({ id }) => !brush || brush.levelIds[id]);

  const changes = marked.flatMap(({ student, marks }) =>
    criteria.flatMap((criterion) => {
      const before = marks[criterion.id] ?? null;
      const levelId = brush?.levelIds[criterion.id] ?? nextLevelId(criterion, before);
      return levelId === before ? [] : { studentId: student.id, criterionId: criterion.id, levelId, before };
    }),
  );
  return {
    changes,
    absent: studentId ? 0 : rows.length - marked.length,
    unmatched: aimed.length - criteria.length,
  };
}

export function reversed(changes: CellChange[]): Cell[] {
  return changes.map((change) => ({ ...change, levelId: change.before }));
}

export function withCells(sheet: Sheet, cells: Cell[]): Sheet {
  const cellsOf = groupBy(cells, ({ studentId }) => studentId);
  return withRows({ ...sheet, isStored: true }, cellsOf.keys(), (row) => {
    const marks = { ...row.marks };
    for (const { criterionId, levelId } of cellsOf.get(row.student.id) ?? []) marks[criterionId] = levelId;
    return { ...row, marks, score: scoreOf(sheet.scale, marks) };
  });
}
