import type { AttemptStatus } from '../lib/attemptsApi';

export type AttemptPhase = 'answering' | 'paused' | 'submitting' | 'superseded' | 'finalized';

export function getRemainingMs(status: AttemptStatus, serverTimeMs: number): number {
  const elapsedMs = Math.max(0, serverTimeMs - getCountdownStartMs(status));
  return Math.max(0, (status.remainingSec ?? 0) * 1000 - elapsedMs);
}

/** The time left in which changes and a submission still count. */
export function getRemainingGraceMs(status: AttemptStatus, serverTimeMs: number): number {
  return status.graceEndsAt ? Math.max(0, Date.parse(status.graceEndsAt) - serverTimeMs) : 0;
}

/** Responses can arrive out of order, so one with an older timerVersion changes nothing. */
export function mergeStatus(knownStatus: AttemptStatus, status: AttemptStatus): AttemptStatus {
  if (status.timerVersion < knownStatus.timerVersion) return knownStatus;
  if (status.timerVersion > knownStatus.timerVersion) return status;
  // remainingSec is rounded up, so the earlier of two deadlines of one version is the more exact.
  const isMoreExact = getDeadlineMs(status) < getDeadlineMs(knownStatus);
  return {
    ...(isMoreExact ? status : knownStatus),
    deviceEpoch: Math.max(status.deviceEpoch, knownStatus.deviceEpoch),
    lateChangeCount: Math.max(status.lateChangeCount, knownStatus.lateChangeCount),
  };
}

type PhaseInput = {
  status: AttemptStatus;
  /** The epoch that the server issued to this phone. */
  deviceEpoch: number;
  serverTimeMs: number;
  hasUnsentChanges: boolean;
  hasUnsentSubmission: boolean;
};

export function getAttemptPhase(input: PhaseInput): AttemptPhase {
  const { status, serverTimeMs } = input;
  if (status.finalizedAt) return input.hasUnsentChanges ? 'submitting' : 'finalized';
  if (status.deviceEpoch > input.deviceEpoch) return 'superseded';
  if (input.hasUnsentSubmission || getRemainingMs(status, serverTimeMs) === 0) return 'submitting';
  return status.state === 'paused' && serverTimeMs < getCountdownStartMs(status) ? 'paused' : 'answering';
}

function getCountdownStartMs({ state, serverTime, resumesAt }: AttemptStatus): number {
  if (state !== 'paused') return Date.parse(serverTime);
  return resumesAt ? Date.parse(resumesAt) : Infinity;
}

function getDeadlineMs(status: AttemptStatus): number {
  return getCountdownStartMs(status) + (status.remainingSec ?? 0) * 1000;
}
