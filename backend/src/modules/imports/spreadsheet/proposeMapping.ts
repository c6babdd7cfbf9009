import { ImportFileError } from '../files/ImportFileError.js';
import { findBestHeaderRow, findBestSheetIndex, type Sheet, type SheetRow } from '../files/sheet.js';
import {
  getHeaderCells,
  listDataRows,
  type ColumnMapping,
  type ColumnRole,
  type KeyConvention,
  type MappingChoices,
} from './columnMapping.js';
import { combineKeyColumns } from './combineKeyColumns.js';
import {
  areKeysNumberedHeaders,
  findOptionColumns,
  hasDistractorHeaders,
  hasIrregularOptionLabels,
  isOneBasedTemplate,
  scoreQuestionHeader,
} from './headerRoles.js';
import {
  haveConflictingKeys,
  inferKeyNotations,
  type KeyedRow,
  type KeyReading,
} from './inferKeyNotation.js';
import { listOptionCells } from './optionCells.js';
import { proposeRoles } from './proposeRoles.js';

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

/** Returns the readings of one key column that its rows support and the headers allow, best first. */
function listKeyReadings(headers: string[], keyIndex: number, rows: KeyedRow[]): KeyReading[] {
  const readings = inferKeyNotations(rows);
  // A header such as our export's "Correct letter" settles options that are themselves letters.
  if (/letter/i.test(headers[keyIndex] ?? ''))
    return readings.filter(({ notation }) => notation === 'letter');
  const keys = rows.map(({ key }) => key);
  return areKeysNumberedHeaders(headers, keys)
    ? readings.filter(({ notation }) => notation !== 'zeroBased')
    : readings;
}

function proposeKey(headers: string[], rows: SheetRow[], roles: ColumnRole[]): KeyProposal {
  const keyIndex = roles.indexOf('key');
  const choiceRows = rows
    .map((row) => ({ cells: row.cells, options: listOptionCells(row, roles) }))
    .filter(({ options }) => options.some((option) => option !== ''));
  if (choiceRows.length === 0) return { keyIndex, keyConvention: 'text', problem: null };
  if (keyIndex === -1) return { keyIndex, keyConvention: null, problem: 'noKeyColumn' };
  if (hasDistractorHeaders(headers) && findOptionColumns(headers).length === 0) {
    return { keyIndex, keyConvention: 'extraOption', problem: null };
  }
  if (isOneBasedTemplate(headers)) return { keyIndex, keyConvention: 'oneBased', problem: null };

  const keyColumns = roles.flatMap((role, index) => {
    if (role !== 'key') return [];
    const keyedRows = choiceRows.map(({ cells, options }) => ({ key: cells[index] ?? '', options }));
    const [reading, ...rivals] = listKeyReadings(headers, index, keyedRows);
    return reading ? [{ index, reading, isAmbiguous: rivals.length > 0 }] : [];
  });
  const [best] = keyColumns
    .filter(({ reading, isAmbiguous }) => !isAmbiguous && reading.fitCount >= choiceRows.length / 2)
    .sort((left, right) => right.reading.fitCount - left.reading.fitCount);
  if (!best) return { keyIndex, keyConvention: null, problem: 'ambiguousKey' };
  // A column that few rows fill counts too: it may hold their second correct option.
  const hasConflict = keyColumns.some(
    ({ reading, isAmbiguous }) => !isAmbiguous && haveConflictingKeys(reading, best.reading),
  );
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
  const sheet = sortOptionColumns(combineKeyColumns(sourceSheet, headerRowNumber), headerRowNumber);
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
