export interface SoundStatus {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface Sound {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  /** Changes the speed without changing the pitch. */
  setRate(rate: number): void;
  /** Stops the sound and its status updates. It cannot be used afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** Must not be called during a recording, which it would end. */
  loadSound(uri: string, onStatus: (status: SoundStatus) => void): Promise<Sound>;
}
