import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Field, type FormFieldProps, useInputStyles } from './Field';

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: FormFieldProps<Values, Output> & TextInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { colors, tones, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        keyboardAppearance={scheme}
        placeholderTextColor={tones.muted.color}
        {...inputProps}
        style={[
          inputStyles.box,
          styles.input,
          { color: colors.text },
          inputProps.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
          inputProps.style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize, paddingVertical: spacing.md },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
