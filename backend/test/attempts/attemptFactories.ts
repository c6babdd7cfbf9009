import { requireBody } from '../../dev/apiClient.js';
import { startAttempt } from '../../dev/attemptClient.js';
import type { MemberClient } from '../../dev/memberClients.js';
import { createInstitute, createPublishedExam, createQuestion } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';

export * from '../../dev/attemptClient.js';

/** The key of the default question, and another of its options. */
export const RIGHT = 1;
export const WRONG = 0;

/** A new institute with a published exam. `questions` holds one overrides object per question. */
export async function createExam(server: TestServer, { questions = [{}], ...examOverrides } = {}) {
  const institute = await createInstitute(server);
  const created = await Promise.all(questions.map((overrides) => createQuestion(institute, overrides)));
  const exam = await createPublishedExam(institute, {
    questionIds: created.map(({ id }) => id),
    ...examOverrides,
  });
  return { ...institute, institute, exam, questions: created };
}

/** Like `createExam`, with the candidate's exam-mode attempt started. */
export async function createOpenAttempt(server: TestServer, options = {}) {
  const setup = await createExam(server, options);
  return { ...setup, attempt: await startAttempt(setup.candidate, setup.exam.id) };
}

export function readAttempt(member: MemberClient, attempt: { id: string }) {
  return requireBody(member.get(`/attempts/${attempt.id}`));
}

export function readResult(member: MemberClient, attempt: { id: string }) {
  return requireBody(member.get(`/attempts/${attempt.id}/result`));
}

export function readReview(member: MemberClient, attempt: { id: string }) {
  return requireBody(member.get(`/attempts/${attempt.id}/review`));
}
