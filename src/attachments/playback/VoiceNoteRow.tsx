import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';

import { FileRowLayout } from '../components/FileRowLayout';
import { UploadBadge } from '../components/UploadStatus';
import { Waveform } from '../components/Waveform';
import { formatTimer } from '../format';
import { describeOpenError } from '../messages';
import { scaleWaveform } from '../recording/waveform';
import type { Attachment } from '../repository';
import { stopPlayback, usePlayback } from './playback';
import { PlaybackControls } from './PlaybackControls';
import { useTogglePlayback } from './useTogglePlayback';

interface VoiceNoteRowProps {
  attachment: Attachment;
  trailing?: ReactNode;
}

/** Shows its controls once played, and stops when the user leaves its screen. */
export function VoiceNoteRow({ attachment, trailing }: VoiceNoteRowProps) {
  const { t } = useTranslation('attachments');
  const { id, title } = attachment;
  const togglePlayback = useTogglePlayback();
  const playback = usePlayback((state) =>
    state.playback?.attachmentId === id ? state.playback : null,
  );
  useFocusEffect(
    useCallback(
      () => () => {
        if (usePlayback.getState().playback?.attachmentId === id) stopPlayback();
      },
      [id],
    ),
  );

  const levels = scaleWaveform(attachment.waveform);
  const duration = formatTimer(attachment.durationSec ?? 0);
  const isPausable = playback?.state === 'playing' || playback?.state === 'loading';
  const hasControls = playback !== null && playback.state !== 'failed';
  return (
    <FileRowLayout
      title={title}
      leading={
        <IconButton
          icon={isPausable ? 'pause' : 'play'}
          variant="filled"
          label={isPausable ? t('player.pause', { title }) : t('player.play', { title })}
          onPress={() => togglePlayback(attachment)}
        />
      }
      trailing={trailing}
      footer={
        hasControls ? (
          <PlaybackControls playback={playback} levels={levels} />
        ) : (
          playback && <Notice tone="amber" message={describeOpenError(playback.error)} />
        )
      }
    >
      {hasControls ? (
        <AppText variant="secondary" color="muted" style={styles.timer}>
          {playback.state === 'loading'
            ? t('opening')
            : t('player.progress', { position: formatTimer(playback.positionSec), duration })}
        </AppText>
      ) : (
        <WrapRow>
          <View style={styles.waveform}>
            <Waveform levels={levels} height={24} filledFraction={0} />
          </View>
          <AppText variant="secondary" color="muted">
            {duration}
          </AppText>
        </WrapRow>
      )}
      <UploadBadge attachment={attachment} />
    </FileRowLayout>
  );
}

const styles = StyleSheet.create({
  timer: { fontVariant: ['tabular-nums'] },
  waveform: { flexGrow: 1, flexBasis: 100 },
});
