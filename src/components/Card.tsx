import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radii.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
