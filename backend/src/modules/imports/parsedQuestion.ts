import { findContentProblem } from '../questions/content.js';
import { questionContentSchema } from '../questions/schemas.js';
import {
  SkippedQuestionError,
  truncateText,
  type Notice,
  type SkipCode,
  type WarningCode,
} from './notices.js';

export const IMPORT_FORMATS = ['csv', 'xlsx', 'aiken', 'gift', 'moodleXml'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

/** What a question asks and what is correct. */
export type QuestionBody = { stem: string; options: string[] } & (
  | { type: 'single'; correct: number }
  | { type: 'multi'; correct: number[] }
  | { type: 'fill'; correct: string[][] }
  | { type: 'dragdrop'; correct: number[] }
);

/** A question as a file holds it: no IDs, and a topic by name. */
export type PortableQuestion = QuestionBody & {
  allowChipReuse: boolean;
  explanation: string;
  flashCard: string | null;
  topicName: string | null;
  marks: number;
};

export type QuestionFields = QuestionBody & Partial<Omit<PortableQuestion, keyof QuestionBody>>;

/** `line` is the 1-based line or spreadsheet row; `excerpt` is the start of the source text. */
type EntryOrigin = { line: number; excerpt: string };
export type QuestionEntry = EntryOrigin & { question: PortableQuestion; warnings: Notice<WarningCode>[] };
export type SkippedEntry = EntryOrigin & { reason: Notice<SkipCode> };
export type ParsedEntry = QuestionEntry | SkippedEntry;

/** Embedded images by the provisional ID that the texts refer to. */
export type EmbeddedImages = Map<string, { name: string; bytes: Uint8Array }>;

/** What a parser collects while it converts one question. */
export type ConversionContext = { images: EmbeddedImages; warnings: Notice<WarningCode>[] };

export function isQuestionEntry(entry: ParsedEntry): entry is QuestionEntry {
  return 'question' in entry;
}

const DEFAULT_FIELDS = { allowChipReuse: false, explanation: '', flashCard: null, topicName: null, marks: 1 };

/** Applies the rules that a question saved in the editor must meet. */
function assertValidQuestion(question: PortableQuestion): void {
  if (question.stem === '') throw new SkippedQuestionError('missingStem');
  const [issue] = questionContentSchema.safeParse(question).error?.issues ?? [];
  if (issue?.path[0] === 'marks') throw new SkippedQuestionError('invalidMarks', String(question.marks));
  if (issue) throw new SkippedQuestionError(issue.code === 'too_small' ? 'invalidQuestion' : 'tooLong');
  const problem = findContentProblem(question);
  if (problem)
    throw new SkippedQuestionError(problem.field === 'stem' ? 'blankCountMismatch' : 'invalidQuestion');
}

/** Runs `convertQuestion`, and turns a SkippedQuestionError into a skipped entry. */
export function createEntry(
  origin: EntryOrigin,
  images: EmbeddedImages,
  convertQuestion: (context: ConversionContext) => QuestionFields,
): ParsedEntry {
  const { line } = origin;
  const excerpt = truncateText(origin.excerpt);
  const context: ConversionContext = { images, warnings: [] };
  try {
    const question = { ...DEFAULT_FIELDS, ...convertQuestion(context) };
    assertValidQuestion(question);
    const warnings = new Map(
      context.warnings.map((warning) => [`${warning.code} ${warning.detail}`, warning]),
    );
    return { line, excerpt, question, warnings: [...warnings.values()] };
  } catch (error) {
    if (error instanceof SkippedQuestionError) return { line, excerpt, reason: error.notice };
    throw error;
  }
}

export function createChoiceBody(
  stem: string,
  options: string[],
  correctIndexes: number[],
  isMulti = correctIndexes.length > 1,
): QuestionBody {
  const [firstIndex] = correctIndexes;
  if (options.length < 2) throw new SkippedQuestionError('tooFewOptions');
  if (firstIndex === undefined) throw new SkippedQuestionError('missingKey');
  if (isMulti) return { type: 'multi', stem, options, correct: correctIndexes.toSorted((a, b) => a - b) };
  if (correctIndexes.length > 1) throw new SkippedQuestionError('severalKeys');
  return { type: 'single', stem, options, correct: firstIndex };
}

export function createTrueFalseBody(stem: string, isTrue: boolean): QuestionBody {
  return createChoiceBody(stem, ['True', 'False'], [isTrue ? 0 : 1]);
}

/** Reads `2`, `1.5` or `1,5`. An empty value is one mark. */
export function parseMarks(text: string): number {
  if (text === '') return 1;
  // "1,000" could be one mark or a thousand.
  const marks = Number(text.normalize('NFKC').replace(/,(?!\d{3}$)/, '.'));
  if (!(marks >= 0.01 && Number.isFinite(marks))) throw new SkippedQuestionError('invalidMarks', text);
  return Math.round(marks * 100) / 100;
}

export function mapQuestionTexts(
  question: PortableQuestion,
  mapText: (text: string) => string,
): PortableQuestion {
  return {
    ...question,
    stem: mapText(question.stem),
    options: question.options.map((option) => mapText(option)),
    explanation: mapText(question.explanation),
    flashCard: question.flashCard === null ? null : mapText(question.flashCard),
  };
}

export function listQuestionTexts({ stem, options, explanation, flashCard }: PortableQuestion): string[] {
  return [stem, ...options, explanation, flashCard ?? ''];
}
