import { daysInWeek, daysInYear } from 'date-fns/constants';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { addCalendarDays } from '@/dates/calendar';
import { formatDate } from '@/i18n/format';
import { PLOT_INSET } from '@/trackers/chart/geometry';
import { countDays } from '@/trackers/dateRanges';
import type { DateRange } from '@/trackers/types';

export function ValueLabels({ labels, side }: { labels: string[]; side: 'left' | 'right' }) {
  const isLeft = side === 'left';
  return (
    <View aria-hidden style={[styles.valueLabels, isLeft && styles.leftLabels]}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="badge"
          color={isLeft ? 'muted' : 'blue'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

interface DateLabelsProps {
  range: DateRange;
  /** The labels line up with the plot, except in a narrow layout, where they need the full width. */
  plotLayout: LayoutRectangle;
}

/** A week has a label for each day. A longer range has one for its start, middle and end. */
export function DateLabels({ range, plotLayout: { x, width } }: DateLabelsProps) {
  const isNarrow = useIsNarrowLayout();
  const dayCount = countDays(range);
  const labelsEachDay = dayCount <= daysInWeek && !isNarrow;
  const showsYear = dayCount > daysInYear / 2;
  const getDate = (dayIndex: number) => addCalendarDays(range.startDate, dayIndex);
  const middleDates = isNarrow || showsYear ? [] : [getDate(Math.floor((dayCount - 1) / 2))];
  const labels = labelsEachDay
    ? Array.from({ length: dayCount }, (_, dayIndex) => formatDate(getDate(dayIndex), 'weekday'))
    : [range.startDate, ...middleDates, range.endDate].map((date) =>
        formatDate(date, showsYear ? 'medium' : 'dayMonth'),
      );
  return (
    <View aria-hidden style={[styles.dateLabels, !isNarrow && { marginLeft: x, width }]}>
      {labels.map((label, index) => (
        <AppText
          key={index}
          variant="badge"
          color="muted"
          isCentered
          style={[styles.label, labelsEachDay && styles.dayLabel]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabels: { maxWidth: '34%', justifyContent: 'space-between' },
  leftLabels: { alignItems: 'flex-end' },
  dateLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: PLOT_INSET.x,
  },
  label: { fontWeight: '400' },
  dayLabel: { flex: 1 },
});
