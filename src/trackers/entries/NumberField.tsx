import { type PropsWithChildren, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { z } from 'zod';

import { IconButton } from '@/components/IconButton';
import { Field, useInputStyles } from '@/forms/Field';
import { spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { EntryControl } from './entryForm';
import { parseNumber } from './numberText';

interface NumberFieldProps extends PropsWithChildren {
  control: EntryControl;
  label: string;
  /** Adds minus and plus buttons, which step through the integers that this schema accepts. */
  stepSchema?: z.ZodType<number>;
}

/** A large input for an entry's number. children appear beneath it. */
export function NumberField({ control, label, stepSchema, children }: NumberFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'answer' });
  const { colors, tones, scheme } = useTheme();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error?.message}>
      <View style={styles.row}>
        {stepSchema && (
          <StepButton step={-1} schema={stepSchema} text={value} onChange={onChange} />
        )}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode={stepSchema ? 'numeric' : 'decimal'}
          keyboardAppearance={scheme}
          placeholder={isFocused ? undefined : '–'}
          placeholderTextColor={tones.muted.color}
          selectTextOnFocus
          style={[
            inputStyles.box,
            styles.input,
            { color: colors.text },
            stepSchema && styles.steppedInput,
            isFocused && inputStyles.focused,
            error && inputStyles.invalid,
          ]}
        />
        {stepSchema && <StepButton step={1} schema={stepSchema} text={value} onChange={onChange} />}
      </View>
      {children}
    </Field>
  );
}

interface StepButtonProps {
  step: 1 | -1;
  schema: z.ZodType<number>;
  text: string | null;
  onChange(text: string): void;
}

/** From an empty input, minus gives 0 and plus gives 1. */
function StepButton({ step, schema, text, onChange }: StepButtonProps) {
  const { t } = useTranslation('trackers');
  const current = Math.round(parseNumber(text ?? ''));
  const next = Number.isNaN(current) ? Math.max(0, step) : current + step;
  return (
    <IconButton
      icon={step > 0 ? 'plus' : 'minus'}
      variant="tinted"
      label={step > 0 ? t('entry.increase') : t('entry.decrease')}
      isDisabled={!schema.safeParse(next).success}
      onPress={() => onChange(String(next))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    fontSize: typography.value.fontSize,
    fontWeight: typography.value.fontWeight,
    textAlign: 'center',
  },
  steppedInput: { maxWidth: 136 },
});
