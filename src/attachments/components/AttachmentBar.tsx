import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { WrapRow } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useFileImport } from '../hooks/useFileImport';
import { MicrophoneNotice } from '../recording/MicrophoneNotice';
import { RecordingPanel } from '../recording/RecordingPanel';
import { useVoiceRecorder } from '../recording/useVoiceRecorder';
import type { Parent } from '../repository';

const ICONS = {
  voice: 'microphone-outline',
  image: 'camera-outline',
  pdf: 'file-document-outline',
  question: 'comment-question-outline',
} as const;

interface AttachmentBarProps {
  parent: Parent;
  onAddQuestion?(): void;
}

export function AttachmentBar({ parent, onAddQuestion }: AttachmentBarProps) {
  const { t } = useTranslation('attachments');
  const { recordingParentId, isMicrophoneDenied, startRecording } = useVoiceRecorder();
  const { isImporting, addFiles } = useFileImport(parent);
  const isRecording = recordingParentId === parent.parentId;
  return (
    <>
      {isImporting && <Notice icon="timer-sand" message={t('adding')} />}
      {isRecording && <RecordingPanel />}
      <WrapRow>
        <BarButton
          type="voice"
          isDisabled={isMicrophoneDenied || isRecording}
          onPress={() => startRecording(parent)}
        />
        <BarButton type="image" isDisabled={isImporting} onPress={() => addFiles('image')} />
        <BarButton type="pdf" isDisabled={isImporting} onPress={() => addFiles('pdf')} />
        {onAddQuestion && <BarButton type="question" onPress={onAddQuestion} />}
      </WrapRow>
      {isMicrophoneDenied && <MicrophoneNotice />}
    </>
  );
}

interface BarButtonProps {
  type: keyof typeof ICONS;
  isDisabled?: boolean;
  onPress(): void;
}

function BarButton({ type, isDisabled, onPress }: BarButtonProps) {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      aria-label={t(`bar.${type}.action`)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isNarrow && styles.narrowButton]}
    >
      <Icon name={ICONS[type]} color="accent" size={24} />
      <AppText variant="secondaryLabel" color="accent">
        {t(`bar.${type}.label`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  narrowButton: { flexBasis: 'auto', minWidth: '48%' },
}));
