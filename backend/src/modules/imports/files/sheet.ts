import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from '../limits.js';
import { assertRowCount, ImportFileError } from './ImportFileError.js';

/** `number` is the 1-based row number that a spreadsheet shows. Cells are trimmed. */
export type SheetRow = { number: number; cells: string[] };

/** `rows` holds only rows with content. */
export type Sheet = { name: string; rows: SheetRow[] };

/** Counts the cells of a row that are known column headers. */
export type HeaderScorer = (cells: string[]) => number;

/** Appends the row to `rows` unless it is empty, and enforces the row and column limits. */
export function appendRow(rows: SheetRow[], number: number, rawCells: string[]): void {
  const cells = rawCells.map((cell) => cell.trim());
  const columnCount = cells.findLastIndex((cell) => cell !== '') + 1;
  if (columnCount === 0) return;
  if (columnCount > MAX_COLUMN_COUNT) {
    const message = `row ${number} has ${columnCount} columns, the limit is ${MAX_COLUMN_COUNT}`;
    throw new ImportFileError('import_too_many_columns', message, number);
  }
  rows.push({ number, cells: cells.slice(0, MAX_COLUMN_COUNT) });
  assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
}

/** Returns the first row with the highest score among the top rows. */
export function findBestHeaderRow(
  rows: SheetRow[],
  scoreHeader: HeaderScorer,
): { row: SheetRow | undefined; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => scoreHeader(row.cells));
  const score = Math.max(0, ...scores);
  return { row: score > 0 ? rows[scores.indexOf(score)] : undefined, score };
}

/** Returns the index of the sheet with the best header; among equals, the one with the most rows. */
export function findBestSheetIndex(sheets: Sheet[], scoreHeader: HeaderScorer): number {
  const [best] = sheets
    .map(({ rows }, index) => ({ index, rows, score: findBestHeaderRow(rows, scoreHeader).score }))
    .sort((left, right) => right.score - left.score || right.rows.length - left.rows.length);
  return best?.index ?? 0;
}

/** Reduces a header such as `Réponse_correcte (A-D)` or `optionA` to lower-case words: `reponse correcte`. */
export function normalizeHeader(header: string): string {
  return header
    .slice(0, 100)
    .replace(/(?<=\S)\s*[(（[].*$|\s[-–]\s.*$/s, '')
    .replace(/(\p{Ll})(\p{Lu})|(\p{L})(\d)/gu, '$1$3 $2$4')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}
