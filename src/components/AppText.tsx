import { Text, type TextProps } from 'react-native';

import { type Tone, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type TextColor = Tone | 'text' | 'onAccent';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  isCentered?: boolean;
}

export function useTextColor(color: TextColor): string {
  const { colors, tones } = useTheme();
  return color === 'text' || color === 'onAccent' ? colors[color] : tones[color].color;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const baseStyle = { color: useTextColor(color), flexShrink: 1, maxWidth: '100%' } as const;
  return (
    <Text
      {...props}
      style={[typography[variant], baseStyle, isCentered && { textAlign: 'center' }, style]}
    />
  );
}
