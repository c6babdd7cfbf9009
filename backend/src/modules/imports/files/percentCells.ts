const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
const NUMBER_CELL_PATTERN = /<c r="(\w+)" s="(\d+)"(?: t="n")?>(?:<f>[^<]*<\/f>)?<v>([^<]+)<\/v>/g;

/** A spreadsheet shows 15 significant digits and stores more: 0.30000000000000004. */
export function formatCellNumber(value: number): string {
  return String(Number(value.toPrecision(15)));
}

function getFormatId(tag: string): string {
  return /numFmtId="(\d+)"/.exec(tag)?.[1] ?? '';
}

/** Returns the indexes of the cell styles that display a percentage. */
export function findPercentStyles(stylesXml: string): Set<number> {
  const customFormats = stylesXml.match(/<numFmt\s[^<>]*>/g) ?? [];
  const percentFormatIds = new Set([
    ...BUILT_IN_PERCENT_FORMAT_IDS,
    ...customFormats.filter((tag) => /formatCode="[#0.,]+ ?%"/.test(tag)).map(getFormatId),
  ]);
  const styles =
    stylesXml.slice(stylesXml.indexOf('<cellXfs'), stylesXml.indexOf('</cellXfs>')).match(/<xf\b[^<>]*>/g) ??
    [];
  return new Set(styles.flatMap((tag, index) => (percentFormatIds.has(getFormatId(tag)) ? [index] : [])));
}

/** A typed "25%" is stored as 0.25 with a style, which read-excel-file ignores. This turns it back into text. */
export function convertPercentCells(sheetXml: string, percentStyles: Set<number>): string {
  return sheetXml.replace(NUMBER_CELL_PATTERN, (cell, reference: string, style: string, value: string) =>
    percentStyles.has(Number(style))
      ? `<c r="${reference}" t="str"><v>${formatCellNumber(Number(value) * 100)}%</v>`
      : cell,
  );
}
