import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ProgressBar } from '@/components/ProgressBar';
import { TabHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { useSession } from '@/session/sessionStore';

import { requestSync, useSyncStatus } from '../syncStatus';

/** Shown after signing in on a new phone, until the profile has been pulled. */
export function FirstSyncScreen() {
  const { t } = useTranslation('sync');
  const { error, pullProgress } = useSyncStatus();
  const isExpired = useSession((session) => session.isExpired);
  return (
    <Screen header={<TabHeader title={t('downloading')} />}>
      <AppText color="muted">{t('downloadingMessage')}</AppText>
      <ProgressBar fraction={pullProgress ?? 0} label={t('downloading')} />
      <ErrorNotice
        error={error}
        onRetry={isExpired ? () => router.push('/sign-in') : requestSync}
      />
    </Screen>
  );
}
