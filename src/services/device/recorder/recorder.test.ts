import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildAdtsStream, FRAMES_PER_SEC } from '@test/factories/adts';

import { recorder } from '.';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' } } },
  getRecordingPermissionsAsync: jest.fn(),
  requestNotificationPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const library = jest.requireMock('expo-audio');
const takeFile = new File(Paths.document, 'Audio', 'take.aac');
const nativeRecorder = {
  uri: takeFile.uri,
  isRecording: true,
  currentTime: 40,
  getStatus: () => ({ isRecording: true, metering: -20 }),
  addListener: jest.fn().mockReturnValue({ remove() {} }),
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  pause: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};
const onEnd = jest.fn();

beforeEach(() => {
  nativeRecorder.isRecording = true;
  library.AudioModule.AudioRecorder.mockReturnValue(nativeRecorder);
});

it.each([
  [{ granted: true, canAskAgain: false }, false],
  [{ granted: false, canAskAgain: true }, false],
  [{ granted: false, canAskAgain: false }, true],
])('maps the permission %j to isPermissionDenied=%s', async (permission, expected) => {
  library.getRecordingPermissionsAsync.mockResolvedValue(permission);

  expect(await recorder.isPermissionDenied()).toBe(expected);
});

it('allows recording with the screen locked', async () => {
  await recorder.startTake(600, onEnd);

  expect(library.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, allowsBackgroundRecording: true }),
  );
});

it('gives the limit to the native recorder, whose timer runs in the background', async () => {
  await recorder.startTake(1_200, onEnd);

  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 1_200 });
});

it('names a take relative to the document directory', async () => {
  expect((await recorder.startTake(600, onEnd)).name).toBe('Audio/take.aac');
});

it('reports an interruption that the library’s status misses', async () => {
  const take = await recorder.startTake(600, onEnd);

  nativeRecorder.isRecording = false;

  expect(take.getStatus()).toMatchObject({ durationSec: 40, isInterrupted: true });
});

it('enters the library’s paused state in order to resume', async () => {
  const take = await recorder.startTake(600, onEnd);

  take.resume();

  expect(nativeRecorder.pause).toHaveBeenCalledTimes(1);
  expect(nativeRecorder.record).toHaveBeenCalledTimes(2);
});

it('calls onEnd when the system ends the take', async () => {
  await recorder.startTake(600, onEnd);
  const [, listener] = nativeRecorder.addListener.mock.lastCall;

  listener({ isFinished: true });

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('releases a recorder that fails to start', async () => {
  nativeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Microphone is in use'));

  await expect(recorder.startTake(600, onEnd)).rejects.toThrow('Microphone is in use');

  expect(nativeRecorder.release).toHaveBeenCalledTimes(1);
});

it('reads a take of 640 s as parts of 600 s and 40 s', async () => {
  takeFile.create({ intermediates: true });
  takeFile.write(buildAdtsStream(Math.round(640 * FRAMES_PER_SEC)));

  const firstPart = await recorder.readPart('Audio/take.aac', 0);
  const secondPart = await recorder.readPart('Audio/take.aac', firstPart!.nextCursor!);

  expect(firstPart?.durationSec).toBeCloseTo(600, 1);
  expect(secondPart).toMatchObject({ durationSec: expect.closeTo(40, 1), nextCursor: null });
});

describe('on Android 13 without the notification permission', () => {
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    library.requestNotificationPermissionsAsync.mockResolvedValue({ granted: false });
  });

  afterAll(() => jest.restoreAllMocks());

  it('records in the foreground only', async () => {
    expect((await recorder.startTake(600, onEnd)).continuesInBackground).toBe(false);
  });

  it('writes ADTS outside the cache', async () => {
    await recorder.startTake(600, onEnd);

    expect(library.AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ outputFormat: 'aac_adts', directory: 'document' }),
    );
  });
});
