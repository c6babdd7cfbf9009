import { buildQuestion, buildTopic } from '../rows/bank';
import { buildPage } from '../rows/institute';
import type { FakeHandlers } from '../types';

export function createBankHandlers(): FakeHandlers {
  const topics = new Map([buildTopic()].map((topic) => [topic.id, topic]));
  const questions = new Map([buildQuestion()].map((question) => [question.id, question]));

  return {
    listTopics: () => buildPage([...topics.values()]),
    saveTopic({ path: { id }, body }) {
      const topic = buildTopic({ ...topics.get(id), ...body, id });
      topics.set(id, topic);
      return topic;
    },
    deleteTopic: ({ path }) => void topics.delete(path.id),

    listQuestions: () => buildPage([...questions.values()]),
    getQuestion: ({ path: { id } }) => questions.get(id) ?? buildQuestion({ id }),
    saveQuestion({ path: { id }, body }) {
      const question = buildQuestion({ ...body, id, version: body.version + 1 });
      questions.set(id, question);
      return question;
    },
    deleteQuestion: ({ path }) => void questions.delete(path.id),
    deleteQuestions({ body }) {
      for (const id of body.questionIds) questions.delete(id);
      return { keptIds: [] };
    },
    moveQuestions({ body: { questionIds, topicId } }) {
      for (const id of questionIds) questions.set(id, buildQuestion({ ...questions.get(id), id, topicId }));
    },
    sampleQuestions: ({ body }) => ({ items: [...questions.values()].slice(0, body.count) }),
  };
}
