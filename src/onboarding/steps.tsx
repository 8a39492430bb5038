import type { ComponentType } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/generated/types.gen';
import { zRole } from '@/api/generated/zod.gen';
import { OptionCard } from '@/components/OptionCard';
import { DiagnosisField } from '@/conditions/components/DiagnosisField';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { SelectField } from '@/forms/SelectField';
import { TextField } from '@/forms/TextField';
import { COUNTRY_OPTIONS } from '@/profile/countries';
import { DEFAULT_TRACKER_KINDS, TRACKER_APPEARANCE } from '@/trackers/defaultTrackers';

import type { Answers } from './answers';

interface StepProps {
  form: UseFormReturn<Answers, unknown, Answers>;
}

interface Step {
  key: 'role' | 'name' | 'country' | 'diagnosis' | 'trackers';
  fields: (keyof Answers)[];
  Fields: ComponentType<StepProps>;
}

const COMMON_STEPS: Step[] = [
  { key: 'role', fields: ['role'], Fields: RoleFields },
  { key: 'name', fields: ['displayName'], Fields: NameFields },
  { key: 'country', fields: ['country'], Fields: CountryFields },
];

export const STEPS_BY_ROLE: Record<Role, Step[]> = {
  carer: COMMON_STEPS,
  patient: [
    ...COMMON_STEPS,
    { key: 'diagnosis', fields: ['diagnosisText', 'diagnosisDate'], Fields: DiagnosisFields },
    { key: 'trackers', fields: ['trackerKinds'], Fields: TrackerFields },
  ],
};

function RoleFields({ form }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { field } = useController({ control: form.control, name: 'role' });
  return zRole.options.map((role) => (
    <OptionCard
      key={role}
      icon={role === 'patient' ? 'account' : 'account-heart'}
      tone={role === 'patient' ? 'accent' : 'plum'}
      label={t(`role.${role}.label`)}
      description={t(`role.${role}.description`)}
      isSelected={field.value === role}
      onPress={() => field.onChange(role)}
    />
  ));
}

function NameFields({ form }: StepProps) {
  const { t } = useTranslation('onboarding');
  return (
    <FormCard>
      <TextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
      />
    </FormCard>
  );
}

function CountryFields({ form }: StepProps) {
  const { t } = useTranslation('onboarding');
  return (
    <FormCard>
      <SelectField
        control={form.control}
        name="country"
        label={t('country.label')}
        options={COUNTRY_OPTIONS}
      />
    </FormCard>
  );
}

function DiagnosisFields({ form }: StepProps) {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <DiagnosisField control={form.control} />
      <FormCard>
        <DateField
          control={form.control}
          name="diagnosisDate"
          label={t('diagnosis.dateLabel')}
          isOptional
        />
      </FormCard>
    </>
  );
}

function TrackerFields({ form }: StepProps) {
  const { t } = useTranslation('trackers');
  const { field } = useController({ control: form.control, name: 'trackerKinds' });
  return DEFAULT_TRACKER_KINDS.map((kind) => {
    const isSelected = field.value.includes(kind);
    const otherKinds = field.value.filter((other) => other !== kind);
    return (
      <OptionCard
        key={kind}
        role="checkbox"
        {...TRACKER_APPEARANCE[kind]}
        label={t(`defaults.${kind}.name`)}
        description={t(`defaults.${kind}.description`)}
        isSelected={isSelected}
        onPress={() => field.onChange(isSelected ? otherKinds : [...otherKinds, kind])}
      />
    );
  });
}
