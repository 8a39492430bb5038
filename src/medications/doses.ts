import { millisecondsInHour } from 'date-fns/constants';

import type { DoseStatus } from '@/api/generated/types.gen';
import {
  type CalendarDate,
  type ClockTime,
  toCalendarDate,
  toLocalDateTime,
} from '@/dates/calendar';
import type { StoredRecord } from '@/db/tables';

import type { Medication } from './repository';
import { getNearestPhase, listScheduledDoses, type ScheduledDose } from './schedule';

const DUE_BEFORE_MS = millisecondsInHour;
const MISSED_AFTER_MS = 2 * millisecondsInHour;

export type DoseLog = StoredRecord<'doseLogs'>;

/** The rows from which the doses of a date range are computed. */
export interface DoseRecords {
  medications: Medication[];
  logs: DoseLog[];
}

export interface Dose extends Omit<ScheduledDose, 'time'> {
  /** A list key, not the id of a row. */
  id: string;
  medication: Medication;
  date: CalendarDate;
  /** Null for an as-needed dose. */
  time: ClockTime | null;
  log: DoseLog | null;
}

/** untracked: overdue, but scheduled before the medication was entered. */
export type DoseState = DoseStatus | 'unconfirmed' | 'upcoming' | 'due' | 'missed' | 'untracked';

/** Returns the scheduled and the recorded doses of date, in time order. */
export function listDoses({ medications, logs }: DoseRecords, date: CalendarDate): Dose[] {
  const dayLogs = logs.filter((log) => log.scheduledDate === date);
  return medications
    .flatMap((medication) =>
      matchLogs(
        medication,
        date,
        dayLogs.filter((log) => log.medicationId === medication.id),
      ),
    )
    .sort(
      (first, second) =>
        first.scheduledAt - second.scheduledAt ||
        first.medication.name.localeCompare(second.medication.name),
    );
}

export function buildAsNeededDose(medication: Medication, takenAt: number): Dose {
  const date = toCalendarDate(takenAt);
  const { dose } = getNearestPhase(medication, date);
  const id = `${medication.id}/${takenAt}`;
  return {
    id,
    medication,
    date,
    time: null,
    scheduledAt: takenAt,
    dose,
    isConfirmed: true,
    log: null,
  };
}

export function getDoseState(dose: Dose, now: number): DoseState {
  if (dose.log) return dose.log.status;
  if (!dose.isConfirmed) return 'unconfirmed';
  if (now < dose.scheduledAt - DUE_BEFORE_MS) return 'upcoming';
  if (!isOverdue(dose, now)) return 'due';
  return dose.scheduledAt < dose.medication.createdAt ? 'untracked' : 'missed';
}

export function isOverdue(dose: Dose, now: number): boolean {
  return now >= dose.scheduledAt + MISSED_AFTER_MS;
}

/**
 * A log whose time has left the schedule replaces the day's earliest unrecorded dose. Otherwise,
 * moving 08:00 to 21:00 after taking it would ask for that dose again in the evening.
 */
function matchLogs(medication: Medication, date: CalendarDate, logs: DoseLog[]): Dose[] {
  const scheduledDoses = listScheduledDoses(medication, date);
  const unmatchedLogs = logs.filter(
    ({ scheduledTime }) =>
      scheduledTime !== null && !scheduledDoses.some(({ time }) => time === scheduledTime),
  );
  const unrecordedDoses = scheduledDoses
    .filter(({ time }) => !logs.some((log) => log.scheduledTime === time))
    .slice(unmatchedLogs.length)
    .map((dose) => ({ ...dose, log: null }));
  const recordedDoses = logs.map((log) => ({
    time: log.scheduledTime,
    scheduledAt: log.scheduledTime
      ? toLocalDateTime(date, log.scheduledTime).getTime()
      : (log.takenAt ?? log.createdAt),
    dose: log.dose,
    isConfirmed: true,
    log,
  }));
  return [...recordedDoses, ...unrecordedDoses].map((dose) => ({
    ...dose,
    id: `${medication.id}/${date}/${dose.time ?? dose.log?.id}`,
    medication,
    date,
  }));
}
