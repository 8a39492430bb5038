import { isThisYear } from 'date-fns';
import type { Href } from 'expo-router';

import { getToday, toCalendarDate } from '@/dates/calendar';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { getParentHref } from '@/records/parents';

import type { AppointmentSummary, LinkedQuestion } from './queries';

/** The record or trial from which a question arose, unless that is also where it will be asked. */
export function getOrigin({
  question: { parentType, parentId, appointmentId, trialId },
  parentTitle,
}: LinkedQuestion): { title: string; href: Href } | null {
  if (trialId) return { title: t('questions:trial', { trialId }), href: `/trials/${trialId}` };
  if (!parentType || !parentId || !parentTitle || parentId === appointmentId) return null;
  return { title: parentTitle, href: getParentHref(parentType, parentId) };
}

/** "MRI results, 12 Jan" */
export function formatAppointment({ title, startsAt }: AppointmentSummary): string {
  return `${title}, ${formatDate(startsAt, isThisYear(startsAt) ? 'dayMonth' : 'medium')}`;
}

/** "For MRI results, 12 Jan", or what became of the question once that appointment is over. */
export function describeAppointmentLink(
  isAnswered: boolean,
  appointment: AppointmentSummary,
): string {
  const values = { appointment: formatAppointment(appointment) };
  if (appointment.status === 'cancelled') return t('questions:relations.cancelled', values);
  if (isUpcoming(appointment)) return t('questions:relations.planned', values);
  return t(`questions:relations.${isAnswered ? 'asked' : 'unanswered'}`, values);
}

/** The rule of matchUpcomingAppointments, for a loaded record. */
export function isUpcoming({ status, startsAt }: AppointmentSummary): boolean {
  return status === 'upcoming' && toCalendarDate(startsAt) >= getToday();
}
