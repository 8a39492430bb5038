import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';

import * as api from '@/api/generated/sdk.gen';
import { addCalendarDays, getToday } from '@/dates/calendar';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildTreatment } from '@test/factories/diary';
import { buildShareLink } from '@test/factories/sharing';
import { mockFailureOnce, mockResponse } from '@test/mockApi';
import {
  createPatientDevice,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

import { saveIssuedLink } from '../issuedLinks';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const link = buildShareLink({ openedCount: 2 });
const issuedLink = { id: link.id, expiresAt: link.expiresAt, url: 'https://example.com/s/token' };
const PREVIEW_URL = 'https://example.com/s/preview';
let device: TestDevice;

beforeEach(async () => {
  mockResponse(api.listGrants, { items: [] });
  mockResponse(api.listShareLinks, { items: [link] });
  mockResponse(api.createShareLink, issuedLink);
  mockResponse(api.createPreviewLink, { ...issuedLink, url: PREVIEW_URL });
  mockResponse(api.revokeShareLink, undefined);
  device = await createPatientDevice();
});

describe('the list', () => {
  beforeEach(() => renderApp(device, '/sharing'));
  afterEach(() => act(() => onlineManager.setOnline(true)));

  it('shows the expiry and the times opened', async () => {
    expect(await screen.findByText('Expires 15 Jan')).toBeVisible();
    expect(screen.getByText('Opened 2 times')).toBeVisible();
  });

  it('needs internet', async () => {
    act(() => onlineManager.setOnline(false));

    expect(await screen.findByText('Needs internet')).toBeVisible();
  });

  it('removes a revoked link', async () => {
    await pressControl('Revoke Epilepsy nurse');
    mockResponse(api.listShareLinks, { items: [] });

    await pressControl('Revoke link');

    expect(await screen.findByText(/One page for a doctor or nurse/)).toBeVisible();
  });

  it('treats a link that the server has deleted as revoked', async () => {
    mockFailureOnce(api.revokeShareLink, 'not_found');
    await pressControl('Revoke Epilepsy nurse');

    await pressControl('Revoke link');

    expect(await screen.findByText('Link revoked')).toBeVisible();
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await renderApp(device, '/summaries/new');
    await pressControl('Seizures', 'checkbox');
  });

  async function createLink() {
    await pressControl('Create link');
    await screen.findByLabelText('QR code for this summary');
    return jest.mocked(api.createShareLink).mock.lastCall![0].body;
  }

  it('defaults to the last 30 days and a 7-day link', async () => {
    expect(await createLink()).toEqual({
      areas: ['seizures'],
      rangeFrom: addCalendarDays(getToday(), -29),
      rangeTo: getToday(),
      lifetimeDays: 7,
      label: null,
    });
  });

  it('applies a range preset', async () => {
    await pressControl('90 days', 'tab');

    expect((await createLink()).rangeFrom).toBe(addCalendarDays(getToday(), -89));
  });

  it('stops shortening the lifetime at one day', async () => {
    for (let count = 0; count < 7; count += 1) await pressControl('One day less');

    expect((await createLink()).lifetimeDays).toBe(1);
  });

  it('refuses an end date before the start date', async () => {
    await pressControl('Custom', 'tab');
    await pickDate(/^To:/, '2001-01-01');

    await pressControl('Create link');

    expect(await screen.findByText(/cannot be before the start date/)).toBeVisible();
  });

  it('pushes unsynced rows when it creates a link', async () => {
    await saveRecord(device.store, 'treatments', createId(), buildTreatment());

    await createLink();

    expect(device.services.syncApi.log.map(({ row }) => row.table)).toContain('treatments');
  });

  it.each([
    ['Create link', api.createShareLink],
    ['Preview', api.createPreviewLink],
  ])('sends no request for %s if the push fails', async (buttonName, operation) => {
    device.services.syncApi.errorCode = 'network';

    await pressControl(buttonName);

    await screen.findByText(/We could not reach Linnet/);
    expect(operation).not.toHaveBeenCalled();
  });
});

describe('a link', () => {
  async function openIssuedLink() {
    await saveIssuedLink(device.store, issuedLink);
    await renderApp(device, `/summaries/${link.id}`);
  }

  it('goes to the share sheet', async () => {
    await openIssuedLink();

    await pressControl('Share link');

    const { shareText } = device.services.shareSheet;
    await waitFor(() => expect(shareText.mock.lastCall?.[0]).toContain(issuedLink.url));
  });

  it('goes to the clipboard', async () => {
    await openIssuedLink();

    await pressControl('Copy link');

    await screen.findByText('Link copied');
    expect(setStringAsync).toHaveBeenCalledWith(issuedLink.url);
  });

  it('is previewed at a different URL', async () => {
    await openIssuedLink();

    await pressControl('Preview');

    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(PREVIEW_URL));
  });

  it('explains that only the phone that made it can share it', async () => {
    await renderApp(device, `/summaries/${link.id}`);

    expect(await screen.findByText(/only on the phone that made it/)).toBeVisible();
  });
});
