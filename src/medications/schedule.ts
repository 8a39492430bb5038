import type { MedicationContent, MedicationPhase } from '@/api/generated/types.gen';
import { type CalendarDate, type ClockTime, toLocalDateTime } from '@/dates/calendar';

import { endsBefore, isDoseDate } from './phases';

export interface ScheduledDose {
  time: ClockTime;
  /** Epoch milliseconds, in the phone's current zone. */
  scheduledAt: number;
  dose: string;
  /** False in a cycle that the patient has not confirmed. */
  isConfirmed: boolean;
}

/** Matches list_scheduled_doses on the server. */
export function listScheduledDoses(
  medication: MedicationContent,
  date: CalendarDate,
): ScheduledDose[] {
  const phase = medication.phases.find((candidate) => isDoseDate(candidate, date));
  if (!phase || medication.asNeeded) return [];
  return phase.schedule
    .map((time) => ({
      time,
      scheduledAt: toLocalDateTime(date, time).getTime(),
      dose: phase.dose,
      isConfirmed: phase.cycle?.isConfirmed ?? true,
    }))
    .filter(({ scheduledAt }) => medication.active || scheduledAt < (medication.stoppedAt ?? 0));
}

/** Returns the phase that includes date, or else the next one, or else the last. */
export function getNearestPhase(
  { phases }: MedicationContent,
  date: CalendarDate,
): MedicationPhase {
  return phases.find((phase) => !endsBefore(phase, date)) ?? phases.at(-1)!;
}

/** A medication is current until it is stopped or its last phase ends. */
export function isCurrent(medication: MedicationContent, date: CalendarDate): boolean {
  return medication.active && !endsBefore(getNearestPhase(medication, date), date);
}

export function isAvailableAsNeeded(medication: MedicationContent, date: CalendarDate): boolean {
  const phase = getNearestPhase(medication, date);
  return medication.active && isDoseDate(phase, date) && phase.schedule.length === 0;
}
