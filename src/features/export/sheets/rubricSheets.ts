import { t } from '@lingui/core/macro';
import type { ClassInYear } from '@/features/classes/repository';
import type { ScoredItem } from '@/features/reports/classRecord';
import type { Level, Scale } from '@/features/scales/scale';
import { countAssessed, levelOf, type Marks } from '@/features/scales/score';
import { range } from '@/lib/collections';
import { type Cell, type Column, paragraph, type Sheet, type Table, table } from '@/lib/documents/document';
import { formatNumber } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { inSchoolNoOrder, studentCaption, teacherSignature } from './frame';
import { levelKey } from './legend';
import { countedMarks, itemCaption, itemHeading } from './scaleSheet';

const TICK = '✓';
const UPRIGHT_LEVELS = 5;

const levelName = ({ label, points }: Level, between = ' '): string =>
  `${label}${between}(${formatNumber(points)})`;
const mostLevels = ({ criteria }: Scale): number => Math.max(...criteria.map(({ levels }) => levels.length));

function rubricTable(scale: Scale, marks: Marks): Table {
  const { criteria } = scale;
  // Levels that all criteria share head the columns. Otherwise each cell names its own.
  const shared = new Set(criteria.map(levelKey)).size === 1 ? criteria[0]?.levels : undefined;
  const ticksOnly =
    !!shared && criteria.every(({ levels }) => levels.every(({ description }) => !description));
  const places = range(0, mostLevels(scale) - 1);

  function cell(level: Level | undefined, isGiven: boolean): Cell {
    if (!level) return null;
    if (ticksOnly) return isGiven ? TICK : null;
    const words = [!shared && levelName(level), level.description].filter(Boolean).join('\n');
    return isGiven ? { chosen: `${TICK} ${words}` } : words;
  }

  const levelColumns = places.map((place): Column => {
    const [level, number] = [shared?.[place], place + 1];
    return {
      kind: ticksOnly ? 'figure' : 'prose',
      title: level ? levelName(level, '\n') : t`Level ${number}`,
    };
  });
  return table(
    [
      { kind: 'prose', title: t`Criterion`, bold: !ticksOnly },
      ...levelColumns,
      { kind: 'figure', title: t`Points`, bold: true },
    ],
    criteria.map((criterion, index) => {
      const given = levelOf(criterion, marks);
      const cells = places.map((place) => cell(criterion.levels[place], criterion.levels[place] === given));
      return [`${index + 1}. ${criterion.title}`, ...cells, given?.points ?? null];
    }),
  );
}

/** A page for each student, with the levels that they were given ticked. */
export function rubricSheets(schoolClass: ClassInYear, item: ScoredItem, scale: Scale): Sheet[] {
  const total = scale.criteria.length;
  return inSchoolNoOrder(item.results).map((result) => {
    const { student, score, progress } = result;
    const marks = countedMarks(result);
    const assessed = countAssessed(scale, marks);
    const outcome = dotted(
      `${t`Score`}: ${formatNumber(score)} / ${item.outOf}`,
      progress?.notHandedIn && t`Not handed in`,
      assessed > 0 && assessed < total && t`Criteria assessed: ${assessed}/${total}`,
    );
    return {
      landscape: mostLevels(scale) > UPRIGHT_LEVELS,
      heading: [...itemHeading(schoolClass, item), studentCaption(student)],
      caption: itemCaption(item),
      blocks: [
        ...(progress?.topic ? [paragraph(`${t`Topic`}: ${progress.topic}`)] : []),
        rubricTable(scale, marks),
        paragraph(outcome, 'title'),
      ],
      signatures: [[], teacherSignature(schoolClass)],
    };
  });
}
