import { describe, expect, it } from 'vitest';
import { addMember, createInstitute, createPublishedExam, queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  completeAttempt,
  createExam,
  createOpenAttempt,
  readResult,
  requestStart,
  RIGHT,
  saveAnswers,
  startAttempt,
  submitAttempt,
} from './attemptFactories.js';

const server = setUpTestServer();

const secretQuestion = {
  type: 'fill',
  stem: 'The [[1]] makes ATP.',
  options: [],
  correct: [['SECRET key']],
  explanation: 'SECRET explanation with $x_{SECRET}$',
  flashCard: 'SECRET card',
};

function requestCandidateRoutes(candidate, examId: string, attempt) {
  const path = `/attempts/${attempt.id}`;
  return Promise.all([
    ...['', '/status', '/result', '/review'].map((suffix) => candidate.get(path + suffix)),
    ...['/my/exams', `/my/exams/${examId}`, '/my/results', '/my/performance'].map((route) =>
      candidate.get(route),
    ),
    candidate.post(`${path}/questions/${attempt.questions[0].id}/reveal`),
    saveAnswers(candidate, attempt, [['a', 'b']]),
    requestStart(candidate, examId),
    requestStart(candidate, examId, { mode: 'learn' }),
  ]);
}

describe('before release', () => {
  it('no route returns a key during the attempt', async () => {
    const { candidate, exam, attempt } = await createOpenAttempt(server, {
      questions: [secretQuestion],
      learnModeAvailability: 'always',
    });

    const responses = await requestCandidateRoutes(candidate, exam.id, attempt);

    expect(responses.map(({ text }) => text).join()).not.toContain('SECRET');
  });

  it('no route returns a key after submitting a formal exam', async () => {
    const { candidate, exam } = await createExam(server, {
      questions: [secretQuestion],
      answerRelease: 'afterClose',
    });
    const attempt = await completeAttempt(candidate, exam.id);

    const responses = await requestCandidateRoutes(candidate, exam.id, attempt);

    expect(responses.map(({ text }) => text).join()).not.toContain('SECRET');
  });

  it('the result has no outcome per question, and says when review opens', async () => {
    const { candidate, exam } = await createExam(server, { answerRelease: 'afterClose' });

    const result = await readResult(candidate, await completeAttempt(candidate, exam.id, [RIGHT]));

    expect(result).toMatchObject({
      questions: [{ outcome: null }],
      release: { isReleased: false, waitingFor: 'examClose', releasesAt: exam.closesAt },
    });
  });

  it('review is refused while attempts remain', async () => {
    const { candidate, exam } = await createExam(server, { maxAttempts: 2 });
    const attempt = await completeAttempt(candidate, exam.id);

    expect((await candidate.get(`/attempts/${attempt.id}/review`)).body.code).toBe('answers_not_released');
  });
});

describe('a formal exam that has closed', () => {
  async function closeWithOpenAttempt() {
    const institute = await createInstitute(server);
    const { candidate } = institute;
    const classmate = await addMember(institute);
    const exam = await createPublishedExam(institute, {
      answerRelease: 'afterClose',
      closesAt: server.clock.getInstant(10),
      candidateIds: [candidate.id, classmate.id],
    });
    const attempt = await completeAttempt(candidate, exam.id);
    const openAttempt = await startAttempt(classmate, exam.id);
    server.clock.advanceSeconds(11 * 60);
    return { candidate, classmate, attempt, openAttempt };
  }

  it("waits for another candidate's open attempt", async () => {
    const { candidate, attempt } = await closeWithOpenAttempt();

    expect((await readResult(candidate, attempt)).release.waitingFor).toBe('otherAttempts');
  });

  it('releases when the last attempt is finalized', async () => {
    const { candidate, classmate, attempt, openAttempt } = await closeWithOpenAttempt();

    await submitAttempt(classmate, openAttempt);

    expect((await candidate.get(`/attempts/${attempt.id}/review`)).status).toBe(200);
  });
});

describe('routes', () => {
  it.each([
    ['get', ''],
    ['get', '/status'],
    ['get', '/result'],
    ['get', '/review'],
    ['post', '/pause'],
  ])("%s /attempts/:id%s returns 404 for another candidate's attempt", async (method, suffix) => {
    const { institute, attempt } = await createOpenAttempt(server);
    const classmate = await addMember(institute);

    expect((await classmate[method](`/attempts/${attempt.id}${suffix}`)).status).toBe(404);
  });

  it("refuses changes to another candidate's attempt", async () => {
    const { institute, attempt } = await createOpenAttempt(server);

    expect((await saveAnswers(await addMember(institute), attempt, [RIGHT])).status).toBe(404);
  });

  it('refuses a start by a candidate who is not assigned', async () => {
    const { institute, exam } = await createExam(server);

    expect((await requestStart(await addMember(institute), exam.id)).status).toBe(404);
  });

  it("hides a review from another institute's administrator", async () => {
    const { attempt } = await createOpenAttempt(server);
    const { admin } = await createInstitute(server);

    expect((await admin.get(`/attempts/${attempt.id}/review`)).status).toBe(404);
  });
});

describe('the database alone', () => {
  async function createSitting() {
    const setup = await createExam(server);
    const attempt = await completeAttempt(setup.candidate, setup.exam.id, [null]);
    await saveAnswers(setup.candidate, attempt, [RIGHT], 2);
    const regrade = { id: attempt.id, questionId: setup.questions[0].id, change: { kind: 'fullMarks' } };
    await setup.author.post(`/exams/${setup.exam.id}/regrades`, regrade).expect(200);
    return { ...setup, attempt };
  }

  const tables = [
    'attempts',
    'attempt_answers',
    'late_changes',
    'attempt_events',
    'corrections',
    'score_changes',
  ];
  const selectVisibleTables = tables
    .map((table) => `SELECT '${table}' AS name FROM ${table}`)
    .join(' UNION ');

  it('shows every table to the administrator', async () => {
    const { admin } = await createSitting();

    expect(await queryAsMember(server, admin, selectVisibleTables)).toHaveLength(tables.length);
  });

  it.each(['candidate', 'examiner'])('shows no row to another member with role %s', async (role) => {
    const { institute } = await createSitting();

    expect(await queryAsMember(server, await addMember(institute, role), selectVisibleTables)).toEqual([]);
  });

  it("shows no row to another institute's administrator", async () => {
    await createSitting();
    const { admin } = await createInstitute(server);

    expect(await queryAsMember(server, admin, selectVisibleTables)).toEqual([]);
  });

  it.each(['question_versions', 'corrections'])('hides the keys in %s from the candidate', async (table) => {
    const { candidate } = await createSitting();

    expect(await queryAsMember(server, candidate, `SELECT 1 FROM ${table}`)).toEqual([]);
  });

  it("refuses an answer in another candidate's attempt", async () => {
    const { institute, attempt } = await createOpenAttempt(server);
    const classmate = await addMember(institute);
    const values = [institute.id, classmate.id, attempt.id, attempt.questions[0].id]
      .map((id) => `'${id}'`)
      .join();

    const insertion = queryAsMember(
      server,
      classmate,
      `INSERT INTO attempt_answers VALUES (${values}, 1, '0')`,
    );

    await expect(insertion).rejects.toMatchObject({ cause: { constraint: 'attempt_answers_attempt_fk' } });
  });
});
