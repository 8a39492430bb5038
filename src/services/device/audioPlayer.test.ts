import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { audioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const subscription = { remove: jest.fn() };
const player = {
  addListener: jest.fn().mockReturnValue(subscription),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
const onStatus = jest.fn();
const loadSound = () => audioPlayer.loadSound('file:///note.m4a', onStatus);

beforeEach(() => (createAudioPlayer as jest.Mock).mockReturnValue(player));

it('plays in silent mode', async () => {
  await loadSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

it.each([
  [{ playing: true }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ didJustFinish: true }, 'finished'],
  [{ error: 'Decoder failed' }, 'failed'],
])('reports the status %j as %s', async (status, state) => {
  await loadSound();
  const [, listener] = player.addListener.mock.lastCall;

  listener({ ...status, currentTime: 12 });

  expect(onStatus).toHaveBeenCalledWith({ state, positionSec: 12 });
});

it('releases the native player and its listener', async () => {
  (await loadSound()).release();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});
