import type { AudioPlayer, SoundStatus } from '@/services/audioPlayer';

function getState(audio: HTMLAudioElement): SoundStatus['state'] {
  if (audio.error) return 'failed';
  if (audio.ended) return 'finished';
  return audio.paused ? 'paused' : 'playing';
}

export const audioPlayer: AudioPlayer = {
  async loadSound(uri, onStatus) {
    const audio = new Audio(uri);
    const listeners = new AbortController();
    const reportStatus = () => onStatus({ state: getState(audio), positionSec: audio.currentTime });
    for (const eventName of ['play', 'pause', 'timeupdate', 'ended', 'error']) {
      audio.addEventListener(eventName, reportStatus, { signal: listeners.signal });
    }
    return {
      play: () => void audio.play().catch(() => audio.dispatchEvent(new Event('pause'))),
      pause: () => audio.pause(),
      async seekTo(positionSec) {
        audio.currentTime = positionSec;
      },
      setRate(rate) {
        audio.playbackRate = rate;
      },
      release() {
        listeners.abort();
        audio.pause();
      },
    };
  },
};
