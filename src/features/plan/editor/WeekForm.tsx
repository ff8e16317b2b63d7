import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useController, useFieldArray, useForm, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { DateField } from '@/components/fields/DateField';
import { FormDate, FormText } from '@/components/fields/formFields';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { LIMITS } from '@/config/limits';
import { addDays, type Day, type DayRange, mondayOf } from '@/lib/dates';
import { colors, space } from '@/theme/tokens';
import type { Slot } from '../plan';
import type { WeekFields } from '../weekEdits';
import { type TypedWeek, weekSchema } from './weekSchema';

export type WeekForm = UseFormReturn<TypedWeek, unknown, WeekFields>;

const NO_OUTCOME = { outcomeCode: '', outcomeText: '' };

export function useWeekForm(
  { weekNo, startDate, endDate, unit, topic, outcomes }: WeekFields,
  others: readonly Slot[],
): WeekForm {
  return useForm<TypedWeek, unknown, WeekFields>({
    resolver: zodResolver(weekSchema(others)),
    defaultValues: {
      weekNo: String(weekNo),
      startDate,
      endDate,
      unit,
      topic,
      outcomes: outcomes.length > 0 ? outcomes : [NO_OUTCOME],
    },
  });
}

export function setDates(form: WeekForm, { start, end }: DayRange): void {
  form.setValue('startDate', start, { shouldDirty: true });
  form.setValue('endDate', end, { shouldDirty: true });
  form.clearErrors(['weekNo', 'startDate', 'endDate']);
}

/** Choosing the first day moves the last one to that week's Friday. */
export function WeekDateFields({ form }: { form: WeekForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'startDate' });

  function startOn(start: Day): void {
    setDates(form, { start, end: addDays(mondayOf(addDays(start, 2)), 4) });
  }

  return (
    <>
      <DateField
        label={t`First day`}
        value={field.value}
        error={fieldState.error?.message}
        onChange={startOn}
      />
      <FormDate control={form.control} name="endDate" label={t`Last day`} />
    </>
  );
}

export function WeekContentFields({ form: { control } }: { form: WeekForm }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'outcomes' });
  return (
    <>
      <FormText control={control} name="unit" label={t`Unit`} />
      <FormText control={control} name="topic" label={t`Topic`} multiline />
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <View key={id} role="group" aria-label={t`Outcome ${number}`} style={styles.outcome}>
            <View style={layout.row}>
              <Text variant="strong" style={layout.fill}>{t`Outcome ${number}`}</Text>
              <IconButton icon="x" label={t`Remove outcome ${number}`} onPress={() => remove(index)} />
            </View>
            <FormText
              control={control}
              name={`outcomes.${index}.outcomeCode`}
              label={t`Outcome code`}
              placeholder={t`For example FB.7.1.1`}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <FormText
              control={control}
              name={`outcomes.${index}.outcomeText`}
              label={t`Outcome text`}
              multiline
            />
          </View>
        );
      })}
      <Button
        label={t`Add an outcome`}
        icon="plus"
        kind="outlined"
        disabled={fields.length >= LIMITS.outcomesPerWeek}
        onPress={() => append(NO_OUTCOME)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: space.sm, borderTopWidth: 1, borderTopColor: colors.softBorder },
});
