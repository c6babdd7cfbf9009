import { emailSchema, nameSchema } from '../../http/schemas.js';
import { assertRowCount, ImportFileError } from '../imports/files/ImportFileError.js';
import { readCsv } from '../imports/files/readCsv.js';
import { readWorkbook } from '../imports/files/readWorkbook.js';
import {
  findBestHeaderRow,
  findBestSheetIndex,
  normalizeHeader,
  type Sheet,
  type SheetRow,
} from '../imports/files/sheet.js';
import { isZipFile, readText, type SourceFile } from '../imports/files/sourceFile.js';
import { HEADER_SEARCH_ROW_COUNT } from '../imports/limits.js';
import { truncateText } from '../imports/notices.js';
import type { Role } from '../members/roles.js';
import { rollNumberSchema } from '../members/schemas.js';
import { parseAddressLine } from './parseAddressLine.js';
import { recognizeRosterHeaders, scoreRosterHeader, type RosterField } from './rosterColumns.js';
import type { RosterErrorCode } from './tables.js';

/** `role` is null when the row names none. */
export type RosterEntry = {
  line: number;
  email: string;
  displayName: string | null;
  rollNumber: string | null;
  role: Role | null;
  groupNames: string[];
  errorCode: RosterErrorCode | null;
};

export type ParsedRoster = { entries: RosterEntry[]; ignoredColumns: string[] };

type RawEntry = {
  line: number;
  email: string;
  name: string;
  rollNumber?: string;
  role?: string;
  groupNames?: string[];
};

const ROLE_PATTERNS: [Role, RegExp][] = [
  ['candidate', /^(?:candidate|student|pupil|learner)s?$/],
  ['author', /^(?:author|teacher|instructor|lecturer)s?$/],
  ['examiner', /^(?:examiner|marker|grader)s?$/],
  ['admin', /^admin(?:istrator)?s?$/],
];

function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function findErrorCode(raw: RawEntry, email: string | undefined, role: Role | null): RosterErrorCode | null {
  if (raw.email === '') return 'missingEmail';
  if (email === undefined) return 'invalidEmail';
  if (raw.role && !role) return 'unknownRole';
  const names = [raw.name, ...(raw.groupNames ?? [])].filter(Boolean);
  const isValid =
    names.every((name) => nameSchema.safeParse(name).success) &&
    rollNumberSchema.safeParse(raw.rollNumber ?? null).success;
  return isValid ? null : 'valueTooLong';
}

function createEntry(raw: RawEntry): RosterEntry {
  const email = emailSchema.safeParse(
    raw.email.normalize('NFKC').replace(/^mailto:|[\u200b-\u200f]|\.$/gi, ''),
  ).data;
  const role =
    ROLE_PATTERNS.find(([, pattern]) => pattern.test(normalizeHeader(raw.role ?? '')))?.[0] ?? null;
  const errorCode = findErrorCode(raw, email, role);
  const formatValue = errorCode ? truncateText : normalizeSpaces;
  return {
    line: raw.line,
    email: email ?? truncateText(raw.email),
    displayName: formatValue(raw.name) || null,
    rollNumber: formatValue(raw.rollNumber ?? '') || null,
    role,
    groupNames: errorCode ? [] : [...new Set(raw.groupNames?.map(normalizeSpaces))],
    errorCode,
  };
}

function convertRow({ number, cells }: SheetRow, fields: (RosterField | undefined)[]): RosterEntry {
  const readCell = (field: RosterField): string => cells[fields.indexOf(field)] ?? '';
  const groupCells = cells.filter((_cell, index) => fields[index] === 'group');
  const [className = '', ...otherNames] = groupCells.flatMap((cell) => cell.split(/[;|\n]/));
  return createEntry({
    line: number,
    email: readCell('email').replace(/^.*<([^<>]*)>$/s, '$1'),
    name: fields.includes('firstName')
      ? `${readCell('firstName')} ${readCell('lastName') || readCell('name')}`.trim()
      : readCell('name') || readCell('lastName'),
    rollNumber: readCell('rollNumber'),
    role: readCell('role'),
    groupNames: [`${className} ${readCell('section')}`, ...otherNames]
      .map((name) => name.trim())
      .filter(Boolean),
  });
}

function parseAddressLines(lines: { number: number; text: string }[]): ParsedRoster {
  const entries = lines.flatMap(({ number, text }) => {
    const addresses = parseAddressLine(text);
    if (addresses) return addresses.map((address) => createEntry({ line: number, ...address }));
    const message = `line ${number} has more than a name and an email address; add a header row that names the columns`;
    throw new ImportFileError('import_header_missing', message, number);
  });
  return { entries, ignoredColumns: [] };
}

function parseSheet({ rows }: Sheet, isDelimited: boolean): ParsedRoster {
  const header = findBestHeaderRow(rows, scoreRosterHeader).row;
  if (!header)
    return parseAddressLines(rows.map(({ number, cells }) => ({ number, text: cells.join('\t') })));
  const fields = recognizeRosterHeaders(header.cells);
  const entries = rows
    .filter(({ number, cells }) => number > header.number && scoreRosterHeader(cells) === 0)
    .filter(({ cells }) => cells.some((cell, index) => cell !== '' && fields[index]))
    .map((row): RosterEntry => {
      const isShifted = isDelimited && row.cells.slice(fields.length).some(Boolean);
      return { ...convertRow(row, fields), ...(isShifted && { errorCode: 'tooManyCells' }) };
    });
  const ignoredColumns = header.cells
    .filter((cell, index) => cell !== '' && !fields[index])
    .map(truncateText);
  return { entries, ignoredColumns };
}

async function readRoster(file: SourceFile): Promise<ParsedRoster> {
  if (isZipFile(file)) {
    const sheets = await readWorkbook(file.bytes);
    return parseSheet(sheets[findBestSheetIndex(sheets, scoreRosterHeader)] ?? { name: '', rows: [] }, false);
  }
  const text = readText(file);
  const lines = text
    .split('\n')
    .flatMap((line, index) => (line.trim() === '' ? [] : [{ number: index + 1, text: line }]));
  const hasHeader = lines
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .some((line) => scoreRosterHeader(line.text.split(/[\t,;|]/, 100)) > 0);
  if (hasHeader) return parseSheet(readCsv(text, scoreRosterHeader), true);
  assertRowCount(lines.length);
  return parseAddressLines(lines);
}

/** Reads a spreadsheet with a header row, or a list of addresses with optional names. */
export async function parseRoster(file: SourceFile): Promise<ParsedRoster> {
  const { entries, ignoredColumns } = await readRoster(file);
  assertRowCount(entries.length);
  const seenEmails = new Set<string>();
  for (const entry of entries.filter(({ errorCode }) => errorCode === null)) {
    if (seenEmails.has(entry.email)) entry.errorCode = 'duplicateEmail';
    seenEmails.add(entry.email);
  }
  return { entries, ignoredColumns };
}
