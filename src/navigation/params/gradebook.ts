export type GradebookParamList = {
  Gradebook: { examId: string };
  QuestionAnalysis: { examId: string };
  QuestionRegrade: { examId: string; questionId: string };
  RegradeHistory: { examId: string };
  MemberResults: { memberId: string };
};
