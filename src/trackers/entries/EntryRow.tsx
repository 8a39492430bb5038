import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/i18n/format';
import { formatLinkCounts } from '@/questions/linkCounts';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { formatEntryValue, formatRecentTime } from '../format';
import type { ListedEntry, Tracker } from '../types';
import { useAuthorLabel } from './useAuthorLabel';

export function EntryRow({ tracker, entry }: { tracker: Tracker; entry: ListedEntry }) {
  const { t } = useTranslation('trackers');
  const authorLabel = useAuthorLabel(entry.authorId);
  const details = joinDetails(
    entry.seizureType && t(`seizure.types.${entry.seizureType}.label`),
    entry.witnessed && t('seizure.witnessed'),
    entry.rescueMedicationGiven && t('seizure.rescueGiven'),
    formatLinkCounts(entry),
  );
  return (
    <ListRow
      title={formatEntryValue(tracker, entry)}
      subtitle={joinDetails(
        formatRecentTime(entry.recordedAt),
        entry.authorId !== entry.ownerId && authorLabel,
      )}
      onPress={() => router.push(`/entries/${entry.id}`)}
    >
      {!!details && <AppText variant="secondary">{details}</AppText>}
      {!!entry.note && (
        <AppText variant="secondary" numberOfLines={2}>
          {entry.note}
        </AppText>
      )}
      <SyncBadge record={entry} />
    </ListRow>
  );
}
