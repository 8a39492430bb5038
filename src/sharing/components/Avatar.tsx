import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { sizes, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const LARGE_SIZE = 72;

interface AvatarProps {
  /** null for someone who is known only by their e-mail address. */
  name: string | null;
  tone: Tone;
  isLarge?: boolean;
}

export function Avatar({ name, tone, isLarge }: AvatarProps) {
  const { tones } = useTheme();
  const size = isLarge ? LARGE_SIZE : sizes.tile;
  const [initial] = name ?? '';
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: initial ? tones[tone].color : tones.amber.tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {initial ? (
        <AppText variant={isLarge ? 'title' : 'label'} color="onAccent" allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="email-outline" color="amber" size={size / 2} />
      )}
    </View>
  );
}
