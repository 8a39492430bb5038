import { screen, waitFor } from '@testing-library/react-native';

import { getProfile } from '@/profile/useProfile';
import { useAppearance } from '@/theme/useTheme';
import {
  createCarerDevice,
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
} from '@test/renderApp';

it('saves a changed name and year of birth', async () => {
  const device = await createPatientDevice();
  await renderApp(device, '/settings');
  await pressControl(/See or change your profile/);

  await fillField('Your name', ' Zoë ');
  await fillField('Year of birth', '1968');
  await pressControl('Save');

  await screen.findByText('Zoë');
  expect(await getProfile(device.store)).toMatchObject({ displayName: 'Zoë', birthYear: 1968 });
});

it('refuses a blank name, which would restart onboarding', async () => {
  const device = await createPatientDevice();
  await renderApp(device, '/settings/profile/edit');

  await fillField('Your name', ' ');
  await pressControl('Save');

  await screen.findByRole('alert');
  expect(await getProfile(device.store)).toMatchObject({ displayName: 'Sam' });
});

it('edits a carer’s own profile while a patient is selected', async () => {
  const device = await createCarerDevice({ areas: ['mood'], permission: 'read' });
  await renderApp(device, '/settings/profile/edit');

  await fillField('Your name', 'Alexandra');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await getProfile(device.store)).toMatchObject({ displayName: 'Alexandra' }),
  );
});

it('has restored the appearance by the time the first screen shows', async () => {
  const device = await createPatientDevice();
  await renderApp(device, '/settings/appearance');
  await pressControl(/Gentler/, 'radio');
  await screen.findByRole('radio', { name: /Gentler/, checked: true });
  screen.unmount();
  useAppearance.setState({ appearance: 'system' });

  await renderApp(device);

  expect(useAppearance.getState().appearance).toBe('dark');
});
