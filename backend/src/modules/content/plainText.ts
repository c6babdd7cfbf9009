const INLINE_SYNTAX_PATTERN =
  /[\\`*$|]|<(?=\/?su[bp]>)|(?<=\[)\[(?=\d{1,2}\]\])|:(?<=\]\((?:image|https?):)/g;
const LINE_MARKER_PATTERN = /^( *)(>|[#+-](?=[#\s-]|$)|_(?=[ _]*$))/gm;
const LIST_NUMBER_PATTERN = /^( *\d+)\.(?=\s|$)/gm;

/** Returns content that displays `text` literally. Characters with no meaning in their position are kept. */
export function escapePlainText(text: string): string {
  return text
    .replace(INLINE_SYNTAX_PATTERN, '\\$&')
    .replace(LINE_MARKER_PATTERN, '$1\\$2')
    .replace(LIST_NUMBER_PATTERN, '$1\\.');
}
