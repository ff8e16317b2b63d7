import { t } from '@lingui/core/macro';
import { LIMITS } from '@/config/limits';
import type { FoundClass } from './reading/types';

/** The refusal for a list that is too long for one import. */
export function sizeRefusal(count: number): string | undefined {
  const limit = LIMITS.studentsPerImport;
  return count > limit
    ? t`This list has ${count} students. One import takes at most ${limit} for a class.`
    : undefined;
}

/** Where a photo's columns did not line up, a student's two names may be a row each. */
export function refusalOf({ rows }: FoundClass): string | undefined {
  const unaligned = rows.filter(({ doubt }) => doubt === 'unaligned').length;
  return sizeRefusal(rows.length - Math.floor(unaligned / 2));
}
