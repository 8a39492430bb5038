import { useTranslation } from 'react-i18next';

import type { TrialDetails } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { OptionCard } from '@/components/OptionCard';
import { goBack, StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { FormCard } from '@/forms/FormCard';
import { useLocalMutation } from '@/session/localData';

import { ChipGroup } from '../components/ChipGroup';
import { ECOG_GRADES } from '../descriptions';
import { useSearchOptions } from '../hooks/useSearchOptions';
import { UNKNOWN_DETAILS, updateTrialDetails } from '../participant';

/** Each answer is saved as it is chosen. */
export function ParticipantDetailsScreen() {
  const { t } = useTranslation(['trials', 'common']);
  const query = useSearchOptions();
  return (
    <Screen
      header={<StackHeader title={t('details.title', { context: query.data?.textContext })} />}
      footer={<Button label={t('common:done')} onPress={goBack} />}
    >
      <AppText color="muted">{t('details.explanation')}</AppText>
      <QueryState query={query}>
        {({ trialDetails }) => <DetailQuestions details={trialDetails ?? UNKNOWN_DETAILS} />}
      </QueryState>
    </Screen>
  );
}

function DetailQuestions({ details }: { details: TrialDetails }) {
  const { t } = useTranslation(['trials', 'common']);
  const updateDetails = useLocalMutation(updateTrialDetails).mutate;
  const notSure = { value: null, label: t('details.notSure') };
  return (
    <>
      <FormCard>
        <ChipGroup
          label={t('details.diseaseSetting.question')}
          options={[
            { value: 'newly_diagnosed', label: t('details.diseaseSetting.newly_diagnosed') },
            { value: 'recurrent', label: t('details.diseaseSetting.recurrent') },
            notSure,
          ]}
          value={details.diseaseSetting}
          onChange={(diseaseSetting) => updateDetails({ diseaseSetting })}
        />
      </FormCard>
      <FormCard>
        <ChipGroup
          label={t('details.idhStatus.question')}
          hint={t('details.idhStatus.hint')}
          options={[
            { value: 'mutant', label: t('details.idhStatus.mutant') },
            { value: 'wildtype', label: t('details.idhStatus.wildtype') },
            notSure,
          ]}
          value={details.idhStatus}
          onChange={(idhStatus) => updateDetails({ idhStatus })}
        />
      </FormCard>
      <FormCard>
        <ChipGroup
          label={t('details.mgmtStatus.question')}
          hint={t('details.mgmtStatus.hint')}
          options={[
            { value: 'methylated', label: t('details.mgmtStatus.methylated') },
            { value: 'unmethylated', label: t('details.mgmtStatus.unmethylated') },
            notSure,
          ]}
          value={details.mgmtStatus}
          onChange={(mgmtStatus) => updateDetails({ mgmtStatus })}
        />
      </FormCard>
      <FormCard>
        <ChipGroup
          label={t('details.bevacizumab.question')}
          hint={t('details.bevacizumab.hint')}
          options={[
            { value: true, label: t('common:yes') },
            { value: false, label: t('common:no') },
            notSure,
          ]}
          value={details.hasHadBevacizumab}
          onChange={(hasHadBevacizumab) => updateDetails({ hasHadBevacizumab })}
        />
      </FormCard>
      <Section title={t('details.ecog.question')}>
        <Column gap="sm" role="radiogroup" aria-label={t('details.ecog.question')}>
          {ECOG_GRADES.map((ecog) => (
            <OptionCard
              key={ecog}
              label={t(`details.ecog.grade${ecog}.label`)}
              description={t(`details.ecog.grade${ecog}.description`)}
              isSelected={details.ecog === ecog}
              onPress={() => updateDetails({ ecog })}
            />
          ))}
          <OptionCard
            label={notSure.label}
            isSelected={details.ecog === null}
            onPress={() => updateDetails({ ecog: null })}
          />
        </Column>
      </Section>
    </>
  );
}
