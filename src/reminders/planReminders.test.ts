import { toCalendarDate, toClockTime } from '@/dates/calendar';
import { buildAppointment } from '@test/factories/diary';
import {
  buildCycle,
  buildPhase,
  buildStoredDoseLog,
  buildStoredMedication,
} from '@test/factories/medications';
import { buildReminderSources } from '@test/factories/reminders';
import { buildTracker } from '@test/factories/trackers';

import { planReminders } from './planReminders';
import { REMINDER_PREFERENCES } from './preferences';
import type { Reminder, ReminderSources } from './reminder';

const DEFAULTS = REMINDER_PREFERENCES.defaultValue;
const daily = buildStoredMedication({ phases: [buildPhase({ schedule: ['08:00'] })] });

function createPlan(sources: Partial<ReminderSources>, dateTime = '2027-04-12T07:00') {
  return planReminders(buildReminderSources(sources), Date.parse(dateTime));
}

const formatFireAt = ({ fireAt }: Reminder) => `${toCalendarDate(fireAt)} ${toClockTime(fireAt)}`;

it('plans nothing for an as-needed medication', () => {
  const asNeeded = buildStoredMedication({
    asNeeded: true,
    phases: [buildPhase({ schedule: [] })],
  });

  expect(createPlan({ medications: [asNeeded] })).toEqual([]);
});

it.each(['taken', 'skipped'] as const)('omits a dose that is recorded as %s', (status) => {
  const logs = [buildStoredDoseLog(daily.id, '2027-04-12', '08:00', status)];

  const [first] = createPlan({ medications: [daily], logs });

  expect(formatFireAt(first!)).toBe('2027-04-13 08:00');
});

it('omits a channel that is switched off', () => {
  expect(createPlan({ medications: [daily], preferences: { ...DEFAULTS, doses: false } })).toEqual(
    [],
  );
});

it('names no medication, appointment or tracker by default', () => {
  const reminders = createPlan({
    medications: [daily, buildStoredMedication({ phases: [buildCycle(1, '2027-04-14', false)] })],
    appointments: [{ id: 'id', ...buildAppointment({ startsAt: Date.parse('2027-04-14T10:30') }) }],
    trackers: [{ id: 'id', lastRecordedAt: null, ...buildTracker({ reminderTime: '19:00' }) }],
  });

  expect(JSON.stringify(reminders)).not.toMatch(/Levetiracetam| mg|MRI|Mood/);
});

it('names the medication when the user has chosen that', () => {
  const [first] = createPlan({
    medications: [daily],
    preferences: { ...DEFAULTS, showsNames: true },
  });

  expect(first!.body).toBe('Levetiracetam 500\u00A0mg');
});

it('asks about an unconfirmed cycle from the day before, and prompts none of its doses', () => {
  const medication = buildStoredMedication({ phases: [buildCycle(1, '2027-04-14', false)] });

  const reminders = createPlan({ medications: [medication] }).slice(0, -1);

  expect(formatFireAt(reminders[0]!)).toBe('2027-04-13 10:00');
  expect(reminders.map(({ title }) => title)).toEqual(
    Array(6).fill('Has your team confirmed your dates?'),
  );
});

describe('21 days on and 7 off, three times a day, beside a daily medication', () => {
  const schedule = ['08:00', '14:00', '20:00'];
  const cyclic = buildStoredMedication({
    name: 'Chemotherapy',
    phases: [
      { ...buildCycle(1, '2027-04-12', true), endDate: '2027-05-02', schedule },
      { ...buildCycle(2, '2027-05-10', true), endDate: '2027-05-30', schedule },
    ],
  });
  const medications = [cyclic, daily];
  const listRemindedDates = (reminders: Reminder[], medicationId: string) =>
    reminders
      .filter(({ data }) => data.doses?.ids.some((id) => id.startsWith(medicationId)))
      .map(({ fireAt }) => toCalendarDate(fireAt));

  it('has 64 reminders', () => {
    expect(createPlan({ medications })).toHaveLength(64);
  });

  it('covers both medications for 21 days by grouping their 08:00 doses', () => {
    const reminders = createPlan({ medications });

    expect(listRemindedDates(reminders, cyclic.id)).toHaveLength(63);
    expect(listRemindedDates(reminders, daily.id)).toHaveLength(21);
  });

  it('ends with a prompt to open the app, at the first dose that did not fit', () => {
    expect(createPlan({ medications }).at(-1)).toMatchObject({
      title: 'Please open Linnet',
      fireAt: Date.parse('2027-05-03T08:00'),
    });
  });

  it('has only the daily medication on rest days', () => {
    const reminders = createPlan({ medications }, '2027-05-02T21:00');

    expect(listRemindedDates(reminders, daily.id)[0]).toBe('2027-05-03');
    expect(listRemindedDates(reminders, cyclic.id)[0]).toBe('2027-05-10');
  });
});

it('reminds of an appointment the evening before and two hours before', () => {
  const appointment = {
    id: 'id',
    ...buildAppointment({ startsAt: Date.parse('2027-04-14T10:30') }),
  };

  const reminders = createPlan({ appointments: [appointment] }).slice(0, -1);

  expect(reminders.map(formatFireAt)).toEqual(['2027-04-13 18:00', '2027-04-14 08:30']);
});

it('asks to open the app before an appointment that is a year away', () => {
  const appointment = {
    id: 'id',
    ...buildAppointment({ startsAt: Date.parse('2028-04-14T10:30') }),
  };

  expect(createPlan({ appointments: [appointment] })).toMatchObject([
    { title: 'Please open Linnet' },
  ]);
});

it('omits today’s reminder of a tracker that has an entry today', () => {
  const lastRecordedAt = Date.parse('2027-04-12T06:00');
  const tracker = { id: 'id', lastRecordedAt, ...buildTracker({ reminderTime: '19:00' }) };

  const [first] = createPlan({ trackers: [tracker] });

  expect(formatFireAt(first!)).toBe('2027-04-13 19:00');
});
