import { listBlankNumbers, scanContent } from '../../lib/contentTokens';
import type { Question, QuestionInput, QuestionType } from '../../lib/questionsApi';
import { MAX_BLANK_COUNT } from '../question/blanks';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 26;
const DEFAULT_OPTION_COUNT = 4;

/** Holds the answer fields of every type, so that switching the type discards no text. */
export type QuestionFormValues = {
  type: QuestionType;
  stem: string;
  choices: { text: string; isCorrect: boolean }[];
  /** At index n - 1, the accepted answers of blank n, one per line. */
  acceptedAnswers: string[];
  /** At index n - 1, the chip that belongs in blank n. */
  blankChips: string[];
  distractors: { text: string }[];
  allowChipReuse: boolean;
  explanation: string;
  flashCard: string;
  topicId: string | null;
  marks: number;
};

export type QuestionContent = Pick<QuestionInput, 'type' | 'stem' | 'options' | 'correct' | 'allowChipReuse'>;

export function hasBlanks(type: QuestionType): boolean {
  return type === 'fill' || type === 'dragdrop';
}

/** The distinct blank numbers of `stem` that the form has a field for, in order of appearance. */
export function listEditableBlankNumbers(stem: string): number[] {
  return [...new Set(listBlankNumbers(stem))].filter((number) => number >= 1 && number <= MAX_BLANK_COUNT);
}

// Every blank has a default value, because registering a field without one marks the form as dirty.
function padToBlankCount(texts: string[]): string[] {
  return Array.from({ length: MAX_BLANK_COUNT }, (_, index) => texts[index] ?? '');
}

export function createEmptyQuestionValues(): QuestionFormValues {
  return {
    type: 'single',
    stem: '',
    choices: Array.from({ length: DEFAULT_OPTION_COUNT }, () => ({ text: '', isCorrect: false })),
    acceptedAnswers: padToBlankCount([]),
    blankChips: padToBlankCount([]),
    distractors: [],
    allowChipReuse: false,
    explanation: '',
    flashCard: '',
    topicId: null,
    marks: 1,
  };
}

function convertKeyToFormValues({ type, options, correct }: Question): Partial<QuestionFormValues> {
  const keyEntries = typeof correct === 'number' ? [correct] : [...correct];
  const correctIndexes = keyEntries.filter((entry) => typeof entry === 'number');

  switch (type) {
    case 'single':
    case 'multi':
      return { choices: options.map((text, index) => ({ text, isCorrect: correctIndexes.includes(index) })) };
    case 'fill':
      return { acceptedAnswers: padToBlankCount(keyEntries.map((answers) => [answers].flat().join('\n'))) };
    case 'dragdrop':
      return {
        blankChips: padToBlankCount(correctIndexes.map((index) => options[index] ?? '')),
        distractors: options.filter((_, index) => !correctIndexes.includes(index)).map((text) => ({ text })),
      };
  }
}

export function convertToQuestionValues(question: Question): QuestionFormValues {
  const { type, stem, allowChipReuse, explanation, flashCard, topicId, marks } = question;
  return {
    ...createEmptyQuestionValues(),
    ...convertKeyToFormValues(question),
    type,
    stem,
    allowChipReuse,
    explanation,
    flashCard: flashCard ?? '',
    topicId,
    marks,
  };
}

/** Numbers the blanks from 1 in reading order, closing the gaps that deleted blanks leave. */
function renumberBlanks(stem: string): string {
  let blankCount = 0;
  return scanContent(stem)
    .map((token) => (token.type === 'blank' ? `[[${++blankCount}]]` : token.source))
    .join('');
}

function removeEmptyTexts(texts: string[]): string[] {
  return texts.map((text) => text.trim()).filter((text) => text !== '');
}

function buildChoiceContent({ type, stem, choices }: QuestionFormValues): QuestionContent {
  const filledChoices = choices.filter((choice) => choice.text.trim() !== '');
  const correctIndexes = filledChoices.flatMap((choice, index) => (choice.isCorrect ? [index] : []));
  const options = filledChoices.map((choice) => choice.text.trim());
  return {
    type,
    stem,
    options,
    correct: type === 'single' ? (correctIndexes[0] ?? -1) : correctIndexes,
    allowChipReuse: false,
  };
}

function buildFillContent({ type, stem, acceptedAnswers }: QuestionFormValues): QuestionContent {
  const correct = listBlankNumbers(stem).map((number) =>
    removeEmptyTexts((acceptedAnswers[number - 1] ?? '').split('\n')),
  );
  return { type, stem: renumberBlanks(stem), options: [], correct, allowChipReuse: false };
}

function buildDragDropContent({
  type,
  stem,
  blankChips,
  distractors,
  allowChipReuse,
}: QuestionFormValues): QuestionContent {
  const correctChips = listBlankNumbers(stem).map((number) => (blankChips[number - 1] ?? '').trim());
  const allChips = [...correctChips, ...removeEmptyTexts(distractors.map((distractor) => distractor.text))];
  const options = allowChipReuse ? [...new Set(allChips)] : allChips;
  const correct = correctChips.map((chip, blankIndex) =>
    allowChipReuse ? options.indexOf(chip) : blankIndex,
  );
  return { type, stem: renumberBlanks(stem), options, correct, allowChipReuse };
}

/** Returns the stem, options and key in the API's shape. Empty options are omitted. */
export function buildQuestionContent(values: QuestionFormValues): QuestionContent {
  if (values.type === 'fill') return buildFillContent(values);
  if (values.type === 'dragdrop') return buildDragDropContent(values);
  return buildChoiceContent(values);
}

export function buildQuestionInput(values: QuestionFormValues, version: number): QuestionInput {
  return {
    ...buildQuestionContent(values),
    version,
    explanation: values.explanation,
    flashCard: values.flashCard.trim() || null,
    topicId: values.topicId ?? '',
    marks: values.marks,
  };
}
