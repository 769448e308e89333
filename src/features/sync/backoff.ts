const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;
/** One day. A timer with a delay over 24 days would fire at once. */
const MAX_RETRY_AFTER_MS = 86_400_000;

/** The delay after the `failureCount`-th consecutive failure: 2 s, doubling to 5 min. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}

/** Reads a `Retry-After` header, which holds either seconds or an HTTP date. */
export function parseRetryAfterMs(
  header: unknown,
  nowMs: number,
): number | null {
  if (typeof header !== 'string') {
    return null;
  }
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - nowMs;
  return Number.isNaN(delayMs)
    ? null
    : Math.min(Math.max(0, delayMs), MAX_RETRY_AFTER_MS);
}
