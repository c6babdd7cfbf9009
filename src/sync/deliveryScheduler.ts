import { getBackoffDelayMs } from '../utils/backoff';

const RETRY_BACKOFF = { baseMs: 1000, maxMs: 15_000 };

export type DeliveryScheduler = {
  /** Delivers within delayMs, or after the current delivery. A backoff in progress is not shortened. */
  schedule: (delayMs: number) => void;
  /** Delivers at once, without waiting for a backoff. */
  deliverNow: () => void;
  start: () => void;
  stop: () => void;
};

/** Runs deliver one call at a time, and repeats it with jittered backoff until it resolves. */
export function createDeliveryScheduler(deliver: () => Promise<void>): DeliveryScheduler {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStarted = false;
  let isDelivering = false;
  let followUpDelayMs: number | undefined;

  function cancelTimeout() {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function schedule(delayMs: number) {
    if (isDelivering) followUpDelayMs = Math.min(delayMs, followUpDelayMs ?? delayMs);
    else if (isStarted) timeout ??= setTimeout(runDelivery, delayMs);
  }

  async function runDelivery() {
    cancelTimeout();
    isDelivering = true;
    followUpDelayMs = undefined;
    try {
      await deliver();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isDelivering = false;
    const delayMs = failureCount > 0 ? getBackoffDelayMs(failureCount, RETRY_BACKOFF) : followUpDelayMs;
    if (delayMs !== undefined) schedule(delayMs);
  }

  function deliverNow() {
    failureCount = 0;
    if (isDelivering) schedule(0);
    else if (isStarted) void runDelivery();
  }

  return {
    schedule,
    deliverNow,
    start() {
      isStarted = true;
      deliverNow();
    },
    stop() {
      isStarted = false;
      cancelTimeout();
    },
  };
}
