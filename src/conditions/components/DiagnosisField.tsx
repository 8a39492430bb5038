import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileContent } from '@/api/generated/types.gen';

import { ConditionNameField } from './ConditionNameField';

type Diagnosis = Pick<ProfileContent, 'diagnosisText' | 'diagnosisCode' | 'tumourType'>;

/** Edits the three Diagnosis fields together. It renders its own cards. */
export function DiagnosisField<Values extends Diagnosis, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('conditions');
  // TypeScript cannot resolve FieldPath for a type parameter.
  const toPath = (key: keyof Diagnosis) => key as FieldPath<Values>;
  const { field: tumourTypeField } = useController({ control, name: toPath('tumourType') });
  return (
    <ConditionNameField
      control={control}
      name={toPath('diagnosisText')}
      codeName={toPath('diagnosisCode')}
      label={t('diagnosis.label')}
      hint={t('diagnosis.hint')}
      isOptional
      prefersTumourTypes
      onMatchChange={(match) => tumourTypeField.onChange(match?.tumourType ?? null)}
    />
  );
}
