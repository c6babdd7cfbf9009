export type PaperParamList = {
  PaperImport: { examId?: string } | undefined;
  PaperExam: { examId: string };
  PaperHandIns: { examId: string };
  PaperResult: { sheetId: string };
};
