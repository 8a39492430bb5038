import { View } from 'react-native';

import { radii, sizes, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = sizes.tile }: IconTileProps) {
  const { tones } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: (radii.tile * size) / sizes.tile,
        backgroundColor: tones[tone].tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={tone} size={size * 0.55} />
    </View>
  );
}
