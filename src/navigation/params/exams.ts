export type ExamsParamList = {
  ExamDetail: { examId: string };
  /** With `isCopy`, starts a new exam from the settings of `examId`. */
  ExamBuilder: { examId?: string; isCopy?: boolean } | undefined;
};
