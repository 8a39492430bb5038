import { minutesInHour } from 'date-fns/constants';

import type { WearableMetric } from '@/api/generated/types.gen';
import { type CalendarDate, getToday, toCalendarDate } from '@/dates/calendar';
import { t } from '@/i18n';
import { formatDate, formatNumber, formatTime } from '@/i18n/format';

export function formatMetricValue(metric: WearableMetric, value: number): string {
  if (metric !== 'sleepMinutes') {
    return t(`wearables:values.${metric}`, { value: formatNumber(value) });
  }
  const hours = Math.floor(value / minutesInHour);
  return t('wearables:values.sleepMinutes', { hours, minutes: value % minutesInHour });
}

export function formatSampleDate(date: CalendarDate): string {
  return date === getToday() ? t('wearables:today') : formatDate(date);
}

/** lastImportTime is epoch milliseconds. */
export function formatSyncStatus(isImporting: boolean, lastImportTime: number | undefined): string {
  if (isImporting) return t('wearables:status.syncing');
  if (lastImportTime === undefined) return t('wearables:status.neverSynced');
  const date = toCalendarDate(lastImportTime);
  const time = formatTime(lastImportTime);
  return date === getToday()
    ? t('wearables:status.syncedToday', { time })
    : t('wearables:status.synced', { date: formatDate(date), time });
}
