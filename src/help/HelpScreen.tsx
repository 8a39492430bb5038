import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { useProfile } from '@/profile/useProfile';
import { usePatient } from '@/session/PatientContext';

import { HelpContent } from './HelpContent';

export function HelpScreen() {
  const { t } = useTranslation(['help', 'common']);
  const { isSelf } = usePatient();
  const profile = useProfile().data;
  const isEmpty = profile && !profile.careTeamPhone && !profile.seizurePlan && !profile.allergies;
  const openEditor = () => router.push('/help/edit');
  return (
    <Screen
      header={
        <StackHeader title={t('title')}>
          {isSelf && (
            <IconButton icon="pencil-outline" label={t('common:edit')} onPress={openEditor} />
          )}
        </StackHeader>
      }
      footer={
        isSelf &&
        isEmpty && (
          <Button label={t('addDetails')} icon="plus" variant="tinted" onPress={openEditor} />
        )
      }
    >
      <HelpContent />
    </Screen>
  );
}
