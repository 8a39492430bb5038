import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDate, joinDetails } from '@/i18n/format';
import { SyncBadge } from '@/sync/components/SyncBadge';

import type { Condition } from '../repository';

export function ConditionRow({ condition }: { condition: Condition }) {
  const { t } = useTranslation('conditions');
  const { id, label, code, since } = condition;
  return (
    <ListRow
      leading={<IconTile icon="clipboard-pulse-outline" tone="green" />}
      title={label}
      subtitle={joinDetails(since && t('since', { date: formatDate(since) }), code)}
      onPress={() => router.push(`/conditions/${id}`)}
    >
      <SyncBadge record={condition} />
    </ListRow>
  );
}
