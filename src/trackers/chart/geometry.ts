import type { Point, Series, ValueAxis } from './series';

/** A drawing area in which every day has the same width. */
export interface Plot {
  width: number;
  height: number;
  dayCount: number;
}

/** Space around the axes, so that a mark at either end is drawn whole. */
export const PLOT_INSET = { x: 4, y: 9 } as const;

export function getDayWidth(plot: Plot): number {
  return Math.max(0, plot.width - 2 * PLOT_INSET.x) / plot.dayCount;
}

/** The centre of the day. */
export function getX(plot: Plot, dayIndex: number): number {
  return PLOT_INSET.x + (dayIndex + 0.5) * getDayWidth(plot);
}

/** The horizontal extent of the days from startDayIndex to endDayIndex, both included. */
export function getSpan(
  plot: Plot,
  startDayIndex: number,
  endDayIndex: number,
): { left: number; width: number } {
  const dayWidth = getDayWidth(plot);
  return {
    left: PLOT_INSET.x + startDayIndex * dayWidth,
    width: (endDayIndex - startDayIndex + 1) * dayWidth,
  };
}

export function getY(plot: Plot, axis: Pick<ValueAxis, 'min' | 'max'>, value: number): number {
  const fraction = (axis.max - value) / (axis.max - axis.min);
  return PLOT_INSET.y + fraction * (plot.height - 2 * PLOT_INSET.y);
}

/** Joins points on consecutive days, or all points if joinsGaps is true. */
export function buildLinePath(plot: Plot, { points, axis }: Series, joinsGaps = false): string {
  const commands = points.map(({ dayIndex, value }, index) => {
    const previous = points[index - 1];
    const isJoined = previous && (joinsGaps || previous.dayIndex === dayIndex - 1);
    return `${isJoined ? 'L' : 'M'}${getX(plot, dayIndex)} ${getY(plot, axis, value)}`;
  });
  return commands.join('');
}

// All of a series' dots or bars form one path, so the element count does not grow with the range.
export function buildDotsPath(plot: Plot, { points, axis }: Series, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circles = points.map(({ dayIndex, value }) => {
    const leftEdge = `M${getX(plot, dayIndex) - radius} ${getY(plot, axis, value)}`;
    return `${leftEdge}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  });
  return circles.join('');
}

/** Bars have rounded tops. A value of 0 keeps its top, which tells it from an unlogged day. */
export function buildBarsPath(plot: Plot, { points, axis }: Series, width: number): string {
  const radius = Math.min(3, width / 2);
  const baseline = getY(plot, axis, axis.min);
  const arc = `a${radius} ${radius} 0 0 1 ${radius}`;
  const top = `${arc} ${-radius}h${width - 2 * radius}${arc} ${radius}`;
  const bars = points.map(({ dayIndex, value }) => {
    const sideTop = Math.min(baseline, getY(plot, axis, value) + radius);
    return `M${getX(plot, dayIndex) - width / 2} ${baseline}V${sideTop}${top}V${baseline}Z`;
  });
  return bars.join('');
}

/** The point nearest to x, unless it is further away than maxDistance. */
export function findNearestPoint(
  plot: Plot,
  points: Point[],
  x: number,
  maxDistance: number,
): Point | undefined {
  const getDistance = (point: Point) => Math.abs(getX(plot, point.dayIndex) - x);
  return points
    .filter((point) => getDistance(point) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
