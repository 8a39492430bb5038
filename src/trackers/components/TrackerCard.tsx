import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { WrapRow } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { SyncBadge } from '@/sync/components/SyncBadge';
import { radii, sizes, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { getTrackerAppearance } from '../appearance';
import { TrendLine } from '../chart/TrendLine';
import { describeEntryValue, formatRecentTime } from '../format';
import type { TrackerOverview } from '../overviews';
import { LogEntryButton } from './LogEntryButton';
import { ValueText } from './ValueText';

export function TrackerCard({ tracker }: { tracker: TrackerOverview }) {
  const { t } = useTranslation('trackers');
  const styles = useStyles();
  const isStacked = useIsNarrowLayout();
  const { latestEntry } = tracker;
  return (
    <View>
      <Touchable onPress={() => router.push(`/trackers/${tracker.id}`)} style={styles.card}>
        <View style={isStacked ? styles.stackedHeading : styles.heading}>
          <IconTile {...getTrackerAppearance(tracker)} />
          <View style={styles.title}>
            <AppText variant="label">{tracker.name}</AppText>
            <AppText variant="secondary" color="muted">
              {latestEntry ? formatRecentTime(latestEntry.recordedAt) : t('list.noEntries')}
            </AppText>
          </View>
        </View>
        {latestEntry && (
          <WrapRow style={styles.values}>
            <ValueText variant="title" {...describeEntryValue(tracker, latestEntry)} />
            <TrendLine tracker={tracker} />
          </WrapRow>
        )}
        <SyncBadge record={latestEntry ?? tracker} />
      </Touchable>
      <View style={styles.logButton}>
        <LogEntryButton tracker={tracker} variant="tinted" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: sizes.touchTarget,
  },
  stackedHeading: { gap: spacing.sm, paddingTop: spacing.xs },
  title: { flexShrink: 1 },
  values: { justifyContent: 'space-between' },
  logButton: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
