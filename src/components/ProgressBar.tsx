import { View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  track: { marginVertical: spacing.xs, borderRadius: spacing.xs, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: spacing.xs, backgroundColor: tones.accent.color },
}));
