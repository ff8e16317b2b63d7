import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { type Day, formatDay, today } from '@/lib/dates';
import { Field, FieldOpener, type FieldProps } from './Field';

interface Props extends FieldProps {
  value: Day | null;
  onChange: (day: Day) => unknown;
}

export function DateField({ value, onChange, ...field }: Props): ReactElement {
  const { DatePicker } = useServices().devices;
  const [open, setOpen] = useState(false);

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!open);
  }

  function pick(day: Day): void {
    setOpen(false);
    onChange(day);
  }

  return (
    <Field {...field}>
      <FieldOpener
        label={field.label}
        text={value ? formatDay(value) : t`Choose`}
        icon="calendar"
        open={open}
        onPress={toggle}
      />
      {open && (
        <DatePicker
          label={field.label}
          value={value ?? today()}
          onPick={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
