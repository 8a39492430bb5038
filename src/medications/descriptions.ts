import type { MedicationContent, MedicationPhase } from '@/api/generated/types.gen';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/dates/calendar';
import { t } from '@/i18n';
import { formatDate, formatDateTime, formatTime, joinDetails } from '@/i18n/format';
import { formatWeekday } from '@/i18n/weekdays';

import { type Dose, getDoseState } from './doses';
import { areAdjacent } from './phases';
import { getNearestPhase } from './schedule';

/** "Mon, Wed, Fri · 08:00" */
export function describeTimes({ schedule, weekdays }: MedicationPhase): string {
  if (schedule.length === 0) return t('medications:asNeeded.title');
  return joinDetails(weekdays?.map(formatWeekday).join(', '), schedule.map(formatTime).join(', '));
}

/** "Levetiracetam 500 mg", with the dose that applies on today. */
export function getMedicationTitle(medication: MedicationContent, today: CalendarDate): string {
  return `${medication.name} ${getNearestPhase(medication, today).dose}`;
}

/** Says how medication is taken on today, or why it is not. */
export function describeMedication(medication: MedicationContent, today: CalendarDate): string {
  const phase = getNearestPhase(medication, today);
  const { startDate, endDate, cycle } = phase;
  if (!medication.active) {
    return t('medications:status.stopped', { date: formatDate(medication.stoppedAt ?? startDate) });
  }
  if (endDate !== null && endDate < today) {
    return t('medications:status.finished', { date: formatDate(endDate) });
  }
  if (startDate > today) {
    const date = formatDate(startDate, 'dayMonth');
    return cycle
      ? t('medications:status.cycleStarts', { number: cycle.number, date })
      : t('medications:status.starts', { date });
  }
  return joinDetails(
    cycle && t('medications:cycle.title', { number: cycle.number }),
    describeTimes(phase),
    describePhaseEnd(medication, phase),
  );
}

/** A no-break space keeps each number on the same line as its unit. */
export function getDoseTitle({ medication, dose }: Dose): string {
  return `${medication.name} ${dose.replace(/(\d) /g, '$1\u00A0')}`;
}

/** "08:00 · Taken at 08:04" */
export function describeDose(dose: Dose, now: number): string {
  return joinDetails(dose.time && formatTime(dose.time), describeDoseState(dose, now));
}

/** "1 of 3 taken", or null if no scheduled dose counts. */
export function describeProgress(doses: Dose[], now: number): string | null {
  const states = doses
    .filter(({ time }) => time !== null)
    .map((dose) => getDoseState(dose, now))
    .filter((state) => state !== 'untracked' && state !== 'unconfirmed');
  if (states.length === 0) return null;
  const takenCount = states.filter((state) => state === 'taken').length;
  return t('medications:dose.progress', { takenCount, totalCount: states.length });
}

export function describeLastTaken(takenAt: number | null, today: CalendarDate): string {
  if (takenAt === null) return t('medications:asNeeded.neverTaken');
  const date = toCalendarDate(takenAt);
  const time = formatTime(takenAt);
  if (date === today) return t('medications:asNeeded.takenToday', { time });
  if (date === addCalendarDays(today, -1))
    return t('medications:asNeeded.takenYesterday', { time });
  return t('medications:asNeeded.takenOn', { dateTime: formatDateTime(takenAt) });
}

/** Names the dose that follows, so that the end of a step does not read as the end of the course. */
function describePhaseEnd({ phases }: MedicationContent, phase: MedicationPhase): string | null {
  if (phase.endDate === null) return null;
  const date = formatDate(phase.endDate, 'dayMonth');
  const nextPhase = phases.find((candidate) => areAdjacent(phase, candidate));
  if (!nextPhase) return t('medications:status.until', { date });
  const change = nextPhase.dose === phase.dose ? describeTimes(nextPhase) : nextPhase.dose;
  return t('medications:status.untilChange', { date, change });
}

function describeDoseState(dose: Dose, now: number): string | null {
  const state = getDoseState(dose, now);
  if (state === 'upcoming' || state === 'due') return dose.medication.instructions;
  const takenAt = dose.log?.takenAt;
  if (!takenAt) return t(`medications:dose.states.${state}`);
  return toCalendarDate(takenAt) === dose.date
    ? t('medications:dose.takenAt', { time: formatTime(takenAt) })
    : t('medications:dose.takenOn', { dateTime: formatDateTime(takenAt) });
}
