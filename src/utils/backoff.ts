type BackoffOptions = { baseMs?: number; maxMs?: number };

/**
 * Exponential delay after `failureCount` consecutive failures (1 or more), randomized to between half
 * and all of its value so that phones do not reach a recovering server together.
 */
export function getBackoffDelayMs(
  failureCount: number,
  { baseMs = 1000, maxMs = 30_000 }: BackoffOptions = {},
): number {
  const delayMs = Math.min(maxMs, baseMs * 2 ** Math.max(0, failureCount - 1));
  return Math.round(delayMs * (0.5 + Math.random() / 2));
}
