import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { getProfile } from '@/profile/useProfile';
import { addTrials, buildTrial, LEEDS } from '@test/factories/trials';
import {
  createCarerDevice,
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
} from '@test/renderApp';

import { updatePreferences } from '../preferences';
import { saveTrial } from '../repository';

const TABLET = buildTrial();
const SCAN = buildTrial({ trialId: 'NCT00000002', title: 'A scan for meningioma', phases: [3] });

async function createDevice(trials = [TABLET, SCAN], profile = {}) {
  const fields = { diagnosisText: null, tumourType: null, birthYear: 1968, ...profile };
  const device = addTrials(await createPatientDevice(fields), ...trials);
  return { ...device, searchTrials: jest.spyOn(device.services.trialSearch, 'searchTrials') };
}

function waitForRequest(searchTrials: jest.SpyInstance, fields: object) {
  return waitFor(() => expect(searchTrials.mock.lastCall[0]).toMatchObject(fields));
}

afterEach(() => act(() => onlineManager.setOnline(true)));

it('prefills the tumour type and birth year from the profile', async () => {
  const device = await createDevice([TABLET], { tumourType: 'Glioblastoma' });

  await renderApp(device, '/trials');

  await waitForRequest(device.searchTrials, { keyword: 'Glioblastoma', birthYear: 1968 });
});

it('shows the confirmation line on every result', async () => {
  await renderApp(await createDevice(), '/trials');

  expect(await screen.findAllByText('Confirm eligibility with your clinical team.')).toHaveLength(
    2,
  );
});

it('searches as the user types', async () => {
  await renderApp(await createDevice(), '/trials');

  await fillField('Tumour type or treatment', ' scan ');

  expect(await screen.findByText('1 trial')).toBeOnTheScreen();
  expect(screen.getByText(SCAN.title)).toBeOnTheScreen();
});

it('appends the next page', async () => {
  const device = await createDevice();
  const firstPage = await device.services.trialSearch.searchTrials({ limit: 1 });
  device.searchTrials.mockResolvedValueOnce(firstPage);
  await renderApp(device, '/trials');

  await pressControl('Show more trials');

  expect(await screen.findByText(SCAN.title)).toBeOnTheScreen();
  expect(screen.getByText(TABLET.title)).toBeOnTheScreen();
});

it('filters by phase', async () => {
  const device = await createDevice();
  await renderApp(device, '/trials');

  await pressControl('Sort and filter');
  await pressControl('Phase 3', 'checkbox');

  await waitForRequest(device.searchTrials, { phases: [3] });
});

it('searches within a radius of the chosen town', async () => {
  const device = await createDevice();
  await renderApp(device, '/trials');

  await pressControl('Anywhere');
  await fillField('Town or city', 'lee');
  await pressControl(/^Leeds/);
  await pressControl('50 miles', 'radio');

  await waitForRequest(device.searchTrials, { latitude: 53.8, radiusKm: expect.closeTo(80.47) });
});

it('keeps earlier details when another is chosen', async () => {
  const device = await createDevice();
  await renderApp(device, '/trials');

  await pressControl('Your details');
  await pressControl('It has come back or grown', 'radio');
  await pressControl(/^Fully active/, 'radio');

  await waitForRequest(device.searchTrials, {
    details: { diseaseSetting: 'recurrent', ecog: 0, idhStatus: null },
  });
});

it('tells a carer whose diary a saved trial is in', async () => {
  const device = await createCarerDevice({ areas: ['questions'], permission: 'read' });
  await renderApp(addTrials(device, TABLET), '/trials');

  await pressControl(`Save ${TABLET.title}`);

  expect(await screen.findByText('Saved in your own diary, under Questions')).toBeOnTheScreen();
});

describe('birth year', () => {
  it('is saved to the profile', async () => {
    const device = await createDevice([TABLET], { birthYear: null });
    await renderApp(device, '/trials');

    await fillField('Year of birth', ' 1970 ');
    await pressControl('Save');

    expect(await screen.findByText('Born 1970')).toBeOnTheScreen();
    expect(await getProfile(device.store)).toMatchObject({ birthYear: 1970 });
  });

  it.each([
    ['58', 'Enter the year as four digits, such as 1968.'],
    ['', 'Enter the year as four digits, such as 1968.'],
    ['2150', 'That year is in the future.'],
  ])('is rejected when it is %p', async (text, message) => {
    await renderApp(await createDevice([TABLET], { birthYear: null }), '/trials');

    await fillField('Year of birth', text);
    await pressControl('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('is not requested again after "Not now"', async () => {
    const device = await createDevice([TABLET], { birthYear: null });
    await renderApp(device, '/trials');
    await pressControl('Not now');
    await waitFor(() => expect(screen.queryByLabelText('Year of birth')).not.toBeOnTheScreen());

    await renderApp(device, '/trials');

    expect(await screen.findByText(TABLET.title)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Year of birth')).not.toBeOnTheScreen();
  });

  it('is not written to the profile of a carer', async () => {
    const device = await createCarerDevice({ areas: ['mood'], permission: 'read' });
    await renderApp(addTrials(device, TABLET), '/trials');

    await fillField('Year of birth', '1950');
    await pressControl('Save');

    expect(await screen.findByText('Born 1950')).toBeOnTheScreen();
    expect(await getProfile(device.store)).toMatchObject({ birthYear: null });
  });
});

describe('without results', () => {
  it('says that the server has no trials', async () => {
    await renderApp(await createDevice([]), '/trials');

    expect(await screen.findByText('No trials have been loaded yet')).toBeOnTheScreen();
  });

  it('offers a wider search', async () => {
    const device = await createDevice();
    await updatePreferences(device.store, { town: LEEDS, radiusKm: 40 });
    await renderApp(device, '/trials');

    await pressControl('Search at any distance');

    expect(await screen.findByText('2 trials')).toBeOnTheScreen();
  });

  it('retries a failed search', async () => {
    const device = await createDevice();
    device.searchTrials.mockRejectedValueOnce(new ApiError('network', 'Network Error'));
    await renderApp(device, '/trials');

    await pressControl('Retry');

    expect(await screen.findByText('2 trials')).toBeOnTheScreen();
  });

  it('lists only saved trials offline', async () => {
    const device = await createDevice();
    await saveTrial(device.store, SCAN);
    await renderApp(device, '/trials');

    act(() => onlineManager.setOnline(false));

    expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
    expect(await screen.findByText(SCAN.title)).toBeOnTheScreen();
    expect(screen.queryByText(TABLET.title)).not.toBeOnTheScreen();
  });
});
