import { useTranslation } from 'react-i18next';

import { RecordingControl } from '@/attachments/components/RecordingControl';
import { useVoiceRecorder } from '@/attachments/recording/useVoiceRecorder';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { formatAppointment } from '@/questions/links';

import type { Appointment } from '../repository';

/** Records into the appointment, after a reminder to ask for consent. */
export function VisitRecorder({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('appointments');
  const { recordingParentId } = useVoiceRecorder();
  const control = (
    <RecordingControl
      parentType="appointment"
      parentId={appointment.id}
      label={t('visit.record')}
      title={formatAppointment(appointment)}
    />
  );
  if (recordingParentId === appointment.id) return control;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="label">{t('visit.consentTitle')}</AppText>
        <AppText color="muted">{t('visit.consentMessage')}</AppText>
      </Column>
      {control}
    </Card>
  );
}
