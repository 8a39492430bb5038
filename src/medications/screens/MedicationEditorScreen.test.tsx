import { screen } from '@testing-library/react-native';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildCycle, buildDoseLog } from '@test/factories/medications';
import { loadDoses, saveMedication, setClock } from '@test/medications';
import {
  createPatientDevice,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

import { getDoseState } from '../doses';

let device: TestDevice;

async function saveForm() {
  await pressControl('Save');
  await screen.findByText('Saved');
}

async function listDoseTexts(firstDate?: string, lastDate?: string) {
  return (await loadDoses(device.store, firstDate, lastDate)).map(({ dose }) => dose);
}

async function enterSteps(doses: string[], dayCount: string) {
  await pickDate('Add a time', '08:00');
  for (const [index, dose] of doses.entries()) {
    if (index > 0) await pressControl('Add a step');
    await fillField(`Dose in step ${index + 1}`, dose);
    await fillField(`Days in step ${index + 1}`, dayCount);
  }
}

const repeatDose = (dose: string, count: number) => Array(count).fill(dose);

describe('a new medication', () => {
  beforeEach(async () => {
    setClock('2027-01-25T12:00');
    device = await createPatientDevice();
    await renderApp(device, '/medications/new');
  });

  async function startMedication(name: string, kind: RegExp) {
    await fillField('Name', name);
    await pressControl(kind, 'radio');
  }

  async function enterDose(dose: string, startDate: string) {
    await fillField('Dose', dose);
    await pickDate('Add a time', '08:00');
    await pickDate(/^Start date/, startDate);
  }

  async function enterCycles(cycleCount: string, startDate = '2027-04-12') {
    await startMedication('Temozolomide', /^In cycles/);
    await enterDose('280 mg', startDate);
    await fillField('Days you take it', '5');
    await fillField('Days in a whole cycle', ' 28 ');
    await fillField('Cycles in total', cycleCount);
  }

  it('has no kind of schedule preselected', async () => {
    expect(await screen.findAllByRole('radio', { checked: false })).toHaveLength(5);
  });

  it('gives 42 doses for every day from 1 February to 14 March', async () => {
    await startMedication('Temozolomide', /^Every day/);
    await enterDose('140 mg', '2027-02-01');
    await pickDate(/^End date/, '2027-03-14');
    await screen.findByText('42 doses, the last on 14 Mar 2027');

    await saveForm();

    expect(await listDoseTexts()).toEqual(repeatDose('140 mg', 42));
  });

  it('gives 18 doses for Monday, Wednesday and Friday on the same dates', async () => {
    await startMedication('Co-trimoxazole', /^On certain days/);
    await enterDose('960 mg', '2027-02-01');
    for (const weekday of ['Fri', 'Mon', 'Wed']) await pressControl(weekday, 'checkbox');
    await pickDate(/^End date/, '2027-03-14');
    await screen.findByText('18 doses, the last on 12 Mar 2027');

    await saveForm();

    expect(await listDoseTexts()).toHaveLength(18);
  });

  it('gives 30 doses for six cycles, with a new dose from cycle 2', async () => {
    await enterCycles('6');
    await pressControl('New dose in a later cycle');
    await fillField('From cycle', '2');
    await fillField('New dose', '360 mg');
    await screen.findByText(/^30 doses, the last on 3 Sept? 2027$/);

    await saveForm();

    expect(await listDoseTexts()).toEqual([
      ...repeatDose('280 mg', 5),
      ...repeatDose('360 mg', 25),
    ]);
  });

  it('gives 20 doses for four steps of five days', async () => {
    const doses = ['4 mg', '2 mg', '1 mg', '0.5 mg'];
    await startMedication('Dexamethasone', /^In steps/);
    await pickDate(/^Start date/, '2027-03-15');
    await enterSteps(doses, '5');
    await screen.findByText('20 doses, the last on 3 Apr 2027');

    await saveForm();

    expect(await listDoseTexts()).toEqual(doses.flatMap((dose) => repeatDose(dose, 5)));
  });

  it('gives no doses when taken as needed', async () => {
    await startMedication('Midazolam', /^As needed/);
    await fillField('Dose', '10 mg');

    await saveForm();

    expect(await listDoseTexts()).toEqual([]);
  });

  it('has no dose on the rest days of two cycles', async () => {
    await enterCycles('2');

    await saveForm();

    expect((await loadDoses(device.store)).map(({ date }) => date)).toEqual([
      ...[12, 13, 14, 15, 16].map((day) => `2027-04-${day}`),
      ...[10, 11, 12, 13, 14].map((day) => `2027-05-${day}`),
    ]);
  });

  it('leaves a cycle that starts today unconfirmed', async () => {
    await enterCycles('1', '2027-01-25');

    await saveForm();

    expect((await loadDoses(device.store))[0]).toMatchObject({ isConfirmed: false });
  });

  it('refuses a cycle without rest days', async () => {
    await enterCycles('2');
    await fillField('Days in a whole cycle', '5');

    await pressControl('Save');

    expect(await screen.findByText(/must be longer than the days you take it/)).toBeVisible();
  });

  it('refuses a schedule without a time', async () => {
    await startMedication('Levetiracetam', /^Every day/);
    await fillField('Dose', '500 mg');

    await pressControl('Save');

    expect(await screen.findByText('Please add at least one time.')).toBeVisible();
  });
});

describe('4 mg a day since 15 March, edited on the 20th', () => {
  beforeEach(async () => {
    setClock('2027-03-20T07:00');
    device = await createPatientDevice();
    const phase = { dose: '4 mg', schedule: ['08:00'], startDate: '2027-03-15' };
    const id = await saveMedication(device.store, [phase]);
    for (const date of ['2027-03-15', '2027-03-16', '2027-03-17', '2027-03-18', '2027-03-19']) {
      const log = buildDoseLog(id, { scheduledDate: date, dose: '4 mg' });
      await saveRecord(device.store, 'doseLogs', createId(), log);
    }
    await renderApp(device, `/medications/${id}/edit`);
  });

  it('keeps the five past doses at 4 mg after a change to 2 mg', async () => {
    await fillField('Dose', '2 mg');
    await pressControl('Today', 'radio');

    await saveForm();

    expect(await listDoseTexts('2027-03-15', '2027-03-20')).toEqual([
      ...repeatDose('4 mg', 5),
      '2 mg',
    ]);
  });

  it('does not call a time that it adds to this morning missed', async () => {
    await pickDate('Add a time', '03:00');
    await pressControl('Today', 'radio');

    await saveForm();

    const [dose] = await loadDoses(device.store, '2027-03-20', '2027-03-20');
    expect(getDoseState(dose!, Date.now())).toBe('untracked');
  });

  it('keeps an unrecorded dose from before the change', async () => {
    await fillField('Dose', '2 mg');
    await pressControl('Tomorrow', 'radio');

    await saveForm();

    expect(await listDoseTexts('2027-03-20', '2027-03-21')).toEqual(['4 mg', '2 mg']);
  });

  it('saves no new dose until "from when?" is answered', async () => {
    await fillField('Dose', '2 mg');

    await pressControl('Save');

    await screen.findByText('Please choose one.');
    expect(await listDoseTexts('2027-03-21', '2027-03-21')).toEqual(['4 mg']);
  });

  it('refuses a change that would shorten the first step of a new taper', async () => {
    await pressControl('Change how you take it');
    await pressControl(/^In steps/, 'radio');
    await enterSteps(['2 mg', '1 mg'], '2');
    await pressControl('Tomorrow', 'radio');

    await pressControl('Save');

    expect(await screen.findByText(/^The start date above is 20 Mar 2027/)).toBeVisible();
  });

  it('continues until a later taper starts', async () => {
    await pressControl('Change how you take it');
    await pressControl(/^In steps/, 'radio');
    await pickDate(/^Start date/, '2027-03-22');
    await enterSteps(['2 mg', '1 mg'], '2');
    await pressControl('22 Mar', 'radio');

    await saveForm();

    expect(await listDoseTexts('2027-03-21')).toEqual(['4 mg', '2 mg', '2 mg', '1 mg', '1 mg']);
  });
});

it('keeps the dates of a delayed cycle when the dose changes', async () => {
  setClock('2027-04-14T07:00');
  device = await createPatientDevice();
  const cycles = [buildCycle(1, '2027-04-12', true), buildCycle(2, '2027-05-17', false)];
  const id = await saveMedication(device.store, cycles);
  const expected = (await loadDoses(device.store)).map(({ date, isConfirmed }) => ({
    date,
    isConfirmed,
  }));
  await renderApp(device, `/medications/${id}/edit`);
  await fillField('Dose', '200 mg');
  await pressControl('Tomorrow', 'radio');

  await saveForm();

  expect(await loadDoses(device.store)).toMatchObject(expected);
});
