import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The remaining whole seconds. Only the calling component renders again, once per second. */
export function useCountdown(getRemainingMs: () => number): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.ceil(getRemainingMs() / 1000));
}
