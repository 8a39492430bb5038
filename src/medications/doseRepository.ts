import { and, between, desc, eq, gte, lte } from 'drizzle-orm';

import type { DoseLogContent } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/dates/calendar';
import { createId, deriveId } from '@/db/ids';
import { deleteRecords, getRecord, saveRecord, updateRecord } from '@/db/records';
import { doseLogs } from '@/db/schema/doseLogs';
import type { Store } from '@/db/store';

import { confirmCycle, findCycle } from './cycles';
import { type Dose, type DoseRecords, getDoseState, listDoses } from './doses';
import { findLatestDoseDate, keepPhasesFrom } from './phases';
import { listMedicationsFrom, type Medication } from './repository';

export type DoseOutcome = Pick<DoseLogContent, 'status' | 'takenAt'>;

export async function loadDoseRecords(
  store: Store,
  firstDate: CalendarDate,
  lastDate: CalendarDate,
): Promise<DoseRecords> {
  const isInRange = between(doseLogs.scheduledDate, firstDate, lastDate);
  return {
    medications: await listMedicationsFrom(store, firstDate),
    logs: await store.db
      .select()
      .from(doseLogs)
      .where(and(eq(doseLogs.ownerId, store.ownerId), isInRange)),
  };
}

/** Creates or corrects the log of dose. Taking a dose confirms its cycle. */
export async function recordDose(store: Store, dose: Dose, outcome: DoseOutcome): Promise<void> {
  const { medication, date, time } = dose;
  const id =
    dose.log?.id ?? (time ? deriveId(store.ownerId, medication.id, date, time) : createId());
  await saveRecord(store, 'doseLogs', id, {
    medicationId: medication.id,
    scheduledDate: time === null && outcome.takenAt ? toCalendarDate(outcome.takenAt) : date,
    scheduledTime: time,
    dose: dose.dose,
    ...outcome,
  });

  const cycle = findCycle(medication.phases, date);
  if (cycle && !cycle.isConfirmed && outcome.status === 'taken') {
    const phases = confirmCycle(medication.phases, cycle);
    await updateRecord(store, 'medications', medication.id, { phases });
  }
}

export async function deleteDoseLogs(store: Store, medicationId: string): Promise<void> {
  const logs = await store.db
    .select()
    .from(doseLogs)
    .where(and(eq(doseLogs.ownerId, store.ownerId), eq(doseLogs.medicationId, medicationId)));
  await deleteRecords(store, 'doseLogs', logs);
}

export async function getLastTakenAt(
  { db, ownerId }: Store,
  medicationId: string,
): Promise<number | null> {
  const [log] = await db
    .select({ takenAt: doseLogs.takenAt })
    .from(doseLogs)
    .where(
      and(
        eq(doseLogs.ownerId, ownerId),
        eq(doseLogs.medicationId, medicationId),
        eq(doseLogs.status, 'taken'),
      ),
    )
    .orderBy(desc(doseLogs.scheduledDate), desc(doseLogs.takenAt))
    .limit(1);
  return log?.takenAt ?? null;
}

/** Returns the latest recorded and missed doses of a medication, latest first. */
export async function listDoseHistory(
  store: Store,
  medicationId: string,
  now: number,
  limit: number,
): Promise<Dose[]> {
  const { db, ownerId } = store;
  const medication = await getRecord(store, 'medications', medicationId);
  if (!medication) return [];

  const today = toCalendarDate(now);
  const isPastLog = and(
    eq(doseLogs.ownerId, ownerId),
    eq(doseLogs.medicationId, medication.id),
    lte(doseLogs.scheduledDate, today),
  );
  // Today, yesterday and the day of entry can each be a tracked date that has no history.
  const dateCount = limit + 3;
  const loggedDates = await db
    .selectDistinct({ date: doseLogs.scheduledDate })
    .from(doseLogs)
    .where(isPastLog)
    .orderBy(desc(doseLogs.scheduledDate))
    .limit(dateCount);
  const distinctDates = new Set([
    ...loggedDates.map(({ date }) => date),
    ...listLatestTrackedDates(medication, today, dateCount),
  ]);
  const dates = [...distinctDates].sort().slice(-dateCount);

  const logs = await db
    .select()
    .from(doseLogs)
    .where(and(isPastLog, gte(doseLogs.scheduledDate, dates[0] ?? today)));
  return dates
    .flatMap((date) => listDoses({ medications: [medication], logs }, date))
    .filter((dose) => dose.log !== null || getDoseState(dose, now) === 'missed')
    .reverse()
    .slice(0, limit);
}

/** Returns the latest dates on which an unrecorded dose counts as missed. */
function listLatestTrackedDates(
  medication: Medication,
  lastDate: CalendarDate,
  limit: number,
): CalendarDate[] {
  const phases = keepPhasesFrom(medication.phases, toCalendarDate(medication.createdAt)).filter(
    ({ schedule, cycle }) => schedule.length > 0 && cycle?.isConfirmed !== false,
  );
  const dates = [];
  let date = findLatestDoseDate(phases, lastDate);
  while (date !== null && dates.length < limit) {
    dates.push(date);
    date = findLatestDoseDate(phases, addCalendarDays(date, -1));
  }
  return dates;
}
