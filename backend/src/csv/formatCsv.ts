import Papa from 'papaparse';

export type CsvCell = string | number | null;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

// Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Leading apostrophes match too, so that unescapeFormula can restore every value.
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Serializes `rows`. A string that a spreadsheet would evaluate gets a leading apostrophe; numbers stay numbers. */
export function formatCsv(rows: CsvCell[][]): string {
  const body = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // Unquoted text would be split, and its tail evaluated, where the list separator is a semicolon.
    quotes: (value: unknown) => typeof value === 'string' && value !== '',
  });
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}

/** Removes the apostrophe that formatCsv adds. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
