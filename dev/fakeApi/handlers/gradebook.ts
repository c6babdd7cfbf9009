import {
  buildCorrectionRecord,
  buildExamAnalysis,
  buildGradebookEntry,
  buildGradebookSummary,
} from '../rows/gradebook';
import { buildPage } from '../rows/institute';
import { buildPerformance } from '../rows/results';
import type { FakeHandlers } from '../types';

export function createGradebookHandlers(): FakeHandlers {
  return {
    listGradebookEntries: () => buildPage([buildGradebookEntry()]),
    getGradebookSummary: () => buildGradebookSummary(),
    listMemberResults: () => buildPage([]),
    getMemberPerformance: () => buildPerformance(),
    getExamAnalysis: () => buildExamAnalysis(),
    previewRegrade: () => ({
      attemptCount: 10,
      changedCount: 10,
      increasedCount: 8,
      decreasedCount: 2,
      unmatchedCount: 0,
    }),
    applyRegrade: ({ body }) => buildCorrectionRecord({ id: body.id }),
    overrideMark: ({ body }) => buildCorrectionRecord({ ...body, kind: 'override' }),
    listCorrections: () => buildPage([buildCorrectionRecord()]),
  };
}
