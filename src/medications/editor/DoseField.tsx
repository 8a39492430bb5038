import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/forms/TextField';

import type { MedicationFieldsProps, MedicationValues } from './formValues';

interface DoseFieldProps extends MedicationFieldsProps {
  name?: FieldPath<MedicationValues>;
  label?: string;
}

/** A dose is free text. The app never parses or calculates one. */
export function DoseField({ control, name = 'schedule.plan.dose', label }: DoseFieldProps) {
  const { t } = useTranslation('medications');
  return (
    <TextField
      control={control}
      name={name}
      label={label ?? t('fields.dose')}
      hint={label ? undefined : t('editor.doseHint')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
