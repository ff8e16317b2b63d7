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
import { copyPlan, listPlanRows } from './repository';
import { describeLoss, sentences } from './wording';

/** Empty when none of the classes has a plan yet. */
async function describeReplaced(db: Db, fromId: string, toIds: string[]): Promise<string> {
  const source = await listPlanRows(db, fromId);
  const titles: string[] = [];
  const total = { reached: 0, links: 0 };
  for (const id of toIds) {
    if ((await listPlanRows(db, id)).length === 0) continue;
    titles.push(classTitle(await getClass(db, id)));
    const { reached, links } = await lossOf(db, id, (rows) => carryOver(rows, source));
    total.reached += reached;
    total.links += links;
  }
  const names = titles.join(', ');
  return names && sentences(t`These classes already have a plan: ${names}.`, describeLoss(total));
}

/** Asks which classes get this class's plan, and copies it to them. */
export function useCopyPlan(classId: string): () => Promise<void> {
  const { database } = useServices();
  const write = useWrite();

  return async () => {
    const ids = await pickOtherClasses(
      database,
      classId,
      t`Each class gets this plan and keeps its own reached marks.`,
    );
    if (!ids) return;
    const message = await database.read((db) => describeReplaced(db, classId, ids));
    if (
      message &&
      !(await confirm({ title: t`Replace the plan?`, message, tone: 'warning', action: t`Replace` }))
    )
      return;

    const saved = await write(async (db) => {
      for (const id of ids) await copyPlan(db, classId, id);
    });
    const count = ids.length;
    if (saved) toast(plural(count, { one: 'Plan copied to # class', other: 'Plan copied to # classes' }));
  };
}
