import type { Day } from '@/lib/dates';
import type { students } from '@/lib/db/schema';
import { compareText, matchesSearch } from '@/lib/text';

export type Student = typeof students.$inferSelect;
export type StudentFields = Pick<Student, 'schoolNo' | 'firstName' | 'lastName'>;

export function fullName({ firstName, lastName }: Pick<Student, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`.trim();
}

/** What school numbers are matched by: 015 and 15 are one number. A blank one stays blank, and matches none. */
export function numberKey(schoolNo: string): string {
  return schoolNo.replace(/^0+(?=\d)/, '');
}

export function byName(a: StudentFields, b: StudentFields): number {
  return compareText(fullName(a), fullName(b));
}

/** As e-Okul lists them. Students without a number come last. */
export function bySchoolNo(a: StudentFields, b: StudentFields): number {
  return Number(!a.schoolNo) - Number(!b.schoolNo) || compareText(a.schoolNo, b.schoolNo) || byName(a, b);
}

/** Whether the student was still in the class on that day. */
export function isOnRoll({ leftOn }: Pick<Student, 'leftOn'>, day: Day): boolean {
  return leftOn === null || day < leftOn;
}

export function matchesStudent(student: StudentFields, search: string): boolean {
  return matchesSearch(`${student.schoolNo} ${fullName(student)}`, search);
}
