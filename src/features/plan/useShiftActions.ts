import { t } from '@lingui/core/macro';
import type { MenuItem } from '@/components/dialogs/prompts';
import type { ClassInYear } from '@/features/classes/repository';
import { toast } from '@/lib/toast';
import { type Slot, toWeeks, type Week } from './plan';
import { countJoined, moveWeeks, pulledSlots, shiftedSlots } from './schedule';
import { useChangePlan } from './useChangePlan';
import { describeJoined, sentences } from './wording';

/** The menu entries that move a week, and all after it, a week later or earlier. */
export function useShiftActions(
  { id, year }: ClassInYear,
  weeks: Week[],
): (week: Week) => (MenuItem | false)[] {
  const changePlan = useChangePlan(id);

  async function move(slots: Slot[], title: string, message: string): Promise<void> {
    const question = {
      title,
      message: sentences(message, describeJoined(countJoined(slots))),
      action: t`Shift`,
    };
    if (await changePlan((rows) => moveWeeks(toWeeks(rows), slots), { ...question, icon: 'calendar' }))
      toast(t`Plan shifted`);
  }

  return ({ weekNo }) => {
    const later = shiftedSlots(weeks, weekNo, year);
    const earlier = pulledSlots(weeks, weekNo, year);
    return [
      later.some((slot, index) => slot !== weeks[index]) && {
        label: t`Shift the rest by a week`,
        hint: t`After a lost week`,
        icon: 'chevrons-down',
        onPress: () =>
          move(
            later,
            t`Shift the rest by a week?`,
            t`Week ${weekNo} and those after it move one teaching week later. Breaks are skipped.`,
          ),
      },
      !!earlier && {
        label: t`Move the rest a week earlier`,
        hint: t`The week before this one is free`,
        icon: 'chevrons-up',
        onPress: () =>
          move(
            earlier,
            t`Move the rest a week earlier?`,
            t`Week ${weekNo} and those after it move one teaching week earlier.`,
          ),
      },
    ];
  };
}
