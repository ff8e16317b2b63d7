import { t } from '@lingui/core/macro';
import { type CurrentWeek, outcomeLabel } from '@/features/plan/plan';
import { dotted } from '@/lib/text';

/** Where a class stands in its plan: a short heading, and the outcome or what stands in for it. */
export function weekLine(current: CurrentWeek): { heading: string; text: string } {
  if (!('week' in current))
    return { heading: '', text: current.kind === 'empty' ? t`Add your annual plan` : t`Plan finished` };
  const { weekNo, outcomes, topic, unit } = current.week;
  return {
    heading: dotted(t`Week ${weekNo}`, current.kind === 'next' ? t`next` : t`this week`),
    text: dotted(...outcomes.map(outcomeLabel)) || topic || unit,
  };
}
