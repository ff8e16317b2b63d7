import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Button, StyleSheet, View } from 'react-native';
import { toDate, toDay } from '@/lib/dates';
import { colors } from '@/theme/tokens';
import type { DatePickerProps } from './types';

const MONDAY = 1;

/** Opens the dialog once. The library's component reopens it on every render, which resets the selection. */
export function AndroidDatePicker({ value, onPick, onDismiss }: DatePickerProps): null {
  const handlePick = useEffectEvent((date: Date) => onPick(toDay(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toDate(value),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handlePick(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => {});
  }, [value]);

  return null;
}

/**
 * Commits with a button. UIDatePicker reports a change of month or year as a new value,
 * and reports nothing when the selected day is tapped again.
 */
export function IosDatePicker({ value, label, onPick }: DatePickerProps): ReactElement {
  const [selectedDay, setSelectedDay] = useState(value);
  return (
    <View style={styles.container}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={i18n.locale}
        accentColor={colors.primary}
        accessibilityLabel={label}
        value={toDate(selectedDay)}
        onValueChange={(_event, date) => setSelectedDay(toDay(date))}
      />
      <Button title={t`Done`} color={colors.primary} onPress={() => onPick(selectedDay)} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
