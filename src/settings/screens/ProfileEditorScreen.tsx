import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { ProfileContent } from '@/api/generated/types.gen';
import { zProfileContent, zRole } from '@/api/generated/zod.gen';
import { Section } from '@/components/Section';
import { DiagnosisField } from '@/conditions/components/DiagnosisField';
import { ChoiceField } from '@/forms/ChoiceField';
import { DateField } from '@/forms/DateField';
import { FormCard } from '@/forms/FormCard';
import { SelectField } from '@/forms/SelectField';
import { TextField } from '@/forms/TextField';
import { birthYearTextSchema } from '@/profile/birthYear';
import { COUNTRY_OPTIONS } from '@/profile/countries';
import { RecordEditor } from '@/records/editor/RecordEditor';
import { useAccount } from '@/session/AccountContext';
import { OwnDataScope } from '@/session/PatientContext';

const profileSchema = zProfileContent.extend({
  displayName: zProfileContent.shape.displayName.unwrap(),
  country: zProfileContent.shape.country.unwrap(),
  birthYear: birthYearTextSchema.nullable(),
});

type ProfileValues = z.input<typeof profileSchema>;

export function ProfileEditorScreen() {
  const { t } = useTranslation('settings');
  const { accountId } = useAccount();
  return (
    <OwnDataScope>
      <RecordEditor
        table="profiles"
        recordId={accountId}
        draftKey="settings"
        title={t('profile.title')}
        schema={profileSchema}
        getInitialValues={(profile) => toFormValues(profile!)}
      >
        {({ form }) => <ProfileFields control={form.control} />}
      </RecordEditor>
    </OwnDataScope>
  );
}

function toFormValues(profile: ProfileContent): ProfileValues {
  return {
    ...profile,
    displayName: profile.displayName ?? '',
    country: profile.country ?? '',
    birthYear: profile.birthYear?.toString() ?? null,
  };
}

function ProfileFields({ control }: { control: Control<ProfileValues, unknown, ProfileContent> }) {
  const { t } = useTranslation(['settings', 'onboarding']);
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <FormCard>
        <TextField
          control={control}
          name="displayName"
          label={t('onboarding:name.label')}
          hint={t('onboarding:name.subtitle')}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <SelectField
          control={control}
          name="country"
          label={t('onboarding:country.label')}
          hint={t('onboarding:country.subtitle')}
          options={COUNTRY_OPTIONS}
        />
        <TextField
          control={control}
          name="birthYear"
          label={t('profile.birthYear')}
          inputMode="numeric"
          autoComplete="off"
          isOptional
        />
        <ChoiceField
          control={control}
          name="role"
          label={t('onboarding:role.title')}
          options={zRole.options.map((value) => ({
            value,
            label: t(`onboarding:role.${value}.label`),
          }))}
        />
      </FormCard>
      {role === 'patient' && (
        <Section title={t('onboarding:diagnosis.title')}>
          <DiagnosisField control={control} />
          <FormCard>
            <DateField
              control={control}
              name="diagnosisDate"
              label={t('onboarding:diagnosis.dateLabel')}
              isOptional
            />
          </FormCard>
        </Section>
      )}
    </>
  );
}
