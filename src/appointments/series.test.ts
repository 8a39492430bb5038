import { toCalendarDate, toClockTime, toLocalDateTime } from '@/dates/calendar';
import { updateRecord } from '@/db/records';
import { appointments } from '@/db/schema/appointments';
import type { Store } from '@/db/store';
import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import { buildAppointment } from '@test/factories/diary';

import { applyEditToSeries, createSeries, listSeriesTimes, MAX_SERIES_LENGTH } from './series';

const WORKING_DAYS = [1, 2, 3, 4, 5];

const toInstant = (date: string, time = '09:15') => toLocalDateTime(date, time).getTime();

describe('listSeriesTimes', () => {
  it('returns 30 visits for weekdays from 1 February to 12 March', () => {
    const rule = { weekdays: WORKING_DAYS, endDate: '2027-03-12' };

    const dates = listSeriesTimes(toInstant('2027-02-01'), rule).map(toCalendarDate);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([30, '2027-02-01', '2027-03-12']);
  });

  it('keeps the wall-clock time across a daylight saving transition', () => {
    const rule = { weekdays: [1], endDate: '2027-03-29' };

    const times = listSeriesTimes(toInstant('2027-03-22'), rule).map(toClockTime);

    expect(times).toEqual(['09:15', '09:15']);
  });

  it('includes a first visit that is not on a selected weekday', () => {
    const rule = { weekdays: [3], endDate: '2027-02-08' };

    const dates = listSeriesTimes(toInstant('2027-02-01'), rule).map(toCalendarDate);

    expect(dates).toEqual(['2027-02-01', '2027-02-03']);
  });

  it('stops just past MAX_SERIES_LENGTH', () => {
    const rule = { weekdays: WORKING_DAYS, endDate: '2999-01-01' };

    expect(listSeriesTimes(toInstant('2027-02-01'), rule)).toHaveLength(MAX_SERIES_LENGTH + 1);
  });
});

describe('a stored series of four visits', () => {
  let store: Store;

  const listVisits = () => store.db.select().from(appointments).orderBy(appointments.startsAt);

  async function editSecondVisit(changes: object) {
    const second = (await listVisits())[1]!;
    await updateRecord(store, 'appointments', second.id, changes);
    await applyEditToSeries(store, second.id, second, { ...second, ...changes });
  }

  beforeEach(async () => {
    store = await createStore();
    const content = buildAppointment({ startsAt: toInstant('2099-02-02'), status: 'done' });
    const firstId = await createRecord(store, 'appointments', content);
    await createSeries(store, firstId, content, { weekdays: WORKING_DAYS, endDate: '2099-02-05' });
  });

  it('has upcoming repeats even though the first visit is done', async () => {
    const statuses = (await listVisits()).map(({ status }) => status);

    expect(statuses).toEqual(['done', 'upcoming', 'upcoming', 'upcoming']);
  });

  it('copies a new time of day to later visits only', async () => {
    await editSecondVisit({ startsAt: toInstant('2099-02-03', '14:00') });

    expect((await listVisits()).map(({ startsAt }) => startsAt)).toEqual([
      toInstant('2099-02-02'),
      toInstant('2099-02-03', '14:00'),
      toInstant('2099-02-04', '14:00'),
      toInstant('2099-02-05', '14:00'),
    ]);
  });

  it('keeps the notes and unedited fields of a later visit', async () => {
    const ownFields = { startsAt: toInstant('2099-02-05', '16:00'), notes: 'Last one' };
    await updateRecord(store, 'appointments', (await listVisits())[3]!.id, ownFields);

    await editSecondVisit({ location: 'Room 2', notes: 'Felt tired' });

    expect((await listVisits())[3]).toMatchObject({ ...ownFields, location: 'Room 2' });
  });
});
