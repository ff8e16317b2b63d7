import type { SchoolClass } from '@/features/classes/repository';
import type { Calendar } from '@/features/schoolYear/calendar';
import { fold } from '@/lib/text';
import { type PlanDraft, previewWeeks } from './draft';

/** What the preview imports. */
export interface ImportSelection {
  /** Every plan in the file, with the teacher's corrections. */
  drafts: PlanDraft[];
  selected: PlanDraft;
  /** The calendar in which the weeks are dated. */
  calendar: Calendar;
}

export interface CopyTarget {
  schoolClass: SchoolClass;
  draft: PlanDraft;
  /** Whether `draft` matches the class's subject and grade. */
  isSuggested: boolean;
}

/** The file's plan for `grade`, if there is exactly one and it has no red row. */
function findGradeDraft({ drafts, calendar }: ImportSelection, grade: number): PlanDraft | undefined {
  const [draft, ...others] = drafts.filter((candidate) => candidate.grade === grade);
  if (!draft || others.length > 0) return undefined;
  const weeks = previewWeeks(draft, calendar);
  return weeks.length > 0 && weeks.every((week) => !week.problem) ? draft : undefined;
}

/** Pairs each class but `source` with its own grade's plan from the file, or else with the selected plan. */
export function listCopyTargets(
  source: SchoolClass,
  classes: readonly SchoolClass[],
  selection: ImportSelection,
): CopyTarget[] {
  return classes
    .filter(({ id }) => id !== source.id)
    .map((schoolClass) => {
      const { gradeLevel, subject } = schoolClass;
      const draft =
        gradeLevel === source.gradeLevel ? selection.selected : findGradeDraft(selection, gradeLevel);
      const isSuggested = draft !== undefined && fold(subject) === fold(source.subject);
      return { schoolClass, draft: draft ?? selection.selected, isSuggested };
    });
}
