import { millisecondsInHour, minutesInHour } from 'date-fns/constants';

import type { DoseStatus } from '@/api/generated/types.gen';
import {
  addCalendarDays,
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

/** untracked: overdue, but entered only after its time. */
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

/** Returns yesterday's doses that are not yet overdue, which Home keeps after midnight. */
export function listLastNightDoses(records: DoseRecords, now: number): Dose[] {
  const yesterday = addCalendarDays(toCalendarDate(now), -1);
  return listDoses(records, yesterday).filter((dose) => !isOverdue(dose, now));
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
  const { createdAt, untrackedDoses } = dose.medication;
  const isUntracked =
    dose.scheduledAt < createdAt || untrackedDoses?.includes(`${dose.date}T${dose.time}`);
  return isUntracked ? 'untracked' : 'missed';
}

export function isOverdue(dose: Dose, now: number): boolean {
  return now >= dose.scheduledAt + MISSED_AFTER_MS;
}

function matchLogs(medication: Medication, date: CalendarDate, logs: DoseLog[]): Dose[] {
  const unrecordedDoses = listUnrecordedDoses(
    listScheduledDoses(medication, date),
    logs.flatMap((log) => log.scheduledTime ?? []),
  ).map((dose) => ({ ...dose, log: null }));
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

/**
 * A recorded time that has left the schedule replaces the nearest unrecorded dose. Otherwise,
 * moving 20:00 to 21:00 after taking it would ask for that dose again.
 */
function listUnrecordedDoses(doses: ScheduledDose[], recordedTimes: ClockTime[]): ScheduledDose[] {
  const unrecordedDoses = doses.filter(({ time }) => !recordedTimes.includes(time));
  const movedTimes = recordedTimes.filter((time) => !doses.some((dose) => dose.time === time));
  for (const movedTime of movedTimes.sort()) {
    const distances = unrecordedDoses.map(({ time }) =>
      Math.abs(toMinuteOfDay(time) - toMinuteOfDay(movedTime)),
    );
    unrecordedDoses.splice(distances.indexOf(Math.min(...distances)), 1);
  }
  return unrecordedDoses;
}

function toMinuteOfDay(time: ClockTime): number {
  const [hours, minutes] = time.split(':');
  return Number(hours) * minutesInHour + Number(minutes);
}
