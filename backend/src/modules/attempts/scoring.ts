import { normalizeAnswerText } from './answerText.js';
import { isAnswered, listAnswerEntries, listOptionIndexes, type Answer, type AnswerKey } from './answers.js';
import { scaleMarks, sumMarks } from './marks.js';

export const ANSWER_OUTCOMES = ['correct', 'partial', 'incorrect', 'unanswered'] as const;
export type AnswerOutcome = (typeof ANSWER_OUTCOMES)[number];

export type ScorableQuestion = { key: AnswerKey; options: string[]; marks: number };

export type AnswerScore = {
  awardedMarks: number;
  outcome: AnswerOutcome;
  /** One entry per blank; null for choice questions. */
  blankResults: boolean[] | null;
};

export type TopicScore = { topicId: string; score: number; totalMarks: number };

function checkBlanks({ key, options }: ScorableQuestion, answer: Answer | null): boolean[] | null {
  const entries = listAnswerEntries(answer);
  if (key.type === 'fill') {
    return key.correct.map((acceptedTexts, blankIndex) => {
      const entry = entries[blankIndex];
      const text = typeof entry === 'string' ? normalizeAnswerText(entry) : '';
      return text !== '' && acceptedTexts.some((each) => normalizeAnswerText(each) === text);
    });
  }
  if (key.type === 'dragdrop') {
    return key.correct.map((optionIndex, blankIndex) => {
      const entry = entries[blankIndex];
      return typeof entry === 'number' && options[entry] === options[optionIndex];
    });
  }
  return null;
}

function isChoiceCorrect(key: AnswerKey, answer: Answer | null): boolean {
  if (key.type !== 'multi') return answer === key.correct;
  const chosen = new Set(listOptionIndexes(answer));
  return chosen.size === key.correct.length && key.correct.every((index) => chosen.has(index));
}

/**
 * Scores `answer`, given in authored option order. A wrong choice answer costs
 * `negativeMarkPercent` of the question's marks.
 */
export function scoreAnswer(
  question: ScorableQuestion,
  answer: Answer | null,
  negativeMarkPercent = 0,
): AnswerScore {
  const blankResults = checkBlanks(question, answer);
  if (!isAnswered(answer)) return { awardedMarks: 0, outcome: 'unanswered', blankResults };

  const partResults = blankResults ?? [isChoiceCorrect(question.key, answer)];
  const correctCount = partResults.filter(Boolean).length;
  if (correctCount > 0) {
    return {
      awardedMarks: scaleMarks(question.marks, correctCount, partResults.length),
      outcome: correctCount === partResults.length ? 'correct' : 'partial',
      blankResults,
    };
  }
  const penalty = blankResults ? 0 : scaleMarks(question.marks, negativeMarkPercent, 100);
  return { awardedMarks: penalty === 0 ? 0 : -penalty, outcome: 'incorrect', blankResults };
}

export function calculateTotalScore(awardedMarks: readonly number[]): number {
  return Math.max(0, sumMarks(awardedMarks));
}

/** Adds up rows by `topicId`, in order of first appearance. */
export function sumByTopic(rows: readonly TopicScore[]): TopicScore[] {
  const totals = new Map<string, TopicScore>();
  for (const { topicId, score, totalMarks } of rows) {
    const previous = totals.get(topicId);
    totals.set(topicId, {
      topicId,
      score: sumMarks([previous?.score ?? 0, score]),
      totalMarks: sumMarks([previous?.totalMarks ?? 0, totalMarks]),
    });
  }
  return [...totals.values()];
}
