import DateTimePicker from '@react-native-community/datetimepicker';
import { i18n } from '@lingui/core';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { toDate, toDay } from '@/lib/dates';
import { keepDatabaseOutOfICloud } from '@/lib/device/backup/iCloud';
import { openSqlite } from './sqlite';
import type { CoreDevices, DatePickerProps } from './types';

function DatePicker({ value, label, onPick, onDismiss }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={i18n.locale}
      firstDayOfWeek={1}
      accessibilityLabel={label}
      value={toDate(value)}
      onValueChange={(_event, date) => onPick(toDay(date))}
      onDismiss={onDismiss}
    />
  );
}

function tick(): void {
  // Android's view feedback needs no vibration permission. A phone without haptics just stays still.
  const done =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  done.catch(() => {});
}

export const phoneCore: CoreDevices = {
  openSql: () => keepDatabaseOutOfICloud().then(openSqlite),
  DatePicker,
  tick,
};
