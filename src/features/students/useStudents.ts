import { type Loadable, type Read, useRead } from '@/hooks/useRead';
import { listStudents } from './repository';
import type { Student } from './student';

export function buildStudentsRead(classId: string): Read<Student[]> {
  return [['students', classId], (db) => listStudents(db, classId)];
}

export function useStudents(classId: string): Loadable<Student[]> {
  return useRead(...buildStudentsRead(classId));
}
