import { t } from '@lingui/core/macro';
import { fullName, numberKey } from '@/features/students/student';
import { studentSchema } from '@/features/students/studentSchema';
import { groupBy } from '@/lib/collections';
import { fold } from '@/lib/text';
import type { ListRow } from './reading/listRows';
import type { Doubt, FoundClass } from './reading/types';
import { nameKey } from './similarNames';

export interface Problem {
  reason: string;
  /** The row can be saved as it is, once the teacher says that it is right. */
  isDoubt: boolean;
}

function describeDoubt(doubt: Doubt): string {
  switch (doubt) {
    case 'number':
      return t`The school number is missing or may be misread.`;
    case 'name':
      return t`The name may be misread.`;
    case 'notAStudent':
      return t`This row may not be a student.`;
    case 'unaligned':
      return t`The columns did not line up. Check the number and the name.`;
    case 'otherNames':
      return t`A parent's name may have run into this one.`;
  }
}

// Two rows without numbers are told apart only by their names.
const identity = (row: ListRow): string => numberKey(row.schoolNo.trim()) || fold(fullName(row));

/** For each row, why it is red, if it is. */
export function findProblems(rows: ListRow[]): (Problem | undefined)[] {
  const twins = groupBy(rows, identity);
  return rows.map((row) => {
    const reason = studentSchema.safeParse(row).error?.issues[0]?.message;
    if (reason) return { reason, isDoubt: false };
    const number = row.schoolNo.trim();
    const duplicates = twins.get(identity(row)) ?? [];
    const [first] = duplicates;
    // The first of identical rows stays valid, so that dropping the red rows keeps the student.
    const hasConflict = duplicates.some((other) => nameKey(other) !== nameKey(row));
    if (number && (hasConflict || row !== first))
      return { reason: t`Number ${number} is on the list more than once.`, isDoubt: false };
    if (row.isChecked) return undefined;
    if (row.doubt) return { reason: describeDoubt(row.doubt), isDoubt: true };
    return row === first ? undefined : { reason: t`This name is on the list more than once.`, isDoubt: true };
  });
}

/** Set where the rows that were read differ from the footer's total, until the preview's `count` agrees. */
export function totalWarning({ total, rows }: FoundClass, count: number): string | undefined {
  if (total === undefined || total === rows.length || total === count) return undefined;
  return t`The list gives its total as ${total}, but the rows here come to ${count}.`;
}
