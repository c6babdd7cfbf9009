import { detectTextFormat } from './detectFormat.js';
import { assertRowCount } from './files/ImportFileError.js';
import { readCsv } from './files/readCsv.js';
import { readWorkbook } from './files/readWorkbook.js';
import { isZipFile, readText, type SourceFile } from './files/sourceFile.js';
import type { EmbeddedImages, ImportFormat, ParsedEntry } from './parsedQuestion.js';
import { parseAiken } from './parsers/parseAiken.js';
import { parseGift } from './parsers/parseGift.js';
import { parseMoodleXml } from './parsers/parseMoodleXml.js';
import type { MappingChoices } from './spreadsheet/columnMapping.js';
import { scoreQuestionHeader } from './spreadsheet/headerRoles.js';
import { parseSpreadsheet, type SpreadsheetLayout } from './spreadsheet/parseSpreadsheet.js';

export type ParsedFile = {
  format: ImportFormat;
  entries: ParsedEntry[];
  images: EmbeddedImages;
  layout: SpreadsheetLayout | null;
};

const TEXT_PARSERS = { aiken: parseAiken, gift: parseGift, moodleXml: parseMoodleXml };

async function readEntries(
  file: SourceFile,
  choices: MappingChoices | undefined,
  images: EmbeddedImages,
): Promise<Omit<ParsedFile, 'images'>> {
  if (isZipFile(file)) {
    const sheets = await readWorkbook(file.bytes);
    return { format: 'xlsx', ...parseSpreadsheet(sheets, { choices, isDelimited: false }, images) };
  }
  const text = readText(file);
  const format = detectTextFormat(file.name, text);
  if (format !== 'csv') return { format, entries: TEXT_PARSERS[format](text, images), layout: null };
  const sheet = readCsv(text, scoreQuestionHeader);
  return { format, ...parseSpreadsheet([sheet], { choices, isDelimited: true }, images) };
}

/** Returns every question of `file`, converted or skipped, in order. Throws ImportFileError if it is unreadable. */
export async function parseQuestionFile(file: SourceFile, choices?: MappingChoices): Promise<ParsedFile> {
  const images: EmbeddedImages = new Map();
  const { format, entries, layout } = await readEntries(file, choices, images);
  assertRowCount(entries.length);
  return { format, entries, images, layout };
}
