import { buildPage } from '../rows/institute';
import { buildAttemptResult, buildAttemptReview, buildPerformance } from '../rows/results';
import type { FakeHandlers } from '../types';

export function createResultsHandlers(): FakeHandlers {
  return {
    listMyResults: () => buildPage([]),
    getMyPerformance: () => buildPerformance(),
    getAttemptResult: ({ path }) => buildAttemptResult({ attemptId: path.id }),
    getAttemptReview: () => buildAttemptReview(),
  };
}
