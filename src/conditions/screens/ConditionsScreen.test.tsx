import { screen } from '@testing-library/react-native';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { buildCondition } from '@test/factories/conditions';
import { createCarerDevice, createPatientDevice, pressControl, renderApp } from '@test/renderApp';

it('offers to add a condition to an empty list', async () => {
  await renderApp(await createPatientDevice(), '/conditions');

  expect(await screen.findByText('Nothing recorded yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add a condition' })).toBeVisible();
});

it('shows the diagnosis from the profile', async () => {
  await renderApp(await createPatientDevice({ diagnosisText: 'Meningioma' }), '/conditions');

  expect(await screen.findByText('Meningioma')).toBeVisible();
});

it('sorts conditions by name, ignoring case', async () => {
  const device = await createPatientDevice();
  for (const label of ['Gout', 'asthma']) {
    await saveRecord(device.store, 'conditions', createId(), buildCondition({ label }));
  }

  await renderApp(device, '/conditions');

  const [firstLabel] = await screen.findAllByText(/^(Gout|asthma)$/);
  expect(firstLabel).toHaveTextContent('asthma');
});

describe('a carer', () => {
  async function renderAsCarer(path: string) {
    const device = await createCarerDevice({ areas: ['conditions'], permission: 'add' });
    await saveRecord(device.store, 'conditions', createId(), buildCondition({ notes: 'At night' }));
    await renderApp(device, path);
  }

  it('sees the list without an Add button', async () => {
    await renderAsCarer('/conditions');

    expect(await screen.findByText('Epilepsy')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add a condition' })).toBeNull();
  });

  it('sees a condition without an Edit button', async () => {
    await renderAsCarer('/conditions');

    await pressControl(/Epilepsy/);

    expect(await screen.findByText('At night')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('is told when conditions are not shared', async () => {
    const device = await createCarerDevice({ areas: ['mood'], permission: 'read' });

    await renderApp(device, '/conditions');

    expect(await screen.findByText(/no longer shared with you/)).toBeVisible();
  });
});
