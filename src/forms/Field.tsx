import type { PropsWithChildren } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, WrapRow } from '@/components/Layout';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

interface LabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props of every field that is bound to a form. */
export interface FormFieldProps<Values extends FieldValues, Output> extends LabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The label, hint and error around an input. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  children,
}: PropsWithChildren<LabelProps & { error?: string }>) {
  const { t } = useTranslation('forms');
  return (
    <Column gap="sm">
      <WrapRow>
        <AppText variant="secondaryLabel">{label}</AppText>
        {isOptional && (
          <AppText variant="secondary" color="muted">
            {t('optional')}
          </AppText>
        )}
      </WrapRow>
      {children}
      {!!hint && !error && (
        <AppText variant="secondary" color="muted">
          {hint}
        </AppText>
      )}
      {!!error && (
        <AppText role="alert" variant="secondaryLabel" color="red">
          {error}
        </AppText>
      )}
    </Column>
  );
}

export const useInputStyles = createThemedStyles(({ colors, tones }) => ({
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: tones.accent.color,
    outlineColor: tones.accent.color,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.red.color, outlineColor: tones.red.color },
}));
