import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';

import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { pressControl, renderApp } from '@test/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

let fixture: TreatmentFixture;
let recorder: TreatmentFixture['services']['recorder'];

beforeEach(async () => {
  fixture = await createTreatmentFixture();
  recorder = fixture.services.recorder;
});

async function recordAudio(durationSec: number) {
  await renderApp(fixture, fixture.path);
  await pressControl('Record a voice note');
  await screen.findByText('Recording');
  recorder.captureAudio(durationSec);
}

async function listVoiceNotes() {
  return (await fixture.listAttachments()).filter(({ kind }) => kind === 'voice');
}

function expectSavedDurations(expected: number[]) {
  return waitFor(async () =>
    expect((await listVoiceNotes()).map(({ durationSec }) => durationSec)).toEqual(expected),
  );
}

it('saves a voice note in two taps', async () => {
  await recordAudio(20);

  await pressControl('Stop and save');

  expect(await screen.findByText('Voice note saved')).toBeVisible();
  await expectSavedDurations([20]);
});

it('shows the elapsed time', async () => {
  await recordAudio(75);

  expect(await screen.findByText('1:15')).toBeVisible();
});

it('does not keep a double tap', async () => {
  await recordAudio(0.3);

  await pressControl('Stop and save');

  expect(await screen.findByText(/^That was too short/)).toBeVisible();
  await expectSavedDurations([]);
});

it('can be stopped from another screen', async () => {
  await recordAudio(20);
  await act(async () => router.push('/files'));
  await screen.findByText('All files');

  await pressControl('Stop and save');

  await expectSavedDurations([20]);
});

describe('at 10 minutes', () => {
  it('saves a part and continues', async () => {
    await recordAudio(615);

    await expectSavedDurations([600]);
    expect(screen.getByText('Recording part 2')).toBeVisible();
  });

  it('numbers the parts of a recording that ran in the background', async () => {
    await recordAudio(1_500);

    await act(async () => recorder.endTake());

    await screen.findByText('Voice note saved in 3 parts');
    expect(await listVoiceNotes()).toMatchObject([
      { title: expect.stringContaining('(part 1)'), durationSec: 600 },
      { title: expect.stringContaining('(part 2)'), durationSec: 600 },
      { title: expect.stringContaining('(part 3)'), durationSec: 300 },
    ]);
  });

  it('has warned if the record will be full', async () => {
    await fixture.addRemoteFiles(9);

    await recordAudio(1);

    expect(await screen.findByText(/so recording stops at 10:00/)).toBeVisible();
  });

  it('stops if the record is full', async () => {
    await fixture.addRemoteFiles(9);

    await recordAudio(600.2);

    await screen.findByText('Voice note saved');
    await expectSavedDurations([600]);
  });
});

describe('an interruption', () => {
  it('by a call keeps the 40 s before it and the 20 s after it', async () => {
    await recordAudio(40);
    recorder.isInterrupted = true;

    await pressControl('Carry on');
    recorder.captureAudio(20);
    await pressControl('Stop and save');

    await expectSavedDurations([60]);
  });

  it('that ends the recording keeps what was captured', async () => {
    await recordAudio(40);

    await act(async () => recorder.endTake());

    await expectSavedDurations([40]);
  });

  it('by termination is recovered at the next start, without repeating a part', async () => {
    await recordAudio(640);
    await expectSavedDurations([600]);
    await screen.unmountAsync();

    await renderApp(fixture, '/files');

    await screen.findByText('We saved the voice note that you were recording');
    await expectSavedDurations([600, 40]);
  });
});

it('keeps the recording until a full phone has space', async () => {
  await recordAudio(20);
  fixture.services.fileStorage.isFull = true;
  await pressControl('Stop and save');
  await screen.findByText('Your voice note is not saved yet');
  fixture.services.fileStorage.isFull = false;

  await pressControl('Retry');

  await expectSavedDurations([20]);
});

it('says so if the recorder does not start', async () => {
  jest.spyOn(recorder, 'startTake').mockRejectedValue(new Error('Microphone is in use'));
  await renderApp(fixture, fixture.path);

  await pressControl('Record a voice note');

  expect(await screen.findByText('Recording did not start')).toBeVisible();
});

describe('a denied microphone', () => {
  beforeEach(async () => {
    recorder.isDenied = true;
    await renderApp(fixture, fixture.path);
    await screen.findByText(/allow Linnet to use the microphone/);
  });

  it('disables the button', () => {
    expect(screen.getByRole('button', { name: 'Record a voice note' })).toBeDisabled();
  });

  it('links to the phone’s settings', async () => {
    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });
});
