import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ImportFileError } from './ImportFileError.js';
import { convertPercentCells, findPercentStyles, formatCellNumber } from './percentCells.js';
import { appendRow, type Sheet, type SheetRow } from './sheet.js';
import { assertGridSize, unpackWorkbook } from './workbookArchive.js';

/** Returns an uncompressed copy that is within the limits and has its percentages as text. */
function prepareWorkbook(bytes: Uint8Array): Buffer {
  const parts = unpackWorkbook(bytes);
  const percentStyles = findPercentStyles(parts.get('xl/styles.xml') ?? '');
  const files = [...parts].map(([path, xml]): [string, Buffer] => {
    if (!path.includes('worksheets/')) return [path, Buffer.from(xml)];
    assertGridSize(xml);
    return [path, Buffer.from(convertPercentCells(xml, percentStyles))];
  });
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  if (typeof value === 'number') return formatCellNumber(value);
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (value instanceof Date) return value.toISOString().replace(/(T00:00:00)?\.\d+Z$/, '');
  return '';
}

/** Returns the sheets of an XLSX workbook that have content. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = (await readXlsxFile(prepareWorkbook(bytes)))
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
