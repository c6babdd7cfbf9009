import { ImportFileError } from '../files/ImportFileError.js';
import { findBestHeaderRow, findBestSheetIndex, type Sheet, type SheetRow } from '../files/sheet.js';
import {
  getCell,
  getHeaderCells,
  listCells,
  listDataRows,
  type ColumnMapping,
  type ColumnRole,
  type KeyConvention,
  type MappingChoices,
} from './columnMapping.js';
import { BLANK_PATTERN } from './convertRow.js';
import {
  findOptionColumns,
  hasDistractorHeaders,
  hasIrregularOptionLabels,
  isKahootHeader,
  recognizeHeaders,
  scoreQuestionHeader,
} from './headerRoles.js';
import { haveConflictingKeys, inferKeyNotations } from './inferKeyNotation.js';

export const MAPPING_PROBLEMS = ['unknownColumns', 'noKeyColumn', 'ambiguousKey', 'conflictingKeys'] as const;
export type MappingProblem = (typeof MAPPING_PROBLEMS)[number];

/** With a `problem`, the mapping is a suggestion and nothing is imported until the author confirms one. */
export type MappingProposal = { sheet: Sheet; mapping: ColumnMapping; problem: MappingProblem | null };

type KeyProposal = { keyIndex: number; keyConvention: KeyConvention | null; problem: MappingProblem | null };

/** Keys count option columns from the left, so columns headed "B, A" are swapped before anything is read. */
function sortOptionColumns(sheet: Sheet, headerRowNumber: number): Sheet {
  const headers = getHeaderCells(sheet, headerRowNumber);
  const sourceIndexes = findOptionColumns(headers);
  const targetIndexes = sourceIndexes.toSorted((left, right) => left - right);
  if (hasIrregularOptionLabels(headers) || sourceIndexes.join() === targetIndexes.join()) return sheet;
  const rows = sheet.rows.map(({ number, cells }) => ({
    number,
    cells: Array.from(
      { length: Math.max(cells.length, headers.length) },
      (_, index) => cells[sourceIndexes[targetIndexes.indexOf(index)] ?? index] ?? '',
    ),
  }));
  return { ...sheet, rows };
}

function findLongestTextColumn(rows: SheetRow[], roles: ColumnRole[]): number {
  const lengths = roles.map((role, index) =>
    role === 'ignore' ? rows.reduce((sum, { cells }) => sum + (cells[index]?.length ?? 0), 0) : -1,
  );
  return lengths.indexOf(Math.max(0, ...lengths));
}

/** Numbered columns with no key column hold one answer per blank when they match the stems' blanks. */
function areOptionsBlankAnswers(rows: SheetRow[], roles: ColumnRole[]): boolean {
  const matchingRows = rows.filter((row) => {
    const blankCount = getCell(row, roles, 'stem').match(BLANK_PATTERN)?.length;
    return blankCount === listCells(row, roles, 'option').filter((cell) => cell !== '').length;
  });
  return !roles.includes('key') && matchingRows.length > rows.length / 2;
}

function proposeRoles(headers: string[], rows: SheetRow[]): { roles: ColumnRole[]; isGuess: boolean } {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), headers.length);
  const headerRoles = recognizeHeaders(headers);
  const roles = Array.from({ length: columnCount }, (_, index) => headerRoles[index] ?? 'ignore');
  if (!roles.includes('stem')) {
    const stemIndex = findLongestTextColumn(rows, roles);
    return { roles: roles.map((role, index) => (index === stemIndex ? 'stem' : role)), isGuess: true };
  }
  if (areOptionsBlankAnswers(rows, roles)) {
    return { roles: roles.map((role) => (role === 'option' ? 'blankAnswer' : role)), isGuess: false };
  }
  return { roles, isGuess: hasIrregularOptionLabels(headers) || hasUnmappedOptions(rows, roles) };
}

/** Keys such as "B" or "2" with no option column mean that the options' headers were not recognized. */
function hasUnmappedOptions(rows: SheetRow[], roles: ColumnRole[]): boolean {
  if (roles.includes('option') || roles.includes('blankAnswer')) return false;
  const hasSpareColumns = roles.filter((role) => role === 'ignore').length > 1;
  const labelKeyRows = rows.filter((row) => /^[a-e\d]$/i.test(getCell(row, roles, 'key')));
  return !roles.includes('key') || hasSpareColumns || labelKeyRows.length > rows.length / 2;
}

function proposeKey(headers: string[], rows: SheetRow[], roles: ColumnRole[]): KeyProposal {
  const keyIndex = roles.indexOf('key');
  const choiceRows = rows
    .map((row) => ({ cells: row.cells, options: listCells(row, roles, 'option') }))
    .filter(({ options }) => options.some((option) => option !== ''));
  if (choiceRows.length === 0) return { keyIndex, keyConvention: 'text', problem: null };
  if (keyIndex === -1) return { keyIndex, keyConvention: null, problem: 'noKeyColumn' };
  if (hasDistractorHeaders(headers)) return { keyIndex, keyConvention: 'extraOption', problem: null };
  if (isKahootHeader(headers)) return { keyIndex, keyConvention: 'oneBased', problem: null };

  const keyColumns = roles.flatMap((role, index) => {
    if (role !== 'key') return [];
    const readings = inferKeyNotations(
      choiceRows.map(({ cells, options }) => ({ key: cells[index] ?? '', options })),
    );
    const [reading] = readings;
    return reading && readings.length === 1 && reading.fitCount >= choiceRows.length / 2
      ? [{ index, reading }]
      : [];
  });
  const [best, ...others] = keyColumns.sort((left, right) => right.reading.fitCount - left.reading.fitCount);
  if (!best) return { keyIndex, keyConvention: null, problem: 'ambiguousKey' };
  const hasConflict = others.some(({ reading }) => haveConflictingKeys(reading, best.reading));
  return {
    keyIndex: best.index,
    keyConvention: best.reading.notation,
    problem: hasConflict ? 'conflictingKeys' : null,
  };
}

/** Completes the author's `choices` from the file. What the author chose is never questioned. */
export function proposeMapping(sheets: Sheet[], choices: MappingChoices = {}): MappingProposal {
  const sheetIndex = choices.sheetIndex ?? findBestSheetIndex(sheets, scoreQuestionHeader);
  const sourceSheet = sheets[sheetIndex];
  if (!sourceSheet) {
    const message = `columnMapping.sheetIndex is ${sheetIndex}, but the file has ${sheets.length} sheets`;
    throw new ImportFileError('import_mapping_invalid', message);
  }
  const headerRowNumber =
    choices.headerRowNumber ?? findBestHeaderRow(sourceSheet.rows, scoreQuestionHeader).row?.number ?? 0;
  const sheet = sortOptionColumns(sourceSheet, headerRowNumber);
  const headers = getHeaderCells(sheet, headerRowNumber);
  const rows = listDataRows(sheet, headerRowNumber);

  const { roles, isGuess } = choices.columnRoles
    ? { roles: choices.columnRoles, isGuess: !choices.columnRoles.includes('stem') }
    : proposeRoles(headers, rows);
  const key = choices.keyConvention
    ? { keyIndex: roles.indexOf('key'), keyConvention: choices.keyConvention, problem: null }
    : proposeKey(headers, rows, roles);
  const columnRoles = roles.map((role, index) =>
    role === 'key' && index !== key.keyIndex ? 'ignore' : role,
  );
  return {
    sheet,
    mapping: { sheetIndex, headerRowNumber, columnRoles, keyConvention: isGuess ? null : key.keyConvention },
    problem: isGuess ? 'unknownColumns' : key.problem,
  };
}
