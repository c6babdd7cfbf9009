import type { FakeApi } from '../../dev/fakeApi';
import { buildAttempt, buildAttemptStatus } from '../../dev/fakeApi/rows/player';
import type { RequestBody } from '../../src/lib/apiTypes';
import type { Attempt, AttemptStatus } from '../../src/lib/attemptsApi';

type Changes = RequestBody<'saveAttemptChanges'>;

export type AttemptStub = {
  /** Changes later responses and increments timerVersion. remainingSec counts down from this call. */
  updateStatus: (changes: Partial<AttemptStatus>) => AttemptStatus;
  getStatus: () => AttemptStatus;
  storeChanges: (changes: Changes) => AttemptStatus;
  /** Per question, the received answer with the highest sequence number. */
  getAnswers: () => Attempt['answers'];
};

const GRACE_PERIOD_MS = 600_000;

/** Answers the attempt routes for one attempt. Date.now() is the server's time. */
export function stubAttempt(fakeApi: FakeApi, overrides: Partial<Attempt> = {}): AttemptStub {
  const attempt = buildAttempt(overrides);
  const receivedAnswers: Changes['answers'] = [];
  let statusChanges: Partial<AttemptStatus> = { timerVersion: 1 };
  let deadlineMs = Date.now() + (attempt.remainingSec ?? 0) * 1000;

  const getStatus = () =>
    buildAttemptStatus({
      ...statusChanges,
      remainingSec:
        statusChanges.state === 'paused'
          ? statusChanges.remainingSec
          : Math.max(0, Math.round((deadlineMs - Date.now()) / 1000)),
      graceEndsAt: new Date(deadlineMs + GRACE_PERIOD_MS).toISOString(),
    });

  function updateStatus(changes: Partial<AttemptStatus>) {
    const { remainingSec, timerVersion } = getStatus();
    statusChanges = { ...statusChanges, remainingSec, timerVersion: timerVersion + 1, ...changes };
    deadlineMs = Date.now() + (statusChanges.remainingSec ?? 0) * 1000;
    return getStatus();
  }

  function storeChanges({ answers }: Changes) {
    receivedAnswers.push(...answers);
    return getStatus();
  }

  function getAnswers() {
    const sortedAnswers = [...receivedAnswers].sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    );
    const latestAnswers = new Map(sortedAnswers.map(({ questionId, answer }) => [questionId, answer]));
    return Object.fromEntries(
      [...latestAnswers].flatMap(([id, answer]) => (answer === null ? [] : [[id, answer]])),
    );
  }

  const getAttempt = () => ({
    ...attempt,
    ...getStatus(),
    answers: getAnswers(),
    lastSequenceNumber: Math.max(
      attempt.lastSequenceNumber,
      ...receivedAnswers.map((entry) => entry.sequenceNumber),
    ),
  });

  fakeApi.setResponse('startAttempt', getAttempt);
  fakeApi.setResponse('getAttempt', getAttempt);
  fakeApi.setResponse('getAttemptStatus', getStatus);
  fakeApi.setResponse('saveAttemptChanges', ({ body }) => storeChanges(body));
  fakeApi.setResponse('pauseAttempt', () => updateStatus({ state: 'paused' }));
  fakeApi.setResponse('resumeAttempt', () => updateStatus({ state: 'inProgress' }));
  fakeApi.setResponse('submitAttempt', ({ body }) => {
    storeChanges(body);
    return updateStatus({ state: 'submitted', finalizedAt: new Date().toISOString() });
  });

  return { updateStatus, getStatus, storeChanges, getAnswers };
}
