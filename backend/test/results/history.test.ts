import { describe, expect, it } from 'vitest';
import { highlightTopics } from '../../src/modules/results/ranking.js';
import {
  completeAttempt,
  createExam,
  createOpenAttempt,
  RIGHT,
  startAttempt,
  WRONG,
} from '../attempts/attemptFactories.js';
import { createInstitute, createPublishedExam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { insertPaperExam, insertSheet } from './sheetFactories.js';

const server = setUpTestServer();

async function createMixedResults(sheetOptions = { score: 15 }) {
  const setup = await createExam(server);
  await completeAttempt(setup.candidate, setup.exam.id, [RIGHT]);
  server.clock.advanceSeconds(60);
  const paperExam = await insertPaperExam(setup.institute);
  await insertSheet(setup.institute, paperExam.id, setup.candidate, sheetOptions);
  return { ...setup, paperExam };
}

describe('the result list', () => {
  it('has online and paper results, newest first', async () => {
    const { candidate } = await createMixedResults();

    expect((await candidate.get('/my/results')).body.items).toMatchObject([
      { kind: 'paper', examTitle: 'Algebra paper', score: 15, totalMarks: 20, percent: 75 },
      { kind: 'online', examTitle: 'Biology test', score: 1, totalMarks: 1, percent: 100 },
    ]);
  });

  it('continues from the cursor', async () => {
    const { candidate } = await createMixedResults();
    const { nextCursor } = (await candidate.get('/my/results?limit=1')).body;

    const response = await candidate.get(`/my/results?limit=1&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ kind: 'online' }], nextCursor: null });
  });

  it('hides held paper marks', async () => {
    const { candidate } = await createMixedResults({ score: 15, isHeld: true });

    expect((await candidate.get('/my/results')).body.items[0]).toMatchObject({ score: null, percent: null });
  });

  it('leaves out an attempt in its grace period', async () => {
    const { candidate } = await createOpenAttempt(server);
    server.clock.advanceSeconds(31 * 60);
    await server.runJobs();

    expect((await candidate.get('/my/results')).body.items).toEqual([]);
  });

  it("is not shown to another institute's author", async () => {
    const { candidate } = await createMixedResults();
    const { author } = await createInstitute(server);

    expect((await author.get(`/members/${candidate.id}/results`)).status).toBe(404);
  });
});

describe('performance', () => {
  it('has a trend from oldest to newest', async () => {
    const { candidate } = await createMixedResults();

    expect((await candidate.get('/my/performance')).body).toMatchObject({
      averagePercent: 87.5,
      trend: [{ percent: 100 }, { percent: 75 }],
    });
  });

  it('counts the best attempt of an exam', async () => {
    const { author, candidate, exam } = await createExam(server, { maxAttempts: 2 });
    await completeAttempt(candidate, exam.id, [RIGHT]);
    await completeAttempt(candidate, exam.id, [WRONG]);

    expect((await author.get(`/members/${candidate.id}/performance`)).body.trend).toMatchObject([
      { percent: 100 },
    ]);
  });

  it('puts no topic among both the strongest and the weakest', () => {
    const topics = [90, 60, 30].map((percent) => ({ topicId: `${percent}`, percent }));

    expect(highlightTopics(topics)).toEqual({
      strongestTopics: topics.slice(0, 2),
      weakestTopics: topics.slice(2),
    });
  });
});

describe("the candidate's exams", () => {
  it('are ordered by open attempt, next to close, then closed', async () => {
    const institute = await createInstitute(server);
    const publish = (title: string, closesMin: number) =>
      createPublishedExam(institute, { title, closesAt: server.clock.getInstant(closesMin) });
    const [sitting] = await Promise.all([
      publish('Sitting', 300),
      publish('Later', 200),
      publish('Sooner', 100),
      publish('Closed', 1),
    ]);
    await startAttempt(institute.candidate, sitting.id);
    server.clock.advanceSeconds(120);

    const { items } = (await institute.candidate.get('/my/exams')).body;

    expect(items.map(({ title }) => title)).toEqual(['Sitting', 'Sooner', 'Later', 'Closed']);
  });

  it('state the rules and availability by the server clock', async () => {
    const { candidate, exam } = await createExam(server, {
      questions: [{}, { marks: 2.5 }],
      passPercent: 40,
      negativeMarkPercent: 25,
    });

    expect((await candidate.get(`/my/exams/${exam.id}`)).body).toMatchObject({
      serverTime: server.clock.getInstant(0),
      availability: 'open',
      canStart: true,
      canLearn: false,
      questionCount: 2,
      totalMarks: 3.5,
      passPercent: 40,
      negativeMarkPercent: 25,
    });
  });

  it('have the best result once every attempt is used', async () => {
    const { candidate, exam } = await createExam(server);
    const attempt = await completeAttempt(candidate, exam.id, [RIGHT]);

    expect((await candidate.get(`/my/exams/${exam.id}`)).body).toMatchObject({
      canStart: false,
      bestResult: { attemptId: attempt.id, percent: 100 },
    });
  });

  it('show a sheet with held marks as in correction', async () => {
    const { candidate, paperExam } = await createMixedResults({ score: 15, isHeld: true });

    expect((await candidate.get(`/my/exams/${paperExam.id}`)).body).toMatchObject({
      totalMarks: 20,
      sheet: { state: 'inCorrection' },
    });
  });
});
