import { screen } from '@testing-library/react-native';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { createRecord } from '@test/createRecord';
import { buildAppointment, buildQuestion, buildTreatment } from '@test/factories/diary';
import { buildTracker } from '@test/factories/trackers';
import { createCarerDevice, pressControl, renderApp, type TestDevice } from '@test/renderApp';

const EDIT_CONTROLS = /^(Edit|Add|New|Start|Reorder|Get ideas|Not sure|Write|Mark|Record)/;

const appointmentId = createId();
const questionId = createId();
const treatmentId = createId();

describe('a carer with access to the whole diary', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createCarerDevice({
      areas: ['treatments', 'appointments', 'questions'],
      permission: 'add',
    });
    const { store } = device;
    const links = { appointmentId, parentType: 'treatment', parentId: treatmentId } as const;
    await saveRecord(store, 'treatments', treatmentId, buildTreatment());
    await saveRecord(store, 'appointments', appointmentId, buildAppointment());
    await saveRecord(store, 'questions', questionId, buildQuestion(links));
    await createRecord(store, 'questions', buildQuestion({ appointmentId, text: 'Can I swim?' }));
  });

  it.each([
    ['a treatment', `/treatments/${treatmentId}`],
    ['an appointment', `/appointments/${appointmentId}`],
    ['a question', `/questions/${questionId}`],
  ])('sees %s without edit controls', async (_, path) => {
    await renderApp(device, path);

    await screen.findByText('Can I drive?');
    expect(screen.queryAllByRole('button', { name: EDIT_CONTROLS })).toHaveLength(0);
  });

  it('sees the Questions tab without edit controls', async () => {
    await renderApp(device, '/diary');

    await pressControl('Questions', 'tab');

    await screen.findByText('Can I drive?');
    expect(screen.queryAllByRole('button', { name: EDIT_CONTROLS })).toHaveLength(0);
  });

  it.each([
    ['an editor', `/treatments/${treatmentId}/edit`],
    ['appointment mode', `/appointments/${appointmentId}/visit`],
    ['carry forward', `/appointments/${appointmentId}/carry-forward`],
    ['starter questions', '/questions/starters'],
  ])('cannot open %s by a link', async (_, path) => {
    await renderApp(device, path);

    expect(await screen.findByText('You can look, but not change this')).toBeVisible();
  });
});

it('shows a question without its links to records that are not shared', async () => {
  const device = await createCarerDevice({ areas: ['questions'], permission: 'read' });
  const links = { appointmentId, parentType: 'treatment', parentId: treatmentId } as const;
  await createRecord(device.store, 'questions', buildQuestion(links));

  await renderApp(device, '/diary');

  await screen.findByText('Can I drive?');
  expect(screen.queryByText(/^(From|For|No appointment)/)).toBeNull();
});

it('offers files but no linked question on an entry that a carer adds', async () => {
  const device = await createCarerDevice({ areas: ['customTrackers'], permission: 'add' });
  const trackerId = await createRecord(device.store, 'trackers', buildTracker({ builtIn: 'none' }));

  await renderApp(device, `/entries/new?trackerId=${trackerId}`);

  await screen.findByRole('button', { name: 'Record a voice note' });
  expect(screen.queryByRole('button', { name: 'Add a question' })).toBeNull();
});
