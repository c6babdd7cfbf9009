import type { Sheet, SheetRow } from '../files/sheet.js';
import { createNotice, SkippedQuestionError, truncateText } from '../notices.js';
import { createEntry, isQuestionEntry, type EmbeddedImages, type ParsedEntry } from '../parsedQuestion.js';
import { KEY_NOTATIONS, resolveKey } from './answerKeys.js';
import {
  getCell,
  getHeaderCells,
  listDataRows,
  type ColumnMapping,
  type ColumnRole,
  type KeyConvention,
  type MappingChoices,
} from './columnMapping.js';
import { convertRow } from './convertRow.js';
import { scoreQuestionHeader } from './headerRoles.js';
import { listOptionCells } from './optionCells.js';
import { proposeMapping, type MappingProblem } from './proposeMapping.js';

/** What the author needs to check or change a mapping. */
export type SpreadsheetLayout = {
  mapping: ColumnMapping;
  problem: MappingProblem | null;
  sheetNames: string[];
  columns: { header: string; samples: string[] }[];
  keyExample: KeyExample | null;
};

/** One row's correct options under each convention that fits it. */
type KeyExample = {
  stem: string;
  key: string;
  readings: { keyConvention: KeyConvention; answers: string[] }[];
};

const SAMPLE_COUNT = 3;
const CONTENT_ROLES: ColumnRole[] = ['stem', 'option', 'optionList', 'key', 'blankAnswer'];

function createKeyExample(row: SheetRow, roles: ColumnRole[]): KeyExample {
  const key = getCell(row, roles, 'key');
  const options = listOptionCells(row, roles);
  const notationReadings = KEY_NOTATIONS.map((keyConvention) => ({
    keyConvention,
    answers: resolveKey(key, options, keyConvention)?.map((index) => options[index] ?? '') ?? [],
  }));
  const readings = [
    ...notationReadings,
    { keyConvention: 'firstOption' as const, answers: options.slice(0, 1) },
    { keyConvention: 'extraOption' as const, answers: [key] },
  ]
    .filter(({ answers }) => answers[0])
    .map((reading) => ({ ...reading, answers: reading.answers.map(truncateText) }));
  return { stem: truncateText(getCell(row, roles, 'stem')), key: truncateText(key), readings };
}

/** Picks the early row on which the conventions differ most. */
function findKeyExample(rows: SheetRow[], roles: ColumnRole[]): KeyExample | null {
  const examples = rows.slice(0, 20).map((row) => createKeyExample(row, roles));
  return examples.sort((left, right) => right.readings.length - left.readings.length)[0] ?? null;
}

function describeColumns(
  headers: string[],
  rows: SheetRow[],
  roles: ColumnRole[],
): SpreadsheetLayout['columns'] {
  return roles.map((_role, index) => ({
    header: truncateText(headers[index] ?? ''),
    samples: rows
      .slice(0, 100)
      .flatMap(({ cells }) => (cells[index] ? [cells[index]] : []))
      .slice(0, SAMPLE_COUNT)
      .map(truncateText),
  }));
}

/** Finds a second table's header, which names the question column again among different columns. */
function findOtherHeaderRow(rows: SheetRow[], stemHeader: string | undefined): SheetRow | undefined {
  const name = stemHeader?.toLowerCase();
  return rows.find(
    ({ cells }) =>
      name && cells.some((cell) => cell.toLowerCase() === name) && scoreQuestionHeader(cells) > 3,
  );
}

/** Titles and instructions above the header are left out silently, but a choice question there is reported. */
function reportQuestionsAboveHeader(sheet: Sheet, mapping: ColumnMapping): ParsedEntry[] {
  return sheet.rows
    .filter(
      (row) =>
        row.number < mapping.headerRowNumber && listOptionCells(row, mapping.columnRoles).some(Boolean),
    )
    .map((row) =>
      createEntry(getRowOrigin(row, mapping), new Map(), (context) => convertRow(row, mapping, context)),
    )
    .filter(isQuestionEntry)
    .map(({ line, excerpt }) => ({ line, excerpt, reason: createNotice('aboveHeader' as const) }));
}

function getRowOrigin(row: SheetRow, { columnRoles }: ColumnMapping): { line: number; excerpt: string } {
  return { line: row.number, excerpt: getCell(row, columnRoles, 'stem') || row.cells.join(' ') };
}

export function parseSpreadsheet(
  sheets: Sheet[],
  { choices, isDelimited }: { choices: MappingChoices | undefined; isDelimited: boolean },
  images: EmbeddedImages,
): { entries: ParsedEntry[]; layout: SpreadsheetLayout } {
  const { sheet, mapping, problem } = proposeMapping(sheets, choices);
  const roles = mapping.columnRoles;
  const headers = getHeaderCells(sheet, mapping.headerRowNumber);
  const dataRows = listDataRows(sheet, mapping.headerRowNumber);
  // Templates come with rows that hold only a serial number or a default.
  const rows = dataRows.filter(({ cells }) =>
    roles.some((role, index) => CONTENT_ROLES.includes(role) && cells[index]),
  );
  const layout = {
    mapping,
    problem,
    sheetNames: sheets.map(({ name }) => name),
    columns: describeColumns(headers, dataRows, roles),
    keyExample: findKeyExample(rows, roles),
  };
  if (problem) return { entries: [], layout };

  const otherHeaderRowNumber = findOtherHeaderRow(rows, headers[roles.indexOf('stem')])?.number ?? Infinity;
  const entries = rows.map((row) =>
    createEntry(getRowOrigin(row, mapping), images, (context) => {
      if (row.number >= otherHeaderRowNumber) {
        throw new SkippedQuestionError('belowOtherHeader', String(otherHeaderRowNumber));
      }
      // An unquoted separator shifts the following cells, and the key with them.
      const isShifted = isDelimited && headers.length > 0 && row.cells.slice(headers.length).some(Boolean);
      if (isShifted) throw new SkippedQuestionError('tooManyCells');
      return convertRow(row, mapping, context);
    }),
  );
  return { entries: [...reportQuestionsAboveHeader(sheet, mapping), ...entries], layout };
}
