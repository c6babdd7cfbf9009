import type { MemberContext } from '../../context.js';
import { validateChanges } from './changeValidation.js';
import { logEvents, type AttemptEvent } from './events.js';
import { storeLateChanges } from './lateChanges.js';
import { mergeChanges } from './merge.js';
import { loadPinnedSettings } from './pinnedSettings.js';
import { lockAttempt, type Attempt } from './queries.js';
import type { ChangesRequest } from './schemas.js';
import { needsScore, scoreAttempts, transitionAttempt } from './transitions.js';

/** Several times the app's polling interval, so that one slow request is not reported as an outage. */
export const OFFLINE_GAP_SEC = 120;

type IncomingChanges = ChangesRequest & { localSubmittedAt?: Date };

function getSecondsSince(instant: Date, now: Date): number {
  return Math.floor((now.getTime() - instant.getTime()) / 1000);
}

function listArrivalEvents(
  attempt: Attempt,
  { answers, localSubmittedAt }: IncomingChanges,
  now: Date,
): AttemptEvent[] {
  if (!attempt.deadlineAt) return [];
  const events: AttemptEvent[] = [];

  const gapSec = getSecondsSince(attempt.previousSeenAt, now);
  if (gapSec > OFFLINE_GAP_SEC && attempt.state !== 'paused') {
    events.push({ attempt, kind: 'offlineGap', durationSec: gapSec });
  }
  const delaySec = getSecondsSince(attempt.deadlineAt, now);
  if (delaySec > 0 && (answers.length > 0 || localSubmittedAt)) {
    events.push({
      attempt,
      kind: 'lateArrival',
      durationSec: delaySec,
      changeCount: answers.length,
      localSubmittedAt,
    });
  }
  return events;
}

/** Stores `request` in any state, and returns the attempt as of `now`, locked until the transaction ends. */
export async function saveChanges(
  context: MemberContext,
  id: string,
  request: IncomingChanges,
): Promise<Attempt> {
  const settings = await loadPinnedSettings(context, id);
  validateChanges(settings, request);

  const openAttempt = await mergeChanges(context, id, settings.questionSet, request);
  const storedAttempt = openAttempt ?? (await lockAttempt(context.transaction, id));
  const attempt = await transitionAttempt(context, storedAttempt);
  if (!openAttempt) return storeLateChanges(context, attempt, request.answers);

  if (needsScore(storedAttempt) && request.answers.length > 0) await scoreAttempts(context, [attempt]);
  await logEvents(context, listArrivalEvents(storedAttempt, request, context.now));
  return attempt;
}

/** Like `saveChanges` with nothing to store: records that the candidate's phone is connected. */
export function recordContact(context: MemberContext, id: string): Promise<Attempt> {
  return saveChanges(context, id, { answers: [] });
}
