import { StyleSheet } from 'react-native';

import type { ConditionMatch } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { WrapRow } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { sizes, spacing } from '@/theme/tokens';

export function MatchRow({ match, onPress }: { match: ConditionMatch; onPress(): void }) {
  const { code, label, title, tumourType } = match;
  const isNarrow = useIsNarrowLayout();
  // A tumour type's code names only a site, and its title says "malignant" even for grade 1.
  const showsTitle = title !== label && tumourType === null;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <WrapRow style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        <Badge tone="accent" label={code} />
      </WrapRow>
      {showsTitle && (
        <AppText variant="secondary" color="muted" numberOfLines={isNarrow ? undefined : 2}>
          {title}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  heading: { justifyContent: 'space-between' },
});
