/** Covers the error of the device's estimate of server time. */
const CLOCK_TOLERANCE_MS = 5_000;

export type CaptureWindow = {
  startedAt: Date;
  deadlineAt: Date | null;
  finalizedAt: Date | null;
  /** The start of the current pause, or null when the attempt is not paused. */
  pausedAt: Date | null;
};

export function clampCaptureTime(at: Date, startedAt: Date, now: Date): Date {
  return new Date(Math.min(Math.max(at.getTime(), startedAt.getTime()), now.getTime()));
}

/** True when `at` precedes whatever stopped the attempt, so that a queued upload may arrive at any later time. */
export function isWithinCaptureWindow(
  { deadlineAt, finalizedAt, pausedAt }: CaptureWindow,
  at: Date,
): boolean {
  return [deadlineAt, finalizedAt, pausedAt].every(
    (stoppedAt) => stoppedAt === null || at.getTime() <= stoppedAt.getTime() + CLOCK_TOLERANCE_MS,
  );
}
