import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { ProfileContent, SharedPatient } from '@/api/generated/types.gen';
import { useDialog } from '@/components/overlays/dialog';
import { useToast } from '@/components/overlays/toast';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import type { Store } from '@/db/store';
import { ServicesContext } from '@/services/ServicesContext';
import { startSession } from '@/session/lifecycle';
import { useSession } from '@/session/sessionStore';
import { replacePeople } from '@/sync/peopleRepository';

import { buildProfile } from './factories/profiles';
import { createTestServices, type TestServices } from './services';

export interface TestDevice {
  services: TestServices;
  /** Reads and writes the selected patient's rows. */
  store: Store;
}

/** A device on which an onboarded patient is signed in. */
export async function createPatientDevice(
  profile: Partial<ProfileContent> = {},
): Promise<TestDevice> {
  const services = createTestServices();
  const accountId = createId();
  await startSession(services, { accountId, email: 'sam@example.com', token: 'token' });
  const { database, deviceId } = useSession.getState().account!;
  const store = { db: database.db, ownerId: accountId, accountId, deviceId };
  await saveRecord(store, 'profiles', accountId, buildProfile(profile));
  return { services, store };
}

/** A device on which Alex is signed in and has selected the patient Sam. */
export async function createCarerDevice(
  grant: Pick<SharedPatient, 'areas' | 'permission'>,
): Promise<TestDevice> {
  const { services, store } = await createPatientDevice({ displayName: 'Alex', role: 'carer' });
  const patient = { id: createId(), displayName: 'Sam', ...grant };
  services.syncApi.people.patients.push(patient);
  await replacePeople(store.db, services.syncApi.people);
  return { services, store: { ...store, ownerId: patient.id } };
}

/** Starts the whole app at path. Rendering the same services again is a restart. */
export async function renderApp({ services }: Pick<TestDevice, 'services'>, path = '/') {
  act(() => {
    useDialog.setState({ dialog: null });
    useToast.setState({ toast: null });
  });
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('heading');
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker behind the button called name. value is a CalendarDate or a ClockTime. */
export async function pickDate(name: string | RegExp, value: string) {
  await pressControl(name);
  fireEvent.changeText(screen.getByTestId('date-picker'), value);
  await pressControl('Done');
}
