export type BankParamList = {
  /** With `isCopy`, starts a new question from the content of `questionId`. `topicId` presets a new one's topic. */
  QuestionEditor: { questionId?: string; isCopy?: boolean; topicId?: string } | undefined;
  Topics: undefined;
};
