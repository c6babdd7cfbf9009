import { describe, expect, it } from 'vitest';
import { createSecondSession } from '../../dev/memberClients.js';
import { queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  buildChanges,
  createOpenAttempt,
  readAttempt,
  readResult,
  RIGHT,
  saveAnswers,
  submitAttempt,
  WRONG,
} from './attemptFactories.js';

const server = setUpTestServer();

describe('submitting', () => {
  it('scores the answers that the submit carries', async () => {
    const { candidate, attempt } = await createOpenAttempt(server, { questions: [{}, {}, {}] });

    await submitAttempt(candidate, attempt, [RIGHT, RIGHT, WRONG]);

    expect(await readResult(candidate, attempt)).toMatchObject({
      state: 'submitted',
      score: 2,
      totalMarks: 3,
      percent: 66.67,
    });
  });

  it('returns one outcome to concurrent submits', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);

    const responses = await Promise.all([1, 2, 3].map(() => submitAttempt(candidate, attempt, [RIGHT])));

    for (const { body } of responses) {
      expect(body).toMatchObject({
        state: 'submitted',
        timerVersion: attempt.timerVersion + 1,
        lateChangeCount: 0,
      });
    }
  });

  it('keeps the attempt open when a fast device clock causes a timeout', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);
    server.clock.advanceSeconds(60);

    const response = await submitAttempt(candidate, attempt, [], {
      reason: 'timeout',
      localSubmittedAt: server.clock.getInstant(60),
    });

    expect(response.body).toMatchObject({ state: 'inProgress', remainingSec: 1740, finalizedAt: null });
  });

  it('grants no time for a localSubmittedAt before the deadline', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);
    server.clock.advanceSeconds(60 * 60);

    await submitAttempt(candidate, attempt, [RIGHT], { localSubmittedAt: server.clock.getInstant(-59) });

    expect((await readResult(candidate, attempt)).score).toBe(0);
  });
});

describe('at the deadline', () => {
  async function createExpiredAttempt() {
    const setup = await createOpenAttempt(server, { questions: [{}, {}] });
    await saveAnswers(setup.candidate, setup.attempt, [RIGHT]);
    server.clock.advanceSeconds(30 * 60);
    await server.runJobs();
    return setup;
  }

  it('expires and scores the attempt without the app', async () => {
    const { admin } = await createExpiredAttempt();

    expect(await queryAsMember(server, admin, 'SELECT state, score::float FROM attempts')).toEqual([
      { state: 'expired', score: 1 },
    ]);
  });

  it('shows no score during the grace period', async () => {
    const { candidate, attempt } = await createExpiredAttempt();

    expect((await candidate.get(`/attempts/${attempt.id}/result`)).body.code).toBe('attempt_not_finalized');
  });

  it('counts a submit that arrives 10 minutes later', async () => {
    const { candidate, attempt } = await createExpiredAttempt();
    server.clock.advanceSeconds(10 * 60);

    await submitAttempt(candidate, attempt, [RIGHT, RIGHT]);

    expect(await readResult(candidate, attempt)).toMatchObject({
      state: 'expired',
      score: 2,
      elapsedSec: 1800,
    });
  });

  it('logs the delay of that submit', async () => {
    const { admin, candidate, attempt } = await createExpiredAttempt();
    server.clock.advanceSeconds(90);

    await submitAttempt(candidate, attempt);

    const statement = "SELECT duration_sec FROM attempt_events WHERE kind = 'lateArrival'";
    expect(await queryAsMember(server, admin, statement)).toEqual([{ duration_sec: 90 }]);
  });

  it('finalizes by itself after the grace period, with the changes that arrived in it', async () => {
    const { admin, candidate, attempt } = await createExpiredAttempt();
    await saveAnswers(candidate, attempt, [RIGHT, RIGHT]);
    server.clock.advanceSeconds(10 * 60 + 1);

    await server.runJobs();

    const statement = 'SELECT score::float FROM attempts WHERE finalized_at IS NOT NULL';
    expect(await queryAsMember(server, admin, statement)).toEqual([{ score: 2 }]);
  });
});

describe('after finalization', () => {
  async function answerAfterSubmit() {
    const setup = await createOpenAttempt(server);
    const secondPhone = await createSecondSession(server, setup.candidate);
    await submitAttempt(setup.candidate, setup.attempt, [WRONG]);
    return { ...setup, response: await saveAnswers(secondPhone, setup.attempt, [RIGHT], 2) };
  }

  it('tells a phone that keeps answering that its change was stored apart', async () => {
    const { response } = await answerAfterSubmit();

    expect(response).toMatchObject({ status: 200, body: { state: 'submitted', lateChangeCount: 1 } });
  });

  it('leaves the score unchanged', async () => {
    const { candidate, attempt } = await answerAfterSubmit();

    expect((await readResult(candidate, attempt)).score).toBe(0);
  });

  it('records that the key had been released', async () => {
    const { admin } = await answerAfterSubmit();

    expect(await queryAsMember(server, admin, 'SELECT was_key_released FROM late_changes')).toEqual([
      { was_key_released: true },
    ]);
  });

  it('stores apart the changes of a repeated submit', async () => {
    const { candidate, attempt } = await createOpenAttempt(server);
    await submitAttempt(candidate, attempt, [WRONG]);

    await submitAttempt(candidate, attempt, [], { answers: buildChanges(attempt, [RIGHT], 2) });

    expect(await readAttempt(candidate, attempt)).toMatchObject({
      lateChangeCount: 1,
      answers: { [attempt.questions[0].id]: WRONG },
    });
  });
});
