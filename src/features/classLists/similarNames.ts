import { fullName, type StudentFields } from '@/features/students/student';
import { fold } from '@/lib/text';

const wordsOf = (person: StudentFields): string[] => fold(fullName(person)).match(/[\p{L}\d]+/gu) ?? [];

/** A name without its case, accents and spacing. */
export function nameKey(person: StudentFields): string {
  return wordsOf(person).join('');
}

function isOneSlipApart(a: string, b: string): boolean {
  const at = [...a].findIndex((letter, index) => letter !== b[index]);
  if (at < 0) return b.length - a.length <= 1;
  return [b.slice(at), b.slice(at + 1)].includes(a.slice(at + 1)) || a.slice(at) === b.slice(at + 1);
}

function isSameWord(a: string, b: string): boolean {
  const shorter = Math.min(a.length, b.length);
  if (shorter === 1) return a[0] === b[0];
  // Ece and Efe are two children.
  return shorter < 5 ? a === b : isOneSlipApart(a, b);
}

/** A slip, an initial or a second given name apart. Sharing only a surname or a first name is not enough. */
export function haveSimilarNames(a: StudentFields, b: StudentFields): boolean {
  const [fewer = [], more = []] = [wordsOf(a), wordsOf(b)].sort((x, y) => x.length - y.length);
  return fewer.length > 0 && fewer.every((word) => more.some((other) => isSameWord(word, other)));
}
