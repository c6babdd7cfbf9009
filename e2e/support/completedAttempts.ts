import { randomUUID } from 'node:crypto';

import type { Answer } from '../../src/utils/answers';
import type { Account } from './accounts';

/** Sits an exam through the API and returns the attempt's ID. `answers` are in display order. */
export async function completeAttempt(
  { api }: Account,
  examId: string,
  answers: Answer[] = [],
): Promise<string> {
  const { id, deviceEpoch, questions } = await api.post('/attempts', {
    body: { id: randomUUID(), examId, mode: 'exam' },
  });
  const changes = questions.map((question, index) => ({
    questionId: question.id,
    sequenceNumber: 1,
    answer: answers[index] ?? null,
  }));
  await api.post('/attempts/{id}/submit', {
    path: { id },
    body: { deviceEpoch, reason: 'manual', localSubmittedAt: new Date().toISOString(), answers: changes },
  });
  return id;
}
