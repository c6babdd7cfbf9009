import {
  isQuestionEntry,
  type ParsedEntry,
  type PortableQuestion,
} from '../../src/modules/imports/parsedQuestion.js';
import { parseQuestionFile, type ParsedFile } from '../../src/modules/imports/parseQuestionFile.js';
import type { MappingChoices } from '../../src/modules/imports/spreadsheet/columnMapping.js';

export const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function parseText(name: string, text: string, choices?: MappingChoices): Promise<ParsedFile> {
  return parseQuestionFile({ name, bytes: Buffer.from(text) }, choices);
}

export function listQuestions({ entries }: { entries: ParsedEntry[] }): PortableQuestion[] {
  return entries.filter(isQuestionEntry).map(({ question }) => question);
}

export function listWarningCodes({ entries }: ParsedFile): string[] {
  return entries.filter(isQuestionEntry).flatMap(({ warnings }) => warnings.map(({ code }) => code));
}

export function listSkipped({ entries }: ParsedFile): { line: number; code: string }[] {
  return entries.flatMap((entry) =>
    isQuestionEntry(entry) ? [] : [{ line: entry.line, code: entry.reason.code }],
  );
}

export function listCorrectTexts(question: PortableQuestion | undefined): (string | undefined)[] {
  if (!question || question.type === 'fill') return question?.correct.flat() ?? [];
  return [question.correct].flat().map((index) => question.options[index]);
}
