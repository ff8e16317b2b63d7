import type { ComponentType } from 'react';
import type { Day } from '@/lib/dates';
import type { SqlDriver } from '@/lib/db/database';

export interface DatePickerProps {
  value: Day;
  label: string;
  onPick: (day: Day) => void;
  onDismiss: () => void;
}

export interface CoreDevices {
  openSql: () => Promise<SqlDriver>;
  /** Shows the picker for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** A light haptic tick. */
  tick: () => void;
}
