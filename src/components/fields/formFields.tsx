// The kit's fields, bound to React Hook Form.
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Choices, type ChoicesProps } from './Choices';
import { DateField } from './DateField';
import type { FieldProps } from './Field';
import { Select, type SelectProps } from './Select';
import { TextField, type TextFieldProps } from './TextField';

type Bound<F extends FieldValues, Out, P> = { control: Control<F, unknown, Out>; name: FieldPath<F> } & Omit<
  P,
  'value' | 'onChange'
>;
type Choice = string | number | null;

export function FormText<F extends FieldValues, Out>({
  control,
  name,
  ...rest
}: Bound<F, Out, TextFieldProps>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormSelect<F extends FieldValues, Out>({
  control,
  name,
  ...rest
}: Bound<F, Out, SelectProps<Choice>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <Select value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />;
}

export function FormChoices<F extends FieldValues, Out>({
  control,
  name,
  ...rest
}: Bound<F, Out, ChoicesProps<Choice>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Choices value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}

export function FormDate<F extends FieldValues, Out>({
  control,
  name,
  ...rest
}: Bound<F, Out, FieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...rest} />
  );
}
