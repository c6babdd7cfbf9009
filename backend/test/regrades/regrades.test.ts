import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  completeAttempt,
  createExam,
  createOpenAttempt,
  readResult,
  readReview,
  RIGHT,
  submitAttempt,
  WRONG,
} from '../attempts/attemptFactories.js';
import { buildQuestionBody, createInstitute } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const keyChange = { kind: 'key', questionVersion: 1, correct: WRONG };

async function createGradedAttempt(answer = WRONG, options = {}) {
  const setup = await createExam(server, options);
  return { ...setup, attempt: await completeAttempt(setup.candidate, setup.exam.id, [answer]) };
}

function requestRegrade({ author, exam, questions }, change: object, overrides = {}) {
  return author.post(`/exams/${exam.id}/regrades`, {
    id: randomUUID(),
    questionId: questions[0].id,
    change,
    ...overrides,
  });
}

async function readScore({ candidate, attempt }) {
  return (await readResult(candidate, attempt)).score;
}

describe('a preview', () => {
  const requestPreview = ({ author, exam, questions }) =>
    author.post(`/exams/${exam.id}/regrade-previews`, { questionId: questions[0].id, change: keyChange });

  it('counts the scores that would change', async () => {
    const setup = await createGradedAttempt(RIGHT);

    expect((await requestPreview(setup)).body).toMatchObject({
      changedCount: 1,
      increasedCount: 0,
      decreasedCount: 1,
    });
  });

  it('changes no score', async () => {
    const setup = await createGradedAttempt();

    await requestPreview(setup);

    expect(await readScore(setup)).toBe(0);
  });
});

describe('a regrade', () => {
  it('changes the score and records the previous one', async () => {
    const setup = await createGradedAttempt();

    await requestRegrade(setup, keyChange);

    expect(await readResult(setup.candidate, setup.attempt)).toMatchObject({
      score: 1,
      topicScores: [{ score: 1 }],
      scoreChanges: [{ previousScore: 0, score: 1, cause: 'regrade' }],
    });
  });

  it('shows the corrected key in the review', async () => {
    const setup = await createGradedAttempt();

    await requestRegrade(setup, keyChange);

    expect((await readReview(setup.candidate, setup.attempt)).questions).toMatchObject([
      { correct: WRONG, adjustment: 'regrade' },
    ]);
  });

  it('is recorded once, with who and when, when the request is repeated', async () => {
    const setup = await createGradedAttempt();
    const id = randomUUID();

    await Promise.all([1, 2].map(() => requestRegrade(setup, keyChange, { id }).expect(200)));

    expect((await setup.author.get(`/exams/${setup.exam.id}/corrections`)).body.items).toMatchObject([
      {
        answerTexts: ['Ribosome'],
        changedCount: 1,
        createdByName: setup.author.displayName,
        createdAt: server.clock.getInstant(0),
      },
    ]);
  });

  it('emails a candidate whose score changed', async () => {
    const setup = await createGradedAttempt();

    await requestRegrade(setup, keyChange);
    await server.runJobs();

    expect(server.sentMail).toContainEqual(
      expect.objectContaining({
        recipient: setup.candidate.email,
        body: expect.stringContaining('from 0 to 1'),
      }),
    );
  });

  it('accepts another fill-in answer', async () => {
    const question = { type: 'fill', stem: 'A [[1]]', options: [], correct: [['colour']] };
    const setup = await createGradedAttempt(['Color'], { questions: [question] });

    await requestRegrade(setup, { kind: 'acceptedAnswer', questionVersion: 1, blankIndex: 0, text: 'color' });

    expect(await readScore(setup)).toBe(1);
  });

  it('gives full marks to a candidate who skipped the question', async () => {
    const setup = await createGradedAttempt(null);

    await requestRegrade(setup, { kind: 'fullMarks' });

    expect(await readScore(setup)).toBe(1);
  });

  it('applies to an attempt that is submitted at the same time', async () => {
    const setup = await createOpenAttempt(server);

    await Promise.all([
      requestRegrade(setup, keyChange),
      submitAttempt(setup.candidate, setup.attempt, [WRONG]),
    ]);

    expect(await readScore(setup)).toBe(1);
  });

  it('applies to an attempt that pinned an earlier version', async () => {
    const setup = await createGradedAttempt();
    const edit = { version: 1, options: ['Vacuole', 'Mitochondrion', 'Ribosome'], correct: 2 };
    await setup.author.put(`/questions/${setup.questions[0].id}`, buildQuestionBody(setup.institute, edit));

    await requestRegrade(setup, { kind: 'key', questionVersion: 2, correct: 2 });

    expect(await readScore(setup)).toBe(1);
  });

  it('does not follow from editing the question', async () => {
    const setup = await createGradedAttempt();

    await setup.author.put(
      `/questions/${setup.questions[0].id}`,
      buildQuestionBody(setup.institute, { version: 1, correct: WRONG }),
    );

    expect(await readScore(setup)).toBe(0);
  });

  it.each([[9], [[0, 1]], [[['text']]]])(
    'refuses the key %j for a single-choice question',
    async (correct) => {
      const setup = await createExam(server);

      expect((await requestRegrade(setup, { ...keyChange, correct })).status).toBe(400);
    },
  );

  it('returns 404 for another institute', async () => {
    const setup = await createExam(server);
    const { author } = await createInstitute(server);

    expect((await requestRegrade({ ...setup, author }, keyChange)).status).toBe(404);
  });
});

describe('a mark override', () => {
  function requestOverride({ author, attempt, questions }, overrides = {}) {
    const request = {
      id: randomUUID(),
      questionId: questions[0].id,
      marks: 0.57,
      reason: 'Upheld on appeal',
      ...overrides,
    };
    return author.post(`/attempts/${attempt.id}/mark-overrides`, request);
  }

  it('sets the mark of one question', async () => {
    const setup = await createGradedAttempt();

    await requestOverride(setup);

    expect(await readScore(setup)).toBe(0.57);
  });

  it('leaves other attempts unchanged', async () => {
    const setup = await createGradedAttempt(WRONG, { maxAttempts: 2 });
    await requestOverride(setup);

    const attempt = await completeAttempt(setup.candidate, setup.exam.id, [WRONG]);

    expect(await readScore({ ...setup, attempt })).toBe(0);
  });

  it.each([
    ['a blank reason', { reason: ' ' }],
    ['marks above the maximum', { marks: 1.5 }],
  ])('refuses %s', async (_, overrides) => {
    expect((await requestOverride(await createGradedAttempt(), overrides)).status).toBe(400);
  });
});
