import { screen } from '@testing-library/react-native';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildDoseLog } from '@test/factories/medications';
import { loadDoses, saveMedication, setClock } from '@test/medications';
import {
  createPatientDevice,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

let device: TestDevice;

beforeEach(async () => {
  setClock('2027-06-01T12:00');
  device = await createPatientDevice();
  const id = await saveMedication(device.store, [{ startDate: '2027-05-01' }]);
  setClock('2027-06-02T12:00');
  const takenAt = Date.parse('2027-06-02T08:04');
  const log = buildDoseLog(id, { scheduledDate: '2027-06-02', takenAt });
  await saveRecord(device.store, 'doseLogs', createId(), log);
  await renderApp(device, `/medications/${id}`);
});

async function stopMedication() {
  await pressControl('Stop this medication');
  await pressControl('Stop from now');
  await screen.findByText('Stopped 2 Jun 2027');
}

it('lists recorded and missed doses since it was entered, latest first', async () => {
  const rows = await screen.findAllByText(/^\d\d:\d\d · /);

  expect(rows.map((row) => row.props.children)).toEqual([
    '08:00 · Taken at 08:04',
    '20:00 · Missed or not recorded',
  ]);
});

it('keeps earlier doses and has no later ones once stopped', async () => {
  await stopMedication();

  expect(await loadDoses(device.store, '2027-06-02')).toMatchObject([
    { time: '08:00', log: { status: 'taken' } },
  ]);
});

it('has no doses between stopping and starting again', async () => {
  await stopMedication();
  await pressControl('Start taking it again');
  await pressControl(/^Every day/, 'radio');
  await fillField('Dose', '250 mg');
  await pickDate('Add a time', '08:00');
  await pickDate(/^Start date/, '2027-06-10');

  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await loadDoses(device.store, '2027-06-02', '2027-06-10')).toMatchObject([
    { date: '2027-06-02', dose: '500 mg' },
    { date: '2027-06-10', dose: '250 mg' },
  ]);
});
