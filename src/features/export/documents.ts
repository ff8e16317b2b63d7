import { t } from '@lingui/core/macro';
import { classTitle } from '@/features/classes/classTitle';
import type { ClassInYear } from '@/features/classes/repository';
import { summarise, type Summary } from '@/features/reports/summary';
import type { Period } from '@/features/schoolYear/calendar';
import { periodName } from '@/features/schoolYear/periodName';
import { fullName } from '@/features/students/student';
import type { Document, Sheet } from '@/lib/documents/document';
import { type Choice, kindName } from './choice';
import type { Material } from './repository';
import { meetingSheet } from './sheets/meetingSheet';
import { planSheet } from './sheets/planSheet';
import { rubricSheets } from './sheets/rubricSheets';
import { blankSheet, scaleSheet } from './sheets/scaleSheet';
import { studentSheet } from './sheets/studentSheet';
import { summarySheet } from './sheets/summarySheet';

/** The chosen document, or undefined while the class has nothing to make it of. */
export function classDocument(
  material: Material,
  choice: Choice,
  tickedNoteIds: string[],
): Document | undefined {
  const { schoolClass, students, plan } = material;
  const { kind, item, scale, student, period } = choice;
  const named = (name: string, ...sheets: Sheet[]): Document | undefined =>
    sheets.length ? { title: `${classTitle(schoolClass)} - ${name}`, sheets } : undefined;

  if (kind === 'plan') return plan.length ? named(kindName(kind), planSheet(schoolClass, plan)) : undefined;
  if (students.length === 0) return undefined;
  switch (kind) {
    case 'scale':
    case 'task':
      return item && named(`${item.title} - ${item.date}`, scaleSheet(schoolClass, item));
    case 'rubrics':
      return item?.scale
        ? named(`${item.title} - ${kindName(kind)}`, ...rubricSheets(schoolClass, item, item.scale))
        : undefined;
    case 'blank':
      return (
        scale && named(`${scale.name} - ${kindName(kind)}`, blankSheet(schoolClass, scale, students, period))
      );
    case 'summary':
      return named(
        `${kindName(kind)} - ${periodName(period)}`,
        summarySheet(schoolClass, summarise(material, period), period),
      );
    case 'meeting':
      return (
        student &&
        named(`${fullName(student)} - ${kindName(kind)}`, meetingSheet(schoolClass, student, choice.meeting))
      );
    case 'student': {
      const notes = choice.notes.filter(({ id }) => tickedNoteIds.includes(id));
      const about = { schoolClass, summary: summarise(material, period), period, plan, notes };
      return (
        student && named(`${fullName(student)} - ${kindName(kind)}`, studentSheet({ ...about, student }))
      );
    }
  }
}

export interface ClassTerm {
  schoolClass: ClassInYear;
  summary: Summary;
}

/** Class after class, every round and task of the period that has a score. */
export function termDocument(
  classes: ClassTerm[],
  period: Period,
  withSummaries: boolean,
): Document | undefined {
  const sheets = classes.flatMap(({ schoolClass, summary }) => [
    ...summary.items.map((item) => scaleSheet(schoolClass, item)),
    ...(withSummaries && summary.items.length ? [summarySheet(schoolClass, summary, period)] : []),
  ]);
  const title = `${classes[0]?.schoolClass.schoolYear} ${periodName(period)} - ${t`Scales and tasks`}`;
  return sheets.length ? { title, sheets } : undefined;
}
