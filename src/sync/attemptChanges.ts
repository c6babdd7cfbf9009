import type { ApiClient } from '../lib/apiClient';
import { isApiError } from '../lib/apiError';
import {
  getAttemptStatus,
  saveAttemptChanges,
  submitAttempt,
  type Attempt,
  type AttemptStatus,
} from '../lib/attemptsApi';
import type { Answer } from '../utils/answers';

export type Progress = Pick<Attempt, 'currentQuestionIndex' | 'timePerQ' | 'bookmarks'>;
export type Submission = { deviceEpoch: number; reason: 'manual' | 'timeout'; localSubmittedAt: string };

export type ChangeContent =
  | { kind: 'answer'; questionId: string; answer: Answer | null }
  | { kind: 'progress'; progress: Progress }
  | { kind: 'submission'; submission: Submission };

export type AttemptChange = ChangeContent & { attemptId: string; sequenceNumber: number };

/** Changes with the same key replace each other. */
export function getChangeKey(change: AttemptChange): string {
  return `${change.attemptId}/${change.kind === 'answer' ? change.questionId : change.kind}`;
}

export function sortChanges(changes: AttemptChange[]): AttemptChange[] {
  return [...changes].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

/** Returns the attempt with the changes that are newer than its lastSequenceNumber applied. */
export function applyChanges(attempt: Attempt, changes: AttemptChange[]): Attempt {
  const result = { ...attempt, answers: { ...attempt.answers } };
  for (const change of sortChanges(changes)) {
    if (change.sequenceNumber <= attempt.lastSequenceNumber) continue;
    result.lastSequenceNumber = change.sequenceNumber;
    if (change.kind === 'progress') Object.assign(result, change.progress);
    if (change.kind !== 'answer') continue;
    if (change.answer === null) delete result.answers[change.questionId];
    else result.answers[change.questionId] = change.answer;
  }
  return result;
}

/** Sends one attempt's changes in one request, and resolves only when the server has stored them all. */
export async function sendChanges(
  apiClient: ApiClient,
  attemptId: string,
  changes: AttemptChange[],
): Promise<AttemptStatus> {
  const answers = changes
    .filter((change) => change.kind === 'answer')
    .map(({ questionId, sequenceNumber, answer }) => ({ questionId, sequenceNumber, answer }));
  const [progress] = changes
    .filter((change) => change.kind === 'progress')
    .map((change) => ({ ...change.progress, sequenceNumber: change.sequenceNumber }));
  const submission = changes.find((change) => change.kind === 'submission')?.submission;

  if (!submission) return saveAttemptChanges(apiClient, attemptId, { answers, progress });
  try {
    return await submitAttempt(apiClient, attemptId, { ...submission, answers, progress });
  } catch (error) {
    // The server stores the changes of a superseded phone and refuses only its submission.
    if (isApiError(error, 'device_superseded')) return getAttemptStatus(apiClient, attemptId);
    throw error;
  }
}

/** A Wi-Fi login page answers any request with 200, which must not count as a delivery. */
export function assertAttemptStatus(status: AttemptStatus): void {
  if (typeof status?.timerVersion !== 'number') {
    throw new Error('response has no timerVersion, so it is not an attempt status');
  }
}
