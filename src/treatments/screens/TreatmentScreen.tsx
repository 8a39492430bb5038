import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/PageTitle';
import { formatDateRange, joinDetails } from '@/i18n/format';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { SyncBadge } from '@/sync/components/SyncBadge';

export function TreatmentScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('treatments');
  return (
    <RecordDetail
      table="treatments"
      recordId={treatmentId}
      title={t('title')}
      editHref={`/treatments/${treatmentId}/edit`}
    >
      {(treatment) => (
        <>
          <PageTitle
            title={treatment.title}
            subtitle={joinDetails(
              t(`kinds.${treatment.kind}`),
              formatDateRange(treatment.startDate, treatment.endDate),
            )}
          >
            <SyncBadge record={treatment} />
          </PageTitle>
          <NotesSection notes={treatment.notes} />
        </>
      )}
    </RecordDetail>
  );
}
