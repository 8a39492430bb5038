import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatDate, joinDetails } from '@/i18n/format';

import type { SavedTrial } from '../repository';

export function SavedTrialList({ savedTrials }: { savedTrials: SavedTrial[] }) {
  const { t } = useTranslation('trials');
  return (
    <ListCard>
      {savedTrials.map(({ trialId, title, savedAt }) => (
        <ListRow
          key={trialId}
          leading={<IconTile icon="bookmark" />}
          title={title}
          subtitle={joinDetails(trialId, t('saved.savedOn', { date: formatDate(savedAt) }))}
          onPress={() => router.push(`/trials/${trialId}`)}
        />
      ))}
    </ListCard>
  );
}
