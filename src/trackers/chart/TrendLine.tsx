import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

import { getChartTone } from '../appearance';
import { type TrackerOverview, TREND_DAY_COUNT } from '../overviews';
import { buildDotsPath, buildLinePath, type Plot, PLOT_INSET } from './geometry';
import { buildTrackerSeries } from './series';
import { SeriesMarks } from './SeriesMarks';

const PLOT: Plot = { width: 128, height: 52, dayCount: TREND_DAY_COUNT };
const BASELINE_Y = PLOT.height - PLOT_INSET.y;

/** Decorative: History has the same data with its text equivalent. */
export function TrendLine({ tracker }: { tracker: TrackerOverview }) {
  const { colors, tones } = useTheme();
  if (tracker.trend.length === 0) return null;

  const { color } = tones[getChartTone(tracker)];
  const series = buildTrackerSeries(tracker, tracker.trend);
  const latestPointSeries = { ...series, points: series.points.slice(-1) };
  return (
    <View aria-hidden>
      <Svg width={PLOT.width} height={PLOT.height}>
        <Line x1={0} x2={PLOT.width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.divider} />
        {series.mark === 'line' ? (
          <>
            <Path
              d={buildLinePath(PLOT, series, true)}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Path d={buildDotsPath(PLOT, latestPointSeries, 3.5)} fill={color} />
          </>
        ) : (
          <SeriesMarks plot={PLOT} series={series} color={color} />
        )}
      </Svg>
    </View>
  );
}
