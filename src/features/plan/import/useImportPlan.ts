import { plural, t } from '@lingui/core/macro';
import { listClasses, type SchoolClass } from '@/features/classes/repository';
import { useServices } from '@/hooks/useServices';
import { toast } from '@/lib/toast';
import { carryOver } from '../carryOver';
import { useChangePlan } from '../useChangePlan';
import { useCopyPlan } from '../useCopyPlan';
import { rowsOfWeek, type WeekFields } from '../weekEdits';

/** Stores the weeks as the class's plan, then offers them to classes of the same grade and subject. */
export function useImportPlan(own: SchoolClass): (weeks: WeekFields[], onSaved: () => void) => Promise<void> {
  const { database } = useServices();
  const changePlan = useChangePlan(own.id);
  const copyPlan = useCopyPlan(own.id);

  return async (weeks, onSaved) => {
    const rows = weeks.flatMap((week) => rowsOfWeek(own.id, week));
    if (
      !(await changePlan((before) => carryOver(before, rows), {
        title: t`Replace the plan?`,
        action: t`Replace`,
      }))
    )
      return;
    const count = weeks.length;
    toast(plural(count, { one: '# week imported', other: '# weeks imported' }));

    const all = await database.read((db) => listClasses(db, own.schoolYear));
    if (
      all.some(
        ({ id, gradeLevel, subject }) =>
          id !== own.id && gradeLevel === own.gradeLevel && subject === own.subject,
      )
    )
      await copyPlan();
    onSaved();
  };
}
