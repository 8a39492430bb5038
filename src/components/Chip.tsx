import * as Haptics from 'expo-haptics';

import { radii, sizes, spacing, type Tone } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  tone?: Tone;
  /** Shown while the chip is not selected. */
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  tone = 'accent',
  icon,
}: ChipProps) {
  const styles = useStyles();
  const { color, tint } = useTheme().tones[tone];
  const textColor = isSelected ? tone : 'text';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        void Haptics.selectionAsync();
        onPress();
      }}
      style={[styles.chip, isSelected && { backgroundColor: tint, borderColor: color }]}
    >
      {iconName && <Icon name={iconName} color={textColor} size={18} />}
      <AppText variant="secondaryLabel" color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
