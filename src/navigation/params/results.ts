export type ResultsParamList = {
  AttemptResult: { attemptId: string };
  AttemptReview: { attemptId: string };
};
