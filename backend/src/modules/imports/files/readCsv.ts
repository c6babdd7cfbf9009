import Papa from 'papaparse';
import { unescapeFormula } from '../../../csv/formatCsv.js';
import { HEADER_SEARCH_ROW_COUNT } from '../limits.js';
import { ImportFileError } from './ImportFileError.js';
import { appendRow, type HeaderScorer, type Sheet, type SheetRow } from './sheet.js';

const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 64 * 1024;

function rateDelimiter(sample: string, delimiter: string, scoreHeader: HeaderScorer) {
  const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' }).data;
  const rowCountByWidth = new Map<number, number>();
  for (const { length } of rows) {
    if (length > 1) rowCountByWidth.set(length, (rowCountByWidth.get(length) ?? 0) + 1);
  }
  return {
    delimiter,
    headerScore: Math.max(0, ...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeader)),
    equalWidthRowCount: Math.max(0, ...rowCountByWidth.values()),
  };
}

// Papa's own guess reads the first rows only, so a title above the header misleads it.
function chooseDelimiter(text: string, scoreHeader: HeaderScorer): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = DELIMITERS.map((delimiter) => rateDelimiter(sample, delimiter, scoreHeader)).sort(
    (left, right) =>
      right.headerScore - left.headerScore || right.equalWidthRowCount - left.equalWidthRowCount,
  );
  return best?.delimiter ?? ',';
}

/** Reads delimiter-separated `text` with `\n` line ends. */
export function readCsv(text: string, scoreHeader: HeaderScorer): Sheet {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text, scoreHeader),
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1;
      // A stray quote merges the following rows into one cell, so nothing after it can be trusted.
      if (errors.length > 0) {
        const message = `row ${rowNumber} has a quote that is not closed or not doubled`;
        throw new ImportFileError('import_quote_invalid', message, rowNumber);
      }
      appendRow(rows, rowNumber, data.map(unescapeFormula));
    },
  });
  if (rows.length === 0) throw new ImportFileError('import_file_empty', 'file has no cell with content');
  return { name: '', rows };
}
