import type { Absences } from '@/features/attendance/repository';
import type { Counts } from '@/features/participation/counts';
import type { Criterion, Level } from '@/features/scales/scale';
import { levelOf, meanOf, meanPercent, topPoints } from '@/features/scales/score';
import { type Period, rangeOf } from '@/features/schoolYear/calendar';
import { isOnRoll, type Student } from '@/features/students/student';
import { sum } from '@/lib/collections';
import { isWithin } from '@/lib/dates';
import { levelSwatches, type Swatch } from '@/theme/tokens';
import type { ClassRecord, Result, ScoredItem } from './classRecord';

export interface SummaryItem extends ScoredItem {
  /** The class average, out of `outOf`. */
  average: number | null;
}

export interface SummaryRow {
  student: Student;
  /** One for each of the summary's items; undefined where the student is not on its sheet. */
  results: (Result | undefined)[];
  /** A percentage. */
  average: number | null;
  /** Ties share a rank. Null without an average. */
  rank: number | null;
  participation: Counts;
  absences: Absences;
}

/** How many students' averages are at least `from` and below the next band's. */
export interface Band {
  from: number;
  label: string;
  count: number;
}

export interface Summary {
  /** The period's rounds and tasks that have a score. */
  items: SummaryItem[];
  /** In the class's order. One who left stays while they have a score in the period. */
  rows: SummaryRow[];
  /** The mean of the students' averages. */
  average: number | null;
  spread: Band[];
}

export interface GivenMark {
  item: ScoredItem;
  criterion: Criterion;
  level: Level;
}

const BAND_STARTS = [0, 45, 55, 70, 85];

function spreadOf(averages: number[]): Band[] {
  return BAND_STARTS.map((from, index) => {
    const next = BAND_STARTS[index + 1] ?? 101;
    return {
      from,
      label: `${from}–${next - 1}`,
      count: averages.filter((value) => value >= from && value < next).length,
    };
  });
}

/** A percentage's colour, by its band. */
export function bandSwatch(percent: number): Swatch | undefined {
  return levelSwatches[BAND_STARTS.filter((from) => percent >= from).length - 1];
}

/** "34/36": how many students have a score. */
export function assessedShare(rows: SummaryRow[]): string {
  return `${rows.filter(({ average }) => average !== null).length}/${rows.length}`;
}

export function countsIn(
  record: ClassRecord,
  period: Period,
  studentId: string,
): Pick<SummaryRow, 'participation' | 'absences'> {
  const terms = period === 'year' ? [record.terms[1], record.terms[2]] : [record.terms[period]];
  const taps = terms.flatMap((term) => term.participation.get(studentId) ?? []);
  const days = terms.flatMap((term) => term.absences.get(studentId) ?? []);
  return {
    participation: { plus: sum(taps.map(({ plus }) => plus)), minus: sum(taps.map(({ minus }) => minus)) },
    absences: { absent: sum(days.map(({ absent }) => absent)), late: sum(days.map(({ late }) => late)) },
  };
}

export function summarise(record: ClassRecord, period: Period): Summary {
  const range = rangeOf(record.schoolClass.year, period);
  const items = record.items
    .filter((item) => isWithin(item.date, range))
    .map((item) => ({ ...item, average: meanOf(item.results.map(({ score }) => score)) }))
    .filter((item) => item.average !== null);
  const sheets = items.map((item) => new Map(item.results.map((result) => [result.student.id, result])));

  const unranked = record.students
    .map((student) => {
      const results = sheets.map((sheet) => sheet.get(student.id));
      const scores = items.flatMap(({ outOf }, index) => {
        const value = results[index]?.score ?? null;
        return value === null ? [] : [{ value, outOf }];
      });
      return { student, results, average: meanPercent(scores), ...countsIn(record, period, student.id) };
    })
    .filter(({ student, average }) => isOnRoll(student, range.end) || average !== null);

  const averages = unranked.flatMap(({ average }) => average ?? []);
  const rankOf = (average: number | null): number | null =>
    average === null ? null : 1 + averages.filter((other) => other > average).length;
  return {
    items,
    rows: unranked.map((row) => ({ ...row, rank: rankOf(row.average) })),
    average: meanOf(averages),
    spread: spreadOf(averages),
  };
}

/** Every mark behind a student's scores in the summary. Work that was not handed in has none. */
export function marksOf({ items }: Summary, { results }: SummaryRow): GivenMark[] {
  const given: GivenMark[] = [];
  items.forEach((item, index) => {
    const result = results[index];
    if (!result || result.progress?.notHandedIn) return;
    for (const criterion of item.scale?.criteria ?? []) {
      const level = levelOf(criterion, result.marks);
      if (level) given.push({ item, criterion, level });
    }
  });
  return given;
}

/** The label that grades 1–4 lead with: that of the student's middle mark. A checklist's Yes and No are no levels. */
export function usualLevel(summary: Summary, row: SummaryRow): string | null {
  const height = ({ criterion, level }: GivenMark): number => level.points / topPoints(criterion);
  const marks = marksOf(summary, row)
    .filter(({ item }) => item.scale?.type !== 'checklist')
    .sort((a, b) => height(a) - height(b));
  return marks[Math.floor(marks.length / 2)]?.level.label ?? null;
}
