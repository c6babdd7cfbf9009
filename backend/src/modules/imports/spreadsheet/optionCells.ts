import type { SheetRow } from '../files/sheet.js';
import { MAX_MARKUP_LENGTH } from '../limits.js';
import { SkippedQuestionError } from '../notices.js';
import { getLabelIndex, removeLabel, splitLabelledOptions } from '../text/optionLabels.js';
import { getOptionLetter } from './answerKeys.js';
import { getCell, listCells, type ColumnRole } from './columnMapping.js';

// The first one that a cell contains wins, since options often contain the later ones ("1,000, 2,000").
const LIST_SEPARATORS = ['|', ';', ', ', ','];
const QUOTED_ITEM_PATTERN = /"((?:\\.|[^"\\])*)"|'((?:\\.|[^'\\])*)'/g;

// Two options that start with "A." and "B." could be people's initials.
const MIN_LABELLED_OPTION_COUNT = 3;

/** Splits `Quito | Lima`, `A) Quito B) Lima C) Cusco` or, as data tools write it, `["Quito", "Lima"]`. */
function splitOptionList(cell: string): string[] {
  if (cell === '' || cell.length > MAX_MARKUP_LENGTH) return [];
  if (/^\[\s*["']/.test(cell) && cell.endsWith(']')) {
    return [...cell.matchAll(QUOTED_ITEM_PATTERN)].map(([, first, second]) =>
      (first ?? second ?? '').replace(/\\(["'\\])/g, '$1').trim(),
    );
  }
  const labelledOptions = splitLabelledOptions(cell);
  if (labelledOptions.length >= MIN_LABELLED_OPTION_COUNT) {
    return labelledOptions.map((option) => option.replace(/\s?[|;,]$/, ''));
  }
  if (cell.includes('\n')) return cell.split('\n').flatMap((option) => option.trim() || []);
  const separator = LIST_SEPARATORS.find((candidate) => cell.includes(candidate)) ?? '\n';
  return cell.split(separator).map((option) => option.trim());
}

export function hasOptionColumns(roles: ColumnRole[]): boolean {
  return roles.includes('option') || roles.includes('optionList');
}

/** Returns the row's options as keys count them: an empty option keeps its position. */
export function listOptionCells(row: SheetRow, roles: ColumnRole[]): string[] {
  return roles.includes('option')
    ? listCells(row, roles, 'option')
    : splitOptionList(getCell(row, roles, 'optionList'));
}

/** Separates the options that a question cell lists on its last lines, from "A)" on. */
export function splitOptionsFromStem(cell: string): { stem: string; optionCells: string[] } | null {
  const lines = cell.split('\n').map((line) => line.trim());
  const firstIndex = lines.findLastIndex((line) => getLabelIndex(line) === 0);
  const options = splitLabelledOptions(lines.slice(firstIndex).join('\n'));
  if (firstIndex < 1 || options.length < 2) return null;
  return { stem: lines.slice(0, firstIndex).join('\n').trim(), optionCells: options.map(removeLabel) };
}

/** Removes "A.", "B.", "C." when every option has one. Out of order, a key's letter would have two meanings. */
export function removeOptionLabels(options: string[]): string[] {
  const labelIndexes = options.map(getLabelIndex);
  const isLabelled = options.every((_option, index) => labelIndexes.includes(index));
  if (!isLabelled || options.length < MIN_LABELLED_OPTION_COUNT) return options;
  const misplacedIndex = labelIndexes.find((labelIndex, index) => labelIndex !== index);
  if (misplacedIndex !== undefined) {
    throw new SkippedQuestionError('optionsOutOfOrder', getOptionLetter(misplacedIndex));
  }
  return options.map(removeLabel);
}
