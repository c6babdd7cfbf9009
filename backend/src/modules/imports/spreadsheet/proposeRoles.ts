import type { SheetRow } from '../files/sheet.js';
import { getCell, listCells, type ColumnRole } from './columnMapping.js';
import { BLANK_PATTERN } from './convertRow.js';
import { hasIrregularOptionLabels, recognizeHeaders } from './headerRoles.js';
import { hasOptionColumns } from './optionCells.js';

const KEY_LABEL_PATTERN = /^[a-e\d]$/i;

function isTrueOfMostRows(rows: SheetRow[], predicate: (row: SheetRow) => boolean): boolean {
  return rows.filter(predicate).length > rows.length / 2;
}

function findLongestTextColumn(rows: SheetRow[], roles: ColumnRole[], candidateRole: ColumnRole): number {
  const lengths = roles.map((role, index) =>
    role === candidateRole ? rows.reduce((sum, { cells }) => sum + (cells[index]?.length ?? 0), 0) : -1,
  );
  return lengths.indexOf(Math.max(0, ...lengths));
}

/** Of "Question #" and "Question text", the stem is the one with more text. With no such header, any column can be. */
function chooseStemColumn(rows: SheetRow[], roles: ColumnRole[]): ColumnRole[] {
  const stemIndex = findLongestTextColumn(rows, roles, roles.includes('stem') ? 'stem' : 'ignore');
  return roles.map((role, index) => (index === stemIndex ? 'stem' : role === 'stem' ? 'ignore' : role));
}

/** Numbered columns with no key column hold one answer per blank when they match the stems' blanks. */
function areOptionsBlankAnswers(rows: SheetRow[], roles: ColumnRole[]): boolean {
  const hasAnswerPerBlank = (row: SheetRow): boolean =>
    getCell(row, roles, 'stem').match(BLANK_PATTERN)?.length ===
    listCells(row, roles, 'option').filter(Boolean).length;
  return !roles.includes('key') && isTrueOfMostRows(rows, hasAnswerPerBlank);
}

/** Keys such as "B" or "2", or spare columns, suggest options whose headers were not recognized. */
function mayHaveUnmappedOptions(rows: SheetRow[], roles: ColumnRole[]): boolean {
  if (hasOptionColumns(roles) || roles.includes('blankAnswer')) return false;
  const hasSpareColumns = roles.filter((role) => role === 'ignore').length > 1;
  const hasLabelKeys = isTrueOfMostRows(rows, (row) => KEY_LABEL_PATTERN.test(getCell(row, roles, 'key')));
  // "Answer" beside "Correct" is a sheet with one row per option, whose answers are mostly wrong ones.
  const hasOneKeyColumn = roles.filter((role) => role === 'key').length === 1;
  return !hasOneKeyColumn || hasSpareColumns || hasLabelKeys;
}

/** Suggests the usual layout: the stem, then the options, and a column of single letters or digits as the key. */
function guessChoiceColumns(rows: SheetRow[], roles: ColumnRole[]): ColumnRole[] {
  const stemIndex = roles.indexOf('stem');
  const holdsLabels = (role: ColumnRole, index: number): boolean =>
    role === 'ignore' &&
    index > stemIndex &&
    isTrueOfMostRows(rows, ({ cells }) => KEY_LABEL_PATTERN.test(cells[index] ?? ''));
  const keyIndex = roles.includes('key') ? roles.indexOf('key') : roles.findLastIndex(holdsLabels);
  const endIndex = keyIndex > stemIndex + 2 ? keyIndex : roles.length;
  return roles.map((role, index) => {
    if (index === keyIndex) return 'key';
    return role === 'ignore' && index > stemIndex && index < endIndex && !hasOptionColumns(roles)
      ? 'option'
      : role;
  });
}

/** `isGuess` means that the headers did not settle the roles, so the author must confirm them. */
export function proposeRoles(headers: string[], rows: SheetRow[]): { roles: ColumnRole[]; isGuess: boolean } {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), headers.length);
  const headerRoles = recognizeHeaders(headers);
  const roles = chooseStemColumn(
    rows,
    Array.from({ length: columnCount }, (_, index) => headerRoles[index] ?? 'ignore'),
  );
  if (!headerRoles.includes('stem') || mayHaveUnmappedOptions(rows, roles)) {
    return { roles: guessChoiceColumns(rows, roles), isGuess: true };
  }
  if (areOptionsBlankAnswers(rows, roles)) {
    return { roles: roles.map((role) => (role === 'option' ? 'blankAnswer' : role)), isGuess: false };
  }
  return { roles, isGuess: hasIrregularOptionLabels(headers) };
}
