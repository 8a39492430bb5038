import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAppointmentQuestions } from '@/questions/hooks';
import { isUpcoming } from '@/questions/links';
import { useLocalMutation } from '@/session/localData';

import { type Appointment, finishAppointment } from '../repository';

/** The one action that an appointment needs now. */
export function NextStep({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation('appointments');
  const { id, status } = appointment;
  const { data: items } = useAppointmentQuestions(id);
  const finishMutation = useLocalMutation(finishAppointment);

  if (isUpcoming(appointment)) {
    return (
      <Button
        label={t('start')}
        icon="microphone"
        onPress={() => router.push(`/appointments/${id}/visit`)}
      />
    );
  }
  if (status === 'upcoming') {
    return (
      <Notice
        tone="blue"
        icon="calendar-clock-outline"
        message={t('datePassed')}
        action={{ label: t('markDone'), onPress: () => finishMutation.mutate(id) }}
      />
    );
  }
  if (!items) return null;

  const unansweredCount = items.filter(({ question }) => !question.answered).length;
  if (unansweredCount > 0) {
    return (
      <Button
        label={t('carryForward.open', { count: unansweredCount })}
        icon="calendar-arrow-right"
        onPress={() => router.push(`/appointments/${id}/carry-forward`)}
      />
    );
  }
  return (
    <Button
      label={t('addFollowUp')}
      icon="calendar-plus"
      variant="tinted"
      onPress={() => router.push(`/appointments/new?previousId=${id}`)}
    />
  );
}
