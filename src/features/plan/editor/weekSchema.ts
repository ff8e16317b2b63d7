import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { LIMITS } from '@/config/limits';
import { optionalLine } from '@/lib/fields';
import { describeProblem, isOneWeek } from '../import/problems';
import type { Slot } from '../plan';
import { tidyCode } from '../reading/outcomes';
import { type Clash, findClash, type WeekFields } from '../weekEdits';

export type TypedWeek = Omit<WeekFields, 'weekNo'> & { weekNo: string };

function describeClash(clash: Clash): string {
  if (clash.kind === 'full') return describeProblem('tooMany');
  const { weekNo } = clash;
  return clash.kind === 'overlap'
    ? t`Week ${weekNo} already has these dates.`
    : t`These dates come after week ${weekNo}. Use a higher number.`;
}

/** `others` are the plan's other weeks, among which this one must fit. */
export function weekSchema(others: readonly Slot[]): z.ZodType<WeekFields, TypedWeek> {
  const limit = LIMITS.planWeeks;
  const outcome = z.object({
    rowId: z.string().optional(),
    outcomeCode: optionalLine(LIMITS.outcomeCode).overwrite(tidyCode),
    outcomeText: optionalLine(LIMITS.planText),
  });
  return z
    .object({
      weekNo: z
        .string()
        .transform(Number)
        .refine((weekNo) => Number.isInteger(weekNo) && weekNo >= 1 && weekNo <= limit, {
          error: () => t`Enter a whole number from 1 to ${limit}.`,
        }),
      startDate: z.iso.date(),
      endDate: z.iso.date(),
      unit: optionalLine(LIMITS.planText),
      topic: optionalLine(LIMITS.planText),
      outcomes: z.array(outcome),
    })
    .superRefine((week, context) => {
      const refuse = (field: keyof Slot, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (!isOneWeek({ start: week.startDate, end: week.endDate }))
        return refuse('endDate', describeProblem('notAWeek'));
      const clash = findClash(week, others);
      if (clash) refuse(clash.kind === 'overlap' ? 'startDate' : 'weekNo', describeClash(clash));
    });
}
