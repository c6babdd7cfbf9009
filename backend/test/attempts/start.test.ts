import { describe, expect, it } from 'vitest';
import { createSecondSession } from '../../dev/memberClients.js';
import { buildQuestionBody, createDraftExam, createInstitute, queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  completeAttempt,
  createExam,
  createOpenAttempt,
  readAttempt,
  readResult,
  requestStart,
  RIGHT,
  saveAnswers,
  startAttempt,
  submitAttempt,
} from './attemptFactories.js';

const server = setUpTestServer();

describe('starting', () => {
  it('returns the questions and the full duration', async () => {
    const { attempt } = await createOpenAttempt(server);

    expect(attempt).toMatchObject({
      state: 'inProgress',
      remainingSec: 1800,
      questions: [{ type: 'single', options: ['Ribosome', 'Mitochondrion', 'Vacuole'], marks: 1 }],
    });
  });

  it('grants the full duration shortly before the exam closes', async () => {
    const { attempt } = await createOpenAttempt(server, {
      durationMin: 60,
      closesAt: server.clock.getInstant(10),
    });

    expect(attempt.remainingSec).toBe(3600);
  });

  it('creates one attempt for concurrent requests', async () => {
    const { candidate, exam } = await createExam(server, { maxAttempts: 5 });

    const started = await Promise.all([1, 2, 3, 4].map(() => startAttempt(candidate, exam.id)));

    expect(new Set(started.map(({ id }) => id)).size).toBe(1);
  });

  it('creates no attempt when a finalized ID is repeated', async () => {
    const { candidate, exam } = await createExam(server, { maxAttempts: 2 });
    const { id } = await completeAttempt(candidate, exam.id);

    expect(await startAttempt(candidate, exam.id, { id })).toMatchObject({ id, state: 'submitted' });
  });

  it('refuses before opensAt', async () => {
    const { candidate, exam } = await createExam(server, { opensAt: server.clock.getInstant(1) });

    expect(await requestStart(candidate, exam.id)).toMatchObject({
      status: 409,
      body: { code: 'exam_not_open' },
    });
  });

  it('refuses from closesAt', async () => {
    const { candidate, exam } = await createExam(server);
    server.clock.advanceSeconds(120 * 60);

    expect(await requestStart(candidate, exam.id)).toMatchObject({
      status: 409,
      body: { code: 'exam_closed' },
    });
  });

  it('refuses once maxAttempts are used', async () => {
    const { candidate, exam } = await createExam(server, { maxAttempts: 2 });
    await completeAttempt(candidate, exam.id);
    await completeAttempt(candidate, exam.id);

    expect((await requestStart(candidate, exam.id)).body.code).toBe('attempt_limit_reached');
  });

  it('starts the next attempt when the previous one is past its grace period', async () => {
    const { candidate, exam, attempt } = await createOpenAttempt(server, { maxAttempts: 2 });
    server.clock.advanceSeconds(41 * 60);

    expect((await startAttempt(candidate, exam.id)).id).not.toBe(attempt.id);
  });

  it('returns 404 for a draft', async () => {
    const institute = await createInstitute(server);
    const exam = await createDraftExam(institute);

    expect((await requestStart(institute.candidate, exam.id)).status).toBe(404);
  });

  it('keeps the question version that the attempt started with', async () => {
    const { institute, author, candidate, attempt, questions } = await createOpenAttempt(server);
    await author
      .put(
        `/questions/${questions[0].id}`,
        buildQuestionBody(institute, { version: 1, correct: 2, marks: 5 }),
      )
      .expect(200);

    await submitAttempt(candidate, attempt, [RIGHT]);

    expect(await readResult(candidate, attempt)).toMatchObject({ score: 1, totalMarks: 1 });
  });
});

describe('a second phone', () => {
  async function takeOverAttempt(options = {}) {
    const setup = await createOpenAttempt(server, options);
    const secondPhone = await createSecondSession(server, setup.candidate);
    return { ...setup, secondPhone, takenOver: await startAttempt(secondPhone, setup.exam.id) };
  }

  it('takes over the open attempt with the next deviceEpoch', async () => {
    const { attempt, takenOver } = await takeOverAttempt();

    expect(takenOver).toMatchObject({ id: attempt.id, deviceEpoch: attempt.deviceEpoch + 1 });
  });

  it('is logged', async () => {
    const { admin } = await takeOverAttempt();

    expect(await queryAsMember(server, admin, 'SELECT kind FROM attempt_events')).toEqual([
      { kind: 'deviceSwitch' },
    ]);
  });

  it('does not take over by reading the attempt', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);

    const read = await readAttempt(await createSecondSession(server, candidate), attempt);

    expect(read.deviceEpoch).toBe(attempt.deviceEpoch);
  });

  it('sees the same shuffled order', async () => {
    const options = { questions: [{}, {}, {}, {}], shuffleQuestions: true, shuffleOptions: true };

    const { attempt, takenOver } = await takeOverAttempt(options);

    expect(takenOver.questions).toEqual(attempt.questions);
  });

  it('leaves the first phone able to deliver its queue', async () => {
    const { candidate, attempt } = await takeOverAttempt();

    await saveAnswers(candidate, attempt, [RIGHT]).expect(200);

    expect(Object.values((await readAttempt(candidate, attempt)).answers)).toEqual([RIGHT]);
  });

  it('makes a submit of the first phone fail with 409', async () => {
    const { candidate, attempt } = await takeOverAttempt();

    expect(await submitAttempt(candidate, attempt)).toMatchObject({
      status: 409,
      body: { code: 'device_superseded' },
    });
  });

  it('keeps the answers of that refused submit', async () => {
    const { candidate, secondPhone, attempt, takenOver } = await takeOverAttempt();
    await submitAttempt(candidate, attempt, [RIGHT]);

    await submitAttempt(secondPhone, takenOver);

    expect((await readResult(candidate, attempt)).score).toBe(1);
  });

  it("cannot claim another candidate's attempt ID", async () => {
    const { attempt } = await createOpenAttempt(server);
    const other = await createExam(server);

    expect((await requestStart(other.candidate, other.exam.id, { id: attempt.id })).status).toBe(409);
  });
});
