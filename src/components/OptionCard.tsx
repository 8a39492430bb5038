import { View } from 'react-native';

import { radii, sizes, spacing, type Tone } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface OptionCardProps extends Action {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

const MARKS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

/** A full-width choice, for steps that ask one question. */
export function OptionCard({
  label,
  description,
  icon,
  tone,
  role = 'radio',
  isSelected,
  onPress,
}: OptionCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && !isNarrow && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {!!description && (
          <AppText variant="secondary" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={MARKS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'accent' : 'muted'}
        size={26}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.accent.color },
  text: { flex: 1, gap: 2 },
}));
