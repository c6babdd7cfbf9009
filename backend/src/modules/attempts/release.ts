export const RELEASE_CONDITIONS = ['ownAttempt', 'remainingAttempts', 'examClose', 'otherAttempts'] as const;
export type ReleaseCondition = (typeof RELEASE_CONDITIONS)[number];

/** A null setting counts as its strictest value. */
export type ReleaseSettings = {
  answerRelease: 'afterSubmit' | 'afterClose' | null;
  learnModeAvailability: 'always' | 'afterRelease' | 'never' | null;
  opensAt: Date;
  closesAt: Date;
};

/** Counts cover exam-mode attempts only. */
export type AttemptUsage = {
  usedAttemptCount: number;
  allowedAttemptCount: number;
  hasOpenAttempt: boolean;
  hasExamOpenAttempts: boolean;
};

export type Release = {
  isReleased: boolean;
  waitingFor: ReleaseCondition | null;
  /** The instant at which the awaited condition ends by itself, when that is known. */
  releasesAt: Date | null;
};

export type ExamAvailability = 'upcoming' | 'open' | 'closed';

export function getExamAvailability(
  exam: Pick<ReleaseSettings, 'opensAt' | 'closesAt'>,
  now: Date,
): ExamAvailability {
  if (now >= exam.closesAt) return 'closed';
  return now >= exam.opensAt ? 'open' : 'upcoming';
}

/** False when `getRelease` ignores `hasExamOpenAttempts`, which costs a query to know. */
export function dependsOnOtherAttempts(exam: ReleaseSettings, now: Date): boolean {
  return exam.answerRelease !== 'afterSubmit' && getExamAvailability(exam, now) === 'closed';
}

function findPendingCondition(
  exam: ReleaseSettings,
  usage: AttemptUsage,
  now: Date,
): ReleaseCondition | null {
  if (usage.hasOpenAttempt) return 'ownAttempt';
  if (exam.learnModeAvailability === 'always' && now >= exam.opensAt) return null;

  const isClosed = getExamAvailability(exam, now) === 'closed';
  if (exam.answerRelease === 'afterSubmit') {
    const hasUsedAllAttempts = usage.usedAttemptCount >= usage.allowedAttemptCount;
    return isClosed || hasUsedAllAttempts ? null : 'remainingAttempts';
  }
  if (!isClosed) return 'examClose';
  return usage.hasExamOpenAttempts ? 'otherAttempts' : null;
}

/** Decides whether a candidate may see keys, explanations and per-question marks at `now`. */
export function getRelease(exam: ReleaseSettings, usage: AttemptUsage, now: Date): Release {
  const waitingFor = findPendingCondition(exam, usage, now);
  const endsAtClose = waitingFor === 'examClose' || waitingFor === 'remainingAttempts';
  return {
    isReleased: waitingFor === null,
    waitingFor,
    releasesAt: endsAtClose ? exam.closesAt : null,
  };
}

export function isLearnModeAvailable(exam: ReleaseSettings, usage: AttemptUsage, now: Date): boolean {
  return (exam.learnModeAvailability ?? 'never') !== 'never' && getRelease(exam, usage, now).isReleased;
}

/** After release, the key is reachable through the review of an attempt or through learn mode. */
export function canSeeKey(exam: ReleaseSettings, usage: AttemptUsage, now: Date): boolean {
  const canReview = usage.usedAttemptCount > 0 && getRelease(exam, usage, now).isReleased;
  return canReview || isLearnModeAvailable(exam, usage, now);
}

export type StartRefusal = 'exam_not_open' | 'exam_closed' | 'attempt_limit_reached';

/** Returns why a new exam-mode attempt cannot start at `now`, or null when it can. */
export function findStartRefusal(exam: ReleaseSettings, usage: AttemptUsage, now: Date): StartRefusal | null {
  const availability = getExamAvailability(exam, now);
  if (availability === 'upcoming') return 'exam_not_open';
  if (availability === 'closed') return 'exam_closed';
  return usage.usedAttemptCount >= usage.allowedAttemptCount ? 'attempt_limit_reached' : null;
}
