import type { MemberContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { readAssignment } from './assignments.js';
import { recordContact, saveChanges } from './changes.js';
import { logEvents } from './events.js';
import type { Attempt } from './queries.js';
import { getExamAvailability } from './release.js';
import { buildAttemptResponse, toAttemptStatus } from './responses.js';
import type { AttemptResponse, AttemptStatus, SubmitRequest, TimerRequest } from './schemas.js';
import { pauseTimer, resumeTimer, submitTimer } from './timer.js';
import { readCurrentAttempt, transitionAttempt } from './transitions.js';

function findDeviceError(attempt: Attempt, deviceEpoch: number | undefined): ApiError | undefined {
  if (attempt.finalizedAt || deviceEpoch === undefined || deviceEpoch === attempt.deviceEpoch)
    return undefined;
  const message = `attempt ${attempt.id} has deviceEpoch ${attempt.deviceEpoch}, request has deviceEpoch ${deviceEpoch}`;
  return new ApiError(409, 'device_superseded', message);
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
  const deviceError = findDeviceError(attempt, request.deviceEpoch);
  if (deviceError) throw deviceError;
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

/** Returns the refusal of a superseded device instead of throwing it, so that its changes are committed. */
export async function submitAttempt(
  context: MemberContext,
  id: string,
  request: SubmitRequest,
): Promise<AttemptStatus | ApiError> {
  const attempt = await saveChanges(context, id, request);
  const deviceError = findDeviceError(attempt, request.deviceEpoch);
  if (deviceError) return deviceError;

  const submitted = await transitionAttempt(context, attempt, (timer) =>
    submitTimer(timer, request.reason, context.now),
  );
  return toAttemptStatus(submitted, context.now);
}
