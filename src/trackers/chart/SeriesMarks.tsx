import { Path } from 'react-native-svg';

import { buildBarsPath, buildDotsPath, buildLinePath, getDayWidth, type Plot } from './geometry';
import type { Series } from './series';

interface SeriesMarksProps {
  plot: Plot;
  series: Series;
  color: string;
  /** Draws a line dashed, so that two lines differ by more than colour. */
  isDashed?: boolean;
}

/** Draws series inside an Svg. Marks shrink as they get closer together. */
export function SeriesMarks({ plot, series, color, isDashed }: SeriesMarksProps) {
  if (series.mark === 'bar') {
    const barWidth = clampValue(0.62 * getDayWidth(plot), 2, 24);
    return <Path d={buildBarsPath(plot, series, barWidth)} fill={color} />;
  }

  const pointSpacing = plot.width / series.points.length;
  if (series.mark === 'dot') {
    const radius = clampValue(0.4 * getDayWidth(plot), 2, 7);
    return <Path d={buildDotsPath(plot, series, radius)} fill={color} />;
  }
  return (
    <>
      <Path
        d={buildLinePath(plot, series)}
        fill="none"
        stroke={color}
        strokeWidth={clampValue(0.45 * pointSpacing, 1, 2.5)}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '2 3' : undefined}
      />
      <Path
        d={buildDotsPath(plot, series, clampValue(0.32 * pointSpacing, 1.75, 4.5))}
        fill={color}
      />
    </>
  );
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
