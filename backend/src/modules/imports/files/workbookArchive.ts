import { Unzip, UnzipInflate } from 'fflate';
import { MAX_COLUMN_COUNT, MAX_UNPACKED_BYTES } from '../limits.js';
import { ImportFileError } from './ImportFileError.js';

/** The XML parts of a workbook by path. */
export type WorkbookParts = Map<string, string>;

// Deflate expands by at most 1,032 times, so one chunk adds at most 17 MB.
const CHUNK_BYTES = 16 * 1024;

// The reader allocates the whole rectangle from A1 to the last cell with a value.
const MAX_GRID_CELL_COUNT = 10_000_000;

const FILLED_CELL_PATTERN = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

/** Counts the inflated bytes as they arrive, because an archive's declared sizes can be wrong. */
export function unpackWorkbook(bytes: Uint8Array): WorkbookParts {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(?:xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new ImportFileError(
        'import_unpacked_too_large',
        `workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes`,
      );
    }
  }
  return new Map([...chunksByPath].map(([path, chunks]) => [path, Buffer.concat(chunks).toString()]));
}

export function assertGridSize(sheetXml: string): void {
  let columnCount = 0;
  let rowCount = 0;
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    const columnNumber = [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
    columnCount = Math.max(columnCount, columnNumber);
    rowCount = Math.max(rowCount, Number(rowNumber));
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ImportFileError(
      'import_too_many_columns',
      `sheet has ${columnCount} columns, the limit is ${MAX_COLUMN_COUNT}`,
    );
  }
  if (columnCount * rowCount > MAX_GRID_CELL_COUNT) {
    throw new ImportFileError('import_too_many_rows', `sheet has a value in row ${rowCount}`, rowCount);
  }
}
