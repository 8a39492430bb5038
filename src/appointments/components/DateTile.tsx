import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatDate } from '@/i18n/format';
import { radii, sizes, spacing, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export function DateTile({ instant, tone }: { instant: number; tone: Tone }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="section" color={tone}>
        {formatDate(instant, 'day')}
      </AppText>
      <AppText variant="badge" color={tone} style={styles.month}>
        {formatDate(instant, 'month')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
  },
  month: { marginTop: -spacing.xs },
});
