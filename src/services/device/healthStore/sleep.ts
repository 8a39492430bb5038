import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toLocalDateTime,
} from '@/dates/calendar';

import type { DailyValue } from '../../healthStore';

/** A longer time awake starts a new session. */
const MAX_SESSION_GAP_MS = 3 * millisecondsInHour;

/** Epoch milliseconds. */
export interface SleepInterval {
  startTime: number;
  endTime: number;
}

interface SleepSession {
  endTime: number;
  asleepMs: number;
}

/** Totals the minutes asleep in the sessions that end on each day from startDate. */
export async function readSleepMinutes(
  startDate: CalendarDate,
  readIntervals: (startTime: Date) => Promise<SleepInterval[]>,
): Promise<DailyValue[]> {
  // The night that ends on startDate begins on the day before.
  const intervals = await readIntervals(toLocalDateTime(addCalendarDays(startDate, -1)));
  const asleepMsByDate = new Map<CalendarDate, number>();
  for (const { endTime, asleepMs } of groupIntoSessions(intervals)) {
    const date = toCalendarDate(endTime);
    if (date >= startDate) asleepMsByDate.set(date, (asleepMsByDate.get(date) ?? 0) + asleepMs);
  }
  return Array.from(asleepMsByDate, ([date, asleepMs]) => ({
    date,
    value: asleepMs / millisecondsInMinute,
  }));
}

/** Time that several intervals cover, as from a phone and a watch, is counted once. */
function groupIntoSessions(intervals: SleepInterval[]): SleepSession[] {
  const sessions: SleepSession[] = [];
  const sorted = [...intervals].sort((first, second) => first.startTime - second.startTime);
  for (const { startTime, endTime } of sorted) {
    const session = sessions.at(-1);
    if (!session || startTime - session.endTime > MAX_SESSION_GAP_MS) {
      sessions.push({ endTime, asleepMs: endTime - startTime });
    } else if (endTime > session.endTime) {
      session.asleepMs += endTime - Math.max(startTime, session.endTime);
      session.endTime = endTime;
    }
  }
  return sessions;
}
