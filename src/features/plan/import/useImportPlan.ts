import { plural, t } from '@lingui/core/macro';
import { pickMany } from '@/components/dialogs/pickers';
import { classTitle } from '@/features/classes/classTitle';
import { listClasses, type SchoolClass } from '@/features/classes/repository';
import type { Calendar } from '@/features/schoolYear/calendar';
import { useServices } from '@/hooks/useServices';
import { toast } from '@/lib/toast';
import { carryOver } from '../carryOver';
import type { PlanRow } from '../plan';
import { useChangePlan } from '../useChangePlan';
import { useSavePlanCopies } from '../useCopyPlan';
import { rowsOfWeek } from '../weekEdits';
import { type CopyTarget, type ImportSelection, listCopyTargets } from './copyTargets';
import { finalWeeks, type PlanDraft, previewWeeks } from './draft';

function buildRows(classId: string, draft: PlanDraft, calendar: Calendar): PlanRow[] {
  return finalWeeks(previewWeeks(draft, calendar)).flatMap((week) => rowsOfWeek(classId, week));
}

async function pickTargets(
  targets: CopyTarget[],
  selected: PlanDraft,
  importSummary: string,
): Promise<CopyTarget[]> {
  const suggested = targets.filter((target) => target.isSuggested);
  if (suggested.length === 0) return [];

  const usesOtherSheets = targets.some(({ draft }) => draft !== selected);
  const classIds = await pickMany({
    title: importSummary,
    message: usesOtherSheets
      ? t`Copy the plan to other classes too? Each gets the sheet named under it.`
      : t`Copy the plan to other classes too?`,
    icon: 'copy',
    action: t`Copy`,
    options: targets.map(({ schoolClass, draft }) => ({
      value: schoolClass.id,
      label: classTitle(schoolClass),
      hint: usesOtherSheets ? draft.name : undefined,
    })),
    ticked: suggested.map(({ schoolClass }) => schoolClass.id),
  });
  return targets.filter(({ schoolClass }) => classIds?.includes(schoolClass.id));
}

/** Saves the selected plan for `source`, then offers the file to the other classes. Resolves to whether it saved. */
export function useImportPlan(source: SchoolClass): (selection: ImportSelection) => Promise<boolean> {
  const { database } = useServices();
  const changePlan = useChangePlan(source.id);
  const saveCopies = useSavePlanCopies();

  return async (selection) => {
    const { selected, calendar } = selection;
    const rows = buildRows(source.id, selected, calendar);
    const question = { title: t`Replace the plan?`, action: t`Replace` };
    if (!(await changePlan((storedRows) => carryOver(storedRows, rows), question))) return false;
    const count = new Set(rows.map((row) => row.weekNo)).size;
    const summary = plural(count, { one: '# week imported', other: '# weeks imported' });

    const classes = await database.read((db) => listClasses(db, source.schoolYear));
    const targets = await pickTargets(listCopyTargets(source, classes, selection), selected, summary);
    const copies = targets.map(({ schoolClass: { id }, draft }) => ({
      classId: id,
      rows: buildRows(id, draft, calendar),
    }));
    if (copies.length > 0) await saveCopies(copies);
    else toast(summary);
    return true;
  };
}
