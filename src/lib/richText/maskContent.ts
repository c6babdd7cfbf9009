import { type ContentToken, scanContent } from '../contentTokens';
import type { TextMarks } from './document';

export type MaskedToken = ContentToken | { type: 'script'; script: TextMarks['script'] };

export type MaskedContent = { markdown: string; tokens: MaskedToken[] };

// Unicode reserves these two noncharacters for internal use.
const PLACEHOLDER_PATTERN = /\uFDD0(\d+)\uFDD1/;
const PLACEHOLDER_DELIMITER_PATTERN = /[\uFDD0\uFDD1]/g;

const SCRIPT_PATTERN = /<(sub|sup)>([^<\n]+)<\/\1>/g;
const REMOTE_IMAGE_PATTERN = /!\[[^[\]\n]*\]\([^()\n]*\)/g;
// Underscores are always literal. So is `](` outside a web link, on which markdown-it takes quadratic time.
const LITERAL_OR_LINK_PATTERN = /(\]\(https?:[^()\s]+\))|\]\(|_+/g;
const OPERAND_END_PATTERN = /[A-Za-z\d)\]\uFDD1]/;
const CLOSING_PUNCTUATION_PATTERN = /[)\],;/]/;

/** CommonMark reads `2*3*4` as emphasis. Here emphasis opens only at the start of a word. */
function maskLiteralAsterisks(line: string, maskText: (text: string) => string): string {
  let openAsteriskCount = 0;
  return line.replace(/\*+/g, (asterisks: string, index: number) => {
    const previousCharacter = line[index - 1] ?? ' ';
    const nextCharacter = line[index + asterisks.length] ?? ' ';
    if (openAsteriskCount > 0 && previousCharacter !== ' ') {
      openAsteriskCount -= asterisks.length;
      return asterisks;
    }
    if (OPERAND_END_PATTERN.test(previousCharacter) || CLOSING_PUNCTUATION_PATTERN.test(nextCharacter)) {
      return maskText(asterisks);
    }
    if (nextCharacter !== ' ') openAsteriskCount += asterisks.length;
    return asterisks;
  });
}

/**
 * Replaces everything that the Markdown parser must not interpret with placeholders, so that
 * `scanContent` alone decides what is a formula, an image or a blank, as it does on the server.
 */
export function maskContent(source: string): MaskedContent {
  const tokens: MaskedToken[] = [];
  const maskToken = (token: MaskedToken) => `\uFDD0${tokens.push(token) - 1}\uFDD1`;
  const maskText = (text: string) => maskToken({ type: 'text', source: text });

  const markdown = scanContent(source)
    .map((token) =>
      token.type === 'text' ? token.source.replace(PLACEHOLDER_DELIMITER_PATTERN, '') : maskToken(token),
    )
    .join('')
    .replace(
      SCRIPT_PATTERN,
      (_match, script: 'sub' | 'sup', content: string) =>
        maskToken({ type: 'script', script }) + content + maskToken({ type: 'script', script: undefined }),
    )
    .replace(REMOTE_IMAGE_PATTERN, (remoteImage) =>
      PLACEHOLDER_PATTERN.test(remoteImage) ? remoteImage : maskText(remoteImage),
    )
    .replace(LITERAL_OR_LINK_PATTERN, (match, linkTarget?: string) => linkTarget ?? maskText(match))
    .split('\n')
    .map((line) => maskLiteralAsterisks(line, maskText))
    .join('\n');
  return { markdown, tokens };
}

export function unmaskText(text: string, tokens: MaskedToken[]): MaskedToken[] {
  // With a capturing group, split() returns the token indexes at the odd positions.
  return text.split(PLACEHOLDER_PATTERN).flatMap((part, partIndex): MaskedToken | MaskedToken[] => {
    if (partIndex % 2 === 1) return tokens[Number(part)] ?? [];
    return part ? { type: 'text', source: part } : [];
  });
}
