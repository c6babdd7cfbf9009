import type { QuestionInput } from '../../src/modules/questions/schemas.js';

export type SeedQuestion = Omit<QuestionInput, 'version' | 'topicId' | 'allowChipReuse'>;

type Solution = [flashCard: string, explanation: string];

export function buildSingle(
  stem: string,
  options: string[],
  correct: number,
  [flashCard, explanation]: Solution,
): SeedQuestion {
  return { type: 'single', stem, options, correct, flashCard, explanation, marks: 1 };
}

export function buildMulti(
  stem: string,
  options: string[],
  correct: number[],
  [flashCard, explanation]: Solution,
): SeedQuestion {
  return { type: 'multi', stem, options, correct, flashCard, explanation, marks: 2 };
}

export function buildFill(
  stem: string,
  correct: string[][],
  [flashCard, explanation]: Solution,
): SeedQuestion {
  return { type: 'fill', stem, options: [], correct, flashCard, explanation, marks: correct.length };
}

export function buildDragDrop(
  stem: string,
  options: string[],
  correct: number[],
  [flashCard, explanation]: Solution,
): SeedQuestion {
  return { type: 'dragdrop', stem, options, correct, flashCard, explanation, marks: 2 };
}
