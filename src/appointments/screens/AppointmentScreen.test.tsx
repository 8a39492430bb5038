import { screen, waitFor } from '@testing-library/react-native';

import { updateRecord } from '@/db/records';
import { createRecord } from '@test/createRecord';
import { buildAppointment, buildQuestion, getInstantInDays } from '@test/factories/diary';
import { createPatientDevice, pressControl, renderApp, type TestDevice } from '@test/renderApp';

let device: TestDevice;
let appointmentId: string;

beforeEach(async () => {
  device = await createPatientDevice();
  const appointment = buildAppointment({ title: 'MRI/CT results' });
  appointmentId = await createRecord(device.store, 'appointments', appointment);
  for (const [sortOrder, text] of ['Can I drive?', 'Can I <b>fly</b>?'].entries()) {
    await createRecord(
      device.store,
      'questions',
      buildQuestion({ appointmentId, text, sortOrder }),
    );
  }
});

const openAppointment = () => renderApp(device, `/appointments/${appointmentId}`);

it('reorders questions with buttons', async () => {
  await openAppointment();
  await pressControl('Reorder');

  await pressControl('Move down: Can I drive?');

  await waitFor(() => expect(screen.getAllByText(/^Can I/)[1]).toHaveTextContent('Can I drive?'));
});

it('offers to mark a past appointment as done', async () => {
  await updateRecord(device.store, 'appointments', appointmentId, {
    startsAt: getInstantInDays(-1),
  });
  await openAppointment();

  await pressControl('Mark as done');

  expect(await screen.findByText('Done')).toBeVisible();
});

it('offers to carry forward the questions of a cancelled appointment', async () => {
  await updateRecord(device.store, 'appointments', appointmentId, { status: 'cancelled' });
  await openAppointment();

  await pressControl('Carry 2 questions forward');

  expect(await screen.findByText('2 questions for next time')).toBeVisible();
});

describe('the question list', () => {
  beforeEach(async () => {
    await openAppointment();
    await pressControl('Print or share questions');
  });

  it('is printed in order, with markup escaped', async () => {
    await pressControl('Print');

    await waitFor(() =>
      expect(device.services.printer.printHtml).toHaveBeenCalledWith(
        expect.stringMatching(/Can I drive\?.*Can I &#60;b&#62;fly/s),
      ),
    );
  });

  it('is shared under a valid file name', async () => {
    await pressControl('Share as a PDF');

    await waitFor(() =>
      expect(device.services.printer.sharePdf).toHaveBeenCalledWith(
        expect.stringContaining('Can I drive?'),
        'Questions for MRI CT results.pdf',
      ),
    );
  });

  it('reports a printer failure', async () => {
    device.services.printer.printHtml.mockRejectedValueOnce(new Error('Print job failed'));

    await pressControl('Print');

    expect(await screen.findByText('We could not make the list')).toBeVisible();
  });
});
