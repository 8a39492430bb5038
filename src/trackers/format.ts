import { isThisYear } from 'date-fns';
import { secondsInMinute } from 'date-fns/constants';

import type { EntryContent, TrackerContent } from '@/api/generated/types.gen';
import { addCalendarDays, getToday, toCalendarDate } from '@/dates/calendar';
import { t } from '@/i18n';
import { formatDate, formatNumber, formatTime } from '@/i18n/format';

/** Kept apart so that the amount can be set larger than the unit. */
export interface ValueDescription {
  amount: string;
  unit?: string | null;
}

export function describeEntryValue(tracker: TrackerContent, entry: EntryContent): ValueDescription {
  if (tracker.builtIn === 'seizure') {
    const { seizureDurationSec } = entry;
    return {
      amount: seizureDurationSec
        ? formatSeizureDuration(seizureDurationSec)
        : t('trackers:seizure.name'),
    };
  }
  if (entry.value === null) return { amount: entry.choice ?? '' };
  if (tracker.type === 'boolean') return { amount: entry.value ? t('common:yes') : t('common:no') };
  return {
    amount: formatNumber(entry.value),
    unit: tracker.type === 'scale' ? t('trackers:outOfTen') : tracker.unit,
  };
}

export function formatEntryValue(tracker: TrackerContent, entry: EntryContent): string {
  const { amount, unit } = describeEntryValue(tracker, entry);
  return unit ? `${amount} ${unit}` : amount;
}

/** 90 becomes "1 min 30 s". */
export function formatSeizureDuration(durationSec: number): string {
  const { minutes, seconds } = splitDuration(durationSec);
  const parts = [
    minutes > 0 && t('trackers:minutes', { count: minutes }),
    seconds > 0 && t('trackers:seconds', { count: seconds }),
  ];
  return parts.filter(Boolean).join(' ');
}

export function splitDuration(durationSec: number): { minutes: number; seconds: number } {
  return {
    minutes: Math.floor(durationSec / secondsInMinute),
    seconds: durationSec % secondsInMinute,
  };
}

/** "Today", "Yesterday", "12 Jan", or in another year "12 Jan 2026". */
export function formatRecentDay(instant: number): string {
  const date = toCalendarDate(instant);
  const today = getToday();
  if (date === today) return t('trackers:today');
  if (date === addCalendarDays(today, -1)) return t('trackers:yesterday');
  return formatDate(date, isThisYear(instant) ? 'dayMonth' : 'medium');
}

export function formatRecentTime(instant: number): string {
  return `${formatRecentDay(instant)}, ${formatTime(instant)}`;
}
