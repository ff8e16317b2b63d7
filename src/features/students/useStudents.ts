import { type Loadable, useRead } from '@/hooks/useRead';
import { listStudents } from './repository';
import type { Student } from './student';

export function useStudents(classId: string): Loadable<Student[]> {
  return useRead(['students', classId], (db) => listStudents(db, classId));
}
