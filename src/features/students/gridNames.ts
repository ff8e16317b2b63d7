import { groupBy } from '@/lib/collections';
import { fullName, type Student } from './student';

const initial = (name: string): string => `${[...name][0] ?? ''}.`;

/**
 * Names for a narrow column, by student id. The end of a long name gets cut off, so those
 * who share a first name lead with its initial, and the surname tells them apart.
 */
export function gridNames(students: Student[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const [first, group] of groupBy(students, ({ firstName }) => firstName.split(' ')[0] ?? '')) {
    for (const student of group) {
      const whole = fullName(student);
      const hasNamesake = group.some((other) => other !== student && other.lastName === student.lastName);
      const isKeptWhole = whole.length <= 14 || !first || !student.lastName || hasNamesake;
      names.set(
        student.id,
        isKeptWhole
          ? whole
          : `${group.length > 1 && first.length > 7 ? initial(first) : first} ${student.lastName}`,
      );
    }
  }
  return names;
}
