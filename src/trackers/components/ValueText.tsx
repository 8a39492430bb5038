import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { WrapRow } from '@/components/Layout';

import type { ValueDescription } from '../format';

// A longer amount, such as a wordy choice, is set smaller.
const MAX_LARGE_LENGTH = 12;

interface ValueTextProps extends ValueDescription {
  variant?: 'value' | 'title';
}

export function ValueText({ amount, unit, variant = 'value' }: ValueTextProps) {
  return (
    <WrapRow style={styles.row}>
      <AppText variant={amount.length > MAX_LARGE_LENGTH ? 'section' : variant}>{amount}</AppText>
      {!!unit && <AppText color="muted">{unit}</AppText>}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, alignItems: 'baseline', columnGap: 6, rowGap: 0 },
});
