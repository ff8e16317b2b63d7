import { groupBy } from '@/lib/collections';
import { fullName, type Student } from './student';

const MAX_WHOLE_NAME_LENGTH = 14;
const MAX_SHARED_WORD_LENGTH = 7;

/** `namesakes` are the other students whose first name starts with the same word. */
function shortenName(student: Student, namesakes: Student[]): string {
  const { firstName, lastName } = student;
  const wholeName = fullName(student);
  if (wholeName.length <= MAX_WHOLE_NAME_LENGTH || !firstName || !lastName) return wholeName;

  const [firstWord = '', ...middleNames] = firstName.split(' ');
  const initial = `${[...firstWord][0]}.`;
  if (namesakes.some((other) => other.lastName === lastName))
    return middleNames.length > 0 ? [initial, ...middleNames, lastName].join(' ') : wholeName;
  const needsInitial = namesakes.length > 0 && firstWord.length > MAX_SHARED_WORD_LENGTH;
  return `${needsInitial ? initial : firstWord} ${lastName}`;
}

/** Names for a narrow column, by student id. The column truncates the end, so what distinguishes a name comes early. */
export function getGridNames(students: Student[]): Map<string, string> {
  const names = new Map<string, string>();
  for (const group of groupBy(students, ({ firstName }) => firstName.split(' ')[0]).values()) {
    for (const student of group) {
      const namesakes = group.filter((other) => other !== student);
      names.set(student.id, shortenName(student, namesakes));
    }
  }
  return names;
}
