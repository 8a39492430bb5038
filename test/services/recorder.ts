import { createId } from '@/db/ids';
import { PART_DURATION_SEC, type Recorder, type Take } from '@/services/recorder';

/** Captures audio only when a test calls captureAudio. A cursor is a time in seconds. */
export class FakeRecorder implements Recorder {
  isDenied = false;
  isInterrupted = false;
  /** The duration in seconds of each stored take. */
  readonly takes = new Map<string, number>();
  /** Ends the running take as the system would. */
  endTake = () => {};
  private takeName = '';

  captureAudio(durationSec: number) {
    if (this.isInterrupted) return;
    this.takes.set(this.takeName, this.takes.get(this.takeName)! + durationSec);
  }

  isPermissionDenied = async () => this.isDenied;
  requestPermission = async () => !this.isDenied;
  deleteTake = async (takeName: string) => void this.takes.delete(takeName);

  async startTake(_maxDurationSec: number, onEnd: () => void): Promise<Take> {
    const name = createId();
    this.takeName = name;
    this.takes.set(name, 0);
    this.endTake = onEnd;
    return {
      name,
      continuesInBackground: true,
      getStatus: () => ({
        durationSec: this.takes.get(name) ?? 0,
        levelDb: -20,
        isInterrupted: this.isInterrupted,
      }),
      resume: () => void (this.isInterrupted = false),
      async stop() {},
    };
  }

  async readPart(takeName: string, cursor: number) {
    const remainingSec = (this.takes.get(takeName) ?? 0) - cursor;
    if (remainingSec <= 0) return null;
    return {
      bytes: new Uint8Array(Buffer.from(`${takeName}/${cursor}`)),
      mimeType: 'audio/mp4',
      durationSec: Math.min(remainingSec, PART_DURATION_SEC),
      nextCursor: remainingSec > PART_DURATION_SEC ? cursor + PART_DURATION_SEC : null,
    };
  }
}
