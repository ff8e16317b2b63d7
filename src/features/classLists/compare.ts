import { fullName, numberKey, type Student, type StudentFields } from '@/features/students/student';
import { tidyLine } from '@/lib/text';
import type { ListRow } from './reading/listRows';
import { haveSimilarNames, nameKey } from './similarNames';

export interface Enrolled extends Student {
  /** The child has marks or notes, in this class or another. */
  hasRecords: boolean;
}

export interface Match {
  /** `unsure` waits for the answer to "Is this the same child?". */
  status: 'new' | 'updated' | 'unchanged' | 'returning' | 'unsure';
  /** What would be saved. */
  fields: StudentFields;
  student?: Enrolled;
}

export interface Comparison {
  /** One for each row. */
  matches: Match[];
  /** In the class, but not on the list. */
  missing: Enrolled[];
  /** Those of the missing whose number now belongs to another child. */
  displaced: Enrolled[];
}

const haveSameNumber = (a: StudentFields, b: StudentFields): boolean =>
  !!a.schoolNo && Number(a.schoolNo) === Number(b.schoolNo || NaN);

function matched(row: ListRow, student: Enrolled): Match {
  const keepsName = row.isSplitGuessed && fullName(row) === fullName(student);
  const { firstName, lastName } = keepsName ? student : row;
  const keepsNumber = !row.schoolNo || numberKey(row.schoolNo) === numberKey(student.schoolNo);
  const isSame = keepsNumber && firstName === student.firstName && lastName === student.lastName;
  return {
    status: !student.active ? 'returning' : isSame ? 'unchanged' : 'updated',
    fields: { schoolNo: (keepsNumber ? student : row).schoolNo, firstName, lastName },
    student,
  };
}

/** Which student each row stands for. No row takes over a child's marks on the strength of a number or a name alone. */
export function compareWithClass(typed: ListRow[], enrolled: Enrolled[]): Comparison {
  const rows = typed.map((row) => ({
    ...row,
    schoolNo: tidyLine(row.schoolNo),
    firstName: tidyLine(row.firstName),
    lastName: tidyLine(row.lastName),
  }));
  const names = new Map([...rows, ...enrolled].map((person) => [person, nameKey(person)]));
  const haveSameName = (row: ListRow, student: Enrolled): boolean => names.get(row) === names.get(student);
  const found = new Map<ListRow, Match>();
  let free = [...enrolled].sort((a, b) => Number(b.active) - Number(a.active));

  type Test = (row: ListRow, student: Enrolled) => boolean | undefined;
  function pair(fits: Test, isUnsure: Test = () => false): void {
    for (const row of rows.filter((own) => !found.has(own))) {
      const [student, rival] = free.filter((own) => row.isSameAs?.[own.id] !== false && fits(row, own));
      if (!student) continue;
      const mustAsk = isUnsure(row, student) || (rival?.active && (student.hasRecords || rival.hasRecords));
      found.set(row, { ...matched(row, student), ...(mustAsk && { status: 'unsure' }) });
      free = free.filter((other) => other !== student);
    }
  }

  const isNameInDoubt: Test = (row, student) => {
    const takesNumber = free.some(
      (other) => other.active && haveSameNumber(row, other) && !rows.some((own) => haveSameName(own, other)),
    );
    const hasNamesake = rows.some(
      (other) => other !== row && !found.has(other) && haveSameName(other, student),
    );
    return takesNumber || (student.hasRecords && (hasNamesake || !!(row.schoolNo && student.schoolNo)));
  };

  pair((row, student) => row.isSameAs?.[student.id]);
  pair((row, student) => haveSameNumber(row, student) && haveSameName(row, student));
  pair(haveSameName, isNameInDoubt);
  pair((row, student) => haveSameNumber(row, student) && haveSimilarNames(row, student));
  pair(
    (row, student) => student.active && haveSameNumber(row, student),
    (_, student) => student.hasRecords,
  );

  const missing = free.filter(({ active }) => active);
  return {
    matches: rows.map((row) => {
      const { schoolNo, firstName, lastName } = row;
      return found.get(row) ?? { status: 'new', fields: { schoolNo, firstName, lastName } };
    }),
    missing,
    displaced: missing.filter((student) => rows.some((row) => haveSameNumber(row, student))),
  };
}
