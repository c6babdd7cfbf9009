export type PlayerParamList = {
  ExamIntroduction: { examId: string };
  ExamPlayer: { attemptId: string };
};
