import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findStartRefusal, getRelease, isLearnModeAvailable } from '../../src/modules/attempts/release.js';
import { setUpTestServer } from '../support/testServer.js';
import { completeAttempt, createExam } from './attemptFactories.js';

describe('the release rule', () => {
  const getInstant = (hours: number) => new Date(Date.UTC(2030, 0, 1, hours));
  const examArbitrary = fc.record({
    answerRelease: fc.constantFrom('afterSubmit', 'afterClose'),
    learnModeAvailability: fc.constantFrom('never', 'afterRelease', 'always'),
    opensAt: fc.constant(getInstant(1)),
    closesAt: fc.constant(getInstant(3)),
  });
  const usageArbitrary = fc.record({
    usedAttemptCount: fc.nat(3),
    allowedAttemptCount: fc.integer({ min: 1, max: 3 }),
    hasOpenAttempt: fc.boolean(),
    hasExamOpenAttempts: fc.boolean(),
  });

  function checkSituations(check) {
    fc.assert(fc.property(examArbitrary, usageArbitrary, fc.nat(4).map(getInstant), check), {
      seed: 1,
      numRuns: 500,
    });
  }

  it('never releases to a candidate with an open attempt', () => {
    checkSituations(
      (exam, usage, now) => !getRelease(exam, { ...usage, hasOpenAttempt: true }, now).isReleased,
    );
  });

  it('never releases to a candidate who can still start, except for practice', () => {
    checkSituations((exam, usage, now) => {
      fc.pre(exam.learnModeAvailability !== 'always' && findStartRefusal(exam, usage, now) === null);
      return !getRelease(exam, usage, now).isReleased;
    });
  });

  it('never releases a formal exam while any attempt is open', () => {
    checkSituations((exam, usage, now) => {
      const formalExam = { ...exam, answerRelease: 'afterClose', learnModeAvailability: 'afterRelease' };
      return !getRelease(formalExam, { ...usage, hasExamOpenAttempts: true }, now).isReleased;
    });
  });

  it('never offers learn mode before the exam opens', () => {
    checkSituations(
      (exam, usage) => !isLearnModeAvailable(exam, { ...usage, usedAttemptCount: 0 }, getInstant(0)),
    );
  });

  it('always releases once the exam has closed and no attempt is open', () => {
    checkSituations(
      (exam, usage) =>
        getRelease(exam, { ...usage, hasOpenAttempt: false, hasExamOpenAttempts: false }, exam.closesAt)
          .isReleased,
    );
  });
});

describe('the release email', () => {
  const server = setUpTestServer();

  async function listReleaseMail(examOverrides: object, attemptCount: number, waitMin: number) {
    const { candidate, exam } = await createExam(server, examOverrides);
    for (let index = 0; index < attemptCount; index += 1) await completeAttempt(candidate, exam.id);
    server.clock.advanceSeconds(waitMin * 60);
    await server.runJobs();
    await server.runJobs();
    return server.sentMail.filter(
      ({ recipient, subject }) => recipient === candidate.email && subject.includes('answers'),
    );
  }

  it('is sent once when a formal exam closes', async () => {
    expect(await listReleaseMail({ answerRelease: 'afterClose', maxAttempts: 2 }, 2, 120)).toHaveLength(1);
  });

  it('is not sent while the exam is open', async () => {
    expect(await listReleaseMail({ answerRelease: 'afterClose' }, 1, 119)).toEqual([]);
  });

  it('is not sent when review opened at submission', async () => {
    expect(await listReleaseMail({ answerRelease: 'afterSubmit' }, 1, 120)).toEqual([]);
  });
});
