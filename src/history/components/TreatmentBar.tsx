import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatDateRange } from '@/i18n/format';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';
import { getSpan, type Plot } from '@/trackers/chart/geometry';
import { getDayIndex } from '@/trackers/dateRanges';
import type { DateRange } from '@/trackers/types';

import type { TreatmentSpan } from '../repository';

const BAR_HEIGHT = 6;

interface TreatmentBarProps {
  treatment: TreatmentSpan;
  range: DateRange;
  plot: Plot;
  /** The distance from this component's left edge to the plot's. */
  plotLeft: number;
}

/** The part of treatment that falls within range, on the chart's time axis. */
export function TreatmentBar({ treatment, range, plot, plotLeft }: TreatmentBarProps) {
  const { t } = useTranslation('history');
  const styles = useStyles();
  const { title, startDate, endDate } = treatment;
  const { left, width } = getSpan(
    plot,
    Math.max(0, getDayIndex(range, startDate)),
    Math.min(plot.dayCount - 1, getDayIndex(range, endDate ?? range.endDate)),
  );
  const offset = plotLeft + left;
  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.treatment', { title, dates: formatDateRange(startDate, endDate) })}
      style={styles.container}
    >
      <View style={[styles.bar, { marginLeft: offset, width: Math.max(BAR_HEIGHT, width) }]} />
      <View style={styles.titleRow}>
        <View style={[styles.indent, { width: offset }]} />
        <AppText variant="badge" color="accent" style={styles.title}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  container: { gap: 2, marginTop: spacing.sm },
  bar: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: tones.accent.color,
    opacity: 0.45,
  },
  // The title starts under its bar, and moves left as far as it needs to fit.
  titleRow: { flexDirection: 'row' },
  indent: { flexShrink: 1 },
  title: { flexShrink: 0 },
}));
