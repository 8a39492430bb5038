import { getISODay } from 'date-fns';

import type { MedicationContent, MedicationPhase } from '@/api/generated/types.gen';
import { type CalendarDate, type ClockTime, toLocalDateTime } from '@/dates/calendar';

export interface ScheduledDose {
  time: ClockTime;
  dose: string;
}

export function listScheduledDoses(
  medication: MedicationContent,
  date: CalendarDate,
): ScheduledDose[] {
  if (medication.asNeeded) return [];
  return medication.phases
    .filter((phase) => includesDate(phase, date))
    .flatMap(({ schedule, dose }) => schedule.map((time) => ({ time, dose })));
}

function includesDate(
  { startDate, endDate, weekdays }: MedicationPhase,
  date: CalendarDate,
): boolean {
  const isInRange = startDate <= date && (endDate === null || date <= endDate);
  return isInRange && (weekdays === null || weekdays.includes(getISODay(toLocalDateTime(date))));
}
