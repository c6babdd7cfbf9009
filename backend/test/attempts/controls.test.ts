import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMember, createInstitute, createPublishedExam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  completeAttempt,
  createExam,
  createOpenAttempt,
  readAttempt,
  readResult,
  requestStart,
  RIGHT,
  startAttempt,
  submitAttempt,
} from './attemptFactories.js';

const server = setUpTestServer();

describe('added time', () => {
  it('reaches a running attempt with a newer timerVersion', async () => {
    const { admin, candidate, exam, attempt } = await createOpenAttempt(server);

    await admin.post(`/exams/${exam.id}/time-grants`, { id: randomUUID(), addedMin: 5 });

    expect((await candidate.get(`/attempts/${attempt.id}/status`)).body).toMatchObject({
      remainingSec: 35 * 60,
      timerVersion: attempt.timerVersion + 1,
    });
  });

  it('is added once when the grant is retried concurrently', async () => {
    const { admin, candidate, exam, attempt } = await createOpenAttempt(server);
    const grant = { id: randomUUID(), addedMin: 5 };

    await Promise.all([1, 2, 3].map(() => admin.post(`/exams/${exam.id}/time-grants`, grant)));

    expect((await readAttempt(candidate, attempt)).remainingSec).toBe(35 * 60);
  });

  it('unlocks a phone that reached zero while offline', async () => {
    const { admin, candidate, exam, attempt } = await createOpenAttempt(server);
    server.clock.advanceSeconds(33 * 60);
    await server.runJobs();
    await admin.post(`/exams/${exam.id}/time-grants`, { id: randomUUID(), addedMin: 5 });

    const response = await submitAttempt(candidate, attempt, [], { reason: 'timeout' });

    expect(response.body).toMatchObject({ state: 'inProgress', remainingSec: 300, finalizedAt: null });
  });
});

it('keeps all extra time past the closing time', async () => {
  const { admin, candidate, exam } = await createExam(server, { closesAt: server.clock.getInstant(30) });
  await admin.put(`/exams/${exam.id}/accommodations/${candidate.id}`, {
    extraTimeMin: 15,
    isProctoringWaived: false,
  });
  const attempt = await startAttempt(candidate, exam.id);
  server.clock.advanceSeconds(44 * 60);
  await server.runJobs();

  await submitAttempt(candidate, attempt, [RIGHT]);

  expect(await readResult(candidate, attempt)).toMatchObject({ state: 'submitted', score: 1 });
});

it('counts answers still on the phone after an administrator ends the attempt', async () => {
  const { admin, candidate, attempt } = await createOpenAttempt(server);
  await admin.post(`/attempts/${attempt.id}/end`);
  server.clock.advanceSeconds(60);

  await submitAttempt(candidate, attempt, [RIGHT]);

  expect(await readResult(candidate, attempt)).toMatchObject({ state: 'expired', score: 1 });
});

it('allows one more attempt for a repeated attempt grant', async () => {
  const { admin, candidate, exam } = await createExam(server);
  await completeAttempt(candidate, exam.id);
  const grant = { id: randomUUID(), memberId: candidate.id };
  await admin.post(`/exams/${exam.id}/attempt-grants`, grant);
  await admin.post(`/exams/${exam.id}/attempt-grants`, grant);

  await completeAttempt(candidate, exam.id);

  expect((await requestStart(candidate, exam.id)).body.code).toBe('attempt_limit_reached');
});

describe('a 15-minute outage at the deadline', () => {
  async function submitAfterOutage() {
    const institute = await createInstitute(server);
    const candidates = [institute.candidate, await addMember(institute)];
    const exam = await createPublishedExam(institute, {
      candidateIds: candidates.map(({ id }) => id),
      answerRelease: 'afterClose',
    });
    const attempts = await Promise.all(candidates.map((candidate) => startAttempt(candidate, exam.id)));
    server.clock.advanceSeconds(45 * 60);
    await server.runJobs();
    await Promise.all(
      candidates.map((candidate, index) =>
        submitAttempt(candidate, attempts[index], [RIGHT], { reason: 'timeout' }),
      ),
    );
    return { ...institute, exam, attempts };
  }

  it('shows the administrator each late answer', async () => {
    const { admin, attempts } = await submitAfterOutage();

    const response = await admin.get(`/attempts/${attempts[0].id}/late-changes`);

    expect(response.body.items).toMatchObject([{ answerTexts: ['Mitochondrion'], wasKeyReleased: false }]);
  });

  it('counts all answers after one action', async () => {
    const { admin, exam, attempts } = await submitAfterOutage();

    await admin.post(`/exams/${exam.id}/late-changes/accept`, {});

    const results = await Promise.all(attempts.map((attempt) => readResult(admin, attempt)));
    const expected = {
      score: 1,
      lateChangeCount: 0,
      scoreChanges: [{ previousScore: 0, cause: 'lateChanges' }],
    };
    expect(results).toMatchObject([expected, expected]);
  });
});
