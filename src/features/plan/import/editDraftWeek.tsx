import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/dialogs/Dialog';
import { type Close, openDialog } from '@/components/dialogs/openDialog';
import type { DayRange } from '@/lib/dates';
import { useWeekForm, WeekContentFields, WeekDateFields } from '../editor/WeekForm';
import { hasOutcome } from '../plan';
import type { DraftWeek } from './draft';

function DraftWeekDialog({
  week,
  range,
  close,
}: {
  week: DraftWeek;
  range: DayRange;
  close: Close<DraftWeek>;
}): ReactElement {
  // The preview numbers the weeks and checks their order itself.
  const form = useWeekForm({ ...week, weekNo: 1, startDate: range.start, endDate: range.end }, []);
  const { id, written } = week;
  const save = form.handleSubmit(({ startDate, endDate, unit, topic, outcomes }) =>
    close({
      id,
      written,
      range: { start: startDate, end: endDate },
      unit,
      topic,
      outcomes: outcomes.filter(hasOutcome),
    }),
  );
  return (
    <FormDialog
      title={t`Edit week`}
      message={written && t`In the file: ${written}`}
      icon="edit-2"
      onSubmit={save}
      onCancel={close}
    >
      <WeekDateFields form={form} />
      <WeekContentFields form={form} />
    </FormDialog>
  );
}

/** `range` is where the form's dates start out. */
export function editDraftWeek(week: DraftWeek, range: DayRange): Promise<DraftWeek | undefined> {
  return openDialog<DraftWeek>((close) => <DraftWeekDialog week={week} range={range} close={close} />);
}
