import { View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'md', style, ...props }: LayoutProps) {
  return <View {...props} style={[{ gap: spacing[gap] }, style]} />;
}

/** A row that wraps, so that large text is never clipped. */
export function WrapRow({ gap = 'sm', style, ...props }: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing[gap] },
        style,
      ]}
    />
  );
}
