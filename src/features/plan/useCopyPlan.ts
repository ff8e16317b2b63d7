import { plural, t } from '@lingui/core/macro';
import { confirm } from '@/components/dialogs/prompts';
import { classTitle } from '@/features/classes/classTitle';
import { pickOtherClasses } from '@/features/classes/pickOtherClasses';
import { getClass } from '@/features/classes/repository';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import type { Db } from '@/lib/db/database';
import { toast } from '@/lib/toast';
import { carryOver } from './carryOver';
import { lossOf } from './editing';
import type { PlanRow } from './plan';
import { listPlanRows, replacePlan } from './repository';
import { describeLoss, sentences } from './wording';

/** The rows that replace the plan of class `classId`. */
interface PlanCopy {
  classId: string;
  rows: PlanRow[];
}

/** Empty when none of the target classes has a plan yet. */
async function describeReplaced(db: Db, copies: PlanCopy[]): Promise<string> {
  const titles: string[] = [];
  const total = { reached: 0, links: 0 };
  for (const { classId, rows } of copies) {
    if ((await listPlanRows(db, classId)).length === 0) continue;
    titles.push(classTitle(await getClass(db, classId)));
    const { reached, links } = await lossOf(db, classId, (storedRows) => carryOver(storedRows, rows));
    total.reached += reached;
    total.links += links;
  }
  const names = titles.join(', ');
  return names && sentences(t`These classes already have a plan: ${names}.`, describeLoss(total));
}

/** Saves all copies in one transaction, after a confirmation if any of them replaces a plan. */
export function useSavePlanCopies(): (copies: PlanCopy[]) => Promise<void> {
  const { database } = useServices();
  const write = useWrite();

  return async (copies) => {
    const message = await database.read((db) => describeReplaced(db, copies));
    const question = { title: t`Replace the plan?`, message, action: t`Replace` };
    if (message && !(await confirm({ ...question, tone: 'warning' }))) return;

    const saved = await write(async (db) => {
      for (const { classId, rows } of copies) await replacePlan(db, classId, rows);
    });
    const count = copies.length;
    if (saved) toast(plural(count, { one: 'Plan copied to # class', other: 'Plan copied to # classes' }));
  };
}

/** Asks which classes get the plan of class `sourceId`, and copies it to them. */
export function useCopyPlan(sourceId: string): () => Promise<void> {
  const { database } = useServices();
  const saveCopies = useSavePlanCopies();

  return async () => {
    const message = t`Each class gets this plan and keeps its own reached marks.`;
    const targetIds = await pickOtherClasses(database, sourceId, message);
    if (!targetIds) return;
    const rows = await database.read((db) => listPlanRows(db, sourceId));
    await saveCopies(targetIds.map((classId) => ({ classId, rows })));
  };
}
