import type { LongRunningContext, MemberContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { readAssignment } from './assignments.js';
import { recordContact, saveChanges } from './changes.js';
import { logEvents } from './events.js';
import type { Attempt } from './queries.js';
import { getExamAvailability } from './release.js';
import { buildAttemptResponse } from './responses.js';
import type { AttemptResponse, SubmitRequest, TimerRequest } from './schemas.js';
import { pauseTimer, resumeTimer, submitTimer } from './timer.js';
import { readCurrentAttempt, transitionAttempt } from './transitions.js';

function isSuperseded(attempt: Attempt, deviceEpoch: number | undefined): boolean {
  return !attempt.finalizedAt && deviceEpoch !== undefined && deviceEpoch !== attempt.deviceEpoch;
}

function requireCurrentDevice(attempt: Attempt, deviceEpoch: number | undefined): void {
  if (!isSuperseded(attempt, deviceEpoch)) return;
  const message = `attempt ${attempt.id} has deviceEpoch ${attempt.deviceEpoch}, request has deviceEpoch ${deviceEpoch}`;
  throw new ApiError(409, 'device_superseded', message);
}

function isStale(attempt: Attempt, { timerVersion }: TimerRequest): boolean {
  return timerVersion !== undefined && timerVersion !== attempt.timerVersion;
}

async function lockPausableAttempt(
  context: MemberContext,
  id: string,
  request: TimerRequest,
): Promise<Attempt> {
  const attempt = await recordContact(context, id);
  if (!attempt.allowPause) throw new ApiError(403, 'pause_not_allowed', `attempt ${id} has allowPause false`);
  requireCurrentDevice(attempt, request.deviceEpoch);
  return attempt;
}

export async function getAttempt(context: MemberContext, id: string): Promise<AttemptResponse> {
  const attempt = await readCurrentAttempt(context, id);
  const { exam } = await readAssignment(context, attempt);
  return buildAttemptResponse(context, attempt, exam.title);
}

export async function pauseAttempt(
  context: MemberContext,
  id: string,
  request: TimerRequest,
): Promise<Attempt> {
  const attempt = await lockPausableAttempt(context, id, request);
  if (attempt.state !== 'inProgress' || isStale(attempt, request)) return attempt;

  const { exam } = await readAssignment(context, attempt);
  if (getExamAvailability(exam, context.now) === 'closed') {
    throw new ApiError(
      409,
      'exam_closed',
      `exam ${exam.id} closed at ${exam.closesAt.toISOString()}, so no pause is allowed`,
    );
  }
  await logEvents(context, [{ attempt, kind: 'paused' }]);
  return transitionAttempt(context, attempt, (timer) => pauseTimer(timer, exam.closesAt, context.now));
}

export async function resumeAttempt(
  context: MemberContext,
  id: string,
  request: TimerRequest,
): Promise<Attempt> {
  const attempt = await lockPausableAttempt(context, id, request);
  if (attempt.state !== 'paused' || isStale(attempt, request)) return attempt;

  await logEvents(context, [{ attempt, kind: 'resumed' }]);
  return transitionAttempt(context, attempt, (timer) => resumeTimer(timer, context.now));
}

/** A superseded device is refused only after the commit, so that its changes are kept. */
export async function submitAttempt(
  { runTransaction }: LongRunningContext,
  id: string,
  request: SubmitRequest,
): Promise<Attempt> {
  const attempt = await runTransaction(async (context) => {
    const saved = await saveChanges(context, id, request);
    if (isSuperseded(saved, request.deviceEpoch)) return saved;
    return transitionAttempt(context, saved, (timer) => submitTimer(timer, request.reason, context.now));
  });
  requireCurrentDevice(attempt, request.deviceEpoch);
  return attempt;
}
