export type BankParamList = {
  /** With `isCopy`, starts a new question from the content of `questionId`. */
  QuestionEditor: { questionId?: string; isCopy?: boolean } | undefined;
  Topics: undefined;
};
