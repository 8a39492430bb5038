import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { confirmDestructiveAction } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { goBack, StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { LoadingState, QueryState } from '@/components/states';
import { useLocalMutation } from '@/session/localData';

import { RunningTimer } from '../seizures/RunningTimer';
import { clearTimer, stopTimer, useSeizureTimer } from '../seizures/timer';

export function SeizureTimerScreen() {
  const { t } = useTranslation('trackers');
  const query = useSeizureTimer();
  const stopMutation = useLocalMutation(stopTimer);
  const clearMutation = useLocalMutation(clearTimer);

  function saveSeizure() {
    stopMutation.mutate(Date.now(), {
      onSuccess(entryId) {
        if (!entryId) return;
        showToast(t('timer.saved'));
        router.replace(`/entries/${entryId}`);
      },
    });
  }

  async function discardTimer() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('timer.discardTitle'),
      message: t('timer.discardMessage'),
      confirmLabel: t('timer.discardConfirm'),
    });
    if (isConfirmed) clearMutation.mutate(undefined, { onSuccess: goBack });
  }

  // The timer's query becomes null just before the screen closes.
  const isClosing = stopMutation.isPending || clearMutation.isPending || Boolean(stopMutation.data);
  if (query.data === null && isClosing) {
    return (
      <Screen header={<StackHeader title={t('timer.title')} />}>
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('timer.title')} />}
      footer={
        query.data && (
          <Button
            label={t('timer.stop')}
            icon="stop"
            isLoading={stopMutation.isPending}
            onPress={saveSeizure}
          />
        )
      }
    >
      {query.data === null ? (
        <EmptyState
          icon="timer-off-outline"
          tone="muted"
          title={t('timer.stoppedTitle')}
          message={t('timer.stoppedMessage')}
        />
      ) : (
        <QueryState query={query}>
          {({ startedAt }) => (
            <>
              <RunningTimer startedAt={startedAt} />
              <Button label={t('timer.discard')} variant="plain" onPress={discardTimer} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
