import { toLocalDateTime } from '@/dates/calendar';
import type { Store } from '@/db/store';
import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import { buildAttachment } from '@test/factories/attachments';
import { buildAppointment, buildQuestion } from '@test/factories/diary';

import { type Appointment, getNextAppointment, listAppointments } from './repository';

const TODAY = '2027-01-08';

let store: Store;

beforeEach(async () => {
  store = await createStore();
});

function addAppointment(date: string, status: Appointment['status'] = 'upcoming') {
  const startsAt = toLocalDateTime(date).getTime();
  return createRecord(store, 'appointments', buildAppointment({ title: date, startsAt, status }));
}

it('lists upcoming appointments ascending, then past ones descending, up to limit', async () => {
  for (const date of ['2026-11-01', '2027-02-01', '2026-12-01', TODAY]) await addAppointment(date);

  const titles = (await listAppointments(store, TODAY, 3)).map(({ title }) => title);

  expect(titles).toEqual([TODAY, '2027-02-01', '2026-12-01']);
});

it('does not list an appointment that was done today as coming up', async () => {
  await addAppointment(TODAY, 'done');

  expect(await listAppointments(store, TODAY, 10)).toMatchObject([{ isComingUp: false }]);
});

it('counts the questions and files of each appointment', async () => {
  const appointmentId = await addAppointment(TODAY);
  await addAppointment('2027-02-01');
  await createRecord(store, 'questions', buildQuestion({ appointmentId }));
  await createRecord(store, 'attachments', buildAttachment(appointmentId));

  expect(await listAppointments(store, TODAY, 10)).toMatchObject([
    { questionCount: 1, fileCount: 1 },
    { questionCount: 0, fileCount: 0 },
  ]);
});

it('skips done and cancelled appointments when finding the next one', async () => {
  await addAppointment(TODAY, 'done');
  await addAppointment('2027-01-09', 'cancelled');
  const expectedId = await addAppointment('2027-01-10');

  expect(await getNextAppointment(store, TODAY)).toMatchObject({ id: expectedId });
});
