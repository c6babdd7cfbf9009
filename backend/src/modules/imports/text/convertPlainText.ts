import { scanContent } from '../../content/contentTokens.js';
import { escapePlainText } from '../../content/plainText.js';

/** Returns content that displays `text` as typed, except that LaTeX between its usual delimiters is a formula. */
export function convertPlainText(text: string): string {
  let converted = '';
  let literalText = '';
  for (const { type, source } of scanContent(text)) {
    if (type === 'formula') {
      converted += escapePlainText(literalText) + source;
      literalText = '';
    } else {
      literalText += source;
    }
  }
  return converted + escapePlainText(literalText);
}
