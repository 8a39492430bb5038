import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { PageTitle } from '@/components/PageTitle';
import { formatDateRange, formatTime, joinDetails } from '@/i18n/format';
import { RecordDetail } from '@/records/RecordDetail';
import { SyncBadge } from '@/sync/components/SyncBadge';

export function MedicationScreen({ medicationId }: { medicationId: string }) {
  const { t } = useTranslation('medications');
  return (
    <RecordDetail
      table="medications"
      recordId={medicationId}
      title={t('title')}
      editHref={`/medications/${medicationId}/edit`}
    >
      {(medication) => (
        <>
          <PageTitle title={medication.name} subtitle={medication.instructions}>
            <SyncBadge record={medication} />
          </PageTitle>
          <ListCard>
            {medication.phases.map(({ dose, schedule, startDate, endDate }) => (
              <DetailRow
                key={startDate}
                label={formatDateRange(startDate, endDate)}
                value={joinDetails(dose, schedule.map(formatTime).join(', '))}
              />
            ))}
          </ListCard>
        </>
      )}
    </RecordDetail>
  );
}
