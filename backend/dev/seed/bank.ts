import { randomUUID } from 'node:crypto';
import { requireBody } from '../apiClient.js';
import { CELL_BIOLOGY_QUESTIONS, GENETICS_QUESTIONS, PHOTOSYNTHESIS_QUESTIONS } from './biologyQuestions.js';
import { ALGEBRA_QUESTIONS, CHEMISTRY_QUESTIONS } from './chemistryAndAlgebraQuestions.js';
import type { SeedQuestion } from './questionBuilders.js';
import type { SeedBank, SeedPeople, SeedTopicName } from './seedContext.js';

const QUESTIONS_BY_TOPIC: [SeedTopicName, SeedQuestion[]][] = [
  ['Cell biology', CELL_BIOLOGY_QUESTIONS],
  ['Photosynthesis', PHOTOSYNTHESIS_QUESTIONS],
  ['Genetics', GENETICS_QUESTIONS],
  ['Chemistry', CHEMISTRY_QUESTIONS],
  ['Algebra', ALGEBRA_QUESTIONS],
];

export async function seedBank({ author }: SeedPeople): Promise<SeedBank> {
  const bank = { topicIds: {}, questionIds: {} } as SeedBank;

  for (const [name, questions] of QUESTIONS_BY_TOPIC) {
    const topicId = randomUUID();
    await requireBody(author.put(`/topics/${topicId}`, { name }));
    const saved = await Promise.all(
      questions.map((question) =>
        requireBody<{ id: string }>(
          author.put(`/questions/${randomUUID()}`, { ...question, version: 0, topicId }),
        ),
      ),
    );
    bank.topicIds[name] = topicId;
    bank.questionIds[name] = saved.map(({ id }) => id);
  }
  return bank;
}
