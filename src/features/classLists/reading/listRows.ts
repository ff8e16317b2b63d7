import type { StudentFields } from '@/features/students/student';
import { tidyLine } from '@/lib/text';
import { asNumber, isNationalId } from './cells';
import { findNameDoubts } from './nameDoubts';
import type { Doubt, ListTable, Role } from './types';

/** A row of the preview. */
export interface ListRow extends StudentFields {
  key: number;
  doubt?: Doubt;
  /** The teacher has said that the row is right. */
  isChecked?: boolean;
  /** The list gave the name in one piece, so where the surname starts is a guess. */
  isSplitGuessed?: boolean;
  /** The teacher's answers to "Is this the same child?", by student id. */
  isSameAs?: Record<string, boolean>;
}

type Names = Pick<ListRow, 'firstName' | 'lastName' | 'isSplitGuessed'>;

function splitName(name: string, isSurnameFirst: boolean): Names {
  const [, left, mark, right] = /^([^\t,]+)([\t,])([^\t,]+)$/.exec(name) ?? [];
  if (left && right)
    return mark === ',' || isSurnameFirst
      ? { firstName: right, lastName: left }
      : { firstName: left, lastName: right };
  const words = tidyLine(name).split(' ');
  const lastName = words.length < 2 ? '' : isSurnameFirst ? words.shift() : words.pop();
  return { firstName: words.join(' '), lastName: lastName ?? '', isSplitGuessed: true };
}

/** Removes national ids, and remarks in parentheses, which may name a disability. */
const removePrivateText = (name: string): string => name.replace(/\d{11}|\([^()]*\)/g, ' ').trim();

/** Only the number and the names leave the table. */
export function listRows({ roles, rows }: Pick<ListTable, 'roles' | 'rows'>): ListRow[] {
  const students = rows.map(({ cells, doubt }, key): ListRow => {
    const cell = (role: Role): string => cells[roles.indexOf(role)] ?? '';
    const whole = cell('fullName') || cell('surnameFirst');
    const names = whole
      ? splitName(removePrivateText(whole), !cell('fullName'))
      : { firstName: cell('firstName'), lastName: cell('lastName') };
    const number = tidyLine(cell('schoolNo'));
    return {
      ...names,
      key,
      schoolNo: isNationalId(number) ? '' : (asNumber(number) ?? number),
      firstName: tidyLine(removePrivateText(names.firstName)),
      lastName: tidyLine(removePrivateText(names.lastName)),
      doubt: doubt ?? (isNationalId(number) ? 'number' : undefined),
    };
  });
  const nameDoubts = findNameDoubts(students);
  return students.map((student, index) => ({ ...student, doubt: student.doubt ?? nameDoubts[index] }));
}
