import { describe, expect, it } from 'vitest';
import { formatCsv, unescapeFormula } from '../../src/csv/formatCsv.js';

describe('formatCsv', () => {
  it('writes a byte-order mark, quoted text and CRLF line ends', () => {
    expect(formatCsv([['a;b', 1.5, null]])).toBe('\uFEFF"a;b",1.5,\r\n');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=A1\nB'])('writes %j as text', (cell) => {
    expect(formatCsv([[cell]])).toContain(`"'${cell}"`);
  });

  it('leaves a negative number numeric', () => {
    expect(formatCsv([[-2]])).toBe('\uFEFF-2\r\n');
  });
});

describe('unescapeFormula', () => {
  it('removes one apostrophe before a formula', () => {
    expect(unescapeFormula("''=1")).toBe("'=1");
  });

  it('keeps an apostrophe before ordinary text', () => {
    expect(unescapeFormula("'tis")).toBe("'tis");
  });
});
