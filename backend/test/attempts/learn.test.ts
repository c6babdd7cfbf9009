import { expect, it } from 'vitest';
import { buildQuestionBody } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  completeAttempt,
  createExam,
  requestStart,
  RIGHT,
  startAttempt,
  submitAttempt,
  WRONG,
} from './attemptFactories.js';

const server = setUpTestServer();

async function createLearnAttempt(options = {}) {
  const setup = await createExam(server, { learnModeAvailability: 'always', ...options });
  const attempt = await startAttempt(setup.candidate, setup.exam.id, { mode: 'learn' });
  const revealCard = (body = {}) =>
    setup.candidate.post(`/attempts/${attempt.id}/questions/${attempt.questions[0].id}/reveal`, body);
  return { ...setup, attempt, revealCard };
}

it('has no timer', async () => {
  const { attempt } = await createLearnAttempt();

  expect(attempt.remainingSec).toBeNull();
});

it('reveals the flash card and the key', async () => {
  const { revealCard } = await createLearnAttempt();

  expect((await revealCard()).body).toMatchObject({
    correct: RIGHT,
    flashCard: 'Mitochondria release energy.',
  });
});

it('checks an answer without negative marking', async () => {
  const { revealCard } = await createLearnAttempt({ negativeMarkPercent: 50 });

  expect((await revealCard({ answer: WRONG })).body).toMatchObject({ outcome: 'incorrect', awardedMarks: 0 });
});

it('reveals the key in display order', async () => {
  const { attempt, revealCard } = await createLearnAttempt({ shuffleOptions: true });

  expect(attempt.questions[0].options[(await revealCard()).body.correct]).toBe('Mitochondrion');
});

it('stays available after the exam closes', async () => {
  const { revealCard } = await createLearnAttempt();
  server.clock.advanceSeconds(24 * 3600);

  expect((await revealCard()).status).toBe(200);
});

it('stops revealing once an exam-mode attempt is open', async () => {
  const { candidate, exam, revealCard } = await createLearnAttempt();
  await startAttempt(candidate, exam.id);

  expect((await revealCard()).status).toBe(403);
});

it('opens after release when learnModeAvailability is afterRelease', async () => {
  const { candidate, exam } = await createExam(server);
  await completeAttempt(candidate, exam.id);

  expect((await requestStart(candidate, exam.id, { mode: 'learn' })).status).toBe(200);
});

it('is refused after release when learnModeAvailability is never', async () => {
  const { candidate, exam } = await createExam(server, { learnModeAvailability: 'never' });
  await completeAttempt(candidate, exam.id);

  expect((await requestStart(candidate, exam.id, { mode: 'learn' })).status).toBe(403);
});

it('shows an edited question in the next session', async () => {
  const { institute, author, candidate, exam, questions } = await createLearnAttempt();
  await author.put(
    `/questions/${questions[0].id}`,
    buildQuestionBody(institute, { version: 1, stem: 'Edited' }),
  );

  const next = await startAttempt(candidate, exam.id, { mode: 'learn' });

  expect(next.questions[0].stem).toBe('Edited');
});

it('is never listed as a result', async () => {
  const { candidate, attempt } = await createLearnAttempt();

  await submitAttempt(candidate, attempt, [RIGHT]).expect(200);

  expect((await candidate.get('/my/results')).body.items).toEqual([]);
});
