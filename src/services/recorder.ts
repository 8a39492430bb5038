/** The longest voice note. A longer take is saved as several parts. */
export const PART_DURATION_SEC = 600;

export interface TakeStatus {
  durationSec: number;
  /** The input level in dBFS: 0 is the loudest, and silence is far below. */
  levelDb: number;
  /** The system has paused the take, as it does for a phone call. */
  isInterrupted: boolean;
}

/** One continuous recording, written to storage as it is captured. */
export interface Take {
  /** Identifies the take's audio, also after the app is restarted or updated. */
  name: string;
  continuesInBackground: boolean;
  getStatus(): TakeStatus;
  /** Continues after an interruption. */
  resume(): void;
  /** Call once, also after the take has ended by itself. */
  stop(): Promise<void>;
}

export interface TakePart {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
  durationSec: number;
  /** Null if no audio has been captured after this part. */
  nextCursor: number | null;
}

export interface Recorder {
  /** Whether access is refused in a way that only the phone's settings can change. */
  isPermissionDenied(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** onEnd is called if the take reaches maxDurationSec or the system ends it. */
  startTake(maxDurationSec: number, onEnd: () => void): Promise<Take>;
  /**
   * Reads up to PART_DURATION_SEC from cursor, which starts at 0, as a playable file. The take may
   * be running, stopped or cut short by the app's termination. Resolves to null if it has no audio.
   */
  readPart(takeName: string, cursor: number): Promise<TakePart | null>;
  deleteTake(takeName: string): Promise<void>;
}
