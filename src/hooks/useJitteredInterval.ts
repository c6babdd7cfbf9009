import { useState } from 'react';

/**
 * A random polling interval, so that a hall of phones does not call together. It is fixed per mount
 * because TanStack Query restarts its timer whenever `refetchInterval` changes.
 */
export function useJitteredInterval(minMs: number, maxMs: number): number {
  const [intervalMs] = useState(() => Math.round(minMs + Math.random() * (maxMs - minMs)));
  return intervalMs;
}
