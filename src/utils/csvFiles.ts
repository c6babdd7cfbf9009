const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Describes downloaded CSV text for the share sheet. Decoding a response drops its byte-order mark,
 * without which Excel does not read the file as UTF-8.
 */
export function createCsvFile(text: string, name: string): { text: string; name: string; type: string } {
  return { text: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text, name, type: 'text/csv' };
}
