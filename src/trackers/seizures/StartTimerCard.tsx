import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useLocalMutation } from '@/session/localData';

import { startTimer, useSeizureTimer } from './timer';

/** Replaces the current screen with the timer, starting it if it is not running. */
export function StartTimerCard({ trackerId }: { trackerId: string }) {
  const { t } = useTranslation('trackers');
  const isRunning = !!useSeizureTimer().data;
  const mutation = useLocalMutation(startTimer);

  function openTimer() {
    mutation.mutate(
      { trackerId, startedAt: Date.now() },
      { onSuccess: () => router.replace('/seizure-timer') },
    );
  }

  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="section">
        {isRunning ? t('timer.running') : t('timer.promptTitle')}
      </AppText>
      <Button
        label={isRunning ? t('timer.open') : t('timer.start')}
        icon="timer-outline"
        tone="red"
        isLoading={mutation.isPending}
        onPress={openTimer}
      />
    </Card>
  );
}
