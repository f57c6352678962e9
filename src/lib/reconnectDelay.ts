const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 120_000;

/** Doubles with each failure, with jitter so that phones do not all return at once after an outage. */
export function computeReconnectDelayMs(previousFailureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}
