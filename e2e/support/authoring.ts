import { randomUUID } from 'node:crypto';

import type { Exam, ExamInput } from '../../src/lib/examsApi';
import type { Question, QuestionInput } from '../../src/lib/questionsApi';
import type { Account } from './accounts';

const HOUR_MS = 60 * 60_000;

export async function createTopic({ api }: Account, name: string): Promise<string> {
  const topic = await api.put('/topics/{id}', { path: { id: randomUUID() }, body: { name } });
  return topic.id;
}

/** Creates a single-choice question worth one mark, unless `input` says otherwise. */
export function createQuestion(
  { api }: Account,
  input: Partial<QuestionInput> & { topicId: string },
): Promise<Question> {
  return api.put('/questions/{id}', {
    path: { id: randomUUID() },
    body: {
      version: 0,
      type: 'single',
      stem: 'Where are proteins assembled?',
      options: ['Lysosome', 'Ribosome'],
      correct: 1,
      explanation: '',
      marks: 1,
      ...input,
    },
  });
}

/** Creates a class test whose window is open now, unless `input` says otherwise. */
export function createDraftExam({ api }: Account, input: Partial<ExamInput>): Promise<Exam> {
  return api.put('/exams/{id}', {
    path: { id: randomUUID() },
    body: {
      version: 0,
      kind: 'online',
      title: 'Biology midterm',
      opensAt: new Date(Date.now() - HOUR_MS).toISOString(),
      closesAt: new Date(Date.now() + HOUR_MS).toISOString(),
      candidateIds: [],
      answerRelease: 'afterSubmit',
      learnModeAvailability: 'afterRelease',
      ...input,
    },
  });
}
