import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient, requireBody } from '../../dev/apiClient.js';
import { saveAnswers, startAttempt } from '../../dev/attemptClient.js';
import { hashToken } from '../../src/modules/accounts/tokens.js';
import { trySaveRoutinely } from '../../src/modules/attempts/routineSave.js';
import { addMember, createInstitute, createPublishedExam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let institute, candidate, attempt;

beforeEach(async () => {
  institute = await createInstitute(server);
  candidate = institute.candidate;
  attempt = await startAttempt(candidate, (await createPublishedExam(institute, { durationMin: 3 })).id);
  await requireBody(saveAnswers(candidate, attempt, [0], 1));
});

function trySave(token) {
  const context = {
    dependencies: server.dependencies,
    tokenHash: hashToken(token),
    now: server.clock.getTime(),
  };
  return trySaveRoutinely(context, attempt.id, {
    answers: [{ questionId: attempt.questions[0].id, sequenceNumber: 2, answer: 2 }],
  });
}

const readStoredAnswers = async () =>
  Object.values((await requireBody(candidate.get(`/attempts/${attempt.id}`))).answers);

describe('the single-statement save', () => {
  it("stores the candidate's answer", async () => {
    await trySave(candidate.token);

    expect(await readStoredAnswers()).toEqual([2]);
  });

  it.each([
    ['an unknown token', async () => 'unknown'],
    ['another candidate', async () => (await addMember(institute)).token],
    ['an administrator', async () => institute.admin.token],
  ])('stores nothing for %s', async (_, getToken) => {
    await trySave(await getToken());

    expect(await readStoredAnswers()).toEqual([0]);
  });

  it('leaves no session context on the connection', async () => {
    await trySave(candidate.token);

    expect((await server.dependencies.database.requestPool.query('SELECT id FROM attempts')).rows).toEqual(
      [],
    );
  });

  it('declines after a gap that must be logged', async () => {
    server.clock.advanceSeconds(121);

    expect(await trySave(candidate.token)).toBeUndefined();
  });

  it('declines at the deadline', async () => {
    server.clock.advanceSeconds(100);
    await trySave(candidate.token);
    server.clock.advanceSeconds(80);

    expect(await trySave(candidate.token)).toBeUndefined();
  });

  it('does not report an invalid answer to an unknown token', async () => {
    const stranger = createApiClient(server.baseUrl, 'unknown');

    expect((await saveAnswers(stranger, attempt, [25], 2)).status).toBe(401);
  });
});
