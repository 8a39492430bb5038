import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useVoiceRecorder } from '@/attachments/recording/useVoiceRecorder';
import { Button } from '@/components/Button';
import { showDialog } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { goBack } from '@/components/screen/headers';
import { getToday, toCalendarDate } from '@/dates/calendar';
import { formatDate } from '@/i18n/format';
import { useLocalMutation } from '@/session/localData';

import { type Appointment, finishAppointment } from '../repository';

export function FinishButton({ appointment: { id, startsAt } }: { appointment: Appointment }) {
  const { t } = useTranslation('appointments');
  const { recordingParentId, stopRecording } = useVoiceRecorder();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isSavingRecording, setIsSavingRecording] = useState(false);
  const finishMutation = useLocalMutation(finishAppointment);

  // A done appointment has no reminders, so trying this screen out must not finish a future one.
  async function confirmFinish(): Promise<boolean> {
    if (toCalendarDate(startsAt) <= getToday()) return true;
    const choice = await showDialog({
      title: t('visit.earlyTitle'),
      message: t('visit.earlyMessage', { date: formatDate(startsAt, 'weekdayDayMonth') }),
      choices: [
        { value: 'leave', label: t('visit.keepUpcoming') },
        { value: 'finish', label: t('markDone'), variant: 'tinted' },
      ],
    });
    if (choice === 'leave') goBack();
    return choice === 'finish';
  }

  async function finishVisit() {
    if (recordingParentId === id) {
      setIsSavingRecording(true);
      await stopRecording();
      setIsSavingRecording(false);
    }
    if (!(await confirmFinish())) return;
    finishMutation.mutate(id, {
      onSuccess({ hasUnansweredQuestions }) {
        showToast(t('visit.finished'));
        if (hasUnansweredQuestions) router.replace(`/appointments/${id}/carry-forward`);
        else goBack();
      },
    });
  }

  // The footer sits on the keyboard, where Finish would be mistaken for the end of an answer.
  if (isKeyboardVisible) {
    return <Button label={t('visit.hideKeyboard')} variant="tinted" onPress={Keyboard.dismiss} />;
  }
  return (
    <Button
      label={t('visit.finish')}
      icon="check"
      isLoading={isSavingRecording || finishMutation.isPending}
      onPress={finishVisit}
    />
  );
}
