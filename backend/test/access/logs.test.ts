import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { saveAnswers, startAttempt } from '../../dev/attemptClient.js';
import { createInstitute, createPublishedExam, createQuestion } from '../support/factories.js';
import { requestCode } from '../support/signIn.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

it('logs no token, code, password or answer', async () => {
  const institute = await createInstitute(server);
  const { candidate } = institute;
  const question = await createQuestion(institute, {
    type: 'fill',
    stem: '[[1]]',
    options: [],
    correct: [['key']],
  });
  const exam = await createPublishedExam(institute, { questionIds: [question.id] });
  const code = await requestCode(server, candidate.email);

  const { token } = await requireBody(
    server.anonymous.post('/auth/code/verify', { email: candidate.email, code }),
  );
  await requireBody(candidate.put('/me/password', { password: 'secret password' }));
  await server.anonymous.post('/auth/login').type('json').send('{"password": "secret password"');
  await requireBody(saveAnswers(candidate, await startAttempt(candidate, exam.id), [['secret answer']], 1));

  expect(server.logLines).not.toEqual([]);
  expect(server.logLines.join('')).not.toMatch(
    new RegExp(`secret|${token}|${candidate.token}|\\b${code}\\b`),
  );
});

it('logs a failed query without its parameter values', async () => {
  const { database, logger } = server.dependencies;
  const error = await database.owner
    .execute(sql`SELECT ${'secret answer'} FROM missing_table`)
    .catch((reason) => reason);

  logger.error({ error }, 'job failed');

  expect(server.logLines).toEqual([expect.not.stringContaining('secret')]);
});
