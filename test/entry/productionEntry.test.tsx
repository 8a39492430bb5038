import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { createDeviceServices } from '@/services/device';
import { startSession } from '@/session/lifecycle';
import { useSession } from '@/session/sessionStore';

import { buildProfile } from '../factories/profiles';

const API_URL = 'https://api.example.com';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.unmock('@/api/generated/client.gen');
// Only Metro implements require.context.
jest.mock('@/shell/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./app'),
}));

jest.useFakeTimers();
process.env.EXPO_PUBLIC_API_URL = API_URL;
jest.requireActual('../../index');
const App = jest.mocked(registerRootComponent).mock.calls[0]![0];

async function storeSession() {
  const accountId = createId();
  const credentials = { accountId, email: 'sam@example.com', token: 'token' };
  await startSession(createDeviceServices(API_URL), credentials);
  const { database, deviceId } = useSession.getState().account!;
  const store = { db: database.db, ownerId: accountId, accountId, deviceId };
  await saveRecord(store, 'profiles', accountId, buildProfile());
  useSession.setState({ account: null });
}

it('starts at Welcome on a new phone', async () => {
  await renderAsync(<App />);

  expect(await screen.findByRole('button', { name: 'Sign in with e-mail' })).toBeVisible();
});

it('starts at Home when a session is stored and the server is unreachable', async () => {
  await storeSession();

  await renderAsync(<App />);

  expect(await screen.findByRole('heading', { name: 'Hello, Sam' })).toBeVisible();
});
