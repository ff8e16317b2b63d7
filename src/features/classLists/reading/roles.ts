import { TOP_GRADE } from '@/features/classes/grades';
import { ascendingShare, asNumber, isSequence, share } from './cells';
import type { Column } from './columns';
import type { Heading, ListTable, Role } from './types';

type Cast = Partial<Record<Role, Column>>;

// Fewer rows than this may run 1, 2, 3 or all have two given names by chance.
const ENOUGH_ROWS = 5;

const filled = (column: Column): string[] => column.values.filter(Boolean);
const numbersOf = (column: Column): number[] => filled(column).map((cell) => Number(asNumber(cell)));
const severalWords = (column: Column): number => share(filled(column), (cell) => /\s/.test(cell));
const variety = (column: Column): number => new Set(filled(column)).size / filled(column).length;
const isUpperCaseColumn = (column: Column): boolean =>
  share(filled(column), (cell) => cell === cell.toUpperCase()) > 0.5;
const holdsNames = (column: Column): boolean =>
  column.kind === 'names' && share(column.values, Boolean) > 0.5;

function nameColumns(columns: Column[]): Cast {
  const headed = (heading: Heading): Column | undefined =>
    columns.find((column) => column.heading === heading);
  const [firstName, lastName] = [headed('firstName'), headed('lastName')];
  if (firstName && lastName) return { firstName, lastName };

  const main =
    headed('fullName') ??
    headed('surnameFirst') ??
    firstName ??
    columns.find((column) => !column.heading && holdsNames(column));
  if (!main) return { lastName };

  const beside = columns[columns.indexOf(main) + 1];
  const next = lastName ?? (beside && !beside.heading && holdsNames(beside) ? beside : undefined);
  const isSurnameFirst = main.heading === 'surnameFirst';
  // Beside a column of whole names stands someone else's name.
  const isWhole =
    !next ||
    (severalWords(main) > 0.9 &&
      !lastName &&
      (main.values.length >= ENOUGH_ROWS || severalWords(next) > 0.9));
  if (isWhole) return isSurnameFirst ? { surnameFirst: main } : { fullName: main };
  if (main.heading === 'fullName' && severalWords(main) > 0.9) return { fullName: main };
  // By Turkish convention, the only name in upper case is the surname.
  const isSurnameByCase = !main.heading && !lastName && isUpperCaseColumn(main) && !isUpperCaseColumn(next);
  return isSurnameFirst || isSurnameByCase
    ? { lastName: main, firstName: next }
    : { firstName: main, lastName: next };
}

function countsRows(column: Column): boolean {
  const numbers = numbersOf(column);
  const isShuffled = variety(column) === 1 && numbers.every((value) => value >= 1 && value <= numbers.length);
  const isPunctuated = filled(column).every((cell) => /[.)]$/.test(cell));
  return (
    (numbers.length >= ENOUGH_ROWS || isPunctuated) &&
    (isShuffled || (numbers[0] === 1 && isSequence(column.values)))
  );
}

/** After the names stand marks and telephones too, so a number there must look like neither. */
function numberAfterNames(columns: Column[]): Column | undefined {
  const [column, ...others] = columns;
  if (!column || variety(column) < 1) return undefined;
  const isInOrder = others.length === 0 && ascendingShare(column.values) === 1;
  return isInOrder || numbersOf(column).some((value) => value > 100) ? column : undefined;
}

function numberColumns(columns: Column[], namesAt: number): Cast & { guessed?: boolean } {
  const free = columns.filter(
    (column) =>
      !column.heading && column.kind === 'numbers' && share(numbersOf(column), (value) => value >= 1e9) < 0.5,
  );
  const named = columns.filter(({ heading, kind }) => heading === 'schoolNo' && kind !== 'ids');
  const unsure = columns.filter(
    (column) =>
      (column.heading === 'number' && column.kind !== 'ids') ||
      (free.includes(column) &&
        column.from < namesAt &&
        (variety(column) >= 0.5 || isSequence(column.values))),
  );
  const counter = columns.find(({ heading }) => heading === 'counter');
  const running = unsure.find((column) => isSequence(column.values));
  const trailing = numberAfterNames(free.filter(({ from }) => from > namesAt));

  if (named.length > 0)
    return { counter: counter ?? running, schoolNo: named.find((column) => !countsRows(column)) ?? named[0] };
  if (counter) return { counter, schoolNo: unsure[0] ?? trailing };
  if (unsure.length > 1) {
    const first = unsure.find(countsRows) ?? unsure[0];
    return { counter: first, schoolNo: unsure.find((column) => column !== first) };
  }
  const [only] = unsure;
  const startsAtOne = only && numbersOf(only)[0] === 1 && isSequence(only.values);
  return only && (countsRows(only) || (trailing && startsAtOne))
    ? { counter: only, schoolNo: trailing, guessed: !trailing }
    : { schoolNo: only ?? trailing };
}

/** Finds adjacent columns without headings that hold a grade and a branch letter. */
function findGradeAndBranch(columns: Column[]): Column[] {
  const isGrade = (column: Column): boolean =>
    variety(column) <= 0.5 && numbersOf(column).every((value) => value >= 1 && value <= TOP_GRADE);
  const isBranch = (column?: Column): boolean =>
    column?.kind === 'mixed' && !column.heading && filled(column).every((cell) => /^\p{Lu}$/u.test(cell));
  const gradeIndex = columns.findIndex(
    (column, index) => !column.heading && isBranch(columns[index + 1]) && isGrade(column),
  );
  return gradeIndex < 0 ? [] : columns.slice(gradeIndex, gradeIndex + 2);
}

/** What each column holds: by its heading where it has one, and otherwise by its content. */
export function assignRoles(columns: Column[]): Omit<ListTable, 'rows'> {
  const gradeAndBranch = findGradeAndBranch(columns);
  const names = nameColumns(columns);
  const namesAt = Math.min(...Object.values(names).map((column) => column?.from ?? Infinity));
  const otherColumns = columns.filter((column) => !gradeAndBranch.includes(column));
  const { guessed = false, ...numbers } = numberColumns(otherColumns, namesAt);
  const cast = Object.entries({ ...names, ...numbers }) as [Role, Column | undefined][];
  const roles = columns.map((column): Role => {
    if (gradeAndBranch.includes(column)) return 'className';
    const isClass = column.heading === 'className' || (!column.heading && column.kind === 'classes');
    return cast.find(([, own]) => own === column)?.[0] ?? (isClass ? 'className' : 'other');
  });
  return { roles, counterIsGuess: guessed };
}
