import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';

export function StartersLink() {
  const { t } = useTranslation('questions');
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="lightbulb-outline" tone="amber" />}
        title={t('starters.prompt')}
        subtitle={t('starters.promptDetail')}
        onPress={() => router.push('/questions/starters')}
      />
    </ListCard>
  );
}
