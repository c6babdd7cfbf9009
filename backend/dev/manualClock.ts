import type { Clock } from '../src/dependencies.js';

export type ManualClock = Clock & {
  setTime: (time: Date) => void;
  advanceSeconds: (seconds: number) => void;
  /** The instant `minutes` from now, as ISO 8601. */
  getInstant: (minutes: number) => string;
};

export function createManualClock(startTime: Date): ManualClock {
  let timeMs = startTime.getTime();
  return {
    getTime: () => new Date(timeMs),
    setTime: (time) => {
      timeMs = time.getTime();
    },
    advanceSeconds: (seconds) => {
      timeMs += seconds * 1000;
    },
    getInstant: (minutes) => new Date(timeMs + minutes * 60_000).toISOString(),
  };
}
