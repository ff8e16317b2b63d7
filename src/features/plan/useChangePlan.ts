import type { DialogHeading } from '@/components/dialogs/Dialog';
import { confirm } from '@/components/dialogs/prompts';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { changePlan, lossOf, type PlanChange } from './editing';
import { describeLoss, sentences } from './wording';

/** Asked if it has a message of its own, or if the change loses something. */
type Question = DialogHeading & { action: string };

/** Says what a change to the plan would lose, then makes it. Gives whether it was made. */
export function useChangePlan(classId: string): (change: PlanChange, question: Question) => Promise<boolean> {
  const { database } = useServices();
  const write = useWrite();

  return async (change, question) => {
    const loss = describeLoss(await database.read((db) => lossOf(db, classId, change)));
    const message = sentences(question.message ?? '', loss);
    if (message && !(await confirm({ tone: loss ? 'warning' : 'primary', ...question, message })))
      return false;
    return (await write((db) => changePlan(db, classId, change))) !== null;
  };
}
