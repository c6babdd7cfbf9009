import { createHash } from 'node:crypto';
import type { z } from 'zod';
import { normalizeAnswerText } from '../attempts/answerText.js';
import { listBlankNumbers } from '../content/contentTokens.js';
import type { questionContentSchema } from './schemas.js';
import type { AnswerKey } from './tables.js';

export type QuestionContent = z.output<typeof questionContentSchema>;

export type ContentProblem = { field: 'stem' | 'options' | 'correct'; code: string; message: string };

function isIndexList(key: AnswerKey, optionCount: number): key is number[] {
  return Array.isArray(key) && key.every((index) => typeof index === 'number' && index < optionCount);
}

function hasDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size < values.length;
}

function createKeyProblem(message: string): ContentProblem {
  return { field: 'correct', code: 'invalid_key', message };
}

function findChoiceProblem({ type, options, correct }: QuestionContent): ContentProblem | undefined {
  if (options.length < 2) {
    return {
      field: 'options',
      code: 'too_few_options',
      message: `options has ${options.length} entries, expected at least 2`,
    };
  }
  if (type === 'single') {
    const isValid = typeof correct === 'number' && correct < options.length;
    return isValid ? undefined : createKeyProblem(`correct must be an option index below ${options.length}`);
  }
  const isValid = isIndexList(correct, options.length) && correct.length > 0 && !hasDuplicates(correct);
  return isValid
    ? undefined
    : createKeyProblem(`correct must list distinct option indexes below ${options.length}`);
}

function findFillProblem(
  { options, correct }: QuestionContent,
  blankCount: number,
): ContentProblem | undefined {
  if (options.length > 0)
    return { field: 'options', code: 'too_big', message: 'a fill question has no options' };
  const isValid =
    Array.isArray(correct) &&
    correct.length === blankCount &&
    correct.every(
      (accepted) =>
        Array.isArray(accepted) &&
        accepted.length > 0 &&
        accepted.every((text) => normalizeAnswerText(text) !== ''),
    );
  return isValid
    ? undefined
    : createKeyProblem(`correct must list non-empty accepted answers for each of ${blankCount} blanks`);
}

function findDragDropProblem(
  { options, correct, allowChipReuse }: QuestionContent,
  blankCount: number,
): ContentProblem | undefined {
  if (!isIndexList(correct, options.length) || correct.length !== blankCount) {
    return createKeyProblem(
      `correct must list an option index below ${options.length} for each of ${blankCount} blanks`,
    );
  }
  if (!allowChipReuse && hasDuplicates(correct)) {
    return {
      field: 'correct',
      code: 'chip_reused',
      message: 'correct uses an option twice, but allowChipReuse is false',
    };
  }
  return undefined;
}

/** Checks that the stem, options and key fit each other and the question's type. */
export function findContentProblem(content: QuestionContent): ContentProblem | undefined {
  if (content.type === 'single' || content.type === 'multi') return findChoiceProblem(content);

  const blankNumbers = listBlankNumbers(content.stem).sort((first, second) => first - second);
  if (blankNumbers.length === 0)
    return { field: 'stem', code: 'no_blanks', message: 'stem has no blank such as [[1]]' };
  if (blankNumbers.some((blankNumber, index) => blankNumber !== index + 1)) {
    return {
      field: 'stem',
      code: 'blank_numbering',
      message: `stem must have each blank from [[1]] to [[${blankNumbers.length}]] once`,
    };
  }
  return content.type === 'fill'
    ? findFillProblem(content, blankNumbers.length)
    : findDragDropProblem(content, blankNumbers.length);
}

/** Identifies a question by its type, stem, options and key, whatever the order of its options. */
export function computeContentHash({
  type,
  stem,
  options,
  correct,
}: Pick<QuestionContent, 'type' | 'stem' | 'options' | 'correct'>): string {
  const keyEntries = Array.isArray(correct) ? correct : [correct];
  const keyTexts = keyEntries.map((entry) => (typeof entry === 'number' ? options[entry] : entry.toSorted()));
  const identity = [type, stem, options.toSorted(), type === 'multi' ? keyTexts.toSorted() : keyTexts];
  return createHash('sha256').update(JSON.stringify(identity)).digest('base64url');
}
