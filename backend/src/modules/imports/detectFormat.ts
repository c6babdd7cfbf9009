import { ImportFileError } from './files/ImportFileError.js';
import { HEADER_SEARCH_ROW_COUNT } from './limits.js';
import type { ImportFormat } from './parsedQuestion.js';
import { KEY_LINE_PATTERN, OPTION_LINE_PATTERN } from './parsers/aikenBlocks.js';
import { scoreQuestionHeader } from './spreadsheet/headerRoles.js';

const SAMPLE_LENGTH = 256 * 1024;
const GIFT_PATTERN =
  /^[ \t]*(?:\$CATEGORY:|::)|(?<!\\)\{\s{0,200}(?:[=~#]|(?:true|false|t|f)\s{0,200}[#}])/gim;

function hasSpreadsheetHeader(lines: string[]): boolean {
  return lines
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .some((line) => scoreQuestionHeader(line.replaceAll('"', '').split(/[\t,;|]/, 50)) > 3);
}

/** Content decides before the name does, since GIFT and Aiken files are both `.txt` and pasted text has no name. */
export function detectTextFormat(fileName: string, text: string): Exclude<ImportFormat, 'xlsx'> {
  const sample = text.slice(0, SAMPLE_LENGTH).trimStart();
  if (/^<(?:\?xml|quiz|!--|!DOCTYPE quiz)/.test(sample) || /\.xml$/i.test(fileName)) return 'moodleXml';
  if (/\.[ct]sv$/i.test(fileName)) return 'csv';
  if (/\.gift(?:\.txt)?$/i.test(fileName)) return 'gift';

  const lines = sample.split('\n').flatMap((line) => line.trim() || []);
  if (hasSpreadsheetHeader(lines)) return 'csv';
  const giftMarkCount = sample.match(GIFT_PATTERN)?.length ?? 0;
  const keyLineCount = lines.filter((line) => KEY_LINE_PATTERN.test(line)).length;
  if (giftMarkCount > keyLineCount) return 'gift';
  if (keyLineCount > 0 || lines.filter((line) => OPTION_LINE_PATTERN.test(line)).length > 1) return 'aiken';
  if (lines.filter((line) => line.includes('\t')).length > lines.length / 2) return 'csv';
  if (/\{[^{}"]*\}\s*$/.test(lines.at(-1) ?? '')) return 'gift';
  throw new ImportFileError('import_format_unsupported', 'text is not CSV, Aiken, GIFT or Moodle XML');
}
