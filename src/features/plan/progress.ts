import type { Day } from '@/lib/dates';
import { isBlank, type Week } from './plan';

/** Over, with something planned that has not been reached. */
export function isBehind(week: Week, today: Day): boolean {
  return week.endDate < today && !week.reached && !isBlank(week);
}

export interface Progress {
  total: number;
  reached: number;
  behind: number;
  /** Weeks that have not ended. */
  left: number;
}

export function progressOf(weeks: readonly Week[], today: Day): Progress {
  return {
    total: weeks.length,
    reached: weeks.filter((week) => week.reached).length,
    behind: weeks.filter((week) => isBehind(week, today)).length,
    left: weeks.filter((week) => today <= week.endDate).length,
  };
}
