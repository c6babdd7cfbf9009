export type LearnParamList = {
  LearnSession: { examId: string };
};
