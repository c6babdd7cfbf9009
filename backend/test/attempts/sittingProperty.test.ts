import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSecondSession } from '../../dev/memberClients.js';
import { createInstitute, createPublishedExam, createQuestion } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { readAttempt, readResult, RIGHT, startAttempt, submitAttempt } from './attemptFactories.js';

const server = setUpTestServer();

const QUESTION_COUNT = 3;
const DURATION_SEC = 30 * 60;
const GRACE_PERIOD_SEC = 10 * 60;
const RUN_OPTIONS = { seed: 20300304, numRuns: 12 };
const TIMEOUT_MS = 60_000;

const entryArbitrary = fc.record({ questionIndex: fc.nat(QUESTION_COUNT - 1), answer: fc.option(fc.nat(2)) });

/** Returns a function that starts a fresh attempt on a new exam of one shared institute. */
async function createAttemptStarter() {
  const institute = await createInstitute(server);
  const questions = await Promise.all(
    Array.from({ length: QUESTION_COUNT }, () => createQuestion(institute)),
  );
  const phones = [institute.candidate, await createSecondSession(server, institute.candidate)];

  return async (examOverrides = {}) => {
    const exam = await createPublishedExam(institute, {
      questionIds: questions.map(({ id }) => id),
      ...examOverrides,
    });
    return {
      phones,
      candidate: institute.candidate,
      attempt: await startAttempt(institute.candidate, exam.id),
    };
  };
}

function toChanges(attempt, entries) {
  return entries.map(({ questionIndex, answer }, sequenceNumber) => ({
    questionId: attempt.questions[questionIndex].id,
    sequenceNumber,
    answer,
  }));
}

function getLastAnswers(changes) {
  const answers = new Map(changes.map(({ questionId, answer }) => [questionId, answer]));
  return Object.fromEntries([...answers].filter(([, answer]) => answer !== null));
}

it(
  'stores the last answers whatever the order, repetition and phone of delivery',
  { timeout: TIMEOUT_MS },
  async () => {
    const start = await createAttemptStarter();
    const deliveryArbitrary = fc.array(entryArbitrary, { minLength: 1 }).chain((entries) => {
      const indexesTwice = [...entries.keys(), ...entries.keys()];
      return fc.record({
        entries: fc.constant(entries),
        order: fc.shuffledSubarray(indexesTwice, { minLength: indexesTwice.length }),
        requestCount: fc.integer({ min: 1, max: 5 }),
      });
    });

    await fc.assert(
      fc.asyncProperty(deliveryArbitrary, async ({ entries, order, requestCount }) => {
        const { phones, candidate, attempt } = await start();
        const changes = toChanges(attempt, entries);

        await Promise.all(
          Array.from({ length: requestCount }, (_, requestIndex) => {
            const answers = order
              .filter((_, position) => position % requestCount === requestIndex)
              .map((index) => changes[index]);
            return phones[requestIndex % 2].post(`/attempts/${attempt.id}/changes`, { answers }).expect(200);
          }),
        );

        expect((await readAttempt(candidate, attempt)).answers).toEqual(getLastAnswers(changes));
      }),
      RUN_OPTIONS,
    );
  },
);

it(
  'scores exactly the changes that arrive by the end of the grace period',
  { timeout: TIMEOUT_MS },
  async () => {
    const start = await createAttemptStarter();
    const arrivalArbitrary = fc.record({
      entry: entryArbitrary,
      waitSec: fc.constantFrom(0, 1, 600, 1200),
      runsJobs: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(arrivalArbitrary, { minLength: 4, maxLength: 7 }), async (arrivals) => {
        const { candidate, attempt } = await start();
        const changes = toChanges(
          attempt,
          arrivals.map(({ entry }) => entry),
        );
        const countedChanges = [];
        let elapsedSec = 0;

        for (const [index, { waitSec, runsJobs }] of arrivals.entries()) {
          server.clock.advanceSeconds(waitSec);
          elapsedSec += waitSec;
          if (runsJobs) await server.runJobs();
          await candidate.post(`/attempts/${attempt.id}/changes`, { answers: [changes[index]] }).expect(200);
          if (elapsedSec <= DURATION_SEC + GRACE_PERIOD_SEC) countedChanges.push(changes[index]);
        }
        await submitAttempt(candidate, attempt);

        const expectedScore = Object.values(getLastAnswers(countedChanges)).filter(
          (answer) => answer === RIGHT,
        ).length;
        expect((await readResult(candidate, attempt)).score).toBe(expectedScore);
      }),
      RUN_OPTIONS,
    );
  },
);

it('deducts exactly the unpaused time when pauses and resumes race', { timeout: TIMEOUT_MS }, async () => {
  const start = await createAttemptStarter();
  const requestArbitrary = fc.record({ action: fc.constantFrom('pause', 'resume'), versionLag: fc.nat(1) });
  const roundArbitrary = fc.record({
    requests: fc.array(requestArbitrary, { minLength: 1, maxLength: 3 }),
    waitSec: fc.nat(300),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(roundArbitrary, { minLength: 1, maxLength: 4 }), async (rounds) => {
      const { candidate, attempt } = await start({ allowPause: true });
      let expected = { state: 'inProgress', timerVersion: attempt.timerVersion, remainingSec: DURATION_SEC };

      for (const { requests, waitSec } of rounds) {
        await Promise.all(
          requests.map(({ action, versionLag }) =>
            candidate.post(`/attempts/${attempt.id}/${action}`, {
              timerVersion: expected.timerVersion - versionLag,
            }),
          ),
        );
        const [effectiveAction, nextState] =
          expected.state === 'paused' ? ['resume', 'inProgress'] : ['pause', 'paused'];
        if (requests.some(({ action, versionLag }) => action === effectiveAction && versionLag === 0)) {
          expected = { ...expected, state: nextState, timerVersion: expected.timerVersion + 1 };
        }
        server.clock.advanceSeconds(waitSec);
        if (expected.state === 'inProgress') expected.remainingSec -= waitSec;
      }

      expect(await readAttempt(candidate, attempt)).toMatchObject(expected);
    }),
    RUN_OPTIONS,
  );
});
