import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { getSpan, getY, type Plot, PLOT_INSET } from '@/trackers/chart/geometry';
import type { Series } from '@/trackers/chart/series';
import { SeriesMarks } from '@/trackers/chart/SeriesMarks';

import { type Period, PERIOD_APPEARANCE } from '../periods';

export interface ChartLayers {
  series: Series;
  tone: Tone;
  periods: Period[];
  overlay?: Series;
}

const PERIOD_ICON_SIZE = 14;

/** The grid, the period bands and the marks. It takes no touches, so they reach its parent. */
export function ChartPlot({ plot, series, tone, periods, overlay }: ChartLayers & { plot: Plot }) {
  const { colors, tones } = useTheme();
  const { labels } = series.axis;
  const gridYs = labels.map((_, index) => getY(plot, { min: 0, max: labels.length - 1 }, index));
  // Bars would be hidden behind the tracker's own bars.
  const overlayMark = overlay?.mark === 'bar' && series.mark !== 'bar' ? 'bar' : 'line';
  const bands = periods.map(({ kind, startDayIndex, endDayIndex }) => ({
    ...PERIOD_APPEARANCE[kind],
    ...getSpan(plot, startDayIndex, endDayIndex),
  }));
  return (
    <View style={styles.canvas}>
      <Svg width={plot.width} height={plot.height}>
        {bands.map((band) => (
          <Rect
            key={band.left}
            x={band.left}
            y={PLOT_INSET.y}
            width={band.width}
            height={plot.height - 2 * PLOT_INSET.y}
            rx={4}
            fill={tones[band.tone].tint}
          />
        ))}
        {gridYs.map((y) => (
          <Line key={y} x1={0} x2={plot.width} y1={y} y2={y} stroke={colors.track} />
        ))}
        {overlay && (
          <G opacity={overlayMark === 'bar' ? 0.22 : 0.55}>
            <SeriesMarks
              plot={plot}
              series={{ ...overlay, mark: overlayMark }}
              color={tones.blue.color}
              isDashed
            />
          </G>
        )}
        <SeriesMarks plot={plot} series={series} color={tones[tone].color} />
      </Svg>
      {bands
        .filter(({ width }) => width >= PERIOD_ICON_SIZE / 2)
        .map(({ left, width, icon, tone }) => (
          <View key={left} style={[styles.icon, { left: left + (width - PERIOD_ICON_SIZE) / 2 }]}>
            <Icon name={icon} color={tone} size={PERIOD_ICON_SIZE} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  icon: { position: 'absolute', top: PLOT_INSET.y - PERIOD_ICON_SIZE - 3 },
});
