import { useFocusEffect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { PART_DURATION_SEC } from '@/services/recorder';
import { spacing } from '@/theme/tokens';

import { Waveform } from '../components/Waveform';
import { formatTimer } from '../format';
import { type ActiveRecording, useActiveRecording } from './RecordingController';
import { useVoiceRecorder } from './useVoiceRecorder';

/** RecordingBanner appears only while the focused screen has no panel. */
export const useFocusedPanelCount = create<number>(() => 0);

function trackFocusedPanel(): () => void {
  useFocusedPanelCount.setState((count) => count + 1, true);
  return () => useFocusedPanelCount.setState((count) => count - 1, true);
}

/** The timer, level meter and Stop button of the running recording. */
export function RecordingPanel() {
  const { t } = useTranslation('attachments');
  const { recording } = useActiveRecording();
  useFocusEffect(trackFocusedPanel);
  if (!recording) return null;
  return (
    <Card>
      <RecordingSummary recording={recording} timerVariant="value" />
      <Waveform levels={recording.recentLevels} height={44} />
      <RecordingNotices recording={recording} />
      <AppText variant="secondary" color="muted">
        {recording.continuesInBackground ? t('recording.hint') : t('recording.foregroundHint')}
      </AppText>
    </Card>
  );
}

interface RecordingSummaryProps {
  recording: ActiveRecording;
  timerVariant: 'value' | 'section';
}

export function RecordingSummary({ recording, timerVariant }: RecordingSummaryProps) {
  const { t } = useTranslation('attachments');
  const { stopRecording } = useVoiceRecorder();
  const { durationSec, isInterrupted } = recording;
  const number = Math.ceil(durationSec / PART_DURATION_SEC);
  const runningLabel = number > 1 ? t('recording.runningPart', { number }) : t('recording.running');
  const tone = isInterrupted ? 'amber' : 'red';
  return (
    <WrapRow style={styles.summary}>
      <View style={styles.status}>
        <View aria-live="polite" style={styles.label}>
          <Icon name={isInterrupted ? 'pause-circle' : 'record-circle'} color={tone} size={16} />
          <AppText variant="secondaryLabel" color={tone}>
            {isInterrupted ? t('recording.paused') : runningLabel}
          </AppText>
        </View>
        <AppText role="timer" variant={timerVariant} style={styles.timer}>
          {formatTimer(durationSec)}
        </AppText>
      </View>
      <Button label={t('recording.stop')} icon="stop" isCompact onPress={stopRecording} />
    </WrapRow>
  );
}

export function RecordingNotices({ recording }: { recording: ActiveRecording }) {
  const { t } = useTranslation('attachments');
  const { resumeRecording } = useVoiceRecorder();
  const isLastPart = recording.maxDurationSec - recording.durationSec <= PART_DURATION_SEC;
  return (
    <>
      {recording.isInterrupted && (
        <Notice
          tone="amber"
          icon="phone-paused"
          message={t('recording.interrupted')}
          action={{ label: t('recording.resume'), onPress: resumeRecording }}
        />
      )}
      {isLastPart && (
        <Notice
          tone="amber"
          icon="timer-alert-outline"
          message={t('recording.lastPart', { limit: formatTimer(recording.maxDurationSec) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  status: { maxWidth: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  timer: { fontVariant: ['tabular-nums'] },
});
