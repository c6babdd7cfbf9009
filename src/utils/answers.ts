/** An option index, option indexes, one text per blank, or one option index per blank. */
export type Answer = number | number[] | string[] | (number | null)[];

export function isAnswered(answer: Answer | null | undefined): boolean {
  if (!Array.isArray(answer)) return typeof answer === 'number';
  return answer.some((part) => (typeof part === 'string' ? part.trim() !== '' : part !== null));
}

export function getSelectedIndexes(answer: Answer | null | undefined): number[] {
  const parts = Array.isArray(answer) ? answer : [answer];
  return parts.filter((part) => typeof part === 'number');
}

export function getBlankTexts(answer: Answer | null | undefined, blankCount: number): string[] {
  return getBlankParts(answer, blankCount).map((part) => (typeof part === 'string' ? part : ''));
}

export function getBlankChipIndexes(
  answer: Answer | null | undefined,
  blankCount: number,
): (number | null)[] {
  return getBlankParts(answer, blankCount).map((part) => (typeof part === 'number' ? part : null));
}

function getBlankParts(answer: Answer | null | undefined, blankCount: number): unknown[] {
  return Array.from({ length: blankCount }, (_, index) => (Array.isArray(answer) ? answer[index] : null));
}
