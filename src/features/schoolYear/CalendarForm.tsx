import { zodResolver } from '@hookform/resolvers/zod';
import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { FormDate } from '@/components/fields/formFields';
import { Select } from '@/components/fields/Select';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { confirmDiscard, useLeaveGuard } from '@/components/useLeaveGuard';
import { addDays, mondayOf, today } from '@/lib/dates';
import { toast } from '@/lib/toast';
import { type Calendar, teachingWeeks, yearOfDay } from './calendar';
import { calendarSchema } from './calendarSchema';
import { type DatedCalendar, hasDates, orEstimate } from './estimate';
import { periodName } from './periodName';

interface Props {
  calendar: Calendar;
  years: string[];
  onYear: (name: string) => void;
  /** Gives whether it was saved. */
  onSave: (calendar: DatedCalendar) => Promise<boolean>;
}

export function CalendarForm({ calendar, years, onYear, onSave }: Props): ReactElement {
  const { control, handleSubmit, formState, getValues } = useForm<DatedCalendar>({
    resolver: zodResolver(calendarSchema),
    defaultValues: orEstimate(calendar),
  });
  const breaks = useFieldArray({ control, name: 'breaks' });
  const leave = useLeaveGuard(formState.isDirty);
  const typed = calendarSchema.safeParse(useWatch({ control })).data;
  const count = typed ? teachingWeeks(typed).length : 0;

  const save = handleSubmit(
    async (dated) => {
      const inOrder = [...dated.breaks].sort((a, b) => a.start.localeCompare(b.start));
      if (await onSave({ ...dated, breaks: inOrder })) leave();
    },
    () => toast(t`Check the dates marked in red.`, 'danger'),
  );

  async function changeYear(name: string): Promise<void> {
    if (name !== calendar.name && (!formState.isDirty || (await confirmDiscard()))) onYear(name);
  }

  function addBreak(): void {
    const start = mondayOf(yearOfDay(today()) === calendar.name ? today() : getValues('term2Start'));
    breaks.append({ start, end: addDays(start, 4) });
  }

  return (
    <Page
      title={t`School calendar`}
      subtitle={typed ? plural(count, { one: '# teaching week', other: '# teaching weeks' }) : calendar.name}
      footer={<Button label={t`Save`} icon="check" onPress={save} grow />}
    >
      <Select
        label={t`School year`}
        options={years.map((value) => ({ value, label: value }))}
        value={calendar.name}
        onChange={changeYear}
      />
      {!hasDates(calendar) && (
        <Notice
          tone="warning"
          title={t`The calendar is estimated`}
          message={t`Correct these dates from the ministry's announcement, then save.`}
        />
      )}
      <Columns minWidth={320} most={2}>
        {([1, 2] as const).map((term) => (
          <View key={term} role="group" aria-label={periodName(term)}>
            <Card title={periodName(term)}>
              <FormDate control={control} name={`term${term}Start`} label={t`First day`} />
              <FormDate control={control} name={`term${term}End`} label={t`Last day`} />
            </Card>
          </View>
        ))}
        {breaks.fields.map(({ id }, index) => {
          const number = index + 1;
          return (
            <View key={id} role="group" aria-label={t`Break ${number}`}>
              <Card
                title={t`Break ${number}`}
                aside={
                  <IconButton
                    icon="x"
                    label={t`Remove break ${number}`}
                    onPress={() => breaks.remove(index)}
                  />
                }
              >
                <FormDate control={control} name={`breaks.${index}.start`} label={t`First day`} />
                <FormDate control={control} name={`breaks.${index}.end`} label={t`Last day`} />
              </Card>
            </View>
          );
        })}
      </Columns>
      <Button label={t`Add a break`} icon="plus" kind="outlined" onPress={addBreak} />
    </Page>
  );
}
