import type { Question } from '../../../src/lib/questionsApi';
import type { Topic } from '../../../src/lib/topicsApi';

export function buildTopic(overrides: Partial<Topic> = {}): Topic {
  return { id: 'topic-1', name: 'Cell biology', questionCount: 0, ...overrides };
}

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'question-1',
    version: 1,
    type: 'single',
    stem: 'Where are proteins assembled?',
    options: ['Lysosome', 'Ribosome'],
    correct: 1,
    allowChipReuse: false,
    explanation: 'Ribosomes translate mRNA.',
    flashCard: null,
    topicId: 'topic-1',
    topicName: 'Cell biology',
    marks: 1,
    assets: { formulas: [], images: [] },
    updatedBy: 'author',
    updatedByName: 'Mei Tanaka',
    updatedAt: '2026-09-02T09:00:00.000Z',
    isInPublishedExam: false,
    isInOpenExam: false,
    ...overrides,
  };
}
