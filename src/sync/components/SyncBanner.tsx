import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { useSession } from '@/session/sessionStore';

import { useConflictCopies, useOrphanedAttachments, useUnsyncedRows } from '../hooks';
import { useSyncStatus } from '../syncStatus';

/** Shows the most pressing fact about sync, or nothing when all is well. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const isExpired = useSession((session) => session.isExpired);
  const { error, pullProgress } = useSyncStatus();
  const unsyncedRows = useUnsyncedRows().data ?? [];
  const conflictCount = useConflictCopies().data?.length ?? 0;
  const orphanCount = useOrphanedAttachments().data?.length ?? 0;
  const rejectionCount = unsyncedRows.filter((row) => row.rejectionCode).length;
  const reviewCount = conflictCount + orphanCount + rejectionCount;

  if (isExpired) {
    return (
      <Notice
        tone="amber"
        icon="account-key-outline"
        title={t('banner.expiredTitle')}
        message={t('banner.expiredMessage')}
        action={{ label: t('banner.signIn'), onPress: () => router.push('/sign-in') }}
      />
    );
  }
  if (!isOnline || error) {
    const count = unsyncedRows.length;
    return (
      <Notice
        tone="amber"
        icon="cloud-off-outline"
        title={isOnline ? t('banner.unreachableTitle') : t('banner.offlineTitle')}
        message={count > 0 ? t('banner.waiting', { count }) : t('banner.nothingWaiting')}
      />
    );
  }
  if (pullProgress !== null) {
    return (
      <Notice icon="cloud-download-outline" message={t('downloading')}>
        <ProgressBar fraction={pullProgress} label={t('downloading')} />
      </Notice>
    );
  }
  if (reviewCount > 0) {
    return (
      <Notice
        tone="amber"
        icon="call-split"
        title={t('banner.review', { count: reviewCount })}
        message={t('banner.reviewMessage')}
        action={{ label: t('banner.reviewAction'), onPress: () => router.push('/conflicts') }}
      />
    );
  }
  return null;
}
