import type { InlineNode } from './document';
import { splitIntoWords } from './splitIntoWords';
import { summarizeInline } from './summarizeRichText';

const blank: InlineNode = { type: 'blank', blankNumber: 1, source: '[[1]]' };

function splitIntoTexts(...parts: (string | InlineNode)[]): string[][] {
  const inlines = parts.map((part): InlineNode =>
    typeof part === 'string' ? { type: 'text', text: part, marks: {} } : part,
  );
  return splitIntoWords(inlines).map((words) =>
    words.map((word) => word.map(summarizeInline).join('').trim()),
  );
}

describe('splitIntoWords', () => {
  it('keeps punctuation with the blank before it', () => {
    expect(splitIntoTexts('Take in ', blank, ', then')).toEqual([['Take', 'in', '____,', 'then']]);
  });

  it('allows a line break between adjacent blanks', () => {
    expect(splitIntoTexts(blank, '/', blank)).toEqual([['____/', '____']]);
  });

  it('allows a line break between Chinese characters', () => {
    expect(splitIntoTexts('细胞', blank)).toEqual([['细', '胞', '____']]);
  });

  it('starts a line at a newline', () => {
    expect(splitIntoTexts('one\n', blank)).toEqual([['one'], ['____']]);
  });
});
