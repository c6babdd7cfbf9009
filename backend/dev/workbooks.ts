import { strToU8, zipSync } from 'fflate';

type WorkbookCell = string | number | boolean | { percent: number } | null;

const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="9"/></cellXfs></styleSheet>';

function formatCell(value: WorkbookCell, reference: string): string {
  if (value === null) return '';
  if (typeof value === 'object') return `<c r="${reference}" s="1"><v>${value.percent / 100}</v></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (typeof value === 'boolean') return `<c r="${reference}" t="b"><v>${Number(value)}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></is></c>`;
}

function formatSheet(rows: WorkbookCell[][]): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal XLSX file with up to 26 columns per sheet. */
export function createWorkbook(rowsBySheetName: Record<string, WorkbookCell[][]>): Buffer {
  const sheets = Object.entries(rowsBySheetName);
  const relationshipNamespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const sheetElements = sheets.map(
    ([name], index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const relationships = sheets.map(
    (_sheet, index) =>
      `<Relationship Id="r${index}" Type="${relationshipNamespace}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const files = [
    ['xl/styles.xml', STYLES],
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relationshipNamespace}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ...sheets.map(([, rows], index) => [`xl/worksheets/sheet${index}.xml`, formatSheet(rows)]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(files.map(([path, xml = '']) => [path, strToU8(xml)]))));
}
