import { parseRichText } from './parseRichText';

const IMAGE_ID = 'a'.repeat(32);

function createParagraph(text: string) {
  return { type: 'paragraph', inlines: [{ type: 'text', text, marks: {} }] };
}

describe('parseRichText', () => {
  it.each([
    '2 * 3 * 4',
    '2*3*4',
    '2**3 + 4**5',
    'COUNT(*), SUM(*)',
    'a_b_c',
    '__init__ and _private_',
    'x < y',
    'x^2 + y^2',
    '<div>',
    '<script>alert(1)</script>',
    '&amp; "quoted" -- (c)',
    '$5 and $10',
    'C:\\Users\\asha',
    'items[i](x)',
    '[run](javascript:alert)',
    '![cell](https://example.test/cell.png)',
    '> 5',
    '- 3',
    '1990.',
    '# of moles',
    '*',
  ])('keeps %s as typed', (source) => {
    expect(parseRichText(source)).toEqual([createParagraph(source)]);
  });

  it('keeps a lesson of unclosed links as typed', () => {
    const source = '[a]('.repeat(50_000);

    expect(parseRichText(source)).toEqual([createParagraph(source)]);
  });

  it('keeps a line break', () => {
    expect(parseRichText('one\ntwo')).toEqual([createParagraph('one\ntwo')]);
  });

  it('displays an escaped character without its backslash', () => {
    expect(parseRichText('\\*a\\* \\$x\\$ [\\[1]]')).toEqual([createParagraph('*a* $x$ [[1]]')]);
  });

  it.each([
    ['**cell**', { isBold: true }],
    ['*cell*', { isItalic: true }],
    ['***cell***', { isBold: true, isItalic: true }],
    ['`cell`', { isCode: true }],
    ['<sub>cell</sub>', { script: 'sub' }],
    ['<sup>cell</sup>', { script: 'sup' }],
    ['[cell](https://example.test/a_b)', { linkUrl: 'https://example.test/a_b' }],
  ])('marks %s', (source, marks) => {
    expect(parseRichText(source)).toEqual([
      { type: 'paragraph', inlines: [{ type: 'text', text: 'cell', marks }] },
    ]);
  });

  it('leaves Markdown syntax inside a formula to LaTeX', () => {
    expect(parseRichText('$a *b* |c|$')).toMatchObject([
      { inlines: [{ type: 'formula', tex: 'a *b* |c|' }] },
    ]);
  });

  it('divides a paragraph at an image', () => {
    expect(parseRichText(`Before ![Cell](image:${IMAGE_ID}) after`)).toMatchObject([
      createParagraph('Before'),
      { type: 'image', imageId: IMAGE_ID, altText: 'Cell' },
      createParagraph('after'),
    ]);
  });

  it('finds a blank in a table cell', () => {
    expect(parseRichText('| x | y |\n| --- | --- |\n| 2 | [[1]] |')).toMatchObject([
      {
        type: 'table',
        rows: [expect.anything(), [[createParagraph('2')], [{ inlines: [{ blankNumber: 1 }] }]]],
      },
    ]);
  });

  it('finds a blank in a code block', () => {
    expect(parseRichText('```python\nprint([[1]])\n```')).toMatchObject([
      { type: 'code', inlines: [{ text: 'print(' }, { blankNumber: 1 }, { text: ')' }] },
    ]);
  });

  it('numbers a list from its first item', () => {
    expect(parseRichText('3. c\n4. d')).toEqual([
      { type: 'list', firstNumber: 3, items: [[createParagraph('c')], [createParagraph('d')]] },
    ]);
  });
});
