import type { AppointmentContent } from '@/api/generated/types.gen';
import { createId } from '@/db/ids';
import type { Store } from '@/db/store';
import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import { buildAppointment, getInstantInDays } from '@test/factories/diary';

import { chooseDefaultTarget, getCarryForwardOptions } from './carryForward';

let store: Store;
let sourceId: string;

function addAppointment(dayOffset: number, overrides: Partial<AppointmentContent> = {}) {
  const startsAt = getInstantInDays(dayOffset);
  return createRecord(store, 'appointments', buildAppointment({ startsAt, ...overrides }));
}

const getOptions = async () => (await getCarryForwardOptions(store, sourceId))!;

beforeEach(async () => {
  store = await createStore();
  sourceId = await addAppointment(0, { clinician: 'Oncologist' });
});

it('offers only the next visit of a series', async () => {
  const seriesId = createId();
  const firstId = await addAppointment(1, { seriesId });
  await addAppointment(2, { seriesId });
  const reviewId = await addAppointment(3);

  expect((await getOptions()).targets.map(({ id }) => id)).toEqual([firstId, reviewId]);
});

it('defaults to the next appointment', async () => {
  await addAppointment(2);
  const expectedId = await addAppointment(1);

  expect(chooseDefaultTarget(await getOptions(), Infinity)?.id).toBe(expectedId);
});

it('prefers an appointment with the same clinician', async () => {
  await addAppointment(1);
  const expectedId = await addAppointment(2, { clinician: 'oncologist' });

  expect(chooseDefaultTarget(await getOptions(), Infinity)?.id).toBe(expectedId);
});
