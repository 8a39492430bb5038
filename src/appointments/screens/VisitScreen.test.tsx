import { screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { listAttachments } from '@/attachments/repository';
import { getRecord, updateRecord } from '@/db/records';
import { getLinkedQuestion } from '@/questions/queries';
import { createRecord } from '@test/createRecord';
import { buildAppointment, buildQuestion, getInstantInDays } from '@test/factories/diary';
import {
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

let device: TestDevice;
let appointmentId: string;
let questionId: string;

beforeEach(async () => {
  device = await createPatientDevice();
  const appointment = buildAppointment({ clinician: 'Oncologist' });
  appointmentId = await createRecord(device.store, 'appointments', appointment);
  questionId = await createRecord(device.store, 'questions', buildQuestion({ appointmentId }));
});

const getAppointment = () => getRecord(device.store, 'appointments', appointmentId);
const getQuestion = () => getLinkedQuestion(device.store, questionId);

async function startAppointment() {
  await renderApp(device, `/appointments/${appointmentId}`);
  await pressControl('Start appointment');
}

it('shows the consent reminder without starting to record', async () => {
  await startAppointment();

  expect(await screen.findByText('Ask before you record')).toBeVisible();
  expect(device.services.recorder.takes.size).toBe(0);
});

it('counts a ticked question as answered', async () => {
  await startAppointment();

  await pressControl(/Can I drive/, 'checkbox');

  expect(await screen.findByText('1 of 1 answered')).toBeVisible();
});

it('saves an answer as it is typed', async () => {
  await startAppointment();
  await pressControl('Write the answer to: Can I drive?');

  await fillField('Answer to: Can I drive?', 'Not for a year');

  await screen.findByText('1 of 1 answered');
  expect(await getQuestion()).toMatchObject({ question: { answer: 'Not for a year' } });
});

it('saves notes as they are typed', async () => {
  await startAppointment();

  await fillField('Notes', 'The scan is stable');

  await waitFor(async () => expect((await getAppointment())?.notes).toBe('The scan is stable'));
});

it('reports notes that could not be saved, and keeps them on screen', async () => {
  await startAppointment();
  await screen.findByLabelText('Notes');
  await device.store.db.run(sql`DROP TABLE searchTerms`);

  await fillField('Notes', 'The scan is stable');

  expect(await screen.findByText('That was not saved')).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('The scan is stable');
});

describe('finishing', () => {
  it('marks the appointment as done', async () => {
    await startAppointment();

    await pressControl('Finish appointment');

    await screen.findByText('Marked as done');
    expect(await getAppointment()).toMatchObject({ status: 'done' });
  });

  it('saves a recording that is still running', async () => {
    await startAppointment();
    await pressControl('Start recording');
    await screen.findByText('Recording');
    device.services.recorder.captureAudio(90);

    await pressControl('Finish appointment');

    await screen.findByText('Marked as done');
    expect(await listAttachments(device.store, appointmentId)).toMatchObject([{ durationSec: 90 }]);
  });

  it('leaves a future appointment upcoming unless confirmed', async () => {
    const startsAt = getInstantInDays(3);
    await updateRecord(device.store, 'appointments', appointmentId, { startsAt });
    await startAppointment();
    await pressControl('Finish appointment');

    await pressControl('Not yet');

    await screen.findByText('Start appointment');
    expect(await getAppointment()).toMatchObject({ status: 'upcoming' });
  });

  it('offers to move unanswered questions to the next appointment', async () => {
    const review = buildAppointment({ title: 'Review', startsAt: getInstantInDays(30) });
    await createRecord(device.store, 'appointments', review);
    await startAppointment();
    await pressControl('Finish appointment');

    await pressControl('Move 1 question');

    await screen.findByText(/^Moved to Review/);
    expect(await getQuestion()).toMatchObject({ appointment: { title: 'Review' } });
  });

  it('offers a follow-up appointment with the same clinician', async () => {
    await startAppointment();
    await pressControl('Finish appointment');

    await pressControl('Add a follow-up appointment');

    expect(await screen.findByLabelText('Who with')).toHaveDisplayValue('Oncologist');
  });
});
