import type { TrackerContent } from '@/api/generated/types.gen';
import { t } from '@/i18n';
import { formatNumber } from '@/i18n/format';

import type { DayValue } from '../dayValues';
import { SCALE_MAX } from '../scale';

export interface Point {
  dayIndex: number;
  value: number;
}

export interface ValueAxis {
  min: number;
  max: number;
  /** Evenly spaced, from max down to min. */
  labels: string[];
}

export interface Series {
  mark: 'line' | 'bar' | 'dot';
  points: Point[];
  axis: ValueAxis;
}

const STEP_MULTIPLIERS = [1, 2, 3, 4, 5, 10];

/** The result has one point for each of days, in the same order. */
export function buildTrackerSeries(tracker: TrackerContent, days: DayValue[]): Series {
  switch (tracker.type) {
    case 'scale':
      return { mark: 'line', points: days, axis: buildNumericAxis(0, SCALE_MAX) };
    case 'number':
      return buildLineSeries(days);
    case 'count':
      return buildBarSeries(days);
    case 'boolean': {
      const labels = [t('common:yes'), t('common:no')];
      return { mark: 'dot', points: days, axis: { min: 0, max: 1, labels } };
    }
    case 'choice':
      return buildChoiceSeries(tracker.choices ?? [], days);
  }
}

/** The axis fits the values. */
export function buildLineSeries(points: Point[]): Series {
  const values = points.length > 0 ? points.map(({ value }) => value) : [1];
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = lowest === highest ? 1 : 0;
  return { mark: 'line', points, axis: buildNumericAxis(lowest - padding, highest + padding) };
}

/** The axis starts at 0, and reaches at least 2 so that every label is an integer. */
export function buildBarSeries(points: Point[]): Series {
  const highest = Math.max(2, ...points.map(({ value }) => value));
  return { mark: 'bar', points, axis: buildNumericAxis(0, highest) };
}

/** A row for each choice, including those that were logged and later removed from the tracker. */
function buildChoiceSeries(choices: string[], days: DayValue[]): Series {
  const labels = [...new Set([...choices, ...days.map(({ choice }) => choice ?? '')])];
  const max = Math.max(1, labels.length - 1);
  const points = days.map(({ dayIndex, choice }) => ({
    dayIndex,
    value: max - labels.indexOf(choice ?? ''),
  }));
  return { mark: 'dot', points, axis: { min: 0, max, labels } };
}

/** Three round, evenly spaced values that enclose lowest and highest. */
function buildNumericAxis(lowest: number, highest: number): ValueAxis {
  const magnitude = 10 ** Math.floor(Math.log10((highest - lowest) / 2));
  const getMin = (step: number) => Math.floor(lowest / step) * step;
  const steps = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
  const step = steps.find((step) => getMin(step) + 2 * step >= highest) ?? 20 * magnitude;
  const min = getMin(step);
  const max = min + 2 * step;
  return { min, max, labels: [max, min + step, min].map(formatNumber) };
}
