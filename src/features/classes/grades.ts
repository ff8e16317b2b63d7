import { t } from '@lingui/core/macro';
import type { Option } from '@/components/fields/Select';
import { range } from '@/lib/collections';

export const TOP_GRADE = 12;

export function gradeName(grade: number): string {
  return t`Grade ${grade}`;
}

export function gradeOptions(): Option<number>[] {
  return range(1, TOP_GRADE).map((value) => ({ value, label: gradeName(value) }));
}

/** 7 for "7-A". */
export function gradeInName(name: string): number | undefined {
  const grade = Number(/^\s*(\d+)/.exec(name)?.[1]);
  return grade >= 1 && grade <= TOP_GRADE ? grade : undefined;
}

/** Grades 1–4 report by level labels, not by rank. */
export function isPrimary(grade: number): boolean {
  return grade <= 4;
}
