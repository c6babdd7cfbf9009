import type { SheetReceipt } from '../../../src/lib/sheetsApi';
import {
  buildCandidatePaper,
  buildPaper,
  buildPaperProgress,
  buildSheet,
  buildSheetCorrection,
  buildSheetResult,
} from '../rows/paper';
import type { FakeHandlers } from '../types';

export function createPaperHandlers(): FakeHandlers {
  let ownSheet: SheetReceipt | null = null;

  return {
    getPaper: () => buildPaper(),
    updatePaper: () => buildPaper(),
    copyPaper: ({ body }) => buildPaper({ examId: body.copyId, title: body.title }),
    uploadPaper: () => buildPaper(),
    getMyPaper: () => buildCandidatePaper({ sheet: ownSheet }),
    listPaperProgress: () => ({ items: [], nextCursor: null }),
    getPaperProgress: () => buildPaperProgress(),
    listHandIns: () => ({ items: [], nextCursor: null }),
    uploadAnswerSheet: () => (ownSheet = buildSheet()),
    createUnscannedSheet: ({ body }) => buildSheetCorrection({ id: body.id, pages: [], pageCount: 0 }),
    listAnswerSheets: () => ({ items: [], nextCursor: null }),
    claimAnswerSheet: ({ path }) => buildSheetCorrection({ id: path.id }),
    claimNextAnswerSheet: () => ({ sheetId: null }),
    releaseAnswerSheet: () => undefined,
    saveCorrectionDraft: () => undefined,
    saveSheetMarks: ({ path }) => buildSheet({ id: path.id, state: 'corrected' }),
    getSheetResult: ({ path }) => buildSheetResult({ id: path.id }),
  };
}
