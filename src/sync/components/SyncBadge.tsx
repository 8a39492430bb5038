import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { SyncFields } from '@/db/tables';

import { useConflictCopies } from '../hooks';

interface SyncBadgeProps {
  record: Pick<SyncFields, 'id' | 'syncState' | 'rejectionCode'>;
  /** By default a synced record has no badge. */
  showsSynced?: boolean;
}

export function SyncBadge({ record, showsSynced = false }: SyncBadgeProps) {
  const { t } = useTranslation('sync');
  const hasConflict = useConflictCopies().data?.some((copy) => copy.recordId === record.id);

  if (record.rejectionCode) {
    return <Badge tone="red" icon="alert-circle-outline" label={t('badge.rejected')} />;
  }
  if (hasConflict) return <Badge tone="amber" icon="call-split" label={t('badge.conflict')} />;
  if (record.syncState === 'local') {
    return <Badge tone="amber" icon="cloud-off-outline" label={t('badge.local')} />;
  }
  if (record.syncState === 'synced' && showsSynced) {
    return <Badge tone="green" icon="cloud-check-outline" label={t('badge.synced')} />;
  }
  return null;
}
