import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { WrapRow } from '../Layout';
import { useIsNarrowLayout } from '../useIsNarrowLayout';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  overline?: string;
}

/** The large title of a tab. children are its buttons. */
export function TabHeader({ title, overline, children }: TabHeaderProps) {
  return (
    <WrapRow style={styles.header}>
      <View style={styles.tabTitle}>
        {!!overline && (
          <AppText variant="secondary" color="muted">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {!!children && <WrapRow style={styles.buttons}>{children}</WrapRow>}
    </WrapRow>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  /** An editor closes; other screens go back. */
  dismissal?: 'back' | 'close';
  onDismiss?(): void;
}

/** The header of a pushed screen. children is at most one IconButton. */
export function StackHeader({
  title,
  dismissal = 'back',
  onDismiss = goBack,
  children,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const titleVariant = useIsNarrowLayout() ? 'badge' : 'label';
  return (
    <View style={[styles.header, styles.stackHeader]}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'close'}
        label={t(dismissal)}
        onPress={onDismiss}
      />
      <AppText role="heading" variant={titleVariant} isCentered style={styles.stackTitle}>
        {title}
      </AppText>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

/** A screen opened by a link or a notification may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  tabTitle: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  stackHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackTitle: { flex: 1, minWidth: 0 },
  buttons: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, maxWidth: '100%' },
});
