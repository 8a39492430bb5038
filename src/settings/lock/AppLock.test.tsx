import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { AppState, type AppStateStatus } from 'react-native';

import { requestCode, verifyCode } from '@/api/generated/sdk.gen';
import { showErrorDialog } from '@/attachments/messages';
import { createId } from '@/db/ids';
import { readSetting, writeSetting } from '@/db/localSettings';
import { entries } from '@/db/schema/entries';
import { IS_APP_LOCK_ENABLED } from '@/session/preferences';
import { startTimer } from '@/trackers/seizures/timer';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { buildProfile } from '@test/factories/profiles';
import { mockResponse } from '@test/mockApi';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const LOCKED_TITLE = 'Linnet is locked';
const appStateListeners = new Set<(state: AppStateStatus) => void>();
let fixture: TreatmentFixture;
let verifyOwner: TreatmentFixture['services']['deviceAuthentication']['verifyOwner'];

beforeEach(async () => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  fixture = await createTreatmentFixture();
  verifyOwner = fixture.services.deviceAuthentication.verifyOwner;
});

function emitAppState(state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

function leaveAndReturn(minuteCount: number) {
  emitAppState('background');
  jest.setSystemTime(Date.now() + minuteCount * millisecondsInMinute);
  emitAppState('active');
}

describe('switching the lock on', () => {
  it.each([
    ['verified', /^Locks a minute/, true],
    ['unverified', 'App lock is still off', false],
    ['unavailable', 'Your phone needs a screen lock', false],
  ] as const)('after the outcome "%s"', async (outcome, message, expected) => {
    verifyOwner.mockResolvedValue(outcome);
    await renderApp(fixture, '/settings');

    fireEvent(await screen.findByLabelText('App lock'), 'valueChange', true);

    await screen.findByText(message);
    expect(await readSetting(fixture.store.db, IS_APP_LOCK_ENABLED)).toBe(expected);
  });
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await writeSetting(fixture.store.db, IS_APP_LOCK_ENABLED, true);
    verifyOwner.mockResolvedValue('unverified');
  });

  async function renderUnlockedApp() {
    verifyOwner.mockResolvedValueOnce('verified');
    await renderApp(fixture, fixture.path);
    await screen.findByText('Craniotomy');
  }

  it('hides the diary at start-up', async () => {
    await renderApp(fixture, fixture.path);

    expect(await screen.findByText('Craniotomy', { hidden: true })).not.toBeVisible();
  });

  it.each([
    [0.5, false],
    [1, true],
    [-60, true],
  ])('after %d minutes in the background, isLocked is %s', async (minuteCount, expected) => {
    await renderUnlockedApp();

    leaveAndReturn(minuteCount);

    await waitFor(() => expect(screen.queryByText(LOCKED_TITLE) !== null).toBe(expected));
  });

  it.each([
    [5, false],
    [15, true],
  ])('after %d minutes in the file picker, isLocked is %s', async (minuteCount, expected) => {
    let closePicker = () => {};
    fixture.services.filePicker.pickPdfs.mockReturnValue(
      new Promise((resolve) => (closePicker = () => resolve([]))),
    );
    await renderUnlockedApp();
    await pressControl(/PDF/);
    await waitFor(() => expect(fixture.services.filePicker.pickPdfs).toHaveBeenCalled());

    leaveAndReturn(minuteCount);
    closePicker();

    await waitFor(() => expect(screen.queryByText(LOCKED_TITLE) !== null).toBe(expected));
  });

  it('covers the diary in the app switcher', async () => {
    await renderUnlockedApp();

    emitAppState('inactive');

    expect(screen.getByTestId('background-cover')).toBeVisible();
  });

  it('hides an open dialog', async () => {
    await renderUnlockedApp();
    act(() => showErrorDialog('Scan report', 'It could not be opened.'));

    leaveAndReturn(2);

    await screen.findByText(LOCKED_TITLE);
    expect(screen.queryByText('Scan report')).toBeNull();
  });

  it('opens Get help while locked', async () => {
    await renderApp(fixture);

    await pressControl('Get help');

    expect(await screen.findByRole('button', { name: 'Call 999' })).toBeVisible();
  });

  it('keeps recording while locked', async () => {
    await renderUnlockedApp();
    await pressControl('Record a voice note');
    await screen.findByText('Recording');
    fixture.services.recorder.captureAudio(20);
    leaveAndReturn(2);
    await screen.findByText(LOCKED_TITLE);
    fixture.services.recorder.captureAudio(120);

    await pressControl(/^Stop/);

    await waitFor(async () =>
      expect(await fixture.listAttachments()).toMatchObject([{ durationSec: 140 }]),
    );
  });

  it('saves a timed seizure without a prompt', async () => {
    await startTimer(fixture.store, { trackerId: createId(), startedAt: Date.now() - 90_000 });
    await renderApp(fixture);
    await screen.findByText('Stop and save');
    expect(verifyOwner).not.toHaveBeenCalled();

    await pressControl('Stop and save');

    await screen.findByText('Seizure saved');
    expect(await fixture.store.db.$count(entries)).toBe(1);
  });

  it('opens on a phone whose passcode has been removed', async () => {
    verifyOwner.mockResolvedValue('unavailable');

    await renderApp(fixture, fixture.path);

    expect(await screen.findByText('Craniotomy')).toBeVisible();
  });

  it('opens with an e-mail code when the phone’s prompt fails', async () => {
    verifyOwner.mockRejectedValue(new Error('Native module failed'));
    mockResponse(requestCode, { expiresInSeconds: 600 });
    mockResponse(verifyCode, {
      token: 'new',
      profile: { ...buildProfile(), id: fixture.store.accountId },
    });
    await renderApp(fixture, fixture.path);

    await pressControl('Use an e-mail code instead');
    await pressControl('Send code');
    await fillField('6-digit code', '123456');

    expect(await screen.findByText('Craniotomy')).toBeVisible();
  });
});
