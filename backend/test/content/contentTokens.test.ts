import { readFile } from 'node:fs/promises';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  formatImageReference,
  listBlankNumbers,
  scanContent,
} from '../../src/modules/content/contentTokens.js';
import { escapePlainText } from '../../src/modules/content/plainText.js';

const IMAGE_ID = 'a'.repeat(32);
const SYNTAX_FRAGMENTS = [...'$\\`*[]()!x5 \n', '[[1]]', '$$', '```\n', `![a](image:${IMAGE_ID})`];
const syntaxText = fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), maxLength: 30 });

describe('scanContent', () => {
  it.each([
    ['$x^2$', 'x^2', false],
    ['\\( x \\)', ' x ', false],
    ['$$a\n+b$$', 'a\n+b', true],
    ['\\[a \\\\[2pt] b\\]', 'a \\\\[2pt] b', true],
  ])('reads %j as a formula', (source, tex, isBlock) => {
    expect(scanContent(source)).toEqual([{ type: 'formula', source, tex, isBlock }]);
  });

  it.each(['$5 and $10', '$5-$10', '5$/6$', '`$x$`', '\\$x\\$', '$a\nb$'])(
    'finds no formula in %j',
    (source) => {
      expect(scanContent(source).map(({ type }) => type)).not.toContain('formula');
    },
  );

  it('reads a remote image as text', () => {
    expect(scanContent('![a](https://example.test/a.png)')).toMatchObject([{ type: 'text' }]);
  });

  it('reads an image whose alternative text had brackets', () => {
    expect(scanContent(formatImageReference(IMAGE_ID, 'Figure [1]\nA cell'))).toMatchObject([
      { type: 'image', imageId: IMAGE_ID, altText: 'Figure 1 A cell' },
    ]);
  });

  it('returns tokens that concatenate to the input', () => {
    const joinSources = (text: string) =>
      scanContent(text)
        .map(({ source }) => source)
        .join('');

    fc.assert(
      fc.property(syntaxText, (text) => joinSources(text) === text),
      { seed: 1 },
    );
  });

  it("is identical to the app's generated copy", async () => {
    const readSource = (path: string) => readFile(new URL(path, import.meta.url), 'utf8');

    expect(await readSource('../../../src/lib/contentTokens.ts')).toBe(
      await readSource('../../src/modules/content/contentTokens.ts'),
    );
  });
});

describe('listBlankNumbers', () => {
  it('lists numbers in order of appearance', () => {
    expect(listBlankNumbers('[[2]] and `[[1]]` and [[2]]')).toEqual([2, 1, 2]);
  });

  it('ignores brackets inside a formula', () => {
    expect(listBlankNumbers('$a[[1]]$')).toEqual([]);
  });
});

describe('escapePlainText', () => {
  it('returns content that displays the input', () => {
    const getDisplayedText = (content: string) =>
      scanContent(content)
        .map((token) =>
          token.type === 'escape' ? token.character : token.type === 'text' ? token.source : '',
        )
        .join('');

    fc.assert(
      fc.property(syntaxText, (text) => getDisplayedText(escapePlainText(text)) === text),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('escapes list markers at the start of a line', () => {
    expect(escapePlainText('- a\n1. b')).toBe('\\- a\n1\\. b');
  });

  it('keeps ordinary punctuation unchanged', () => {
    expect(escapePlainText('Is a_b < -3.5 (or [x])?')).toBe('Is a_b < -3.5 (or [x])?');
  });
});
