import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { RecordingControl } from '@/attachments/components/RecordingControl';
import { useVoiceRecorder } from '@/attachments/recording/useVoiceRecorder';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { formatDate, formatTime } from '@/i18n/format';

import { AppointmentField } from './AppointmentField';
import type { QuestionForm } from './questionForm';
import { RecordAttachments } from '../components/RecordAttachments';

/** A new question can be typed, or spoken as a voice note. */
export function NewQuestionFields({ form, recordId }: { form: QuestionForm; recordId: string }) {
  const { t } = useTranslation('questions');
  const { recordingParentId, stopRecording } = useVoiceRecorder();
  const isRecording = recordingParentId === recordId;

  const handleRecordingStart = useEffectEvent(() => {
    Keyboard.dismiss();
    if (form.getValues('text').trim()) return;
    const now = Date.now();
    const text = t('spokenText', { date: formatDate(now, 'dayMonth'), time: formatTime(now) });
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  });
  const finishRecording = useEffectEvent(() => void stopRecording());
  useEffect(() => {
    if (!isRecording) return;
    handleRecordingStart();
    // Saving or closing the editor ends a spoken question.
    return () => finishRecording();
  }, [isRecording]);

  return (
    <>
      <FormCard>
        <TextField control={form.control} name="text" label={t('fields.text')} multiline />
        <RecordingControl parentType="question" parentId={recordId} label={t('speak')} />
        <AppointmentField form={form} isNew />
      </FormCard>
      {/* The attachment bar would show the running recording a second time. */}
      {!isRecording && (
        <RecordAttachments parentType="question" parentId={recordId} canEdit isDraft />
      )}
    </>
  );
}
