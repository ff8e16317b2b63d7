import { classSchema } from '@/features/classes/classSchema';
import { fold } from '@/lib/text';
import { compareWithClass } from '../compare';
import { sizeRefusal } from '../limit';
import { findProblems, type Problem } from '../problems';
import { asNumber, share } from '../reading/cells';
import { type ListRow, listRows } from '../reading/listRows';
import type { FoundClass, Role } from '../reading/types';
import type { ClassImport, ClassWithRoll, ImportTargets } from '../repository';

/** A found class as the teacher has corrected it so far. */
export interface Draft {
  found: FoundClass;
  name: string;
  grade?: number;
  rows: ListRow[];
  leaverIds: string[];
}

export interface Review extends Omit<ClassImport, 'target'> {
  /** Missing while a new class lacks its name or grade. */
  target?: ClassImport['target'];
  existing?: ClassWithRoll;
  problems: (Problem | undefined)[];
  errors: { name?: string; gradeLevel?: string };
  /** The positions of the rows that the teacher must fix, drop or answer. */
  open: number[];
  isReady: boolean;
}

export const withRoles = (found: FoundClass, roles: Role[]): FoundClass => ({
  ...found,
  roles,
  counterIsGuess: false,
});

export function withCounterAsNumber(found: FoundClass): FoundClass {
  return withRoles(
    found,
    found.roles.map((role) => (role === 'counter' ? 'schoolNo' : role)),
  );
}

/** Numbers that run 1, 2, 3… are school numbers after all if the class already goes by them. */
export function startDraft(read: FoundClass, into?: ClassWithRoll): Draft {
  const counters = read.rows.map(({ cells }) => Number(asNumber(cells[read.roles.indexOf('counter')] ?? '')));
  const numbered = into?.roll.filter(({ schoolNo }) => schoolNo) ?? [];
  const areInUse =
    read.counterIsGuess && share(numbered, ({ schoolNo }) => counters.includes(Number(schoolNo))) > 0.8;
  const found = areInUse ? withCounterAsNumber(read) : read;
  return { found, name: found.name, grade: found.grade, rows: listRows(found), leaverIds: [] };
}

// "7/A" and "7-a" are one class, but 10-I and 10-İ are two.
const classKey = (name: string): string =>
  name
    .replace(/i/g, 'İ')
    .toUpperCase()
    .replace(/[\s/.-]/g, '');

/** `into` is the class being imported into or, from Home, the subject of the classes to create. */
export function reviewDraft(
  draft: Draft,
  { schoolYear, classes }: ImportTargets,
  into: ClassWithRoll | string,
): Review {
  const subject = typeof into === 'string' ? into.trim() : into.subject;
  const namesakes = classes.filter(({ name }) => classKey(name) === classKey(draft.name));
  const existing =
    typeof into === 'string' ? namesakes.find((other) => fold(other.subject) === fold(subject)) : into;
  const fields = existing
    ? undefined
    : classSchema.safeParse({ name: draft.name, subject, gradeLevel: draft.grade, schoolYear });
  const target = existing?.id ?? fields?.data;

  const comparison = compareWithClass(draft.rows, existing?.roll ?? []);
  const problems = findProblems(draft.rows);
  const open = comparison.matches.flatMap(({ status }, index) =>
    problems[index] || status === 'unsure' ? index : [],
  );
  return {
    ...comparison,
    target,
    existing,
    leaverIds: draft.leaverIds,
    classmates: namesakes.flatMap(({ roll }) => roll),
    problems,
    errors: Object.fromEntries(fields?.error?.issues.map(({ path, message }) => [path[0], message]) ?? []),
    open,
    isReady: !!target && open.length === 0 && draft.rows.length > 0 && !sizeRefusal(draft.rows.length),
  };
}
