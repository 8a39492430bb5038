import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WearableMetric } from '@/api/generated/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Column, WrapRow } from '@/components/Layout';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { formatDateRange } from '@/i18n/format';
import { useLocalQuery, useStore } from '@/session/localData';
import { usePatient } from '@/session/PatientContext';
import { getChartTone } from '@/trackers/appearance';
import { buildTrackerSeries } from '@/trackers/chart/series';
import { ValueText } from '@/trackers/components/ValueText';
import type { Tracker } from '@/trackers/types';

import { getOverlaySeries } from '../overlay';
import type { Period } from '../periods';
import type { History } from '../repository';
import { getDayHref } from '../routes';
import { summariseHistory } from '../summary';
import { HistoryChart } from './HistoryChart';
import { OverlayCaption, OverlayChips } from './OverlayControls';

interface ChartCardProps {
  tracker: Tracker;
  history: History;
  periods: Period[];
}

export function ChartCard({ tracker, history, periods }: ChartCardProps) {
  const { t } = useTranslation('history');
  const store = useStore();
  const { canRead } = usePatient();
  const { range, days, treatments } = history;
  const [metric, setMetric] = useState<WearableMetric | null>(null);
  const overlayQuery = useLocalQuery(
    ['overlay', metric, range],
    async (store) => metric && getOverlaySeries(store, metric, range),
  );
  const overlay = overlayQuery.data;
  return (
    <Card>
      <Summary tracker={tracker} history={history} />
      <HistoryChart
        label={t('chart.label', {
          name: tracker.name,
          dates: formatDateRange(range.startDate, range.endDate),
          count: new Set(days.map(({ dayIndex }) => dayIndex)).size,
        })}
        range={range}
        series={buildTrackerSeries(tracker, days)}
        tone={getChartTone(tracker)}
        periods={periods}
        overlay={overlay?.points.length ? overlay : undefined}
        treatments={treatments}
        onSelectDate={async (date) => router.push(await getDayHref(store, tracker.id, date))}
      />
      {canRead('wearables') && <OverlayChips metric={metric} onChange={setMetric} />}
      {metric && overlay && <OverlayCaption metric={metric} series={overlay} />}
      <ErrorNotice error={overlayQuery.error} onRetry={overlayQuery.refetch} />
    </Card>
  );
}

function Summary({ tracker, history: { days, latestEntry } }: Omit<ChartCardProps, 'periods'>) {
  const { t } = useTranslation('history');
  const isStacked = useIsNarrowLayout();
  if (!latestEntry) {
    return (
      <Column gap="xs">
        <AppText variant="section">{t('chart.emptyTitle')}</AppText>
        <AppText variant="secondary" color="muted">
          {t('chart.emptyMessage')}
        </AppText>
      </Column>
    );
  }
  const [primary, secondary] = summariseHistory(tracker, days, latestEntry);
  return (
    <WrapRow style={styles.summary}>
      <View style={styles.primary}>
        <AppText variant="secondary" color="muted">
          {primary.label}
        </AppText>
        <ValueText amount={primary.amount} unit={primary.unit} />
      </View>
      <View style={isStacked ? styles.stackedSecondary : styles.secondary}>
        <AppText variant="secondary" color="muted">
          {secondary.label}
        </AppText>
        <AppText variant="section">{secondary.amount}</AppText>
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', justifyContent: 'space-between' },
  primary: { flexShrink: 1 },
  secondary: { flexShrink: 1, alignItems: 'flex-end' },
  stackedSecondary: { flexBasis: '100%' },
});
