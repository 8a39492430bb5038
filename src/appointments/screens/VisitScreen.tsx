import { useTranslation } from 'react-i18next';

import { zAppointmentContent } from '@/api/generated/zod.gen';
import { AttachmentList } from '@/attachments/components/AttachmentList';
import { KeepAwake } from '@/attachments/components/KeepAwake';
import { useAttachments } from '@/attachments/hooks/useAttachments';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { QueryState } from '@/components/states';
import { useAppointmentQuestions } from '@/questions/hooks';
import { openNewQuestion } from '@/questions/navigation';
import { AutoSavedField } from '@/records/AutoSavedField';
import { ReadOnlyScreen } from '@/records/ReadOnlyScreen';
import { useRecord } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';

import { type Appointment, saveNotes } from '../repository';
import { FinishButton } from '../visit/FinishButton';
import { QuestionCard } from '../visit/QuestionCard';
import { VisitRecorder } from '../visit/VisitRecorder';

/** Appointment mode. Every tick and keystroke is saved at once. */
export function VisitScreen({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation('appointments');
  const canEdit = usePatient().canWrite('appointments');
  const query = useRecord('appointments', appointmentId);
  if (!canEdit) return <ReadOnlyScreen title={t('title')} />;
  return (
    <Screen
      header={<StackHeader title={query.data?.title ?? t('title')} />}
      footer={query.data && <FinishButton appointment={query.data} />}
    >
      <KeepAwake />
      <QueryState query={query}>{(appointment) => <Visit appointment={appointment} />}</QueryState>
    </Screen>
  );
}

function Visit({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation(['appointments', 'attachments', 'questions']);
  const { id, notes } = appointment;
  const { data: items = [] } = useAppointmentQuestions(id);
  const { data: attachments = [] } = useAttachments(id);
  const answeredCount = items.filter(({ question }) => question.answered).length;
  return (
    <>
      <VisitRecorder appointment={appointment} />
      <Section
        title={t('visit.questions')}
        accessory={items.length > 0 && t('visit.progress', { answeredCount, total: items.length })}
      >
        {items.map((item) => (
          <QuestionCard key={item.id} item={item} />
        ))}
        <Button
          label={t('questions:add')}
          icon="plus"
          variant="tinted"
          onPress={() => openNewQuestion('appointment', id)}
        />
      </Section>
      <Section title={t('visit.anythingElse')}>
        <Card>
          <AutoSavedField
            label={t('fields.notes')}
            hint={t('visit.savedAsYouType')}
            initialText={notes}
            schema={zAppointmentContent.shape.notes}
            saveText={(store, baseText, text) => saveNotes(store, id, baseText, text)}
          />
        </Card>
      </Section>
      {attachments.length > 0 && (
        <Section title={t('attachments:title')}>
          <AttachmentList attachments={attachments} canEdit />
        </Section>
      )}
    </>
  );
}
