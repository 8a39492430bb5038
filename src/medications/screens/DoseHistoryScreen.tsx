import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PageTitle } from '@/components/PageTitle';
import { GroupedList } from '@/components/screen/GroupedList';
import { StackHeader } from '@/components/screen/headers';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { QueryState } from '@/components/states';
import { useNow } from '@/dates/useNow';
import { formatDate } from '@/i18n/format';
import { usePagedQuery } from '@/records/usePagedQuery';
import { useRecord } from '@/session/localData';
import { requestSync } from '@/sync/syncStatus';

import { DoseHistoryRow } from '../components/DoseHistoryRow';
import { listDoseHistory } from '../doseRepository';

export function DoseHistoryScreen({ medicationId }: { medicationId: string }) {
  const { t } = useTranslation('medications');
  const now = useNow();
  const medication = useRecord('medications', medicationId).data;
  const { query, loadNextPage } = usePagedQuery(['doseHistory', medicationId], (store, limit) =>
    listDoseHistory(store, medicationId, now, limit),
  );
  return (
    <ScreenFrame header={<StackHeader title={t('history.title')} />}>
      <GroupedList
        items={query.data ?? []}
        header={medication ? <PageTitle title={medication.name} /> : undefined}
        getGroupTitle={(dose) => formatDate(dose.date, 'monthYear')}
        renderItem={(dose) => <DoseHistoryRow dose={dose} now={now} />}
        onEndReached={loadNextPage}
        onRefresh={requestSync}
        emptyState={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="history"
                tone="muted"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            )}
          </QueryState>
        }
      />
    </ScreenFrame>
  );
}
