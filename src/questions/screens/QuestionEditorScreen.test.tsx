import { screen } from '@testing-library/react-native';

import { getToday } from '@/dates/calendar';
import { createRecord } from '@test/createRecord';
import {
  buildAppointment,
  buildQuestion,
  buildTreatment,
  getInstantInDays,
} from '@test/factories/diary';
import { buildMedication } from '@test/factories/medications';
import { buildEntry, buildTracker } from '@test/factories/trackers';
import {
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

import { listQuestions } from '../queries';

let device: TestDevice;

beforeEach(async () => {
  device = await createPatientDevice();
});

const listStoredQuestions = () => listQuestions(device.store, getToday(), 10);

function addAppointment(title: string, dayOffset: number) {
  const content = buildAppointment({ title, startsAt: getInstantInDays(dayOffset) });
  return createRecord(device.store, 'appointments', content);
}

async function addEntry() {
  const trackerId = await createRecord(device.store, 'trackers', buildTracker({ name: 'Fatigue' }));
  return createRecord(device.store, 'entries', buildEntry(trackerId));
}

async function addQuestionFrom(path: string) {
  await renderApp(device, path);
  await pressControl('Add a question');
  await fillField('Your question', 'Is this normal?');
  await pressControl('Save');
  await screen.findByText('Saved');
}

it.each([
  ['treatments', 'Craniotomy', () => createRecord(device.store, 'treatments', buildTreatment())],
  [
    'medications',
    'Levetiracetam',
    () => createRecord(device.store, 'medications', buildMedication()),
  ],
  ['questions', 'Can I drive?', () => createRecord(device.store, 'questions', buildQuestion())],
  ['appointments', 'MRI scan', () => addAppointment('MRI scan', -1)],
  ['entries', 'Fatigue', addEntry],
])('shows the origin of a question added from %s', async (route, title, createParent) => {
  await addQuestionFrom(`/${route}/${await createParent()}`);

  await pressControl(/Is this normal/);

  expect(await screen.findByRole('button', { name: `From ${title}` })).toBeVisible();
});

it('plans a question for the next appointment by default', async () => {
  await addAppointment('Later', 9);
  await addAppointment('Sooner', 2);

  await addQuestionFrom(`/appointments/${await addAppointment('Past', -1)}`);

  expect(await listStoredQuestions()).toMatchObject([{ appointment: { title: 'Sooner' } }]);
});

it('plans a question for the upcoming appointment from which it is added', async () => {
  await addAppointment('Sooner', 2);

  await addQuestionFrom(`/appointments/${await addAppointment('Later', 9)}`);

  expect(await listStoredQuestions()).toMatchObject([{ appointment: { title: 'Later' } }]);
});

it('keeps a question when the draft of its record is discarded', async () => {
  await addQuestionFrom('/treatments/new');
  await screen.findByText('Linked questions');

  await pressControl('Close');
  await pressControl('Discard');

  await screen.findByText('Your questions are still in your Diary.');
  expect(await listStoredQuestions()).toMatchObject([{ question: { parentId: null } }]);
});

it('marks a question as answered when its answer is written', async () => {
  const id = await createRecord(device.store, 'questions', buildQuestion());
  await renderApp(device, `/questions/${id}`);
  await pressControl('Write the answer');
  await fillField('Answer', 'Not for a year');

  await pressControl('Save');

  await screen.findByText('Saved');
  expect(await listStoredQuestions()).toMatchObject([{ group: 'answered' }]);
});

describe('a spoken question', () => {
  beforeEach(() => renderApp(device, '/questions/new'));

  async function speakQuestion() {
    await pressControl('Say it instead');
    await screen.findByText('Recording');
    device.services.recorder.captureAudio(5);
  }

  it('is saved with its voice note, without typing or stopping', async () => {
    await speakQuestion();

    await pressControl('Save');

    await screen.findByText('Voice note saved');
    expect(await listStoredQuestions()).toMatchObject([
      { question: { text: expect.stringMatching(/^Spoken question/) }, fileCount: 1 },
    ]);
  });

  it('keeps text that was already typed', async () => {
    await fillField('Your question', 'About driving');

    await speakQuestion();

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('About driving');
  });
});
