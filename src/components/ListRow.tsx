import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** children appear under the subtitle. */
export function ListRow({ title, subtitle, leading, trailing, onPress, children }: ListRowProps) {
  const isStacked = useIsNarrowLayout();
  const contentStyle = [styles.content, isStacked && styles.stackedContent];
  const content = (
    <>
      {leading}
      <View style={isStacked ? styles.stackedText : styles.text}>
        <AppText variant="label">{title}</AppText>
        {!!subtitle && (
          <AppText variant="secondary" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {onPress && !trailing && !isStacked && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

// With less width than this for the content, trailing moves to a line of its own.
const MIN_CONTENT_WIDTH = 180;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stackedRow: { justifyContent: 'flex-start', paddingHorizontal: spacing.sm },
  stackedContent: {
    flexBasis: '100%',
    flexDirection: 'column',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  stackedText: { alignSelf: 'stretch', gap: 2 },
  trailing: { maxWidth: '100%', paddingVertical: spacing.sm },
});
