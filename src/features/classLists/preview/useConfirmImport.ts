import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { confirm } from '@/components/dialogs/prompts';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { offerToOtherSubjects } from '@/features/students/otherSubjects';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { sum } from '@/lib/collections';
import { today } from '@/lib/dates';
import { goHome } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { type ClassImport, saveImport } from '../repository';

type ConfirmImport = (lists: ClassImport[], warning?: string) => Promise<void>;

/** Saves every class in one transaction, then leaves the screen. */
export function useConfirmImport(cameFromClass: boolean, hasChanges: boolean): ConfirmImport {
  const { database } = useServices();
  const write = useWrite();
  const leave = useLeaveGuard(hasChanges);

  function navigate([first, second]: { classId: string }[]): void {
    if (!first || second) goHome();
    else if (cameFromClass && router.canGoBack()) router.back();
    else router.replace(`/class/${first.classId}/students`);
  }

  return async (lists, warning) => {
    if (
      warning &&
      !(await confirm({
        title: t`The counts differ`,
        message: warning,
        tone: 'warning',
        action: t`Import anyway`,
      }))
    )
      return;
    const saved = await write(async (db) => {
      const results = [];
      for (const list of lists) results.push(await saveImport(db, list, today()));
      return results;
    });
    if (!saved) return;

    const count = sum(lists.map(({ matches }) => matches.length));
    toast(plural(count, { one: '# student imported', other: '# students imported' }));
    leave(() => navigate(saved.value));
    for (const { classId, movedIds } of saved.value)
      if (movedIds.length > 0 && lists.some(({ target }) => target === classId))
        await offerToOtherSubjects(database, write, classId, movedIds);
  };
}
