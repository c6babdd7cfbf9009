import { listBlankNumbers } from '../contentTokens';

export type Selection = { start: number; end: number };
export type EditorState = { text: string; selection: Selection };
export type TextEdit = (state: EditorState) => EditorState;

/** Replaces the selection and puts the cursor after the new text. */
export function insertText({ text, selection }: EditorState, insertedText: string): EditorState {
  const cursorIndex = selection.start + insertedText.length;
  return {
    text: text.slice(0, selection.start) + insertedText + text.slice(selection.end),
    selection: { start: cursorIndex, end: cursorIndex },
  };
}

/** Inserts text as a paragraph of its own. */
export function insertBlock(state: EditorState, block: string): EditorState {
  const textBefore = state.text.slice(0, state.selection.start);
  const newlineCount = textBefore.length - textBefore.replace(/\n{1,2}$/, '').length;
  const separator = textBefore ? '\n'.repeat(2 - newlineCount) : '';
  return insertText(state, `${separator}${block}\n\n`);
}

export function insertNextBlank(state: EditorState): EditorState {
  return insertText(state, `[[${Math.max(0, ...listBlankNumbers(state.text)) + 1}]]`);
}

/** Adds the delimiters around the selection, or removes them when they are already there. */
export function toggleDelimiters(
  { text, selection }: EditorState,
  opening: string,
  closing = opening,
): EditorState {
  // Emphasis cannot begin or end with a space, which selecting a word often includes.
  const selectedText = text.slice(selection.start, selection.end);
  const content = selectedText.trim();
  const start = selection.start + selectedText.indexOf(content);
  const textBefore = text.slice(0, start);
  const textAfter = text.slice(start + content.length);

  const isWrapped = textBefore.endsWith(opening) && textAfter.startsWith(closing);
  const newTextBefore = isWrapped ? textBefore.slice(0, -opening.length) : textBefore + opening;
  const newTextAfter = isWrapped ? textAfter.slice(closing.length) : closing + textAfter;
  return {
    text: newTextBefore + content + newTextAfter,
    selection: { start: newTextBefore.length, end: newTextBefore.length + content.length },
  };
}

export function toggleCode(state: EditorState): EditorState {
  const isMultiline = state.text.slice(state.selection.start, state.selection.end).trim().includes('\n');
  return isMultiline ? toggleDelimiters(state, '```\n', '\n```') : toggleDelimiters(state, '`');
}

/** Adds the prefix to every selected line, or removes it when they all have it. */
export function toggleLinePrefix({ text, selection }: EditorState, prefix: string): EditorState {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');
  const hasPrefix = lines.every((line) => line.startsWith(prefix));
  const newLines = lines.map((line) => (hasPrefix ? line.slice(prefix.length) : prefix + line));
  return insertText({ text, selection: { start, end } }, newLines.join('\n'));
}
