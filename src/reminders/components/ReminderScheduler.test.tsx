import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { toClockTime } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { getRecord, saveRecord } from '@/db/records';
import { extractContent, toSyncRow } from '@/db/rows';
import { requestSync } from '@/sync/syncStatus';
import { buildAppointment } from '@test/factories/diary';
import { saveMedication, setClock } from '@test/medications';
import {
  createCarerDevice,
  createPatientDevice,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

let device: TestDevice;
let notifications: TestDevice['services']['notifications'];

beforeEach(async () => {
  setClock('2027-06-01T07:30');
  device = await createPatientDevice();
  notifications = device.services.notifications;
});

async function waitForFirstReminder() {
  await waitFor(() => expect(notifications.scheduled).not.toEqual([]));
  return notifications.scheduled[0]!;
}

function foregroundApp(dateTime: string) {
  jest.setSystemTime(new Date(dateTime));
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener('active')));
}

it('does not ask for permission while nothing needs a reminder', async () => {
  await renderApp(device);

  await waitFor(() => expect(notifications.replaceScheduled).toHaveBeenCalled());
  await screen.findByText('When you are ready');
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

describe('with a medication at 08:00', () => {
  let medicationId: string;

  beforeEach(async () => {
    medicationId = await saveMedication(device.store, [{ schedule: ['08:00'] }]);
  });

  it('asks for permission once, and says on Home that it was denied', async () => {
    notifications.grantsRequest = false;

    await renderApp(device);

    expect(await screen.findByText('Reminders are off')).toBeVisible();
    await waitFor(() => expect(notifications.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('says on Home that scheduling failed', async () => {
    notifications.replaceScheduled.mockRejectedValue(new Error('Scheduling failed'));

    await renderApp(device);

    expect(await screen.findByText('Reminders are not up to date')).toBeVisible();
  });

  it('leads to the exact alarm setting on a phone that has one', async () => {
    notifications.openExactAlarmSettings = jest.fn(async () => {});
    await renderApp(device);

    await pressControl('Allow');

    await waitFor(() => expect(screen.queryByText('Reminders may come late')).toBeNull());
    expect(notifications.openExactAlarmSettings).toHaveBeenCalled();
  });

  it('schedules only 21:00 after the time is moved', async () => {
    await renderApp(device, `/medications/${medicationId}/edit`);
    await waitForFirstReminder();
    await pickDate(/^Time 1/, '21:00');
    await pressControl('Today', 'radio');

    await pressControl('Save');

    await waitFor(() => {
      const times = notifications.scheduled.map(({ fireAt }) => toClockTime(fireAt));
      expect(new Set(times)).toEqual(new Set(['21:00']));
    });
  });

  it('schedules nothing after another phone stops the medication', async () => {
    await renderApp(device);
    await waitForFirstReminder();
    const record = (await getRecord(device.store, 'medications', medicationId))!;
    const updatedAt = Date.now() + 1;
    const versions = { ...record.versions, otherPhone: updatedAt };
    const row = toSyncRow(
      'medications',
      { ...record, deviceId: 'otherPhone', updatedAt, versions },
      { ...extractContent<'medications'>(record), active: false, stoppedAt: updatedAt },
    );

    device.services.syncApi.log.push({ patientId: device.store.ownerId, row });
    act(() => void requestSync());

    await waitFor(() => expect(notifications.scheduled).toEqual([]));
  });

  it('follows local time after foregrounding in another zone', async () => {
    await renderApp(device);
    await waitForFirstReminder();

    setTimeZone('America/Los_Angeles');
    foregroundApp('2027-06-01T14:00Z');

    await waitFor(() =>
      expect(notifications.scheduled[0]!.fireAt).toBe(Date.parse('2027-06-01T08:00-07:00')),
    );
  });

  it('cancels the reminder of a dose that is recorded early', async () => {
    await renderApp(device);
    await waitForFirstReminder();

    await pressControl(/^I took it/);

    await waitFor(() =>
      expect(notifications.scheduled[0]!.fireAt).toBe(Date.parse('2027-06-02T08:00')),
    );
  });

  it('dismisses a delivered reminder that is overdue, and keeps one that is due', async () => {
    await renderApp(device);
    await waitForFirstReminder();
    const [overdueId, dueId] = notifications.scheduled.map(({ id }) => id);
    notifications.deliveredIds = [overdueId!, dueId!];

    foregroundApp('2027-06-02T08:30');

    await waitFor(() => expect(notifications.deliveredIds).toEqual([dueId]));
  });

  it('records the dose when its action launches the app', async () => {
    await renderApp(device);
    const { data } = await waitForFirstReminder();
    await screen.unmountAsync();
    setClock('2027-06-01T08:02');

    notifications.sendResponse({ action: 'taken', data });
    await renderApp(device);

    expect(await screen.findByText('08:00 · Taken at 08:02')).toBeVisible();
  });

  it('does not let the action overwrite a skipped dose', async () => {
    await renderApp(device);
    const { data } = await waitForFirstReminder();
    await pressControl(/^Levetiracetam/);
    await pressControl('Mark as skipped');
    await screen.findByText('08:00 · Skipped');

    act(() => notifications.sendResponse({ action: 'taken', data }));

    await screen.findByText('Nothing more to record for that reminder');
    expect(screen.getByText('08:00 · Skipped')).toBeVisible();
  });

  it('opens Home without recording when the reminder itself is pressed', async () => {
    await renderApp(device);
    const { data } = await waitForFirstReminder();
    await pressControl('Get help');
    await screen.findByText('In an emergency');

    act(() => notifications.sendResponse({ action: 'open', data }));

    expect(await screen.findByText('0 of 1 taken')).toBeVisible();
  });
});

it('opens an appointment from its reminder', async () => {
  const appointment = buildAppointment({ startsAt: Date.parse('2027-06-03T10:30') });
  await saveRecord(device.store, 'appointments', createId(), appointment);
  await renderApp(device);
  const { data } = await waitForFirstReminder();

  act(() => notifications.sendResponse({ action: 'open', data }));

  expect(await screen.findByRole('heading', { name: 'MRI results' })).toBeVisible();
});

it('reminds a carer of their own doses only, while a patient is selected', async () => {
  device = await createCarerDevice({ areas: ['medications'], permission: 'read' });
  notifications = device.services.notifications;
  await saveMedication(device.store, [{ schedule: ['08:00'] }]);
  await saveMedication({ ...device.store, ownerId: device.store.accountId }, [
    { schedule: ['09:00'] },
  ]);

  await renderApp(device);

  expect(toClockTime((await waitForFirstReminder()).fireAt)).toBe('09:00');
});
