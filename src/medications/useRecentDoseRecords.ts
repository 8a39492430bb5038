import type { UseQueryResult } from '@tanstack/react-query';

import { addCalendarDays, type CalendarDate } from '@/dates/calendar';
import { useLocalQuery } from '@/session/localData';

import { loadDoseRecords } from './doseRepository';
import type { DoseRecords } from './doses';

/** Includes yesterday, because a late evening dose is still due after midnight. */
export function useRecentDoseRecords(today: CalendarDate): UseQueryResult<DoseRecords> {
  return useLocalQuery(['recentDoseRecords', today], (store) =>
    loadDoseRecords(store, addCalendarDays(today, -1), today),
  );
}
