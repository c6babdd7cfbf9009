import { countBlanks, type Answer, type AnswerKey } from './answers.js';
import { scoreAnswer, type AnswerOutcome, type AnswerScore, type ScorableQuestion } from './scoring.js';

export type Correction =
  /** `options` are those of the question version that `key` was written against. */
  | { kind: 'key'; key: AnswerKey; options: string[] }
  | { kind: 'acceptedAnswer'; blankIndex: number; text: string }
  | { kind: 'fullMarks' }
  | { kind: 'override'; marks: number };

export const ADJUSTMENTS = ['regrade', 'fullMarks', 'override'] as const;
export type Adjustment = (typeof ADJUSTMENTS)[number];

export type CorrectedScore = AnswerScore & { key: AnswerKey; adjustment: Adjustment | null };

/**
 * Returns the index in `targetOptions` of `sourceOptions[sourceIndex]`, or -1. Versions are matched
 * by text. An option whose text was edited keeps its index when the option count is unchanged.
 */
export function matchOptionIndex(
  sourceIndex: number,
  sourceOptions: readonly string[],
  targetOptions: readonly string[],
): number {
  const text = sourceOptions[sourceIndex];
  const textAtSameIndex = targetOptions[sourceIndex];
  if (text === undefined) return -1;
  if (text === textAtSameIndex) return sourceIndex;
  if (targetOptions.includes(text)) return targetOptions.indexOf(text);

  const isEditedOption =
    textAtSameIndex !== undefined &&
    sourceOptions.length === targetOptions.length &&
    !sourceOptions.includes(textAtSameIndex);
  return isEditedOption ? sourceIndex : -1;
}

/** Returns `key` in terms of `question`'s options, or null when that version cannot express it. */
export function translateKey(
  { key, options }: { key: AnswerKey; options: string[] },
  question: ScorableQuestion,
): AnswerKey | null {
  if (key.type !== question.key.type || countBlanks(key) !== countBlanks(question.key)) return null;
  if (key.type === 'fill') return key;

  const matchIndex = (index: number) => matchOptionIndex(index, options, question.options);
  const translated: AnswerKey =
    key.type === 'single'
      ? { type: key.type, correct: matchIndex(key.correct) }
      : { type: key.type, correct: key.correct.map(matchIndex) };
  return [translated.correct].flat().includes(-1) ? null : translated;
}

/** Returns the key that results from applying `corrections`, oldest first. */
export function getCorrectedKey(question: ScorableQuestion, corrections: readonly Correction[]): AnswerKey {
  return corrections.reduce<AnswerKey>((key, correction) => {
    if (correction.kind === 'key') return translateKey(correction, question) ?? key;
    if (correction.kind !== 'acceptedAnswer' || key.type !== 'fill') return key;
    const correct = key.correct.map((acceptedTexts, blankIndex) =>
      blankIndex === correction.blankIndex ? [...acceptedTexts, correction.text] : acceptedTexts,
    );
    return { type: 'fill', correct };
  }, question.key);
}

/** A later key correction revokes full marks, which is how an author undoes them. */
export function hasFullMarks(corrections: readonly Correction[]): boolean {
  const keyDecisions = corrections.filter(({ kind }) => kind === 'key' || kind === 'fullMarks');
  return keyDecisions.at(-1)?.kind === 'fullMarks';
}

function getOverrideOutcome(awardedMarks: number, marks: number): AnswerOutcome {
  if (awardedMarks >= marks) return 'correct';
  return awardedMarks > 0 ? 'partial' : 'incorrect';
}

/** Scores `answer` under `corrections`, oldest first. An override outranks every regrade. */
export function scoreWithCorrections(
  question: ScorableQuestion,
  answer: Answer | null,
  corrections: readonly Correction[],
  negativeMarkPercent: number,
): CorrectedScore {
  const { options, marks } = question;
  const key = getCorrectedKey(question, corrections);
  const { awardedMarks, outcome, blankResults } = scoreAnswer(
    { key, options, marks },
    answer,
    negativeMarkPercent,
  );
  if (corrections.length === 0) return { key, blankResults, awardedMarks, outcome, adjustment: null };

  const override = corrections.findLast((correction) => correction.kind === 'override');
  if (override) {
    const overrideOutcome = getOverrideOutcome(override.marks, marks);
    return {
      key,
      blankResults,
      awardedMarks: override.marks,
      outcome: overrideOutcome,
      adjustment: 'override',
    };
  }
  if (hasFullMarks(corrections)) {
    return { key, blankResults, awardedMarks: marks, outcome: 'correct', adjustment: 'fullMarks' };
  }
  return { key, blankResults, awardedMarks, outcome, adjustment: 'regrade' };
}
