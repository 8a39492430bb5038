import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { AppText } from '@/components/AppText';
import { TabHeader } from '@/components/screen/headers';
import { ErrorState, LoadingState, NeedsInternetState } from '@/components/states';
import { requestSync } from '@/sync/syncStatus';

import { CarersSection } from '../components/CarersSection';
import { OwnDataScreen } from '../components/OwnDataScreen';
import { OwnDiaryNotice } from '../components/OwnDiaryNotice';
import { SharedDiariesSection } from '../components/SharedDiariesSection';
import { SummariesSection } from '../components/SummariesSection';
import { useGrants, useShareLinks, useSharingRefresh } from '../hooks/queries';

export function SharingScreen() {
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  const refreshSharing = useSharingRefresh();
  // A tab stays mounted, while carers sign in and links are opened.
  useFocusEffect(useCallback(() => void refreshSharing(), [refreshSharing]));

  return (
    <OwnDataScreen
      header={<TabHeader title={t('title')} />}
      onRefresh={() => Promise.all([refreshSharing(), requestSync()])}
    >
      <AppText color="muted">{t('introduction')}</AppText>
      <SharedDiariesSection />
      {isOnline ? <OwnSharingSections /> : <NeedsInternetState />}
    </OwnDataScreen>
  );
}

function OwnSharingSections() {
  const grants = useGrants();
  const links = useShareLinks();
  const refreshSharing = useSharingRefresh();

  // An error replaces cached lists, which could misstate who has access.
  const error = grants.error ?? links.error;
  if (error) return <ErrorState error={error} onRetry={refreshSharing} />;
  if (!grants.data || !links.data) return <LoadingState />;
  return (
    <>
      <OwnDiaryNotice />
      <CarersSection grants={grants.data} />
      <SummariesSection links={links.data} />
    </>
  );
}
