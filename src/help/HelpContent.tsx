import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { CallButton } from '@/profile/CallButton';
import { EmergencyCallButton } from '@/profile/EmergencyCallButton';
import { useProfile } from '@/profile/useProfile';
import { SharedPatientContext, usePatient } from '@/session/PatientContext';

import { CurrentMedicationsSection } from './CurrentMedicationsSection';
import { HelpCard } from './HelpCard';

/** Needs neither navigation nor a network, so that the app lock can show it too. */
export function HelpContent() {
  const { t } = useTranslation(['help', 'common']);
  const sharedPatient = use(SharedPatientContext);
  const patient = usePatient();
  return (
    <>
      <HelpCard icon="ambulance" tone="red" title={t('emergency.title')}>
        <AppText>{t('emergency.message')}</AppText>
        <EmergencyCallButton />
      </HelpCard>
      {sharedPatient ? (
        // A profile is never shared, and the carer's own must not pass for the patient's.
        <Notice
          tone="blue"
          message={t('notShared', { name: sharedPatient.displayName ?? t('common:unnamedPerson') })}
        />
      ) : (
        <OwnDetails />
      )}
      {patient.canRead('medications') && <CurrentMedicationsSection />}
    </>
  );
}

function OwnDetails() {
  const { t } = useTranslation('help');
  const profile = useProfile().data;
  if (!profile) return null;
  const { role, careTeamName, careTeamPhone, seizurePlan, allergies } = profile;
  return (
    <>
      {role === 'carer' && <Notice tone="blue" message={t('ownDetails')} />}
      <HelpCard icon="account-group-outline" tone="accent" title={t('careTeam.title')}>
        {!!careTeamName && <AppText selectable>{careTeamName}</AppText>}
        {careTeamPhone ? (
          <CallButton
            label={t('call', { phoneNumber: careTeamPhone })}
            phoneNumber={careTeamPhone}
          />
        ) : (
          <AppText color="muted">{t('careTeam.empty')}</AppText>
        )}
      </HelpCard>
      <HelpCard icon="flash" tone="red" title={t('seizurePlan.title')}>
        <AppText selectable color={seizurePlan ? 'text' : 'muted'}>
          {seizurePlan ?? t('seizurePlan.empty')}
        </AppText>
      </HelpCard>
      <HelpCard icon="alert-outline" tone="amber" title={t('allergies.title')}>
        <AppText selectable color={allergies ? 'text' : 'muted'}>
          {allergies ?? t('allergies.empty')}
        </AppText>
      </HelpCard>
    </>
  );
}
