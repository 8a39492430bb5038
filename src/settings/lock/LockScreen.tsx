import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { useActiveRecording } from '@/attachments/recording/RecordingController';
import { RecordingPanel } from '@/attachments/recording/RecordingPanel';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { useBackButton } from '@/components/useBackButton';
import { HelpContent } from '@/help/HelpContent';
import { useServices } from '@/services/ServicesContext';
import { useLocalMutation } from '@/session/localData';
import { useSession } from '@/session/sessionStore';
import { OwnDataScreen } from '@/sharing/components/OwnDataScreen';
import { spacing } from '@/theme/tokens';
import { RunningTimer } from '@/trackers/seizures/RunningTimer';
import { stopTimer, useSeizureTimer } from '@/trackers/seizures/timer';

import { LogoHeading } from '../components/LogoHeading';

export function LockScreen() {
  const { t } = useTranslation(['settings', 'help', 'trackers']);
  const { deviceAuthentication } = useServices();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const isRecording = useActiveRecording(({ recording }) => recording !== null);
  const timer = useSeizureTimer().data;
  const stopMutation = useLocalMutation(stopTimer);

  const { mutate: unlockApp, status } = useMutation({
    async mutationFn() {
      const outcome = await deviceAuthentication.verifyOwner(t('lock.unlockPrompt'));
      // "unavailable" unlocks too: removing the phone's passcode took that passcode.
      if (outcome !== 'unverified') useSession.setState({ isLocked: false });
    },
  });
  const hasAttemptFailed = status === 'success' || status === 'error';

  // The phone's prompt must not cover a running seizure timer.
  useEffect(() => {
    if (timer === null) unlockApp();
  }, [timer, unlockApp]);

  const closeHelp = () => setIsHelpOpen(false);
  useBackButton(isHelpOpen ? closeHelp : BackHandler.exitApp);

  if (isHelpOpen) {
    return (
      <Screen header={<StackHeader title={t('help:title')} onDismiss={closeHelp} />}>
        <HelpContent />
      </Screen>
    );
  }

  const unlockButton = (
    <Button
      label={t('lock.unlock')}
      icon="lock-open-outline"
      variant={timer ? 'plain' : 'filled'}
      onPress={unlockApp}
    />
  );
  return (
    <OwnDataScreen
      footer={
        <>
          {timer ? (
            <Button
              label={t('trackers:timer.stop')}
              icon="stop"
              isLoading={stopMutation.isPending}
              onPress={() => stopMutation.mutate(Date.now())}
            />
          ) : (
            unlockButton
          )}
          <Button
            label={t('help:title')}
            icon="phone"
            variant="tinted"
            tone="red"
            onPress={() => setIsHelpOpen(true)}
          />
        </>
      }
    >
      <View style={{ height: timer || isRecording ? spacing.xs : 6 * spacing.xl }} />
      {timer ? (
        <>
          <RunningTimer startedAt={timer.startedAt} />
          {unlockButton}
        </>
      ) : (
        <LogoHeading title={t('lock.lockedTitle')} subtitle={t('lock.lockedMessage')} />
      )}
      <ErrorNotice error={stopMutation.error} />
      <RecordingPanel />
      {stopMutation.isSuccess && (
        <Notice tone="green" icon="check-circle-outline" message={t('trackers:timer.saved')} />
      )}
      {hasAttemptFailed && (
        <Button label={t('lock.useCode')} variant="plain" onPress={() => router.push('/sign-in')} />
      )}
    </OwnDataScreen>
  );
}
