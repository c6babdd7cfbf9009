import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { MAX_UNPACKED_BYTES } from '../limits.js';
import { ImportFileError } from './ImportFileError.js';
import { appendRow, type Sheet, type SheetRow } from './sheet.js';

// Deflate expands by at most 1,032 times, so one chunk adds at most 17 MB.
const CHUNK_BYTES = 16 * 1024;

// A spreadsheet shows 15 significant digits and stores more: 0.30000000000000004.
const DISPLAYED_DIGIT_COUNT = 15;

/** Counts the inflated bytes, because an archive's declared sizes can be wrong. */
function assertUnpackedSize(bytes: Uint8Array): void {
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      const message = `workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes`;
      throw new ImportFileError('import_unpacked_too_large', message);
    }
  }
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  if (typeof value === 'number') return String(Number(value.toPrecision(DISPLAYED_DIGIT_COUNT)));
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (value instanceof Date) return value.toISOString().replace(/(T00:00:00)?\.\d+Z$/, '');
  return '';
}

/** Returns the sheets of an XLSX workbook that have content. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedSize(bytes);
    const sheets = (await readXlsxFile(Buffer.from(bytes)))
      .map(({ sheet, data }) => {
        const rows: SheetRow[] = [];
        data.forEach((values, index) => appendRow(rows, index + 1, values.map(formatCell)));
        return { name: sheet, rows };
      })
      .filter(({ rows }) => rows.length > 0);
    if (sheets.length === 0)
      throw new ImportFileError('import_file_empty', 'workbook has no cell with content');
    return sheets;
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError(
      'import_workbook_invalid',
      'file is not a readable XLSX workbook; save it as .xlsx',
    );
  }
}
