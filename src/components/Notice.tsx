import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  /** Red is announced as an alert. */
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = 'information-outline',
  action,
  children,
}: NoticeProps) {
  const { tones } = useTheme();
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          {!!title && (
            <AppText variant="secondaryLabel" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="secondary">{message}</AppText>
          {children}
        </View>
      </View>
      {action && <Button {...action} tone={tone} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
