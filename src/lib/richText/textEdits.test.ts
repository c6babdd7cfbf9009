import {
  insertBlock,
  insertNextBlank,
  type TextEdit,
  toggleCode,
  toggleDelimiters,
  toggleLinePrefix,
} from './textEdits';

/** `markedText` has its selection between ‹ and ›, and so has the result. */
function applyEdit(markedText: string, edit: TextEdit): string {
  const { text, selection } = edit({
    text: markedText.replace(/[‹›]/g, ''),
    selection: { start: markedText.indexOf('‹'), end: markedText.indexOf('›') - 1 },
  });
  return `${text.slice(0, selection.start)}‹${text.slice(selection.start, selection.end)}›${text.slice(selection.end)}`;
}

const toggleBold: TextEdit = (state) => toggleDelimiters(state, '**');
const toggleBullets: TextEdit = (state) => toggleLinePrefix(state, '- ');

describe('text edits', () => {
  it('leaves a selected space outside the delimiters', () => {
    expect(applyEdit('a ‹cell ›wall', toggleBold)).toBe('a **‹cell›** wall');
  });

  it('removes delimiters that already surround the selection', () => {
    expect(applyEdit('**‹cell›**', toggleBold)).toBe('‹cell›');
  });

  it('puts the cursor between the delimiters when nothing is selected', () => {
    expect(applyEdit('a ‹›', toggleBold)).toBe('a **‹›**');
  });

  it('fences code of several lines', () => {
    expect(applyEdit('‹a\nb›', toggleCode)).toBe('```\n‹a\nb›\n```');
  });

  it('prefixes every line that the selection touches', () => {
    expect(applyEdit('a\nb‹b\nc›c\nd', toggleBullets)).toBe('a\n- bb\n- cc‹›\nd');
  });

  it('separates a block from the text before it by one empty line', () => {
    expect(applyEdit('a\n‹›', (state) => insertBlock(state, 'b'))).toBe('a\n\nb\n\n‹›');
  });

  it('numbers a new blank after the highest one', () => {
    expect(applyEdit('‹› [[2]] [[1]]', insertNextBlank)).toBe('[[3]]‹› [[2]] [[1]]');
  });
});
