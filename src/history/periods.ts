import type { TrackerContent, TrackerType } from '@/api/generated/types.gen';
import type { DayValue } from '@/trackers/dayValues';

import { calculateMean, calculateStandardDeviation, calculateSum } from './statistics';

export interface Period {
  kind: 'better' | 'harder';
  startDayIndex: number;
  endDayIndex: number;
}

export const PERIOD_APPEARANCE = {
  better: { icon: 'white-balance-sunny', tone: 'green' },
  harder: { icon: 'weather-cloudy', tone: 'amber' },
} as const;

const MIN_LOGGED_DAY_COUNT = 6;
const MIN_PERIOD_DAY_COUNT = 3;
const MIN_PERIOD_SEIZURE_COUNT = 3;
const MAX_GAP_DAY_COUNT = 1;

/** Earliest first. docs/trackers.md states the rule. */
export function findPeriods(tracker: TrackerContent, days: DayValue[]): Period[] {
  if (tracker.builtIn === 'seizure') return findSeizurePeriods(days);
  if (tracker.higherIsBetter === null || days.length < MIN_LOGGED_DAY_COUNT) return [];

  const values = days.map(({ value }) => value);
  const mean = calculateMean(values);
  const margin = Math.max(calculateStandardDeviation(values) / 2, getMinMargin(tracker.type, mean));
  if (margin === 0) return [];

  const highDays = days.filter(({ value }) => value >= mean + margin);
  const lowDays = days.filter(({ value }) => value <= mean - margin);
  const [betterDays, harderDays] = tracker.higherIsBetter
    ? [highDays, lowDays]
    : [lowDays, highDays];
  const isLongEnough = (run: DayValue[]) => run.length >= MIN_PERIOD_DAY_COUNT;
  return [
    ...findRuns(days, betterDays)
      .filter(isLongEnough)
      .map((run) => toPeriod('better', run)),
    ...findRuns(days, harderDays)
      .filter(isLongEnough)
      .map((run) => toPeriod('harder', run)),
  ].sort((first, second) => first.startDayIndex - second.startDayIndex);
}

/** There are no better periods, because a day without an entry may only be an unlogged one. */
function findSeizurePeriods(days: DayValue[]): Period[] {
  return findRuns(days, days)
    .filter((run) => calculateSum(run.map(({ value }) => value)) >= MIN_PERIOD_SEIZURE_COUNT)
    .map((run) => toPeriod('harder', run));
}

/** Keeps small variations in a steady series from being marked. */
function getMinMargin(type: TrackerType, mean: number): number {
  if (type === 'number') return 0.02 * Math.abs(mean);
  return type === 'boolean' ? 0.5 : 1;
}

/** Groups selectedDays. A run ends at any other logged day, or at a gap over MAX_GAP_DAY_COUNT. */
function findRuns(days: DayValue[], selectedDays: DayValue[]): DayValue[][] {
  const selection = new Set(selectedDays);
  const runs: DayValue[][] = [];
  for (const [index, day] of days.entries()) {
    if (!selection.has(day)) continue;
    const previous = days[index - 1];
    const continuesRun =
      previous &&
      selection.has(previous) &&
      day.dayIndex - previous.dayIndex - 1 <= MAX_GAP_DAY_COUNT;
    if (continuesRun) runs.at(-1)!.push(day);
    else runs.push([day]);
  }
  return runs;
}

function toPeriod(kind: Period['kind'], run: DayValue[]): Period {
  return { kind, startDayIndex: run[0]!.dayIndex, endDayIndex: run.at(-1)!.dayIndex };
}
