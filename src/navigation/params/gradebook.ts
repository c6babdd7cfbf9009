export type GradebookParamList = {
  Gradebook: { examId: string };
  QuestionAnalysis: { examId: string };
  MemberResults: { memberId: string };
};
