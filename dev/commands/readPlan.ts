// Prints the plans in a file as the import preview shows them: npm run -s read:plan -- FILE 2026-2027
import { readFile } from 'node:fs/promises';
import { finalWeeks, type PlanDraft, previewWeeks } from '@/features/plan/import/draft';
import { describeProblem } from '@/features/plan/import/problems';
import type { WeekContent } from '@/features/plan/plan';
import { readPlans } from '@/features/plan/reading/readPlans';
import {
  bundledCalendar,
  type Calendar,
  firstYearOf,
  yearOfDay,
  yearStartingIn,
} from '@/features/schoolYear/calendar';
import { today } from '@/lib/dates';
import { UserError } from '@/lib/errors';
import { readTables } from '@/lib/tables/readTables';

function printable({ unit, topic, outcomes }: WeekContent): object {
  return {
    unit,
    topic,
    outcomes: outcomes.map(({ outcomeCode, outcomeText }) => ({ code: outcomeCode, text: outcomeText })),
  };
}

function weeksOf(draft: PlanDraft, calendar: Calendar): object[] {
  const preview = previewWeeks(draft, calendar);
  const waiting = finalWeeks(preview);
  return preview.flatMap((row) => {
    if (row.problem) {
      const dates = { startDate: row.range?.start ?? null, endDate: row.range?.end ?? null };
      return {
        weekNo: null,
        ...dates,
        ...printable(row),
        problem: `${describeProblem(row.problem)} (${row.written})`,
      };
    }
    const week = waiting[0]?.weekNo === row.slot?.weekNo && waiting.shift();
    return week ? { ...week, ...printable(week) } : [];
  });
}

async function read(file: string | undefined, year: string): Promise<object> {
  if (!file || year !== yearStartingIn(firstYearOf(year)))
    throw new UserError('Usage: read:plan -- FILE 2026-2027');
  const bytes = await readFile(file).catch((error: Error) => Promise.reject(new UserError(error.message)));
  const calendar = bundledCalendar(year);
  const drafts = await readPlans(await readTables(bytes), calendar);
  return { plans: drafts.map((draft) => ({ name: draft.name, weeks: weeksOf(draft, calendar) })) };
}

const [file, year = yearOfDay(today())] = process.argv.slice(2);
try {
  console.log(JSON.stringify(await read(file, year), null, 2));
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  console.log(JSON.stringify({ error: error.message }));
  process.exitCode = 1;
}
