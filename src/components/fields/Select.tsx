import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { CheckRow } from '../rows';
import { Field, FieldOpener, type FieldProps, fieldStyles } from './Field';

export interface Option<V> {
  value: V;
  label: string;
  hint?: string;
}

export interface SelectProps<V> extends FieldProps {
  options: Option<V>[];
  value: V | undefined;
  onChange: (value: V) => unknown;
}

/** A labelled field that opens in place and ticks the choice. */
export function Select<V extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<V>): ReactElement {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? t`Choose`;

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!open);
  }

  function pick(option: Option<V>): void {
    setOpen(false);
    onChange(option.value);
  }

  return (
    <Field {...field}>
      <FieldOpener
        label={field.label}
        text={text}
        icon={open ? 'chevron-up' : 'chevron-down'}
        open={open}
        onPress={toggle}
      />
      {open && (
        <ScrollView
          role="radiogroup"
          aria-label={field.label}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={[fieldStyles.box, styles.options]}
        >
          {options.map((option) => (
            <CheckRow
              key={option.value}
              role="radio"
              label={option.label}
              hint={option.hint}
              checked={option.value === value}
              onChange={() => pick(option)}
            />
          ))}
        </ScrollView>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ options: { maxHeight: 290, flexGrow: 0 } });
