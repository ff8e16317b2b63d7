import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { FormText } from '@/components/fields/formFields';
import { layout } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { classTitle } from '@/features/classes/classTitle';
import { useClassId } from '@/features/classes/useClass';
import type { Calendar } from '@/features/schoolYear/calendar';
import { expectedWeeks } from '@/features/schoolYear/estimate';
import { formatRange, today } from '@/lib/dates';
import { toWeeks } from '../plan';
import { useChangePlan } from '../useChangePlan';
import { type ClassPlan, usePlan } from '../usePlan';
import { nextSlot, withWeek } from '../weekEdits';
import { weekName } from '../wording';
import { setDates, useWeekForm, WeekContentFields, WeekDateFields, type WeekForm } from './WeekForm';

/** Offers the calendar's dates for the typed week number. */
function CalendarDates({ form, calendar }: { form: WeekForm; calendar: Calendar }): ReactNode {
  const [weekNo, startDate] = useWatch({ control: form.control, name: ['weekNo', 'startDate'] });
  const range = expectedWeeks(calendar)[Number(weekNo) - 1];
  if (!range || range.start === startDate) return null;
  const dates = formatRange(range);
  return (
    <Button label={t`Use ${dates}`} icon="calendar" kind="outlined" onPress={() => setDates(form, range)} />
  );
}

function WeekEditor({ plan, weekNo }: { plan: ClassPlan; weekNo: number }): ReactElement {
  const { id: classId, year } = plan.schoolClass;
  // As it was on opening, so that saving does not redraw the form on the way out.
  const [weeks] = useState(() => toWeeks(plan.rows));
  const stored = weeks.find((week) => week.weekNo === weekNo);
  const form = useWeekForm(
    stored
      ? {
          ...stored,
          outcomes: stored.outcomes.map(({ id, outcomeCode, outcomeText }) => ({
            rowId: id,
            outcomeCode,
            outcomeText,
          })),
        }
      : { ...nextSlot(weeks, year, today()), unit: weeks.at(-1)?.unit ?? '', topic: '', outcomes: [] },
    weeks.filter((week) => week !== stored),
  );
  const leave = useLeaveGuard(form.formState.isDirty);
  const changePlan = useChangePlan(classId);

  const save = form.handleSubmit(async (week) => {
    const question = { title: t`Save this week?`, action: t`Save` };
    if (await changePlan((rows) => withWeek(rows, classId, week, stored?.weekNo), question)) leave();
  });

  async function remove(): Promise<void> {
    const removed = await changePlan((rows) => rows.filter((row) => row.weekNo !== weekNo), {
      title: t`Delete week ${weekNo}?`,
      message: t`The other weeks keep their dates.`,
      tone: 'danger',
      icon: 'trash-2',
      action: t`Delete`,
    });
    if (removed) leave();
  }

  return (
    <Page
      title={stored ? weekName(weekNo) : t`New week`}
      subtitle={classTitle(plan.schoolClass)}
      actions={stored && <IconButton icon="trash-2" label={t`Delete week`} color="danger" onPress={remove} />}
      footer={<Button label={t`Save`} icon="check" onPress={save} grow />}
    >
      <Columns minWidth={320} most={2}>
        <Card style={layout.stack}>
          <FormText control={form.control} name="weekNo" label={t`Week number`} inputMode="numeric" />
          <CalendarDates form={form} calendar={year} />
          <WeekDateFields form={form} />
        </Card>
        <Card style={layout.stack}>
          <WeekContentFields form={form} />
        </Card>
      </Columns>
    </Page>
  );
}

export function WeekScreen(): ReactElement {
  const weekNo = Number(useLocalSearchParams<{ weekNo?: string }>().weekNo);
  return (
    <Loaded query={usePlan(useClassId())} as="page">
      {(plan) => <WeekEditor plan={plan} weekNo={weekNo} />}
    </Loaded>
  );
}
