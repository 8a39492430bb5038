import { millisecondsInHour } from 'date-fns/constants';

import { addCalendarDays, toCalendarDate, toLocalDateTime } from '@/dates/calendar';
import { t } from '@/i18n';
import { formatTime, joinDetails } from '@/i18n/format';

import type { Reminder, ReminderSources } from './reminder';

const EVENING_BEFORE_TIME = '18:00';
const LEAD_TIME_MS = 2 * millisecondsInHour;

export function listAppointmentReminders({
  appointments,
  preferences,
}: ReminderSources): Reminder[] {
  return appointments.flatMap(({ id, title, location, startsAt }) => {
    const dayBefore = addCalendarDays(toCalendarDate(startsAt), -1);
    const occasions = [
      { name: 'tomorrow', fireAt: toLocalDateTime(dayBefore, EVENING_BEFORE_TIME).getTime() },
      { name: 'soon', fireAt: startsAt - LEAD_TIME_MS },
    ] as const;
    return occasions.map(({ name, fireAt }): Reminder => ({
      id: `appointment.${id}.${name}`,
      fireAt,
      channel: 'appointments',
      title: t(`reminders:appointment.${name}`, { time: formatTime(startsAt) }),
      body: preferences.showsNames ? joinDetails(title, location) : t('reminders:appointment.body'),
      hasTakenAction: false,
      data: { path: `/appointments/${id}` },
    }));
  });
}
