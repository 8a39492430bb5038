import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { PageTitle } from '@/components/PageTitle';
import { formatDate } from '@/i18n/format';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { SyncBadge } from '@/sync/components/SyncBadge';

export function ConditionScreen({ conditionId }: { conditionId: string }) {
  const { t } = useTranslation('conditions');
  return (
    <RecordDetail
      table="conditions"
      recordId={conditionId}
      title={t('detailTitle')}
      editHref={`/conditions/${conditionId}/edit`}
    >
      {(condition) => (
        <>
          <PageTitle title={condition.label}>
            <SyncBadge record={condition} />
          </PageTitle>
          <ListCard>
            {condition.since !== null && (
              <DetailRow label={t('fields.since')} value={formatDate(condition.since)} />
            )}
            <DetailRow label={t('code.label')} value={condition.code ?? t('code.none')} />
          </ListCard>
          <NotesSection notes={condition.notes} />
        </>
      )}
    </RecordDetail>
  );
}
