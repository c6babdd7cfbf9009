import type { ViewablePage } from '../../lib/paper/pages';

export type PaperParamList = {
  /** `candidate` is set when staff upload for someone. */
  AnswerSheetUpload: { examId: string; candidate?: { id: string; displayName: string } };
  MarkingScheme: { examId: string };
  PageViewer: { title: string; pages: ViewablePage[]; initialIndex: number };
  PaperImport: { examId?: string } | undefined;
  PaperExam: { examId: string };
  PaperHandIns: { examId: string };
  PaperResult: { sheetId: string };
  SheetCorrection: { sheetId: string };
};
