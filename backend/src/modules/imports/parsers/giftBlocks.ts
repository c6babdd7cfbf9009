import { assertRowCount } from '../files/ImportFileError.js';

export type GiftBlock = { line: number; text: string };

/** The parts of `::title::[format] before {answers} after`, still escaped. */
export type GiftParts = { format: string; before: string; answers: string; after: string };

export const CATEGORY_PATTERN = /^\$CATEGORY:/i;

const ESCAPE_OR_BRACE_PATTERN = /\\[^]|[{}]/g;

function findBraces(text: string): { index: number; brace: string }[] {
  return [...text.matchAll(ESCAPE_OR_BRACE_PATTERN)]
    .filter(([match]) => match.length === 1)
    .map(({ 0: brace, index }) => ({ index, brace }));
}

/**
 * Splits a GIFT file into questions and category lines, without comments.
 * An empty line ends a question unless the next line continues its answers.
 */
export function splitGiftBlocks(text: string): GiftBlock[] {
  const blocks: GiftBlock[] = [];
  let isAtBoundary = true;
  let isInsideAnswers = false;
  let hasAnswers = false;

  for (const [index, rawLine] of text.split('\n').entries()) {
    const line = rawLine.trim();
    if (line.startsWith('//')) continue;
    if (line === '') {
      isAtBoundary = true;
      continue;
    }
    const isCategory = CATEGORY_PATTERN.test(line);
    const continuesAnswers = isInsideAnswers
      ? /^[=~#}]/.test(line)
      : !hasAnswers && /^\{\s*(?:[=~]|$)/.test(line);
    const startsNextQuestion = hasAnswers && !isInsideAnswers && line.startsWith('::');
    const block = blocks.at(-1);
    if (!block || isCategory || startsNextQuestion || (isAtBoundary && !continuesAnswers)) {
      blocks.push({ line: index + 1, text: line });
      assertRowCount(blocks.length / 2);
      isInsideAnswers = false;
      hasAnswers = false;
    } else {
      block.text += `\n${line}`;
    }
    const lastBrace = findBraces(line).at(-1)?.brace;
    if (lastBrace) isInsideAnswers = lastBrace === '{';
    hasAnswers ||= isCategory || lastBrace !== undefined;
    isAtBoundary = isCategory;
  }
  return blocks;
}

export function removeGiftTitle(text: string): string {
  const titleEnd = text.startsWith('::') ? /(?<!\\)::/.exec(text.slice(2)) : null;
  return titleEnd ? text.slice(titleEnd.index + 4).trimStart() : text;
}

/** Returns 'description' for a text with no answers, and 'invalid' unless it has exactly one pair of braces. */
export function splitGiftParts(blockText: string): GiftParts | 'description' | 'invalid' {
  const source = removeGiftTitle(blockText);
  const format = /^\[(?:html|markdown|plain|moodle)\]/.exec(source)?.[0] ?? '';
  const text = source.slice(format.length);
  const [opening, closing, ...otherBraces] = findBraces(text);
  if (!opening) return 'description';
  if (opening.brace !== '{' || closing?.brace !== '}' || otherBraces.length > 0) return 'invalid';
  return {
    format,
    before: text.slice(0, opening.index),
    answers: text.slice(opening.index + 1, closing.index),
    after: text.slice(closing.index + 1).replace(/^\s*\/\/.*$/s, ''),
  };
}
