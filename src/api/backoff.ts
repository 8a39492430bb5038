const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 20_000;

/** Exponential backoff with jitter. failureCount is at least 1. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
