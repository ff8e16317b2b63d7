import { TOP_GRADE } from '@/features/classes/grades';
import { fold } from '@/lib/text';
import { plainWords } from './cells';
import type { Title } from './types';

const GRADE = '(?<![a-z\\d])(\\d{1,2}|hazirlik|haz|ana ?sinifi|ana)';
const BRANCH = '([a-z])(?![a-z\\d])';

// Each gives the grade, what stands between, and last the branch.
const E_OKUL = new RegExp(`${GRADE}\\.? ?(?:sinifi?)?([^/\\d]{0,60})/ ?([a-z]{1,12}\\d?)(?= sube)`);
const WORDED = new RegExp(`${GRADE}\\.? ?(?:sinifi?)?()[ /,–-]*(?:sube(?:si)? ?:? ?)?(?<![a-z])${BRANCH}`);
const SHORT = new RegExp(`${GRADE}() ?[/._–-]? ?(?<![a-z])${BRANCH}`);
const GRADE_ONLY = /(?<![a-z\d])(\d{1,2})\.? ?sinif|\bgrade (\d{1,2})\b/;

const validGrade = (grade: number): number | undefined =>
  grade >= 1 && grade <= TOP_GRADE ? grade : undefined;

// 10/I and 10/İ are two classes, so the branch is taken from the text as written.
const upperCase = (text: string): string => text.replace(/i/g, 'İ').toUpperCase();

/** The class that a title, a sheet's name or a file's name speaks of. */
export function parseTitle(source: string): Title | undefined {
  const text = source.normalize('NFC').replace(/\p{M}/gu, '').replace(/\s+/g, ' ');
  const folded = fold(text);
  for (const pattern of [E_OKUL, WORDED, SHORT]) {
    const match = pattern.exec(folded);
    if (!match) continue;
    const [whole, level = '', between = '', letters = ''] = match;
    const grade = validGrade(Number(level));
    if (/\d/.test(level) && !grade) continue;
    const end = match.index + whole.length;
    const programme = /\b([a-z]{2,5}) ?- ?$/.exec(folded.slice(0, match.index))?.[1] ?? '';
    return {
      name: `${grade ?? (level.startsWith('haz') ? 'Hazırlık' : 'Anasınıfı')}-${upperCase(text.slice(end - letters.length, end))}`,
      grade,
      stream: plainWords(`${programme} ${between}`),
    };
  }
  const [, turkish, english] = GRADE_ONLY.exec(folded) ?? [];
  const grade = validGrade(Number(turkish ?? english));
  return grade ? { name: '', grade, stream: '' } : undefined;
}

/** A cell that holds a class and nothing else. */
export function isClassLabel(cell: string): boolean {
  return /^\d{1,2} ?[/.–-]? ?\p{L}$/u.test(cell) || (/subesi/.test(fold(cell)) && !!parseTitle(cell));
}
