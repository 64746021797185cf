const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff. `jitter`, from 0 to 1, spreads devices out after a server outage. */
export function calculateRetryDelay(failureCount: number, jitter: number): number {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}
