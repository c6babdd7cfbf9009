import { buildAttempt, buildAttemptStatus, buildCandidateExam } from '../rows/player';
import type { FakeHandlers } from '../types';

export function createPlayerHandlers(): FakeHandlers {
  const getServerTime = () => new Date().toISOString();

  return {
    listMyExams: () => ({ items: [], nextCursor: null, serverTime: getServerTime() }),
    getMyExam: ({ path }) => ({ ...buildCandidateExam({ id: path.id }), serverTime: getServerTime() }),
    startAttempt: ({ body }) => buildAttempt(body),
    getAttempt: ({ path }) => buildAttempt({ id: path.id }),
    getAttemptStatus: () => buildAttemptStatus(),
    saveAttemptChanges: () => buildAttemptStatus(),
    submitAttempt: () =>
      buildAttemptStatus({ state: 'submitted', timerVersion: 2, finalizedAt: getServerTime() }),
  };
}
