import { plural, t } from '@lingui/core/macro';

export function studentCount(count: number): string {
  return plural(count, { one: '# student', other: '# students' });
}

/** A class without a title goes by its place in the file. */
export function classLabel(name: string, index: number): string {
  const position = index + 1;
  return name || t`List ${position}`;
}
