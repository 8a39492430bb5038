import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WearableMetric, WearableSource } from '@/api/generated/types.gen';
import { zWearableMetric } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Column, WrapRow } from '@/components/Layout';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { useLocalQuery } from '@/session/localData';
import { sizes, spacing } from '@/theme/tokens';

import { formatMetricValue, formatSampleDate } from '../format';
import { getLatestValue } from '../repository';

const METRIC_ICONS: Record<WearableMetric, IconName> = {
  steps: 'shoe-print',
  sleepMinutes: 'weather-night',
  restingHr: 'heart-pulse',
};

interface LatestReadingsProps {
  source: WearableSource;
  permittedMetrics: WearableMetric[];
}

export function LatestReadings({ source, permittedMetrics }: LatestReadingsProps) {
  const isNarrow = useIsNarrowLayout();
  return (
    <Column style={[styles.list, isNarrow && styles.narrowList]}>
      {zWearableMetric.options.map((metric) => (
        <Reading
          key={metric}
          source={source}
          metric={metric}
          isPermitted={permittedMetrics.includes(metric)}
        />
      ))}
    </Column>
  );
}

interface ReadingProps {
  source: WearableSource;
  metric: WearableMetric;
  isPermitted: boolean;
}

function Reading({ source, metric, isPermitted }: ReadingProps) {
  const { t } = useTranslation('wearables');
  const isNarrow = useIsNarrowLayout();
  const { data } = useLocalQuery(['latestWearableValue', source, metric], (store) =>
    getLatestValue(store, source, metric),
  );
  const latest = isPermitted ? data : null;
  const absenceText = t(isPermitted ? 'readings.none' : 'readings.notAllowed');
  return (
    <WrapRow gap={isNarrow ? 'xs' : 'md'} accessible>
      {!isNarrow && (
        <View style={styles.icon}>
          <Icon name={METRIC_ICONS[metric]} color={latest ? 'blue' : 'muted'} />
        </View>
      )}
      <View style={[styles.name, isNarrow && styles.narrowName]}>
        <AppText>{t(`metrics.${metric}`)}</AppText>
        <AppText variant="secondary" color="muted">
          {latest ? formatSampleDate(latest.date) : absenceText}
        </AppText>
      </View>
      {latest && <AppText variant="label">{formatMetricValue(metric, latest.value)}</AppText>}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  icon: { width: sizes.tile, alignItems: 'center' },
  name: { flexGrow: 1, maxWidth: '100%' },
  narrowList: { paddingHorizontal: spacing.sm },
  narrowName: { width: '100%' },
});
