import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import {
  buildQuestionBody,
  createDraftExam,
  createInstitute,
  createPublishedExam,
  createQuestion,
  createTopic,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let institute, admin, author;

beforeEach(async () => {
  institute = await createInstitute(server);
  ({ admin, author } = institute);
});

const saveQuestion = (member, id, overrides) =>
  member.put(`/questions/${id}`, buildQuestionBody(institute, overrides));
const listIds = async (query) =>
  (await requireBody(author.get('/questions').query(query))).items.map(({ id }) => id);

describe('saving', () => {
  it('bumps the version and names the last editor', async () => {
    const { id } = await createQuestion(institute);

    const response = await saveQuestion(admin, id, { version: 1, stem: 'Edited' });

    expect(response.body).toMatchObject({ version: 2, updatedByName: admin.displayName });
  });

  it('returns 409 with the current question for a stale version', async () => {
    const { id } = await createQuestion(institute);
    await saveQuestion(admin, id, { version: 1, stem: 'Theirs' });

    const response = await saveQuestion(author, id, { version: 1, stem: 'Mine' });

    expect(response.body).toMatchObject({
      code: 'version_conflict',
      current: { version: 2, stem: 'Theirs' },
    });
  });

  it('stores one version for concurrent repeats of a request', async () => {
    const id = randomUUID();

    const responses = await Promise.all([saveQuestion(author, id), saveQuestion(author, id)]);

    expect(responses.map(({ body }) => body.version)).toEqual([1, 1]);
  });

  it('restores a question that was deleted during the edit', async () => {
    const { id } = await createQuestion(institute);
    await admin.delete(`/questions/${id}`);

    await saveQuestion(author, id, { version: 1, stem: 'Still needed' });

    expect(await listIds({})).toEqual([id]);
  });

  it.each([
    ['a key outside the options', { correct: 3 }, { correct: 'invalid_key' }],
    ['one option', { options: ['Only'], correct: 0 }, { options: 'too_few_options' }],
    ['no correct option', { type: 'multi', correct: [] }, { correct: 'invalid_key' }],
    ['no blank', { type: 'fill', options: [], correct: [['a']] }, { stem: 'no_blanks' }],
    [
      'a gap in the blank numbers',
      { type: 'fill', stem: '[[1]] [[3]]', options: [], correct: [['a'], ['b']] },
      { stem: 'blank_numbering' },
    ],
    [
      'an empty accepted answer',
      { type: 'fill', stem: '[[1]]', options: [], correct: [[' ']] },
      { correct: 'invalid_key' },
    ],
    [
      'a chip used twice without reuse',
      { type: 'dragdrop', stem: '[[1]] [[2]]', correct: [0, 0] },
      { correct: 'chip_reused' },
    ],
    ['27 options', { options: Array(27).fill('a') }, { options: 'too_big' }],
    ['a stem of 20,001 characters', { stem: 'a'.repeat(20_001) }, { stem: 'too_big' }],
  ])('refuses a question with %s', async (_, overrides, expectedFields) => {
    expect((await saveQuestion(author, randomUUID(), overrides)).body.fields).toEqual(expectedFields);
  });

  it('says when the question is in an open exam', async () => {
    const exam = await createPublishedExam(institute);

    expect((await author.get(`/questions/${exam.questionIds[0]}`)).body.isInOpenExam).toBe(true);
  });
});

describe('searching', () => {
  it('treats a percent sign as text', async () => {
    const match = await createQuestion(institute, { stem: 'What is 50% of 8?' });
    await createQuestion(institute, { stem: 'What is 50 + 8?' });

    expect(await listIds({ search: '50%' })).toEqual([match.id]);
  });

  it('filters by topic and type', async () => {
    const topic = await createTopic(author, 'Genetics');
    const match = await createQuestion(institute, { topicId: topic.id, type: 'multi', correct: [0] });
    await createQuestion(institute, { topicId: topic.id });
    await createQuestion(institute, { type: 'multi', correct: [0] });

    expect(await listIds({ topicId: topic.id, type: 'multi' })).toEqual([match.id]);
  });

  it('samples only questions that are not excluded', async () => {
    const [excluded, remaining] = await Promise.all([createQuestion(institute), createQuestion(institute)]);

    const response = await author.post('/questions/sample', {
      topicId: institute.topicId,
      count: 5,
      excludedIds: [excluded.id],
    });

    expect(response.body.items).toMatchObject([{ id: remaining.id }]);
  });
});

describe('moving and deleting', () => {
  it('moves questions to another topic', async () => {
    const [question, topic] = await Promise.all([createQuestion(institute), createTopic(author, 'Genetics')]);

    await author.post('/questions/move', { questionIds: [question.id], topicId: topic.id });

    expect(await listIds({ topicId: topic.id })).toEqual([question.id]);
  });

  it('keeps a question deleted when it is moved concurrently', async () => {
    const [question, topic] = await Promise.all([createQuestion(institute), createTopic(author, 'Genetics')]);

    await Promise.all([
      author.post('/questions/move', { questionIds: [question.id], topicId: topic.id }),
      admin.delete(`/questions/${question.id}`),
    ]);

    expect(await listIds({})).toEqual([]);
  });

  it('returns 409 for a question of a published exam', async () => {
    const exam = await createPublishedExam(institute);

    expect((await author.delete(`/questions/${exam.questionIds[0]}`)).status).toBe(409);
  });

  it('removes a deleted question from drafts', async () => {
    const exam = await createDraftExam(institute);

    await author.delete(`/questions/${exam.questionIds[0]}`);

    expect((await author.get(`/exams/${exam.id}`)).body.questionIds).toEqual([]);
  });

  it('keeps only the used questions of a selection', async () => {
    const [exam, unused] = await Promise.all([createPublishedExam(institute), createQuestion(institute)]);

    await author.post('/questions/delete', { questionIds: [...exam.questionIds, unused.id] });

    expect(await listIds({})).toEqual(exam.questionIds);
  });
});

describe('topics', () => {
  it('counts the questions of each topic', async () => {
    await Promise.all([createQuestion(institute), createTopic(author, 'Genetics')]);

    expect((await author.get('/topics')).body.items.map(({ questionCount }) => questionCount)).toEqual([
      1, 0,
    ]);
  });

  it('refuses a name that differs only in letter case', async () => {
    expect((await author.put(`/topics/${randomUUID()}`, { name: 'CELL BIOLOGY' })).body.code).toBe(
      'topic_exists',
    );
  });

  it('refuses to delete a topic that has questions', async () => {
    await createQuestion(institute);

    expect((await author.delete(`/topics/${institute.topicId}`)).body.code).toBe('topic_in_use');
  });
});
