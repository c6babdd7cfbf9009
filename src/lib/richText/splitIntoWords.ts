import type { InlineNode } from './document';

/** Nodes with no whitespace between them, such as a blank and the full stop after it. */
export type Word = InlineNode[];

// A native text view may leave an ordinary trailing space out of its measured width.
const NO_BREAK_SPACE = '\u00A0';
// Chinese and Japanese have no spaces, and a line may break after any character.
const FRAGMENT_PATTERN = /\n|[^\S\n]+|[\u3001-\u9FFF]|[^\s\u3001-\u9FFF]+/g;
const WORD_END_PATTERN = /[\s\u3001-\u9FFF]/;

/** Returns the words of each line. A word includes the whitespace that follows it. */
export function splitIntoWords(inlines: InlineNode[]): Word[][] {
  let word: Word = [];
  let line = [word];
  const lines = [line];

  const startWord = () => {
    word = [];
    line.push(word);
  };

  for (const node of inlines) {
    if (node.type !== 'text') {
      // Two blanks side by side can be wider than the line.
      if (node.type === 'blank' && word.some(({ type }) => type === 'blank')) startWord();
      word.push(node);
      continue;
    }
    for (const fragment of node.text.match(FRAGMENT_PATTERN) ?? []) {
      if (fragment === '\n') {
        line = [];
        lines.push(line);
        startWord();
        continue;
      }
      const text = fragment.replace(/\s/g, NO_BREAK_SPACE);
      const previous = word.at(-1);
      if (previous?.type === 'text' && previous.marks === node.marks) previous.text += text;
      else word.push({ ...node, text });
      if (WORD_END_PATTERN.test(fragment)) startWord();
    }
  }
  return lines.map((words) => words.filter((nodes) => nodes.length > 0));
}
