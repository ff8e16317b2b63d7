import type { StudentFields } from '@/features/students/student';
import { tidyLine } from '@/lib/text';
import { asNumber, isName, isNationalId } from './cells';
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

/** Only the number and the names leave the table. */
export function listRows({ roles, rows }: Pick<ListTable, 'roles' | 'rows'>): ListRow[] {
  return rows.map(({ cells, doubt }, key) => {
    const cell = (role: Role): string => cells[roles.indexOf(role)] ?? '';
    const whole = cell('fullName') || cell('surnameFirst');
    const names = whole
      ? splitName(whole, !cell('fullName'))
      : { firstName: cell('firstName'), lastName: cell('lastName') };
    const [firstName = '', lastName = ''] = [names.firstName, names.lastName].map((name) =>
      tidyLine(name.replace(/\d{11}/g, '')),
    );
    const number = tidyLine(cell('schoolNo'));
    const isOdd = (firstName || lastName) && !isName(`${firstName} ${lastName}`.trim());
    return {
      ...names,
      key,
      schoolNo: isNationalId(number) ? '' : (asNumber(number) ?? number),
      firstName,
      lastName,
      doubt: doubt ?? (isNationalId(number) ? 'number' : isOdd ? 'name' : undefined),
    };
  });
}
