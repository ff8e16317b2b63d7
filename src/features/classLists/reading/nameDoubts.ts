import { fullName, type StudentFields } from '@/features/students/student';
import { ascendingShare, isGender, isName, share } from './cells';
import { startsWithMonth } from './furniture';
import { headingOf } from './headings';
import type { Doubt } from './types';

// Windows-1254 or UTF-8 text that was decoded as Windows-1252 before the file was saved.
const MOJIBAKE = /[þýðÞÝÐ]|[ÃÄÅ][^\x20-\x7e]/;
const NAME_PARTICLE = /^(al|el|bin|bint|ibn|van|von|de|der|da|di|oğlu|kızı)(-|$)/;

const MIN_ORDERED_ROWS = 6;

const getWords = (student: StudentFields): string[] => fullName(student).split(' ');
const isLowerCaseWord = (word: string): boolean => /^\p{Ll}/u.test(word) && !NAME_PARTICLE.test(word);

/** A title such as "23 Nisan Korosu" reads as a student, but breaks the order of the numbers below it. */
function startsWithNumberedTitle(students: StudentFields[]): boolean {
  const [first, ...rest] = students.map(({ schoolNo }) => schoolNo);
  return rest.length >= MIN_ORDERED_ROWS && ascendingShare(rest) === 1 && Number(first) > Number(rest[0]);
}

/** Returns, for each student, why the name does not look like a name or like the rest of the list. */
export function findNameDoubts(
  students: (StudentFields & { isSplitGuessed?: boolean })[],
): (Doubt | undefined)[] {
  const names = students.map(getWords);
  const isCapitalisedList = share(names, (words) => !words.some(isLowerCaseWord)) >= 0.7;
  const hasSurnames = share(names, (words) => words.length > 1) >= 0.7;
  const hasTwoNamesPerRow = names.length > 2 && share(names, (words) => words.length > 3) > 0.9;

  return students.map((student) => {
    const name = fullName(student);
    const words = getWords(student);
    if (!name) return undefined;
    const endsWithLoneLetter = / \p{L}$/u.test(name);
    if (!isName(name) || MOJIBAKE.test(name) || endsWithLoneLetter) return 'name';

    const repeatsSurname = words.slice(1, -2).includes(words.at(-1) ?? '');
    if (student.isSplitGuessed && (hasTwoNamesPerRow || repeatsSurname)) return 'otherNames';
    const mayBeTitle = student === students[0] && student.isSplitGuessed && startsWithMonth(name);
    if (mayBeTitle && startsWithNumberedTitle(students)) return 'notAStudent';

    const lowerCaseIndex = words.findIndex(isLowerCaseWord);
    const isSentence = lowerCaseIndex > 0 && (words.length > 4 || /\p{L}{3}\.$/u.test(name));
    if (isSentence || headingOf(name) || isGender(name)) return 'notAStudent';
    if (student.schoolNo) return isCapitalisedList && lowerCaseIndex > 1 ? 'name' : undefined;

    const isOutlier = (isCapitalisedList && lowerCaseIndex > 0) || (hasSurnames && words.length === 1);
    // Greetings, titles and unknown headings stand at either end of a list.
    const isAtEnd = student === students[0] || student === students.at(-1);
    return isOutlier && (isAtEnd || words.length > 2) ? 'notAStudent' : undefined;
  });
}
