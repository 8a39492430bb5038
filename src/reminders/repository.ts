import { and, eq, gt } from 'drizzle-orm';

import { addCalendarDays, toCalendarDate } from '@/dates/calendar';
import { readSetting } from '@/db/localSettings';
import { appointments } from '@/db/schema/appointments';
import type { Store } from '@/db/store';
import { loadDoseRecords, recordDose } from '@/medications/doseRepository';
import { isOverdue, listDoses } from '@/medications/doses';
import { getLatestEntry, listTrackers } from '@/trackers/repository';

import { listPendingDoseReminderIds } from './doseReminders';
import { HORIZON_DAYS, MAX_REMINDER_COUNT, planReminders } from './planReminders';
import { REMINDER_PREFERENCES } from './preferences';
import type { Reminder, ReminderData, ReminderSources } from './reminder';

export interface ReminderPlan {
  reminders: Reminder[];
  /** The dose reminders that may stay on the phone once delivered. Others prompt a wrong dose. */
  pendingIds: string[];
}

export async function loadReminderPlan(store: Store, now: number): Promise<ReminderPlan> {
  const today = toCalendarDate(now);
  const yesterday = addCalendarDays(today, -1);
  const sources = {
    ...(await loadDoseRecords(store, yesterday, addCalendarDays(today, HORIZON_DAYS))),
    appointments: await listUpcomingAppointments(store, now),
    trackers: await listRemindingTrackers(store),
    preferences: await readSetting(store.db, REMINDER_PREFERENCES),
  };
  return {
    reminders: planReminders(sources, now),
    pendingIds: [yesterday, today].flatMap((date) =>
      listPendingDoseReminderIds(sources, date, now),
    ),
  };
}

/** Records those of a reminder's doses that are still scheduled and unrecorded. Returns the count. */
export async function takeRemindedDoses(
  store: Store,
  { date, ids }: NonNullable<ReminderData['doses']>,
  now: number,
): Promise<number> {
  const doses = listDoses(await loadDoseRecords(store, date, date), date).filter(
    (dose) => ids.includes(dose.id) && dose.isConfirmed && !dose.log,
  );
  for (const dose of doses) {
    // Pressing an old notification says that the dose was taken, but not when.
    await recordDose(store, dose, { status: 'taken', takenAt: isOverdue(dose, now) ? null : now });
  }
  return doses.length;
}

function listUpcomingAppointments(
  { db, ownerId }: Store,
  now: number,
): Promise<ReminderSources['appointments']> {
  return db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.ownerId, ownerId),
        gt(appointments.startsAt, now),
        eq(appointments.status, 'upcoming'),
      ),
    )
    .orderBy(appointments.startsAt)
    .limit(MAX_REMINDER_COUNT);
}

async function listRemindingTrackers(store: Store): Promise<ReminderSources['trackers']> {
  const trackers = await listTrackers(store);
  return Promise.all(
    trackers
      .filter(({ reminderTime, archived }) => reminderTime !== null && !archived)
      .map(async (tracker) => {
        const entry = await getLatestEntry(store, tracker.id);
        return { ...tracker, lastRecordedAt: entry?.recordedAt ?? null };
      }),
  );
}
