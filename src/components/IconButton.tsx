import { sizes } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'card' | 'filled' | 'tinted' | 'plain';
  isDisabled?: boolean;
}

const ICON_COLORS = { card: 'text', filled: 'onAccent', tinted: 'accent', plain: 'muted' } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={24} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card },
  filled: { backgroundColor: tones.accent.color },
  tinted: { backgroundColor: tones.accent.tint },
  plain: {},
}));
