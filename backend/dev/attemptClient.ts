import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { AttemptResponse } from '../src/modules/attempts/schemas.js';
import type { Answer } from '../src/modules/attempts/answers.js';
import { requireBody, type ApiClient } from './apiClient.js';

/** The fields of an attempt response that later requests need. */
export type StartedAttempt = Pick<AttemptResponse, 'id' | 'deviceEpoch' | 'questions'>;

type AnswerChange = { questionId: string; sequenceNumber: number; answer: Answer | null };

export function requestStart(candidate: ApiClient, examId: string, overrides: object = {}): Test {
  return candidate.post('/attempts', { id: randomUUID(), examId, mode: 'exam', ...overrides });
}

export function startAttempt(
  candidate: ApiClient,
  examId: string,
  overrides: object = {},
): Promise<AttemptResponse> {
  return requireBody(requestStart(candidate, examId, overrides));
}

/** `answers` are in display order, starting with the first question. */
export function buildChanges(
  attempt: StartedAttempt,
  answers: (Answer | null)[],
  sequenceNumber = 1,
): AnswerChange[] {
  return attempt.questions
    .slice(0, answers.length)
    .map(({ id }, index) => ({ questionId: id, sequenceNumber, answer: answers[index] ?? null }));
}

export function saveAnswers(
  candidate: ApiClient,
  attempt: StartedAttempt,
  answers: (Answer | null)[],
  sequenceNumber = 1,
): Test {
  return candidate.post(`/attempts/${attempt.id}/changes`, {
    answers: buildChanges(attempt, answers, sequenceNumber),
  });
}

export function submitAttempt(
  candidate: ApiClient,
  attempt: StartedAttempt,
  answers: (Answer | null)[] = [],
  overrides: object = {},
): Test {
  return candidate.post(`/attempts/${attempt.id}/submit`, {
    deviceEpoch: attempt.deviceEpoch,
    reason: 'manual',
    localSubmittedAt: new Date().toISOString(),
    answers: buildChanges(attempt, answers),
    ...overrides,
  });
}

/** Starts an attempt, submits `answers` and returns the attempt as it was at the start. */
export async function completeAttempt(
  candidate: ApiClient,
  examId: string,
  answers: (Answer | null)[] = [],
): Promise<AttemptResponse> {
  const attempt = await startAttempt(candidate, examId);
  await requireBody(submitAttempt(candidate, attempt, answers));
  return attempt;
}
