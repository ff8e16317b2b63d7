import { wholePercent } from '@/features/scales/score';
import { bySchoolNo, type Student } from '@/features/students/student';
import { byId } from '@/lib/collections';
import type { ScoredItem } from './classRecord';

export interface EntryRow {
  student: Student;
  values: (number | null)[];
}

/** What a teacher types into e-Okul: whole numbers out of 100, in school-number order. */
export function entryRows(items: ScoredItem[], asMean: boolean): EntryRow[] {
  const students = [...byId(items.flatMap(({ results }) => results.map(({ student }) => student))).values()];
  return students.sort(bySchoolNo).map((student) => {
    const scores = items.map(({ results, outOf }) => {
      const value = results.find((result) => result.student.id === student.id)?.score ?? null;
      return value === null ? [] : [{ value, outOf }];
    });
    return { student, values: (asMean ? [scores.flat()] : scores).map(wholePercent) };
  });
}
