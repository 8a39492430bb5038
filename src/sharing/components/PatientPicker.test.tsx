import { screen } from '@testing-library/react-native';

import { createCarerDevice, createPatientDevice, pressControl, renderApp } from '@test/renderApp';

const BANNER_TEXT = 'You are looking at Sam’s diary';

it('is absent for a patient with whom nobody shares', async () => {
  await renderApp(await createPatientDevice());

  expect(screen.queryByText('My own diary')).toBeNull();
});

it('tells a carer without patients which address to be invited at', async () => {
  await renderApp(await createPatientDevice({ role: 'carer' }));

  expect(await screen.findByText(/invite sam@example.com/)).toBeVisible();
});

it('selects a carer’s first patient by default', async () => {
  await renderApp(await createCarerDevice({ areas: ['mood'], permission: 'read' }));

  expect(await screen.findByRole('radio', { name: 'Sam’s diary' })).toBeChecked();
  expect(screen.getByText(BANNER_TEXT)).toBeVisible();
});

it('changes the banner on switching to the account’s own diary', async () => {
  await renderApp(await createCarerDevice({ areas: ['mood'], permission: 'read' }));

  await pressControl('My own diary', 'radio');

  expect(await screen.findByText('You are looking at your own diary')).toBeVisible();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});
