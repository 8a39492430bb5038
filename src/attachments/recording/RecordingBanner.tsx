import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { useActiveRecording } from './RecordingController';
import { RecordingNotices, RecordingSummary, useFocusedPanelCount } from './RecordingPanel';
import { KeepAwake } from '../components/KeepAwake';

/** Keeps a running recording in view, above any screen that does not show it. */
export function RecordingBanner() {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { recording } = useActiveRecording();
  const hasPanel = useFocusedPanelCount() > 0;
  if (!recording) return null;
  // The negative margin cancels the padding that the screen below keeps for the status bar.
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right, marginBottom: -top };
  return (
    <>
      {!recording.continuesInBackground && <KeepAwake />}
      {!hasPanel && (
        <View role="region" aria-label={t('kinds.voice')} style={[styles.banner, insets]}>
          <View style={styles.content}>
            <RecordingSummary recording={recording} timerVariant="section" />
            <RecordingNotices recording={recording} />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { zIndex: 1, backgroundColor: colors.card, boxShadow: floatingShadow },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
