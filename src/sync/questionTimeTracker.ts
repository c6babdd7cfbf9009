export type QuestionTimeTracker = {
  /** Time accrues to this question from now on, or to none for null. */
  setActiveQuestion: (questionId: string | null) => void;
  /** Cumulative whole seconds by question ID. */
  getTimePerQuestion: () => Record<string, number>;
};

export function createQuestionTimeTracker(
  initialTimePerQuestion: Record<string, number>,
  getMonotonicMs: () => number,
): QuestionTimeTracker {
  const secondsByQuestionId = new Map(Object.entries(initialTimePerQuestion));
  let activeQuestionId: string | null = null;
  let lastAccrualMs = getMonotonicMs();

  function accrueTime() {
    const nowMs = getMonotonicMs();
    if (activeQuestionId !== null) {
      const seconds = secondsByQuestionId.get(activeQuestionId) ?? 0;
      secondsByQuestionId.set(activeQuestionId, seconds + (nowMs - lastAccrualMs) / 1000);
    }
    lastAccrualMs = nowMs;
  }

  return {
    setActiveQuestion(questionId) {
      accrueTime();
      activeQuestionId = questionId;
    },
    getTimePerQuestion() {
      accrueTime();
      return Object.fromEntries([...secondsByQuestionId].map(([id, seconds]) => [id, Math.round(seconds)]));
    },
  };
}
