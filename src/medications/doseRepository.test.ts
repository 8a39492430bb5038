import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { createStore } from '@test/createStore';
import { buildCycle, buildDoseLog } from '@test/factories/medications';
import { loadDoses, saveMedication, setClock } from '@test/medications';

import { deleteDoseLogs, listDoseHistory, loadDoseRecords, recordDose } from './doseRepository';

const DATE = '2027-06-01';
let store: Store;

beforeEach(async () => {
  setClock('2027-06-01T07:00');
  store = await createStore();
});

it('keeps one log when a dose is recorded twice', async () => {
  await saveMedication(store, [{ schedule: ['08:00'] }]);
  const [dose] = await loadDoses(store, DATE, DATE);

  await recordDose(store, dose!, { status: 'taken', takenAt: Date.now() });
  await recordDose(store, dose!, { status: 'taken', takenAt: Date.now() });

  expect((await loadDoseRecords(store, DATE, DATE)).logs).toHaveLength(1);
});

it.each([
  { name: 'as-needed days', phases: [{ schedule: [] }] },
  {
    name: 'unconfirmed cycles',
    phases: [buildCycle(2, '2027-07-01', false), buildCycle(3, '2027-07-29', false)],
  },
])('lists a dose from before many $name in the history', async ({ phases }) => {
  const id = await saveMedication(store, phases);
  await saveRecord(store, 'doseLogs', createId(), buildDoseLog(id));

  const history = await listDoseHistory(store, id, Date.parse('2027-12-01'), 5);

  expect(history).toMatchObject([{ date: DATE }]);
});

it('deletes the logs of one medication only', async () => {
  const [deletedId, keptId] = [createId(), createId()];
  for (const id of [deletedId, keptId])
    await saveRecord(store, 'doseLogs', createId(), buildDoseLog(id));

  await deleteDoseLogs(store, deletedId);

  expect((await loadDoseRecords(store, DATE, DATE)).logs).toMatchObject([{ medicationId: keptId }]);
});
