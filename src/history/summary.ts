import { t } from '@/i18n';
import { formatNumber } from '@/i18n/format';
import type { DayValue } from '@/trackers/dayValues';
import { describeEntryValue, formatRecentDay, type ValueDescription } from '@/trackers/format';
import type { Entry, Tracker } from '@/trackers/types';

import { calculateMean, calculateSum } from './statistics';

interface Statistic extends ValueDescription {
  label: string;
}

/** The two figures above the chart. Averages are over logged days. */
export function summariseHistory(
  tracker: Tracker,
  days: DayValue[],
  latestEntry: Entry,
): [primary: Statistic, secondary: Statistic] {
  const day = formatRecentDay(latestEntry.recordedAt);
  if (tracker.builtIn === 'seizure') {
    const seizureCount = calculateSum(days.map(({ value }) => value));
    return [
      { label: t('history:summary.seizureCount'), amount: formatNumber(seizureCount) },
      { label: t('history:summary.lastSeizure'), amount: day },
    ];
  }
  return [
    { label: t('history:summary.latest', { day }), ...describeEntryValue(tracker, latestEntry) },
    summariseDays(tracker, days),
  ];
}

/** Most frequent first. */
export function countDaysByChoice(days: DayValue[]): { choice: string; dayCount: number }[] {
  const choices = new Set(days.flatMap(({ choice }) => choice ?? []));
  return [...choices]
    .map((choice) => ({ choice, dayCount: days.filter((day) => day.choice === choice).length }))
    .sort((first, second) => second.dayCount - first.dayCount);
}

function summariseDays({ type }: Tracker, days: DayValue[]): Statistic {
  const values = days.map(({ value }) => value);
  switch (type) {
    case 'boolean':
      return {
        label: t('history:summary.yesDays'),
        amount: t('history:summary.fraction', { count: calculateSum(values), total: days.length }),
      };
    case 'choice': {
      const counts = countDaysByChoice(days);
      const mostFrequent = counts.filter(({ dayCount }) => dayCount === counts[0]?.dayCount);
      return {
        label: t('history:summary.mostOften'),
        amount: mostFrequent.map(({ choice }) => choice).join(', '),
      };
    }
    case 'count':
      return { label: t('history:summary.dailyAverage'), amount: formatMean(values) };
    default:
      return { label: t('history:summary.average'), amount: formatMean(values) };
  }
}

/** Rounds to suit the size of the mean: 0.43, 37.8, 4,120. */
export function formatMean(values: number[]): string {
  const mean = calculateMean(values);
  if (Math.abs(mean) < 1) return formatNumber(Number(mean.toPrecision(2)));
  return formatNumber(Number(mean.toFixed(Math.abs(mean) < 1_000 ? 1 : 0)));
}
