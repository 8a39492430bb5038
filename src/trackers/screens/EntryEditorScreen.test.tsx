import { fireEventAsync, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import {
  createCarerDevice,
  createPatientDevice,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';
import { getPastNoon, listAllEntries, saveEntry, saveTracker } from '@test/trackers';

let device: TestDevice;
let trackerId: string;

async function submitEntry() {
  await pressControl('Save');
  await screen.findByText('Saved');
  const [entry] = await listAllEntries(device.store);
  return entry;
}

describe('a new entry', () => {
  beforeEach(async () => {
    device = await createPatientDevice();
    trackerId = await saveTracker(device.store);
    await renderApp(device, `/entries/new?trackerId=${trackerId}`);
    await fillField('From 0 to 10', '9');
  });

  async function reopenEditor() {
    await pressControl('Close');
    await fireEventAsync.press(await screen.findByText('Keep as a draft'));
    await pressControl('Log Mood');
  }

  it('steps no further than 10', async () => {
    await pressControl('One more');
    await pressControl('One more');

    expect(await submitEntry()).toMatchObject({ value: 10 });
  });

  it('takes the time of saving, not the time at which its draft began', async () => {
    await reopenEditor();
    const savedAt = addDays(Date.now(), 2).getTime();
    jest.setSystemTime(savedAt);

    const entry = await submitEntry();

    expect(entry?.recordedAt).toBeGreaterThanOrEqual(savedAt);
  });

  it('points out a time that was set in a restored draft', async () => {
    await pressControl('Earlier', 'radio');
    await pickDate(/^Date:/, '2020-03-04');

    await reopenEditor();

    expect(await screen.findByText(/This draft is dated 4 Mar 2020/)).toBeVisible();
  });
});

describe('an existing entry', () => {
  const recordedAt = getPastNoon(3);

  beforeEach(async () => {
    device = await createPatientDevice();
    const entryId = await saveEntry(device.store, await saveTracker(device.store), { recordedAt });
    await renderApp(device, `/entries/${entryId}`);
    await pressControl('Edit');
  });

  it('keeps its time when its value is edited', async () => {
    await fillField('From 0 to 10', '2');

    expect(await submitEntry()).toMatchObject({ value: 2, recordedAt });
  });

  it('is deleted after confirmation', async () => {
    await pressControl('Delete');
    await screen.findByText('Delete this entry?');
    await pressControl('Delete');

    await screen.findByText('Deleted');
    expect(await listAllEntries(device.store)).toEqual([]);
  });
});

describe('a carer who can add', () => {
  beforeEach(async () => {
    device = await createCarerDevice({ areas: ['mood'], permission: 'add' });
    trackerId = await saveTracker(device.store);
  });

  it('is the author of the entry that they add for the patient', async () => {
    await renderApp(device, `/entries/new?trackerId=${trackerId}`);
    await fillField('From 0 to 10', '4');

    const { ownerId, accountId } = device.store;
    expect(await submitEntry()).toMatchObject({ ownerId, authorId: accountId });
  });

  it('can edit their own entry', async () => {
    await renderApp(device, `/entries/${await saveEntry(device.store, trackerId)}`);

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  });

  it('can attach files to their entry, but not questions', async () => {
    await renderApp(device, `/entries/new?trackerId=${trackerId}`);

    expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add a question' })).toBeNull();
  });

  it('cannot change the patient’s entry', async () => {
    const patientStore = { ...device.store, accountId: device.store.ownerId };

    await renderApp(device, `/entries/${await saveEntry(patientStore, trackerId)}`);

    await screen.findByText('Added by Sam');
    expect(screen.queryByRole('button', { name: /^(Edit|Add a photo)$/ })).toBeNull();
  });
});

it('is closed to a read-only carer', async () => {
  device = await createCarerDevice({ areas: ['mood'], permission: 'read' });

  await renderApp(device, `/entries/new?trackerId=${await saveTracker(device.store)}`);

  expect(await screen.findByText('You can look, but not change this')).toBeVisible();
});
