export type Answer = number | (number | null)[] | string[];

export type AnswerKey =
  | { type: 'single'; correct: number }
  | { type: 'multi'; correct: number[] }
  | { type: 'fill'; correct: string[][] }
  | { type: 'dragdrop'; correct: number[] };

export type KeyedQuestion = { key: AnswerKey; options: string[]; allowChipReuse: boolean };

export function countBlanks(key: AnswerKey): number {
  return key.type === 'fill' || key.type === 'dragdrop' ? key.correct.length : 0;
}

/** Returns the entries of an array answer, or a single-choice answer as one entry. */
export function listAnswerEntries(answer: Answer | null): (number | string | null)[] {
  if (answer === null) return [];
  return typeof answer === 'number' ? [answer] : answer;
}

export function listOptionIndexes(answer: Answer | null): number[] {
  return listAnswerEntries(answer).filter((entry) => typeof entry === 'number');
}

export function isAnswered(answer: Answer | null): boolean {
  return listAnswerEntries(answer).some((entry) =>
    typeof entry === 'string' ? entry.trim() !== '' : entry !== null,
  );
}

function findShapeError(key: AnswerKey, answer: Answer): string | null {
  if (key.type === 'single') {
    return typeof answer === 'number' ? null : 'answer must be one option index';
  }
  if (typeof answer === 'number') return 'answer must be an array';
  if (key.type === 'multi') {
    const hasOnlyIndexes = answer.every((entry) => typeof entry === 'number');
    return hasOnlyIndexes ? null : 'answer must contain only option indexes';
  }
  if (answer.length !== countBlanks(key)) {
    return `answer has ${answer.length} entries, question has ${countBlanks(key)} blanks`;
  }
  const isTextExpected = key.type === 'fill';
  if (answer.every((entry) => (typeof entry === 'string') === isTextExpected)) return null;
  return `answer must contain only ${isTextExpected ? 'strings' : 'option indexes or null'}`;
}

/** Returns why `answer` does not fit `question`, or null when it does. Never names the key. */
export function findAnswerError(question: KeyedQuestion, answer: Answer | null): string | null {
  if (answer === null) return null;
  const shapeError = findShapeError(question.key, answer);
  if (shapeError) return shapeError;

  const optionIndexes = listOptionIndexes(answer);
  const unknownIndex = optionIndexes.find((index) => index >= question.options.length);
  if (unknownIndex !== undefined) {
    return `option index ${unknownIndex} is out of range for ${question.options.length} options`;
  }
  const isRepeatAllowed = question.key.type === 'dragdrop' && question.allowChipReuse;
  if (!isRepeatAllowed && new Set(optionIndexes).size < optionIndexes.length) {
    return 'answer repeats an option index';
  }
  return null;
}
