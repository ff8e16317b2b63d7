// Here rather than in schoolYear, because a change of calendar re-dates the year's plans.
import { plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ask } from '@/components/dialogs/prompts';
import { Loaded } from '@/components/Loaded';
import { type Calendar, firstYearOf, yearStartingIn } from '@/features/schoolYear/calendar';
import { CalendarForm } from '@/features/schoolYear/CalendarForm';
import { getActiveYear, getYear, saveYear } from '@/features/schoolYear/repository';
import { useRead } from '@/hooks/useRead';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { range } from '@/lib/collections';
import type { Db } from '@/lib/db/database';
import { toast } from '@/lib/toast';
import { listPlansOfYear, redatePlans } from './editing';
import { toWeeks } from './plan';
import { countJoined, redatedSlots, slotsOf } from './schedule';
import { describeJoined, sentences } from './wording';

async function loadCalendar(db: Db, wanted = ''): Promise<{ calendar: Calendar; years: string[] }> {
  const active = await getActiveYear(db);
  const name = /^20\d\d-/.test(wanted) ? yearStartingIn(firstYearOf(wanted)) : active.name;
  const nearby = range(firstYearOf(active.name) - 2, firstYearOf(active.name) + 2).map(yearStartingIn);
  return { calendar: await getYear(db, name), years: [...new Set([...nearby, name])].sort() };
}

/** The classes whose plans the new dates would move, and the most weeks that would no longer fit. */
async function findMoved(
  db: Db,
  before: Calendar,
  after: Calendar,
): Promise<{ classIds: string[]; joined: number }> {
  const isSame = JSON.stringify(slotsOf(before)) === JSON.stringify(slotsOf(after));
  const moved = (isSame ? [] : [...(await listPlansOfYear(db, before.name))]).flatMap(([classId, rows]) => {
    const weeks = toWeeks(rows);
    const slots = redatedSlots(weeks, before, after);
    const stays = weeks.every(
      ({ startDate, endDate }, index) =>
        startDate === slots[index]?.startDate && endDate === slots[index].endDate,
    );
    return stays ? [] : { classId, joined: countJoined(slots) };
  });
  return {
    classIds: moved.map(({ classId }) => classId),
    joined: Math.max(0, ...moved.map(({ joined }) => joined)),
  };
}

function askToRedate(count: number, joined: number): Promise<boolean | undefined> {
  return ask({
    title: plural(count, { one: 'Re-date # plan?', other: 'Re-date # plans?' }),
    message: sentences(t`Each week keeps its place among the teaching weeks.`, describeJoined(joined)),
    icon: 'calendar',
    answers: [
      { value: false, label: t`Save only the calendar` },
      { value: true, label: t`Re-date` },
    ],
  });
}

export function CalendarScreen(): ReactElement {
  const { year } = useLocalSearchParams<{ year?: string }>();
  const { database } = useServices();
  const write = useWrite();

  async function save(before: Calendar, after: Calendar): Promise<boolean> {
    const { classIds, joined } = await database.read((db) => findMoved(db, before, after));
    const redates = classIds.length > 0 && (await askToRedate(classIds.length, joined));
    if (redates === undefined) return false;
    const saved = await write(async (db) => {
      // On a fresh install, the first year to be stored would become the active one.
      await saveYear(db, (await getActiveYear(db)).name);
      await saveYear(db, after.name, after);
      if (redates) await redatePlans(db, classIds, before, after);
    });
    if (saved) toast(t`Calendar saved`);
    return saved !== null;
  }

  return (
    <Loaded query={useRead(['calendar', year], (db) => loadCalendar(db, year))} as="page">
      {({ calendar, years }) => (
        <CalendarForm
          key={calendar.name}
          calendar={calendar}
          years={years}
          onYear={(name) => router.setParams({ year: name })}
          onSave={(after) => save(calendar, after)}
        />
      )}
    </Loaded>
  );
}
