import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { useLocalQuery } from '@/session/localData';

import { listDoseHistory } from '../doseRepository';
import { DoseHistoryRow } from './DoseHistoryRow';

const VISIBLE_DOSE_COUNT = 4;

export function RecentDosesSection({ medicationId, now }: { medicationId: string; now: number }) {
  const { t } = useTranslation('medications');
  const query = useLocalQuery(
    ['recentDoses', medicationId, now],
    (store) => listDoseHistory(store, medicationId, now, VISIBLE_DOSE_COUNT + 1),
    { keepsPreviousData: true },
  );
  return (
    <Section title={t('history.title')}>
      <QueryState query={query}>
        {(doses) => (
          <ListCard>
            {doses.slice(0, VISIBLE_DOSE_COUNT).map((dose) => (
              <DoseHistoryRow key={dose.id} dose={dose} now={now} />
            ))}
            {doses.length === 0 && (
              <ListRow
                leading={<IconTile icon="history" tone="muted" />}
                title={t('history.emptyTitle')}
                subtitle={t('history.emptyMessage')}
              />
            )}
            {doses.length > VISIBLE_DOSE_COUNT && (
              <Button
                label={t('history.showAll')}
                icon="history"
                variant="plain"
                isCompact
                onPress={() => router.push(`/medications/${medicationId}/history`)}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}
