import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { AppText, useTextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

export interface ButtonProps extends Action {
  variant?: 'filled' | 'tinted' | 'plain';
  tone?: Tone;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces label for screen readers when label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
}: ButtonProps) {
  const { color, tint } = useTheme().tones[tone];
  const backgroundColor = { filled: color, tinted: tint, plain: undefined }[variant];
  const textColor = variant === 'filled' ? 'onAccent' : tone;
  const spinnerColor = useTextColor(textColor);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isLoading && <Icon name={icon} color={textColor} size={20} />}
      <AppText variant={isCompact ? 'secondaryLabel' : 'label'} color={textColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
});
