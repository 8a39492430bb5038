import { screen } from '@testing-library/react-native';

import { createRecord } from '@test/createRecord';
import { buildAppointment, buildQuestion } from '@test/factories/diary';
import { createPatientDevice, pressControl, renderApp, type TestDevice } from '@test/renderApp';

import { listAppointmentQuestions } from '../queries';

const DAILY_LIFE_QUESTION = 'Can I drive, and who do I need to tell?';
const SURGERY_QUESTION = 'What help will I need at home?';

let device: TestDevice;
let appointmentId: string;

beforeEach(async () => {
  device = await createPatientDevice();
  appointmentId = await createRecord(device.store, 'appointments', buildAppointment());
});

const openAppointment = () => renderApp(device, `/appointments/${appointmentId}`);

async function listTexts() {
  const items = await listAppointmentQuestions(device.store, appointmentId);
  return items.map(({ question }) => question.text);
}

it('adds only the selected questions, in the order of selection', async () => {
  await openAppointment();
  await pressControl('Get ideas');
  await pressControl(DAILY_LIFE_QUESTION, 'checkbox');
  await pressControl('Surgery', 'radio');
  await pressControl(SURGERY_QUESTION, 'checkbox');

  await pressControl('Add 2 questions');

  await screen.findByText('2 questions added');
  expect(await listTexts()).toEqual([DAILY_LIFE_QUESTION, SURGERY_QUESTION]);
});

it('does not offer a question that the appointment already has', async () => {
  const question = buildQuestion({ appointmentId, text: DAILY_LIFE_QUESTION });
  await createRecord(device.store, 'questions', question);
  await openAppointment();

  await pressControl('Get ideas');

  await screen.findByText('Already on your list');
  expect(screen.queryByRole('checkbox', { name: DAILY_LIFE_QUESTION })).toBeNull();
});

it('assigns an unplanned question to the appointment', async () => {
  await createRecord(device.store, 'questions', buildQuestion({ text: 'Can I swim?' }));
  await openAppointment();
  await pressControl('Add a question you saved earlier');
  await pressControl('Can I swim?', 'checkbox');

  await pressControl('Add 1 question');

  await screen.findByText('Question added');
  expect(await listTexts()).toEqual(['Can I swim?']);
});
