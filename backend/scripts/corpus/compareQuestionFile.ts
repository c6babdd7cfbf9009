import { z } from 'zod';
import { scanContent } from '../../src/modules/content/contentTokens.js';
import { ImportFileError } from '../../src/modules/imports/files/ImportFileError.js';
import type { SourceFile } from '../../src/modules/imports/files/sourceFile.js';
import {
  isQuestionEntry,
  type ParsedEntry,
  type PortableQuestion,
} from '../../src/modules/imports/parsedQuestion.js';
import { parseQuestionFile, type ParsedFile } from '../../src/modules/imports/parseQuestionFile.js';
import type { KeyConvention } from '../../src/modules/imports/spreadsheet/columnMapping.js';
import type { Comparison } from './comparison.js';

export const expectedQuestionFileSchema = z.object({
  questionCount: z.number(),
  importableCount: z.number(),
  importableCountByType: z.record(z.string(), z.number()),
  samples: z.array(
    z.object({
      questionIndex: z.number(),
      type: z.string(),
      stemContains: z.string(),
      correctAnswers: z.array(z.string()),
    }),
  ),
  encoding: z.string().default('utf-8'),
  answerConvention: z.string().default(''),
});

type ExpectedQuestionFile = z.infer<typeof expectedQuestionFileSchema>;

const CONVENTION_PATTERNS: [KeyConvention, RegExp][] = [
  ['firstOption', /always correct/i],
  ['zeroBased', /0-based/],
  ['oneBased', /1-based/],
  ['letter', /letter/i],
  ['text', /text/i],
];

/** Reduces content to its characters, without Markdown syntax or whitespace. */
function toComparableText(content: string): string {
  return scanContent(content)
    .map((token) => (token.type === 'escape' ? token.character : token.type === 'image' ? '' : token.source))
    .join('')
    .replace(/\]\(https?:[^\s)]*\)|<\/?su[bp]>|[\s*`[\]]/g, '');
}

function listCorrectAnswers(question: PortableQuestion): string[] {
  if (question.type === 'fill') return question.correct.flat();
  return [question.correct].flat().map((index) => question.options[index] ?? '');
}

function compareSample(
  sample: ExpectedQuestionFile['samples'][number],
  entry: ParsedEntry | undefined,
): string[] {
  const label = `question ${sample.questionIndex}`;
  if (!entry) return [`${label} is missing`];
  if (!isQuestionEntry(entry)) return [`${label} was skipped: ${entry.reason.code}`];
  const { type, stem } = entry.question;
  const answers = listCorrectAnswers(entry.question);
  const hasExpectedKey =
    answers.map(toComparableText).join('|') === sample.correctAnswers.map(toComparableText).join('|');
  return [
    ...(type === sample.type ? [] : [`${label} has type ${type}, expected ${sample.type}`]),
    ...(toComparableText(stem).includes(toComparableText(sample.stemContains))
      ? []
      : [`${label} has stem "${stem}"`]),
    ...(hasExpectedKey
      ? []
      : [`${label} has key ${JSON.stringify(answers)}, expected ${JSON.stringify(sample.correctAnswers)}`]),
  ];
}

function compareEntries(allEntries: ParsedEntry[], expected: ExpectedQuestionFile): string[] {
  const entries = allEntries.filter(
    (entry) => isQuestionEntry(entry) || entry.reason.code !== 'notAQuestion',
  );
  const types = entries.filter(isQuestionEntry).map(({ question }) => question.type);
  const counts: [string, number, number][] = [
    ['questionCount', entries.length, expected.questionCount],
    ['importableCount', types.length, expected.importableCount],
    ...Object.entries(expected.importableCountByType).map(([name, count]): [string, number, number] => [
      `${name} count`,
      types.filter((type) => type === name).length,
      count,
    ]),
  ];
  return [
    ...counts.flatMap(([name, actual, count]) =>
      actual === count ? [] : [`${name} is ${actual}, expected ${count}`],
    ),
    ...expected.samples.flatMap((sample) => compareSample(sample, entries[sample.questionIndex])),
  ];
}

/** Where the importer asks how the key is given, answers with the file's documented convention. */
async function parseAsAuthor(
  file: SourceFile,
  answerConvention: string,
): Promise<ParsedFile & { note: string }> {
  const parsedFile = await parseQuestionFile(file);
  if (!parsedFile.layout?.problem) return { ...parsedFile, note: '' };
  const keyConvention =
    CONVENTION_PATTERNS.find(([, pattern]) => pattern.test(answerConvention))?.[0] ?? null;
  const confirmedFile = await parseQuestionFile(file, { ...parsedFile.layout.mapping, keyConvention });
  return { ...confirmedFile, note: `; asked (${parsedFile.layout.problem}), answered ${keyConvention}` };
}

export async function compareQuestionFile(
  file: SourceFile,
  expected: ExpectedQuestionFile,
): Promise<Comparison> {
  try {
    const { entries, note } = await parseAsAuthor(file, expected.answerConvention);
    const questionCount = entries.filter(isQuestionEntry).length;
    const summary = `${questionCount} imported, ${entries.length - questionCount} reported${note}`;
    return { summary, differences: compareEntries(entries, expected) };
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    const isExpected = error.code === 'import_encoding_unsupported' && expected.encoding !== 'utf-8';
    return { summary: `refused: ${error.message}`, differences: isExpected ? [] : [error.code] };
  }
}
