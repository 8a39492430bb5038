import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer, SoundStatus } from '../audioPlayer';

const STATUS_INTERVAL_MS = 250;

export const audioPlayer: AudioPlayer = {
  async loadSound(uri, onStatus) {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const player = createAudioPlayer(uri, {
      updateInterval: STATUS_INTERVAL_MS,
      // Otherwise iOS deactivates the session just after a pause, under a recording that follows.
      keepAudioSessionActive: true,
    });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ state: getState(status), positionSec: status.currentTime }),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionSec) => player.seekTo(positionSec),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};

function getState(status: AudioStatus): SoundStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  return status.playing ? 'playing' : 'paused';
}
