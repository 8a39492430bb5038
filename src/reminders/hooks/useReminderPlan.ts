import type { UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { useNow } from '@/dates/useNow';
import { useLocalQuery } from '@/session/localData';

import { loadReminderPlan, type ReminderPlan } from '../repository';
import { useTimeZone } from './useTimeZone';

/** Plans again after a write or a sync, on foregrounding, in a new time zone, and hourly. */
export function useReminderPlan(): UseQueryResult<ReminderPlan> {
  const key = ['reminderPlan', useTimeZone(), useNow(millisecondsInHour)];
  return useLocalQuery(key, (store) => loadReminderPlan(store, Date.now()));
}
