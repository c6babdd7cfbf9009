import type { SheetRow } from '../files/sheet.js';
import { MAX_MARKUP_LENGTH } from '../limits.js';
import { getOptionLetter } from './answerKeys.js';
import { getCell, listCells, type ColumnRole } from './columnMapping.js';

// The first one that a cell contains wins, since options often contain the later ones.
const LIST_SEPARATORS = ['\n', '|', ';', ','];
const QUOTED_ITEM_PATTERN = /"((?:\\.|[^"\\])*)"|'((?:\\.|[^'\\])*)'/g;
const OPTION_LABEL_PATTERN = /^\(?([A-Za-z])[).]\s+(?=\S)/;

/** Splits `Quito | Lima` or, as data tools write it, `["Quito", "Lima"]`. */
function splitOptionList(cell: string): string[] {
  if (cell === '' || cell.length > MAX_MARKUP_LENGTH) return [];
  if (/^\[\s*["']/.test(cell) && cell.endsWith(']')) {
    return [...cell.matchAll(QUOTED_ITEM_PATTERN)].map(([, first, second]) =>
      (first ?? second ?? '').replace(/\\(["'\\])/g, '$1').trim(),
    );
  }
  const separator = LIST_SEPARATORS.find((character) => cell.includes(character)) ?? '\n';
  return cell.split(separator).flatMap((option) => option.trim() || []);
}

export function hasOptionColumns(roles: ColumnRole[]): boolean {
  return roles.includes('option') || roles.includes('optionList');
}

/** Returns the row's options as keys count them: an empty option column keeps its position. */
export function listOptionCells(row: SheetRow, roles: ColumnRole[]): string[] {
  return roles.includes('option')
    ? listCells(row, roles, 'option')
    : splitOptionList(getCell(row, roles, 'optionList'));
}

/** Removes "A.", "B.", "C." when every option starts with its own letter. Two could be people's initials. */
export function removeOptionLabels(options: string[]): string[] {
  const isLabelled = options.every(
    (option, index) => OPTION_LABEL_PATTERN.exec(option)?.[1]?.toUpperCase() === getOptionLetter(index),
  );
  return isLabelled && options.length > 2
    ? options.map((option) => option.replace(OPTION_LABEL_PATTERN, ''))
    : options;
}
