import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { WrapRow } from '@/components/Layout';
import { PageTitle } from '@/components/PageTitle';
import { joinDetails } from '@/i18n/format';
import { AddQuestionButtons } from '@/questions/components/AddQuestionButtons';
import { AppointmentQuestions } from '@/questions/components/AppointmentQuestions';
import { RecordAttachments } from '@/questions/components/RecordAttachments';
import { isUpcoming } from '@/questions/links';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { usePatient } from '@/session/PatientContext';
import { SyncBadge } from '@/sync/components/SyncBadge';

import { NextStep } from '../components/NextStep';
import { formatStartsAt } from '../format';
import { PrintButton } from '../printing/PrintButton';
import type { Appointment } from '../repository';

export function AppointmentScreen({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation('appointments');
  return (
    <RecordDetail
      table="appointments"
      recordId={appointmentId}
      title={t('title')}
      editHref={`/appointments/${appointmentId}/edit`}
    >
      {(appointment) => <AppointmentDetails appointment={appointment} />}
    </RecordDetail>
  );
}

function AppointmentDetails({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('appointments');
  const canEdit = usePatient().canWrite('appointments');
  const { id, title, startsAt, location, clinician, status, notes } = appointment;
  const details = joinDetails(location, clinician);
  return (
    <>
      <PageTitle title={title} subtitle={formatStartsAt(startsAt)}>
        {!!details && <AppText color="muted">{details}</AppText>}
        <WrapRow>
          {status === 'done' && <Badge tone="green" icon="check" label={t('statuses.done')} />}
          {status === 'cancelled' && <Badge icon="cancel" label={t('statuses.cancelled')} />}
          <SyncBadge record={appointment} />
        </WrapRow>
      </PageTitle>
      {canEdit && <NextStep appointment={appointment} />}
      {isUpcoming(appointment) ? (
        <AppointmentQuestions appointmentId={id} title={t('questionsToAsk')} canReorder={canEdit}>
          {canEdit && <AddQuestionButtons appointmentId={id} />}
        </AppointmentQuestions>
      ) : (
        <AppointmentQuestions appointmentId={id} title={t('questions')} />
      )}
      <PrintButton appointment={appointment} />
      <NotesSection notes={notes} />
      <RecordAttachments parentType="appointment" parentId={id} canEdit={canEdit} />
    </>
  );
}
