import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { toCalendarDate } from '@/dates/calendar';
import { type DoseLog, getDoseState, listDoses, listLastNightDoses } from '@/medications/doses';
import { buildPhase, buildStoredDoseLog, buildStoredMedication } from '@test/factories/medications';
import { buildReminderSources } from '@test/factories/reminders';
import { listDosesBetween } from '@test/medications';
import { setTimeZone } from '@test/timeZone';

import { planReminders } from './planReminders';

const PARAMETERS = {
  seed: Number(process.env.DOSE_SEED ?? 20270328),
  numRuns: Number(process.env.DOSE_RUN_COUNT ?? 100),
};

// Santiago and Nuuk change their clocks around midnight, Lord Howe by half an hour, and the last
// three never.
const CLOCK_CHANGE_DATES = {
  'Europe/London': ['2027-03-28', '2027-10-31'],
  'America/Los_Angeles': ['2027-03-14', '2027-11-07'],
  'Pacific/Auckland': ['2027-04-04', '2027-09-26'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'America/Nuuk': ['2027-03-28', '2027-10-31'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Asia/Kathmandu': ['2028-02-29'],
  'Pacific/Kiritimati': ['2028-01-01'],
  'Pacific/Pago_Pago': ['2028-01-01'],
};
const TIMES = [
  '00:00',
  '00:30',
  '01:00',
  '01:30',
  '02:00',
  '02:15',
  '02:30',
  '08:00',
  '23:30',
  '23:59',
];

const courseArbitrary = fc
  .record({
    location: fc.constantFrom(
      ...Object.entries(CLOCK_CHANGE_DATES).flatMap(([timeZone, dates]) =>
        dates.map((date) => ({ timeZone, date })),
      ),
    ),
    daysBefore: fc.nat(4),
    dayCount: fc.integer({ min: 5, max: 12 }),
    schedule: fc.subarray(TIMES, { minLength: 1 }),
    weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), { freq: 2 }),
  })
  .map(({ location, daysBefore, dayCount, schedule, weekdays }) => {
    // The expected doses use UTC arithmetic, so they share no date code with the app.
    const firstDay = Date.parse(location.date) - daysBefore * millisecondsInDay;
    const dates = Array.from({ length: dayCount }, (_, index) =>
      new Date(firstDay + index * millisecondsInDay).toISOString().slice(0, 10),
    );
    const [startDate, endDate] = [dates[0]!, dates.at(-1)!];
    const phases = [buildPhase({ schedule, weekdays, startDate, endDate })];
    return {
      timeZone: location.timeZone,
      medications: [buildStoredMedication({ id: 'id', phases })],
      startTime: firstDay - millisecondsInDay,
      endTime: firstDay + (dayCount + 1) * millisecondsInDay,
      expectedIds: dates
        .filter((date) => weekdays?.includes(new Date(date).getUTCDay() || 7) ?? true)
        .flatMap((date) => schedule.map((time) => `id/${date}/${time}`)),
    };
  });

const intervalArbitrary = fc
  .integer({ min: 1, max: 200 })
  .map((quarterHourCount) => quarterHourCount * 15 * millisecondsInMinute);

it('runs in the zone that a test sets', () => {
  setTimeZone('Asia/Kathmandu');

  expect(new Date('2027-01-01').getTimezoneOffset()).toBe(-345);
});

it('offers every dose on Home exactly once', () => {
  const property = fc.property(courseArbitrary, (course) => {
    setTimeZone(course.timeZone);
    const records = { medications: course.medications, logs: [] as DoseLog[] };
    const takenIds = [];

    for (let now = course.startTime; now < course.endTime; now += 110 * millisecondsInMinute) {
      const doses = [
        ...listLastNightDoses(records, now),
        ...listDoses(records, toCalendarDate(now)),
      ];
      for (const dose of doses) {
        if (dose.scheduledAt > now || getDoseState(dose, now) !== 'due') continue;
        records.logs.push(buildStoredDoseLog('id', dose.date, dose.time));
        takenIds.push(dose.id);
      }
    }

    expect(takenIds.sort()).toEqual(course.expectedIds);
  });
  fc.assert(property, PARAMETERS);
});

it('reminds of every dose exactly once, whenever the app plans again', () => {
  const property = fc.property(
    courseArbitrary,
    fc.infiniteStream(intervalArbitrary),
    (course, intervals) => {
      setTimeZone(course.timeZone);
      const sources = buildReminderSources({ medications: course.medications });
      const remindedIds = [];

      let now = course.startTime;
      while (now < course.endTime) {
        const reminders = planReminders(sources, now);
        now += intervals.next().value;
        // The phone keeps one notification for each id.
        const scheduled = [
          ...new Map(reminders.map((reminder) => [reminder.id, reminder])).values(),
        ];
        const delivered = scheduled.filter(({ fireAt }) => fireAt <= now);
        remindedIds.push(...delivered.flatMap(({ data }) => data.doses?.ids ?? []));
      }

      expect(remindedIds.sort()).toEqual(course.expectedIds);
    },
  );
  fc.assert(property, PARAMETERS);
});

it('lists every dose exactly once after a journey on which each reminded dose is taken', () => {
  const stayArbitrary = fc.record({
    timeZone: fc.constantFrom(...Object.keys(CLOCK_CHANGE_DATES)),
    durationMs: intervalArbitrary,
  });
  const property = fc.property(
    courseArbitrary,
    fc.array(stayArbitrary, { minLength: 4 }),
    (course, stays) => {
      const sources = buildReminderSources({ medications: course.medications });

      let now = course.startTime;
      for (const { timeZone, durationMs } of stays) {
        setTimeZone(timeZone);
        const reminders = planReminders(sources, now);
        now += durationMs;
        const delivered = reminders.filter(({ fireAt }) => fireAt <= now);
        for (const doseId of delivered.flatMap(({ data }) => data.doses?.ids ?? [])) {
          const [, date, time] = doseId.split('/');
          sources.logs.push(buildStoredDoseLog('id', date!, time!));
        }
      }

      const doses = listDosesBetween(
        sources,
        toCalendarDate(course.startTime),
        toCalendarDate(course.endTime),
      );
      expect(doses.map(({ id }) => id).sort()).toEqual(course.expectedIds);
    },
  );
  fc.assert(property, PARAMETERS);
});
