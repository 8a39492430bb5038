import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { useServices } from '@/services/ServicesContext';
import { OwnDataScope, usePatient } from '@/session/PatientContext';

import { FitbitCard } from '../components/FitbitCard';
import { HealthStoreCard } from '../components/HealthStoreCard';

export function ConnectionsScreen() {
  const { t } = useTranslation('wearables');
  const { isSelf } = usePatient();
  const name = t(`${useServices().healthStore.kind}.name`);
  return (
    <OwnDataScope>
      <Screen header={<StackHeader title={t('title')} />}>
        <AppText color="muted">{t(isSelf ? 'introduction' : 'carerIntroduction')}</AppText>
        <Section title={t('sections.phone')}>
          <HealthStoreCard />
        </Section>
        <Section title={t('sections.account')}>
          <FitbitCard />
          <AppText variant="secondary" color="muted">
            {t('precedence', { name })}
          </AppText>
        </Section>
        <Section title={t('otherDevices.title')}>
          <AppText variant="secondary" color="muted">
            {t('otherDevices.message', { name })}
          </AppText>
        </Section>
      </Screen>
    </OwnDataScope>
  );
}
