import { useRef, useState } from 'react';
import { type LayoutRectangle, Pressable, StyleSheet, View } from 'react-native';

import { addCalendarDays, type CalendarDate } from '@/dates/calendar';
import { sizes, spacing } from '@/theme/tokens';
import { findNearestPoint } from '@/trackers/chart/geometry';
import { countDays } from '@/trackers/dateRanges';
import type { DateRange } from '@/trackers/types';

import type { TreatmentSpan } from '../repository';
import { DateLabels, ValueLabels } from './ChartAxes';
import { type ChartLayers, ChartPlot } from './ChartPlot';
import { TreatmentBar } from './TreatmentBar';

const NUMERIC_PLOT_HEIGHT = 184;
const ANSWER_ROW_HEIGHT = 36;

interface HistoryChartProps extends ChartLayers {
  /** The text equivalent. */
  label: string;
  range: DateRange;
  treatments: TreatmentSpan[];
  onSelectDate(date: CalendarDate): void;
}

export function HistoryChart({
  label,
  range,
  treatments,
  onSelectDate,
  ...layers
}: HistoryChartProps) {
  const { series, overlay } = layers;
  const [layout, setLayout] = useState<LayoutRectangle>();
  const pressX = useRef(0);
  const plot = layout && { width: layout.width, height: layout.height, dayCount: countDays(range) };
  const minHeight =
    series.mark === 'dot' ? series.axis.labels.length * ANSWER_ROW_HEIGHT : NUMERIC_PLOT_HEIGHT;

  function selectNearestDate() {
    const point =
      plot && findNearestPoint(plot, series.points, pressX.current, sizes.touchTarget / 2);
    if (point) onSelectDate(addCalendarDays(range.startDate, point.dayIndex));
  }

  return (
    <View>
      <View style={[styles.row, { minHeight }]}>
        <ValueLabels side="left" labels={series.axis.labels} />
        <Pressable
          role="img"
          aria-label={label}
          tabIndex={-1}
          onLayout={(event) => setLayout(event.nativeEvent.layout)}
          onPressIn={(event) => (pressX.current = event.nativeEvent.locationX)}
          onPress={selectNearestDate}
          style={styles.plot}
        >
          {plot && <ChartPlot plot={plot} {...layers} />}
        </Pressable>
        {overlay && <ValueLabels side="right" labels={overlay.axis.labels} />}
      </View>
      {plot && (
        <>
          <DateLabels range={range} plotLayout={layout} />
          {treatments.map((treatment) => (
            <TreatmentBar
              key={treatment.id}
              treatment={treatment}
              range={range}
              plot={plot}
              plotLeft={layout.x}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  plot: { flex: 1 },
});
