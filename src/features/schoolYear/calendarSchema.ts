import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { LIMITS } from '@/config/limits';
import { teachingWeeks, yearOfDay } from './calendar';

const TERM_DAYS = ['term1Start', 'term1End', 'term2Start', 'term2End'] as const;
const day = z.iso.date();

export const calendarSchema = z
  .object({
    name: z.string(),
    term1Start: day,
    term1End: day,
    term2Start: day,
    term2End: day,
    breaks: z.array(z.object({ start: day, end: day })),
  })
  .superRefine((calendar, context) => {
    const refuse = (path: (string | number)[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const year = calendar.name;
    const checkYear = (path: (string | number)[], value: string): void => {
      if (yearOfDay(value) !== year) refuse(path, t`Choose a day in the ${year} school year.`);
    };

    TERM_DAYS.forEach((name, index) => {
      const above = TERM_DAYS[index - 1];
      checkYear([name], calendar[name]);
      if (above && calendar[name] <= calendar[above])
        refuse([name], t`Choose a day after the one before it.`);
    });
    calendar.breaks.forEach(({ start, end }, index) => {
      checkYear(['breaks', index, 'start'], start);
      checkYear(['breaks', index, 'end'], end);
      if (end < start) refuse(['breaks', index, 'end'], t`A break cannot end before it starts.`);
    });
    if (context.issues.length > 0) return;

    const [count, limit] = [teachingWeeks(calendar).length, LIMITS.planWeeks];
    if (count === 0 || count > limit)
      refuse(['term2End'], t`These dates give ${count} teaching weeks. A year has from 1 to ${limit}.`);
  });
