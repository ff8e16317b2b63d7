import type { Student } from './student';

/** Changes some students' rows. The others keep their identity, and so are not drawn again. */
export function withRows<D extends { rows: { student: Student }[] }>(
  data: D,
  studentIds: Iterable<string>,
  change: (row: D['rows'][number]) => D['rows'][number],
): D {
  const changing = new Set(studentIds);
  return { ...data, rows: data.rows.map((row) => (changing.has(row.student.id) ? change(row) : row)) };
}
