import type { TableNode } from '../../lib/richText/document';
import { parseRichText } from '../../lib/richText/parseRichText';
import { getColumnWidthsEm } from './tableColumns';

const table = parseRichText(
  '| n | Job |\n| --- | --- |\n| 1 | Controls what enters and leaves |',
)[0] as TableNode;

describe('getColumnWidthsEm', () => {
  it('narrows only the wide column to fit', () => {
    const [naturalFirstWidth] = getColumnWidthsEm(table, Infinity);

    expect(getColumnWidthsEm(table, naturalFirstWidth + 9.2)).toEqual([naturalFirstWidth, 9]);
  });

  it('keeps a column readable when the table cannot fit', () => {
    expect(getColumnWidthsEm(table, 1)[1]).toBe(7);
  });
});
