import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildChanges,
  createOpenAttempt,
  readAttempt,
  RIGHT,
  saveAnswers,
  WRONG,
} from './attemptFactories.js';

const server = setUpTestServer();

function saveProgress({ candidate, attempt }, overrides = {}) {
  const progress = { sequenceNumber: 1, currentQuestionIndex: 0, timePerQ: {}, bookmarks: [], ...overrides };
  return candidate.post(`/attempts/${attempt.id}/changes`, { answers: [], progress });
}

describe('answers', () => {
  it('ignores a change with a lower sequence number', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);
    await saveAnswers(candidate, attempt, [RIGHT], 5);

    await saveAnswers(candidate, attempt, [WRONG], 4);

    expect(Object.values((await readAttempt(candidate, attempt)).answers)).toEqual([RIGHT]);
  });

  it('clears an answer with null', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);
    await saveAnswers(candidate, attempt, [RIGHT], 1);

    await saveAnswers(candidate, attempt, [null], 2);

    expect((await readAttempt(candidate, attempt)).answers).toEqual({});
  });

  it('returns the highest stored sequence number with the attempt', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);

    await saveAnswers(candidate, attempt, [RIGHT], 1_900_000_000_000);

    expect((await readAttempt(candidate, attempt)).lastSequenceNumber).toBe(1_900_000_000_000);
  });

  it('names each invalid entry', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);
    const unknownQuestion = { questionId: randomUUID(), sequenceNumber: 1, answer: 0 };
    const answers = [...buildChanges(attempt, [RIGHT]), ...buildChanges(attempt, [7], 2), unknownQuestion];

    const response = await candidate.post(`/attempts/${attempt.id}/changes`, { answers });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fields)).toEqual(['answers.1', 'answers.2']);
  });

  it('stores nothing of a refused request', async () => {
    const { candidate, attempt } = await createOpenAttempt(server, { questions: [{}, {}] });

    await saveAnswers(candidate, attempt, [RIGHT, 7]);

    expect((await readAttempt(candidate, attempt)).answers).toEqual({});
  });

  it.each(['a\0b', '\uD800'])('refuses the text %j with 400', async (text) => {
    const fill = { type: 'fill', stem: 'A [[1]]', options: [], correct: [['cell']] };
    const { candidate, attempt } = await createOpenAttempt(server, { questions: [fill] });

    expect((await saveAnswers(candidate, attempt, [[text]])).status).toBe(400);
  });

  it('logs a long silence as an offline gap', async () => {
    const { admin, candidate, attempt } = await createOpenAttempt(server);
    server.clock.advanceSeconds(300);

    await saveAnswers(candidate, attempt, [RIGHT]);

    expect(await queryAsMember(server, admin, 'SELECT kind, duration_sec FROM attempt_events')).toEqual([
      { kind: 'offlineGap', duration_sec: 300 },
    ]);
  });
});

describe('progress', () => {
  it('keeps the progress with the highest sequence number', async () => {
    const setup = await createOpenAttempt(server, { questions: [{}, {}] });
    await saveProgress(setup, { sequenceNumber: 9, currentQuestionIndex: 1 });

    await saveProgress(setup, { sequenceNumber: 8, currentQuestionIndex: 0 });

    expect((await readAttempt(setup.candidate, setup.attempt)).currentQuestionIndex).toBe(1);
  });

  it('caps time per question at the elapsed time', async () => {
    const setup = await createOpenAttempt(server);
    const questionId = setup.questions[0].id;
    server.clock.advanceSeconds(40);

    await saveProgress(setup, { timePerQ: { [questionId]: 3600 } });

    expect((await readAttempt(setup.candidate, setup.attempt)).timePerQ).toEqual({ [questionId]: 40 });
  });

  it('stores bookmarks when allowBookmark is true', async () => {
    const setup = await createOpenAttempt(server, { allowBookmark: true });
    const bookmarks = [setup.questions[0].id];

    await saveProgress(setup, { bookmarks });

    expect((await readAttempt(setup.candidate, setup.attempt)).bookmarks).toEqual(bookmarks);
  });

  it('returns 403 for bookmarks when allowBookmark is false', async () => {
    const setup = await createOpenAttempt(server);

    expect((await saveProgress(setup, { bookmarks: [setup.questions[0].id] })).status).toBe(403);
  });

  it('returns 400 for a question index out of range', async () => {
    const setup = await createOpenAttempt(server);

    expect((await saveProgress(setup, { currentQuestionIndex: 1 })).status).toBe(400);
  });
});
