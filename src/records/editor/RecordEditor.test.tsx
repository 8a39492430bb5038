import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { getToday } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { listTreatments } from '@/treatments/repository';
import { buildTreatment } from '@test/factories/diary';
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
  device = await createPatientDevice();
});

async function restartApp(path: string) {
  await screen.unmountAsync();
  await renderApp(device, path);
}

describe('a new record', () => {
  beforeEach(() => renderApp(device, '/treatments/new'));

  it('is saved with trimmed text and blank text as null', async () => {
    await fillField('Name', '  Biopsy ');
    await fillField('Notes', '  ');

    await pressControl('Save');

    await screen.findByText('Saved');
    expect(await listTreatments(device.store, getToday(), 10)).toMatchObject([
      { title: 'Biopsy', notes: null },
    ]);
  });

  it('requires a name', async () => {
    await pressControl('Save');

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
  });

  it('states the limit of text that is too long', async () => {
    await fillField('Name', 'x'.repeat(201));

    await pressControl('Save');

    expect(await screen.findByText(/200 characters/)).toBeVisible();
  });

  it('refuses an end date before the start date', async () => {
    await fillField('Name', 'Biopsy');
    await pickDate(/^End date/, '2001-01-01');

    await pressControl('Save');

    expect(await screen.findByText(/cannot be before the start date/)).toBeVisible();
  });

  it('returns as a draft after the app is terminated', async () => {
    await fillField('Notes', 'Unfinished');

    await restartApp('/treatments/new');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Unfinished');
  });

  it('leaves no draft once discarded', async () => {
    await fillField('Notes', 'Unfinished');
    await pressControl('Close');
    await pressControl('Discard');
    await screen.findByText('Hello, Sam');

    await restartApp('/treatments/new');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('reports a failed save', async () => {
    await fillField('Name', 'Biopsy');
    await device.store.db.run(sql`DROP TABLE tombstones`);

    await pressControl('Save');

    expect(await screen.findByText('That was not saved')).toBeVisible();
  });
});

describe('an existing record', () => {
  beforeEach(async () => {
    const id = createId();
    await saveRecord(device.store, 'treatments', id, buildTreatment());
    await renderApp(device, `/treatments/${id}/edit`);
    await pressControl('Delete');
    await screen.findByText('Delete this treatment?');
  });

  it('is deleted after confirmation', async () => {
    await pressControl('Delete');

    await screen.findByText('Deleted');
    expect(await listTreatments(device.store, getToday(), 10)).toEqual([]);
  });

  it('is kept when deletion is cancelled', async () => {
    await pressControl('Cancel');

    await screen.findByText('Edit treatment');
    expect(await listTreatments(device.store, getToday(), 10)).toHaveLength(1);
  });
});
