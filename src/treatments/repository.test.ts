import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import { buildTreatment } from '@test/factories/diary';

import { listTreatments } from './repository';

const TODAY = '2027-06-10';

it.each([
  ['surgery', TODAY, null, 'current'],
  ['surgery', '2027-06-09', null, 'past'],
  ['surgery', '2027-06-11', null, 'planned'],
  ['chemotherapy', '2027-01-01', null, 'current'],
  ['radiotherapy', '2027-05-01', TODAY, 'current'],
  ['radiotherapy', '2027-05-01', '2027-06-09', 'past'],
] as const)('lists %s from %s to %s as %s', async (kind, startDate, endDate, period) => {
  const store = await createStore();
  await createRecord(store, 'treatments', buildTreatment({ kind, startDate, endDate }));

  expect(await listTreatments(store, TODAY, 10)).toMatchObject([{ period }]);
});
