import { createHash } from 'node:crypto';
import type { Answer, AnswerKey } from './answers.js';

export type ShuffleSettings = {
  shuffleSeed: string;
  shuffleQuestions: boolean;
  shuffleOptions: boolean;
};

export type ArrangedQuestion<Question> = {
  question: Question;
  /** `optionOrder[displayIndex]` is the option's authored index. */
  optionOrder: number[];
};

type ShufflableQuestion = { key: AnswerKey; options: string[] };

const BYTES_PER_DRAW = 4;

/** Returns a function that yields up to `drawCount` integers, determined by `seed` alone. */
function createIndexGenerator(seed: string, drawCount: number): (limit: number) => number {
  const outputLength = drawCount * BYTES_PER_DRAW;
  const bytes = createHash('shake128', { outputLength }).update(seed).digest();
  let drawIndex = 0;
  return (limit) => bytes.readUInt32BE(BYTES_PER_DRAW * drawIndex++) % limit;
}

function shuffleItems<Item>(items: readonly Item[], drawIndex: (limit: number) => number): Item[] {
  const shuffled: Item[] = [];
  for (const item of items) shuffled.splice(drawIndex(shuffled.length + 1), 0, item);
  return shuffled;
}

/**
 * Returns `questions` in an attempt's display order. Stored answers are in display order, so the
 * output for a given `shuffleSeed` must never change.
 */
export function arrangeQuestions<Question extends ShufflableQuestion>(
  questions: readonly Question[],
  settings: ShuffleSettings,
): ArrangedQuestion<Question>[] {
  const drawCount = questions.reduce((count, { options }) => count + options.length + 1, 0);
  const drawIndex = createIndexGenerator(settings.shuffleSeed, drawCount);

  const arranged = questions.map((question) => {
    const authoredOrder = question.options.map((_, index) => index);
    const isShuffled = settings.shuffleOptions || question.key.type === 'dragdrop';
    const optionOrder = isShuffled ? shuffleItems(authoredOrder, drawIndex) : authoredOrder;
    return { question, optionOrder };
  });
  return settings.shuffleQuestions ? shuffleItems(arranged, drawIndex) : arranged;
}

export function arrangeOptions(options: readonly string[], optionOrder: number[]): string[] {
  return optionOrder.map((authoredIndex) => options[authoredIndex] ?? '');
}

export function toAuthoredAnswer(answer: Answer | null, optionOrder: number[]): Answer | null {
  if (answer === null) return null;
  if (typeof answer === 'number') return optionOrder[answer] ?? null;
  if (answer.every((entry) => typeof entry === 'string')) return answer;
  return answer.map((entry) => (entry === null ? null : (optionOrder[entry] ?? null)));
}

export function toDisplayedKey(key: AnswerKey, optionOrder: number[]): AnswerKey['correct'] {
  const toDisplayIndex = (authoredIndex: number) => optionOrder.indexOf(authoredIndex);
  switch (key.type) {
    case 'single':
      return toDisplayIndex(key.correct);
    case 'multi':
      return key.correct.map(toDisplayIndex).sort((first, second) => first - second);
    case 'dragdrop':
      return key.correct.map(toDisplayIndex);
    case 'fill':
      return key.correct;
  }
}
