import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { ApiError } from '@/api/errors';
import type { TrialRecord } from '@/api/generated/types.gen';
import { addTrials, buildSite, buildTrial } from '@test/factories/trials';
import { createPatientDevice, pressControl, renderApp } from '@test/renderApp';

import { saveTrial } from '../repository';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const REGISTRY_URL = 'https://registry.example.com/NCT00000001';

async function renderTrial(fields: Partial<TrialRecord> = {}) {
  const device = addTrials(await createPatientDevice(), buildTrial(fields));
  await renderApp(device, '/trials/NCT00000001');
  return device;
}

it.each([
  ['match', 'Matches'],
  ['mismatch', 'May not match'],
  ['unknown', 'Ask your team'],
] as const)('labels the outcome %s and quotes its source', async (outcome, label) => {
  await renderTrial({
    requirements: [{ kind: 'idh_status', value: 'mutant', sourceText: 'IDH1 mutation', outcome }],
  });

  expect(await screen.findByText(label)).toBeOnTheScreen();
  expect(screen.getByText(/“IDH1 mutation”/)).toBeOnTheScreen();
});

it('warns that a closed trial may not take new people', async () => {
  await renderTrial({ status: 'closed' });

  expect(await screen.findByText(/may not be taking new people/)).toBeOnTheScreen();
});

it('opens the question that saving created', async () => {
  await renderTrial();

  await pressControl('Save to ask my team');
  await pressControl('Saved. See your question');

  expect(
    await screen.findByText('Ask my team about “A tablet for glioblastoma”'),
  ).toBeOnTheScreen();
});

it('shows the title of a saved trial when the server is unreachable', async () => {
  const device = await createPatientDevice();
  await saveTrial(device.store, buildTrial());
  jest
    .spyOn(device.services.trialSearch, 'getTrial')
    .mockRejectedValue(new ApiError('network', 'Network Error'));

  await renderApp(device, '/trials/NCT00000001');

  expect(await screen.findByText('Needs internet')).toBeOnTheScreen();
  expect(await screen.findByText('A tablet for glioblastoma')).toBeOnTheScreen();
});

it('lists exclusion criteria under their heading', async () => {
  await renderTrial({
    criteria: [{ kind: 'exclusion', title: null, criteria: [{ text: 'Pregnant', depth: 1 }] }],
  });

  await pressControl('Full eligibility text');

  expect(await screen.findByText('Who cannot take part')).toBeOnTheScreen();
  expect(screen.getByText('Pregnant')).toBeOnTheScreen();
});

it('shows the distance to each site', async () => {
  await renderTrial({ sites: [buildSite({ distanceKm: 35.4 })] });

  await pressControl(/^1 site/);

  expect(await screen.findByText('York · United Kingdom · about 22 miles')).toBeOnTheScreen();
});

it.each([
  ['+44 (0)113 496 0100', 'tel:+441134960100'],
  ['a@example.com?bcc=b', 'mailto:a@example.com%3Fbcc%3Db'],
])('opens the contact %s as %s', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const contact = { phone: '+44 (0)113 496 0100', email: 'a@example.com?bcc=b' };
  await renderTrial({ contacts: [{ name: null, phoneExtension: null, ...contact }] });

  await pressControl(label, 'link');

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('opens the registry page', async () => {
  jest.mocked(openBrowserAsync).mockReturnValue(new Promise(() => {}));
  await renderTrial({ registryUrl: REGISTRY_URL });

  await pressControl('Open the registry’s page');

  expect(openBrowserAsync).toHaveBeenCalledWith(REGISTRY_URL);
});

it('shares the title and the registry link', async () => {
  const { shareSheet } = (await renderTrial({ registryUrl: REGISTRY_URL })).services;
  shareSheet.shareText.mockResolvedValue();

  await pressControl('Share this trial');

  expect(shareSheet.shareText).toHaveBeenCalledWith(`A tablet for glioblastoma\n${REGISTRY_URL}`);
});
