import { normalizeAnswerText } from '../attempts/answerText.js';
import { listAnswerEntries, listOptionIndexes } from '../attempts/answers.js';
import { matchOptionIndex } from '../attempts/corrections.js';
import type { MarkedQuestion } from '../attempts/marking.js';
import type { PinnedQuestion } from '../attempts/questionSets.js';

export type WrongAnswer = { blankIndex: number; text: string; candidateCount: number };

/** What the candidates did with one question. Option indexes refer to `question`. */
export type ResponseCounts = {
  question: PinnedQuestion;
  unansweredCount: number;
  chosenCounts: number[];
  wrongBlanksByKey: Map<string, WrongAnswer>;
  /** How often candidates in the upper half by score gave each wrong choice or wrong blank. */
  upperHalfCountsByKey: Map<string, number>;
  timesSec: number[];
};

const MAX_WRONG_ANSWER_COUNT = 8;

export function createResponseCounts(question: PinnedQuestion): ResponseCounts {
  return {
    question,
    unansweredCount: 0,
    chosenCounts: question.options.map(() => 0),
    wrongBlanksByKey: new Map(),
    upperHalfCountsByKey: new Map(),
    timesSec: [],
  };
}

/** Counts the wrong blanks of `marked` and returns their keys. */
function countWrongBlanks(
  { wrongBlanksByKey }: ResponseCounts,
  { question, authoredAnswer, score }: MarkedQuestion,
): string[] {
  const keys: string[] = [];
  for (const [blankIndex, entry] of listAnswerEntries(authoredAnswer).entries()) {
    const text = (typeof entry === 'number' ? question.options[entry] : entry)?.trim();
    if (!text || score.blankResults?.[blankIndex]) continue;

    const key = `${blankIndex}:${normalizeAnswerText(text)}`;
    const wrongAnswer = wrongBlanksByKey.get(key) ?? { blankIndex, text, candidateCount: 0 };
    wrongAnswer.candidateCount += 1;
    wrongBlanksByKey.set(key, wrongAnswer);
    keys.push(key);
  }
  return keys;
}

/** Counts each option that `marked` uses once, and returns their indexes. */
function countChosenOptions({ question, chosenCounts }: ResponseCounts, marked: MarkedQuestion): number[] {
  const chosenIndexes: number[] = [];
  for (const authoredIndex of listOptionIndexes(marked.authoredAnswer)) {
    const index = matchOptionIndex(authoredIndex, marked.question.options, question.options);
    if (index < 0 || chosenIndexes.includes(index)) continue;
    chosenCounts[index] = (chosenCounts[index] ?? 0) + 1;
    chosenIndexes.push(index);
  }
  return chosenIndexes;
}

export function countResponse(counts: ResponseCounts, marked: MarkedQuestion, isInUpperHalf: boolean): void {
  const { outcome, blankResults } = marked.score;
  const chosenIndexes = countChosenOptions(counts, marked);
  if (outcome === 'unanswered') counts.unansweredCount += 1;
  if (outcome === 'unanswered' || outcome === 'correct') return;

  const wrongKeys = blankResults ? countWrongBlanks(counts, marked) : [chosenIndexes.sort().join()];
  if (!isInUpperHalf) return;
  for (const key of wrongKeys) {
    counts.upperHalfCountsByKey.set(key, (counts.upperHalfCountsByKey.get(key) ?? 0) + 1);
  }
}

export function listCommonWrongAnswers({ wrongBlanksByKey }: ResponseCounts): WrongAnswer[] {
  return [...wrongBlanksByKey.values()]
    .sort((first, second) => second.candidateCount - first.candidateCount)
    .slice(0, MAX_WRONG_ANSWER_COUNT);
}

/** Returns the largest number of candidates in the upper half who agree on one wrong answer. */
export function countWrongConsensus({ upperHalfCountsByKey }: ResponseCounts): number {
  return [...upperHalfCountsByKey.values()].reduce((highest, count) => Math.max(highest, count), 0);
}
