import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

import { type TextColor, useTextColor } from './AppText';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: TextColor;
  size?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useTextColor(color)} />;
}
