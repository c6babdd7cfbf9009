export const GRACE_PERIOD_MS = 10 * 60_000;
/** A timeout submit finalizes the attempt only when at most this much time remains. */
export const TIMEOUT_TOLERANCE_MS = 5_000;

export const ATTEMPT_STATES = ['inProgress', 'paused', 'submitted', 'expired'] as const;
export type AttemptState = (typeof ATTEMPT_STATES)[number];
export type SubmitReason = 'manual' | 'timeout';

/** Each transition returns the same object when it changes nothing. */
export type Timer = {
  state: AttemptState;
  /** Null in learn mode. While paused, the deadline that follows from resuming at `resumesAt`. */
  deadlineAt: Date | null;
  resumesAt: Date | null;
  finalizedAt: Date | null;
  /** Time used plus time remaining. */
  allottedMs: number;
  timerVersion: number;
};

function addMs(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

function changeTimer<T extends Timer>(timer: T, changes: Partial<Timer>): T {
  return { ...timer, ...changes, timerVersion: timer.timerVersion + 1 };
}

/** `durationMin` is null in learn mode. */
export function startTimer(durationMin: number | null, now: Date): Timer {
  const allottedMs = (durationMin ?? 0) * 60_000;
  return {
    state: 'inProgress',
    deadlineAt: durationMin === null ? null : addMs(now, allottedMs),
    resumesAt: null,
    finalizedAt: null,
    allottedMs,
    timerVersion: 1,
  };
}

function getRemainingMs(timer: Timer, now: Date): number {
  if (!timer.deadlineAt || timer.finalizedAt || timer.state === 'expired') return 0;
  const runsFrom = Math.max(now.getTime(), timer.resumesAt?.getTime() ?? 0);
  return Math.max(0, timer.deadlineAt.getTime() - runsFrom);
}

export function getRemainingSec(timer: Timer, now: Date): number | null {
  return timer.deadlineAt ? Math.ceil(getRemainingMs(timer, now) / 1000) : null;
}

export function getElapsedSec(timer: Timer, now: Date): number {
  return Math.ceil((timer.allottedMs - getRemainingMs(timer, now)) / 1000);
}

export function getGracePeriodEnd(timer: Timer): Date | null {
  return timer.deadlineAt && addMs(timer.deadlineAt, GRACE_PERIOD_MS);
}

/** Applies what the passage of time causes: automatic resumption, expiry and finalization. */
export function advanceTimer<T extends Timer>(timer: T, now: Date): T {
  if (timer.finalizedAt) return timer;
  let advanced = timer;
  if (advanced.resumesAt && advanced.resumesAt <= now) {
    advanced = changeTimer(advanced, { state: 'inProgress', resumesAt: null });
  }
  if (advanced.state === 'inProgress' && advanced.deadlineAt && advanced.deadlineAt <= now) {
    advanced = changeTimer(advanced, { state: 'expired' });
  }
  const gracePeriodEnd = getGracePeriodEnd(advanced);
  if (gracePeriodEnd && gracePeriodEnd < now) {
    advanced = changeTimer(advanced, { finalizedAt: gracePeriodEnd });
  }
  return advanced;
}

// The transitions below expect a timer that advanceTimer has brought up to `now`.

export function pauseTimer<T extends Timer>(timer: T, resumesAt: Date, now: Date): T {
  if (timer.state !== 'inProgress' || resumesAt <= now) return timer;
  const deadlineAt = addMs(resumesAt, getRemainingMs(timer, now));
  return changeTimer(timer, { state: 'paused', resumesAt, deadlineAt });
}

export function resumeTimer<T extends Timer>(timer: T, now: Date): T {
  if (timer.state !== 'paused') return timer;
  const deadlineAt = addMs(now, getRemainingMs(timer, now));
  return changeTimer(timer, { state: 'inProgress', resumesAt: null, deadlineAt });
}

export function submitTimer<T extends Timer>(timer: T, reason: SubmitReason, now: Date): T {
  const remainingMs = getRemainingMs(timer, now);
  if (timer.finalizedAt) return timer;
  if (reason === 'timeout' && remainingMs > TIMEOUT_TOLERANCE_MS) return timer;

  const hasTimedOut = reason === 'timeout' || timer.state === 'expired';
  return changeTimer(timer, {
    state: hasTimedOut ? 'expired' : 'submitted',
    resumesAt: null,
    finalizedAt: now,
    allottedMs: timer.allottedMs - remainingMs,
  });
}

/** Time added during the grace period reopens the attempt and counts from `now`. */
export function extendTimer<T extends Timer>(timer: T, addedMs: number, now: Date): T {
  if (timer.finalizedAt || !timer.deadlineAt) return timer;
  const isExpired = timer.state === 'expired';
  return changeTimer(timer, {
    state: isExpired ? 'inProgress' : timer.state,
    deadlineAt: addMs(isExpired ? now : timer.deadlineAt, addedMs),
    allottedMs: timer.allottedMs + addedMs,
  });
}

/** Moves the deadline to `now`, which starts the grace period. */
export function endTimer<T extends Timer>(timer: T, now: Date): T {
  if (timer.finalizedAt || timer.state === 'expired') return timer;
  return changeTimer(timer, {
    state: 'expired',
    deadlineAt: now,
    resumesAt: null,
    allottedMs: timer.allottedMs - getRemainingMs(timer, now),
  });
}

/** Scales the device-reported times down so that their sum is at most `elapsedSec`. */
export function capQuestionTimes(timesSec: (number | null)[], elapsedSec: number): (number | null)[] {
  const totalSec = timesSec.reduce<number>((total, seconds) => total + (seconds ?? 0), 0);
  if (totalSec <= elapsedSec) return timesSec;
  return timesSec.map((seconds) => seconds && Math.floor((seconds * elapsedSec) / totalSec));
}
