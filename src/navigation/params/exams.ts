export type ExamsParamList = {
  ExamDetail: { examId: string };
  ExamBuilder: { examId?: string } | undefined;
};
