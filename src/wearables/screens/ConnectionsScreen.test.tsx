import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

import {
  connectFitbit,
  disconnectFitbit,
  getFitbitStatus,
  startFitbitAuthorisation,
} from '@/api/generated/sdk.gen';
import type { FitbitImportState } from '@/api/generated/types.gen';
import { getToday } from '@/dates/calendar';
import { wearableSamples } from '@/db/schema/wearableSamples';
import type { FakeHealthStoreState } from '@dev/fakes/healthStore';
import { mockFailureOnce, mockResponse } from '@test/mockApi';
import {
  createCarerDevice,
  createPatientDevice,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

import { saveConnection } from '../healthStoreImport';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `linnet://${path}`,
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const STEP_VALUES = { steps: [{ date: getToday(), value: 4200 }] };

beforeEach(() => mockResponse(getFitbitStatus, { isAvailable: true, connection: null }));
afterEach(() => act(() => onlineManager.setOnline(true)));

async function openConnections(healthStoreState: Partial<FakeHealthStoreState> = {}) {
  const device = await createPatientDevice();
  Object.assign(device.services.healthStore, { values: STEP_VALUES }, healthStoreState);
  await renderApp(device, '/connections');
  return device;
}

async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
}

function foregroundApp() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
}

function listSamples({ store }: TestDevice) {
  return store.db.select().from(wearableSamples);
}

describe('health store', () => {
  async function connectAndRevoke() {
    const device = await openConnections();
    await setSwitch('Health Connect', true);
    await screen.findByText('4,200');
    await pressControl('Revoke Health Connect');
    await pressControl('Revoke');
    await screen.findByText(/Linnet has stopped reading/);
    return device;
  }

  it('shows the latest reading and the sync time after connecting', async () => {
    await openConnections();

    await setSwitch('Health Connect', true);

    expect(await screen.findByText('4,200')).toBeVisible();
    expect(await screen.findByText(/^Last synced today/)).toBeVisible();
  });

  it('turns the toggle off and explains when access is denied', async () => {
    await openConnections({ permittedMetrics: [] });

    await setSwitch('Health Connect', true);

    expect(await screen.findByText('Linnet does not have permission')).toBeVisible();
    await waitFor(() => expect(screen.getByLabelText('Health Connect')).not.toBeChecked());
  });

  it('turns the toggle off when access is withdrawn later', async () => {
    const { services } = await openConnections();
    await setSwitch('Health Connect', true);
    await screen.findByText(/^Last synced today/);
    services.healthStore.permittedMetrics = [];

    await pressControl('Sync now with Health Connect');

    await screen.findByText('Linnet does not have permission');
    expect(screen.getByLabelText('Health Connect')).not.toBeChecked();
  });

  it('marks the metrics that were not allowed', async () => {
    await openConnections({ permittedMetrics: ['steps'] });

    await setSwitch('Health Connect', true);

    expect(await screen.findAllByText('Not allowed')).toHaveLength(2);
  });

  it('says where to check access after an empty import on iOS', async () => {
    await openConnections({ kind: 'appleHealth', values: {} });

    await setSwitch('Apple Health', true);

    expect(await screen.findByText(/In the Health app, tap your picture/)).toBeVisible();
  });

  it('explains a failed read', async () => {
    const { services } = await openConnections();
    jest.spyOn(services.healthStore, 'readDailyValues').mockRejectedValue(new Error('Locked'));

    await setSwitch('Health Connect', true);

    expect(await screen.findByText(/We could not read from Health Connect/)).toBeVisible();
  });

  it('imports while offline', async () => {
    await openConnections();
    act(() => onlineManager.setOnline(false));

    await setSwitch('Health Connect', true);

    expect(await screen.findByText('4,200')).toBeVisible();
  });

  it('imports when the app returns to the foreground', async () => {
    const { services } = await openConnections({ values: {} });
    await setSwitch('Health Connect', true);
    await screen.findByText('No readings found');
    services.healthStore.values = STEP_VALUES;

    foregroundApp();

    expect(await screen.findByText('4,200')).toBeVisible();
  });

  it('reads nothing before the user connects', async () => {
    const device = await createPatientDevice();
    const listPermittedMetrics = jest.spyOn(device.services.healthStore, 'listPermittedMetrics');

    await renderApp(device, '/connections');

    await screen.findByLabelText('Health Connect');
    expect(listPermittedMetrics).not.toHaveBeenCalled();
  });

  it('imports into a carer’s own diary while a patient is selected', async () => {
    const device = await createCarerDevice({ areas: ['wearables'], permission: 'add' });
    device.services.healthStore.values = STEP_VALUES;
    await saveConnection(device.store, { status: 'connected' });

    await renderApp(device, '/connections');

    await screen.findByText('4,200');
    expect(await listSamples(device)).toMatchObject([{ ownerId: device.store.accountId }]);
  });

  it('keeps imported samples after Revoke', async () => {
    const device = await connectAndRevoke();

    expect(await listSamples(device)).toHaveLength(1);
  });

  it('deletes imported samples on request', async () => {
    const device = await connectAndRevoke();

    await pressControl('Delete readings from Health Connect');
    await pressControl('Delete');

    await waitFor(async () => expect(await listSamples(device)).toEqual([]));
  });
});

