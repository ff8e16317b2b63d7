import { type ReactElement, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, radius, space } from '@/theme/tokens';
import { MAX_SYSTEM_SCALE, TypeScaleContext } from '@/theme/type';
import { Icon } from '../Icon';
import { Field, type FieldProps, fieldStyles } from './Field';

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { styles: type } = useContext(TypeScaleContext);
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = type.body;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          styles.input,
          { fontFamily, fontSize },
          input.multiline && styles.multiline,
          focused && fieldStyles.active,
          !!error && fieldStyles.invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <View>
      <TextField
        hideLabel
        placeholder={props.label}
        role="searchbox"
        inputMode="search"
        autoCorrect={false}
        style={styles.search}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search" size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text, paddingVertical: space.sm, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  search: { paddingLeft: 38, borderRadius: radius.round },
  glass: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
