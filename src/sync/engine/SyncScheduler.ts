import { getRetryDelayMs } from '@/api/backoff';

/** The fallback for changes that the WebSocket did not announce. */
const POLL_INTERVAL_MS = 60_000;

/** Runs one sync at a time: on request, with backoff after a failure, and periodically. */
export class SyncScheduler {
  private activeRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runSync: () => Promise<void>) {}

  /** Resolves, never rejects, once a sync that started after this call has ended. */
  requestSync = (): Promise<void> => {
    this.isRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  };

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.timer);
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      try {
        await this.runSync();
        this.failureCount = 0;
      } catch {
        this.failureCount += 1;
      }
    }
    this.activeRun = null;
    if (this.isStopped) return;
    const delayMs = this.failureCount > 0 ? getRetryDelayMs(this.failureCount) : POLL_INTERVAL_MS;
    this.timer = setTimeout(this.requestSync, delayMs);
  }
}
