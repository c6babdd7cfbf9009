const MIN_POLL_INTERVAL_MS = 15_000;
const MAX_POLL_INTERVAL_MS = 25_000;

/**
 * Calls poll now and then at random intervals, so that a hall of phones does not call together and each
 * still learns of a change within 30 seconds. Returns a function that stops it.
 */
export function startStatusPoll(poll: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function runPoll() {
    const jitterMs = Math.random() * (MAX_POLL_INTERVAL_MS - MIN_POLL_INTERVAL_MS);
    timeout = setTimeout(runPoll, MIN_POLL_INTERVAL_MS + jitterMs);
    poll();
  }

  runPoll();
  return () => clearTimeout(timeout);
}
