import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { spacing } from '@/theme/tokens';

interface FileRowLayoutProps extends PropsWithChildren {
  title: string;
  leading: ReactNode;
  /** One IconButton. */
  trailing?: ReactNode;
  /** Spans the row's width, outside the pressable area. */
  footer?: ReactNode;
  onPress?(): void;
}

/** Like ListRow, but with large text its button stays at the top, opposite the thumbnail. */
export function FileRowLayout({
  title,
  leading,
  trailing,
  footer,
  onPress,
  children,
}: FileRowLayoutProps) {
  const isStacked = useIsNarrowLayout();
  const contentStyle = isStacked ? styles.stackedContent : styles.content;
  const content = (
    <>
      {leading}
      <View style={[styles.text, !isStacked && styles.flexible]}>
        <AppText variant="label">{title}</AppText>
        {children}
      </View>
    </>
  );
  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <Touchable onPress={() => onPress()} style={contentStyle}>
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        <View style={isStacked && styles.stackedTrailing}>{trailing}</View>
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stackedContent: { flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  text: { gap: 2 },
  flexible: { flex: 1 },
  stackedTrailing: { position: 'absolute', top: spacing.md, right: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
