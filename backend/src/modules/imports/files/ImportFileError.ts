import { MAX_ROW_COUNT } from '../limits.js';

export type ImportFileErrorCode =
  | 'import_encoding_unsupported'
  | 'import_format_unsupported'
  | 'import_file_empty'
  | 'import_workbook_invalid'
  | 'import_xml_invalid'
  | 'import_quote_invalid'
  | 'import_mapping_invalid'
  | 'import_header_missing'
  | 'import_too_many_rows'
  | 'import_too_many_columns'
  | 'import_unpacked_too_large';

/** A fault that prevents reading the whole file. `line` is the 1-based line or spreadsheet row. */
export class ImportFileError extends Error {
  constructor(
    readonly code: ImportFileErrorCode,
    message: string,
    readonly line?: number,
  ) {
    super(message);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportFileError(
      'import_too_many_rows',
      `file has more than ${MAX_ROW_COUNT} rows or questions`,
    );
  }
}
