export type BankParamList = {
  QuestionEditor: { questionId?: string } | undefined;
  Topics: undefined;
};
