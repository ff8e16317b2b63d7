import { t } from '@lingui/core/macro';
import type { ClassInYear } from '@/features/classes/repository';
import type { Result, ScoredItem } from '@/features/reports/classRecord';
import type { Scale } from '@/features/scales/scale';
import { countAssessed, levelOf, type Marks, meanOf } from '@/features/scales/score';
import { type Period, termOf } from '@/features/schoolYear/calendar';
import type { Student } from '@/features/students/student';
import { taskKindName } from '@/features/tasks/wording';
import { formatDay } from '@/lib/dates';
import { type Cell, type Column, paragraph, type Sheet, table } from '@/lib/documents/document';
import { NO_FIGURE } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { approval, DOTTED_LINE, headingOf, studentColumns, studentRows } from './frame';
import { legendOf } from './legend';

/** The most criteria on an upright page. */
const UPRIGHT = { plain: 20, withTopics: 12 };

/** Work that was not handed in scores 0, whatever it had been given before. */
export function countedMarks({ marks, progress }: Result): Marks {
  return progress?.notHandedIn ? {} : marks;
}

export function countPartlyAssessed({ scale, results }: ScoredItem): number {
  if (!scale) return 0;
  const counts = results.map((result) => countAssessed(scale, countedMarks(result)));
  return counts.filter((count) => count > 0 && count < scale.criteria.length).length;
}

export function itemHeading(schoolClass: ClassInYear, { task, scale, date }: ScoredItem): string[] {
  return headingOf(schoolClass, termOf(schoolClass.year, date), task?.title ?? scale?.name ?? '');
}

export function itemCaption({ task, scale, round, date, outOf }: ScoredItem): string {
  const about = task ? dotted(taskKindName(task.kind), scale?.name) : round?.title;
  return dotted(about, formatDay(date, 'numeric'), t`Scores out of ${outOf}`);
}

function markColumns(scale: Scale | null): Column[] {
  const criteria = (scale?.criteria ?? []).map(({ title, groupTitle }, index): Column => ({
    kind: 'turned',
    title: `${index + 1}. ${title}`,
    group: groupTitle ?? undefined,
  }));
  return [...criteria, { kind: 'figure', title: t`Score`, bold: true }];
}

/** A round of a scale, or a task, as it is handed in for signature. */
export function scaleSheet(schoolClass: ClassInYear, item: ScoredItem): Sheet {
  const { scale, results } = item;
  const criteria = scale?.criteria ?? [];
  const topicOf = ({ progress }: Result): string =>
    dotted(progress?.topic, progress?.notHandedIn && t`Not handed in`);
  const topics: Column[] = results.some(topicOf) ? [{ kind: 'name', title: t`Topic` }] : [];

  const rows = studentRows(results, (result) => [
    ...topics.map(() => topicOf(result)),
    ...criteria.map((criterion) => levelOf(criterion, countedMarks(result))?.points ?? null),
    result.score ?? NO_FIGURE,
  ]);
  const average: Cell[] = [
    ...[null, null, t`Class average`],
    ...[...topics, ...criteria].map(() => null),
    meanOf(results.map(({ score }) => score)) ?? NO_FIGURE,
  ];
  const notes = [
    ...(scale ? legendOf(scale) : []),
    ...(countPartlyAssessed(item)
      ? [t`An empty cell was not assessed, and does not count towards the score.`]
      : []),
  ];

  return {
    landscape: criteria.length > (topics.length ? UPRIGHT.withTopics : UPRIGHT.plain),
    heading: itemHeading(schoolClass, item),
    caption: itemCaption(item),
    blocks: [
      table([...studentColumns(), ...topics, ...markColumns(scale)], [...rows, average]),
      ...notes.map((note) => paragraph(note, 'small')),
    ],
    signatures: approval(schoolClass),
  };
}

/** The same sheet without marks, for marking on paper. */
export function blankSheet(
  schoolClass: ClassInYear,
  scale: Scale,
  students: Student[],
  period: Period,
): Sheet {
  const outOf = scale.maxScore;
  const present = students.filter(({ active }) => active).map((student) => ({ student }));
  return {
    landscape: scale.criteria.length > UPRIGHT.plain,
    heading: headingOf(schoolClass, period, scale.name),
    caption: dotted(`${t`Date`}: ${DOTTED_LINE}`, t`Scores out of ${outOf}`),
    blocks: [
      table(
        [...studentColumns(), ...markColumns(scale)],
        studentRows(present, () => []),
      ),
      ...legendOf(scale).map((line) => paragraph(line, 'small')),
    ],
    signatures: approval(schoolClass),
  };
}