describe('Fitbit', () => {
  function mockConsent(query: string) {
    mockResponse(startFitbitAuthorisation, { url: 'https://consent.example.com' });
    const url = `linnet://connections?${query}`;
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });
  }

  function mockConnection(importState: FitbitImportState) {
    const connection = { importState, metrics: [], lastImportedAt: '2020-01-07T09:15:00Z' };
    mockResponse(getFitbitStatus, { isAvailable: true, connection });
  }

  it('redeems the code that the browser returns', async () => {
    mockConsent('code=4%2Fabc&state=xyz');
    await openConnections();

    await setSwitch('Fitbit', true);

    const body = { code: '4/abc', state: 'xyz' };
    await waitFor(() => expect(connectFitbit).toHaveBeenCalledWith({ body }));
  });

  it('redeems a code in the link that starts the app', async () => {
    await renderApp(await createPatientDevice(), '/connections?code=abc&state=xyz');

    const body = { code: 'abc', state: 'xyz' };
    await waitFor(() => expect(connectFitbit).toHaveBeenCalledWith({ body }));
  });

  it('redeems a code once when it also arrives as a link', async () => {
    mockConsent('code=abc&state=xyz');
    await openConnections();
    await setSwitch('Fitbit', true);
    await waitFor(() => expect(connectFitbit).toHaveBeenCalled());

    await act(async () => router.navigate('/connections?code=abc&state=xyz'));

    expect(connectFitbit).toHaveBeenCalledTimes(1);
  });

  it('redeems nothing when the user refuses consent', async () => {
    mockConsent('code=&state=xyz');
    await openConnections();

    await setSwitch('Fitbit', true);

    await waitFor(() => expect(getFitbitStatus).toHaveBeenCalledTimes(2));
    expect(connectFitbit).not.toHaveBeenCalled();
  });

  it('explains a Google account without a health profile', async () => {
    mockConsent('code=abc&state=xyz');
    mockFailureOnce(connectFitbit, 'fitbit_profile_missing');
    await openConnections();

    await setSwitch('Fitbit', true);

    expect(await screen.findByText(/has no Fitbit data yet/)).toBeVisible();
  });

  it('shows the last sync time', async () => {
    mockConnection('succeeded');

    await openConnections();

    expect(await screen.findByText('Last synced 7 Jan 2020, 09:15')).toBeVisible();
  });

  it('offers to reconnect when the authorisation has expired', async () => {
    mockConnection('expired');

    await openConnections();

    expect(await screen.findByRole('button', { name: 'Connect again' })).toBeVisible();
  });

  it('stays on when the revocation does not reach the server', async () => {
    mockConnection('succeeded');
    mockFailureOnce(disconnectFitbit, 'network');
    await openConnections();

    await setSwitch('Fitbit', false);
    await pressControl('Revoke');

    expect(await screen.findByText(/We could not reach Linnet/)).toBeVisible();
    expect(screen.getByLabelText('Fitbit')).toBeChecked();
  });

  it('is unavailable on a server without credentials', async () => {
    mockResponse(getFitbitStatus, { isAvailable: false, connection: null });

    await openConnections();

    expect(await screen.findByText('Not available')).toBeVisible();
    expect(screen.getByLabelText('Fitbit')).toHaveProp('disabled', true);
  });

  it('shows "Needs internet" while offline', async () => {
    await openConnections();

    act(() => onlineManager.setOnline(false));

    expect(await screen.findByText('Needs internet')).toBeVisible();
  });
});
