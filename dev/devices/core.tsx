import type { ReactElement } from 'react';
import type { CoreDevices, DatePickerProps } from '@/lib/device/core/types';
import { openBrowserDatabase } from './database';

function DateInput({ value, label, onPick }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      defaultValue={value}
      min="2000-01-01"
      max="2099-12-31"
      required
      onChange={({ target }) => target.validity.valid && onPick(target.value)}
      style={{ minHeight: 44, font: '16px sans-serif', boxSizing: 'border-box', width: '100%' }}
    />
  );
}

export const browserCore: CoreDevices = {
  openSql: openBrowserDatabase,
  DatePicker: DateInput,
  tick: () => {},
};
