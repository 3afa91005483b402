const FIRST_RETRY_DELAY_MS = 4_000
const MAX_RETRY_DELAY_MS = 300_000

/**
 * Exponential backoff after `failureCount` consecutive failures. `randomNumber`, in [0, 1), removes
 * up to half of the delay, so that phones do not all return at once after an outage.
 */
export function getRetryDelayMs(failureCount: number, randomNumber: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS)
  return Math.round(delayMs * (1 - randomNumber / 2))
}
