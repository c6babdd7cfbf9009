import type { Sheet } from '../files/sheet.js';
import { getOptionLetter, parseTrueFalse } from './answerKeys.js';
import { getHeaderCells, listDataRows } from './columnMapping.js';
import { findOptionColumns, findPartialKeyColumns, hasDistractorHeaders } from './headerRoles.js';

type Combination = { header: string; combineCells: (cells: string[]) => string };

const SET_FLAGS = ['1', 'x', 'y', 'yes', '✓'];
const UNSET_FLAGS = ['', '0', 'n', 'no'];

function parseFlag(cell: string): boolean | null {
  if (SET_FLAGS.includes(cell.toLowerCase())) return true;
  return UNSET_FLAGS.includes(cell.toLowerCase()) ? false : parseTrueFalse(cell);
}

/** "Option 1, Correct, Option 2, Correct": each column says whether one option is correct. */
const FLAG_COLUMNS: Combination = {
  header: 'Correct letter',
  combineCells: (cells) =>
    cells.flatMap((cell, index) => (parseFlag(cell) ? getOptionLetter(index) : [])).join(', '),
};

/** "Correct 1, Correct 2": each column names one correct option. */
const LIST_COLUMNS: Combination = {
  header: 'Correct answer',
  combineCells: (cells) => cells.filter(Boolean).join('\n'),
};

function chooseCombination(
  headers: string[],
  keyIndexes: number[],
  keyCells: string[][],
): Combination | null {
  if (keyIndexes.length < 2 || hasDistractorHeaders(headers)) return null;
  const optionIndexes = findOptionColumns(headers);
  if (keyCells.every((cells) => cells.every((cell) => parseFlag(cell) !== null))) {
    const isInLabelOrder = optionIndexes.every((index, rank) => index > (optionIndexes[rank - 1] ?? -1));
    return keyIndexes.length === optionIndexes.length && isInLabelOrder ? FLAG_COLUMNS : null;
  }
  return keyIndexes.every((index) => /\d$/.test(headers[index] ?? '')) ? LIST_COLUMNS : null;
}

/** Moves a key that is spread over several columns into the first of them, and empties the others. */
export function combineKeyColumns(sheet: Sheet, headerRowNumber: number): Sheet {
  const headers = getHeaderCells(sheet, headerRowNumber);
  const keyIndexes = findPartialKeyColumns(headers);
  const listKeyCells = (cells: string[]): string[] => keyIndexes.map((index) => cells[index] ?? '');
  const keyCells = listDataRows(sheet, headerRowNumber).map(({ cells }) => listKeyCells(cells));
  const combination = chooseCombination(headers, keyIndexes, keyCells);
  if (!combination) return sheet;

  const rows = sheet.rows.map(({ number, cells }) => {
    const isHeader = cells.join() === headers.join();
    const key = isHeader ? combination.header : combination.combineCells(listKeyCells(cells));
    const getCombinedCell = (cell: string, index: number): string => {
      if (index === keyIndexes[0]) return key;
      return keyIndexes.includes(index) ? '' : cell;
    };
    return { number, cells: cells.map(getCombinedCell) };
  });
  return { ...sheet, rows };
}
