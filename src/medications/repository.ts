import { and, desc, eq, getTableColumns, gte, isNull, type SQL, sql } from 'drizzle-orm';

import { addCalendarDays, type CalendarDate, getToday, toCalendarDate } from '@/dates/calendar';
import { updateRecord } from '@/db/records';
import { finalEndDate, medications } from '@/db/schema/medications';
import type { Store } from '@/db/store';
import type { StoredRecord } from '@/db/tables';

import { keepPhasesBefore } from './phases';

export type Medication = StoredRecord<'medications'>;

/** Current ones first, each group by latest start. */
export function listMedications(
  { db, ownerId }: Store,
  limit: number,
): Promise<(Medication & { isCurrent: boolean })[]> {
  const isCurrent = sql`(${medications.active} AND coalesce(${finalEndDate} >= ${getToday()}, TRUE))`;
  return db
    .select({ ...getTableColumns(medications), isCurrent: isCurrent.mapWith(Boolean) })
    .from(medications)
    .where(eq(medications.ownerId, ownerId))
    .orderBy(desc(isCurrent), desc(sql`${medications.phases} ->> '$[0].startDate'`))
    .limit(limit);
}

/** Returns the medications whose last phase does not end before date, by name. */
export async function listMedicationsFrom(
  { db, ownerId }: Store,
  date: CalendarDate,
): Promise<Medication[]> {
  const selectMedications = (condition: SQL) =>
    db
      .select()
      .from(medications)
      .where(and(eq(medications.ownerId, ownerId), condition));
  // With OR, SQLite reads every row of the owner instead of two ranges of the index.
  const rows = await selectMedications(isNull(finalEndDate)).unionAll(
    selectMedications(gte(finalEndDate, date)),
  );
  return rows.sort((first, second) => first.name.localeCompare(second.name));
}

/** Ends the schedule at stoppedAt. Earlier doses and all logs stay. */
export function stopMedication(
  store: Store,
  { id, phases }: Medication,
  stoppedAt: number,
): Promise<void> {
  // A medication needs a phase, so one that never started keeps its first day.
  const lastDate = [toCalendarDate(stoppedAt), phases[0]!.startDate].sort()[1]!;
  return updateRecord(store, 'medications', id, {
    active: false,
    stoppedAt,
    phases: keepPhasesBefore(phases, addCalendarDays(lastDate, 1)),
  });
}
