import { getCalendars } from 'expo-localization';

import { useNow } from '@/dates/useNow';

/** The phone's IANA zone, read each minute and on foregrounding. */
export function useTimeZone(): string | null {
  useNow();
  return getCalendars()[0].timeZone;
}
