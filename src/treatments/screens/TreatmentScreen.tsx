import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/PageTitle';
import { joinDetails } from '@/i18n/format';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { usePatient } from '@/session/PatientContext';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { formatTreatmentDates } from '../formatTreatmentDates';

export function TreatmentScreen({ treatmentId }: { treatmentId: string }) {
  const { t } = useTranslation('treatments');
  const canEdit = usePatient().canWrite('treatments');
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
            subtitle={joinDetails(t(`kinds.${treatment.kind}`), formatTreatmentDates(treatment))}
          >
            <SyncBadge record={treatment} />
          </PageTitle>
          <NotesSection notes={treatment.notes} />
          <RecordAttachments parentType="treatment" parentId={treatmentId} canEdit={canEdit} />
        </>
      )}
    </RecordDetail>
  );
}
