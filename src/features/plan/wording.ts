import { plural, t } from '@lingui/core/macro';
import { formatRange } from '@/lib/dates';
import type { Loss } from './editing';
import type { Slot } from './plan';

export function weekName(weekNo: number): string {
  return t`Week ${weekNo}`;
}

export function weekDates({ startDate, endDate }: Slot): string {
  return formatRange({ start: startDate, end: endDate });
}

export function sentences(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' ');
}

/** Empty when nothing is lost. */
export function describeLoss({ reached, links }: Loss): string {
  return sentences(
    reached > 0 &&
      plural(reached, { one: '# reached mark will be removed.', other: '# reached marks will be removed.' }),
    links > 0 &&
      plural(links, {
        one: "# criterion will lose its link to an outcome. It stays, with the students' marks.",
        other: "# criteria will lose their link to an outcome. They stay, with the students' marks.",
      }),
  );
}

/** Empty when every week fits. */
export function describeJoined(joined: number): string {
  if (joined === 0) return '';
  return plural(joined, {
    one: '# week no longer fits and joins the last week.',
    other: '# weeks no longer fit and join the last week.',
  });
}
