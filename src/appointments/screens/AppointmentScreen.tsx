import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { WrapRow } from '@/components/Layout';
import { PageTitle } from '@/components/PageTitle';
import { formatDate, formatTime, joinDetails } from '@/i18n/format';
import { NotesSection } from '@/records/NotesSection';
import { RecordDetail } from '@/records/RecordDetail';
import { SyncBadge } from '@/sync/components/SyncBadge';

const STATUS_TONES = { upcoming: 'blue', done: 'green', cancelled: 'muted' } as const;

export function AppointmentScreen({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation('appointments');
  return (
    <RecordDetail
      table="appointments"
      recordId={appointmentId}
      title={t('title')}
      editHref={`/appointments/${appointmentId}/edit`}
    >
      {(appointment) => {
        const { title, startsAt, location, clinician, status, notes } = appointment;
        const details = joinDetails(location, clinician);
        return (
          <>
            <PageTitle
              title={title}
              subtitle={`${formatDate(startsAt, 'full')}, ${formatTime(startsAt)}`}
            >
              {!!details && <AppText color="muted">{details}</AppText>}
            </PageTitle>
            <WrapRow>
              <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
              <SyncBadge record={appointment} />
            </WrapRow>
            <NotesSection notes={notes} />
          </>
        );
      }}
    </RecordDetail>
  );
}
