import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useIsNarrowLayout } from '../useIsNarrowLayout';

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** The backdrop and bottom panel of Sheet and of dialogs. */
export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const titleVariant = useIsNarrowLayout() ? 'secondaryLabel' : 'section';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: top + spacing.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View style={styles.panel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant={titleVariant} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  content: { padding: spacing.lg, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, minWidth: 0 },
}));
