import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { WrapRow } from '@/components/Layout';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';

import { DoseField } from './DoseField';
import type { MedicationFieldsProps } from './formValues';
import { TimesField } from './TimesField';

export function StepFields({ control }: MedicationFieldsProps) {
  const { t } = useTranslation('medications');
  const { fields, append, remove } = useFieldArray({ control, name: 'schedule.plan.steps' });
  const lastStep = useWatch({ control, name: 'schedule.plan.steps' }).at(-1)!;
  return (
    <>
      <FormCard>
        <DateField control={control} name="schedule.plan.startDate" label={t('fields.startDate')} />
      </FormCard>
      {fields.map(({ id }, index) => (
        <StepCard
          key={id}
          control={control}
          index={index}
          isLast={index === fields.length - 1}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {!lastStep.isOngoing && (
        <Button
          label={t('editor.steps.add')}
          icon="plus"
          variant="tinted"
          onPress={() => append({ ...lastStep, dose: '' })}
        />
      )}
    </>
  );
}

interface StepCardProps extends MedicationFieldsProps {
  index: number;
  isLast: boolean;
  onRemove?(): void;
}

function StepCard({ control, index, isLast, onRemove }: StepCardProps) {
  const { t } = useTranslation('medications');
  const name = `schedule.plan.steps.${index}` as const;
  const { field: isOngoing } = useController({ control, name: `${name}.isOngoing` });
  const number = index + 1;
  return (
    <FormCard>
      <WrapRow style={styles.heading}>
        <AppText role="heading" aria-level={3} variant="section" color="plum">
          {t('editor.steps.title', { number })}
        </AppText>
        {onRemove && (
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('editor.steps.remove', { number })}
            onPress={onRemove}
          />
        )}
      </WrapRow>
      <DoseField
        control={control}
        name={`${name}.dose`}
        label={t('editor.steps.dose', { number })}
      />
      <TimesField control={control} name={`${name}.times`} label={t('fields.schedule')} />
      {!isOngoing.value && (
        <TextField
          control={control}
          name={`${name}.dayCount`}
          label={t('editor.steps.dayCount', { number })}
          inputMode="numeric"
        />
      )}
      {isLast && (index > 0 || isOngoing.value) && (
        <WrapRow>
          <Chip
            role="checkbox"
            icon="checkbox-blank-outline"
            label={t('editor.steps.isOngoing')}
            isSelected={isOngoing.value}
            onPress={() => isOngoing.onChange(!isOngoing.value)}
          />
        </WrapRow>
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
