import { scanCode, scanContent, type ContentToken } from '../../content/contentTokens.js';

/** Stands for a blank while text is converted. As a private-use character, no conversion alters it. */
export const BLANK_MARKER = '\uF8F0';

export const UNDERSCORE_BLANK_PATTERN = /_{3,}/g;

export function countBlankMarkers(text: string): number {
  return text.split(BLANK_MARKER).length - 1;
}

/** Replaces the markers with `[[1]]`, `[[2]]` and so on. A stem with no marker gets one blank at its end. */
export function numberBlankMarkers(stem: string): string {
  if (!stem.includes(BLANK_MARKER)) return stem === '' ? '' : `${stem}\n\n[[1]]`;
  let blankCount = 0;
  return stem.replaceAll(BLANK_MARKER, () => `[[${++blankCount}]]`);
}

/** Replaces each `[[n]]` that the app draws as a blank. */
export function replaceBlanks(stem: string, formatBlank: (blankNumber: number) => string): string {
  const formatToken = (token: ContentToken): string =>
    token.type === 'blank' ? formatBlank(token.blankNumber) : token.source;
  return scanContent(stem)
    .flatMap((token) => (token.type === 'code' ? scanCode(token.source) : [token]))
    .map(formatToken)
    .join('');
}
