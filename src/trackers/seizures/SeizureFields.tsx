import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zSeizureType } from '@/api/generated/zod.gen';
import { WrapRow } from '@/components/Layout';
import { ChoiceField } from '@/forms/ChoiceField';
import { Field } from '@/forms/Field';
import { TextField } from '@/forms/TextField';

import type { EntryControl, EntryForm } from '../entries/entryForm';

const DURATION_PARTS = ['minutes', 'seconds'] as const;

export function SeizureDurationField({ form }: { form: EntryForm }) {
  const { t } = useTranslation('trackers');
  const { control, trigger } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const totalError = errors.duration?.root ?? errors.duration;
  const [minutes, seconds] = useWatch({ control, name: ['duration.minutes', 'duration.seconds'] });

  // The form revalidates only the input that changed, but the limit applies to the total.
  useEffect(() => {
    if (isSubmitted) void trigger('duration');
  }, [minutes, seconds, isSubmitted, trigger]);

  return (
    <Field
      label={t('seizure.duration')}
      hint={t('seizure.durationHint')}
      error={totalError?.message}
    >
      <WrapRow gap="md" style={styles.parts}>
        {DURATION_PARTS.map((part) => (
          <View key={part} style={styles.part}>
            <TextField
              control={control}
              name={`duration.${part}`}
              label={t(`seizure.${part}`)}
              inputMode="numeric"
            />
          </View>
        ))}
      </WrapRow>
    </Field>
  );
}

export function SeizureDetailFields({ control }: { control: EntryControl }) {
  const { t } = useTranslation('trackers');
  const seizureType = useWatch({ control, name: 'seizureType' });
  return (
    <>
      <ChoiceField
        control={control}
        name="witnessed"
        label={t('seizure.witnessedQuestion')}
        isOptional
        options={[
          { value: true, label: t('seizure.witnessed') },
          { value: false, label: t('seizure.notWitnessed') },
        ]}
      />
      <ChoiceField
        control={control}
        name="seizureType"
        label={t('seizure.type')}
        hint={seizureType ? t(`seizure.types.${seizureType}.hint`) : undefined}
        isOptional
        options={zSeizureType.options.map((value) => ({
          value,
          label: t(`seizure.types.${value}.label`),
        }))}
      />
      <ChoiceField
        control={control}
        name="rescueMedicationGiven"
        label={t('seizure.rescue')}
        isOptional
        options={[
          { value: true, label: t('seizure.given') },
          { value: false, label: t('seizure.notGiven') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-start' },
  part: { flexGrow: 1, flexBasis: 130 },
});
